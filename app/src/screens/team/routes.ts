import type { ScreenMap } from '../../navigation/screenMap';

export type TeamParams = {
  Team: undefined;
  Approvals: undefined;
  Plan: undefined;
  RecoveryCode: undefined;
};

export const teamScreens: ScreenMap<TeamParams> = {};
