import type { ScreenMap } from '../../navigation/screenMap';

export type AccountParams = {
  Backup: undefined;
  Privacy: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenMap<AccountParams> = {};
