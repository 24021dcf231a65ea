import { readPayload } from '../../records/bodies';
import type { Id } from '../../records/common';
import type { Issue, Kind, Stored } from '../../records/kinds';
import { isObject, isPayload, mediaIn, type Payload } from '../../records/payload';

export interface ArchivedVersion {
  op: Id;
  author: Id;
  payload: Payload;
}

/** Plain JSON. The record as its device showed it is the last of `unsent`, or else `accepted`. */
export interface ArchivedRecord {
  kind: Kind;
  id: Id;
  accepted: (ArchivedVersion & { seq: number; issue: Issue | null }) | null;
  unsent: ArchivedVersion[];
}

function isVersion(value: unknown): value is Record<string, unknown> {
  return (
    isObject(value) && typeof value.op === 'string' && typeof value.author === 'string' && isPayload(value.payload)
  );
}

export function isArchivedRecord(value: unknown): value is ArchivedRecord {
  if (!isObject(value)) return false;
  const { kind, id, accepted, unsent } = value;
  return (
    typeof kind === 'string' &&
    typeof id === 'string' &&
    (accepted === null || (isVersion(accepted) && Number.isSafeInteger(accepted.seq))) &&
    Array.isArray(unsent) &&
    unsent.every(isVersion)
  );
}

/** When `unreadable`, its body is as it was stored, and may have any shape. */
export type Shown = Stored & { unreadable?: true };

/** The records as their device showed them, without the deleted ones. */
export function shownIn(records: readonly ArchivedRecord[]): Shown[] {
  return records.flatMap(({ kind, id, accepted, unsent }) => {
    const shown = unsent.at(-1) ?? accepted;
    if (!shown?.payload.body) return [];
    const { op, author } = shown;
    const { payload, readable } = readPayload(kind, shown.payload);
    const known = { seq: accepted?.seq ?? null, issue: accepted?.issue ?? null, unsent: unsent.length > 0 };
    return {
      kind,
      id,
      op,
      author,
      body: payload.body as Stored['body'],
      ...known,
      ...(!readable && { unreadable: true }),
    };
  });
}

/** The files that any version of these records names. */
export function filesIn(records: readonly ArchivedRecord[]): Id[] {
  return mediaIn(records.map(({ accepted, unsent }) => [accepted, ...unsent].map((version) => version?.payload.body)));
}
