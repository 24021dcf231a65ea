import { levelOf } from '@hvac/core/stock/levels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colours, space } from '../../constants/theme';
import type { ItemRow } from '../../data/stock/ledger';
import { useNav } from '../../navigation/useNav';
import { adjustItem, useStockItems } from '../../store/stock/stock';
import { itemBadge } from './badges';
import type { VanListProps } from './CylinderList';

function ItemCard({ item, readOnly }: { item: ItemRow; readOnly: boolean }): ReactElement {
  const nav = useNav();
  const { id, name, sku, qty } = item;
  const badge = itemBadge(item);
  const label = [name, `${qty} in the van`, badge?.label].filter(Boolean).join(', ');
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable label={label} onPress={() => nav.go('StockItem', { id })} style={styles.name}>
          <Text variant="strong" colour={colours.heading} numberOfLines={2}>
            {name}
          </Text>
          <Row wrap>
            {sku ? <Text variant="muted">{sku}</Text> : null}
            {badge && <Badge {...badge} />}
          </Row>
        </Touchable>
        <IconButton
          icon="remove"
          label={`One less ${name}`}
          disabled={readOnly || qty <= 0}
          onPress={() => adjustItem(id, { change: -1 })}
          style={styles.step}
        />
        <Text variant="heading" centre style={styles.qty}>
          {qty}
        </Text>
        <IconButton
          icon="add"
          label={`One more ${name}`}
          disabled={readOnly}
          onPress={() => adjustItem(id, { change: 1 })}
          style={styles.step}
        />
      </Row>
    </Card>
  );
}

export function ItemList({ memberId, header, onAdd }: VanListProps): ReactElement {
  const live = useStockItems(memberId);
  const low = live.data?.filter((item) => levelOf(item) !== 'ok') ?? [];
  return (
    <List
      data={live.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemCard item={item} readOnly={!onAdd} />}
      ListHeaderComponent={header}
      // Below the list, so that a row never moves from under a thumb that is counting.
      ListFooterComponent={
        low.length > 0 ? (
          <Notice tone="warning" title="To reorder">
            {low.map(({ name }) => name).join(', ')}
          </Notice>
        ) : null
      }
      ListEmptyComponent={
        <Loaded live={live}>
          {() => (
            <EmptyState
              icon="inventory"
              title="No parts in this van"
              message="Add the parts that you carry. Those used on a certificate then come off the count."
              action={onAdd && { label: 'Add a part', onPress: onAdd }}
            />
          )}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: 10 },
  name: { flex: 1, justifyContent: 'center', gap: space.xs },
  step: { backgroundColor: colours.inset, borderWidth: 1, borderColor: colours.border },
  qty: { minWidth: 36, flexShrink: 0 },
});
