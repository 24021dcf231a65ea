import type { Id } from '@hvac/core/records/common';
import type { Reader } from '../types';

/** How many messages of the conversation `c` the member bound as `me.id` has not read. */
export const UNREAD = `(
  SELECT count(*) FROM messages m WHERE m.conversationId = c.id AND m.author <> me.id AND m.position > (
    SELECT coalesce(max(r.readToSeq), 0) FROM conversations twin
    JOIN readMarkers r ON r.conversationId = twin.id AND r.author = me.id WHERE twin.thread = c.thread))`;

export async function countUnread(reader: Reader, memberId: Id): Promise<number> {
  const [row] = await reader.query<{ unread: number }>(
    `SELECT total(${UNREAD}) AS unread FROM conversations c, (SELECT ? AS id) me`,
    [memberId],
  );
  return row?.unread ?? 0;
}
