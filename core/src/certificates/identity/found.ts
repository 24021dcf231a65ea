import type { Known, Part, Place } from '../../customers/details';
import type { Equipment, Unit } from '../../customers/records';
import type { Id } from '../../records/common';
import type { Certificate } from '../records';
import { answersOf } from '../subject';

/** What the records say, at this moment, of a draft's customer, site and unit. Every id is a surviving one. */
export interface Found {
  /** Each linked record, with those that it now stands under. Empty for a part that is new or has been deleted. */
  linked: Record<Part, Place>;
  /** Other records that resemble what was typed. */
  alike: Record<Part, Place[]>;
  unitsAtSite: number;
  /** The unit that has taken the linked one's place. */
  successor: Place;
  /** The unit that this one was said to replace. */
  replaced: Known<Unit> | null;
  /** The unit has a certified visit after this one. */
  visitedSince: boolean;
  /** What a correction corrects. */
  original: Certificate | null;
  /**
   * The unit that a correction takes its visit from, and what that unit's own last certificate said before. With no such
   * certificate, all that is known is that the visit's gas never went into it.
   */
  left: { unit: Known<Unit>; number: string | null; equipment: Equipment } | null;
}

const REPLACES = 'replaces ';

export const replaces = (id: Id): string => REPLACES + id;

export function replacedId(draft: Certificate): Id | undefined {
  return answersOf(draft, 'unit')
    .find((answer) => answer.startsWith(REPLACES))
    ?.slice(REPLACES.length);
}

export const PARENT = { site: 'customer', unit: 'site' } as const;
