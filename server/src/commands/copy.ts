import type { Id } from '@hvac/core/records/common';
import { sql } from 'kysely';
import type { Context } from '../context';
import { putRows } from '../models/batch';
import { recordIn, rowsWithIds } from '../models/records';
import { type Db, PRIMARY_KEYS, type Table, type Tables } from '../models/schema';
import type { BlobStore } from '../storage/blobStore';
import { mediaKey } from '../storage/stores';

export const TABLES = Object.keys(PRIMARY_KEYS) as Table[];

/** A whole table in pages, by its primary key, so that memory stays level. */
export async function* pagesOf<Name extends Table>(db: Db, table: Name): AsyncGenerator<Tables[Name][]> {
  const key = PRIMARY_KEYS[table];
  const columns = sql.join(key.map((column) => sql.ref(column)));
  for (let after = sql``; ;) {
    const { rows } = await sql<
      Tables[Name]
    >`select * from ${sql.table(table)} ${after} order by ${columns} limit 200`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

export async function copyTables(from: Db, to: Db): Promise<void> {
  for (const table of TABLES) {
    await to.deleteFrom(table).execute();
    for await (const rows of pagesOf(from, table)) await putRows(to, table, rows);
  }
}

/**
 * Gives `to` every file that `db` lists and it lacks. A file that neither store has is struck from `db`, so that devices
 * are asked for it again. Returns how many those were.
 */
export async function copyFiles(db: Db, from: Pick<BlobStore, 'get'>, to: BlobStore): Promise<number> {
  const present = new Set<string>();
  for await (const key of to.keys()) present.add(key);
  let missing = 0;
  for await (const files of pagesOf(db, 'media')) {
    for (const { company_id, id } of files) {
      const key = mediaKey(company_id, id);
      if (present.has(key)) continue;
      const blob = await from.get(key);
      if (blob) await to.put(key, blob.content, blob.bytes);
      else {
        missing += 1;
        await db.deleteFrom('media').where('company_id', '=', company_id).where('id', '=', id).execute();
      }
    }
  }
  return missing;
}

/**
 * Files that arrived after the backup are still in the store, but who may read them was lost. Those that an issued
 * certificate names are the company's. The rest are strays until a device uploads them again or the sweep deletes them.
 */
export async function adoptFiles({ media }: Context, db: Db, companyId: Id): Promise<void> {
  const listed = await db.selectFrom('media').select('id').where('company_id', '=', companyId).execute();
  const known = new Set(listed.map(({ id }) => mediaKey(companyId, id)));
  for await (const key of media.keys(companyId)) {
    const blob = known.has(key) ? null : await media.get(key);
    if (!blob) continue;
    blob.content.destroy();
    const id = key.slice(companyId.length + 1);
    const names = await db
      .selectFrom('media_names')
      .select('record_id')
      .where('company_id', '=', companyId)
      .where('media_id', '=', id)
      .execute();
    const rows = await rowsWithIds(
      db,
      companyId,
      names.map(({ record_id }) => record_id),
    );
    const issued = rows.find(({ status }) => status === 'issued');
    const uploader_id = issued && rows.every((row) => !row.conversation_id) ? recordIn(issued).author : null;
    await putRows(db, 'media', [
      {
        company_id: companyId,
        id,
        bytes: blob.bytes,
        uploader_id,
        conversation_id: null,
        backup_id: null,
        unnamed_since: null,
      },
    ]);
  }
}
