import { formatUkTime } from '../dates/ukTime';
import { timeCell } from '../records/cells';
import type { Id } from '../records/common';
import { defineKind, itsAuthor, type Lookup } from '../records/definition';
import { firstStands, same } from '../records/merging';
import { memberName } from '../team/kinds';
import { joined } from './reading';
import { conversation, message, readMarker } from './records';

export const conversationKind = defineKind({
  kind: 'conversation',
  schema: conversation,
  version: 1,
  upgrades: {},
  parent: null,
  label: 'Conversation',
  name: ({ title }) => [title],
  merge: firstStands,
  traits: ['chat', 'neverDeleted'],
  concerns: () => true,
  table: null,
});

export function conversationName(lookup: Lookup, id: Id): string {
  const chat = lookup.body(conversationKind, id);
  const names = chat?.memberIds.flatMap((member) => memberName(lookup, member) ?? []);
  return chat?.title || names?.join(', ') || 'Chat';
}

export const messageKind = defineKind({
  kind: 'message',
  schema: message,
  version: 1,
  upgrades: {},
  parent: { field: 'conversationId', of: conversationKind },
  label: 'Message',
  name: (body) => (body.type === 'text' ? [body.text] : []),
  merge: firstStands,
  traits: ['chat', 'erasable', 'appendOnly', 'authorOnly'],
  concerns: itsAuthor,
  attachment: (body, lookup) =>
    body.type === 'text'
      ? null
      : {
          file: body.type === 'photo' ? body.image : body.audio,
          path: [['Messages'], ['Chat', conversationName(lookup, body.conversationId), formatUkTime(body.sentAt)]],
        },
  table: {
    name: 'Messages',
    row: ({ id, body, author }, lookup) => ({
      Conversation: conversationName(lookup, body.conversationId),
      Time: timeCell(body.sentAt),
      From: memberName(lookup, author),
      Text: body.type === 'text' ? body.text : null,
      File: lookup.pathOf(id),
    }),
  },
});

/** It changes at every launch, and whatever either of two has read is read. */
export const readMarkerKind = defineKind({
  kind: 'readMarker',
  schema: readMarker,
  version: 2,
  upgrades: {},
  parent: { field: 'conversationId', of: conversationKind },
  label: 'Read receipt',
  name: () => [],
  merge({ mine, theirs }) {
    const reach = joined(theirs ? [mine, theirs] : [mine]);
    return theirs && same(reach, joined([theirs])) ? {} : { write: { body: { ...mine, ...reach } } };
  },
  traits: ['chat', 'erasable', 'authorOnly', 'afterTrial', 'untracked', 'noHistory'],
  concerns: itsAuthor,
  table: null,
});

export const messageKinds = [conversationKind, messageKind, readMarkerKind];
