import type { Header, ServerRecord } from '@hvac/core/protocol/records';
import { pack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';

import { inChunks, putRows } from './batch';
import { audiencesOf, epochOf, rowsWithIds } from './records';
import type { CompanyRow, Db, RecordRow, Tables } from './schema';

/**
 * A company's records as one transaction sees them. It reads what a batch touches, takes its writes in memory and saves
 * them together, so a thousand records cost a few statements.
 */
export class Ledger {
  readonly audiences = new Map<Id, Id[]>();
  private readonly rows = new Map<Id, RecordRow>();
  private readonly pastOps = new Map<Id, number>();
  private readonly replaced = new Map<Id, Tables['past_ops']>();
  private readonly named: Id[] = [];
  private readonly written = new Map<Id, { row: RecordRow; record: ServerRecord }>();
  private readonly db: Db;
  private readonly company: CompanyRow;

  constructor(db: Db, company: CompanyRow) {
    this.db = db;
    this.company = company;
  }

  /** Must come before `current` or `put` for the same records. */
  async load(records: readonly Header[]): Promise<void> {
    const { db, company } = this;
    const unread = records.filter((record) => !this.current(record)).map(({ id }) => id);
    for (const row of await rowsWithIds(db, company.id, unread)) this.rows.set(row.id, row);

    const known = records.filter((record) => this.current(record));
    const pastOps = await inChunks(
      known.filter((record) => record.base !== this.current(record)?.op).map(({ op }) => op),
      (ops) =>
        db.selectFrom('past_ops').selectAll().where('company_id', '=', company.id).where('op', 'in', ops).execute(),
    );
    for (const { op, seq } of pastOps) this.pastOps.set(op, seq);

    const conversations = [
      ...records.map((record) => record.conversationId),
      ...known.map((record) => this.current(record)?.conversation_id ?? null),
    ];
    for (const [id, members] of await audiencesOf(db, company.id, conversations)) this.audiences.set(id, members);
  }

  current({ id }: { id: Id }): RecordRow | undefined {
    return this.rows.get(id);
  }

  /** The `seq` that this write was given, if it was accepted before. */
  seqOf(record: Header): number | undefined {
    const row = this.current(record);
    return row?.op === record.op ? row.seq : row && this.pastOps.get(record.op);
  }

  get nextPosition(): number {
    return this.company.position + 1;
  }

  put(record: ServerRecord, ownerId: Id | null): void {
    const before = this.current(record);
    if (before) {
      this.pastOps.set(before.op, before.seq);
      this.replaced.set(before.op, { company_id: before.company_id, op: before.op, seq: before.seq });
      if (before.has_media) this.named.push(before.id);
    }
    const row: RecordRow = {
      company_id: this.company.id,
      kind: record.kind,
      id: record.id,
      op: record.op,
      position: ++this.company.position,
      seq: record.seq,
      fork_seq: before && epochOf(before.seq) < epochOf(record.seq) ? before.seq : (before?.fork_seq ?? 0),
      owner_id: ownerId,
      status: record.deleted ? null : record.status,
      conversation_id: record.conversationId,
      has_media: record.media.length > 0 ? 1 : 0,
      packed: pack(record),
    };
    this.rows.set(row.id, row);
    // Deleting first keeps the map in the order of positions.
    this.written.delete(row.id);
    this.written.set(row.id, { row, record });
    if (record.members) this.audiences.set(record.id, record.members);
  }

  /** Returns the newest version of each record written, in order. */
  async save(): Promise<ServerRecord[]> {
    const { db } = this;
    const company_id = this.company.id;
    const written = [...this.written.values()];
    const records = written.map(({ record }) => record);
    await putRows(
      db,
      'records',
      written.map(({ row }) => row),
    );
    await putRows(db, 'past_ops', [...this.replaced.values()]);

    await inChunks(this.named, (ids) =>
      db.deleteFrom('media_names').where('company_id', '=', company_id).where('record_id', 'in', ids).execute(),
    );
    const names = records.flatMap(({ id, media, conversationId, deleted }) =>
      [...new Set(deleted ? [] : media)].map((media_id) => ({
        company_id,
        record_id: id,
        media_id,
        conversation_id: conversationId,
      })),
    );
    await putRows(db, 'media_names', names);

    const audiences = records.flatMap(({ id, members }) =>
      (members ?? []).map((member_id) => ({ company_id, conversation_id: id, member_id })),
    );
    await putRows(db, 'conversation_members', audiences);
    return records;
  }
}
