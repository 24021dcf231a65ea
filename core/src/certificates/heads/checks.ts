import type { Id, IsoDate } from '../../records/common';
import { blankHeadCheck } from '../blank';
import type { Certificate, HeadCheck } from '../records';

export const CHECKS = { level: 'Level', drain: 'Drain', filter: 'Filter' } as const;

export type CheckKey = keyof typeof CHECKS;
export type Answers = Partial<Pick<HeadCheck, CheckKey>>;

export const CHECK_KEYS = Object.keys(CHECKS) as CheckKey[];

const AND = ' and ';

/** Answers some of one head's checks. Whoever gave an answer that still stands stays named. */
export function withChecks(draft: Certificate, id: Id, answers: Answers, by: string, on: IsoDate): Certificate {
  const was = draft.headChecks[id] ?? blankHeadCheck();
  const check = { ...was, ...answers };
  const stands = CHECK_KEYS.some((key) => was[key] !== null && was[key] === check[key]);
  const given = CHECK_KEYS.some((key) => check[key] !== null && was[key] !== check[key]);
  const earlier = stands ? was.checkedBy : '';
  const named = `${AND}${earlier}${AND}`.includes(`${AND}${by}${AND}`);
  const checkedBy = given && !named ? [earlier, by].filter(Boolean).join(AND) : earlier;
  const checkedOn = given ? on : stands ? was.checkedOn : null;
  return { ...draft, headChecks: { ...draft.headChecks, [id]: { ...check, checkedBy, checkedOn } } };
}
