import { correctedChange } from '../fgas/pressure';
import { blankPressureRun } from '../blank';
import { choice, figure, plain, setting, text, when } from '../fields';
import type { ChoiceField, FigureField, Group, Section, Worked } from '../fields';
import type { PathTo } from '../paths';
import { formatFigure, formatNumber } from '../quantities';
import type { Certificate, PressureRun } from '../records';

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
function testSection(certificate: Certificate, at: 'pressure' | 'vacuum', title: string, body: Section): Section {
  const { performed, notPerformedReason } = certificate[at];
  const toggle = choice(`${at}.performed`, title, PERFORMED, { clearable: false, bare: true, printed: '' });
  if (performed) return { ...body, groups: [{ key: 'performed', fields: [toggle] }, ...body.groups] };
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
  const { tightness, strength } = pressure;
  return [
    ...when(pressure.performed && [tightness.passed, strength?.passed].includes(false), 'pressure' as const),
    ...when(vacuum.performed && vacuum.passed === false, 'vacuum' as const),
  ];
}

/** Real elapsed time, so a test that spans a clock change has its true length. */
export function minutesOf({ startedAt, endedAt }: PressureRun): number | null {
  return startedAt && endedAt ? Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000) : null;
}

export function dropOf({ testBar, endBar }: PressureRun): number | null {
  return testBar === null || endBar === null ? null : Math.max(0, Number((testBar - endBar).toFixed(3)));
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

function runGroup({ typed }: Certificate, run: PressureRun, key: 'tightness' | 'strength'): Group {
  const at = `pressure.${key}` as const;
  const quantity = key === 'strength' ? 'strengthBar' : 'bar';
  const [minutes, drop] = [minutesOf(run), dropOf(run)];
  const lostBar = -(correctedChange(run)?.changeBar ?? -(run.dropBar ?? 0));
  const more = true;
  return {
    key,
    title: key === 'strength' ? 'Strength test' : 'Tightness test',
    moreLabel: 'Start and end readings',
    fields: [
      figure(`${at}.testBar`, 'Test pressure', quantity, { required: true, usual: [5, 60] }),
      figure(`${at}.durationMin`, 'Duration', 'minutes', {
        required: true,
        usual: [1, 20_160],
        ask:
          (minutes !== null &&
            minutes !== run.durationMin &&
            `The times are ${formatFigure(minutes, 'minutes')} apart`) ||
          hoursDoubt(typed[`${at}.durationMin`]),
      }),
      figure(`${at}.dropBar`, 'Pressure drop', quantity, {
        required: true,
        problem: (run.dropBar ?? 0) > (run.testBar ?? Infinity) && 'Cannot be more than the test pressure',
        ask: drop !== null && drop !== run.dropBar && `The end pressure gives a drop of ${formatFigure(drop, 'bar')}`,
      }),
      figure(`${at}.endBar`, 'End pressure', quantity, { more }),
      figure(`${at}.startC`, 'Start temperature', 'celsius', { more, usual: [-15, 45] }),
      figure(`${at}.endC`, 'End temperature', 'celsius', { more, usual: [-15, 45] }),
      plain('instant', `${at}.startedAt`, 'Started', { more }),
      plain('instant', `${at}.endedAt`, 'Ended', { more, problem: (minutes ?? 0) < 0 && 'Must be after the start' }),
      verdict(
        `${at}.passed`,
        'Result',
        run.passed,
        lostBar > GAUGE_BAR && `Marked as a pass, but ${formatNumber(lostBar, 2)} bar was lost`,
      ),
    ],
    worked: correction(run),
  };
}

export function pressureSection(certificate: Certificate): Section {
  const { tightness, strength } = certificate.pressure;
  const title = 'Pressure test';
  const strengthGroup: Group = strength
    ? {
        ...runGroup(certificate, strength, 'strength'),
        remove: setting('Remove the strength test', 'pressure.strength', null),
      }
    : { key: 'add', fields: [], adds: [setting('Add a strength test', 'pressure.strength', blankPressureRun())] };
  return testSection(certificate, 'pressure', title, {
    title,
    groups: [runGroup(certificate, tightness, 'tightness'), strengthGroup],
    failed: failedTests(certificate).includes('pressure'),
  });
}

export function vacuumSection(certificate: Certificate): Section {
  const { unit, targetMicrons, micronsReached, passed } = certificate.vacuum;
  const title = 'Vacuum test';
  const depth = (path: PathTo<number>, label: string, extras: Partial<FigureField>): FigureField =>
    figure(path, label, 'microns', { typedIn: unit, ...extras });
  const missed = targetMicrons !== null && micronsReached !== null && micronsReached > targetMicrons;
  const units = { microns: 'Microns', torr: 'Torr', mbar: 'mbar' };
  const fields = [
    choice('vacuum.unit', 'Gauge reads in', units, { clearable: false, printed: '' }),
    depth('vacuum.micronsReached', 'Vacuum reached', { required: true, usual: [20, 5000] }),
    figure('vacuum.holdMin', 'Held for', 'minutes', {
      required: true,
      usual: [1, 4320],
      ask: hoursDoubt(certificate.typed['vacuum.holdMin']),
    }),
    depth('vacuum.riseMicrons', 'Rise while held', { required: true, usual: [0, 2000] }),
    depth('vacuum.targetMicrons', "Maker's target", { more: true, usual: [100, 5000] }),
    plain('flag', 'vacuum.tripleEvacuation', 'Triple evacuation', { more: true }),
    verdict('vacuum.passed', 'Vacuum result', passed, missed && "Marked as a pass, but short of the maker's target"),
  ];
  return testSection(certificate, 'vacuum', title, {
    title,
    groups: [{ key: 'vacuum', fields, moreLabel: 'Target and triple evacuation' }],
    failed: passed === false,
  });
}
