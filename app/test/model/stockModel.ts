/* What really happened to a cylinder, and to a part. It shares no code with the app, and knows nothing of sync. */

export interface GasFact {
  kind: 'draw' | 'refill' | 'weigh' | 'return';
  grams: number;
  time: number;
  consignmentNote?: string;
}

export interface Visit {
  state: 'draft' | 'issued' | 'discarded';
  on: string;
  /** When its lines were entered. */
  entered: number;
  qty: number;
}

export const startOfDay = (day: string) => new Date(`${day}T00:00`).getTime();

export function timeOf({ on, entered }: Visit) {
  const next = new Date(startOfDay(on));
  return Math.min(entered, next.setDate(next.getDate() + 1) - 1);
}

const isCheckpoint = ({ kind }: GasFact) => kind === 'weigh' || kind === 'return';

export class CylinderModel<V extends Visit> {
  /** By movement id. A voided one is taken out. */
  movements = new Map<string, GasFact>();

  /** `drawn` is what a visit takes out of this cylinder, so it is negative for gas that is recovered. */
  constructor(
    readonly opening: number,
    private readonly all: readonly V[],
    private readonly drawn: (visit: V) => number,
  ) {}

  private get visits() {
    return this.all.filter((visit) => this.drawn(visit) !== 0);
  }

  drawOf = (visit: V): GasFact => ({ kind: 'draw', grams: this.drawn(visit), time: timeOf(visit) });

  /** The cylinder after each fact. */
  private history(facts: GasFact[]) {
    let state = { grams: this.opening, returned: false };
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

  private firm(except?: V) {
    const kept = this.visits.filter((visit) => visit !== except && visit.state === 'issued');
    return [...this.movements.values(), ...kept.map(this.drawOf)];
  }

  /** The facts with those drafts that fit, taken in the order of the work. */
  private withDrafts(facts: GasFact[], drafts: V[]) {
    const inOrder = drafts.toSorted((a, b) => timeOf(a) - timeOf(b) || a.entered - b.entered).map(this.drawOf);
    return inOrder.reduce((all, draw) => (this.fitsAmong(draw, all) ? [...all, draw] : all), facts);
  }

  /** Whether a device that knows everything should issue this in place of `replacing`. Null when it may do either. */
  fits(visit: V, replacing?: V) {
    if (this.drawn(visit) === 0) return true;
    const earlier = (other: Visit) => (timeOf(other) - timeOf(visit) || other.entered - visit.entered) < 0;
    const drafts = this.visits.filter((other) => other.state === 'draft' && other !== replacing && earlier(other));
    return this.fitsAmong(this.drawOf(visit), this.withDrafts(this.firm(replacing), drafts));
  }

  get cylinder() {
    const drafts = this.visits.filter(({ state }) => state === 'draft');
    const { grams = this.opening, returned = false } = this.history(this.withDrafts(this.firm(), drafts)).at(-1) ?? {};
    return { grams, returned };
  }

  /** The return that took away what was in the cylinder at that time. */
  returnAfter(time: number) {
    const history = this.history([...this.movements.values()]);
    const lastHere = history.findLastIndex(({ fact, returned }) => fact.time < time && !returned);
    return history.slice(lastHere + 1).find(({ fact }) => fact.kind === 'return')?.fact;
  }
}

/** The first count is the opening stock. */
export function partsLeft(counts: readonly { qty: number; time: number }[], visits: readonly Visit[]) {
  const { qty, time } = counts.at(-1);
  const since = visits.filter((visit) => visit.state !== 'discarded' && timeOf(visit) > time);
  return since.reduce((left, visit) => left - visit.qty, qty);
}
