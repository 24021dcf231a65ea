import { Suspense, lazy, type ComponentProps, type ReactElement } from 'react';
import { Loading } from './States';

const Viewfinder = lazy(() => import('./Viewfinder'));

/** The one place that loads the camera, which keeps it out of start-up JavaScript. */
export function LazyViewfinder(props: ComponentProps<typeof Viewfinder>): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <Viewfinder {...props} />
    </Suspense>
  );
}
