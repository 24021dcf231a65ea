import { deferred } from './deferred';

/** The one place that loads the camera, which keeps it out of start-up JavaScript. */
export const LazyViewfinder = deferred(() => import('./Viewfinder'));
