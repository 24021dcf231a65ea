import { accountScreens, type AccountParams } from '../screens/account/routes';
import { attentionScreens, type AttentionParams } from '../screens/shell/attentionRoutes';
import { certificateScreens, type CertificateParams } from '../screens/certificates/routes';
import { customerScreens, type CustomerParams } from '../screens/customers/routes';
import { documentScreens, type DocumentParams } from '../screens/documents/routes';
import { editorScreens, type EditorParams } from '../screens/certificates/editor/routes';
import { messageScreens, type MessageParams } from '../screens/messages/routes';
import { moreScreens, type MoreParams } from '../screens/shell/routes';
import { reminderScreens, type ReminderParams } from '../screens/reminders/routes';
import { scanScreens, type ScanParams } from '../screens/labels/routes';
import { stockScreens, type StockParams } from '../screens/stock/routes';
import { teamScreens, type TeamParams } from '../screens/team/routes';
import type { ScreenMap } from './screenMap';

type LoadedParams = AccountParams &
  AttentionParams &
  CertificateParams &
  CustomerParams &
  DocumentParams &
  EditorParams &
  MessageParams &
  MoreParams &
  ReminderParams &
  ScanParams &
  StockParams &
  TeamParams;

/** Params travel in the browser's address, so each is a string, or `ids`, a list of them. */
export type Params = LoadedParams & { Home: undefined };
export type RouteName = keyof Params;

export const screens: ScreenMap<LoadedParams> = {
  ...accountScreens,
  ...attentionScreens,
  ...certificateScreens,
  ...customerScreens,
  ...documentScreens,
  ...editorScreens,
  ...messageScreens,
  ...moreScreens,
  ...reminderScreens,
  ...scanScreens,
  ...stockScreens,
  ...teamScreens,
};
