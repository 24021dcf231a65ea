import type * as Phone from './persistence';

export const isStoragePersistent: typeof Phone.isStoragePersistent = () => navigator.storage.persisted();
