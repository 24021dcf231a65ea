export interface Clock {
  now(): Date;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Now, or so long from now, in the form that the database stores and compares. */
export function instant({ clock }: { clock: Clock }, offsetMs: number = 0): string {
  return new Date(clock.now().getTime() + offsetMs).toISOString();
}
