import { KINDS } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import { nameOfRecord } from '@hvac/core/records/describe';
import type { Bodies, Kind } from '@hvac/core/records/kinds';
import type { AttentionItem } from '../data/attention';
import { getClient } from './client';
import { confirm, toast } from './feedback';
import { useLive, type Live } from './live';

export type NamedItem = AttentionItem & {
  /** Null when the device shows no such record. */
  name: string | null;
  /** For a clash, what its field holds now. */
  now?: unknown;
};

export function useAttention(): Live<NamedItem[]> {
  return useLive(['attention', ...KINDS], async ({ attention, records }) => {
    const items = await attention.list();
    const bodies = new Map<Id, Bodies[Kind]>();
    for (const kind of new Set(items.map((item) => item.kind))) {
      const ids = items.filter((item) => item.kind === kind).map(({ recordId }) => recordId);
      for (const { id, body } of await records.getMany(kind, ids)) bodies.set(id, body);
    }
    return items.map((item) => {
      const body = bodies.get(item.recordId);
      const now = body && item.reason === 'clash' ? body[item.field as keyof typeof body] : undefined;
      return { ...item, name: body ? nameOfRecord(item.kind, body) : null, now };
    });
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

export function takeOtherValue(item: AttentionItem & { reason: 'clash' }): Promise<void> {
  return getClient().attention.takeOther(item);
}

export async function syncNow(): Promise<void> {
  const { sync } = getClient();
  if (!(await sync.run())) toast(sync.status.getState().problem ?? "Can't reach the server, try again", 'danger');
}
