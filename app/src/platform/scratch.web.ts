import type * as Phone from './scratch';

export const SCRATCH_FOLDER = 'scratch';

export const clearScratch: typeof Phone.clearScratch = () => {
  // It rejects when there is no such folder.
  navigator.storage
    .getDirectory()
    .then((root) => root.removeEntry(SCRATCH_FOLDER, { recursive: true }))
    .catch(() => undefined);
};
