import type { ScreenMap } from '../../navigation/screenMap';
import type * as Screens from './screens';

export type AccountParams = {
  Backup: undefined;
  Privacy: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

/** One chunk for the four, or what they share would be hoisted into start-up. */
function load(name: keyof typeof Screens): ScreenMap<AccountParams>['Backup'] {
  return async () => ({ default: (await import('./screens'))[name] });
}

export const accountScreens: ScreenMap<AccountParams> = {
  Backup: load('BackupScreen'),
  Privacy: load('PrivacyScreen'),
  Devices: load('DevicesScreen'),
  DeleteAccount: load('DeleteAccountScreen'),
};
