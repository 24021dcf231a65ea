import type { ScreenMap } from '../../navigation/screenMap';

export type TeamParams = {
  Team: undefined;
  Approvals: undefined;
  Plan: undefined;
  Numbering: undefined;
  RecoveryCode: undefined;
  ConfirmCompany: undefined;
};

export const teamScreens: ScreenMap<TeamParams> = {
  Team: () => import('./TeamScreen'),
  Approvals: () => import('../certificates/ApprovalsScreen'),
  Plan: () => import('./PlanScreen'),
  Numbering: () => import('./NumberingScreen'),
  RecoveryCode: () => import('../account/RecoveryCodeScreen'),
  ConfirmCompany: () => import('./ConfirmCompanyScreen'),
};
