import { formatInstant } from '@hvac/core/dates/dates';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FetchingNotice } from '../../components/FetchingNotice';
import { Card, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ProgressBar } from '../../components/States';
import { Text } from '../../components/Text';
import { backUpNow, finishBackupSoon, useBackupRun, useBackups, useLastBackup } from '../../store/account/backups';
import { getClient } from '../../store/client';
import { SaveButton } from './SaveButton';
import { useRestore, type Restore } from './useRestore';
import { BackupFailure } from './BackupFailure';
import { counted } from './wording';

function BackupNow(): ReactElement {
  const { fraction, finishing } = useBackupRun();
  const last = useLastBackup().data;
  return (
    <Card gap="sm">
      <Text variant="heading">{last ? `Backed up ${formatInstant(last.at)}` : 'No backup yet'}</Text>
      <Text variant="muted">
        Your records, unsent work and PDFs, encrypted with your recovery code. The server keeps your last three.
      </Text>
      <BackupFailure />
      {fraction === null ? (
        <Button variant="accent" icon="backup" label="Backup Now" onPress={backUpNow} />
      ) : (
        <>
          <ProgressBar label="Backing up. Keep the app open" fraction={fraction} />
          <Button variant="link" label="Leave the PDFs for later" disabled={finishing} onPress={finishBackupSoon} />
        </>
      )}
      {last && last.pdfsLeft > 0 && fraction === null && (
        <Notice
          title={`${counted(last.pdfsLeft, 'PDF')} still to add`}
          action={{ label: 'Add them all now', onPress: () => backUpNow({ allPdfs: true }) }}
        >
          Those certificates are backed up, and their PDFs can always be made again. Each backup adds some more.
        </Notice>
      )}
    </Card>
  );
}

function Restoring({ start, busy, sheet }: Restore): ReactElement {
  const backups = useBackups();
  return (
    <Section
      title="Restore"
      aside={!backups.data && !backups.error && <Text variant="small">Looking for backups…</Text>}
    >
      {backups.error && (
        <Notice
          tone="neutral"
          title="Couldn't list your backups"
          action={{ label: 'Try again', onPress: backups.reload }}
        >
          {backups.error.message}
        </Notice>
      )}
      <MenuGroup>
        {backups.data?.map((backup, n) => (
          <MenuRow
            key={backup.id}
            icon="history"
            label={formatInstant(backup.createdAt)}
            detail={n === 0 ? 'Latest backup' : 'Earlier backup'}
            disabled={busy}
            onPress={() => start((engine) => engine.storedBackup(backup))}
          />
        ))}
        <MenuRow
          icon="folder-open"
          label="Restore from a file"
          detail="A copy that you saved"
          disabled={busy}
          onPress={() => start((engine) => engine.pickCopy())}
        />
      </MenuGroup>
      {sheet}
    </Section>
  );
}

export default function BackupScreen(): ReactElement {
  const restore = useRestore();
  const { detached } = getClient();
  return (
    <Screen title="Backup and restore" footer={restore.status}>
      <FetchingNotice>A copy or export made with no signal is incomplete until they are all here.</FetchingNotice>
      {!detached && <BackupNow />}
      <Section title="Your own copy">
        <Card gap="sm">
          <Text variant="muted">
            One encrypted file for your own cloud drive, with every photo and document too. With your recovery code, it
            opens even if the server is gone.
          </Text>
          <SaveButton file="saveCopy" />
        </Card>
      </Section>
      {!detached && <Restoring {...restore} />}
    </Screen>
  );
}
