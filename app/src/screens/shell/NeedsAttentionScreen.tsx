import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { syncNow, useAttention } from '../../store/attention';
import { getClient } from '../../store/client';
import { AttentionCard } from './AttentionCard';

function SyncNotice(): ReactElement | null {
  const { phase, problem, unsent } = useStore(getClient().sync.status);
  if (phase !== 'offline') return null;
  const waiting = `${unsent} ${unsent === 1 ? 'change is' : 'changes are'} saved here, to be sent when the signal returns.`;
  return (
    <Notice
      tone={problem ? 'danger' : 'neutral'}
      title={problem ? 'Sync has stopped' : "Can't reach the server"}
      action={{ label: 'Sync now', onPress: syncNow }}
    >
      {problem ?? (unsent > 0 ? waiting : 'Nothing is waiting to be sent.')}
    </Notice>
  );
}

export default function NeedsAttentionScreen(): ReactElement {
  return (
    <Screen title="Needs attention" scroll={false}>
      <Loaded live={useAttention()}>
        {(items) => (
          <List
            data={items}
            renderItem={({ item }) => <AttentionCard item={item} />}
            ListHeaderComponent={SyncNotice}
            ListEmptyComponent={
              <EmptyState
                icon="task-alt"
                title="Nothing needs attention"
                message="If two people change the same thing, or the server refuses a change, it appears here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
