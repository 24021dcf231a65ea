import type { Fact, WordedBlock, WordedSection } from '../schema';
import type { Body, Component, Figure, PressureRun } from './body';
import { date, figure, kg, minutes, pipeSize, time } from './formats';
import { resultOf } from './summary';
import { calculatedCharge, correctedChange, fgasFigures, roomSize, superheatAndSubcooling } from './working';

type Section = Omit<WordedSection, 'key'>;
type Row = Fact | [label: string, value: string | false];

const WORDS: Readonly<Record<string, string>> = {
  ...{ floor: 'Floor', wall: 'Wall', ceiling: 'Ceiling', cooling: 'Cooling', heating: 'Heating' },
  ...{ installation: 'Installation', leakRepair: 'Leak repair', topUp: 'Top-up', service: 'Service' },
  ...{ decommissioning: 'Decommissioning', virgin: 'Virgin', recycled: 'Recycled', reclaimed: 'Reclaimed' },
  ...{ noLeak: 'No leak', leakFound: 'Leak found', electronic: 'Electronic detector', bubble: 'Bubble solution' },
  ...{ dye: 'UV dye', pressure: 'Pressure test', indirect: 'Indirect' },
  ...{ done: 'Done', failed: 'Failed', notApplicable: 'N/A' },
};

const word = (value: string | null): string => (value === null ? '' : (WORDS[value] ?? value));
const prose = (label: string, value: string): Fact => ({ label, value, long: true });
const celsius = (value: Figure | undefined): string => figure(value ?? null, '°C');

const verdict = (label: string, passed: boolean | null): Fact => ({
  label,
  value: passed === null ? '' : passed ? 'Pass' : 'Fail',
  alert: passed === false,
});

/** Blank rows are left out, and so is a block of nothing else. */
function rows(all: Row[], title?: string): WordedBlock[] {
  const given = all
    .map((row) => (Array.isArray(row) ? { label: row[0], value: row[1] || '' } : row))
    .filter(({ value }) => value !== '');
  return given.length > 0 ? [{ type: 'rows', title, rows: given }] : [];
}

/** The first cell only names its row. Blank rows and columns are left out. */
function table(columns: string[], all: string[][], title?: string): WordedBlock[] {
  const given = all.filter((cells) => cells.slice(1).some(Boolean));
  const used = (cells: string[]): string[] => cells.filter((_, n) => given.some((row) => row[n]));
  return given.length > 0 ? [{ type: 'table', title, columns: used(columns), rows: given.map(used) }] : [];
}

function components(heading: string, list: Component[], first: number, title?: string): WordedBlock[] {
  const cells = list.map(({ model, serial, location }, n) => [String(n + first), model, serial, location]);
  return table([heading, 'Model', 'Serial number', 'Location'], cells, title);
}

function outdoor({ equipment, type }: Body): Section {
  const facts = rows([
    ['Manufacturer', equipment.manufacturer],
    ['Model', equipment.model],
    ['Serial number', equipment.serial],
    ['Location', equipment.location],
    ['Refrigerant', equipment.refrigerant],
    ['Factory charge', kg(equipment.factoryChargeGrams)],
    ['Added at installation', type !== 'commissioning' && kg(equipment.additionalChargeGrams)],
    ['Hermetically sealed', equipment.hermetic && 'Yes'],
    ['Fixed leak detection', equipment.leakDetection && 'Yes'],
  ]);
  const modules = components('Outdoor module', equipment.modules, 2, 'Further outdoor modules');
  return { title: 'Outdoor unit', blocks: [...facts, ...modules] };
}

function pipework({ pipework: { method, heightDifferenceM, runs } }: Body): Section {
  const size = (mm: Figure): string => (mm === null ? '' : (pipeSize(mm, 0) ?? String(mm)));
  const pipes = table(
    ['Pipe run', 'Liquid pipe', 'Gas pipe', 'Length', 'Charge rate'],
    runs.map((run, n) => [
      String(n + 1),
      size(run.liquidMm),
      size(run.gasMm),
      figure(run.lengthM, 'm'),
      figure(run.gramsPerMetre, 'g/m'),
    ]),
  );
  const system = rows([
    ['System', method === 'split' ? 'Split or multi-split' : 'VRF'],
    ['Height difference', figure(heightDifferenceM, 'm')],
  ]);
  return { title: 'Pipework', blocks: pipes.length > 0 || heightDifferenceM !== null ? [...system, ...pipes] : [] };
}

function charge(body: Body): Section {
  const { method, prechargedM, allowanceGrams, smallestRoomM2, roomHeightM, mounting } = body.pipework;
  const added = rows([
    method === 'split' ? ['Pre-charged length', figure(prechargedM, 'm')] : ["Maker's allowance", kg(allowanceGrams)],
    ['Additional charge', kg(body.equipment.additionalChargeGrams)],
    ...calculatedCharge(body.pipework),
  ]);
  const room = rows([
    ['Smallest room', figure(smallestRoomM2, 'm²')],
    ['Room height', figure(roomHeightM, 'm')],
    ['Mounting', word(mounting)],
    ...roomSize(body),
  ]);
  return { title: 'Additional charge', blocks: [...added, ...room] };
}

function test(title: string, state: Body['pressure' | 'vacuum'], failed: boolean, blocks: WordedBlock[]): Section {
  if (state.performed) return { title: failed ? `${title} – FAILED` : title, failed, blocks };
  return {
    title,
    blocks: rows([
      ['Result', 'N/A – Not Performed'],
      ['Reason', state.notPerformedReason],
    ]),
  };
}

function pressureRun(run: PressureRun, title: string): WordedBlock[] {
  const facts: Row[] = [
    ['Test pressure', figure(run.testBar, 'bar')],
    ['Duration', minutes(run.durationMin)],
    ['Pressure drop', figure(run.dropBar, 'bar')],
    ['End pressure', figure(run.endBar, 'bar')],
    ['Start temperature', celsius(run.startC)],
    ['End temperature', celsius(run.endC)],
    ['Started', time(run.startedAt)],
    ['Ended', time(run.endedAt)],
    verdict('Result', run.passed),
  ];
  return rows([...facts, ...correctedChange(run)], title);
}

function pressure({ pressure: state }: Body): Section {
  const { tightness, strength } = state;
  return test('Pressure test', state, tightness.passed === false || strength?.passed === false, [
    ...pressureRun(tightness, 'Tightness test'),
    ...(strength ? pressureRun(strength, 'Strength test') : []),
  ]);
}

function vacuum({ vacuum: state }: Body): Section {
  const depth = (microns: Figure): string => {
    const own = figure(microns, 'microns', 0);
    if (microns === null || state.unit === 'microns') return own;
    return `${state.unit === 'torr' ? figure(microns / 1000, 'Torr') : figure(microns / (1000 / 1.33322), 'mbar')} (${own})`;
  };
  const facts = rows([
    ['Vacuum reached', depth(state.micronsReached)],
    ['Held for', minutes(state.holdMin)],
    ['Rise while held', depth(state.riseMicrons)],
    ["Maker's target", depth(state.targetMicrons)],
    ['Triple evacuation', state.tripleEvacuation && 'Yes'],
    verdict('Vacuum result', state.passed),
  ]);
  return test('Vacuum test', state, state.passed === false, facts);
}

function gas({ gasLines }: Body): Section {
  const blocks = gasLines.flatMap((line) => {
    const { direction, reason, origin, facility } = line;
    const added = direction === 'added';
    const alike = gasLines.filter((other) => other.direction === direction);
    const handled = added && (origin === 'recycled' || origin === 'reclaimed');
    const offered = added ? reason !== 'decommissioning' : reason !== 'installation' && reason !== 'topUp';
    const facts: Row[] = [
      ['Quantity', kg(line.grams)],
      ['Cylinder', line.cylinderNo],
      ['Reason', offered ? word(reason) : String(reason)],
      ['Origin', added && word(origin)],
      ['Facility', handled && facility.name],
      ['Facility address', handled && facility.address],
      ['Facility certificate number', handled && facility.certNo],
      ['Consignment note', !added && line.consignmentNote],
    ];
    return rows(facts, `Gas ${direction}${alike.length > 1 ? ` ${alike.indexOf(line) + 1}` : ''}`);
  });
  const [only, second] = blocks;
  return only?.type === 'rows' && only.title && !second
    ? { title: only.title, blocks: rows(only.rows) }
    : { title: 'Gas added or recovered', blocks };
}

function leakCheck({ leakCheck: { result, method, location, repaired, repair } }: Body): Section {
  const found = result === 'leakFound';
  const blocks = rows([
    { label: 'Leak check result', value: word(result), alert: found },
    ['Method', result !== null && word(method)],
    ['Where the leak was', found && location],
    ['Repaired', found && (repaired ? 'Yes' : 'No')],
    prose('Repair made', found && repaired ? repair : ''),
  ]);
  return { title: 'Leak check', failed: found && !repaired, blocks };
}

function running({ running: runs, equipment: { indoorUnits, refrigerant } }: Body): Section {
  const blocks = runs.flatMap((data, run) => {
    const heads = indoorUnits.map(({ id, location }, n): [string, string, string] => [
      location ? `${n + 1}, ${location}` : String(n + 1),
      celsius(data.air[id]?.onC),
      celsius(data.air[id]?.offC),
    ]);
    const [, on = '', off = ''] = (heads.length === 1 && heads[0]) || [];
    const facts: Row[] = [
      ['Mode', word(data.mode)],
      ['Ambient', celsius(data.ambientC)],
      ['Air on', on],
      ['Air off', off],
      ['Suction pressure', figure(data.suctionBar, 'bar')],
      ['Suction pipe', celsius(data.suctionPipeC)],
      ['Discharge pressure', figure(data.dischargeBar, 'bar')],
      ['Liquid pipe', celsius(data.liquidPipeC)],
      ['Superheat', figure(data.superheatK, 'K')],
      ['Subcooling', figure(data.subcoolK, 'K')],
      ...superheatAndSubcooling(refrigerant, data),
    ];
    return [
      ...rows(facts, runs.length > 1 ? `Run ${run + 1}` : undefined),
      ...table(['Indoor unit', 'Air on', 'Air off'], heads.length > 1 ? heads : []),
    ];
  });
  return { title: 'Running data', blocks };
}

function electrical({ electrical: { phases, supply, ...tests } }: Body): Section {
  const readings: [string, string][] = [
    ...supply.slice(0, phases).flatMap(({ volts, amps }, n): [string, string][] => [
      [phases === 3 ? `L${n + 1} voltage` : 'Supply voltage', figure(volts, 'V')],
      [phases === 3 ? `L${n + 1} current` : 'Running current', figure(amps, 'A')],
    ]),
    [
      'Insulation',
      (tests.insulationAbove && tests.insulationMOhm !== null ? '>' : '') + figure(tests.insulationMOhm, 'MΩ'),
    ],
    ['Earth continuity', figure(tests.earthContinuityOhm, 'Ω')],
  ];
  const supplied = readings.some(([, value]) => value) && (phases === 3 ? 'Three-phase' : 'Single-phase');
  return { title: 'Electrical tests', blocks: rows([['Supply', supplied], ...readings]) };
}

function checklist({ checklist: items, type }: Body): Section {
  const checks = items.map(({ label, answer, note }) => ({
    kind: answer,
    label,
    value: word(answer) || 'Not recorded',
    note,
  }));
  return {
    title: type === 'commissioning' ? 'Installation checks' : 'Service tasks',
    failed: items.some(({ answer }) => answer === 'failed'),
    blocks: items.some(({ answer, note }) => answer || note) ? [{ type: 'checks', checks }] : [],
  };
}

const SECTIONS = {
  ...{ outdoor, pipework, charge, pressure, vacuum, gas, leakCheck, running, electrical, checklist },
  indoor: ({ equipment }) => ({ title: 'Indoor units', blocks: components('Indoor unit', equipment.indoorUnits, 1) }),
  fgas: (body) => ({ title: 'F-Gas', blocks: rows(fgasFigures(body)) }),
  decommissioning: ({ decommissioned }) => ({
    title: 'Decommissioning',
    blocks: rows(
      [prose('How the gas was recovered and disposed of', decommissioned?.disposal ?? '')],
      'Taken out of service',
    ),
  }),
  instruments: ({ instruments }) => ({
    title: 'Instruments',
    blocks: table(
      ['Instrument', 'Name', 'Serial number', 'Calibrated'],
      instruments.map(({ name, serial, calibratedOn }, n) => [String(n + 1), name, serial, date(calibratedOn)]),
    ),
  }),
  parts: ({ parts }) => ({
    title: 'Parts replaced',
    blocks: table(
      ['Part', 'Description', 'Quantity'],
      parts.map(({ description, qty }, n) => [String(n + 1), description, figure(qty, '', 0)]),
    ),
  }),
  findings: (body) => ({
    title: 'Findings',
    failed: body.result === 'fail',
    blocks: rows([
      { label: 'Overall result', value: resultOf(body), alert: body.result === 'fail' },
      prose('Defects', body.defects),
      prose('Recommendations', body.recommendations),
    ]),
  }),
} satisfies Record<string, (body: Body) => Section>;

type Keys = readonly (keyof typeof SECTIONS)[];

const CHECKS: Keys = ['checklist', 'parts', 'findings'];
const READINGS: Keys = ['running', 'electrical', 'instruments'];
const SERVICE_GAS: Keys = ['fgas', 'leakCheck', 'gas', 'decommissioning'];

const ORDER: Record<Body['type'], Keys> = {
  commissioning: ['pipework', 'charge', 'pressure', 'vacuum', 'fgas', 'gas', 'leakCheck', ...READINGS, ...CHECKS],
  serviceQuick: [...CHECKS, 'running', ...SERVICE_GAS],
  serviceFull: [...CHECKS, ...READINGS, ...SERVICE_GAS, 'pressure', 'vacuum'],
};

export function format1Sections(body: Body): WordedSection[] {
  return (['outdoor', 'indoor', ...ORDER[body.type]] as const)
    .map((key): WordedSection => ({ key, ...SECTIONS[key](body) }))
    .filter(({ blocks }) => blocks.length > 0);
}
