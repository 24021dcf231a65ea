import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { ancestorOf } from '../data/outbox';
import { createReader } from '../data/reader';
import { linesHeldElsewhere } from '../data/stock/ledger';
import type { Transaction } from '../data/transaction';
import { heldById, selectHeld, type Held, type Version } from '../data/versions';
import { heldOf, type Accepted } from './accept';
import { keepAsDraft, writeOver } from './resolve';
import { isReferable, referencesOf, reviveNeeded, type Deletion } from './revival';

/* Deletions that would not have been made by someone who could see what another device had done. */

/** Each of this device's unsent deletions, with the server's version beneath it. */
async function unsentDeletions({ sql }: Transaction): Promise<Deletion[]> {
  const found = [];
  for (const deletion of await selectHeld(sql, 'r.id IN (SELECT id FROM ancestors) AND r.deleted', [])) {
    const before = await ancestorOf(sql, deletion);
    if (before?.payload.body) found.push({ deletion, before });
  }
  return found;
}

function gasDrawnBy({ kind, payload, readable }: Version): Id[] {
  const lines = kind === 'certificate' && readable ? (payload.body as Certificate).gasLines : [];
  return lines.filter(({ cylinderId, grams }) => cylinderId !== null && Boolean(grams)).map(({ id }) => id);
}

/** Two devices each discarded a copy of one draft, so neither asked about its gas. As a draft again, it will. */
async function keepUnaskedGas(tx: Transaction, discarded: Held): Promise<void> {
  const drawn = gasDrawnBy(discarded);
  if (drawn.length === 0) return;
  const shared = (await unsentDeletions(tx))
    .flatMap(({ before }) => gasDrawnBy(before))
    .filter((id) => drawn.includes(id));
  const counted = await linesHeldElsewhere(createReader(tx.sql), discarded.id, shared);
  if (shared.some((id) => !counted.has(id))) await keepAsDraft(tx, discarded);
}

/** Where another device's version has taken a deletion's place, what the deletion kept still holds. */
export async function heedDeletions(tx: Transaction, replaced: ReadonlyMap<Id, Held>): Promise<void> {
  for (const deletion of replaced.values()) {
    if (!deletion.payload.remains) continue;
    for (const held of (await heldById(tx.sql, [deletion.id])).values()) {
      const version = tx.heeding(deletion, held);
      if (version !== held) await writeOver(tx, held, version);
    }
  }
}

/** `arrived` have just been stored in place of those in `replaced`. */
export async function reviewDeletions(
  tx: Transaction,
  arrived: readonly Accepted[],
  replaced: ReadonlyMap<Id, Held>,
): Promise<void> {
  const own = arrived.some((version) => referencesOf(version).length > 0) ? await unsentDeletions(tx) : [];
  const theirs = arrived.flatMap((tombstone): { deletion: Held; before: Held }[] => {
    const before = replaced.get(tombstone.id);
    return before?.payload.body && !tombstone.payload.body ? [{ deletion: heldOf(tombstone), before }] : [];
  });
  const deletions = [...own, ...theirs].filter(({ before }) => isReferable(before));
  await reviveNeeded(tx, deletions, new Set(arrived.map(({ id }) => id)));
  for (const { before } of theirs) await keepUnaskedGas(tx, before);
}
