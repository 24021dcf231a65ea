import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { hasRead as covers } from '@hvac/core/messages/reading';
import type { Message } from '@hvac/core/messages/records';
import { mediaIn } from '@hvac/core/records/payload';
import type { Client } from '../../sync/types';
import type { Reader } from '../types';
import { colleagueOf, listColleagues, type Colleague } from './colleagues';
import { UNREAD } from './unread';

export interface Chat {
  id: Id;
  title: string;
  isGroup: boolean;
  others: Colleague[];
}

export interface ChatRow extends Chat {
  unread: number;
  last: Stored<'message'> | null;
}

export type Delivery = 'queued' | 'failed' | 'sent' | 'read';

export interface ThreadMessage {
  id: Id;
  body: Message;
  /** Null for the member's own. */
  from: Colleague | null;
  /** Only for the member's own. */
  delivery: Delivery | null;
  /** Someone else's, which this member has yet to see. */
  unread: boolean;
  readBy: number;
  refusal: string | null;
}

export interface Thread extends Chat {
  /** The newest first. */
  messages: ThreadMessage[];
}

/** The conversations that show as one thread with the conversation bound here. */
export const IN_THREAD =
  'IN (SELECT id FROM conversations WHERE thread = (SELECT thread FROM conversations WHERE id = ?))';

export async function markersIn(reader: Reader, conversationId: Id): Promise<Stored<'readMarker'>[]> {
  const rows = await reader.query<{ id: Id }>(`SELECT id FROM readMarkers WHERE conversationId ${IN_THREAD}`, [
    conversationId,
  ]);
  return reader.getMany(
    'readMarker',
    rows.map(({ id }) => id),
  );
}

function chatOf({ id, body }: Stored<'conversation'>, colleagues: readonly Colleague[], memberId: Id): Chat {
  const others = body.memberIds.filter((each) => each !== memberId).map((each) => colleagueOf(colleagues, each));
  // A chat is titled by who can read it, unless it is a named group.
  const title = (body.isGroup && body.title) || others.map(({ name }) => name).join(', ');
  return { id, title, isGroup: body.isGroup, others };
}

/** The latest first. A direct chat appears with its first message. */
export async function listChats({ records, memberId }: Client): Promise<ChatRow[]> {
  const rows = await records.query<{ id: Id; lastId: Id | null; unread: number }>(
    `SELECT c.id, last.id AS lastId, max(coalesce(last.position, c.position * c.isGroup)) AS latest, total(${UNREAD}) AS unread
       FROM (SELECT ? AS id) me, conversations c LEFT JOIN messages last ON last.id =
         (SELECT id FROM messages WHERE conversationId = c.id ORDER BY position DESC LIMIT 1)
      GROUP BY c.thread HAVING latest > 0 ORDER BY latest DESC`,
    [memberId],
  );
  const [conversations, lasts, colleagues] = await Promise.all([
    records.getMany(
      'conversation',
      rows.map(({ id }) => id),
    ),
    records.getMany(
      'message',
      rows.flatMap(({ lastId }) => lastId ?? []),
    ),
    listColleagues(records, memberId),
  ]);
  const lastById = new Map(lasts.map((message) => [message.id, message]));
  return conversations.map((conversation, index) => ({
    ...chatOf(conversation, colleagues, memberId),
    unread: rows[index]?.unread ?? 0,
    last: lastById.get(rows[index]?.lastId ?? '') ?? null,
  }));
}

export async function readThread(
  { records, memberId, attention, media }: Client,
  id: Id,
  limit: number,
): Promise<Thread | null> {
  const [conversation, colleagues, rows, markers, refusals] = await Promise.all([
    records.get('conversation', id),
    listColleagues(records, memberId),
    records.query<{ id: Id }>(
      `SELECT id FROM messages WHERE conversationId ${IN_THREAD} ORDER BY position DESC LIMIT ?`,
      [id, limit],
    ),
    markersIn(records, id),
    attention.refusals(),
  ]);
  if (!conversation) return null;
  const chat = chatOf(conversation, colleagues, memberId);
  const stored = await records.getMany(
    'message',
    rows.map((row) => row.id),
  );
  const uploading = new Set(await media.unsent(stored.flatMap(({ body }) => mediaIn(body))));
  const hasRead = (reader: Id, seq: number | null): boolean =>
    seq !== null && markers.some((marker) => marker.author === reader && covers(marker.body, seq));

  function deliveryOf({ id: messageId, unsent, seq, body }: Stored<'message'>): Delivery {
    if (unsent) return refusals.has(messageId) ? 'failed' : 'queued';
    if (mediaIn(body).some((file) => uploading.has(file))) return 'queued';
    const readers = chat.others.filter((other) => hasRead(other.id, seq));
    return readers.length > 0 && chat.others.every((other) => other.hasLeft || readers.includes(other))
      ? 'read'
      : 'sent';
  }

  const messages = stored.map((message) => ({
    id: message.id,
    body: message.body,
    from: message.author === memberId ? null : colleagueOf(colleagues, message.author),
    delivery: message.author === memberId ? deliveryOf(message) : null,
    unread: message.author !== memberId && !hasRead(memberId, message.seq),
    readBy: chat.others.filter((other) => hasRead(other.id, message.seq)).length,
    refusal: refusals.get(message.id) ?? null,
  }));
  return { ...chat, messages };
}
