import type { Id } from '@hvac/core/records/common';
import type { Message } from '@hvac/core/messages/records';
import type { Client } from '../../sync/types';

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

/** Moves this member's marker, never backwards. */
export function markRead({ records, memberId, newId }: Client, conversationId: Id, readToSeq: number): Promise<void> {
  return records.transaction(async (writer) => {
    const [marker] = await writer.query<{ id: Id; readToSeq: number }>(
      'SELECT id, readToSeq FROM readMarkers WHERE conversationId = ? AND author = ? ORDER BY readToSeq DESC',
      [conversationId, memberId],
    );
    if (readToSeq > (marker?.readToSeq ?? 0))
      await writer.put('readMarker', marker?.id ?? newId(), { conversationId, readToSeq });
  });
}

/** A refused conversation holds back its messages, so it goes again too. */
export async function retryMessage({ attention }: Client, messageId: Id, conversationId: Id): Promise<void> {
  if ((await attention.refusals()).has(conversationId)) await attention.retry(conversationId);
  await attention.retry(messageId);
}
