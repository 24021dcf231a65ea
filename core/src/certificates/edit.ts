import { monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import { withAuditEntry } from './audit';
import { blankElectrical, blankGasLine, blankHead, blankHeadCheck, blankPipeRun } from './blank';
import { chargedGrams, chargeLines, weighedGrams } from './charge';
import { withTypedFigure } from './figures';
import { canonicalJson } from '../text/canonicalJson';
import { idFrom } from './fingerprint';
import { fieldsOf } from './form';
import { valueAt, withoutTyped, withStored, withValue } from './paths';
import { followRates } from './pipeRuns';
import { filledOnly } from './problems';
import { meteredModules } from './sections/electrical';
import { vacuumSection } from './sections/tests';
import { checklistFor } from './tasks';
import type { Actor, Certificate, GasLine } from './records';
import { followTests } from './stages/follow';
import { withHeldTest } from './stages/held';

/** The same on every device, so that two people who fill in "Indoor unit 1" fill in one row. */
function firstRowId({ audit, running }: Certificate, list: string, newId: () => Id): Id {
  if (!audit[0]) return newId();
  // A removed unit leaves its air temperatures behind, and the next must not inherit them.
  return idFrom([audit[0].hash, list, list === 'indoorUnits' && running.map(({ air }) => Object.keys(air).sort())]);
}

/** Gives each question somewhere to be answered. Whatever is still empty at submit is taken out again. */
export function readyToEdit(draft: Certificate, newId: () => Id): Certificate {
  let next = draft;
  if (next.equipment.indoorUnits.length === 0)
    next = withValue(next, 'equipment.indoorUnits', [blankHead(firstRowId(draft, 'indoorUnits', newId))]);
  if (next.type === 'commissioning' && next.pipework.runs.length === 0) {
    next = withValue(next, 'pipework.runs', [blankPipeRun(firstRowId(draft, 'runs', newId))]);
  }
  const { phases, supply } = next.electrical;
  if (supply.length < phases) {
    next = withValue(next, 'electrical.supply', Object.assign(blankElectrical(phases).supply, supply));
  }
  for (const [index, { air }] of draft.running.entries()) {
    const unlisted = next.equipment.indoorUnits.filter(({ id }) => !air[id]);
    const blanks = Object.fromEntries(unlisted.map(({ id }) => [id, { onC: null, offC: null }]));
    if (unlisted.length > 0) next = withValue(next, `running.${index}.air`, { ...air, ...blanks });
  }
  const unchecked = next.equipment.indoorUnits.filter(({ id }) => !next.headChecks[id]);
  if (next.type === 'commissioning' && unchecked.length > 0) {
    const blanks = Object.fromEntries(unchecked.map(({ id }) => [id, blankHeadCheck()]));
    next = withValue(next, 'headChecks', { ...next.headChecks, ...blanks });
  }
  const unmetered = meteredModules(next).filter((id) => !next.electrical.modules[id]);
  if (unmetered.length > 0) {
    const blanks = Object.fromEntries(unmetered.map((id) => [id, { amps: null }]));
    next = withValue(next, 'electrical.modules', { ...next.electrical.modules, ...blanks });
  }
  return next;
}

type FollowOn = (before: Certificate, after: Certificate, newId: () => Id) => Certificate;

/** Tests are expected at commissioning and not at a service, unless their figures have been started. */
const followType: FollowOn = (before, after) => {
  const { type, pressure, vacuum, decommissioned } = after;
  if (before.type === type) return after;
  const installing = type === 'commissioning';
  return {
    ...after,
    checklist: checklistFor(type, after.checklist),
    decommissioned: installing ? null : decommissioned,
    pressure: pressure.tightness.testBar === null ? { ...pressure, performed: installing } : pressure,
    vacuum: vacuum.micronsReached === null ? { ...vacuum, performed: installing } : vacuum,
  };
};

const followVisitDate: FollowOn = (before, after) => {
  const { visitDate, serviceMonths } = after;
  if (before.visitDate === visitDate || !visitDate || serviceMonths === null) return after;
  return { ...after, nextServiceDate: monthsAfter(visitDate, serviceMonths) };
};

/** Figures already read are shown in the new unit. Text that made no sense in the old one is read again. */
const followGaugeUnit: FollowOn = (before, after) => {
  if (before.vacuum.unit === after.vacuum.unit) return after;
  return fieldsOf([vacuumSection(after)]).reduce((next, field) => {
    const text = after.typed[field.path];
    if (field.kind !== 'figure' || !field.typedIn || text === undefined) return next;
    const unread = valueAt(after, field.path) === null;
    return unread ? withTypedFigure(next, field, text) : withoutTyped(next, field.path);
  }, after);
};

/** The cylinder's two weights give the quantity. */
const followWeights: FollowOn = (before, after) =>
  after.gasLines.reduce((next, line) => {
    const was = before.gasLines.find(({ id }) => id === line.id);
    const [weighed, earlier] = [weighedGrams(line), was ? weighedGrams(was) : null];
    if (!was || weighed === earlier) return next;
    const grams = weighed !== null && weighed > 0 ? weighed : null;
    // A half-deleted weight must not leave behind the quantity that it gave.
    return grams !== null || line.grams === earlier ? withStored(next, `gasLines.${line.id}.grams`, grams) : next;
  }, after);

const CHARGE = 'equipment.additionalChargeGrams';

/** Any other line is for the engineer to settle. */
const isInstalling = ({ direction, reason }: GasLine): boolean =>
  direction === 'added' && (reason === null || reason === 'installation');

/**
 * At commissioning the additional charge is typed in either place, once. One that was typed as the charge stays when its
 * line is cut, since the rest may be in another cylinder.
 */
const followCharge: FollowOn = (before, after, newId) => {
  if (after.type !== 'commissioning' || before.unitId !== after.unitId) return after;
  const grams = after.equipment.additionalChargeGrams;
  if (grams === before.equipment.additionalChargeGrams) {
    const follows = !after.typed[CHARGE] && (grams ?? 0) === chargedGrams(before) && after.gasLines.every(isInstalling);
    const charged = chargedGrams(after);
    return follows && charged !== (grams ?? 0) ? withStored(after, CHARGE, charged || null) : after;
  }
  const [line, ...others] = chargeLines(after);
  if (!line) {
    const added: GasLine = { ...blankGasLine(newId(), 'added'), reason: 'installation', grams };
    return grams ? { ...after, gasLines: [added, ...after.gasLines] } : after;
  }
  const untouched = line.origin === null && line.cylinderId === null && line.cylinderNo === '';
  // A line that was weighed at another figure is a fact of its own.
  const inStep = !after.typed[`gasLines.${line.id}.grams`] || line.grams === before.equipment.additionalChargeGrams;
  if (others.length > 0 || !inStep || weighedGrams(line) !== null || !after.gasLines.every(isInstalling)) return after;
  if (!grams && untouched) return { ...after, gasLines: after.gasLines.filter((other) => other !== line) };
  return withStored(after, `gasLines.${line.id}.grams`, grams);
};

/** Completes an edit with the changes that follow from it. */
export function followThrough(before: Certificate, after: Certificate, newId: () => Id): Certificate {
  const steps = [followType, followVisitDate, followTests, followGaugeUnit, followRates, followWeights, followCharge];
  return readyToEdit(withHeldTest(steps.reduce((next, follow) => follow(before, next, newId), after)), newId);
}

/** Everything that the signatures vouch for. The next service, contact details and the address's region are settled afterwards. */
export function signedContent(certificate: Certificate): string {
  const unsigned = { nextServiceDate: null, serviceMonths: null, updatedAt: null, copiedIn: null, typed: null };
  const workflow = { offers: null, audit: null, conflictOf: null, rejectReason: null };
  // What prints is the details that were copied in, whichever records they are filed under.
  const links = { customerId: null, siteId: null, unitId: null };
  const signatures = { engineerSignature: null, customerSignature: null };
  return canonicalJson({
    ...certificate,
    ...unsigned,
    ...workflow,
    ...links,
    ...signatures,
    customer: certificate.customer.name,
    site: certificate.site.address,
    // Opening a draft adds blank ones.
    headChecks: filledOnly(certificate.headChecks),
    electrical: { ...certificate.electrical, modules: filledOnly(certificate.electrical.modules) },
  });
}

export function altersSignedContent(before: Certificate, after: Certificate): boolean {
  const signed = before.engineerSignature !== null || before.customerSignature !== null;
  // Format 1 took its signatures, which are pictures, without asking for a reason. Giving one changes no fact that they vouch for.
  const unasked = Boolean(before.engineerSignature?.png ?? before.customerSignature?.png);
  return (
    signed && signedContent(before) !== signedContent(unasked ? { ...after, passReason: before.passReason } : after)
  );
}

export function withoutSignatures(draft: Certificate, actor: Actor): Certificate {
  return withAuditEntry({ ...draft, engineerSignature: null, customerSignature: null }, 'signaturesCleared', actor);
}
