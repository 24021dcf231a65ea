import { formatInstant } from '@hvac/core/dates/dates';
import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ProgressBar } from '../../../components/States';
import { Text } from '../../../components/Text';
import { backupEngine } from '../../../store/account/backups';
import type { Locked } from '../../../store/account/backup/restoring';
import type { SignedIn } from '../../../store/account/session';
import type { Revival } from '../../../sync/backup/revive';
import { BringBack } from './BringBack';
import { CodeEntry } from './CodeEntry';
import { useWayBack } from './useWayBack';

/** For a company whose server has gone: sets it up on this one from a master's saved copy. */
export function FromCopyScreen({ stage, onBack }: { stage: SignedIn; onBack: () => void }): ReactElement {
  const [file, setFile] = useState<(Locked & { name: string }) | null>(null);
  const [checked, setChecked] = useState<number | null>(null);
  const [revival, setRevival] = useState<Revival | null>(null);

  async function choose(): Promise<void> {
    setFile((await (await backupEngine()).pickCopy()) ?? file);
  }
  async function open(locked: Locked, code: Uint8Array): Promise<void> {
    const { readRevival } = await backupEngine();
    const show = (fraction: number): void => setChecked(Math.round(fraction * 100) / 100);
    setRevival(await readRevival(locked, code, show).finally(() => setChecked(null)));
  }

  return (
    <Screen title="Start from a saved copy" onBack={useWayBack(false, onBack)}>
      {revival ? (
        <BringBack
          founding={revival}
          about={`Saved ${formatInstant(revival.backup.manifest.createdAt)}, and undamaged.`}
          onConfirm={async (lastNumber) => (await backupEngine()).bringBack(stage.login, revival, lastNumber)}
        />
      ) : (
        <>
          <Text>If your old server is gone, a master's saved copy brings the company back on this one.</Text>
          <Button
            variant={file ? 'outline' : 'accent'}
            icon="folder-open"
            label={file?.name ?? 'Choose the file'}
            onPress={choose}
          />
          {checked !== null && <ProgressBar label="Checking the copy" fraction={checked} />}
          {file && (
            <CodeEntry
              label="Recovery code"
              hint="The one that you had when the copy was saved."
              submitLabel="Open the copy"
              parse={parseRecoveryCode}
              onSubmit={(code) => open(file, code)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
