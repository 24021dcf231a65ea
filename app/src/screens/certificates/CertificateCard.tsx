import { formatDate } from '@hvac/core/dates/dates';
import { RESULT_LABELS, STATE_LABELS, TYPE_LABELS, type CertificateState } from '@hvac/core/certificates/state';
import type { ReactElement, ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import type { Action } from '../../components/useAction';
import type { Tone } from '../../constants/theme';
import type { CertificateRow } from '../../data/certificates/projection';
import { dotted } from '../customers/dotted';

const STATE_TONES: Record<CertificateState, Tone> = {
  draft: 'info',
  pending: 'warning',
  awaitingNumber: 'warning',
  rejected: 'danger',
  issued: 'success',
};

const RESULT_ICONS = { pass: 'check-circle', passWithDefects: 'warning', fail: 'cancel' } as const;

export function stateBadge({ state, supersededBy }: CertificateRow): BadgeProps {
  return supersededBy
    ? { label: 'Superseded', tone: 'neutral' }
    : { label: STATE_LABELS[state], tone: STATE_TONES[state] };
}

export const resultOf = ({ result }: CertificateRow): string | null => result && RESULT_LABELS[result];

interface Props {
  row: CertificateRow;
  selected?: boolean;
  ticked?: boolean;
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
      reference={row.number ?? undefined}
      title={row.customer || 'No customer yet'}
      badge={stateBadge(row)}
      lines={[
        {
          icon: 'event',
          text: dotted(TYPE_LABELS[row.type], row.visitDate && formatDate(row.visitDate)),
        },
        { icon: 'place', text: row.address.replace(/\s*\n\s*/g, ', ') },
        { icon: 'ac-unit', text: dotted(row.assetRef, row.room, row.equipment, row.serial) },
        ...(row.result ? [{ icon: RESULT_ICONS[row.result], text: RESULT_LABELS[row.result] }] : []),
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
