import type { Id, ImageRef, Instant, MediaRef } from '../records/common';

export interface Conversation {
  memberIds: Id[];
  title: string;
  isGroup: boolean;
}

export type Message = { conversationId: Id; sentAt: Instant } & (
  | { type: 'text'; text: string }
  | { type: 'photo'; image: ImageRef }
  | { type: 'voice'; audio: MediaRef; durationS: number }
);

/** How far one member has read one conversation. */
export interface ReadMarker {
  conversationId: Id;
  readToSeq: number;
}
