import type * as Phone from './settings';

// No page can open a browser's settings.
export const openSystemSettings: typeof Phone.openSystemSettings = async () => false;
