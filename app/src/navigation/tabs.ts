import type { RouteName } from './routes';

export const tabNames = ['Home', 'Certificates', 'Customers', 'Messages', 'Stock', 'More'] satisfies RouteName[];

export type TabName = (typeof tabNames)[number];

export function isTab(name: string): name is TabName {
  return tabNames.some((tab) => tab === name);
}
