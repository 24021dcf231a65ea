import { LINES, type Line } from '@hvac/core/certificates/heads/lines';
import { listed } from '@hvac/core/certificates/heads/naming';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Card, Stack } from '../../../../components/Layout';
import { toneIcons } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { colours, size, space, tones } from '../../../../constants/theme';
import { sameData } from '../entries';
import { NearRows } from './NearRows';
import { flagOf, type Flag, type TableProps } from './table';

interface Props extends Line, Pick<TableProps, 'onOpen'> {
  id: string;
  name: string;
  flag: Flag | undefined;
  height: number;
}

const LineRow = memo(function LineRow(props: Props): ReactElement {
  const { id, name, title, detail, open, failed, flag, height, onOpen } = props;
  const tone = flag?.tone ?? (failed ? 'danger' : undefined);
  const said = flag?.message ?? detail;
  return (
    <Touchable label={listed([name, said, open])} onPress={() => onOpen(id)} style={[styles.line, { height }]}>
      <Stack gap="none" grow>
        <Text variant="label" colour={colours.heading} numberOfLines={1}>
          {title}
        </Text>
        {said ? (
          <Text variant="muted" colour={tone && tones[tone].text} numberOfLines={1}>
            {said}
          </Text>
        ) : null}
      </Stack>
      {tone ? (
        <Icon name={toneIcons[tone]} size={20} colour={tones[tone].text} />
      ) : open ? (
        <Text variant="small" colour={colours.accentText}>
          {open}
        </Text>
      ) : (
        <Icon name="check" size={20} colour={colours.success} />
      )}
      <Icon name="chevron-right" size={20} colour={colours.muted} />
    </Touchable>
  );
}, sameData);

/** A table on a phone: a line for each row, which opens it. */
export function Lines({ table, rows, state, onOpen }: TableProps): ReactElement {
  const height = Math.max(size.control, Math.ceil(40 * Math.min(useWindowDimensions().fontScale, 2)) + 12);
  function draw(index: number): ReactElement {
    const row = rows[index] as (typeof rows)[number];
    const line = LINES[table](state.draft, index);
    const name = table === 'headReadings' ? row.title : listed([row.title, line.title]);
    const props = { id: row.key, name: name ?? '', flag: flagOf(row, state), height, onOpen };
    return <LineRow key={row.key} {...line} {...props} />;
  }
  return (
    <Card style={styles.card}>
      <NearRows count={rows.length} rowHeight={height} draw={draw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 12,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
});
