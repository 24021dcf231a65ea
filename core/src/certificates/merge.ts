import { same, type Resolution, type Sides } from '../records/merging';
import { withAuditEntry } from './audit';
import { signedContent } from './edit';
import { contentFingerprint, digest } from './fingerprint';
import { LINKS, mergeContent } from './merging/content';
import { joinedTrails, knowsSubmissions } from './merging/trails';
import type { Versions } from './merging/tree';
import { isInPlace, withOffers } from './offering';
import type { Offer } from './offers';
import type { Certificate, Subject } from './records';
import { beforeDecision } from './transitions';

type Drafts = Versions<Certificate>;

const SIGNATURES = ['engineerSignature', 'customerSignature'] as const;
const MERGED = 'Changes made on another device were merged in';

export function sameContent(a: Certificate, b: Certificate): boolean {
  // Submitting adds the snapshot, so a draft is compared without it.
  const said = (certificate: Certificate): string => contentFingerprint({ ...certificate, snapshot: null });
  return said(a) === said(b) && (a.status !== 'draft' || b.status !== 'draft' || same(a.typed, b.typed));
}

/** The sides that changed something, the later first, or both if neither did. */
function changing({ first, second, ancestor }: Drafts, read: (draft: Certificate) => unknown): Certificate[] {
  const changed = [first, second].filter((side) => !ancestor || !same(read(side), read(ancestor)));
  return changed.length > 0 ? changed : [first, second];
}

/** Each record's details as they were copied in by the side whose link to it stays. */
function copiedInOf(drafts: Drafts, merged: Certificate): Certificate['copiedIn'] {
  if (!drafts.first.copiedIn && !drafts.second.copiedIn) return null;
  const parts = LINKS.map(([id, details]) => {
    const sides = [...changing(drafts, (draft) => draft.copiedIn?.[details]), drafts.first, drafts.second];
    return [details, (sides.find((side) => side.copiedIn && side[id] === merged[id])?.copiedIn ?? merged)[details]];
  });
  const given = changing(drafts, (draft) => draft.copiedIn?.answers ?? []).flatMap(
    (side) => side.copiedIn?.answers ?? [],
  );
  return { ...(Object.fromEntries(parts) as Subject), ...(given.length > 0 && { answers: [...new Set(given)] }) };
}

/** A signature stays only on the content that it was given for. */
function withSignatures(drafts: Drafts, merged: Certificate): Certificate {
  const said = signedContent(merged);
  const vouching = [drafts.first, drafts.second].filter((side) => signedContent(side) === said);
  const result = { ...merged };
  let cleared = false;
  for (const box of SIGNATURES) {
    const given = changing(drafts, (draft) => draft[box]).flatMap((side) => side[box] ?? []);
    result[box] = given.find((signature) => vouching.some((side) => same(side[box], signature))) ?? null;
    cleared ||= given.length > 0 && result[box] === null;
  }
  if (!cleared || clearedByMerge(merged)) return result;
  return withAuditEntry(
    result,
    'signaturesCleared',
    { memberId: '', memberName: 'The app', at: merged.updatedAt },
    MERGED,
  );
}

export function clearedByMerge({ audit }: Certificate): boolean {
  return audit.at(-1)?.detail === MERGED;
}

/** `side`'s open offers, without those that the other has used or dismissed. */
function stillOffered(side: Certificate, other: Certificate, ancestor: Certificate | null): Offer[] {
  const has = (draft: Certificate | null, { id }: Offer): boolean => Boolean(draft?.offers.some((o) => o.id === id));
  return side.offers.filter((offer) => has(other, offer) || !has(ancestor, offer));
}

/**
 * One draft with the changes of both, whichever is given first. On a field that both changed the later `updatedAt`
 * wins, and the other value is offered. With no ancestor, whatever differs counts as changed by both.
 */
export function mergeDrafts(one: Certificate, other: Certificate, ancestor: Certificate | null): Certificate {
  const level = one.updatedAt === other.updatedAt;
  const leads = level ? digest(one) > digest(other) : one.updatedAt > other.updatedAt;
  const [first, second] = leads ? [one, other] : [other, one];
  const drafts = { first, second, ancestor: ancestor ?? undefined };
  const { content, offers } = mergeContent(drafts, level ? 'level' : 'later');
  const open = [...offers, ...stillOffered(second, first, ancestor), ...stillOffered(first, second, ancestor)];
  const merged = withOffers(
    {
      ...content,
      updatedAt: first.updatedAt,
      audit: joinedTrails(first, second),
      copiedIn: copiedInOf(drafts, content),
    },
    open.filter((offer) => !isInPlace(content, offer)),
  );
  return withSignatures(drafts, merged);
}

/** What was changed in a draft without knowing that it had been submitted, and is not in the submission. */
export function missedBy(submitted: Certificate, edited: Certificate, ancestor: Certificate | null): Offer[] {
  const { offers } = mergeContent({ first: submitted, second: edited, ancestor: ancestor ?? undefined }, 'locked');
  return [...offers, ...stillOffered(edited, submitted, ancestor)].filter((offer) => !isInPlace(submitted, offer));
}

export function mergeCertificates({ mine, theirs, ancestor }: Sides<Certificate>): Resolution {
  if (theirs === null) {
    // What was discarded was someone's earlier attempt at this correction, which this one never saw.
    const isFresh = mine.corrects && (!ancestor || ancestor.status === 'issued') && !beforeDecision(mine);
    return isFresh ? { write: { body: mine } } : { copy: 'mine' };
  }
  if (mine.status === 'draft') {
    if (theirs.status !== 'draft') return { missed: missedBy(theirs, mine, ancestor) };
    const body = mergeDrafts(mine, theirs, ancestor);
    return same(body, theirs) ? {} : { write: { body } };
  }
  // The server has had this very submission, so only a master's decision on it can have been lost.
  const isKnown = knowsSubmissions(theirs, mine);
  if (!isKnown && theirs.status === 'draft' && knowsSubmissions(mine, theirs)) {
    return { write: { body: mine }, missed: missedBy(mine, theirs, ancestor) };
  }
  if (!isKnown && !sameContent(mine, theirs)) return { copy: 'mine' };
  return { overtaken: mine.status !== theirs.status };
}
