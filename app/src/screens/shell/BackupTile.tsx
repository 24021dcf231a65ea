import { formatInstant } from '@hvac/core/dates/dates';
import type { ReactElement } from 'react';
import { ActionTile } from '../../components/Tiles';
import { backUpNow, useBackupRun, useLastBackup } from '../../store/account/backups';

export function BackupTile(): ReactElement {
  const { fraction, failure } = useBackupRun();
  const last = useLastBackup().data;
  const when = last ? formatInstant(last.at) : last === null ? 'No backup yet' : ' ';
  const idle = failure ? 'Failed. Tap to retry' : when;
  const detail = fraction === null ? idle : `Backing up: ${Math.round(fraction * 100)}%`;
  return <ActionTile icon={failure ? 'cloud-off' : 'backup'} label="Backup Now" detail={detail} onPress={backUpNow} />;
}
