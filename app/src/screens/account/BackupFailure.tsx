import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { BACKUP_FAILED, useBackupRun } from '../../store/account/backups';

/** Why the last backup failed, if it did. */
export function BackupFailure(): ReactElement | null {
  const { failure } = useBackupRun();
  return failure ? (
    <Notice tone="danger" title={BACKUP_FAILED}>
      {`${failure.replace(/\.$/, '')}. Your earlier backups are unchanged.`}
    </Notice>
  ) : null;
}
