import { conflictCopy } from '@hvac/core/certificates/transitions';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Resolution } from '@hvac/core/records/merging';
import { addNote } from '../data/attention';
import { enqueue, keepAncestors } from '../data/outbox';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { heldById, type Held, type Version } from '../data/versions';

/** Queues a version on top of the one shown, or as a new record. Sync's own writes go on after a trial. */
export async function writeOver(tx: Transaction, held: Held | undefined, version: Version): Promise<void> {
  if (held && !held.unsent) await keepAncestors(tx.sql, [held]);
  await enqueue(tx.sql, [{ ...version, position: undefined, base: held?.op ?? null }]);
  await tx.show([{ acceptedOp: null, seq: null, issue: null, ...held, ...version, unsent: true }]);
}

/** The copy's id is the losing write's, so two devices that settle the same conflict make one copy. */
export async function keepAsDraft(tx: Transaction, loser: Version): Promise<void> {
  const id: Id = loser.op;
  if ((await heldById(tx.sql, [id])).has(id)) return;
  const { memberId, clock } = tx.options;
  const member = await createReader(tx.sql).get('member', memberId);
  const actor = { memberId, memberName: member?.body.displayName ?? '', at: clock.now().toISOString() };
  const copy = tx.compose('certificate', id, conflictCopy(loser.payload.body as Certificate, loser.id, actor));
  await writeOver(tx, undefined, copy);
  await addNote(tx, copy, { reason: 'copied' });
}

/** Carries out a conflict's resolution. `theirs` is the version now shown. */
export async function applyResolution(
  tx: Transaction,
  mine: Version,
  theirs: Held,
  { write, copy, clashes = [], overtaken }: Resolution,
): Promise<void> {
  // The copy goes first, so that the server never sees the loser's photos without a record that names them.
  if (copy) await keepAsDraft(tx, copy === 'mine' ? mine : theirs);
  if (write) {
    await writeOver(tx, theirs, tx.compose(mine.kind, mine.id, write.body, mine.payload.edits, theirs.payload.edits));
  }
  for (const clash of clashes) await addNote(tx, mine, { reason: 'clash', ...clash });
  if (overtaken) await addNote(tx, mine, { reason: 'overtaken' });
}
