import type { Field, Group } from '@hvac/core/certificates/fields';
import { CHECK_KEYS, type CheckKey } from '@hvac/core/certificates/heads/checks';
import type { TableKey } from '@hvac/core/certificates/heads/lines';
import { isInPlace } from '@hvac/core/certificates/offering';
import type { Path } from '@hvac/core/certificates/paths';
import { blocks } from '@hvac/core/certificates/problems';
import type { StepState } from '../entries';

export interface TableProps {
  table: TableKey;
  rows: readonly Group[];
  state: StepState;
  onOpen(id: string): void;
}

/** Something in a row that a person should look at. */
export interface Flag {
  path: Path;
  tone: 'danger' | 'warning';
  message: string;
}

/** A field's own name: `serial`, `onC`. */
export const leafOf = ({ path }: Field): string => path.slice(path.lastIndexOf('.') + 1);

export const checkOf = (field: Field): CheckKey | undefined => CHECK_KEYS.find((key) => key === leafOf(field));

/** Who checked a head, and when, is set by the ticks and never typed. */
export const isStamp = (field: Field): boolean => leafOf(field).startsWith('checked');

/** The row's worst problem, or else a value that a colleague entered at the same time. */
export function flagOf({ fields }: Group, { draft, problems }: StepState): Flag | undefined {
  const found = fields.flatMap(({ path }) => problems.get(path) ?? []);
  const problem = found.find(blocks) ?? found[0];
  if (problem) return { path: problem.path, tone: blocks(problem) ? 'danger' : 'warning', message: problem.message };
  const offered = fields.find(({ path }) =>
    draft.offers.some((offer) => offer.path === path && !isInPlace(draft, offer)),
  );
  return offered && { path: offered.path, tone: 'warning', message: `${offered.label}: another value was entered too` };
}
