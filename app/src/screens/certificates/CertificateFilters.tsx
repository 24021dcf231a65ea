import { TYPE_LABELS } from '@hvac/core/certificates/state';
import type { CertificateType } from '@hvac/core/certificates/records';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chips, type Option } from '../../components/Choice';
import { Row, Stack, useWide } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { colours, space } from '../../constants/theme';
import type { CertificateQuery, StatusFilter } from '../../data/certificates/list';
import { prepareSearch } from '../../store/certificates/lists';

export type Filters = Pick<CertificateQuery, 'status' | 'type' | 'search' | 'engineerId'>;

export const STATUSES: Option<StatusFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'pending', label: 'Pending' },
  { value: 'issued', label: 'Issued' },
  { value: 'toEmail', label: 'To email' },
  { value: 'rejected', label: 'Rejected' },
];

const TYPES: Option<CertificateType | undefined>[] = [
  { value: undefined, label: 'Any type' },
  ...Object.entries(TYPE_LABELS).map(([value, label]) => ({ value: value as CertificateType, label })),
];

export function CertificateFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange(changed: Filters): void;
}): ReactElement {
  const [typesOpen, setTypesOpen] = useState(false);
  const wide = useWide();
  const strip = useRef<ScrollView>(null);
  // Home can choose a chip that lies past the edge of a phone.
  const isFar = filters.status === 'toEmail' || filters.status === 'rejected';
  function reveal(): void {
    if (isFar) strip.current?.scrollToEnd({ animated: false });
    else strip.current?.scrollTo({ x: 0, animated: false });
  }
  const onChosen = useEffectEvent(reveal);
  useEffect(() => onChosen(), [isFar]);
  const statuses = (
    <Chips bare label="Status" options={STATUSES} value={filters.status} onChange={(status) => onChange({ status })} />
  );
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Stack grow>
          <SearchField
            label="Search certificates"
            value={filters.search ?? ''}
            onChangeText={(search) => onChange({ search })}
            onFocus={prepareSearch}
          />
        </Stack>
        <IconButton
          icon="tune"
          label="Filter by type"
          aria-expanded={typesOpen}
          colour={filters.type && colours.accentText}
          onPress={() => setTypesOpen(!typesOpen)}
        />
      </Row>
      {/* A mouse cannot swipe, so in a wide window the chips wrap. */}
      {wide ? (
        statuses
      ) : (
        <ScrollView
          ref={strip}
          onContentSizeChange={reveal}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.strip}
        >
          {statuses}
        </ScrollView>
      )}
      {filters.engineerId && <Text variant="muted">{"Yours only. All shows your colleagues' too."}</Text>}
      {(typesOpen || filters.type) && (
        <Chips bare label="Type" options={TYPES} value={filters.type} onChange={(type) => onChange({ type })} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.md }, strip: { paddingHorizontal: space.md } });
