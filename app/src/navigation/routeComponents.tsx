import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { deferred } from '../components/deferred';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { onDemand } from '../onDemand';
import HomeScreen from '../screens/shell/HomeScreen';
import { ShownContext } from '../store/live';
import { routeNames, type RouteName } from './routes';

const loadScreens = onDemand(() => import('./screens'));

function componentOf(name: RouteName): ComponentType {
  const Content = name === 'Home' ? HomeScreen : deferred(loadScreens, ({ screens }) => screens[name]);
  const content = (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  );
  return function Route(): ReactElement {
    return <ShownContext value={useIsFocused()}>{content}</ShownContext>;
  };
}

export const components = Object.fromEntries(routeNames.map((name) => [name, componentOf(name)])) as Record<
  RouteName,
  ComponentType
>;
