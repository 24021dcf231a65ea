import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FetchingNotice } from '../../components/FetchingNotice';
import { deferred } from '../../components/deferred';
import { MenuGroup, MenuRow } from '../../components/Menu';
import type { CertificateCounts } from '../../data/certificates/list';
import { useNav } from '../../navigation/useNav';
import { onDemand } from '../../onDemand';
import { getClient } from '../../store/client';
import { RestoredNotice } from '../team/RestoredNotice';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { TrialNotice } from '../team/TrialNotice';
import { RunningTests } from './RunningTests';
import { SyncNotices } from './SyncNotices';

const loadDetached = onDemand(() => import('./DetachedNotice'));
const DetachedNotice = deferred(loadDetached, (code) => code.DetachedNotice);

/** Whatever waits on this member, beyond the three counts. */
export function HomeNotices({ counts }: { counts: CertificateCounts | undefined }): ReactElement {
  const nav = useNav();
  const needsAttention = useStore(getClient().sync.status, (status) => status.needsAttention);
  const waiting = [
    {
      icon: 'sync-problem',
      label: 'Needs attention',
      count: needsAttention,
      tone: 'danger',
      onPress: () => nav.go('NeedsAttention'),
    },
    {
      icon: 'undo',
      label: 'Rejected',
      count: counts?.rejected,
      tone: 'danger',
      onPress: () => nav.go('Certificates', { filter: 'rejected' }),
    },
    {
      icon: 'mail',
      label: 'Still to email',
      count: counts?.toEmail,
      tone: 'warning',
      onPress: () => nav.go('Certificates', { filter: 'toEmail' }),
    },
  ] as const;
  const rows = waiting.flatMap(({ count, tone, ...row }) =>
    count ? <MenuRow key={row.label} {...row} badge={{ label: String(count), tone }} /> : [],
  );
  if (getClient().detached) return <DetachedNotice />;
  return (
    <>
      <RestoredNotice />
      <FetchingNotice>
        You can work now. Due dates, stock balances and lists are incomplete until they are all here.
      </FetchingNotice>
      <SyncNotices />
      {rows.length > 0 && <MenuGroup>{rows}</MenuGroup>}
      <RunningTests />
      <ReminderNotice />
      <TrialNotice />
    </>
  );
}
