import type { Id } from '@hvac/core/records/common';
import { hasTrait, KINDS } from '@hvac/core/records/kinds';
import { linksOf, parentOf, statusOf } from '@hvac/core/records/links';
import { addNote } from '../data/attention';
import type { Transaction } from '../data/transaction';
import { selectHeld, type Held, type Version } from '../data/versions';
import { writeOver } from './resolve';

/* A deletion does not stand against work that its deleter could not have seen. */

/** A deleted record, with the version that it would come back as. */
export interface Deletion {
  deletion: Held;
  before: Version;
}

export const isReferable = ({ kind }: Version): boolean => hasTrait(kind, 'referable');

export function referencesOf({ kind, payload: { body } }: Version): Id[] {
  const parent = parentOf(kind, body);
  return [...linksOf(kind, body), ...(parent ? [parent] : [])];
}

function referrersTo({ sql }: Transaction, id: Id): Promise<Held[]> {
  return selectHeld(
    sql,
    `r.id IN (SELECT id FROM records WHERE links IS NOT NULL AND instr(links, ?1)
       UNION ALL SELECT id FROM records WHERE kind IN (SELECT value FROM json_each(?2)) AND deleted = 0 AND parent_id = ?1)`,
    [id, JSON.stringify(KINDS)],
  );
}

function outlives(referrer: Held, deletion: Held, arrived: ReadonlySet<Id>): boolean {
  const status = statusOf(referrer.kind, referrer.payload.body);
  // Where children are deleted with their parent, one that still stands was not seen.
  if (!status && hasTrait(deletion.kind, 'takesChildren')) return true;
  if (status && status !== 'draft' && !hasTrait(deletion.kind, 'expendable')) return true;
  return deletion.unsent ? arrived.has(referrer.id) : referrer.unsent || (referrer.seq ?? 0) > (deletion.seq ?? 0);
}

/** Brings back each of these that something still needs, with its parents. `arrived` have just come from the server. */
export async function reviveNeeded(
  tx: Transaction,
  deletions: readonly Deletion[],
  arrived: ReadonlySet<Id>,
): Promise<void> {
  const gone = new Map(deletions.map((each) => [each.deletion.id, each]));

  async function revive({ deletion, before }: Deletion, tell: boolean): Promise<void> {
    const { kind, id, payload } = before;
    gone.delete(id);
    const parent = gone.get(parentOf(kind, payload.body) ?? '');
    if (parent) await revive(parent, tell);
    else if (tell) await addNote(tx, before, { reason: 'revived' });
    await writeOver(tx, deletion, tx.repeat(before, deletion.payload.edits));
  }

  for (const each of gone.values()) {
    const { deletion } = each;
    const needing = (await referrersTo(tx, deletion.id)).filter((referrer) => outlives(referrer, deletion, arrived));
    // Every device that sees both brings it back, and only those of the two people concerned say so.
    const concerned = [deletion, ...needing].some(({ author }) => author === tx.options.memberId);
    if (needing.length > 0) await revive(each, concerned);
  }
}
