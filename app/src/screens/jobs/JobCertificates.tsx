import { formatDate } from '@hvac/core/dates/dates';
import { TYPE_LABELS } from '@hvac/core/certificates/state';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import type { Action } from '../../components/useAction';
import type { CertificateRow } from '../../data/certificates/projection';
import type { JobFolder } from '../../data/jobs/folders';
import { useNav } from '../../navigation/useNav';
import { useCertificateRows } from '../../store/certificates/lists';
import { linkCertificate, removeFromJob } from '../../store/jobs/jobs';
import { resultOf, stateBadge } from '../certificates/CertificateCard';
import { RemovableRow } from '../customers/RemovableRow';
import { dotted } from '../customers/dotted';

const MOST_OFFERED = 30;

const nameOf = (row: CertificateRow): string => row.number ?? stateBadge(row).label;

function CertificateLine({ row, onPress }: { row: CertificateRow; onPress: Action }): ReactElement {
  const detail = dotted(
    TYPE_LABELS[row.type],
    row.visitDate && formatDate(row.visitDate),
    row.assetRef,
    row.room,
    row.serial,
    resultOf(row),
    row.supersededBy && 'Superseded',
  );
  return <MenuRow icon="assignment" label={nameOf(row)} detail={detail} onPress={onPress} />;
}

function LinkSheet({ job, onClose }: { job: JobFolder; onClose(): void }): ReactElement {
  const [search, setSearch] = useState('');
  const live = useCertificateRows({ customerId: job.customerId, search, limit: MOST_OFFERED + job.links.length });
  const rows = live.data?.filter(({ id }) => !job.links.some((link) => link.certificateId === id)) ?? [];
  return (
    <Sheet title="Link a certificate" onClose={onClose}>
      <SearchField label="Search number or serial" value={search} onChangeText={setSearch} />
      <Loaded live={live}>
        {() =>
          rows.length === 0 ? (
            <Text variant="muted">{`${job.customerName} has no ${search ? 'matching' : 'other'} certificates.`}</Text>
          ) : (
            <MenuGroup>
              {rows.map((row) => (
                <CertificateLine key={row.id} row={row} onPress={() => linkCertificate(job.id, row.id).then(onClose)} />
              ))}
            </MenuGroup>
          )
        }
      </Loaded>
    </Sheet>
  );
}

export function JobCertificates({ job, editable }: { job: JobFolder; editable: boolean }): ReactElement {
  const nav = useNav();
  const [linking, setLinking] = useState(false);
  const rows = useCertificateRows({ ids: job.links.map((link) => link.certificateId) }).data ?? [];

  // Two people can link the same certificate offline, so there may be several links to drop.
  async function unlink(row: CertificateRow): Promise<void> {
    for (const link of job.links) if (link.certificateId === row.id) await removeFromJob(link.id);
  }

  return (
    <Section title="Certificates">
      {rows.length > 0 && (
        <MenuGroup>
          {rows.map((row) => (
            <RemovableRow
              key={row.id}
              icon="link-off"
              label={`Unlink ${nameOf(row)}`}
              onRemove={editable ? () => unlink(row) : undefined}
            >
              <CertificateLine row={row} onPress={() => nav.go('CertificateDetail', { id: row.id })} />
            </RemovableRow>
          ))}
        </MenuGroup>
      )}
      {editable && (
        <Row>
          <Button grow variant="outline" icon="link" label="Link one" onPress={() => setLinking(true)} />
          <Button
            grow
            variant="outline"
            icon="add"
            label="Start one"
            onPress={() => nav.go('NewCertificate', { jobId: job.id })}
          />
        </Row>
      )}
      {linking && <LinkSheet job={job} onClose={() => setLinking(false)} />}
    </Section>
  );
}
