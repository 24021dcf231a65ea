import { isVrf, SYSTEMS } from '../../customers/systems';
import { calculatedCharge } from '../fgas/additionalCharge';
import { formatKg } from '../fgas/format';
import { PIPE_SIZES, pipeSizeLabel } from '../fgas/pipeSizes';
import { roomAdvice } from '../fgas/roomSize';
import { totalChargeGrams } from '../fgas/status';
import { blankPipeRun } from '../blank';
import { chargeDisagreement, chargeLines } from '../charge';
import { adding, choice, figure, removing, when, type Group, type Section } from '../fields';
import type { Certificate, PipeRun } from '../records';

const SIZES = PIPE_SIZES.map(({ mm }) => ({ value: mm, label: pipeSizeLabel(mm) }));
/** Scales and gauges do no better than this. */
const CHARGE_TOLERANCE_GRAMS = 50;

function runGroup(run: PipeRun, index: number, runs: readonly PipeRun[]): Group {
  const at = `pipework.runs.${run.id}` as const;
  const swapped = run.liquidMm !== null && run.gasMm !== null && run.liquidMm >= run.gasMm;
  return {
    key: run.id,
    title: `Pipe run ${index + 1}`,
    row: { heading: 'Pipe run', name: String(index + 1) },
    fields: [
      choice(`${at}.liquidMm`, 'Liquid pipe', SIZES),
      choice(`${at}.gasMm`, 'Gas pipe', SIZES, { ask: swapped && 'The gas pipe is usually the larger of the two' }),
      figure(`${at}.lengthM`, 'Length', 'metres', { usual: [0.5, 500] }),
      figure(`${at}.gramsPerMetre`, 'Charge rate', 'gramsPerMetre', { usual: [5, 700] }),
    ],
    remove: runs.length > 1 ? removing(`Remove pipe run ${index + 1}`, 'pipework.runs', run.id) : undefined,
  };
}

export function pipeworkSection({ pipework }: Certificate): Section {
  return {
    title: 'Pipework',
    groups: [
      {
        key: 'system',
        fields: [
          choice('equipment.system', 'System', SYSTEMS, { clearable: false }),
          figure('pipework.heightDifferenceM', 'Height difference', 'metres', { usual: [0, 110] }),
        ],
      },
      ...pipework.runs.map(runGroup),
      { key: 'add', fields: [], adds: [adding('Add a pipe run', 'pipework.runs', blankPipeRun)] },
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
  const room = roomAdvice(equipment.refrigerant, totalChargeGrams(equipment), pipework);
  const roomGiven = pipework.smallestRoomM2 !== null || pipework.mounting !== null;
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
  const roomSize: Group = {
    key: 'room',
    moreLabel: 'Check the room size',
    fields: [
      figure('pipework.smallestRoomM2', 'Smallest room', 'squareMetres', { more: true, usual: [1, 5000] }),
      figure('pipework.roomHeightM', 'Room height', 'metres', { more: true, usual: [1.8, 20] }),
      choice('pipework.mounting', 'Mounting', { floor: 'Floor', wall: 'Wall', ceiling: 'Ceiling' }, { more: true }),
    ],
    worked:
      room && roomGiven
        ? [
            {
              label: 'Room size (advice only)',
              value: room.fits === null ? 'Not checked' : room.fits ? 'Large enough' : 'Too small',
              working: [room.message],
              alert: room.fits === false,
            },
          ]
        : [],
  };
  return {
    title: 'Additional charge',
    groups: [charge, roomSize],
    warnings: [
      ...when(method === 'split' && rates.size > 1, TWO_RATES),
      ...when(room && !roomGiven && room.fits === null, room?.message ?? ''),
    ],
  };
}
