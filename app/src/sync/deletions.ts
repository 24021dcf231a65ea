import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import { linksOf, statusOf } from '@hvac/core/records/links';
import { ancestorOf } from '../data/outbox';
import { createReader } from '../data/reader';
import { linesHeldElsewhere } from '../data/stock/ledger';
import type { Transaction } from '../data/transaction';
import { selectHeld, type Held, type Version } from '../data/versions';
import { heldOf, type Accepted } from './accept';
import { keepAsDraft, writeOver } from './resolve';

/* Deletions that would not have been made by someone who could see what another device had done. */

const REFERABLE: readonly Kind[] = ['customer', 'site', 'unit'];

/** Each of this device's unsent deletions, with the server's version beneath it. */
async function unsentDeletions({ sql }: Transaction): Promise<{ deletion: Held; before: Version }[]> {
  const found = [];
  for (const deletion of await selectHeld(sql, 'r.id IN (SELECT id FROM ancestors) AND r.deleted', [])) {
    const before = await ancestorOf(sql, deletion);
    if (before?.payload.body) found.push({ deletion, before });
  }
  return found;
}

function revive(tx: Transaction, deletion: Held, { kind, id, payload }: Version): Promise<void> {
  return writeOver(tx, deletion, tx.compose(kind, id, payload.body, deletion.payload.edits));
}

async function reviveOwn(tx: Transaction, certificates: readonly Accepted[]): Promise<void> {
  const deletions = (await unsentDeletions(tx)).filter(({ deletion }) => REFERABLE.includes(deletion.kind));
  if (deletions.length === 0) return;
  const linked = new Set(certificates.flatMap(({ kind, payload }) => linksOf(kind, payload.body)));
  for (const { deletion, before } of deletions) if (linked.has(deletion.id)) await revive(tx, deletion, before);
}

/** A deletion does not stand against a certificate that is submitted, or that its deleter could not have seen. */
async function reviveTheirs(tx: Transaction, held: Held, tombstone: Accepted): Promise<void> {
  const referring = await selectHeld(
    tx.sql,
    'r.id IN (SELECT id FROM records WHERE links IS NOT NULL AND instr(links, ?))',
    [held.id],
  );
  const needed = referring.some(
    ({ kind, payload, unsent, seq }) =>
      unsent || (seq ?? 0) > tombstone.seq || statusOf(kind, payload.body) !== 'draft',
  );
  if (needed) await revive(tx, heldOf(tombstone), held);
}

function gasDrawnBy({ kind, payload }: Version): Id[] {
  const lines = kind === 'certificate' ? (payload.body as Certificate).gasLines : [];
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

/** `arrived` have just been stored in place of those in `replaced`. */
export async function reviewDeletions(
  tx: Transaction,
  arrived: readonly Accepted[],
  replaced: ReadonlyMap<Id, Held>,
): Promise<void> {
  const certificates = arrived.filter(({ kind }) => kind === 'certificate');
  if (certificates.length > 0) await reviveOwn(tx, certificates);
  for (const theirs of arrived) {
    const held = replaced.get(theirs.id);
    if (!held?.payload.body || theirs.payload.body) continue;
    await (REFERABLE.includes(held.kind) ? reviveTheirs(tx, held, theirs) : keepUnaskedGas(tx, held));
  }
}
