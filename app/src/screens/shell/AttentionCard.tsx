import { formatInstant } from '@hvac/core/dates/dates';
import { fieldLabel, KIND_LABELS, valueText } from '@hvac/core/records/describe';
import { same } from '@hvac/core/records/merging';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Card, Inset, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { discardItem, dismissItem, retryItem, takeOtherValue, type NamedItem } from '../../store/attention';
import { MissedChanges } from '../certificates/MissedChanges';

const REASONS: Record<NamedItem['reason'], BadgeProps & { explanation: string }> = {
  refused: { label: 'Not sent', tone: 'danger', explanation: 'Your change is still on this device.' },
  copied: {
    label: 'Copy kept',
    tone: 'warning',
    explanation:
      'There were two versions of this certificate, so one was kept as a separate draft. Only one of them can be issued.',
  },
  overtaken: {
    label: 'Changed first',
    tone: 'warning',
    explanation: 'Someone changed this certificate before your submission or decision arrived, so theirs stands.',
  },
  notMaster: {
    label: 'Back in the queue',
    tone: 'warning',
    explanation:
      'You were no longer a master when your decision reached the server, so this certificate has no number and is waiting for a master to approve it.',
  },
  missed: {
    label: 'Not included',
    tone: 'warning',
    explanation: 'This certificate was submitted before your changes arrived, so they are not on it.',
  },
  revived: {
    label: 'Brought back',
    tone: 'info',
    explanation:
      'This was deleted while someone else was adding to it, so it has been brought back with what they added.',
  },
  numberKept: {
    label: 'Number used twice',
    tone: 'warning',
    explanation:
      'The server went back to an older copy and gave this number again. This certificate had it first, and keeps it.',
  },
  reissued: {
    label: 'Number used twice',
    tone: 'danger',
    explanation:
      'The server went back to an older copy and gave this certificate a number that was in use. It is reissued under a new number. Open it, then send the customer the one that supersedes it.',
  },
  clash: { label: 'Changed twice', tone: 'warning', explanation: 'This was also changed on another device.' },
  unreadable: {
    label: 'Unreadable',
    tone: 'danger',
    explanation: 'This device could not open it, so it has been set aside. It is tried again each time the app starts.',
  },
  newerSchema: {
    label: 'Update needed',
    tone: 'info',
    explanation: 'It was changed in a newer version of the app. Update the app to combine that change with yours.',
  },
  updateNeeded: {
    label: 'Update needed',
    tone: 'warning',
    explanation:
      'A newer version of the app has saved records that this one cannot change, and may not show. Due dates and stock may be out of date here. Nothing is lost: update the app to open them.',
  },
  issuedChanged: {
    label: 'Change refused',
    tone: 'danger',
    explanation:
      'The server sent a different version of this issued certificate. This device has kept the original. Tell whoever runs your server.',
  },
};

const CLASH_WORDS = {
  own: { kept: 'Mine', inUse: 'Mine, now in use', other: 'Theirs', keep: 'Keep mine', take: 'Use theirs' },
  merged: { kept: 'One', inUse: 'Now in use', other: 'The other', keep: 'Keep it', take: 'Use the other' },
};

const wordsFor = (item: NamedItem): (typeof CLASH_WORDS)['own'] => CLASH_WORDS['merged' in item ? 'merged' : 'own'];

const isStale = (item: NamedItem): boolean => item.reason === 'clash' && !same(item.now, item.kept);

function Actions({ item }: { item: NamedItem }): ReactElement | null {
  const nav = useNav();
  const dismiss = (label: string): ReactElement => (
    <Button grow variant="outline" label={label} onPress={() => dismissItem(item)} />
  );
  if (item.reason === 'refused') {
    return (
      <Row>
        <Button grow variant="danger" label="Undo change" onPress={() => discardItem(item)} />
        <Button grow label="Try again" onPress={() => retryItem(item)} />
      </Row>
    );
  }
  if ('record' in item || item.reason === 'updateNeeded') return null;
  if (item.reason === 'missed') return <MissedChanges item={item} />;
  if (item.name === null || item.reason === 'revived' || isStale(item)) return <Row>{dismiss('Dismiss')}</Row>;
  if (item.reason === 'clash') {
    return (
      <Row>
        {dismiss(wordsFor(item).keep)}
        <Button grow variant="outline" label={wordsFor(item).take} onPress={() => takeOtherValue(item)} />
      </Row>
    );
  }
  return (
    <Row>
      {dismiss('Dismiss')}
      <Button grow label="Open" onPress={() => nav.go('CertificateDetail', { id: item.recordId })} />
    </Row>
  );
}

export function AttentionCard({ item }: { item: NamedItem }): ReactElement {
  const { explanation, ...badge } = REASONS[item.reason];
  const kind = item.reason === 'updateNeeded' ? 'This app' : (KIND_LABELS[item.kind] ?? 'Record');
  return (
    <Card gap="sm">
      <Row spread>
        <Text variant="caps">{kind}</Text>
        <Badge {...badge} />
      </Row>
      {item.name ? (
        <Text variant="heading" numberOfLines={2}>
          {item.name}
        </Text>
      ) : null}
      <Stack gap="xs">
        <Text>{item.reason === 'refused' ? `${item.message} ${explanation}` : explanation}</Text>
        {item.at ? <Text variant="small">{formatInstant(item.at)}</Text> : null}
      </Stack>
      {item.reason === 'clash' && (
        <Inset>
          <Text variant="label">{fieldLabel(item.field)}</Text>
          <Facts
            facts={[
              [wordsFor(item)[isStale(item) ? 'kept' : 'inUse'], valueText(item.kept) || 'Blank'],
              [wordsFor(item).other, valueText(item.other) || 'Blank'],
              ['Changed since to', isStale(item) ? valueText(item.now) || 'Blank' : null],
            ]}
          />
        </Inset>
      )}
      <Actions item={item} />
    </Card>
  );
}
