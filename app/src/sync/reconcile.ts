import type { Certificate } from '@hvac/core/certificates/records';
import { resolveConflict } from '@hvac/core/records/conflicts';
import type { Resolution } from '@hvac/core/records/merging';
import { hasTrait } from '@hvac/core/records/kinds';
import { statusOf } from '@hvac/core/records/links';
import { includesEdits, mediaIn } from '@hvac/core/records/payload';
import { moveFiles } from '../data/files';
import { ancestorOf, chainsOf, dropChains } from '../data/outbox';
import type { Transaction } from '../data/transaction';
import { heldById, isShown, needsUpdate, type Held, type Version } from '../data/versions';
import { acknowledge, heldOf, noteAccepted, type Accepted } from './accept';
import { SETTINGS } from './context';
import { heedDeletions, reviewDeletions } from './deletions';
import { spreadErasures } from './erasures';
import { carryLateEdits, noteLateEdit } from './lateEdits';
import { applyResolution, noteMissed } from './resolve';

export interface SetAside {
  version: Accepted;
  reason: 'newerSchema' | 'issuedChanged';
}

/** Whether `later` was made in knowledge of `earlier`. */
export function follows(later: Version, earlier: Version): boolean {
  return !hasTrait(later.kind, 'untracked') && includesEdits(later.payload.edits, earlier.payload.edits);
}

/** A server that went back unnoticed can have given the later version the lower `seq`. */
const isLater = (theirs: Version, held: Held): boolean => follows(theirs, held) && !follows(held, theirs);

const isErased = ({ kind, payload }: Version): boolean => payload.body === null && hasTrait(kind, 'erasable');

/**
 * Takes in the server's versions, at most one a record. `current` says that they answer a push, and so are the
 * server's latest even if this device has seen later ones. Returns those that it would not take.
 */
export async function reconcile(tx: Transaction, incoming: readonly Accepted[], current = false): Promise<SetAside[]> {
  if (incoming.length === 0) return [];
  const local = await heldById(
    tx.sql,
    incoming.map(({ id }) => id),
  );
  const plain: Accepted[] = [];
  const contested: [Held, Accepted][] = [];
  const setAside: SetAside[] = [];

  for (const theirs of incoming) {
    const held = local.get(theirs.id);
    if (!held) plain.push(theirs);
    else if (held.acceptedOp === theirs.op && held.issue?.number === theirs.issue?.number) {
      // A server that lost this write may have given it the same number at a later time. The time printed here stays.
      if (held.seq !== theirs.seq && !held.unsent) plain.push({ ...theirs, issue: held.issue });
    } else if (!current && theirs.seq < (held.seq ?? 0) && !theirs.issue && !isLater(theirs, held)) continue;
    else if (held.issue) setAside.push({ version: theirs, reason: 'issuedChanged' });
    else if (!held.unsent && (hasTrait(held.kind, 'untracked') || isErased(theirs) || follows(theirs, held))) {
      plain.push(theirs);
    } else if (needsUpdate(theirs) || needsUpdate(held)) setAside.push({ version: theirs, reason: 'newerSchema' });
    else contested.push([held, theirs]);
  }

  await adopt(tx, plain);
  if (incoming.some(({ issue }) => issue)) await tx.remember(SETTINGS.newNumbers, true);
  for (const theirs of [...plain, ...contested.map(([, version]) => version)])
    await noteMissed(tx, local.get(theirs.id), theirs);
  for (const [held, theirs] of contested) await settle(tx, held, theirs);
  // Even for a version that the device already had: a restored server refuses a file until a record names it again.
  await moveFiles(
    tx,
    incoming.flatMap(({ payload }) => mediaIn(payload.body)),
    'owed',
    'kept',
  );
  await reviewDeletions(tx, plain, local);
  await heedDeletions(tx, local);
  await spreadErasures(tx, incoming);
  await carryLateEdits(tx, incoming);
  return setAside;
}

async function adopt(tx: Transaction, versions: readonly Accepted[]): Promise<void> {
  await noteAccepted(tx, versions);
  await tx.show(versions.map(heldOf));
}

/** The device has a version that the server's may not account for. */
async function settle(tx: Transaction, mine: Held, theirs: Accepted): Promise<void> {
  const chain = (await chainsOf(tx.sql, [mine.id])).get(mine.id) ?? [];
  const sent = chain.find(({ op }) => op === theirs.op);
  if (sent) return acknowledge(tx, [{ ...sent, seq: theirs.seq, issue: theirs.issue }]);

  const start = await ancestorOf(tx.sql, mine);
  const ancestor = hasTrait(mine.kind, 'untracked')
    ? start
    : [start, ...chain].findLast((version) => version && follows(theirs, version));
  await dropChains(tx.sql, [mine.id]);
  await adopt(tx, [theirs]);
  if (chain.some(({ refusal }) => refusal !== null)) tx.kinds.add('attention');
  // After a server restore several devices hold the lost version, and its author's settle the conflict.
  if (isErased(theirs) || follows(theirs, mine) || mine.author !== tx.options.memberId) return;
  await applyResolution(tx, mine, heldOf(theirs), resolutionOf(mine, theirs, ancestor ?? (await originalOf(tx, mine))));
  await noteLateEdit(tx, mine, theirs, ancestor ?? undefined);
}

/** Two corrections that were started apart were both made from the certificate that they correct. */
async function originalOf(tx: Transaction, mine: Held): Promise<Held | undefined> {
  const id = mine.kind === 'certificate' && (mine.payload.body as Certificate | null)?.corrects?.id;
  const original = id ? (await heldById(tx.sql, [id])).get(id) : undefined;
  return original && isShown(original) ? original : undefined;
}

export function resolutionOf(mine: Version, theirs: Version, ancestor: Version | null | undefined): Resolution {
  const [body, status] = [mine.payload.body, statusOf(theirs.kind, theirs.payload.body)];
  // The server has gone back to a version that this one was made from.
  if (follows(mine, theirs) && status !== 'issued') return { write: { body } };
  return resolveConflict(mine.kind, {
    mine: body,
    theirs: theirs.payload.body,
    ancestor: ancestor?.payload.body ?? null,
  });
}
