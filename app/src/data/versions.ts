import { isNewer, readPayload } from '@hvac/core/records/bodies';
import type { Id } from '@hvac/core/records/common';
import type { Issue, Kind } from '@hvac/core/records/kinds';
import type { Payload } from '@hvac/core/records/payload';
import type { Sql, SqlValue } from './ports';
import type { AnyStored } from './types';

/** One write of one record. */
export interface Version {
  kind: Kind;
  id: Id;
  op: Id;
  author: Id;
  /** Its body is upgraded, so only `text` may be stored or sent. */
  payload: Payload;
  /** The payload as it was written, in JSON. */
  text: string;
  /** When false, the body is as it was stored and may have any shape. Readers and projections pass it over. */
  readable: boolean;
}

/** Written by a later release, so this one keeps it and passes it on, but makes nothing from it. */
export const needsUpdate = ({ kind, payload }: Version): boolean => isNewer(kind, payload.schema);

export const isShown = ({ payload, readable }: Version): boolean => readable && payload.body !== null;

/** The version that this device shows, with what the server has said of the record. */
export interface Held extends Version {
  /** The server's version, or null before the first is accepted. */
  acceptedOp: Id | null;
  seq: number | null;
  issue: Issue | null;
  unsent: boolean;
}

export interface VersionRow extends Pick<Version, 'kind' | 'id' | 'op' | 'author'> {
  payload: string;
}

interface HeldRow extends VersionRow {
  acceptedOp: Id | null;
  seq: number | null;
  issue: string | null;
  unsent: number;
}

/** The one way from stored text to a body. */
export function versionOf({ kind, id, op, author, payload: text }: VersionRow): Version {
  return { kind, id, op, author, text, ...readPayload(kind, JSON.parse(text) as Payload) };
}

/** `where` is the rest of a query over `records r` and `accepted a`. */
export async function selectHeld(sql: Sql, where: string, params: SqlValue[]): Promise<Held[]> {
  const rows = await sql.all<HeldRow>(
    `SELECT r.kind, r.id, r.op, r.author, r.payload, a.op AS acceptedOp, a.seq, a.issue,
       EXISTS (SELECT 1 FROM outbox o WHERE o.id = r.id) AS unsent
     FROM records r LEFT JOIN accepted a ON a.id = r.id WHERE ${where}`,
    params,
  );
  return rows.map((row) => ({
    ...versionOf(row),
    acceptedOp: row.acceptedOp,
    seq: row.seq,
    issue: row.issue === null ? null : (JSON.parse(row.issue) as Issue),
    unsent: row.unsent === 1,
  }));
}

export const AMONG = 'IN (SELECT value FROM json_each(?))';

/** Deleted records included. */
export async function heldById(sql: Sql, ids: readonly Id[]): Promise<Map<Id, Held>> {
  const held = await selectHeld(sql, `r.id ${AMONG}`, [JSON.stringify(ids)]);
  return new Map(held.map((record) => [record.id, record]));
}

const PAGE = 200;

/** The next page after the id given, in id order. */
export function heldPage(sql: Sql, after: Id, where = 'TRUE', params: SqlValue[] = []): Promise<Held[]> {
  return selectHeld(sql, `r.id > ? AND ${where} ORDER BY r.id LIMIT ${PAGE}`, [after, ...params]);
}

export async function* pagesOf<T extends { id: Id }>(page: (after: Id) => Promise<T[]>): AsyncGenerator<T[]> {
  for (let held = await page(''); held.length > 0; held = await page(held.at(-1)?.id ?? '')) yield held;
}

export function storedOf({ kind, id, payload, author, op, seq, unsent, issue }: Held): AnyStored {
  return { kind, id, body: payload.body, author, op, seq, unsent, issue } as AnyStored;
}
