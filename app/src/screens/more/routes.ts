import type { ScreenMap } from '../../navigation/screenMap';

export type MoreParams = {
  More: undefined;
  CompanyDetails: undefined;
  Profile: undefined;
};

export const moreScreens: ScreenMap<MoreParams> = {
  More: () => import('./MoreScreen'),
  CompanyDetails: () => import('./CompanyDetailsScreen'),
  Profile: () => import('./ProfileScreen'),
};
