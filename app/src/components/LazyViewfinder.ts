import { onDemand } from '../onDemand';
import { deferred } from './deferred';

const loadViewfinder = onDemand(() => import('./Viewfinder'));

/** The one place that loads the camera, which keeps it out of start-up JavaScript. */
export const LazyViewfinder = deferred(loadViewfinder, (code) => code.default);
