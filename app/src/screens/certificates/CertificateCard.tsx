import { formatDate } from '@hvac/core/dates/dates';
import { DRAFT_LABEL, STATE_LABELS, TYPE_LABELS, type CertificateState } from '@hvac/core/certificates/state';
import type { ReactElement, ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import type { Action } from '../../components/useAction';
import type { Tone } from '../../constants/theme';
import type { CertificateRow } from '../../data/certificates/projection';

const STATE_TONES: Record<CertificateState, Tone> = {
  draft: 'info',
  pending: 'warning',
  awaitingNumber: 'warning',
  rejected: 'danger',
  issued: 'success',
};

export function stateBadge({ state, supersededBy }: CertificateRow): BadgeProps {
  return supersededBy
    ? { label: 'Superseded', tone: 'neutral' }
    : { label: STATE_LABELS[state], tone: STATE_TONES[state] };
}

interface Props {
  row: CertificateRow;
  selected?: boolean;
  onPress: Action;
  children?: ReactNode;
}

export function CertificateCard({ row, children, ...card }: Props): ReactElement {
  const marks = [
    row.toEmail === 1 && 'To email',
    row.state !== 'issued' && row.conflictOf && 'Conflict copy',
    row.correctsId && 'Correction',
  ].filter((mark) => typeof mark === 'string');
  return (
    <ListCard
      {...card}
      reference={row.number ?? DRAFT_LABEL}
      title={row.customer || 'No customer yet'}
      badge={stateBadge(row)}
      lines={[
        {
          icon: 'event',
          text: [TYPE_LABELS[row.type], row.visitDate && formatDate(row.visitDate)].filter(Boolean).join(' · '),
        },
        { icon: 'place', text: row.address.replace(/\s*\n\s*/g, ', ') },
        { icon: 'ac-unit', text: [row.assetRef, row.equipment, row.serial].filter(Boolean).join(' · ') },
      ]}
    >
      {children}
      {marks.length > 0 && (
        <Row wrap>
          {marks.map((mark) => (
            <Badge key={mark} label={mark} tone={mark === 'Correction' ? 'neutral' : 'warning'} />
          ))}
        </Row>
      )}
    </ListCard>
  );
}
