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

const deferredScreens = Object.entries(screens).map(([name, load]) => [name, deferred(load)]);

export const components: Record<RouteName, ComponentType> = {
  Home: HomeScreen,
  ...Object.fromEntries(deferredScreens),
};

export const routeNames = Object.keys(components) as RouteName[];
