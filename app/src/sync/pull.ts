import type { PullReply } from '@hvac/core/protocol/records';
import { readCursor, type Cursor } from '@hvac/core/protocol/wire';
import { call } from '../api/client';
import { SETTINGS, type Context } from './context';
import { createReader } from '../data/reader';
import { receive } from './receive';
import { resendAll } from './resend';

export function epochOf(cursor: Cursor | null): number | null {
  return cursor === null ? null : readCursor(cursor).epoch;
}

function fetchPage({ api }: Context, since: Cursor | null): Promise<PullReply> {
  const page = call(api, 'GET /sync/pull', { query: { since: since ?? undefined } });
  // A page fetched ahead is abandoned if the one before it cannot be stored.
  page.catch(() => undefined);
  return page;
}

export async function pull(context: Context): Promise<void> {
  let page = await fetchPage(context, context.cursor);
  await context.standing.save(page.standing);

  const isNewEpoch = (epochOf(context.cursor) ?? 1) !== epochOf(page.cursor);
  // Nothing may be sealed with a key that the server has lost.
  if (isNewEpoch) await context.keys.catchUp();
  const restored = isNewEpoch && context.cursor !== null;
  if (restored || (await context.store.read((sql) => createReader(sql).setting(SETTINGS.resend)))) {
    await resendAll(context);
    page = await fetchPage(context, null);
    context.resentThrough = 0;
  }

  while (page.more) {
    const next = fetchPage(context, page.cursor);
    await receive(context, page.records, page.cursor);
    page = await next;
    // Restored between two pages: what the device has must go back before it takes any more.
    if (epochOf(page.cursor) !== epochOf(context.cursor)) return pull(context);
  }
  await receive(context, page.records, page.cursor);
}
