import { isVrf, systemOf } from '../../customers/systems';
import { calculatedCharge } from '../fgas/additionalCharge';
import { formatKg } from '../fgas/format';
import { PIPE_SIZES, pipeSizeLabel } from '../fgas/pipeSizes';
import { chargeDisagreement, chargeLines } from '../charge';
import { adding, choice, figure, removing, when, whenOrHeld, type Group, type Section } from '../fields';
import { nextRun } from '../pipeRuns';
import type { Certificate, PipeRun } from '../records';

const SIZES = PIPE_SIZES.map(({ mm }) => ({ value: mm, label: pipeSizeLabel(mm) }));
/** Scales and gauges do no better than this. */
const CHARGE_TOLERANCE_GRAMS = 50;

function runGroups({ equipment, pipework: { runs } }: Certificate): Group[] {
  const system = systemOf(equipment);
  const heads = equipment.indoorUnits.map(({ id, tag, location }, index) => ({
    value: id,
    label: [tag.trim() || index + 1, location.trim()].filter(Boolean).join(', '),
  }));
  const served = ({ headId }: PipeRun): string => heads.find(({ value }) => value === headId)?.label ?? '';
  // They print as one table, so every run has the same fields.
  const serves = system === 'multi' || runs.some(served);
  const third = system === 'heatRecovery' || runs.some(({ thirdMm }) => thirdMm !== null);
  const measured = runs.some(({ lengthM }) => lengthM !== null);
  return runs.map((run, index) => {
    const at = `pipework.runs.${run.id}` as const;
    const swapped = run.liquidMm !== null && run.gasMm !== null && run.liquidMm >= run.gasMm;
    const shared = served(run) !== '' && runs.slice(0, index).some(({ headId }) => headId === run.headId);
    const unmeasured = measured && run.lengthM === null && run.gramsPerMetre !== null;
    return {
      key: run.id,
      title: `Pipe run ${index + 1}`,
      row: { heading: 'Pipe run', name: String(index + 1) },
      fields: [
        ...when(
          serves,
          choice(`${at}.headId`, 'Serves', heads, {
            printed: served(run),
            ask: shared && 'Another run serves this indoor unit',
          }),
        ),
        choice(`${at}.liquidMm`, 'Liquid pipe', SIZES),
        choice(`${at}.gasMm`, 'Gas pipe', SIZES, { ask: swapped && 'The gas pipe is usually the larger of the two' }),
        ...when(third, choice(`${at}.thirdMm`, 'High/low-pressure pipe', SIZES)),
        figure(`${at}.lengthM`, 'Length', 'metres', {
          usual: [0.5, 500],
          ask: unmeasured && 'The charge is worked out once this run has a length, or is removed',
        }),
        figure(`${at}.gramsPerMetre`, 'Charge rate', 'gramsPerMetre', { usual: [5, 700] }),
      ],
      remove: runs.length > 1 ? removing(`Remove pipe run ${index + 1}`, 'pipework.runs', run.id) : undefined,
    };
  });
}

export function pipeworkSection(certificate: Certificate): Section {
  const { furthestM, fromBranchM } = certificate.pipework;
  const fields = [
    figure('pipework.heightDifferenceM', 'Height difference', 'metres', { usual: [0, 110] }),
    ...whenOrHeld(
      certificate,
      isVrf(certificate.equipment),
      figure('pipework.headsHeightM', 'Height between heads', 'metres', { usual: [0, 50] }),
      figure('pipework.furthestM', 'Furthest run', 'metres', { usual: [1, 230] }),
      figure('pipework.fromBranchM', 'First branch to furthest head', 'metres', {
        usual: [0, 120],
        ask: (fromBranchM ?? 0) > (furthestM ?? Infinity) && 'This is more than the furthest run',
      }),
    ),
  ];
  return {
    title: 'Pipework',
    groups: [
      { key: 'system', fields },
      ...runGroups(certificate),
      { key: 'add', fields: [], adds: [adding('Add a pipe run', 'pipework.runs', nextRun)] },
    ],
  };
}

const TWO_RATES =
  "With two rates, the charge depends on which pipe the factory charge covers. Take it from the unit's manual.";

export function chargeSection(certificate: Certificate): Section {
  const { pipework, equipment } = certificate;
  const method = isVrf(equipment) ? 'vrf' : 'split';
  const calculated = calculatedCharge(certificate);
  const added = equipment.additionalChargeGrams;
  const differs = calculated && Math.abs(calculated.grams - (added ?? 0)) > (added ? CHARGE_TOLERANCE_GRAMS : 0);
  const rates = new Set(pipework.runs.flatMap((run) => run.gramsPerMetre ?? []));
  const charge: Group = {
    key: 'charge',
    fields: [
      method === 'split'
        ? figure('pipework.prechargedM', 'Pre-charged length', 'metres', { usual: [0, 100] })
        : figure('pipework.allowanceGrams', "Maker's allowance", 'allowanceKg', { usual: [-15, 20] }),
      figure('equipment.additionalChargeGrams', 'Additional charge', 'kg', {
        usual: [0, 150],
        suggested: calculated?.grams,
        // Once there is a gas line, it is said there.
        problem: chargeLines(certificate).length === 0 && chargeDisagreement(certificate),
        ask: differs && `The pipework works out at ${formatKg(calculated.grams)}`,
      }),
    ],
    worked: calculated ? [{ label: 'Calculated', value: formatKg(calculated.grams), working: calculated.working }] : [],
  };
  return {
    title: 'Additional charge',
    groups: [charge],
    warnings: when(method === 'split' && rates.size > 1, TWO_RATES),
  };
}
