import type { Certificate } from '@hvac/core/certificates/records';
import { awaitingApproval } from '@hvac/core/certificates/approvalQueue';
import { statusOf } from '@hvac/core/records/links';
import { addNote } from '../data/attention';
import { dropChains, selectEntries, type Entry } from '../data/outbox';
import type { Transaction } from '../data/transaction';
import { heldById, needsUpdate, type Version } from '../data/versions';
import { heldOf } from './accept';
import { undo } from './attention';
import type { Context } from './context';
import { acceptedVersion } from './resend';
import { writeOver } from './resolve';

/** The first entry of each refused certificate's chain, which is the one that the server judged. */
const REFUSED = `position IN (SELECT min(position) FROM outbox WHERE refusal IS NOT NULL AND kind = 'certificate' GROUP BY id)`;

const statusIn = (version: Version | null): string | null => version && statusOf(version.kind, version.payload.body);

async function withdraw(tx: Transaction, entry: Entry): Promise<void> {
  const held = (await heldById(tx.sql, [entry.id])).get(entry.id);
  if (!held || needsUpdate(held)) return;
  const accepted = await acceptedVersion(tx.sql, held);
  if (statusIn(accepted) === 'pending') await undo(tx, held);
  else if (statusIn(held) === 'issued') {
    // It was issued with no approval, as a sole master's is, so the queue has yet to see it.
    const body = awaitingApproval(held.payload.body as Certificate);
    await dropChains(tx.sql, [held.id]);
    const version = tx.compose('certificate', held.id, body, held.payload.edits);
    await writeOver(tx, accepted ? heldOf(accepted) : undefined, version);
  } else return;
  await addNote(tx, held, { reason: 'notMaster' });
}

/**
 * A master who was made an engineer while offline has decisions that the server will never take. Once it has refused
 * them, their certificates go back to the approval queue. Says whether there were any.
 */
export async function withdrawDecisions({ store, standing }: Context): Promise<boolean> {
  if (standing.getState().role === 'master') return false;
  const isDecision = (entry: Entry): boolean => ['issued', 'rejected'].includes(statusIn(entry) ?? '');
  if (!(await store.read((sql) => selectEntries(sql, REFUSED, []))).some(isDecision)) return false;
  return store.write('server', async (tx) => {
    for (const entry of (await selectEntries(tx.sql, REFUSED, [])).filter(isDecision)) await withdraw(tx, entry);
    return tx.ids.size > 0;
  });
}
