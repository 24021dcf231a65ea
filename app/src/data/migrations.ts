import { atomically } from './atomically';
import { UpdateNeeded } from './errors';
import type { Sql } from './ports';

/** One entry a format. A released entry never changes: add another. docs/formats.md describes the tables. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY, kind TEXT NOT NULL, parent_id TEXT, op TEXT NOT NULL, author TEXT NOT NULL,
     deleted INTEGER NOT NULL, links TEXT, payload TEXT NOT NULL
   );
   CREATE INDEX records_by_parent ON records (kind, deleted, parent_id);
   CREATE INDEX records_with_links ON records (links, id) WHERE links IS NOT NULL;

   CREATE TABLE accepted (id TEXT PRIMARY KEY, op TEXT NOT NULL, seq INTEGER NOT NULL, issue TEXT) WITHOUT ROWID;

   CREATE TABLE outbox (
     position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL, kind TEXT NOT NULL, op TEXT NOT NULL, base TEXT,
     author TEXT NOT NULL, refusal TEXT, payload TEXT NOT NULL
   );
   CREATE INDEX outbox_by_record ON outbox (id);
   CREATE INDEX outbox_refused ON outbox (id) WHERE refusal IS NOT NULL;

   CREATE TABLE ancestors (id TEXT PRIMARY KEY, op TEXT NOT NULL, author TEXT NOT NULL, payload TEXT NOT NULL);

   CREATE TABLE files (id TEXT PRIMARY KEY, added_at TEXT NOT NULL, state TEXT NOT NULL) WITHOUT ROWID;
   CREATE INDEX files_owed ON files (id) WHERE state = 'owed';

   CREATE TABLE attention (
     id TEXT PRIMARY KEY, reason TEXT NOT NULL, kind TEXT NOT NULL, record_id TEXT NOT NULL, at TEXT NOT NULL,
     detail TEXT NOT NULL
   );

   CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE projections (name TEXT PRIMARY KEY, definition TEXT NOT NULL, tables TEXT NOT NULL);`,

  // Format 1 did not say where a file came from, so each is taken to have been added here.
  `ALTER TABLE files ADD COLUMN fetched INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE files ADD COLUMN bytes INTEGER;
   ALTER TABLE files ADD COLUMN used_at TEXT;`,
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new UpdateNeeded();
  if (format === MIGRATIONS.length) return;
  await atomically(sql, () =>
    sql.exec(`${MIGRATIONS.slice(format).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
