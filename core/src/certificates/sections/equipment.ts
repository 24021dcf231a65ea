import { findRefrigerant } from '../fgas/refrigerants';
import { isStandIn } from '../../customers/likeness';
import { PLATE_UNREADABLE, serialText } from '../../customers/naming';
import { connectionRatio, systemOf, SYSTEMS } from '../../customers/systems';
import { blankComponent } from '../blank';
import { adding, choice, figure, plain, removing, text, when, type Group, type Section } from '../fields';
import { formatFigure, formatNumber } from '../quantities';
import type { Certificate } from '../records';
import { serialFields } from './heads';

function moduleGroups({ equipment }: Certificate): Group[] {
  const serialField = serialFields(equipment);
  return equipment.modules.map(({ id, serial }, index) => {
    const at = `equipment.modules.${id}` as const;
    return {
      key: id,
      title: `Outdoor module ${index + 2}`,
      row: { heading: 'Outdoor module', name: String(index + 2) },
      fields: [
        text(`${at}.model`, 'Model', 'code'),
        serialField(`${at}.serial`, serial),
        text(`${at}.location`, 'Location', 'text'),
      ],
      remove: removing(`Remove outdoor module ${index + 2}`, 'equipment.modules', id),
    };
  });
}

/** Indoor kW as a percentage of outdoor kW, as far as makers allow. */
const RATIOS = { least: 50, most: 150 };

function systemGroup({ equipment, type, visitDate }: Certificate): Group {
  const { installedOn, capacityKw, modules } = equipment;
  const installing = type === 'commissioning';
  const system = systemOf(equipment);
  const ratio = system === 'split' ? null : connectionRatio(equipment);
  const percent = `${formatNumber(ratio?.percent ?? 0, 1)}%`;
  const odd = ratio !== null && (ratio.percent < RATIOS.least || ratio.percent > RATIOS.most);
  const kw = (value: number | null | undefined): string => formatFigure(value ?? 0, 'kw');
  // At a service it is folded away, so only a type that somebody chose is printed.
  const shown = installing ? { assumed: system, printed: SYSTEMS[system] } : { more: true };
  return {
    key: 'system',
    moreLabel: installing ? 'More about the system' : 'System type and capacity',
    fields: [
      choice('equipment.system', 'System', SYSTEMS, { clearable: false, ...shown }),
      figure('equipment.capacityKw', 'Capacity', 'kw', {
        more: !installing || system === 'split',
        usual: [1, 300],
        hint: modules.length > 0 && 'Cooling, of all outdoor modules together',
        ask: odd && `The connection ratio is ${percent}, outside ${RATIOS.least} to ${RATIOS.most}%. Is it right?`,
      }),
      text('equipment.areaServed', 'Area served', 'text', { more: true }),
      plain('date', 'equipment.installedOn', 'Installed', {
        more: true,
        ask: installedOn !== null && visitDate !== null && installedOn > visitDate && 'This is after the visit',
      }),
    ],
    worked: when(ratio, {
      label: 'Connection ratio',
      value: percent,
      working: [`${kw(ratio?.indoorKw)} indoors ÷ ${kw(capacityKw)} outdoors`],
      alert: odd,
    }),
  };
}

export function outdoorSection(certificate: Certificate): Section {
  const { equipment, type } = certificate;
  const unlisted = equipment.refrigerant.trim() !== '' && !findRefrigerant(equipment.refrigerant);
  const { serial, plateUnreadable, assetRef, location } = equipment;
  const standIn = !plateUnreadable && serial.trim() !== '' && isStandIn(serial);
  const unmarked = plateUnreadable && `${serial}${assetRef}${location}`.trim() === '';
  const fields = [
    text('equipment.manufacturer', 'Manufacturer', 'name'),
    text('equipment.model', 'Model', 'code'),
    text('equipment.serial', 'Serial number', 'code', {
      required: !plateUnreadable,
      ask: standIn && `If there is no serial to read, clear this and tick “${PLATE_UNREADABLE}”`,
      printed: serialText(equipment),
    }),
    plain('flag', 'equipment.plateUnreadable', PLATE_UNREADABLE, { printed: '' }),
    text('equipment.assetRef', 'Asset reference', 'code', {
      ask: unmarked && 'With no serial, an asset reference or a location tells this unit from the next',
    }),
    text('equipment.location', 'Location', 'text'),
    text('equipment.refrigerant', 'Refrigerant', 'code', { required: true }),
    ...when(
      unlisted,
      figure('equipment.typedGwp', 'GWP', 'gwp', {
        ask: equipment.typedGwp === null && 'This gas is not listed. Without its GWP, no leak checks can be worked out',
        printed: '',
      }),
    ),
    figure('equipment.factoryChargeGrams', 'Factory charge', 'kg', {
      usual: [0.1, 150],
      hint: equipment.modules.length > 0 && 'All outdoor modules together',
    }),
    ...when(
      type !== 'commissioning',
      figure('equipment.additionalChargeGrams', 'Added at installation', 'kg', { usual: [0, 150] }),
    ),
    plain('flag', 'equipment.hermetic', 'Hermetically sealed', {
      more: true,
      hint: 'Only if its label says so. A flared split is not.',
    }),
    plain('flag', 'equipment.leakDetection', 'Fixed leak detection', { more: true }),
  ];
  return {
    title: 'Outdoor unit',
    groups: [
      { key: 'outdoor', fields, moreLabel: 'Sealed system or leak detection' },
      ...moduleGroups(certificate),
      { key: 'add', fields: [], adds: [adding('Add an outdoor module', 'equipment.modules', blankComponent)] },
      systemGroup(certificate),
    ],
  };
}
