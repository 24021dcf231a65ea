import { missedIn, withMissed } from '@hvac/core/certificates/merging/trails';
import { beforeDecision, conflictCopy } from '@hvac/core/certificates/transitions';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Resolution } from '@hvac/core/records/merging';
import { statusOf } from '@hvac/core/records/links';
import { addNote } from '../data/attention';
import { UpdateNeeded } from '../data/errors';
import { enqueue, keepAncestors } from '../data/outbox';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { heldById, isShown, needsUpdate, type Held, type Version } from '../data/versions';

/** Queues a version on top of the one shown, or as a new record. Sync's own writes go on after a trial. */
export async function writeOver(tx: Transaction, held: Held | undefined, next: Version): Promise<void> {
  const version = held ? tx.heeding(held, next) : next;
  if (held && !held.unsent) await keepAncestors(tx.sql, [held]);
  await enqueue(tx.sql, [{ ...version, position: undefined, base: held?.op ?? null }]);
  await tx.show([{ acceptedOp: null, seq: null, issue: null, ...held, ...version, unsent: true }]);
}

/** The copy's id is the losing write's, so two devices that settle the same conflict make one copy. */
export async function keepAsDraft(tx: Transaction, loser: Version): Promise<void> {
  if (needsUpdate(loser)) throw new UpdateNeeded();
  const id: Id = loser.op;
  if ((await heldById(tx.sql, [id])).has(id)) return;
  const { memberId, clock } = tx.options;
  const member = await createReader(tx.sql).get('member', memberId);
  const actor = { memberId, memberName: member?.body.displayName ?? '', at: clock.now().toISOString() };
  const copy = tx.compose('certificate', id, conflictCopy(loser.payload.body as Certificate, loser.id, actor));
  await writeOver(tx, undefined, copy);
  await addNote(tx, copy, { reason: 'copied' });
}

/** What the server must be sent first, if it will not take `body` straight over its own version. */
function stepBefore(tx: Transaction, theirs: Held, body: unknown): unknown {
  if (statusOf(theirs.kind, theirs.payload.body) !== 'draft') return null;
  if (body !== null) return beforeDecision(body as Certificate);
  // It lets a draft's last writer discard it.
  return theirs.author === tx.options.memberId ? null : theirs.payload.body;
}

/** Tells this member of any edits of theirs that a submission has overtaken since the device showed `held`. */
export async function noteMissed(tx: Transaction, held: Version | undefined, now: Version): Promise<void> {
  if (now.kind !== 'certificate' || !held || !isShown(held) || !isShown(now)) return;
  const told = missedIn(held.payload.body as Certificate).map(({ id }) => id);
  const offers = missedIn(now.payload.body as Certificate).filter(
    ({ id, by }) => by === tx.options.memberId && !told.includes(id),
  );
  if (offers.length > 0) await addNote(tx, now, { reason: 'missed', offers });
}

/** Carries out a conflict's resolution. `theirs` is the version now shown. */
export async function applyResolution(
  tx: Transaction,
  mine: Version,
  theirs: Held,
  { write, copy, clashes = [], missed = [], overtaken }: Resolution,
): Promise<void> {
  // The copy goes first, so that the server never sees the loser's photos without a record that names them.
  if (copy) await keepAsDraft(tx, mine);
  if (write) {
    // The overtaken edits are the other side's, so they go with the submission to find their author.
    const offers = missed.map((offer) => ({ ...offer, by: theirs.author }));
    const body = offers.length > 0 ? withMissed(write.body as Certificate, offers) : write.body;
    const step = stepBefore(tx, theirs, body);
    let shown = theirs;
    for (const each of step ? [step, body] : [body]) {
      const version = tx.compose(mine.kind, mine.id, each, mine.payload.edits, shown.payload.edits);
      await writeOver(tx, shown, version);
      shown = { ...shown, ...version, unsent: true };
    }
    await noteMissed(tx, mine, shown);
  } else if (missed.length > 0) await addNote(tx, mine, { reason: 'missed', offers: missed });
  for (const clash of clashes) await addNote(tx, mine, { reason: 'clash', ...clash });
  if (overtaken) await addNote(tx, mine, { reason: 'overtaken' });
}
