import { formatDate } from '../../dates/dates';
import { recheckIsLaw } from '../fgas/duty';
import { formatInterval, formatKg, formatTonnes } from '../fgas/format';
import { intervalReasons } from '../fgas/intervalReasons';
import { equipmentStatus, totalChargeGrams } from '../fgas/status';
import { fgasSummary } from '../fgas/summary';
import { fgasWarnings } from '../fgas/warnings';
import { blankGasLine } from '../blank';
import {
  chargeDisagreement,
  chargedGrams,
  chargeLines,
  remainderGrams,
  unaccountedGrams,
  weighedGrams,
} from '../charge';
import { adding, choice, figure, optionsOf, plain, removing, setting, text, when } from '../fields';
import type { Change, FigureField, Group, Section, Worked } from '../fields';
import type { Certificate, GasLine, LeakCheck } from '../records';

export const GAS_REASONS: Record<NonNullable<GasLine['reason']>, string> = {
  installation: 'Installation',
  leakRepair: 'Leak repair',
  topUp: 'Top-up',
  service: 'Service',
  decommissioning: 'Decommissioning',
};

export const GAS_ORIGINS: Record<NonNullable<GasLine['origin']>, string> = {
  virgin: 'Virgin',
  recycled: 'Recycled',
  reclaimed: 'Reclaimed',
};

export const LEAK_RESULTS: Record<NonNullable<LeakCheck['result']>, string> = {
  noLeak: 'No leak',
  leakFound: 'Leak found',
};

export const LEAK_METHODS: Record<NonNullable<LeakCheck['method']>, string> = {
  electronic: 'Electronic detector',
  bubble: 'Bubble solution',
  dye: 'UV dye',
  pressure: 'Pressure test',
  indirect: 'Indirect',
};

export function reasonsFor(direction: GasLine['direction']): Record<string, string> {
  const impossible = direction === 'added' ? ['decommissioning'] : ['installation', 'topUp'];
  return Object.fromEntries(Object.entries(GAS_REASONS).filter(([reason]) => !impossible.includes(reason)));
}

/** A system may have been overcharged, and hoses hold a little. */
const mostMoved = (charge: number): number => charge * 1.1 + 100;

/** What is said of a line's quantity. What concerns several lines together is said at the last of them. */
function quantityChecks(line: GasLine, certificate: Certificate): Partial<FigureField> {
  const alike = certificate.gasLines.filter(({ direction }) => direction === line.direction);
  const moved = alike.reduce((sum, { grams }) => sum + (grams ?? 0), 0);
  const charge = totalChargeGrams(certificate.equipment);
  const excess = line === alike.at(-1) && charge !== null && moved > mostMoved(charge);
  const settles = line === chargeLines(certificate).at(-1);
  const rest = settles && line.grams === null ? remainderGrams(certificate) : 0;
  const weighed = weighedGrams(line) ?? 0;
  return {
    ask:
      (excess &&
        `${formatKg(moved)} ${line.direction} is more than the system’s charge of ${formatKg(charge)}. Is it right?`) ||
      (weighed > 0 && weighed !== line.grams && `The cylinder’s weights give ${formatKg(weighed)}`),
    problem: settles && chargeDisagreement(certificate),
    suggested: rest > 0 ? rest : undefined,
  };
}

function lineGroup(line: GasLine, certificate: Certificate): Group {
  const at = `gasLines.${line.id}` as const;
  const added = line.direction === 'added';
  const alike = certificate.gasLines.filter(({ direction }) => direction === line.direction);
  const title = `Gas ${line.direction}${alike.length > 1 ? ` ${alike.indexOf(line) + 1}` : ''}`;
  // Gas that is recovered and put back on the spot is recycled, and no facility has handled it.
  const required = line.origin === 'reclaimed';
  return {
    key: line.id,
    title,
    moreLabel: 'Weigh the cylinder',
    fields: [
      figure(`${at}.grams`, 'Quantity', 'kg', {
        required: true,
        usual: [0.001, 150],
        ...quantityChecks(line, certificate),
      }),
      figure(`${at}.beforeGrams`, 'Cylinder before', 'kg', { more: true, usual: [0.5, 150] }),
      figure(`${at}.afterGrams`, 'Cylinder after', 'kg', {
        more: true,
        usual: [0.5, 150],
        problem: (weighedGrams(line) ?? 0) < 0 && `Must be ${added ? 'less' : 'more'} than it weighed before`,
      }),
      text(`${at}.cylinderNo`, 'Cylinder', 'code'),
      choice(`${at}.reason`, 'Reason', reasonsFor(line.direction), {
        ask: !line.reason && 'The F-Gas record needs a reason',
      }),
      ...when(
        added,
        choice(`${at}.origin`, 'Origin', GAS_ORIGINS, { ask: !line.origin && 'The F-Gas record needs its origin' }),
      ),
      ...when(
        added && (line.origin === 'recycled' || required),
        text(`${at}.facility.name`, 'Facility', 'name', { required }),
        text(`${at}.facility.address`, 'Facility address', 'text', { required }),
        text(`${at}.facility.certNo`, 'Facility certificate number', 'code', {
          ask: required && !line.facility.certNo.trim() && 'The F-Gas record needs it, if the facility has one',
        }),
      ),
      ...when(
        !added,
        text(`${at}.consignmentNote`, 'Consignment note', 'code', {
          ask:
            line.reason === 'decommissioning' &&
            !line.consignmentNote.trim() &&
            'Gas that leaves the site travels with one',
        }),
      ),
    ],
    remove: removing(`Remove ${title.toLowerCase()}`, 'gasLines', line.id),
  };
}

/** The other way to make the charge and the gas lines agree. */
function settling(certificate: Certificate): Change[] {
  const charged = chargedGrams(certificate);
  const label = `Make the additional charge ${formatKg(charged)}`;
  return when(unaccountedGrams(certificate), setting(label, 'equipment.additionalChargeGrams', charged || null));
}

export function gasSection(certificate: Certificate): Section {
  const adds = [
    adding('Gas added', 'gasLines', (id) => blankGasLine(id, 'added')),
    adding('Gas recovered', 'gasLines', (id) => blankGasLine(id, 'recovered')),
    ...settling(certificate),
  ];
  return {
    title: 'Gas added or recovered',
    groups: [...certificate.gasLines.map((line) => lineGroup(line, certificate)), { key: 'add', fields: [], adds }],
  };
}

export function leakCheckSection({ leakCheck, type, equipment, site, checklist }: Certificate): Section {
  const { result, method, repaired } = leakCheck;
  const firstCheckOwed = type === 'commissioning' && equipmentStatus(equipment, site.region).leakCheckMonths !== null;
  const ticked = checklist.some(({ key, answer }) => key === 'detector' && answer === 'done');
  const unrecorded =
    (firstCheckOwed && 'None is recorded, and this system must be checked by law') ||
    (ticked && 'The tasks say that one was made. It counts only once it has a result');
  const hint = type === 'commissioning' ? 'New equipment is checked at start-up' : 'Leave blank if no check was made';
  const fields = [
    choice('leakCheck.result', 'Leak check result', optionsOf(LEAK_RESULTS, 'leakFound'), {
      hint: !result && hint,
      ask: !result && unrecorded,
    }),
    ...when(
      result,
      choice('leakCheck.method', 'Method', LEAK_METHODS, { ask: !method && 'Say how the check was made' }),
    ),
    ...(result === 'leakFound'
      ? [
          text('leakCheck.location', 'Where the leak was', 'text', { required: true }),
          text('leakCheck.cause', 'Cause', 'text', { hint: 'If known' }),
          plain('flag', 'leakCheck.repaired', 'Repaired', { printed: repaired ? 'Yes' : 'No' }),
          ...when(repaired, text('leakCheck.repair', 'Repair made', 'long')),
        ]
      : []),
  ];
  return { title: 'Leak check', groups: [{ key: 'leakCheck', fields }], failed: result === 'leakFound' && !repaired };
}

function fgasFigures(certificate: Certificate): Worked[] {
  const { factoryChargeGrams, additionalChargeGrams } = certificate.equipment;
  const {
    gwp,
    totalChargeGrams: totalGrams,
    tonnesCo2e,
    leakCheckMonths,
    nextLeakCheckOn,
    recheckOn,
  } = certificate.snapshot?.fgas ?? fgasSummary(certificate);
  const figures: Worked[] = [];
  const total = formatKg(totalGrams ?? 0);
  if (totalGrams !== null) {
    const sum = `${formatKg(factoryChargeGrams ?? 0)} factory + ${formatKg(additionalChargeGrams ?? 0)} added`;
    figures.push({ label: 'Total charge', value: total, working: when(additionalChargeGrams, sum) });
  }
  if (gwp !== null) figures.push({ label: 'GWP', value: String(gwp) });
  if (tonnesCo2e !== null) {
    figures.push(
      { label: 'CO₂ equivalent', value: `${formatTonnes(tonnesCo2e)} t`, working: [`${total} × ${gwp} ÷ 1,000`] },
      {
        label: 'Leak checks',
        value: formatInterval(leakCheckMonths),
        working: intervalReasons(certificate.equipment, certificate.site.region),
      },
    );
  }
  if (nextLeakCheckOn) figures.push({ label: 'Next leak check', value: formatDate(nextLeakCheckOn) });
  if (recheckOn) {
    const advice = recheckIsLaw(certificate.equipment, certificate.site.region) ? '' : ' (good practice)';
    figures.push({ label: 'Recheck of the repair by', value: formatDate(recheckOn) + advice, alert: true });
  }
  return figures;
}

export function fgasSection(certificate: Certificate): Section {
  const uncharged = certificate.equipment.factoryChargeGrams === null;
  return {
    title: 'F-Gas',
    groups: [{ key: 'fgas', fields: [], worked: fgasFigures(certificate) }],
    warnings: [
      ...when(uncharged, 'Without the factory charge, the CO₂ equivalent and leak checks cannot be worked out.'),
      ...fgasWarnings(certificate).map(({ message }) => message),
    ],
  };
}
