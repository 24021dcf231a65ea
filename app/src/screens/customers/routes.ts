import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type CustomerParams = {
  Customers: undefined;
  Customer: { id: Id };
  Unit: { id: Id };
  NewUnit: { siteId: Id };
  EditUnit: { id: Id };
  Job: { id: Id };
};

export const customerScreens: ScreenMap<CustomerParams> = {
  Customers: () => import('./CustomersScreen'),
  Customer: () => import('./CustomerScreen'),
  Unit: () => import('./UnitScreen'),
  NewUnit: () => import('./NewUnitScreen'),
  EditUnit: () => import('./EditUnitScreen'),
  Job: () => import('../jobs/JobScreen'),
};
