import type { PullReply } from '@hvac/core/protocol/records';
import { PARTS, readCursor, type Cursor, type Part } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';

/** The older records that a new device has yet to fetch. It goes through them once for each part. */
export interface Backlog {
  start: Cursor;
  /** The position to which the device's own cursor jumped. */
  until: number;
  part: Part;
  since: Cursor;
  total: number;
  fetched: number;
}

/** What the device knows that it lacks from before its cursor. It is committed with the cursor. */
export interface Gaps {
  backlog: Backlog | null;
  /** Drafts that a colleague has typed in since this device last had them. */
  drafts: readonly Id[];
}

export const NO_GAPS: Gaps = { backlog: null, drafts: [] };

/** What is left after the very first page. */
export function backlogOf({ cursor, rest }: PullReply): Backlog | null {
  if (!rest) return null;
  const until = readCursor(rest.cursor).position;
  return { start: cursor, until, part: PARTS[0], since: cursor, total: rest.count, fetched: 0 };
}

export function backlogAfter(backlog: Backlog, { records, cursor, more }: PullReply): Backlog | null {
  const part = more ? backlog.part : PARTS[PARTS.indexOf(backlog.part) + 1];
  if (!part) return null;
  return { ...backlog, part, since: more ? cursor : backlog.start, fetched: backlog.fetched + records.length };
}

export const shareFetched = ({ backlog }: Gaps): number | null =>
  backlog && Math.min(1, backlog.fetched / Math.max(1, backlog.total));

/** After these drafts came whole, and those were only announced. */
export function draftsAfter(gaps: Gaps, arrived: readonly { id: Id }[], announced: readonly Id[] = []): Gaps {
  const drafts = new Set(gaps.drafts);
  for (const { id } of arrived) drafts.delete(id);
  for (const id of announced) drafts.add(id);
  const isSame = drafts.size === gaps.drafts.length && gaps.drafts.every((id) => drafts.has(id));
  return isSame ? gaps : { ...gaps, drafts: [...drafts] };
}
