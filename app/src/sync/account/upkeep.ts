import { heldProof } from '../keys/proof';
import type { OpenAccount } from './open';
import { makeOwedRotation, reinstateCode } from './rotation';

const RETRY_MS = 60_000;

/** Fetches each new company key and, on a master's device, makes the rotations that the company is owed. */
export function keepKeysFresh(account: OpenAccount): () => void {
  let [busy, again, stopped] = [false, false, false];
  let retry: ReturnType<typeof setTimeout> | undefined;
  let codeChecked = false;

  async function settle(): Promise<void> {
    const { keyVersion, rotationOwed, role, unconfirmed, epoch } = account.client.standing.getState();
    if (unconfirmed) return;
    // A key that came with an invite, or under the first release, came with no proof.
    const lacksProof = keyVersion > 1 && !(await heldProof({ ...account, ...account.client }));
    if (keyVersion > account.keys.currentVersion() || lacksProof) await account.keys.catchUp();
    if (rotationOwed && role === 'master') await makeOwedRotation(account);
    if (epoch === 1 || codeChecked) return;
    await reinstateCode(account);
    codeChecked = true;
  }

  async function check(): Promise<void> {
    again = true;
    if (busy) return;
    busy = true;
    while (again && !stopped) {
      again = false;
      clearTimeout(retry);
      await settle().catch(() => {
        if (!stopped) retry = setTimeout(check, RETRY_MS);
      });
    }
    busy = false;
  }

  const stop = account.client.standing.subscribe(check);
  void check();
  return () => {
    stopped = true;
    clearTimeout(retry);
    stop();
  };
}
