export type Way = 'up' | 'down';

/** How long a batch or page should take: little is lost with it, and urgent work never waits long behind it. */
export const STEP_MS = 4_000;
/** In bytes a millisecond. An unmeasured link is taken for one bar of signal, and its first transfer corrects that. */
const UNMEASURED = 4;
const SLOWEST = 0.25;
/** A van moves, so a good measurement is not trusted for long. */
const TRUSTED_MS = 30_000;
/** After the signal returns, a request has this long to show that its connection survived. */
const PROOF_MS = 1_000;

/** What one account's requests have shown of the way to the server. */
export class Link {
  /** For each request in flight, what cuts its patience to so many milliseconds. */
  readonly requests = new Set<(ms: number) => void>();
  private readonly speeds = { up: { rate: UNMEASURED, at: 0 }, down: { rate: UNMEASURED, at: 0 } };

  /** Bytes a millisecond, round trip included. */
  rate(way: Way): number {
    const { rate, at } = this.speeds[way];
    return performance.now() - at < TRUSTED_MS ? rate : Math.min(rate, UNMEASURED);
  }

  /** The bytes that should get through in that time. */
  fit(way: Way, ms: number = STEP_MS): number {
    return Math.ceil(this.rate(way) * ms);
  }

  /** A small, quick transfer is mostly round trip, so it can only show that the link is faster than was thought. */
  carried(way: Way, bytes: number, ms: number): void {
    const rate = bytes / Math.max(ms, 1);
    if (rate > this.rate(way) || ms > STEP_MS) this.set(way, rate);
  }

  /** Whatever was measured may have been another network. */
  lost(): void {
    for (const way of ['up', 'down'] as const) this.set(way, Math.min(this.rate(way), UNMEASURED));
  }

  /** The next try is half the size, or has twice the time. */
  timedOut(way: Way): void {
    this.lost();
    this.set(way, this.rate(way) / 2);
  }

  /** Requests made on the last network would otherwise wait out their deadlines. */
  changed(): void {
    this.lost();
    for (const hurry of this.requests) hurry(PROOF_MS);
  }

  private set(way: Way, rate: number): void {
    this.speeds[way] = { rate: Math.max(SLOWEST, rate), at: performance.now() };
  }
}
