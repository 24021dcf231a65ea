import { formatDate } from '@hvac/core/dates/dates';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row, Section, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { ActionTile, CountCard } from '../../components/Tiles';
import { colours } from '../../constants/theme';
import { useNav } from '../../navigation/useNav';
import { useCertificateCounts, useCertificateRows } from '../../store/certificates/lists';
import { getClient, useStanding } from '../../store/client';
import { useCompany, useProfile } from '../../store/team/company';
import { useDueSoonCount } from '../../store/reminders/dueSoon';
import { useReadOnly } from '../../store/team/readOnly';
import { useToday } from '../../store/today';
import { BackupFailure } from '../account/BackupFailure';
import { CertificateCard } from '../certificates/CertificateCard';
import { NoCertificates } from '../certificates/NoCertificates';
import { BackupTile } from './BackupTile';
import { HomeNotices } from './HomeNotices';

function Greeting(): ReactElement {
  const name = useProfile().data?.displayName.split(' ')[0];
  return (
    <Stack gap="none">
      <Text variant="caps" colour={colours.accentText}>
        {formatDate(useToday())}
      </Text>
      <Text variant="title" numberOfLines={1}>
        {name ? `Hello, ${name}` : 'Hello'}
      </Text>
    </Stack>
  );
}

function Recent(): ReactElement {
  const nav = useNav();
  return (
    <Loaded live={useCertificateRows({ limit: 3 })}>
      {(rows) =>
        rows.length === 0 ? (
          <NoCertificates />
        ) : (
          <Section title="Latest">
            {rows.map((row) => (
              <CertificateCard key={row.id} row={row} onPress={() => nav.go('CertificateDetail', { id: row.id })} />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}

export default function HomeScreen(): ReactElement {
  const nav = useNav();
  const { role, plan } = useStanding();
  const counts = useCertificateCounts().data;
  const dueSoon = useDueSoonCount();
  const readOnly = useReadOnly();
  const approves = role === 'master' && plan !== 'solo';
  return (
    <Screen title={useCompany().data?.name ?? 'Home'}>
      <Greeting />
      <CountCard
        title="Your workload"
        icon="insights"
        counts={[
          { label: 'Drafts', value: counts?.draft, onPress: () => nav.go('Certificates', { filter: 'draft' }) },
          {
            label: 'Pending',
            value: counts?.pending,
            onPress: () => (approves ? nav.go('Approvals') : nav.go('Certificates', { filter: 'pending' })),
          },
          { label: 'Due soon', value: dueSoon, onPress: () => nav.go('Due') },
        ]}
      />
      <Stack gap="sm">
        {!readOnly && (
          <Button variant="accent" icon="add" label="New Certificate" onPress={() => nav.go('NewCertificate')} />
        )}
        <Row wrap>
          <ActionTile icon="qr-code-scanner" label="Scan QR" detail="Open a unit" onPress={() => nav.go('ScanQr')} />
          {!getClient().detached && <BackupTile />}
        </Row>
        <BackupFailure />
      </Stack>
      <HomeNotices counts={counts} />
      <Recent />
    </Screen>
  );
}
