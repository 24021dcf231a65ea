import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type CustomerParams = {
  Customers: undefined;
  Customer: { id: Id };
  Unit: { id: Id };
  Job: { id: Id };
};

export const customerScreens: ScreenMap<CustomerParams> = {};
