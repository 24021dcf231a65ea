import type { ScreenMap } from '../../navigation/screenMap';

export type MoreParams = {
  More: undefined;
  CompanyDetails: undefined;
  Profile: undefined;
};

export const moreScreens: ScreenMap<MoreParams> = {
  More: () => import('./MoreScreen'),
  CompanyDetails: () => import('../team/CompanyDetailsScreen'),
  Profile: () => import('../team/ProfileScreen'),
};
