import { formatKg } from '@hvac/core/certificates/fgas/format';
import type { Id } from '@hvac/core/records/common';
import { CYLINDER_USES } from '@hvac/core/stock/labels';
import { gasHeld } from '@hvac/core/stock/levels';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row, Stack, surfaces } from '../../components/Layout';
import { List } from '../../components/List';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CylinderRow } from '../../data/stock/ledger';
import { useNav } from '../../navigation/useNav';
import { useCylinders } from '../../store/stock/stock';
import { cylinderBadge } from './badges';
import { FigureCard } from './FigureCard';

export interface VanListProps {
  memberId: Id;
  header: ReactElement;
  /** Left out while the app is read-only. */
  onAdd?: () => void;
}

function CylinderCard({ cylinder }: { cylinder: CylinderRow }): ReactElement {
  const nav = useNav();
  const { id, gas, cylinderNo, use, grams } = cylinder;
  const badge = cylinderBadge(cylinder);
  const label = [cylinderNo, gas, CYLINDER_USES[use], formatKg(grams), badge?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => nav.go('Cylinder', { id })} style={surfaces.card}>
      <Row spread gap="md">
        <Stack gap="none" grow>
          <Text variant="heading">{gas}</Text>
          <Text variant="muted">{`${CYLINDER_USES[use]} · ${cylinderNo}`}</Text>
        </Stack>
        <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
          <Text variant="heading">{formatKg(grams)}</Text>
          {badge && <Badge {...badge} />}
        </Stack>
      </Row>
    </Touchable>
  );
}

export function CylinderList({ memberId, header, onAdd }: VanListProps): ReactElement {
  const live = useCylinders(memberId);
  const [showReturned, setShowReturned] = useState(false);
  const held = live.data?.filter((cylinder) => !cylinder.returned) ?? [];
  const returned = live.data?.filter((cylinder) => cylinder.returned) ?? [];
  const totals = gasHeld(held).map(({ label, grams }) => ({ label, value: formatKg(grams) }));
  return (
    <List
      data={showReturned ? [...held, ...returned] : held}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CylinderCard cylinder={item} />}
      ListHeaderComponent={
        <Stack>
          {header}
          {held.length > 1 && <FigureCard title="Gas in this van" icon="propane-tank" figures={totals} />}
        </Stack>
      }
      ListEmptyComponent={
        <Loaded live={live}>
          {() => (
            <EmptyState
              icon="propane-tank"
              title="No cylinders in this van"
              message="Add the cylinders that you carry. Gas entered on a certificate then comes off them."
              action={onAdd && { label: 'Add a cylinder', onPress: onAdd }}
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        returned.length > 0 && !showReturned ? (
          <Button
            variant="link"
            label={`Show returned cylinders (${returned.length})`}
            onPress={() => setShowReturned(true)}
          />
        ) : null
      }
    />
  );
}
