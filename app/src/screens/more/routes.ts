import type { ScreenMap } from '../../navigation/screenMap';

export type MoreParams = {
  More: undefined;
  CompanyDetails: undefined;
  Profile: undefined;
};

export const moreScreens: ScreenMap<MoreParams> = {};
