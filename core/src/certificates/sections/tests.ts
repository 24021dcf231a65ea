import { formatDate } from '../../dates/dates';
import { isVrf } from '../../customers/systems';
import { correctedChange } from '../fgas/pressure';
import { blankPressureRun } from '../blank';
import { adding, choice, figure, plain, removing, setting, text, when, whenOrHeld } from '../fields';
import type { Change, ChoiceField, Field, FigureField, Group, Section, Worked } from '../fields';
import { printedFigure } from '../figures';
import type { PathTo } from '../paths';
import { formatFigure, formatNumber } from '../quantities';
import { furtherRun, type Certificate, type PressureRun } from '../records';
import { standingRecords } from '../stages/held';
import { dropOf, minutesOf, PURPOSES, runsOf, type PlacedRun } from '../stages/runs';
import type { TimedPath } from '../stages/timers';

/** Less than a gauge can show. */
const GAUGE_BAR = 0.1;

const VERDICTS = [
  { value: true, label: 'Pass' },
  { value: false, label: 'Fail', failure: true },
];

const PERFORMED = [
  { value: true, label: 'Performed' },
  { value: false, label: 'Not Performed' },
];

function verdict(path: PathTo<boolean>, label: string, passed: boolean | null, ask?: string | false): ChoiceField {
  return choice(path, label, VERDICTS, { ask: passed === null ? 'Not marked as a pass or a fail' : passed && ask });
}

/** The switch between a test's figures and the reason for having none. */
function testSection(
  certificate: Certificate,
  at: 'pressure' | 'vacuum',
  title: string,
  body: Section,
  common: Group = { key: 'performed', fields: [] },
): Section {
  const { performed, notPerformedReason } = certificate[at];
  const toggle = choice(`${at}.performed`, title, PERFORMED, { clearable: false, bare: true, printed: '' });
  if (performed) return { ...body, groups: [{ ...common, fields: [toggle, ...common.fields] }, ...body.groups] };
  const reason = text(`${at}.notPerformedReason`, `Reason for no ${at} test`, 'text', {
    hint: 'Optional',
    printed: '',
  });
  return {
    title,
    groups: [{ key: 'performed', fields: [toggle, reason] }],
    notPerformed: { reason: notPerformedReason },
  };
}

/** The tests that were performed and marked as failed. */
export function failedTests({ pressure, vacuum }: Certificate): ('pressure' | 'vacuum')[] {
  return [
    ...when(pressure.performed && runsOf(pressure).some(({ run }) => run.passed === false), 'pressure' as const),
    ...when(vacuum.performed && vacuum.passed === false, 'vacuum' as const),
  ];
}

function correction(run: PressureRun): Worked[] {
  const corrected = correctedChange(run);
  if (!corrected) return [];
  const { expectedBar, changeBar } = corrected;
  const bar = (value: number): string => `${formatNumber(value, 2, 2)} bar`;
  const [start, end] = [run.startC, run.endC].map((celsius) => formatFigure(celsius ?? 0, 'celsius'));
  return [
    {
      label: 'Change corrected for temperature',
      value: (changeBar >= 0.005 ? '+' : '') + bar(changeBar),
      working: [
        `A tight system at ${bar(run.testBar ?? 0)} and ${start} shows ${bar(expectedBar)} at ${end}`,
        `${bar(expectedBar + changeBar)} read − ${bar(expectedBar)} expected`,
      ],
      alert: changeBar < -GAUGE_BAR,
    },
  ];
}

/** A bare figure is in minutes, but nobody holds a test for 2 or 24 of them. */
function hoursDoubt(typed: string = ''): string | false {
  const figure = /^\s*\d+\s*$/.test(typed) ? Number(typed) : 0;
  return figure > 0 && figure <= 96 && figure % 5 !== 0 && `Is that ${figure} min or ${figure} h? Choose one`;
}

/** What to ask of a duration: it may disagree with the times, or be in the wrong unit. */
function durationDoubt(
  times: Parameters<typeof minutesOf>[0],
  duration: number | null,
  typed?: string,
): string | false {
  const minutes = minutesOf(times);
  return (
    (minutes !== null && minutes !== duration && `The times are ${formatFigure(minutes, 'minutes')} apart`) ||
    hoursDoubt(typed)
  );
}

function timeFields(at: TimedPath, times: Parameters<typeof minutesOf>[0], [start, end]: [string, string]): Field[] {
  const problem = (minutesOf(times) ?? 0) < 0 && 'Must be after the start';
  return [
    plain('instant', `${at}.startedAt`, start, { more: true }),
    plain('instant', `${at}.endedAt`, end, { more: true, problem }),
  ];
}

function multipleOfPs({ run: { testBar }, psBar }: PlacedRun): Worked[] {
  if (testBar === null || !psBar) return [];
  // Rounded down, so that a test just short of 1.1 × PS never reads as having reached it.
  const multiple = Math.floor((testBar / psBar) * 100 + 1e-9) / 100;
  const working = [`${formatFigure(testBar, 'bar')} ÷ ${formatFigure(psBar, 'bar')}`];
  return [{ label: 'Multiple of PS', value: `${formatNumber(multiple, 2, 2)} × PS`, working }];
}

/** The gas prints beside each test's pressure, since a row of its own would take a split on to a third page. */
function withGas(testBar: number | null, gas: string): string | undefined {
  return testBar !== null && gas.trim() ? `${formatFigure(testBar, 'bar')} (${gas.trim()})` : undefined;
}

function removal({ at, title }: PlacedRun): Change | undefined {
  if (at === 'pressure.tightness') return undefined;
  if (at === 'pressure.strength') return setting('Remove the strength test', at, null);
  return removing(`Remove ${title.toLowerCase()}`, 'pressure.others', at.slice('pressure.others.'.length));
}

function runGroup(certificate: Certificate, placed: PlacedRun): Group {
  const { at, run, purpose, title } = placed;
  const { typed, pressure } = certificate;
  const quantity = purpose === 'strength' ? 'strengthBar' : 'bar';
  const drop = dropOf(run);
  const lostBar = -(correctedChange(run)?.changeBar ?? -(run.dropBar ?? 0));
  const more = true;
  const further = at === 'pressure.tightness' || at === 'pressure.strength' ? null : at;
  const name = text(`${at}.name`, 'Section or side', 'text', {
    hint: 'Such as “Second floor” or “High side”',
    ask: further !== null && !run.name.trim() && 'Say what this test covered',
  });
  return {
    key: at.slice('pressure.'.length),
    title,
    moreLabel: 'Start and end readings',
    fields: [
      ...whenOrHeld(certificate, pressure.others.length > 0, name),
      ...(further ? [choice(`${further}.purpose`, 'Test of', PURPOSES, { clearable: false })] : []),
      figure(`${at}.testBar`, 'Test pressure', quantity, {
        required: true,
        usual: [5, 60],
        printed: withGas(run.testBar, pressure.gas),
      }),
      figure(`${at}.durationMin`, 'Duration', 'minutes', {
        required: true,
        usual: [1, 20_160],
        ask: durationDoubt(run, run.durationMin, typed[`${at}.durationMin`]),
      }),
      figure(`${at}.dropBar`, 'Pressure drop', quantity, {
        required: true,
        problem: (run.dropBar ?? 0) > (run.testBar ?? Infinity) && 'Cannot be more than the test pressure',
        ask: drop !== null && drop !== run.dropBar && `The end pressure gives a drop of ${formatFigure(drop, 'bar')}`,
      }),
      ...(further
        ? [figure(`${further}.psBar`, 'PS of this side, if it differs', 'bar', { more, usual: [10, 50] })]
        : []),
      figure(`${at}.endBar`, 'End pressure', quantity, { more }),
      figure(`${at}.startC`, 'Start temperature', 'celsius', { more, usual: [-15, 45] }),
      figure(`${at}.endC`, 'End temperature', 'celsius', { more, usual: [-15, 45] }),
      ...timeFields(at, run, ['Started', 'Ended']),
      verdict(
        `${at}.passed`,
        'Result',
        run.passed,
        lostBar > GAUGE_BAR && `Marked as a pass, but ${formatNumber(lostBar, 2)} bar was lost`,
      ),
    ],
    worked: [...multipleOfPs(placed), ...correction(run)],
    remove: removal(placed),
  };
}

/** Nothing is asked of figures that can no longer be changed. */
function asSigned(section: Section, records: number): Section {
  const problem = records > 1 && 'It was signed on two devices. Withdraw one of the records';
  const settled = (field: Field): Field => ({
    ...field,
    ask: false,
    ...(field.kind === 'figure' && { usual: undefined }),
    ...(field.path === 'pressure.performed' && { problem }),
  });
  return { ...section, groups: section.groups.map((group) => ({ ...group, fields: group.fields.map(settled) })) };
}

export function pressureSection(certificate: Certificate): Section {
  const { pressure, equipment } = certificate;
  const title = 'Pressure test';
  const adds = [
    ...when(!pressure.strength, setting('Add a strength test', 'pressure.strength', blankPressureRun())),
    ...when(
      isVrf(equipment) || pressure.others.length,
      adding('Add a section or side', 'pressure.others', (id) => furtherRun.parse({ id })),
    ),
  ];
  const groups = [
    ...runsOf(pressure).map((run) => runGroup(certificate, run)),
    ...when(adds.length, { key: 'add', fields: [], adds }),
  ];
  const section = testSection(
    certificate,
    'pressure',
    title,
    { title, groups, failed: failedTests(certificate).includes('pressure') },
    {
      key: 'performed',
      moreLabel: 'PS and witness',
      fields: [
        text('pressure.gas', 'Test gas', 'text', { printed: '' }),
        figure('pressure.psBar', 'Maximum allowable pressure, PS', 'bar', { more: true, usual: [10, 50] }),
        text('pressure.witness', 'Witness', 'name', { more: true }),
      ],
    },
  );
  const records = standingRecords(certificate).length;
  return records > 0 ? asSigned(section, records) : section;
}

function depth(
  { vacuum }: Certificate,
  path: PathTo<number>,
  label: string,
  extras: Partial<FigureField>,
): FigureField {
  return figure(path, label, 'microns', { typedIn: vacuum.unit, ...extras });
}

/** Each prints on one line. The last one's depth is the vacuum reached. */
function pullsGroup(certificate: Certificate): Group {
  const { first, second, finalOn } = certificate.vacuum.pulls;
  const early = (day: string | null, ...before: (string | null)[]): string | false =>
    day !== null && before.some((other) => other !== null && day < other) && 'This is before an earlier pull-down';
  function pull(key: 'first' | 'second', name: string, ask: string | false): Field[] {
    const at = `vacuum.pulls.${key}` as const;
    const { on, brokenBar } = certificate.vacuum.pulls[key];
    const reached = depth(certificate, `${at}.microns`, `${name} pull-down`, { usual: [20, 10_000] });
    const broken = brokenBar !== null && `broken at ${formatFigure(brokenBar, 'bar')}`;
    const printed = [on && formatDate(on), printedFigure(certificate, reached), broken].filter(Boolean).join(', ');
    return [
      { ...reached, printed },
      figure(`${at}.brokenBar`, `${name} nitrogen break`, 'bar', { printed: '', usual: [0, 10] }),
      plain('date', `${at}.on`, `${name} pull-down date`, { printed: '', ask }),
    ];
  }
  return {
    key: 'pulls',
    title: 'Triple evacuation',
    fields: [
      ...pull('first', 'First', false),
      ...pull('second', 'Second', early(second.on, first.on)),
      plain('date', 'vacuum.pulls.finalOn', 'Final pull-down date', { ask: early(finalOn, first.on, second.on) }),
    ],
  };
}

export function vacuumSection(certificate: Certificate): Section {
  const { vacuum, typed } = certificate;
  const { targetMicrons, micronsReached, passed } = vacuum;
  const title = 'Vacuum test';
  const missed = targetMicrons !== null && micronsReached !== null && micronsReached > targetMicrons;
  const units = { microns: 'Microns', torr: 'Torr', mbar: 'mbar' };
  const fields = [
    choice('vacuum.unit', 'Gauge reads in', units, { clearable: false, printed: '' }),
    depth(certificate, 'vacuum.micronsReached', 'Vacuum reached', { required: true, usual: [20, 5000] }),
    figure('vacuum.holdMin', 'Held for', 'minutes', {
      required: true,
      usual: [1, 4320],
      ask: durationDoubt(vacuum, vacuum.holdMin, typed['vacuum.holdMin']),
    }),
    depth(certificate, 'vacuum.riseMicrons', 'Rise while held', { required: true, usual: [0, 2000] }),
    depth(certificate, 'vacuum.targetMicrons', "Maker's target", { more: true, usual: [100, 5000] }),
    ...timeFields('vacuum', vacuum, ['Hold started', 'Hold ended']),
    plain('flag', 'vacuum.tripleEvacuation', 'Triple evacuation', { more: true }),
    verdict('vacuum.passed', 'Vacuum result', passed, missed && "Marked as a pass, but short of the maker's target"),
  ];
  return testSection(certificate, 'vacuum', title, {
    title,
    groups: [
      { key: 'vacuum', fields, moreLabel: 'Target and triple evacuation' },
      ...(vacuum.tripleEvacuation ? [pullsGroup(certificate)] : []),
    ],
    failed: passed === false,
  });
}
