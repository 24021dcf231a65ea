import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components/Notice';
import { useNav } from '../../navigation/useNav';
import { getClient, useStanding } from '../../store/client';
import { useStorageAtRisk } from '../../store/storageAtRisk';

/** Why work is waiting on this device, and whether it is safe there. */
export function SyncNotices(): ReactElement {
  const nav = useNav();
  const { unconfirmed } = useStanding();
  const [problem, filesProblem] = useStore(
    getClient().sync.status,
    useShallow((status) => [status.problem, status.filesProblem]),
  );
  return (
    <>
      {problem && !unconfirmed && (
        <Notice tone="warning" title="Sync is paused">{`${problem} Your work stays on this device meanwhile.`}</Notice>
      )}
      {filesProblem && !problem && (
        <Notice tone="warning" title="Photos and files are waiting">
          {`${filesProblem} Records still sync, and certificates still get their numbers.`}
        </Notice>
      )}
      {useStorageAtRisk() && (
        <Notice
          tone="warning"
          title="This browser may clear unsent work"
          action={{ label: 'Save a copy', onPress: () => nav.go('Backup') }}
        >
          It has not agreed to keep this app's data if space runs short. Sync soon, and do not clear its site data or
          close a private window until then.
        </Notice>
      )}
    </>
  );
}
