import { KINDS } from '@hvac/core/records/kinds';
import fc from 'fast-check';
import { randomUUID as uuid } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { signedIn } from './support/company';
import { fillEveryKind } from './support/everyKind';
import { push, sealAs } from './support/laterRelease';

const pathsIn = (value, path = []) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, part]) => [[...path, key], ...pathsIn(part, [...path, key])])
    : [];

function spoilt(body, path, value) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)] = value;
  return copy;
}

it('takes or sets aside a record with anything in any field, and carries on', async () => {
  const { client, close } = await signedIn({ plan: 'small' });
  onTestFinished(close);
  await fillEveryKind(client, client.memberId, 'Harbour Dental Practice');
  await client.sync.run();
  const kinds = KINDS.filter((kind) => !['company', 'member', 'conversation'].includes(kind));
  const records = (await Promise.all(kinds.map((kind) => client.records.list(kind)))).flat();
  const places = records.flatMap(({ kind, body }) => {
    const open = kind === 'certificate' ? { ...body, status: 'pending' } : body;
    const paths = pathsIn(open).filter((path) => path.length < 4 && !['status', 'conversationId'].includes(path[0]));
    return paths.map((path) => ({ kind, body: open, path }));
  });
  const junk = fc.constantFrom(
    undefined,
    null,
    'soon',
    1e300,
    -1.5,
    true,
    [],
    [null],
    {},
    { dueOn: '', importedOn: '' },
  );

  const ids = [];
  for (let batch = 0; batch < 3; batch++) {
    const sealed = fc.sample(fc.tuple(fc.constantFrom(...places), junk), 100).map(([{ kind, body, path }, value]) => {
      return sealAs(client, kind, uuid(), { schema: 1, edits: { other: 1 }, body: spoilt(body, path, value) });
    });
    const envelopes = await Promise.all(sealed);
    const { results } = await push(
      client,
      envelopes.filter(({ media }) => media.every((id) => id.length === 36)),
    );
    ids.push(...results.filter(({ result }) => result === 'ok').map(({ seq }) => seq));
  }
  expect([await client.sync.run(), client.sync.status.getState().problem]).toEqual([true, null]);

  const taken = await client.records.query('SELECT id FROM accepted WHERE seq >= ?', [ids[0]]);
  const aside = await client.attention.list();
  expect(Math.min(taken.length, aside.length)).toBeGreaterThan(25);
  expect(taken.length + aside.length).toBe(ids.length);
});

it('sets aside a record of the right shape whose values make no sense', async () => {
  const { client, close } = await signedIn();
  onTestFinished(close);
  const movement = (change) => ({
    schema: 1,
    edits: {},
    body: { stockItemId: uuid(), change, at: '2027-01-06T09:00:00.000Z' },
  });
  const [absurd, good] = [uuid(), uuid()];
  await push(client, [
    await sealAs(client, 'stockMovement', absurd, movement(1e300)),
    await sealAs(client, 'stockMovement', good, movement(2)),
  ]);
  expect(await client.sync.run()).toBe(true);
  expect(await client.records.list('stockMovement')).toMatchObject([{ id: good, body: { note: '' } }]);
  expect(await client.attention.list()).toMatchObject([{ recordId: absurd, reason: 'unreadable' }]);
});

it('refuses to save a body that no device could read, and keeps what was there', async () => {
  const { client, close } = await signedIn();
  onTestFinished(close);
  const id = uuid();
  await client.records.put('stockMovement', id, {
    stockItemId: id,
    change: 2,
    note: '',
    at: '2027-01-06T09:00:00.000Z',
  });
  await expect(client.records.patch('stockMovement', id, { change: NaN })).rejects.toThrow('Not saved');
  expect((await client.records.get('stockMovement', id)).body.change).toBe(2);
});
