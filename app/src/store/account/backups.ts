import type { BackupInfo } from '@hvac/core/protocol/account';
import { create } from 'zustand';
import { call } from '../../api/client';
import { onDemand } from '../../onDemand';
import type { BackupResult } from '../../sync/backup/upload';
import type { Client } from '../../sync/types';
import { getClient, useOpenClient } from '../client';
import { toast } from '../feedback';
import { useLive, type Live } from '../live';
import { useRequest } from '../request';

/** The one way into the backup code, which keeps it out of start-up. */
export const backupEngine = onDemand(() => import('./backup/engine'));

export const BACKUP_FAILED = 'Backup failed – check cloud sign-in';
const LAST = 'backup.last';

interface Run {
  /** Null unless a backup is under way. */
  fraction: number | null;
  /** Why the last one failed. */
  failure: string | null;
  /** Asked to finish with the PDFs that it has. */
  finishing: boolean;
}

const IDLE: Run = { fraction: null, failure: null, finishing: false };
/** It goes on when its screen is left, and says nothing to the next account on this device. */
const useRun = create<Run & { client: Client | null }>(() => ({ ...IDLE, client: null }));

export function useBackupRun(): Run {
  const run = useRun();
  return run.client === getClient() ? run : IDLE;
}

export function useLastBackup(): Live<BackupResult | null> {
  return useLive(['setting'], ({ records }) => records.setting<BackupResult>(LAST));
}

/** The member's backups on the server, which may have been made on another device. */
export function useBackups(): Live<BackupInfo[]> {
  const at = useLastBackup().data?.at;
  return useRequest(async () => {
    const client = getClient();
    const { backups } = await call(client.api, 'GET /backups');
    const last = await client.records.setting<BackupResult>(LAST);
    const newest = backups[0]?.createdAt;
    // A backup that was made while the server was being asked is newer than its answer.
    if (newest !== last?.at && last?.at === at && useRun.getState().fraction === null) {
      await client.records.setSetting(LAST, newest ? { at: newest, pdfsLeft: 0 } : null);
    }
    return backups;
  }, [at]);
}

export const finishBackupSoon = (): void => useRun.setState({ finishing: true });

export async function backUpNow({ allPdfs = false }: { allPdfs?: boolean } = {}): Promise<void> {
  const client = getClient();
  const isOurs = (): boolean => useRun.getState().client === client;
  const show = (run: Partial<Run>): unknown => isOurs() && useRun.setState(run);
  if (isOurs() && useRun.getState().fraction !== null) return;
  useRun.setState({ ...IDLE, client, fraction: 0 });
  try {
    const result = await (
      await backupEngine()
    ).backUp({
      allPdfs,
      isFinishing: () => useRun.getState().finishing,
      onProgress: (fraction) => show({ fraction: Math.round(fraction * 100) / 100 }),
    });
    await client.records.setSetting(LAST, result);
    show(IDLE);
    toast('Backed up and checked.');
  } catch (error) {
    show({ ...IDLE, failure: (error as Error).message });
    if (useOpenClient.getState().client === client) toast(BACKUP_FAILED, 'danger');
  }
}
