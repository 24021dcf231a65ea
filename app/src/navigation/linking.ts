import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Platform } from 'react-native';
import { pathOf } from './paths';
import { routeNames } from './routes';
import { isTab } from './tabs';

const config = (name: string): [string, object] => [
  name,
  {
    path: pathOf(name),
    parse: { ids: (list: string): string[] => list.split(',') },
  },
];

/** In a browser every screen has an address, so Back and Reload work. On a phone only invites arrive as links. */
export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(routeNames.filter(isTab).map(config)) },
      ...Object.fromEntries(routeNames.filter((name) => !isTab(name)).map(config)),
    },
  },
} as LinkingOptions<ParamListBase>;
