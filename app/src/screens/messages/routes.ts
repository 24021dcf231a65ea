import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type MessageParams = {
  Messages: undefined;
  Thread: { id: Id };
  NewChat: undefined;
  NewGroup: undefined;
};

export const messageScreens: ScreenMap<MessageParams> = {
  Messages: () => import('./MessagesScreen'),
  Thread: () => import('./ThreadScreen'),
  NewChat: () => import('./NewChatScreen'),
  NewGroup: () => import('./NewGroupScreen'),
};
