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
  Approvals: () => import('./ApprovalsScreen'),
  Plan: () => import('./PlanScreen'),
  Numbering: () => import('./NumberingScreen'),
  RecoveryCode: () => import('./RecoveryCodeScreen'),
  ConfirmCompany: () => import('./ConfirmCompanyScreen'),
};
