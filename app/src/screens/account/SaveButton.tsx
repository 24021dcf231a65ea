import type { OnProgress } from '@hvac/core/account/backup/format';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { backupEngine } from '../../store/account/backups';
import { useStoppableWork } from '../../components/useStoppableWork';
import { counted } from './wording';

const FILES = {
  saveCopy: { label: 'Save a copy', icon: 'save-alt' },
  exportCompany: { label: 'Export all records', icon: 'folder-zip' },
  exportUnsent: { label: 'Export unsent work', icon: 'outbox' },
  exportMyData: { label: 'Export my data', icon: 'download' },
} satisfies Record<string, { label: string; icon: IconName }>;

/** Makes a large file and hands it to the system, with progress, and a warning that stays if it lacks anything. */
export function SaveButton({ file }: { file: keyof typeof FILES }): ReactElement {
  const { run, progress } = useStoppableWork('Making the file. Keep the app open');
  const [missing, setMissing] = useState(0);
  async function save(onProgress: OnProgress): Promise<void> {
    setMissing(0);
    setMissing(await (await backupEngine())[file](onProgress));
  }
  return (
    <>
      {progress ?? <Button variant="outline" {...FILES[file]} onPress={() => run(save)} />}
      {missing > 0 && (
        <Notice tone="warning" title={`That file lacks ${counted(missing, 'attachment')}`}>
          Neither this device nor the server could give them. Let every device sync, then save it again.
        </Notice>
      )}
    </>
  );
}
