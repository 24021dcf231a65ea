import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import type { CertificateRow } from '../../data/certificates/projection';
import { ListDetail } from '../../components/ListDetail';
import { useNav, useParams } from '../../navigation/useNav';
import { numberedIds, useCertificateRows, useWorkloadOwner } from '../../store/certificates/lists';
import { toast } from '../../store/feedback';
import { useReadOnly } from '../../store/team/readOnly';
import { CertificateCard } from './CertificateCard';
import { CertificateFilters, STATUSES, type Filters } from './CertificateFilters';
import { NoCertificates } from './NoCertificates';

const PAGE = 30;
const ONLY_ISSUED = 'Only issued certificates can be emailed or exported.';

/** `onUsed` ends the selection, so that none of this batch goes out again with the next. */
function SelectionActions({ ids, onUsed }: { ids: Id[]; onUsed(): void }): ReactElement {
  const nav = useNav();
  const disabled = ids.length === 0;
  function take(route: 'ExportCertificates' | 'EmailCertificates'): void {
    nav.go(route, { ids });
    onUsed();
  }
  return (
    <Row>
      <Button
        grow
        variant="outline"
        icon="folder-zip"
        label="Export"
        disabled={disabled}
        onPress={() => take('ExportCertificates')}
      />
      <Button
        grow
        variant="accent"
        icon="mail"
        label="Email"
        disabled={disabled}
        onPress={() => take('EmailCertificates')}
      />
    </Row>
  );
}

function CertificateList({ open, shown }: { open(id: Id): void; shown: Id | null }): ReactElement {
  const nav = useNav();
  const readOnly = useReadOnly();
  // The status is a param so that Home's counts can choose it.
  const asked = useParams('Certificates')?.filter;
  const [rest, setRest] = useState<Filters>({});
  const [limit, setLimit] = useState(PAGE);
  const [picked, setPicked] = useState<Id[] | null>(null);
  const owner = useWorkloadOwner();
  const status = STATUSES.find(({ value }) => value === asked)?.value;
  const filters = { ...rest, status, engineerId: status && status !== 'issued' ? owner : undefined };
  const rows = useCertificateRows({ ...filters, limit });
  // Home's counts change the status too.
  const [pickedUnder, setPickedUnder] = useState(status);
  if (pickedUnder !== status) {
    setPickedUnder(status);
    if (picked) setPicked([]);
  }
  const filtered = Boolean(filters.status || filters.type || filters.search);

  function changeFilters(changed: Filters): void {
    if ('status' in changed) nav.go('Certificates', { filter: changed.status });
    setRest({ ...rest, ...changed });
    setLimit(PAGE);
    // Nothing stays selected out of sight.
    if (picked) setPicked([]);
  }

  async function pickAll(): Promise<void> {
    const ids = await numberedIds(filters);
    if (ids.length === 0) toast(ONLY_ISSUED, 'info');
    setPicked(ids);
  }

  function press({ id, number }: CertificateRow): void {
    if (!picked) open(id);
    else if (!number) toast(ONLY_ISSUED, 'info');
    else setPicked(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id]);
  }

  const actions = picked ? (
    <>
      <Button variant="link" label="Select all" onPress={pickAll} />
      <IconButton icon="close" label="Stop selecting" onPress={() => setPicked(null)} />
    </>
  ) : (
    <>
      <IconButton icon="checklist" label="Select certificates" onPress={() => setPicked([])} />
      {!readOnly && <IconButton icon="add" label="New Certificate" onPress={() => nav.go('NewCertificate')} />}
    </>
  );
  const clear = { label: 'Show all', onPress: () => changeFilters({ status: undefined, type: undefined, search: '' }) };
  const noMatch = (
    <EmptyState
      icon="search-off"
      title="No matches"
      message="No certificate fits this search and filter."
      action={clear}
    />
  );

  return (
    <Screen
      title={picked ? `${picked.length} selected` : 'Certificates'}
      actions={actions}
      footer={picked && <SelectionActions ids={picked} onUsed={() => setPicked(null)} />}
      scroll={false}
    >
      <List
        testID="certificate-list"
        data={rows.data ?? []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<CertificateFilters filters={filters} onChange={changeFilters} />}
        ListEmptyComponent={<Loaded live={rows}>{() => (filtered ? noMatch : <NoCertificates />)}</Loaded>}
        renderItem={({ item }) => (
          <CertificateCard
            row={item}
            selected={!picked && item.id === shown}
            ticked={picked && item.number ? picked.includes(item.id) : undefined}
            onPress={() => press(item)}
          />
        )}
        onEndReached={() => rows.data?.length === limit && setLimit(limit * 2)}
      />
    </Screen>
  );
}

export default function CertificatesScreen(): ReactElement {
  return (
    <ListDetail detail="CertificateDetail" prompt="Choose a certificate to see it as it prints.">
      {(open, shown) => <CertificateList open={open} shown={shown} />}
    </ListDetail>
  );
}
