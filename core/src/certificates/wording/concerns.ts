import { concernsOf, isContradictedPass } from '../concerns';
import type { Certificate } from '../records';
import type { WordedConcern } from './schema';

/** In today's words. The reason for a pass follows those that it answers. */
export function concernsWording(certificate: Certificate): WordedConcern[] {
  const concerns: WordedConcern[] = concernsOf(certificate).map(({ path: _path, ...words }) => words);
  if (!isContradictedPass(certificate)) return concerns;
  const note = certificate.passReason.replace(/\s+/g, ' ').trim() || 'None is recorded.';
  const reason = { kind: 'reason', state: 'met', title: 'Reason for the pass', note };
  const open = concerns.filter(({ state }) => state === 'open').length;
  return [...concerns.slice(0, open), reason, ...concerns.slice(open)];
}

/** Any certificate's. One that format 1 issued keeps its own words, but a master is told of them before approving. */
export function wordedConcerns(certificate: Certificate): WordedConcern[] {
  const { snapshot, status } = certificate;
  if (snapshot?.wording) return snapshot.wording.concerns ?? [];
  return status === 'issued' ? [] : concernsWording(certificate);
}
