import { useStore } from 'zustand';
import { isStoragePersistent } from '../platform/storage/persistence';
import { getClient } from './client';
import { useAnswer } from './queries';

/** Work is waiting, for longer than a save takes to send, in a browser that may clear it. */
export function useStorageAtRisk(): boolean {
  const waiting = useStore(
    getClient().sync.status,
    ({ unsent, phase, filesProblem }) => unsent > 0 && (phase !== 'syncing' || filesProblem !== null),
  );
  return useAnswer(['persistent', waiting], isStoragePersistent).data === false && waiting;
}
