import type * as native from './unlock';

/** In a browser, the computer's own log-in guards the profile. */
export const unlock: typeof native.unlock = async () => true;
