import { isVrf } from '../../customers/systems';
import { choice, figure, optionsOf, text, whenOrHeld, type Field, type Group, type Section } from '../fields';
import { formatFigure } from '../quantities';
import type { Certificate } from '../records';

const SUPPLIES = [
  { value: 1, label: 'Single-phase' },
  { value: 3, label: 'Three-phase' },
];
const ROTATIONS = [
  { value: true, label: 'Correct' },
  { value: false, label: 'Wrong', failure: true },
];
const SCREENS = optionsOf({ earthed: 'Earthed', notEarthed: 'Not earthed', none: 'No screen' });

function supplyFields({ electrical: { supply, phases } }: Certificate): Field[] {
  return supply.slice(0, phases).flatMap(({ volts }, index) => {
    // Three-phase volts are read either to neutral or between phases.
    const usual = phases === 3 && (volts ?? 0) > 300 ? ([376, 440] as const) : ([216, 253] as const);
    const [voltage, current] =
      phases === 3 ? [`L${index + 1} voltage`, `L${index + 1} current`] : ['Supply voltage', 'Running current'];
    return [
      figure(`electrical.supply.${index}.volts`, voltage, 'volts', { usual }),
      figure(`electrical.supply.${index}.amps`, current, 'amps', { usual: [0.1, 150] }),
    ];
  });
}

/** The keys of `electrical.modules`. A lone outdoor unit's current is the supply's. */
export const meteredModules = ({ equipment: { modules } }: Certificate): string[] =>
  modules.length > 0 ? ['first', ...modules.map(({ id }) => id)] : [];

function wiringGroup(certificate: Certificate): Group {
  const { electrical, type } = certificate;
  const more = true;
  const drawn = Math.max(...electrical.supply.slice(0, electrical.phases).map(({ amps }) => amps ?? 0));
  // Each module has a breaker of its own.
  const overloaded = certificate.equipment.modules.length === 0 && drawn > (electrical.breakerAmps ?? Infinity);
  return {
    key: 'wiring',
    moreLabel: 'Breaker, RCD and cables',
    fields: whenOrHeld(
      certificate,
      type === 'commissioning',
      text('electrical.breakerType', 'Breaker type', 'text', { more }),
      figure('electrical.breakerAmps', 'Breaker rating', 'amps', {
        more,
        usual: [3, 200],
        ask: overloaded && 'This is less than the running current',
      }),
      text('electrical.rcdType', 'RCD type', 'text', { more }),
      figure('electrical.rcdMa', 'RCD rating', 'milliamps', { more, usual: [10, 500] }),
      figure('electrical.cableMm2', 'Supply cable', 'squareMm', { more, usual: [1, 70] }),
      text('electrical.commsCable', 'Communication cable', 'text', { more }),
      choice('electrical.commsScreen', 'Cable screen', SCREENS, { more }),
    ),
  };
}

export function electricalSection(certificate: Certificate): Section {
  const { electrical, equipment, type } = certificate;
  const { phases, insulationMOhm, insulationAbove } = electrical;
  const large = type === 'commissioning' && (phases === 3 || isVrf(equipment));
  const fields = [
    choice('electrical.phases', 'Supply', SUPPLIES, { clearable: false }),
    ...supplyFields(certificate),
    ...meteredModules(certificate).map((key, index) =>
      figure(`electrical.modules.${key}.amps`, `Module ${index + 1} current`, 'amps', { usual: [0.1, 150] }),
    ),
    figure('electrical.insulationMOhm', 'Insulation', 'megohms', {
      overRangePath: 'electrical.insulationAbove',
      ask: !insulationAbove && (insulationMOhm ?? 1) < 1 && `At least ${formatFigure(1, 'megohms')} is expected`,
    }),
    figure('electrical.earthContinuityOhm', 'Earth continuity', 'ohms', { usual: [0, 2] }),
    ...whenOrHeld(
      certificate,
      large && phases === 3,
      choice('electrical.rotationCorrect', 'Phase rotation', ROTATIONS),
    ),
    ...whenOrHeld(certificate, large, figure('electrical.poweredHours', 'Powered before start', 'hours')),
  ];
  return {
    title: 'Electrical tests',
    groups: [{ key: 'electrical', fields }, wiringGroup(certificate)],
    failed: electrical.rotationCorrect === false,
  };
}
