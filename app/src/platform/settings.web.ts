import type * as Phone from './settings';

/** A page may not open its browser's settings. */
export const openPermissionSettings: typeof Phone.openPermissionSettings = async () => false;
