import type { Certificate } from '@hvac/core/certificates/records';
import { sameContent } from '@hvac/core/certificates/merge';
import { statusOf } from '@hvac/core/records/links';
import type { Id } from '@hvac/core/records/common';
import { same } from '@hvac/core/records/merging';
import { listAttention, removeNote, setRefusal, type Attention } from '../data/attention';
import { UpdateNeeded } from '../data/errors';
import { chainsOf, dropChains } from '../data/outbox';
import type { Queue } from '../data/queue';
import { deleteRows } from '../data/rows';
import type { Transaction } from '../data/transaction';
import type { Records } from '../data/types';
import { heldById, needsUpdate, type Held } from '../data/versions';
import { heldOf } from './accept';
import type { Context } from './context';
import { retrySetAside } from './receive';
import { acceptedVersion } from './resend';
import { keepAsDraft } from './resolve';

export function createAttention(context: Context, records: Records, rounds: Queue): Attention {
  const { store } = context;

  const withRefused = (id: Id, work: (tx: Transaction, held: Held) => Promise<void>): Promise<void> =>
    store.write('local', async (tx) => {
      const held = (await heldById(tx.sql, [id])).get(id);
      const chain = (await chainsOf(tx.sql, [id])).get(id);
      if (held && chain?.some(({ refusal }) => refusal !== null)) await work(tx, held);
    });

  const dismiss = (id: string): Promise<void> => store.write('local', (tx) => removeNote(tx, id));

  return {
    list: () => store.read(listAttention),

    async refusals() {
      const rows = await store.read((sql) =>
        sql.all<{ id: Id; refusal: string }>('SELECT id, refusal FROM outbox WHERE refusal IS NOT NULL'),
      );
      return new Map(rows.map(({ id, refusal }) => [id, refusal]));
    },

    retry: (id) => withRefused(id, (tx, held) => setRefusal(tx, held, null)),

    async discard(id) {
      await withRefused(id, undo);
      rounds(() => retrySetAside(context)).catch(() => undefined);
    },

    async takeOther({ id, kind, recordId, field, kept, other }) {
      await records.transaction(async (writer) => {
        const body = (await writer.get(kind, recordId))?.body;
        if (body && !same(body[field as keyof typeof body], kept)) {
          throw new Error('This has been changed again since, so it was left as it is.');
        }
        await writer.patch(kind, recordId, { [field]: other });
      });
      await dismiss(id);
    },

    dismiss,
  };
}

/** Returns to the server's version. A certificate's content is kept as a draft if it differs. */
export async function undo(tx: Transaction, held: Held): Promise<void> {
  // It came from a later release's backup, and could not be kept as a draft.
  if (needsUpdate(held)) throw new UpdateNeeded();
  const accepted = await acceptedVersion(tx.sql, held);
  await dropChains(tx.sql, [held.id]);
  tx.kinds.add('attention');
  if (accepted) await tx.show([heldOf(accepted)]);
  else {
    await deleteRows(tx.sql, 'records', 'id', [held.id]);
    await tx.announce([{ ...held, payload: { ...held.payload, body: null } }]);
  }
  if (statusOf(held.kind, held.payload.body) === null) return;
  const [mine, theirs] = [held.payload.body as Certificate, accepted?.payload.body as Certificate | null | undefined];
  if (!theirs || !accepted?.readable || !sameContent(mine, theirs)) await keepAsDraft(tx, held);
}
