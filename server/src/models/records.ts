import type { ServerRecord } from '@hvac/core/protocol/records';
import { unpack, type Part } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import { inChunks } from './batch';
import type { Db, RecordRow, Tables } from './schema';

/** Each epoch has its own range of `seq`, so a `seq` tells in which epoch its write was made. */
const EPOCH_SPAN = 100_000_000;

export function epochStart(epoch: number): number {
  return (epoch - 1) * EPOCH_SPAN;
}

export function epochOf(seq: number): number {
  return Math.floor(seq / EPOCH_SPAN) + 1;
}

export function recordIn({ packed }: Pick<RecordRow, 'packed'>): ServerRecord {
  return unpack(packed) as ServerRecord;
}

export function rowsOfKind(db: Db, companyId: Id, kind: Kind): Promise<RecordRow[]> {
  return db.selectFrom('records').selectAll().where('company_id', '=', companyId).where('kind', '=', kind).execute();
}

export function rowsWithIds(db: Db, companyId: Id, ids: readonly Id[]): Promise<RecordRow[]> {
  return inChunks(ids, (some) =>
    db.selectFrom('records').selectAll().where('company_id', '=', companyId).where('id', 'in', some).execute(),
  );
}

export async function findRecord(db: Db, companyId: Id, id: Id): Promise<ServerRecord | null> {
  const [row] = await rowsWithIds(db, companyId, [id]);
  return row ? recordIn(row) : null;
}

const PEOPLE: Kind[] = ['company', 'member', 'keyRotation'];
const HISTORY: Kind[] = ['certificateEvent', 'message'];

/** Each record is in exactly one part. */
export function inPart(
  part: Part,
): (where: ExpressionBuilder<Tables, 'records'>) => ExpressionWrapper<Tables, 'records', SqlBool> {
  return ({ eb, and, or }) => {
    if (part === 'people') return eb('kind', 'in', PEOPLE);
    if (part === 'history') return or([eb('kind', 'in', HISTORY), eb('status', '=', 'issued')]);
    const isOpen = or([eb('status', 'is', null), eb('status', '!=', 'issued')]);
    return and([eb('kind', 'not in', [...PEOPLE, ...HISTORY]), isOpen]);
  };
}

/** The members of each of these conversations that exists. */
export async function audiencesOf(
  db: Db,
  companyId: Id,
  conversationIds: readonly (Id | null)[],
): Promise<Map<Id, Id[]>> {
  const audiences = new Map<Id, Id[]>();
  const ids = [...new Set(conversationIds)].filter((id) => id !== null);
  if (ids.length === 0) return audiences;
  const rows = await db
    .selectFrom('conversation_members')
    .selectAll()
    .where('company_id', '=', companyId)
    .where('conversation_id', 'in', ids)
    .execute();
  for (const row of rows)
    audiences.set(row.conversation_id, [...(audiences.get(row.conversation_id) ?? []), row.member_id]);
  return audiences;
}

/** The one rule for who reads a record or a file within a company. */
export function mayRead(audiences: ReadonlyMap<Id, Id[]>, conversationId: Id | null, memberId: Id): boolean {
  return conversationId === null || (audiences.get(conversationId)?.includes(memberId) ?? false);
}
