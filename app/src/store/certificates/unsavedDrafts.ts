import { recoverUnsaved } from '../../data/certificates/unsaved';
import { unsavedTextOf } from '../../platform/unsavedText';
import type { Client } from '../../sync/types';
import { showError } from '../feedback';

const recoveries = new WeakMap<Client, Promise<void>>();

/** Runs once a launch. Editors wait for it, so that none opens a draft that is about to change. */
export function recovered(client: Client): Promise<void> {
  const recovery = recoveries.get(client) ?? recoverUnsaved(client, unsavedTextOf(client.memberId)).catch(showError);
  recoveries.set(client, recovery);
  return recovery;
}
