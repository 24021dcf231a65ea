/** Runs what follows from a keystroke, once the key is on the screen. A phone has drawn it before JavaScript hears of it. */
export function afterKey(work: () => void): void {
  work();
}
