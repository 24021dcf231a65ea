import { StorageBusy } from '../../data/errors';

/** Where expo-sqlite keeps its files. */
const POOL = 'expo-sqlite';
const [WAIT_MS, STEP_MS] = [8_000, 100];

/** The worker passes on only an error's words. The last is what it says at every try after the first. */
const isHeld = (error: unknown): boolean =>
  /NoModificationAllowed|Access Handle|Invalid VFS state/i.test(String(error));

/** An aborted stream changes nothing, and cannot be opened while another page's worker has the file. */
async function isPoolHeld(): Promise<boolean> {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
    const files: FileSystemFileHandle[] = [];
    for await (const entry of folder.values()) if (entry.kind === 'file') files.push(entry);
    const probes = files.map(async (file) => (await file.createWritable()).abort());
    return (await Promise.allSettled(probes)).some((probe) => probe.status === 'rejected' && isHeld(probe.reason));
  } catch {
    // There is no pool before the first launch, and SQLite reports anything else better.
    return false;
  }
}

let worker: 'unused' | 'running' | 'spent' = 'unused';

/**
 * After a reload, the last page's worker can outlive its page for a moment. SQLite's own worker never recovers from
 * meeting that, so the waiting comes first, and only a fresh page can try again if it is met all the same.
 */
export async function whenPoolIsFree<T>(work: () => Promise<T>): Promise<T> {
  if (worker === 'spent') {
    location.reload();
    return new Promise(() => undefined);
  }
  for (let waited = 0; worker === 'unused' && (await isPoolHeld()); waited += STEP_MS) {
    if (waited >= WAIT_MS) throw new StorageBusy();
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
  }
  worker = 'running';
  return work().catch((error: unknown) => {
    if (!isHeld(error)) throw error;
    worker = 'spent';
    throw new StorageBusy();
  });
}
