import { nameOfRecord } from '@hvac/core/records/describe';
import type { AttentionItem } from '../data/attention';
import { getClient } from './client';
import { confirm, toast } from './feedback';
import { useLive, type Live } from './live';

export type NamedItem = AttentionItem & {
  /** Null when the device shows no such record. */
  name: string | null;
};

export function useAttention(): Live<NamedItem[]> {
  return useLive(['attention'], async ({ attention, records }) => {
    const items = await attention.list();
    const names = new Map<string, string>();
    for (const kind of new Set(items.map((item) => item.kind))) {
      const ids = items.filter((item) => item.kind === kind).map(({ recordId }) => recordId);
      for (const { id, body } of await records.getMany(kind, ids)) names.set(id, nameOfRecord(kind, body));
    }
    return items.map((item) => ({ ...item, name: names.get(item.recordId) ?? null }));
  });
}

export function dismissItem({ id }: AttentionItem): Promise<void> {
  return getClient().attention.dismiss(id);
}

export async function retryItem({ recordId }: AttentionItem): Promise<void> {
  const { attention, sync } = getClient();
  await attention.retry(recordId);
  if (!(await sync.run())) toast('It will be sent when the server can be reached.', 'info');
  else if ((await attention.refusals()).has(recordId)) toast('The server refused it again.', 'danger');
  else toast('Sent');
}

export async function discardItem({ kind, recordId }: AttentionItem): Promise<void> {
  const message =
    kind === 'certificate'
      ? "The certificate goes back to the server's version. Anything that you entered since is kept as a new draft."
      : 'What you changed on this device is removed. This cannot be undone.';
  if (await confirm({ title: 'Undo this change?', message, label: 'Undo change', danger: true })) {
    await getClient().attention.discard(recordId);
  }
}

export async function takeOtherValue(item: AttentionItem & { reason: 'clash' }): Promise<void> {
  await getClient().records.patch(item.kind, item.recordId, { [item.field]: item.other });
  await dismissItem(item);
}

export async function syncNow(): Promise<void> {
  const { sync } = getClient();
  if (!(await sync.run())) toast(sync.status.getState().problem ?? "Can't reach the server, try again", 'danger');
}
