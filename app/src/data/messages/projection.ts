import { deleteRows, insertRows } from '../rows';
import type { Projection } from '../types';

/** Past any `seq`, so that what is still on its way sorts last, in the order that it was written. */
const UNSENT = 2 ** 52;

export const messagesProjection: Projection = {
  name: 'messages',
  version: 1,
  kinds: ['conversation', 'message', 'readMarker'],
  tables: ['conversations', 'messages', 'readMarkers'],
  schema: `
    CREATE TABLE conversations (id TEXT PRIMARY KEY, thread TEXT NOT NULL, isGroup INTEGER NOT NULL, position INTEGER NOT NULL);
    CREATE INDEX conversations_by_thread ON conversations (thread);
    CREATE TABLE messages (id TEXT PRIMARY KEY, conversationId TEXT NOT NULL, author TEXT NOT NULL, position INTEGER NOT NULL);
    CREATE INDEX messages_in_order ON messages (conversationId, position, author);
    CREATE TABLE readMarkers (id TEXT PRIMARY KEY, conversationId TEXT NOT NULL, author TEXT NOT NULL, readToSeq INTEGER NOT NULL);
    CREATE INDEX readMarkers_by_reader ON readMarkers (conversationId, author)`,

  async apply(sql, written, removed) {
    // Only a refused record that its writer gives up is ever removed.
    for (const table of this.tables)
      await deleteRows(
        sql,
        table,
        'id',
        removed.map(({ id }) => id),
      );
    const conversations = written.flatMap(({ kind, id, seq, body }) => {
      if (kind !== 'conversation') return [];
      // Two people who each start their direct chat offline make two conversations, which show as one thread.
      const thread = body.isGroup ? id : [...body.memberIds].sort().join();
      return { id, thread, isGroup: Number(body.isGroup), position: seq ?? UNSENT };
    });
    const messages = written.flatMap(({ kind, id, author, seq, body }) =>
      kind === 'message'
        ? { id, conversationId: body.conversationId, author, position: seq ?? UNSENT + Date.parse(body.sentAt) }
        : [],
    );
    const markers = written.flatMap(({ kind, id, author, body }) =>
      kind === 'readMarker' ? { id, conversationId: body.conversationId, author, readToSeq: body.readToSeq } : [],
    );
    await insertRows(sql, 'conversations', conversations);
    await insertRows(sql, 'messages', messages);
    await insertRows(sql, 'readMarkers', markers);
  },
};
