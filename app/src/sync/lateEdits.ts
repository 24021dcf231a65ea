import type { Details } from '@hvac/core/customers/details';
import { carriedTo, lateEditOf, type LateEdit } from '@hvac/core/customers/lateEdits';
import type { Id } from '@hvac/core/records/common';
import { same } from '@hvac/core/records/merging';
import { addNote } from '../data/attention';
import { survivorId } from '../data/customers/survivors';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { heldById, isShown, needsUpdate, type Version } from '../data/versions';
import { SETTINGS } from './context';
import { writeOver } from './resolve';

/*
 * An edit that crossed with a merge belongs to the site or unit that stays, which may arrive in a later page. A
 * customer's page already shows what its former records say.
 */

type Waiting = LateEdit & { id: Id; part: 'site' | 'unit' };

const isCarried = (kind: string): kind is Waiting['part'] => kind === 'site' || kind === 'unit';
const bodyOf = (version: Version | null | undefined): Details | null =>
  (version?.payload.body ?? null) as Details | null;

async function waitingIn({ sql }: Transaction): Promise<Waiting[]> {
  return (await createReader(sql).setting<Waiting[]>(SETTINGS.lateEdits)) ?? [];
}

export async function noteLateEdit(tx: Transaction, mine: Version, theirs: Version, ancestor?: Version): Promise<void> {
  const [start, own, other] = [ancestor, mine, theirs].map(bodyOf);
  if (!isCarried(mine.kind) || !start || !own || !other) return;
  const edit = lateEditOf(start, [own, other]);
  if (edit)
    await tx.remember(SETTINGS.lateEdits, [...(await waitingIn(tx)), { ...edit, id: mine.id, part: mine.kind }]);
}

/** False while it must go on waiting. */
async function carry(tx: Transaction, edit: Waiting): Promise<boolean> {
  const id = await survivorId(createReader(tx.sql), edit.id);
  const held = (await heldById(tx.sql, [id])).get(id);
  const kept = bodyOf(held);
  if (!held || !kept) return true;
  if (!isShown(held) || needsUpdate(held)) return false;
  const next = kept.mergedInto as Id | null | undefined;
  if (next && !(await heldById(tx.sql, [next])).has(next)) return false;
  if (id === edit.id) return true;

  const { body, clashes } = carriedTo(edit.part, kept, edit);
  if (!same(body, kept)) await writeOver(tx, held, tx.compose(edit.part, id, body, held.payload.edits));
  for (const clash of clashes) await addNote(tx, held, { reason: 'clash', ...clash, merged: true });
  return true;
}

export async function carryLateEdits(tx: Transaction, arrived: readonly Version[]): Promise<void> {
  const edits = arrived.some(({ kind }) => isCarried(kind)) ? await waitingIn(tx) : [];
  if (edits.length === 0) return;
  const left = [];
  for (const edit of edits) if (!(await carry(tx, edit))) left.push(edit);
  await tx.remember(SETTINGS.lateEdits, left);
}
