import { localDate } from '../../dates/dates';
import type { Id, Instant, IsoDate } from '../../records/common';
import { chargeLines } from '../charge';
import { isEmpty } from '../merging/values';
import { signerId } from '../people';
import type { Certificate, GasLine, Person, Stage } from '../records';
import { isHeld } from './held';
import { hasOutcome, runsOf } from './runs';

/*
 * Who entered a stage's first result, and when, is only a clue to who did it. It is proposed, and counts once a person
 * has confirmed it. One engineer's work on the visit date needs no stages, since the signature says as much.
 */

export const STAGE_TITLES = {
  pressure: 'Pressure test',
  evacuation: 'Evacuation',
  charging: 'Charging',
  startUp: 'Start-up',
} as const;

export type StageKey = keyof typeof STAGE_TITLES;

export const STAGES = Object.keys(STAGE_TITLES) as StageKey[];

const BLANK: Stage = { doneOn: null, engineer: null, entered: null };

/** Results alone count. Targets, test pressures and a calculated charge can be prepared in the office. */
const HAS_RESULT: Record<StageKey, (certificate: Certificate) => boolean> = {
  pressure: ({ pressure }) => pressure.performed && runsOf(pressure).some(({ run }) => hasOutcome(run)),
  evacuation: ({ vacuum }) => vacuum.performed && vacuum.micronsReached !== null,
  charging: (certificate) => chargeLines(certificate).some((line) => line.grams && (line.cylinderNo || line.origin)),
  startUp: ({ running, startUp }) =>
    startUp.testRun !== null || running.some(({ mode: _mode, ambientC: _ambient, ...read }) => !isEmpty(read)),
};

/** The stages that a commissioning has anything to show for. */
export function stagesDone(certificate: Certificate): StageKey[] {
  if (certificate.type !== 'commissioning') return [];
  const isCharged = chargeLines(certificate).some(({ grams }) => grams);
  return STAGES.filter((key) => (key === 'charging' ? isCharged : HAS_RESULT[key](certificate)));
}

const dayOf = (at: Instant): IsoDate => localDate(new Date(at));

/** Notes the first result of each stage, and no later one, so mending a figure takes nobody's place. */
export function noteEntries(before: Certificate, after: Certificate, memberId: Id, at: Instant): Certificate {
  if (after.type !== 'commissioning' || after.corrects) return after;
  const begun = STAGES.filter(
    (key) => !after.stages[key].entered && HAS_RESULT[key](after) && !HAS_RESULT[key](before),
  );
  if (begun.length === 0) return after;
  const noted = begun.map((key) => [key, { ...after.stages[key], entered: { memberId, at } }]);
  return { ...after, stages: { ...after.stages, ...Object.fromEntries(noted) } };
}

export interface Proposal {
  key: StageKey;
  doneOn: IsoDate | null;
  /** Null on a correction that names nobody for it. */
  memberId: Id | null;
  confirmed: boolean;
}

/** `signer` is whoever has signed the draft, or is about to. */
export function proposalFor(draft: Certificate, key: StageKey, signer: Id): Proposal {
  const { visitDate, audit, corrects, stages } = draft;
  const { doneOn, engineer, entered } = stages[key];
  if (doneOn && engineer) return { key, doneOn, memberId: engineer.id, confirmed: true };
  // When paperwork is begun after the visit, the day of typing says nothing of the day of the work.
  const isBackDated = visitDate !== null && audit[0] !== undefined && visitDate < dayOf(audit[0].at);
  return {
    key,
    doneOn: entered && !isBackDated ? dayOf(entered.at) : visitDate,
    memberId: entered?.memberId ?? (corrects ? null : signer),
    confirmed: false,
  };
}

export const proposalsOf = (draft: Certificate, signer: Id): Proposal[] =>
  stagesDone(draft).map((key) => proposalFor(draft, key, signer));

/** Those that seem to be another's work or another day's, and that nobody has confirmed. */
export function stagesInDoubt(draft: Certificate, signer: Id): StageKey[] {
  const differs = ({ doneOn, memberId }: Proposal): boolean =>
    doneOn !== draft.visitDate || (memberId ?? signer) !== signer;
  return proposalsOf(draft, signer).flatMap((each) => (!each.confirmed && differs(each) ? each.key : []));
}

export function stagesQuestion(draft: Certificate): string | null {
  const doubts = draft.engineerSignature ? stagesInDoubt(draft, signerId(draft)) : [];
  if (doubts.length === 0) return null;
  const names = doubts.map((key) => STAGE_TITLES[key]).join(', ');
  return `${names}: entered by someone else or on another day. Confirm who did the work, or no name or date is printed for it`;
}

/** A person's word on who did a stage, and when. */
export function withStage(draft: Certificate, key: StageKey, doneOn: IsoDate, engineer: Person): Certificate {
  if (isHeld(draft, `stages.${key}`)) return draft;
  const { entered } = draft.stages[key];
  // Moving the visit date on dates gas lines again. Their first time says which side of that day's weigh-in they fall.
  const charged = key === 'charging' && entered && dayOf(entered.at) === doneOn ? chargeLines(draft) : [];
  const retimed = (line: GasLine): GasLine =>
    entered && charged.includes(line) && line.at && dayOf(line.at) !== doneOn ? { ...line, at: entered.at } : line;
  const stages = { ...draft.stages, [key]: { doneOn, engineer, entered } };
  return { ...draft, stages, gasLines: draft.gasLines.map(retimed) };
}

/** The confirmed stage that a gas line belongs to, if any. */
export function chargingOf(
  { type, stages: { charging } }: Certificate,
  { direction, reason }: { direction?: string; reason?: GasLine['reason'] },
): Stage | null {
  const isCharge = type === 'commissioning' && direction === 'added' && reason !== 'leakRepair';
  return isCharge && charging.doneOn ? charging : null;
}

/** As submitted, with no clues. Beside a confirmed stage, one that is plainly the signer's on the visit date says so. */
export function settledStages(draft: Certificate): Certificate['stages'] {
  const signer = draft.corrects ? undefined : draft.engineerSignature?.signer;
  const done = stagesDone(draft);
  const isStaged = done.some((key) => draft.stages[key].doneOn);
  const doubts = signer ? stagesInDoubt(draft, signer.id) : STAGES;
  function settled(key: StageKey): Stage {
    const stage = draft.stages[key];
    if (!done.includes(key) || !isStaged) return BLANK;
    if (stage.doneOn) return { ...stage, entered: null };
    const isSigners = signer && stage.entered && !doubts.includes(key);
    return isSigners ? { ...BLANK, doneOn: draft.visitDate, engineer: signer } : BLANK;
  }
  return Object.fromEntries(STAGES.map((key) => [key, settled(key)])) as Certificate['stages'];
}
