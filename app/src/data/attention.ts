import type { Offer } from '@hvac/core/certificates/offers';
import type { Id, Instant } from '@hvac/core/records/common';
import type { Clash } from '@hvac/core/records/merging';
import type { Kind } from '@hvac/core/records/kinds';
import type { Sql } from './ports';
import { insertRows } from './rows';
import type { Transaction } from './transaction';

export type Note =
  /** The server refused this device's change, which stays in the outbox. */
  | { reason: 'refused'; message: string }
  /** The record is the marked draft. */
  | { reason: 'copied' }
  | { reason: 'overtaken' }
  /** This member approved, rejected or issued it after they had ceased to be a master. It is pending. */
  | { reason: 'notMaster' }
  /** Edits to a draft that had been submitted meanwhile. */
  | { reason: 'missed'; offers: Offer[] }
  /** A restored server gave one number twice: this certificate keeps it, or has been issued again under another. */
  | { reason: 'numberKept' | 'reissued' }
  /** A deleted record is back, since something new needs it. */
  | { reason: 'revived' }
  /** The device holds records from a later release. It names none of them. */
  | { reason: 'updateNeeded' }
  /** With `merged`, one value was entered on a record that has been merged into this one. */
  | ({ reason: 'clash'; merged?: true } & Clash)
  /** Set aside: `record` is as the server sent it, packed and in base64. */
  | { reason: 'unreadable' | 'newerSchema' | 'issuedChanged'; record: string };

export type AttentionItem = Note & { id: string; kind: Kind; recordId: Id; at: Instant | null };

/** What sync could not settle on its own. Changes of kind `attention` tell when to read it again. */
export interface Attention {
  list(): Promise<AttentionItem[]>;
  /** Why, by record id. An unsent message is `failed` when it is here, and `queued` otherwise. */
  refusals(): Promise<Map<Id, string>>;
  /** Sends a refused record again. */
  retry(recordId: Id): Promise<void>;
  /** Gives up a refused change and returns to the server's version. A certificate's content is kept as a draft. */
  discard(recordId: Id): Promise<void>;
  /** Puts the other value of a clash in use. Rejects if the field has changed since the clash. */
  takeOther(item: AttentionItem & Clash): Promise<void>;
  /** Refused and set-aside records, and the need to update, cannot be dismissed. */
  dismiss(id: string): Promise<void>;
}

export const SET_ASIDE = "('unreadable', 'newerSchema', 'issuedChanged')";

/** A record has one set-aside version and one note a reason, except that every overwritten value is kept. */
export async function addNote(tx: Transaction, { kind, id }: { kind: Kind; id: Id }, note: Note): Promise<void> {
  const topic = 'record' in note ? 'aside' : 'field' in note || 'offers' in note ? tx.options.newId() : note.reason;
  const at = tx.options.clock.now().toISOString();
  await insertRows(tx.sql, 'attention', [
    { id: `${id}.${topic}`, reason: note.reason, kind, record_id: id, at, detail: JSON.stringify(note) },
  ]);
  tx.kinds.add('attention');
}

export async function removeNote(tx: Transaction, id: string): Promise<void> {
  await tx.sql.run(`DELETE FROM attention WHERE id = ? AND reason NOT IN ${SET_ASIDE} AND reason <> 'updateNeeded'`, [
    id,
  ]);
  tx.kinds.add('attention');
}

export async function listAttention(sql: Sql): Promise<AttentionItem[]> {
  const rows = await sql.all<Pick<AttentionItem, 'id' | 'kind' | 'recordId' | 'at'> & { detail: string }>(
    `SELECT id, kind, id AS recordId, NULL AS at, json_object('reason', 'refused', 'message', refusal) AS detail
       FROM outbox WHERE refusal IS NOT NULL GROUP BY id
     UNION ALL SELECT * FROM (SELECT id, kind, record_id, at, detail FROM attention ORDER BY at DESC)`,
  );
  return rows.map(({ detail, ...row }) => ({ ...row, ...(JSON.parse(detail) as Note) }));
}

/** With null, the record is free to be sent again. */
export async function setRefusal(
  tx: Transaction,
  record: { kind: Kind; id: Id },
  message: string | null,
): Promise<void> {
  await tx.sql.run('UPDATE outbox SET refusal = ? WHERE id = ?', [message, record.id]);
  tx.touch(record);
  tx.kinds.add('attention');
}
