/* What really happened to one cylinder and one part. It shares no code with the app, and knows nothing of sync. */

export interface GasFact {
  kind: 'draw' | 'refill' | 'weigh' | 'return';
  grams: number;
  time: number;
}

export interface Visit {
  /** Its latest certificate. */
  id: string;
  state: 'draft' | 'issued' | 'discarded';
  day: string;
  /** When its lines were entered. */
  entered: number;
  grams: number;
  qty: number;
}

export const startOfDay = (day: string) => new Date(`${day}T00:00`).getTime();

export function timeOf({ day, entered }: Visit) {
  const next = new Date(startOfDay(day));
  return Math.min(entered, next.setDate(next.getDate() + 1) - 1);
}

const isCheckpoint = ({ kind }: GasFact) => kind === 'weigh' || kind === 'return';
const drawOf = (visit: Visit): GasFact => ({ kind: 'draw', grams: visit.grams, time: timeOf(visit) });

export class StockModel {
  visits: Visit[] = [];
  /** By movement id. A voided one is taken out. */
  movements = new Map<string, GasFact>();
  counts: { qty: number; time: number }[] = [];

  constructor(readonly opening: { grams: number; qty: number }) {}

  /** The cylinder after each fact. */
  private history(facts: GasFact[]) {
    let state = { grams: this.opening.grams, returned: false };
    return facts
      .toSorted((a, b) => a.time - b.time)
      .map((fact) => {
        const { grams, returned } = state;
        state = {
          draw: returned ? state : { grams: grams - fact.grams, returned },
          refill: { grams: grams + fact.grams, returned: false },
          weigh: { grams: fact.grams, returned: false },
          return: { grams: 0, returned: true },
        }[fact.kind];
        return { fact, ...state };
      });
  }

  /** Null when the cylinder was away at the time. */
  private fitsAmong(draw: GasFact, facts: GasFact[]) {
    const history = this.history([...facts, draw]);
    const onward = history.slice(history.findIndex(({ fact }) => fact === draw));
    if (onward[0].returned) return null;
    const end = onward.findIndex(({ fact }) => isCheckpoint(fact));
    const period = onward.slice(0, end < 0 ? undefined : end);
    // Gas that is dated while the cylinder was away can only have come out before it went.
    const later = onward.slice(period.length);
    const back = later.findIndex(({ returned }) => !returned);
    const away = later.slice(0, back < 0 ? undefined : back).filter(({ fact }) => fact.kind === 'draw');
    const left = away.reduce((grams, { fact }) => grams - fact.grams, period.at(-1).grams);
    return left >= 0 && period.every(({ grams }) => grams >= 0);
  }

  private firm(except?: Visit) {
    const kept = this.visits.filter((visit) => visit !== except && visit.state === 'issued');
    return [...this.movements.values(), ...kept.map(drawOf)];
  }

  /** The facts with those drafts that fit, taken in the order of the work. */
  private withDrafts(facts: GasFact[], drafts: Visit[]) {
    const inOrder = drafts.toSorted((a, b) => timeOf(a) - timeOf(b) || a.entered - b.entered).map(drawOf);
    return inOrder.reduce((all, draw) => (this.fitsAmong(draw, all) ? [...all, draw] : all), facts);
  }

  /** Whether a device that knows everything should issue this in place of `replacing`. Null when it may do either. */
  fits(visit: Visit, replacing?: Visit) {
    const earlier = (other: Visit) => (timeOf(other) - timeOf(visit) || other.entered - visit.entered) < 0;
    const drafts = this.visits.filter((other) => other.state === 'draft' && other !== replacing && earlier(other));
    return this.fitsAmong(drawOf(visit), this.withDrafts(this.firm(replacing), drafts));
  }

  get cylinder() {
    const drafts = this.visits.filter(({ state }) => state === 'draft');
    const { grams = this.opening.grams, returned = false } =
      this.history(this.withDrafts(this.firm(), drafts)).at(-1) ?? {};
    return { grams, returned };
  }

  get qty() {
    const { qty, time } = this.counts.at(-1) ?? { qty: this.opening.qty, time: -Infinity };
    const since = this.visits.filter((visit) => visit.state !== 'discarded' && timeOf(visit) > time);
    return since.reduce((left, visit) => left - visit.qty, qty);
  }
}
