import type { IconName } from '../components/Icon';
import type { RouteName } from './routes';

export const tabIcons = {
  Home: 'home',
  Certificates: 'assignment',
  Customers: 'groups',
  Messages: 'chat',
  Stock: 'inventory',
  More: 'more-horiz',
} satisfies Partial<Record<RouteName, IconName>>;

export type TabName = keyof typeof tabIcons;

export const tabNames = Object.keys(tabIcons) as TabName[];

export function isTab(name: string): name is TabName {
  return name in tabIcons;
}
