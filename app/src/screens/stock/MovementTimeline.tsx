import { formatDate } from '@hvac/core/dates/dates';
import type { EntryKind } from '@hvac/core/stock/entries';
import { ENTRY_LABELS } from '@hvac/core/stock/labels';
import { certificateReference, movementDate, signed, type Movement } from '@hvac/core/stock/movements';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Layout';
import { Timeline, type TimelineEntry } from '../../components/Timeline';
import { useNav } from '../../navigation/useNav';

export const ENTRY_ICONS: Record<EntryKind, IconName> = {
  received: 'local-shipping',
  added: 'north-east',
  recovered: 'south-west',
  returned: 'assignment-return',
  weighed: 'scale',
  used: 'build',
  adjusted: 'tune',
};

interface Props {
  /** Oldest first. */
  movements: readonly Movement[];
  format(amount: number): string;
}

export function MovementTimeline({ movements, format }: Props): ReactElement | null {
  const nav = useNav();
  const entries = movements.map((movement, index): TimelineEntry => {
    const { id, kind, change, balance, certificate, engineer, consignmentNote, note } = movement;
    const details = [
      certificate && [certificateReference(certificate), certificate.body.customer.name].filter(Boolean).join(' · '),
      consignmentNote && `Consignment note ${consignmentNote}`,
      note,
    ];
    return {
      key: id,
      icon: ENTRY_ICONS[kind],
      title: `${ENTRY_LABELS[kind]}: ${signed(change, format).replace(' ', '\u00A0')}`,
      caption: [formatDate(movementDate(movement)), engineer?.displayName, `${format(balance)} left`]
        .filter(Boolean)
        .join(' · '),
      detail: details.filter(Boolean).join('\n'),
      current: index === movements.length - 1,
      onPress: certificate ? () => nav.go('CertificateDetail', { id: certificate.id }) : undefined,
    };
  });
  return entries.length === 0 ? null : (
    <Section title="Movements">
      <Timeline entries={entries.reverse()} />
    </Section>
  );
}
