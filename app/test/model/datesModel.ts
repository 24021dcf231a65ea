/*
 * What is due, worked out by hand from what happened. It shares no code with the app, and knows nothing of the order
 * in which anything was entered. No two of its visits share a day.
 */

export type Finding = 'none' | 'clean' | 'leaking' | 'repaired';

export interface ModelVisit {
  unitId: string;
  on: string;
  finding: Finding;
  commissioning: boolean;
  nextService: string | null;
  /** The interval that its certificate printed. */
  printedMonths: number | null;
}

export interface Gas {
  refrigerant: 'R410A' | 'R1234ze(E)';
  factoryChargeGrams: number | null;
  additionalChargeGrams: number | null;
  hermetic: boolean;
  leakDetection: boolean;
}

type Imported = { dueOn: string; importedOn: string } | null | undefined;
export type ModelUnit = Gas & { region: string; importedDue: Imported; importedLeakCheck?: Imported };

export const NOW = 'now';

export function plusMonths(day: string, months: number): string {
  const [year, month, date] = day.split('-').map(Number);
  const last = new Date(Date.UTC(year, month + months, 0));
  last.setUTCDate(Math.min(date, last.getUTCDate()));
  return last.toISOString().slice(0, 10);
}

/** 'unknown' when the charge is missing and would matter. */
export function lawfulMonths(gas: Gas, region: string): number | null | 'unknown' {
  const hfo = gas.refrigerant !== 'R410A';
  if (hfo && region === 'GB') return null;
  if (gas.factoryChargeGrams === null) return 'unknown';
  // Both scales have the same steps, in units of 5 t or of 1 kg of HFO.
  const size = ((gas.factoryChargeGrams + (gas.additionalChargeGrams ?? 0)) / 1000) * (hfo ? 1 : 2.088 / 5);
  if (size < (gas.hermetic ? 2 : 1)) return null;
  return (size >= 100 ? 3 : size >= 10 ? 6 : 12) * (gas.leakDetection ? 2 : 1);
}

const soonest = (...days) => days.filter(Boolean).sort()[0] ?? null;

/** A file is believed over a visit only when it must know of a later one. */
const believed = (file: Imported, visit: ModelVisit | undefined, next: string | null) =>
  file && (!visit || ((next ?? visit.on) < file.importedOn && file.dueOn > plusMonths(visit.on, 12))) ? file : null;

export function expectedDue(unit: ModelUnit, happened: readonly ModelVisit[]) {
  const visits = happened.toSorted((a, b) => a.on.localeCompare(b.on));
  const checks = visits.filter(({ finding }) => finding !== 'none');
  const [last, check] = [visits.at(-1), checks.at(-1)];
  const serviceOn = believed(unit.importedDue, last, last?.nextService)?.dueOn ?? last?.nextService ?? null;

  const law = lawfulMonths(unit, unit.region);
  // The gas that was added at installation may set an interval by itself.
  const known = lawfulMonths({ ...unit, factoryChargeGrams: unit.factoryChargeGrams ?? 0 }, unit.region) as
    number | null;
  const printed = visits.findLast((visit) => visit.printedMonths)?.printedMonths ?? 12;
  const months = law === 'unknown' ? Math.min(12, printed, known ?? 12) : law;
  const from = (day) => (day && months ? plusMonths(day, months) : null);
  const startUp = known && !check ? visits.find((visit) => visit.commissioning) : undefined;
  const file = believed(unit.importedLeakCheck, check ?? startUp, from(check?.on));
  const services = [serviceOn, ...visits.filter(({ on }) => on >= (check?.on ?? '')).map((visit) => visit.nextService)];

  function leakCheckOn() {
    if (file) return soonest(file.dueOn, known && from(file.importedOn));
    if (law === null) return null;
    if (check) return soonest(from(check.on), ...(law === 'unknown' ? services : []));
    const { dueOn, importedOn } = unit.importedDue ?? {};
    return soonest(startUp?.on, from(visits[0]?.on), dueOn, known && from(importedOn), ...services) ?? NOW;
  }

  const leakingSince = checks[checks.findLastIndex(({ finding }) => finding !== 'leaking') + 1];
  const mended = check?.finding === 'repaired' || (check?.finding === 'clean' && checks.at(-2)?.finding === 'leaking');
  return {
    serviceOn,
    leakCheckOn: leakCheckOn(),
    repairOn: leakingSince?.on ?? null,
    recheckOn: mended ? plusMonths(check.on, 1) : null,
    doubts: [law === 'unknown' && 'noCharge', law !== null && !check && !file && 'noCheck'].filter(Boolean),
  };
}
