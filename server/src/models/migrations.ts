import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../config/config';
import { isPostgres } from './batch';
import type { Db } from './schema';

const FORMAT_1 = `
create table settings (name text primary key, value text not null);
create table companies (
  id text primary key, prefix text not null, next_number integer not null, plan text not null, trial_ends_at text,
  key_version integer not null, roster_version integer not null, rotation_owed integer not null, epoch integer not null,
  position bigint not null, unconfirmed integer not null, restored_at text, created_at text not null);
create table deleted_companies (id text primary key);
create table members (
  company_id text not null, id text not null, identity_id text unique, role text not null, state text not null,
  wrapped_ring text not null, joined_at text not null, primary key (company_id, id));
create table sessions (
  id text primary key, token_hash text not null unique, identity_id text not null, provider text not null,
  device text not null, created_at text not null, last_seen_at text not null);
create index sessions_by_identity on sessions (identity_id);
create table invites (
  code text primary key, company_id text not null, member_id text not null, replaces integer not null,
  role text not null, wrapped_ring text not null, proof_hash text not null, expires_at text not null);
create index invites_by_company on invites (company_id);
create table records (
  company_id text not null, kind text not null, id text not null, op text not null, position bigint not null,
  seq bigint not null, fork_seq bigint not null, owner_id text, status text, conversation_id text,
  has_media integer not null, packed blob not null, primary key (company_id, id));
create index records_by_kind on records (company_id, kind);
create index records_by_position on records (company_id, position);
create table past_ops (company_id text not null, op text not null, seq bigint not null, primary key (company_id, op));
create table conversation_members (
  company_id text not null, conversation_id text not null, member_id text not null,
  primary key (company_id, conversation_id, member_id));
create table media (
  company_id text not null, id text not null, bytes integer not null, uploader_id text, conversation_id text,
  backup_id text, unnamed_since text, primary key (company_id, id));
create table media_names (
  company_id text not null, record_id text not null, media_id text not null, conversation_id text,
  primary key (company_id, record_id, media_id));
create index media_names_by_file on media_names (company_id, media_id);
create table backups (
  company_id text not null, id text not null, member_id text not null, ordinal integer not null, parts text not null,
  bytes bigint not null, created_at text not null, primary key (company_id, id));
create table backup_media (
  company_id text not null, backup_id text not null, media_id text not null,
  primary key (company_id, backup_id, media_id));
create index backup_media_by_file on backup_media (company_id, media_id);
create table chores (company_id text not null, id text not null, task text not null, subject text, primary key (company_id, id))`;

/** Written once for both databases. Ids are compared bytewise, which PostgreSQL does fastest in the C collation. */
function script(statements: string): Migration {
  const run = async (db: Db, text: string): Promise<void> => {
    for (const statement of text.split(';')) await sql.raw(statement).execute(db);
  };
  return {
    up: (db: Db) =>
      isPostgres(db)
        ? run(db, statements.replaceAll(' blob', ' bytea').replaceAll(' text', ' text collate "C"'))
        : db.transaction().execute((transaction) => run(transaction, statements)),
  };
}

/** Append only: databases in use have already run these. */
const MIGRATIONS: Record<string, Migration> = {
  '001-format-1': script(FORMAT_1),
  '002-first-epoch': script('alter table companies add column first_epoch integer not null default 1'),
  '003-allowances': script(`
    alter table companies add column suspended integer not null default 0;
    alter table companies add column upload_day text;
    alter table companies add column day_file_bytes bigint not null default 0;
    alter table companies add column day_record_bytes bigint not null default 0;
    alter table companies add column former_receipt_key text`),
  '004-pieces': script(`
create table pieces (
  company_id text not null, id text not null, member_id text not null, upload text not null, start integer not null,
  bytes integer not null, received_at text not null, primary key (company_id, id))`),
  '005-marks': script(`
    create table marks (company_id text not null, position bigint not null, mark text not null, primary key (company_id, position));
    insert into marks select id, position, 'first' from companies;
    alter table companies add column state_version integer not null default 0;
    alter table members add column removed_by text;
    alter table members add column left_at text`),
};

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new OperatorError('This database was written by a newer release of hvac-cert. Upgrade before opening it.');
  }
  if (error) throw error;
}
