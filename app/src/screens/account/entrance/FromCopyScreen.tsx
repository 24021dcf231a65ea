import { formatInstant } from '@hvac/core/dates/dates';
import { readCounter } from '@hvac/core/team/numbering';
import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { MAX_NUMBER } from '@hvac/core/protocol/terms';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormText';
import { Card } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ProgressBar } from '../../../components/States';
import { Text } from '../../../components/Text';
import { backupEngine } from '../../../store/account/backups';
import type { Locked } from '../../../store/account/backup/restoring';
import type { SignedIn } from '../../../store/account/session';
import type { Revival } from '../../../sync/backup/revive';
import { CodeEntry } from './CodeEntry';
import { useWayBack } from './useWayBack';

function Confirm({ stage, revival }: { stage: SignedIn; revival: Revival }): ReactElement {
  const { lastNumber, company, backup } = revival;
  const { control, handleSubmit } = useForm({ defaultValues: { last: String(lastNumber) } });
  const isLater = (count: number | null): boolean => count !== null && count >= lastNumber && count < MAX_NUMBER;
  const submit = handleSubmit(async ({ last }) =>
    (await backupEngine()).bringBack(stage.login, revival, readCounter(last) ?? lastNumber),
  );
  return (
    <>
      <Card gap="xs">
        <Text variant="heading">{company.name}</Text>
        <Text variant="muted">
          {`Saved ${formatInstant(backup.manifest.createdAt)}, and undamaged. You keep the same recovery code. Colleagues will need new invites.`}
        </Text>
      </Card>
      <FormText
        control={control}
        name="last"
        label="Last certificate number"
        entry="whole"
        hint="The digits at the end. If you issued any after saving this copy, raise it, so that no number is used twice."
        rules={{ validate: (text) => isLater(readCounter(text)) || `Enter ${lastNumber} or a later number.` }}
      />
      <Button variant="accent" label="Bring the company back" onPress={submit} />
    </>
  );
}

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
        <Confirm stage={stage} revival={revival} />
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
