import { when } from './fields';
import { CHECK_KEYS } from './heads/checks';
import { headName } from './heads/naming';
import type { Path } from './paths';
import { formatFigure, type Quantity } from './quantities';
import type { Certificate } from './records';
import { safetyNotices } from './safety';
import { runsOf } from './stages/runs';

/** Something that nobody should sign, approve or rely on a certificate without knowing. */
export interface Concern {
  kind: 'safety' | 'test' | 'check' | 'leak';
  /** An `open` one contradicts a pass, a `met` hazard has its measure, and a `routine` one is true of any such system. */
  state: 'open' | 'met' | 'routine';
  title: string;
  /** The measure taken, or what was noted. */
  note: string;
  path: Path;
}

const LEAST_INSULATION_MOHM = 1;

const sentences = (...parts: (string | false)[]): string =>
  parts
    .flatMap((part) => (part && part.replace(/\s+/g, ' ').trim()) || [])
    .map((part) => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(' ');

const reading = (label: string, value: number | null, quantity: Quantity): string | false =>
  value !== null && `${label} ${formatFigure(value, quantity)}`;

const open = (kind: Concern['kind'], path: Path, title: string, ...notes: (string | false)[]): Concern => ({
  kind,
  state: 'open',
  title,
  note: sentences(...notes),
  path,
});

function hazards(certificate: Certificate): Concern[] {
  return safetyNotices(certificate).map(({ title, detail, measures, contradictsPass, path }) => {
    const taken = measures.length > 0 && `Measure taken: ${measures.join('; ')}`;
    const state = contradictsPass ? 'open' : taken ? 'met' : 'routine';
    const note = `${detail}\n${sentences(taken || (contradictsPass && 'No measure is recorded'))}`.trim();
    return { kind: 'safety', state, title, note, path };
  });
}

/** A draft keeps what its type does not show, and that counts for nothing. */
function failedTests({ type, pressure, vacuum, electrical, startUp }: Certificate): Concern[] {
  if (type === 'serviceQuick') return [];
  const { insulationMOhm, insulationAbove } = electrical;
  const runs = pressure.performed ? runsOf(pressure).filter(({ run }) => run.passed === false) : [];
  return [
    ...runs.map(({ at, title, run }) =>
      open(
        'test',
        `${at}.passed`,
        'The pressure test failed',
        [title, run.name.trim()].filter(Boolean).join(', '),
        reading('Tested at', run.testBar, 'strengthBar'),
        reading('Pressure drop', run.dropBar, 'strengthBar'),
      ),
    ),
    ...when(
      vacuum.performed && vacuum.passed === false,
      open(
        'test',
        'vacuum.passed',
        'The vacuum test failed',
        reading('Reached', vacuum.micronsReached, 'microns'),
        reading('Rose by', vacuum.riseMicrons, 'microns'),
      ),
    ),
    ...when(
      !insulationAbove && (insulationMOhm ?? Infinity) < LEAST_INSULATION_MOHM,
      open(
        'test',
        'electrical.insulationMOhm',
        'Insulation is too low',
        reading('It read', insulationMOhm, 'megohms'),
        reading('The least expected is', LEAST_INSULATION_MOHM, 'megohms'),
      ),
    ),
    ...when(
      type === 'commissioning' && startUp.testRun === 'failed',
      open(
        'test',
        'startUp.testRun',
        'The maker’s test run failed',
        startUp.errorCode.trim() && `Error code ${startUp.errorCode}`,
      ),
    ),
    ...when(
      electrical.rotationCorrect === false,
      open('check', 'electrical.rotationCorrect', 'Phase rotation is wrong'),
    ),
  ];
}

/** One for each kind of check on the heads, however many of them failed it. */
function failedChecks({ type, checklist, equipment, headChecks }: Certificate): Concern[] {
  const tasks = checklist.flatMap(({ label, answer, note }, index) =>
    answer === 'failed' ? open('check', `checklist.${index}.answer`, `Check failed: ${label}`, note) : [],
  );
  const heads = CHECK_KEYS.flatMap((check) => {
    const failed = equipment.indoorUnits.flatMap((head, index) =>
      headChecks[head.id]?.[check] === false ? { id: head.id, name: headName(head, index) } : [],
    );
    const names = failed.map(({ name }) => name).join('; ');
    return failed[0]
      ? open('check', `headChecks.${failed[0].id}.${check}`, `Check failed: indoor unit ${check}`, names)
      : [];
  });
  return type === 'commissioning' ? [...tasks, ...heads] : tasks;
}

function openLeak({ leakCheck: { result, repaired, location, cause } }: Certificate): Concern[] {
  const title = 'A refrigerant leak was found and has not been repaired';
  return when(
    result === 'leakFound' && !repaired,
    open(
      'leak',
      'leakCheck.repaired',
      title,
      location.trim() && `Where: ${location}`,
      cause.trim() && `Cause: ${cause}`,
    ),
  );
}

const STATES: readonly Concern['state'][] = ['open', 'met', 'routine'];

/** The gravest first. The Sign step, the submit sheet, the master and page one all show this list. */
export function concernsOf(certificate: Certificate): Concern[] {
  const all = [hazards, openLeak, failedTests, failedChecks].flatMap((find) => find(certificate));
  return STATES.flatMap((state) => all.filter((concern) => concern.state === state));
}

/** Such a pass needs a reason. */
export const isContradictedPass = (certificate: Certificate): boolean =>
  certificate.result === 'pass' && concernsOf(certificate).some(({ state }) => state === 'open');

/** Nobody signs until it is given, so that the signatures cover it. */
export const owesPassReason = (certificate: Certificate): boolean =>
  certificate.passReason.trim() === '' && isContradictedPass(certificate);
