import { dateParts } from '../../dates/dates';
import { recheckIsLaw } from './duty';
import { findRefrigerant } from './refrigerants';
import { RULES } from './rules';
import { equipmentStatus, totalChargeGrams, type FgasStatus } from './status';
import { repairedLeak, type FgasVisit } from './summary';

export interface FgasWarning {
  code: keyof typeof WARNINGS;
  message: string;
}

type Rule = (visit: FgasVisit, status: FgasStatus) => string | false;

const isHcfc = ({ equipment }: FgasVisit): boolean => findRefrigerant(equipment.refrigerant)?.family === 'HCFC';

const addedLines = ({ gasLines }: FgasVisit): FgasVisit['gasLines'] =>
  gasLines.filter((line) => line.direction === 'added' && line.grams !== 0);

const isBarred = (
  { type, visitDate }: FgasVisit,
  gwp: number | null,
  ban: { fromYear: number; fromGwp: number },
): boolean =>
  type === 'commissioning' && (!visitDate || dateParts(visitDate)[0] >= ban.fromYear) && (gwp ?? 0) >= ban.fromGwp;

const WARNINGS = {
  virginGas(visit, { gwp, tonnesCo2e }) {
    const { fromGwp, fromTonnes } = RULES.virginGasBan;
    const from = fromTonnes[visit.site.region];
    const virgin = addedLines(visit).some((line) => line.origin === 'virgin');
    if (!virgin || (gwp ?? 0) < fromGwp || (tonnesCo2e ?? Infinity) < from) return false;
    const where = from > 0 ? `a system of ${from} t CO₂e or more` : 'any system in Northern Ireland';
    return `Virgin gas with a GWP of ${fromGwp} or more may not be used to service ${where}. Use reclaimed or recycled gas.`;
  },

  hcfcAdded: (visit) =>
    isHcfc(visit) && addedLines(visit).length > 0 && 'R22 may not be used to top up a system, even if it is reclaimed.',

  singleSplit(visit, { gwp }) {
    const { equipment } = visit;
    const ban = RULES.singleSplitBan;
    const single = equipment.indoorUnits.length <= 1 && equipment.modules.length === 0 && !equipment.hermetic;
    const small = (totalChargeGrams(equipment) ?? Infinity) < ban.belowKg * 1000;
    if (!single || !small || !isBarred(visit, gwp, ban)) return false;
    return `Since ${ban.fromYear} a new single split under ${ban.belowKg} kg with a GWP of ${ban.fromGwp} or more may not be placed on the market.`;
  },

  niMarket(visit, { gwp }) {
    const ban = RULES.niMarketBans.find(
      (each) => each.selfContained === visit.equipment.hermetic && isBarred(visit, gwp, each),
    );
    if (!ban || visit.site.region !== 'NI') return false;
    return `From ${ban.fromYear} a new ${ban.what} with a GWP of ${ban.fromGwp} or more may not be placed on the market in Northern Ireland, unless safety requires it.`;
  },

  detection: ({ equipment, decommissioned }, { detectionCompulsory }) =>
    detectionCompulsory &&
    !decommissioned &&
    (equipment.leakDetection
      ? `This system's fixed leak detection must itself be checked every ${RULES.detectionCheckMonths} months.`
      : 'A system of this size must have fixed leak detection.'),

  leakUnrepaired(visit) {
    const { leakCheck, decommissioned, equipment, site } = visit;
    if (leakCheck.result !== 'leakFound' || leakCheck.repaired || decommissioned) return false;
    const when = isHcfc(visit) && site.region === 'GB' ? `within ${RULES.hcfcRepairDays} days` : 'without undue delay';
    const recheck = recheckIsLaw(equipment, site.region) ? ', then rechecked within one month' : '';
    return `A leak must be repaired ${when}${recheck}. The unit will show as leaking, and due now.`;
  },

  recheckNi: (visit) =>
    visit.site.region === 'NI' &&
    repairedLeak(visit) &&
    !visit.decommissioned &&
    recheckIsLaw(visit.equipment, 'NI') &&
    `In Northern Ireland the recheck must follow at least ${RULES.recheckAfterHours} hours of running.`,
} satisfies Record<string, Rule>;

/** Advice for the engineer. None of it blocks a certificate. */
export function fgasWarnings(visit: FgasVisit): FgasWarning[] {
  const status = equipmentStatus(visit.equipment, visit.site.region);
  return (Object.entries(WARNINGS) as [FgasWarning['code'], Rule][]).flatMap(([code, rule]) => {
    const message = rule(visit, status);
    return message ? { code, message } : [];
  });
}
