import { formatDate } from '@hvac/core/dates/dates';
import { TYPE_LABELS } from '@hvac/core/certificates/state';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loaded } from '../../components/States';
import { Timeline, type TimelineEntry } from '../../components/Timeline';
import type { CertificateRow } from '../../data/certificates/projection';
import { useNav } from '../../navigation/useNav';
import { useCertificateRows } from '../../store/certificates/lists';
import { resultOf, stateBadge } from '../certificates/CertificateCard';
import { dotted } from './dotted';

const PAGE = 10;

const latestVisitFirst = (a: CertificateRow, b: CertificateRow): number =>
  (b.visitDate ?? '9999').localeCompare(a.visitDate ?? '9999');

/** A unit's or a customer's certificates, by the date of the visit. */
export function CertificateHistory({ of }: { of: { unitId: Id } | { customerId: Id } }): ReactElement {
  const nav = useNav();
  const [shown, setShown] = useState(PAGE);

  function entry(row: CertificateRow): TimelineEntry {
    const standing = row.state === 'issued' && !row.supersededBy;
    return {
      key: row.id,
      title: TYPE_LABELS[row.type],
      caption: dotted(row.visitDate && formatDate(row.visitDate), row.number, !standing && stateBadge(row).label),
      detail: dotted(resultOf(row), ...('unitId' in of ? [] : [row.assetRef, row.room, row.equipment, row.serial])),
      icon: standing ? 'check' : row.supersededBy ? 'history' : 'edit',
      current: row.state !== 'issued',
      onPress: () => nav.go('CertificateDetail', { id: row.id }),
    };
  }

  return (
    <Loaded live={useCertificateRows(of)}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState
            icon="assignment"
            title="No certificates yet"
            message="Each visit that you certify appears here."
          />
        ) : (
          <>
            <Timeline entries={[...rows].sort(latestVisitFirst).slice(0, shown).map(entry)} />
            {rows.length > shown && (
              <Button
                variant="link"
                label={`Show earlier visits (${rows.length - shown})`}
                onPress={() => setShown(shown * 3)}
              />
            )}
          </>
        )
      }
    </Loaded>
  );
}
