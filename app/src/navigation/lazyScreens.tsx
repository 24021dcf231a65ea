import type { ComponentType, ReactElement } from 'react';
import { deferred } from '../components/deferred';
import { ErrorBoundary } from '../components/ErrorBoundary';
import HomeScreen from '../screens/shell/HomeScreen';
import { screens, type RouteName } from './routes';

function guarded(Content: ComponentType): ComponentType {
  return function Guarded(): ReactElement {
    return (
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    );
  };
}

const loadedOnUse = Object.entries(screens).map(([name, load]) => [name, guarded(deferred(load))]);

export const components: Record<RouteName, ComponentType> = {
  Home: guarded(HomeScreen),
  ...Object.fromEntries(loadedOnUse),
};

export const routeNames = Object.keys(components) as RouteName[];
