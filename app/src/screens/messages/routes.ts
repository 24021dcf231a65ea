import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type MessageParams = {
  Messages: undefined;
  Thread: { id: Id };
};

export const messageScreens: ScreenMap<MessageParams> = {};
