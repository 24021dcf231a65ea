const FIRST_MS = 500;
/** Short enough that work queued offline reaches the office within ten seconds of the signal's return. */
const LONGEST_MS = 8_000;

/** Doubles with each failure, and is spread so that devices do not all return to a restarted server together. */
export function backoffMs(failures: number, random: number, longestMs: number = LONGEST_MS): number {
  return Math.min(longestMs, FIRST_MS * 2 ** failures) * (0.5 + random / 2);
}

/** At most one call waiting. The sooner of two requests stands. */
export class Alarm {
  private timer?: ReturnType<typeof setTimeout>;
  private due = Infinity;

  constructor(private readonly ring: () => void) {}

  set(ms: number): void {
    if (performance.now() + ms >= this.due) return;
    this.clear();
    this.due = performance.now() + ms;
    this.timer = setTimeout(() => {
      this.clear();
      this.ring();
    }, ms);
  }

  clear(): void {
    clearTimeout(this.timer);
    this.due = Infinity;
  }
}
