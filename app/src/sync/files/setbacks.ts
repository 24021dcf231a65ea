import type { Clock } from '../../data/ports';

const LONGEST_MS = 10 * 60_000;
/** The engine's own pause between rounds covers anything shorter. */
const SHORTEST_MS = 1_000;

/** Things that keep failing, each left alone for twice as long as the time before. */
export class Setbacks<Key> {
  private readonly known = new Map<Key, { error: unknown; count: number; from: number; until: number }>();

  constructor(private readonly clock: Clock) {}

  /** Returns how long it now waits. */
  note(key: Key, error: unknown, firstWaitMs: number): number {
    const count = this.known.get(key)?.count ?? 0;
    const from = this.clock.now().getTime();
    const wait = Math.min(LONGEST_MS, firstWaitMs * 2 ** count);
    this.known.set(key, { error, count: count + 1, from, until: wait < SHORTEST_MS ? from : from + wait });
    return wait;
  }

  /** Those that are still to be left alone, each with its last failure. Setting the clock back frees them. */
  waiting(): Map<Key, unknown> {
    const now = this.clock.now().getTime();
    const held = [...this.known].filter(([, { from, until }]) => from <= now && now < until);
    return new Map(held.map(([key, { error }]) => [key, error]));
  }

  forget(key: Key): void {
    this.known.delete(key);
  }

  clear(): void {
    this.known.clear();
  }
}
