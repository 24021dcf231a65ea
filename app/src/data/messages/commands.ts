import type { Id } from '@hvac/core/records/common';
import type { Message } from '@hvac/core/messages/records';
import { joined } from '@hvac/core/messages/reading';
import { same } from '@hvac/core/records/merging';
import { mediaIn } from '@hvac/core/records/payload';
import type { Client } from '../../sync/types';
import { IN_THREAD, markersIn } from './threads';

export const LONGEST_TEXT = 4000;

type Without<T, K extends keyof T> = T extends unknown ? Omit<T, K> : never;

export type MessageContent = Without<Message, 'conversationId' | 'sentAt'>;

/** The existing chat with that colleague, or else a new one. */
export function openDirectChat({ records, memberId, newId }: Client, colleagueId: Id): Promise<Id> {
  const memberIds = [memberId, colleagueId].sort();
  return records.transaction(async (writer) => {
    const [known] = await writer.query<{ id: Id }>('SELECT id FROM conversations WHERE thread = ?', [memberIds.join()]);
    if (known) return known.id;
    const id = newId();
    await writer.put('conversation', id, { memberIds, title: '', isGroup: false });
    return id;
  });
}

export async function createGroup(
  { records, memberId, newId }: Client,
  title: string,
  colleagueIds: readonly Id[],
): Promise<Id> {
  const id = newId();
  await records.put('conversation', id, {
    memberIds: [...new Set([memberId, ...colleagueIds])],
    title: title.trim(),
    isGroup: true,
  });
  return id;
}

export async function sendMessage(
  { records, newId, clock }: Client,
  conversationId: Id,
  content: MessageContent,
): Promise<void> {
  if (content.type === 'text' && content.text.length > LONGEST_TEXT) {
    throw new Error(
      `A message holds up to ${LONGEST_TEXT.toLocaleString('en-GB')} characters. Send this one in parts.`,
    );
  }
  await records.put('message', newId(), { ...content, conversationId, sentAt: clock.now().toISOString() });
}

/** Marks those of the messages whose file, if they have one, is on this device. Any that they pass stay unread. */
export async function markRead(client: Client, conversationId: Id, messageIds: readonly Id[]): Promise<void> {
  const { records, media, sync, memberId, newId } = client;
  // The marker would pass earlier messages that a new device has yet to fetch.
  if (sync.status.getState().fetched !== null) return;
  const [shown, read]: [number[], number[]] = [[], []];
  for (const { seq, body } of await records.getMany('message', messageIds)) {
    if (seq === null) continue;
    shown.push(seq);
    if ((await Promise.all(mediaIn(body).map((file) => media.isOnDevice(file)))).every(Boolean)) read.push(seq);
  }
  await records.transaction(async (writer) => {
    const own = (await markersIn(writer, conversationId)).filter(({ author }) => author === memberId);
    const before = joined(own.map(({ body }) => body));
    const readToSeq = Math.max(before.readToSeq, ...shown);
    const passed = await writer.query<{ position: number }>(
      `SELECT position FROM messages WHERE conversationId ${IN_THREAD} AND author <> ? AND position > ? AND position <= ?`,
      [conversationId, memberId, before.readToSeq, readToSeq],
    );
    const skipped = [...before.skipped, ...passed.map(({ position }) => position)].filter((seq) => !read.includes(seq));
    if (same(before, { readToSeq, skipped })) return;
    const id = own.find(({ body }) => body.conversationId === conversationId)?.id ?? newId();
    await writer.put('readMarker', id, { conversationId, readToSeq, skipped });
  });
}

/** A refused conversation holds back its messages, so it goes again too. */
export async function retryMessage({ attention }: Client, messageId: Id, conversationId: Id): Promise<void> {
  if ((await attention.refusals()).has(conversationId)) await attention.retry(conversationId);
  await attention.retry(messageId);
}
