import { formatInstant } from '@hvac/core/dates/dates';
import type { ReactElement } from 'react';
import { ActionTile } from '../../components/Tiles';
import { backUpNow, useBackupRun, useBackups, useLastBackup } from '../../store/account/backups';

export function BackupTile(): ReactElement {
  const { fraction, failure } = useBackupRun();
  const last = useLastBackup().data;
  // Another device may have made one, so only the server can say that there is none.
  const { data: kept, error } = useBackups();
  const none = kept?.length === 0 ? 'No backup yet' : error ? 'None from this device' : ' ';
  const when = last ? formatInstant(last.at) : none;
  const idle = failure ? 'Failed. Tap to retry' : when;
  const detail = fraction === null ? idle : `Backing up: ${Math.round(fraction * 100)}%`;
  return <ActionTile icon={failure ? 'cloud-off' : 'backup'} label="Backup Now" detail={detail} onPress={backUpNow} />;
}
