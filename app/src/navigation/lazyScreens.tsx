import { Suspense, lazy, type ComponentType, type ReactElement } from 'react';
import { Loading } from '../components/States';
import HomeScreen from '../screens/home/HomeScreen';
import { screens, type RouteName } from './routes';

function deferred(load: () => Promise<{ default: ComponentType }>): ComponentType {
  const Loaded = lazy(load);
  return function Deferred(): ReactElement {
    return (
      <Suspense fallback={<Loading />}>
        <Loaded />
      </Suspense>
    );
  };
}

export const components = {
  Home: HomeScreen,
  ...Object.fromEntries(Object.entries(screens).map(([name, load]) => [name, deferred(load)])),
} as Record<RouteName, ComponentType>;

export const routeNames = Object.keys(components) as RouteName[];
