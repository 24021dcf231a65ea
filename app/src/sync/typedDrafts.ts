import type { Id } from '@hvac/core/records/common';
import { AMONG } from '../data/versions';
import { Alarm } from './backoff';
import type { Context } from './context';

/** The longest that a connected device goes without a change to a draft. */
const LONGEST_MS = 15 * 60_000;
/** A draft is often closed by submitting it, which brings it anyway. */
const AFTER_CLOSING_MS = 3_000;

/** Decides when to fetch the drafts that colleagues have typed in, of which this device has only heard. */
export class TypedDrafts {
  private wanted: Id[] = [];
  private readonly justClosed: Id[] = [];
  private readonly overdue = new Alarm(() => this.fetch(this.context.gaps.drafts));
  private readonly closing = new Alarm(() => this.fetch(this.justClosed.splice(0)));

  constructor(
    private readonly context: Context,
    private readonly startRound: () => void,
  ) {}

  /** Those to fetch now. */
  due(): Id[] {
    const { gaps, openDrafts } = this.context;
    return gaps.drafts.filter((id) => this.wanted.includes(id) || openDrafts.includes(id));
  }

  /** This member's own cannot wait: the office may be preparing one, and the van about to lose its signal. */
  async heard(ids: readonly Id[]): Promise<void> {
    const { store } = this.context;
    const own = await store.read((sql) =>
      sql.all<{ id: Id }>(`SELECT id FROM certificates WHERE id ${AMONG} AND engineerId = ?`, [
        JSON.stringify(ids),
        store.options.memberId,
      ]),
    );
    this.wanted.push(...own.map(({ id }) => id));
  }

  wantAll(): void {
    this.wanted = [...this.context.gaps.drafts];
  }

  closed(ids: readonly Id[]): void {
    this.justClosed.push(...ids);
    this.closing.set(AFTER_CLOSING_MS);
  }

  /** After each round. */
  schedule(): void {
    this.wanted = this.wanted.filter((id) => this.context.gaps.drafts.includes(id));
    if (this.context.gaps.drafts.length > 0) this.overdue.set(LONGEST_MS);
    else this.overdue.clear();
  }

  clear(): void {
    this.overdue.clear();
    this.closing.clear();
  }

  private fetch(ids: readonly Id[]): void {
    this.wanted.push(...ids);
    if (this.due().length > 0) this.startRound();
  }
}
