import { refrigerantName } from './fgas/refrigerants';
import { fgasSummary } from './fgas/summary';
import { isVrf, systemOf } from '../customers/systems';
import type { Company } from '../team/records';
import { withAuditEntry } from './audit';
import { blankCommissioning, blankElectrical, blankPipework } from './blank';
import { isContradictedPass } from './concerns';
import { fieldsOf, hasSection, sectionsOf } from './form';
import { valueAt, withValue } from './paths';
import { blocks, filledOnly, holdsSomething, problemsOf } from './problems';
import { meteredModules } from './sections/electrical';
import { requireSendable } from './size';
import { CertificateRefusal, requireStatus } from './transitions';
import type { Actor, Certificate, GasLine, LeakCheck, Person, RunningData, Snapshot } from './records';
import { currentWording } from './wording/current';
import { tidyTests } from './stages/tidy';

/** Raised when a wording can hold something that the last release would leave off its pages. */
export const TEMPLATE_VERSION = 2;

export interface Submission {
  actor: Actor;
  company: Company;
  /** The member who signed. */
  engineer: Snapshot['engineer'];
  /** For a correction, who did the work. */
  workedBy?: Person | null;
  /** On a team plan it waits for a master. */
  needsApproval: boolean;
}

function trimmed(certificate: Certificate): Certificate {
  return fieldsOf(sectionsOf(certificate)).reduce(
    (next, { kind, path }) => (kind === 'text' ? withValue(next, path, (valueAt(next, path) as string).trim()) : next),
    certificate,
  );
}

function tidyLeakCheck(check: LeakCheck): LeakCheck {
  if (check.result === 'leakFound') return check.repaired ? check : { ...check, repair: '' };
  const found = { location: '', cause: '', repaired: false, repair: '' };
  return { result: check.result, method: check.result && check.method, ...found };
}

function tidyGasLine(line: GasLine): GasLine {
  const handled = line.origin === 'recycled' || line.origin === 'reclaimed';
  return handled ? line : { ...line, facility: { name: '', address: '', certNo: '' } };
}

/**
 * A draft keeps what is switched off, such as the figures of a test since marked Not Performed, in case it is switched
 * back. A submitted certificate holds only what its engineer and customer could see.
 */
export function tidy(draft: Certificate): Certificate {
  const certificate = trimmed(draft);
  const { type, equipment, pipework, electrical } = certificate;
  const decommissioned = hasSection(type, 'decommissioning') ? certificate.decommissioned : null;
  const headIds = equipment.indoorUnits.map(({ id }) => id);
  const headChecks = type === 'commissioning' ? filledOnly(certificate.headChecks, headIds) : {};
  const measured = (id: string): boolean =>
    id in headChecks ||
    (type === 'commissioning' && pipework.runs.some(({ headId }) => headId === id)) ||
    certificate.running.some(({ air }) => holdsSomething(air[id] ?? {}));
  const currents = hasSection(type, 'electrical') ? filledOnly(electrical.modules, meteredModules(certificate)) : {};
  const piped = (id: string): boolean => equipment.indoorUnits.some(({ boxId }) => boxId === id);
  const indoorUnits = equipment.indoorUnits.filter((unit) => holdsSomething(unit) || measured(unit.id));
  const ofIndoorUnits = (air: RunningData['air']): RunningData['air'] =>
    Object.fromEntries(Object.entries(air).filter(([id]) => indoorUnits.some((unit) => unit.id === id)));
  const system = systemOf(equipment);
  const rows = {
    modules: equipment.modules.filter((each) => holdsSomething(each) || each.id in currents),
    indoorUnits,
    branchBoxes: equipment.branchBoxes.filter((box) => holdsSomething(box) || piped(box.id)),
  };
  return {
    ...certificate,
    ...(decommissioned && { nextServiceDate: null, serviceMonths: null }),
    decommissioned,
    equipment: {
      ...equipment,
      refrigerant: refrigerantName(equipment.refrigerant),
      ...rows,
      // Its empty rows may be what gave it the type that was shown.
      ...(type === 'commissioning' && systemOf({ ...equipment, ...rows }) !== system && { system }),
    },
    headChecks,
    ...(type !== 'commissioning' && blankCommissioning()),
    pipework: hasSection(type, 'pipework')
      ? {
          ...pipework,
          ...(isVrf(equipment) ? { prechargedM: null } : { allowanceGrams: null }),
          runs: pipework.runs
            .map((run) => (headIds.includes(run.headId ?? '') ? run : { ...run, headId: null }))
            .filter(holdsSomething),
        }
      : blankPipework(),
    ...tidyTests(certificate),
    gasLines: certificate.gasLines.map(tidyGasLine),
    leakCheck: tidyLeakCheck(certificate.leakCheck),
    running: certificate.running.map((data) => ({ ...data, air: ofIndoorUnits(data.air) })),
    electrical: hasSection(type, 'electrical')
      ? { ...electrical, supply: electrical.supply.slice(0, electrical.phases), modules: currents }
      : blankElectrical(electrical.phases),
    instruments: hasSection(type, 'instruments') ? certificate.instruments.filter(holdsSomething) : [],
    passReason: isContradictedPass(certificate) ? certificate.passReason : '',
    typed: {},
    offers: [],
  };
}

export function letterheadOf(company: Company): Snapshot['company'] {
  const { name, address, phone, email, fgasCertNo, accentColour, footerText, logo } = company;
  return { name, address, phone, email, fgasCertNo, accentColour, footerText, logo };
}

/** A draft has none, so its preview takes one from today's records. */
export function snapshotOf(
  certificate: Certificate,
  company: Company,
  engineer: Snapshot['engineer'],
  workedBy?: Person | null,
): Snapshot {
  const { displayName, fgasOperativeNo, category } = engineer;
  const facts = {
    templateVersion: TEMPLATE_VERSION,
    company: letterheadOf(company),
    engineer: { displayName, fgasOperativeNo, category },
    ...(certificate.corrects && workedBy && { workedBy }),
    fgas: fgasSummary(certificate),
    wording: null,
  };
  return { ...facts, wording: currentWording({ ...certificate, snapshot: facts }) };
}

export function requireSubmittable(draft: Certificate): void {
  requireStatus(draft, 'draft', 'submitted');
  const problem = problemsOf(draft).find(blocks);
  if (problem) throw new CertificateRefusal(`${problem.name}: ${problem.message}.`);
}

/** Locks the draft and freezes into it everything that its document needs. */
export function submit(
  draft: Certificate,
  { actor, company, engineer, workedBy, needsApproval }: Submission,
): Certificate {
  requireSubmittable(draft);
  const content = tidy(draft);
  const locked: Certificate = {
    ...content,
    status: needsApproval ? 'pending' : 'issued',
    rejectReason: '',
    conflictOf: null,
    copiedIn: null,
    snapshot: snapshotOf(content, company, engineer, workedBy),
  };
  return requireSendable(withAuditEntry(locked, needsApproval ? 'submitted' : 'issued', actor));
}
