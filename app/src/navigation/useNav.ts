import {
  CommonActions,
  NavigationRouteContext,
  StackActions,
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { usePlacement } from './placement';
import type { Params, RouteName } from './routes';
import { isTab } from './tabs';

type Target<Name extends RouteName> = undefined extends Params[Name]
  ? [name: Name, params?: Params[Name]]
  : [name: Name, params: Params[Name]];

export interface Nav {
  go<Name extends RouteName>(...target: Target<Name>): void;
  /** Goes there and leaves the current screen out of the way back. */
  replace<Name extends RouteName>(...target: Target<Name>): void;
  /** Goes back to that screen if it is on the way back, and otherwise replaces the current one. */
  backTo<Name extends RouteName>(...target: Target<Name>): void;
  back(): void;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

function move(action: typeof StackActions.push | typeof StackActions.replace | typeof StackActions.popTo): Nav['go'] {
  return (...[name, params]) =>
    navigationRef.dispatch(
      isTab(name) ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }) : action(name, params),
    );
}

/** For code outside a screen, such as the tab bar. */
export const nav: Nav = {
  go: move(StackActions.push),
  replace: move(StackActions.replace),
  backTo: move(StackActions.popTo),
  back: () => navigationRef.goBack(),
};

export function useNav(): Nav {
  const { pane } = usePlacement();
  return useMemo(() => (pane ? { go: nav.go, replace: nav.go, backTo: nav.go, back: pane.close } : nav), [pane]);
}

export function useParams<Name extends RouteName>(_name: Name): Params[Name] {
  const route = useContext(NavigationRouteContext);
  return (usePlacement().pane?.params ?? route?.params) as Params[Name];
}
