import { randomBytes, randomUUID } from 'node:crypto';
import type { Envelope, ServerRecord } from '@hvac/core/protocol/records';
import type { Id, Instant } from '@hvac/core/records/common';
import type { Issue } from '@hvac/core/records/kinds';
import type { Context } from '../context';
import { instant } from '../time';
import { Refusal } from '../refusal';
import { doChores } from '../upkeep/chores';
import { chargeRecords } from './allowance';
import { putRows } from './batch';
import { lockCompany } from './companies';
import { Ledger } from './ledger';
import type { ChoreRow, CompanyRow, Db } from './schema';
import { type Caller, seatedSessions } from './sessions';
import { stampOf } from './stamps';
import { transact } from './transactions';

/** One transaction on one locked company. Changes to `company` and `ledger` are saved when it ends. */
export class Work {
  readonly db: Db;
  readonly company: CompanyRow;
  readonly now: Instant;
  readonly ledger: Ledger;
  readonly from: number;
  readonly chores: ChoreRow[] = [];
  standingChanged: boolean = false;
  /** Drafts that the writer is still typing in. */
  typed?: Id[];
  /** The member who asked, if one did. */
  actor: Id | null = null;
  /** Tells this commit from any other that reaches the same position after a restore. */
  readonly mark: string = randomBytes(8).toString('hex');
  private readonly original: string;

  constructor(db: Db, company: CompanyRow, now: Instant) {
    this.db = db;
    this.company = company;
    this.now = now;
    this.ledger = new Ledger(db, company);
    this.from = company.position;
    this.original = JSON.stringify(company);
  }

  /** Takes a new write, which the caller has checked and loaded. */
  accept(envelope: Envelope, issue: Issue | null = null): ServerRecord {
    const record = Object.assign({}, envelope, { seq: this.ledger.nextPosition, receivedAt: this.now, issue });
    this.ledger.put(record, this.ledger.current(record)?.owner_id ?? record.author);
    return record;
  }

  promise(task: ChoreRow['task'], subject: Id | null = null): void {
    this.chores.push({ company_id: this.company.id, id: randomUUID(), task, subject });
  }

  /** The plan, members or keys changed: the journal and connected devices must hear of it. */
  announce(): void {
    if (this.standingChanged) return;
    this.promise('journalState');
    this.company.state_version += 1;
    this.standingChanged = true;
  }

  /** `check` sees the records written, and may change `company` or throw. */
  async save(check?: (records: ServerRecord[]) => void): Promise<ServerRecord[]> {
    const records = await this.ledger.save();
    check?.(records);
    if (JSON.stringify(this.company) !== this.original) {
      const { id, ...columns } = this.company;
      await this.db.updateTable('companies').set(columns).where('id', '=', id).execute();
    }
    const { id: company_id, position } = this.company;
    if (records.length > 0) await putRows(this.db, 'marks', [{ company_id, position, mark: this.mark }]);
    await putRows(this.db, 'chores', this.chores);
    return records;
  }
}

interface Scope {
  /** Finds and locks the company, or makes it. */
  open(transaction: Db): Promise<CompanyRow>;
  /** The session that already knows of these writes. */
  sessionId?: Id;
}

/** Commits, tells connected devices, and keeps the commit's promises before it returns. */
export async function commit<Result>(
  context: Context,
  scope: Scope,
  job: (work: Work) => Promise<Result>,
): Promise<Result> {
  const { work, result, records } = await transact(context.db, async (transaction) => {
    const opened = new Work(transaction, await scope.open(transaction), instant(context));
    const charge = (written: ServerRecord[]): void => chargeRecords(context.config, opened, written);
    return { work: opened, result: await job(opened), records: await opened.save(charge) };
  });
  const { id: companyId, epoch, position, next_number: nextNumber } = work.company;
  if (work.standingChanged) context.hub.publish({ type: 'standing', companyId });
  if (records.length > 0) {
    const origin = scope.sessionId ?? null;
    const stamp = stampOf(context.receipts, companyId, { epoch, position, nextNumber, mark: work.mark });
    context.hub.publish(
      { type: 'change', companyId, epoch, from: work.from, to: position, origin, typed: work.typed, stamp },
      records,
    );
  }
  await doChores(context, work.chores);
  return result;
}

export function withCompany<Result>(
  context: Context,
  companyId: Id,
  job: (work: Work) => Promise<Result>,
): Promise<Result> {
  return commit(context, { open: (transaction) => lockOrRefuse(transaction, companyId) }, job);
}

async function lockOrRefuse(transaction: Db, companyId: Id): Promise<CompanyRow> {
  const company = await lockCompany(transaction, companyId);
  if (!company) throw new Refusal('unauthorised');
  return company;
}

export interface Conditions {
  masterOnly?: boolean;
  /** Allowed while a restored company waits for a master's confirmation. */
  unconfirmed?: boolean;
  /** The writes are not the device's own outbox, so its session hears of them like any other. */
  echo?: boolean;
}

/** Reads the caller's session and role again under the lock, so that a removal or demotion cannot be outrun. */
export function asMember<Result>(
  context: Context,
  caller: Caller,
  conditions: Conditions,
  job: (work: Work, caller: Caller) => Promise<Result>,
): Promise<Result> {
  const scope: Scope = {
    open: (transaction) => lockOrRefuse(transaction, caller.companyId),
    sessionId: conditions.echo ? undefined : caller.sessionId,
  };
  return commit(context, scope, async (work) => {
    const [seat] = await seatedSessions(work.db, caller.companyId, [caller.sessionId]);
    if (seat?.memberId !== caller.memberId) throw new Refusal('unauthorised');
    if (conditions.masterOnly && seat.role !== 'master') throw new Refusal('forbidden');
    if (work.company.unconfirmed && !conditions.unconfirmed) throw new Refusal('unconfirmed');
    work.actor = caller.memberId;
    return job(work, { ...caller, role: seat.role });
  });
}
