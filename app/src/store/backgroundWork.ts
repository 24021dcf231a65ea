import type { Taps } from '../platform/notifications';
import { keepKeysFresh } from '../sync/account/upkeep';
import type { Client } from '../sync/types';
import { getAccount } from './account/session';
import { recovered } from './certificates/unsavedDrafts';
import { keepClockTrue } from './clockWatch';
import { showError } from './feedback';
import { keepRemindersTrue } from './reminders/service';
import { watchForFirstLogo } from './team/firstLogo';

export { forgetReminders } from './reminders/service';

/** Returns the function that stops it. A part that fails to start does not hold up the rest. */
export function startBackgroundWork(client: Client, taps: Taps): () => void {
  void recovered(client);
  const stops: (() => void)[] = [];
  for (const start of [
    () => watchForFirstLogo(client),
    () => keepKeysFresh(getAccount()),
    () => keepClockTrue(client),
    () => keepRemindersTrue(client, taps),
  ]) {
    try {
      stops.push(start());
    } catch (error) {
      showError(error);
    }
  }
  return () => stops.forEach((stop) => stop());
}
