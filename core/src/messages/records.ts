import * as z from 'zod/mini';
import { imageRef, mediaRef } from '../records/common';
import { flag, group, id, instant, number, text, withDefault } from '../records/fields';

export const conversation = group({ memberIds: z.array(id), title: text, isGroup: flag });
export type Conversation = z.infer<typeof conversation>;

const sent = { conversationId: id, sentAt: instant };

export const message = z.discriminatedUnion('type', [
  group({ ...sent, type: z.literal('text'), text }),
  group({ ...sent, type: z.literal('photo'), image: imageRef }),
  group({ ...sent, type: z.literal('voice'), audio: mediaRef, durationS: withDefault(number, 0) }),
]);
export type Message = z.infer<typeof message>;

/** How far one member has read one conversation. */
export const readMarker = group({
  conversationId: id,
  readToSeq: number,
  /** Earlier messages that have not been on screen, or not with their file. */
  skipped: z.optional(z.array(number)),
});
export type ReadMarker = z.infer<typeof readMarker>;
