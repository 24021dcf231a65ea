import type { Id } from '@hvac/core/records/common';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { ListDetail } from '../../components/ListDetail';
import { useApprovalQueue } from '../../store/certificates/approvals';
import { CertificateCard } from './CertificateCard';
import { MastersOnly } from '../team/MastersOnly';

const TITLE = 'Approval queue';

function Queue({ open, shown }: { open(id: Id): void; shown: Id | null }): ReactElement {
  const queue = useApprovalQueue();
  const rows = queue.data ?? [];
  // Beside the list, one decision leads straight to the next certificate.
  const next = shown && !rows.some(({ id }) => id === shown) ? rows[0]?.id : undefined;
  const advance = useEffectEvent(open);
  useEffect(() => {
    if (next) advance(next);
  }, [next]);

  const message = 'Certificates appear here as soon as your engineers submit them.';
  return (
    <Screen title={TITLE} scroll={false}>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <Loaded live={queue}>
            {() => <EmptyState icon="task-alt" title="Nothing to approve" message={message} />}
          </Loaded>
        }
        renderItem={({ item }) => (
          <CertificateCard row={item} selected={item.id === shown} onPress={() => open(item.id)}>
            {item.engineer ? <Text variant="muted">{`From ${item.engineer}`}</Text> : null}
          </CertificateCard>
        )}
      />
    </Screen>
  );
}

export default function ApprovalsScreen(): ReactElement {
  return (
    <MastersOnly title={TITLE}>
      <ListDetail detail="CertificateDetail" prompt="Choose a certificate to check it as it will print.">
        {(open, shown) => <Queue open={open} shown={shown} />}
      </ListDetail>
    </MastersOnly>
  );
}
