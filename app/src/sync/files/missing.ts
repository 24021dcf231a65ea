import { LIMITS } from '@hvac/core/protocol/limits';
import type { Id } from '@hvac/core/records/common';
import { call, type Api } from '../../api/client';

/** An id's size in a request. */
const ID_BYTES = 38;

/** As many ids as the link would carry in a few seconds. */
export const idsAtOnce = (api: Api): number => Math.min(LIMITS.mediaIds, Math.ceil(api.link.fit('up') / ID_BYTES));

export async function missingOnServer(api: Api, ids: readonly Id[]): Promise<Id[]> {
  const missing: Id[] = [];
  for (let start = 0; start < ids.length;) {
    const body = { ids: ids.slice(start, start + idsAtOnce(api)) };
    missing.push(...(await call(api, 'POST /media/missing', { body })).ids);
    start += body.ids.length;
  }
  return missing;
}
