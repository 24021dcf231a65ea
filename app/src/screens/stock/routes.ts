import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type StockParams = {
  Stock: undefined;
  StockItem: { id: Id };
  Cylinder: { id: Id };
};

export const stockScreens: ScreenMap<StockParams> = {
  Stock: () => import('./StockScreen'),
  StockItem: () => import('./StockItemScreen'),
  Cylinder: () => import('./CylinderScreen'),
};
