import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { lessErased } from './erasure';
import { untouchedDraft } from './started';

/** What the editor opens. Erased details leave a draft now, so that whatever is then typed counts as new. */
export async function openDraft({ records }: Client, id: Id): Promise<Certificate | null> {
  const body = (await records.get('certificate', id))?.body ?? (await untouchedDraft(records, id));
  if (body?.status !== 'draft' || (await lessErased(records, body)) === body) return body;
  return records.transaction(
    async (writer) => {
      const stored = (await writer.get('certificate', id))?.body;
      if (stored && stored.status !== 'draft') return stored;
      const draft = await lessErased(writer, stored ?? body);
      if (stored) await writer.put('certificate', id, draft);
      return draft;
    },
    { afterTrial: true },
  );
}
