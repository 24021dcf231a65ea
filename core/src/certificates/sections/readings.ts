import { isVrf } from '../../customers/systems';
import { monthsAfter } from '../../dates/dates';
import { saturationC, subcoolK, superheatK } from '../fgas/saturation';
import { blankRunning } from '../blank';
import { adding, choice, figure, plain, removing, text, when } from '../fields';
import type { Group, Section, Worked } from '../fields';
import { formatNumber } from '../quantities';
import type { Certificate, RunningData } from '../records';
import { soleAirDifference, soleAirFields } from './heads';

const MODES = { cooling: 'Cooling', heating: 'Heating' };

const tenths = (celsius: number): string => `${formatNumber(celsius, 1, 1)} °C`;

/** Only what was not typed: a typed figure is printed by its own field. */
function workedOut(gas: string, data: RunningData): Worked[] {
  const figures: Worked[] = [];
  const add = (label: string, kelvin: number | null, working: string): void => {
    if (kelvin === null) return;
    figures.push({ label, value: `${formatNumber(kelvin, 1, 1)} K`, working: [working], alert: kelvin < 0 });
  };
  const low = data.suctionBar !== null && saturationC(gas, data.suctionBar);
  const high = data.dischargeBar !== null && saturationC(gas, data.dischargeBar);
  if (low && data.superheatK === null && data.suctionPipeC !== null) {
    add('Superheat', superheatK(gas, data), `${tenths(data.suctionPipeC)} pipe − ${tenths(low.dew)} dew point`);
  }
  if (high && data.subcoolK === null && data.liquidPipeC !== null) {
    add('Subcooling', subcoolK(gas, data), `${tenths(high.bubble)} bubble point − ${tenths(data.liquidPipeC)} pipe`);
  }
  return figures;
}

function runGroup(certificate: Certificate, data: RunningData, index: number): Group {
  const { equipment, running, type } = certificate;
  const at = `running.${index}` as const;
  const quick = type === 'serviceQuick';
  const run = running.length > 1 ? `Run ${index + 1}` : undefined;
  const inverted = (data.suctionBar ?? 0) > (data.dischargeBar ?? Infinity);
  return {
    key: at,
    title: run,
    moreLabel: quick
      ? 'Pressures and pipe temperatures'
      : isVrf(equipment)
        ? 'Type superheat or subcooling'
        : 'More temperatures',
    fields: [
      choice(`${at}.mode`, 'Mode', MODES),
      figure(`${at}.ambientC`, 'Ambient', 'celsius', { usual: [-20, 45] }),
      ...soleAirFields(certificate, data, index),
      figure(`${at}.suctionBar`, 'Suction pressure', 'bar', { more: quick }),
      figure(`${at}.suctionPipeC`, 'Suction pipe', 'celsius', { more: quick }),
      figure(`${at}.dischargeBar`, 'Discharge pressure', 'bar', {
        more: quick,
        ask: inverted && 'This is below the suction pressure',
      }),
      figure(`${at}.liquidPipeC`, 'Liquid pipe', 'celsius', { more: quick }),
      figure(`${at}.dischargePipeC`, 'Discharge pipe', 'hotCelsius', {
        more: quick || !isVrf(equipment),
        usual: [20, 125],
      }),
      figure(`${at}.superheatK`, 'Superheat', 'kelvin', { more: true, usual: [0, 30] }),
      figure(`${at}.subcoolK`, 'Subcooling', 'kelvin', { more: true, usual: [0, 25] }),
    ],
    worked: [...soleAirDifference(certificate, data), ...workedOut(equipment.refrigerant, data)],
    remove: index > 0 ? removing('Remove run 2', 'running', index) : undefined,
  };
}

export function runningSection(certificate: Certificate): Section {
  const { running } = certificate;
  const adds = [
    adding('Add a run in the other mode', 'running', (_, { running: [first] }) =>
      blankRunning(first?.mode && (first.mode === 'cooling' ? 'heating' : 'cooling')),
    ),
  ];
  return {
    title: 'Running data',
    groups: [
      ...running.map((data, index) => runGroup(certificate, data, index)),
      ...when(running.length < 2, { key: 'add', fields: [], adds }),
    ],
  };
}

export function instrumentsSection({ instruments, visitDate }: Certificate): Section {
  const groups = instruments.map(({ calibratedOn }, index): Group => {
    const stale = calibratedOn !== null && visitDate !== null && monthsAfter(calibratedOn, 12) < visitDate;
    return {
      key: String(index),
      title: `Instrument ${index + 1}`,
      row: { heading: 'Instrument', name: String(index + 1) },
      fields: [
        text(`instruments.${index}.name`, 'Name', 'text'),
        text(`instruments.${index}.serial`, 'Serial number', 'code'),
        plain('date', `instruments.${index}.calibratedOn`, 'Calibrated', {
          ask: stale && 'More than a year before this visit',
        }),
      ],
      remove: removing(`Remove instrument ${index + 1}`, 'instruments', index),
    };
  });
  const adds = [adding('Add an instrument', 'instruments', () => ({ name: '', serial: '', calibratedOn: null }))];
  return { title: 'Instruments', groups: [...groups, { key: 'add', fields: [], adds }] };
}
