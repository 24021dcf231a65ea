import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from './database';
import { transact } from './transactions';

async function database() {
  const db = await openSqlite(':memory:');
  onTestFinished(() => db.destroy());
  const write = (name: string, value = '') =>
    transact(db, async (transaction) => {
      await transaction.insertInto('settings').values({ name, value }).execute();
      if (name === 'refused') throw new Error('refused after writing');
      return name;
    }).catch(() => 'failed');
  const stored = async () =>
    (await db.selectFrom('settings').select('name').orderBy('name').execute()).map(({ name }) => name);
  return { db, write, stored };
}

test('a job that fails undoes its own writes and nobody else’s in its group', async () => {
  const { write, stored } = await database();
  expect(await Promise.all(['a', 'refused', 'b', 'a'].map((name) => write(name)))).toEqual([
    'a',
    'failed',
    'b',
    'failed',
  ]);
  expect(await write('refused')).toBe('failed');
  expect(await stored()).toEqual(['a', 'b']);
});

test('when the disk fills, exactly the jobs that were told of success are stored, and later ones run', async () => {
  const { db, write, stored } = await database();
  await sql`pragma max_page_count = 1`.execute(db);
  const answers = await Promise.all([write('a'), write('large', 'x'.repeat(1_000_000)), write('c')]);
  expect(answers[1]).toBe('failed');
  expect(await stored()).toEqual(answers.filter((answer) => answer !== 'failed'));
  expect(await write('d')).toBe('d');
});

test('more jobs than one group holds all commit, in order', async () => {
  const { write, stored } = await database();
  const names = Array.from({ length: 200 }, (_, index) => String(1000 + index));
  const order: string[] = [];
  await Promise.all(names.map((name) => write(name).then((answer) => order.push(answer))));
  expect([order, await stored()]).toEqual([names, names]);
});
