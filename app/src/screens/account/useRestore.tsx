import type { Backup } from '@hvac/core/account/backup/format';
import { formatInstant } from '@hvac/core/dates/dates';
import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ProgressBar } from '../../components/States';
import { Text } from '../../components/Text';
import { backupEngine } from '../../store/account/backups';
import type { Locked } from '../../store/account/backup/restoring';
import { confirm } from '../../store/feedback';
import { CodeEntry } from './entrance/CodeEntry';
import { useStoppableWork } from '../../components/useStoppableWork';
import { counted } from './wording';

type Engine = Awaited<ReturnType<typeof backupEngine>>;

export interface Restore {
  start(choose: (engine: Engine) => Locked | Promise<Locked | null>): Promise<void>;
  busy: boolean;
  /** Its progress or outcome, if it has any. */
  status: ReactElement | null;
  /** Asks for an earlier recovery code. */
  sheet: ReactElement | null;
}

/** Unlock, check all of it, ask, then merge. Only the check can be stopped. */
export function useRestore(): Restore {
  const check = useStoppableWork('Checking the backup');
  const [locked, setLocked] = useState<Locked | null>(null);
  const [merged, setMerged] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<{ tone: 'success' | 'danger'; title: string; text: string } | null>(null);
  const fail = ({ message }: Error): void => setOutcome({ tone: 'danger', title: "Couldn't restore", text: message });

  async function restore(backup: Backup): Promise<void> {
    const engine = await backupEngine();
    if (!(await check.run((onProgress) => engine.checkOwnBackup(backup, onProgress).then(() => true)))) return;
    const sure = await confirm({
      title: 'Restore this backup?',
      message: `It is from ${formatInstant(backup.manifest.createdAt)} and is undamaged. Restoring adds what is missing. It undoes nothing that was done or deleted since.`,
      label: 'Restore',
    });
    if (!sure) return;
    setMerged(0);
    const { records, files } = await engine.mergeBackup(backup, setMerged).finally(() => setMerged(null));
    const added = `${counted(records, 'record')} and ${counted(files, 'attachment')} came back.`;
    const text = records + files > 0 ? added : 'Nothing was missing, so nothing has changed.';
    setOutcome({ tone: 'success', title: 'Restored', text });
  }

  async function begin(choose: Parameters<Restore['start']>[0]): Promise<void> {
    setOutcome(null);
    const engine = await backupEngine();
    const chosen = await choose(engine);
    const backup = chosen && (await engine.unlock(chosen));
    if (backup) await restore(backup);
    else setLocked(chosen);
  }

  async function unlock(chosen: Locked, code: Uint8Array): Promise<void> {
    const backup = await chosen.open(code);
    setLocked(null);
    await restore(backup).catch(fail);
  }

  const merging = merged === null ? null : <ProgressBar label="Restoring. Keep the app open" fraction={merged} />;
  const notice = outcome && (
    <Notice tone={outcome.tone} title={outcome.title}>
      {outcome.text}
    </Notice>
  );
  const sheet = locked && (
    <Sheet title="Another recovery code" onClose={() => setLocked(null)}>
      <Text>Your current code does not open this backup.</Text>
      <CodeEntry
        label="Recovery code"
        hint="The one that you had when the backup was made."
        submitLabel="Open backup"
        parse={parseRecoveryCode}
        onSubmit={(code) => unlock(locked, code)}
      />
    </Sheet>
  );
  return {
    start: (choose) => begin(choose).catch(fail),
    busy: check.busy || merged !== null,
    status: check.progress ?? merging ?? notice,
    sheet,
  };
}
