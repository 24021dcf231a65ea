import { formatDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { EntryKind } from '@hvac/core/stock/entries';
import { ENTRY_LABELS } from '@hvac/core/stock/labels';
import {
  certificateReference,
  movementDate,
  paperLines,
  signed,
  voidText,
  type Movement,
} from '@hvac/core/stock/movements';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Layout';
import { Text } from '../../components/Text';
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
  counted: 'tune',
};

interface Props {
  /** Oldest first. */
  movements: readonly Movement[];
  format(amount: number): string;
  /** For a movement that no certificate holds. */
  onVoid?(id: Id, what: string): Promise<void>;
}

export function MovementTimeline({ movements, format, onVoid }: Props): ReactElement | null {
  const nav = useNav();
  const entries = movements.map((movement, index): TimelineEntry => {
    const { id, kind, change, balance, certificate, work, workedBy, voidableId, voided } = movement;
    const customer = certificate?.body.customer.name ?? work?.customer;
    const about = [certificate ? certificateReference(certificate) : work?.serial, customer]
      .filter(Boolean)
      .join(' · ');
    const title = `${ENTRY_LABELS[kind]}: ${voided ? 'void' : signed(change, format).replace(' ', '\u00A0')}`;
    const date = formatDate(movementDate(movement));
    const offerVoid = voidableId && onVoid ? () => onVoid(voidableId, `${title}, ${date}`) : undefined;
    return {
      key: id,
      icon: voided ? 'block' : ENTRY_ICONS[kind],
      title,
      caption: [date, workedBy?.displayName, `${format(balance)} left`].filter(Boolean).join(' · '),
      detail: [voidText(movement, format), about, ...paperLines(movement)].filter(Boolean).join('\n'),
      current: index === movements.length - 1,
      onPress: certificate ? () => nav.go('CertificateDetail', { id: certificate.id }) : offerVoid,
    };
  });
  return entries.length === 0 ? null : (
    <Section title="Movements">
      <Timeline entries={entries.reverse()} />
      {onVoid && <Text variant="muted">To void a slip, tap it.</Text>}
    </Section>
  );
}
