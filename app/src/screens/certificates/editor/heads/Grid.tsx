import type { Field, Group } from '@hvac/core/certificates/fields';
import { unitOf } from '@hvac/core/certificates/figures';
import { airChange, changeText } from '@hvac/core/certificates/heads/air';
import type { Certificate } from '@hvac/core/certificates/records';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../../components/Button';
import { toneIcons } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { colours, radius, size, space, tones } from '../../../../constants/theme';
import { useGridKeys } from '../../../../platform/gridKeys';
import { entriesOf, sameData, type Entry } from '../entries';
import { Cell } from './Cell';
import { checkedText } from './Checks';
import { NearRows } from './NearRows';
import { flagOf, isStamp, leafOf, type Flag, type TableProps } from './table';

const ROW_HEIGHT = size.target + 1;
/** The sidebar and the page's margins. */
const BESIDE = 280;
const WIDEST = 1080;

/** Shares of the width. The rest have 1. */
const SHARES: Record<string, number> = {
  tag: 1.2,
  location: 2.4,
  model: 2,
  serial: 2,
  boxId: 0.9,
  port: 0.8,
  onC: 1.2,
  offC: 1.2,
  level: 0.9,
  drain: 0.9,
  filter: 0.9,
  checkedBy: 1.8,
};

interface Column {
  heading: string;
  share: number;
  /** The place of its field in a row, or else what it shows. */
  holds: number | ((row: Group, draft: Certificate) => string);
}

function columnsFor(field: Field, index: number): Column[] {
  const leaf = leafOf(field);
  const share = SHARES[leaf] ?? 1;
  if (leaf === 'checkedBy')
    return [{ heading: field.label, share, holds: ({ key }, draft) => checkedText(draft.headChecks[key]) }];
  if (isStamp(field)) return [];
  const own = {
    heading: field.kind === 'figure' ? `${field.label} ${unitOf(field)}` : field.label,
    share,
    holds: index,
  };
  if (leaf !== 'offC') return [own];
  function difference({ key }: Group, { running }: Certificate): string {
    const change = airChange(running[Number(field.path.split('.')[1])]?.air[key]);
    return change === null ? '' : changeText(change);
  }
  return [own, { heading: 'Change', share, holds: difference }];
}

function Slot({ share, header, children }: { share: number; header?: boolean; children: ReactNode }): ReactElement {
  return (
    <View role={header ? 'columnheader' : 'cell'} style={[styles.slot, { flex: share }]}>
      {children}
    </View>
  );
}

interface RowProps extends Pick<TableProps, 'onOpen'> {
  id: string;
  title: string;
  cells: { share: number; content: Entry | string }[];
  flag: Flag | undefined;
}

const DrawnRow = memo(function DrawnRow({ id, title, cells, flag, onOpen }: RowProps): ReactElement {
  return (
    <View role="row" style={styles.row}>
      {cells.map(({ share, content }, index) => (
        <Slot key={index} share={share}>
          {typeof content === 'string' ? (
            <Text variant="muted" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.text}>
              {content}
            </Text>
          ) : (
            <Cell id={id} {...content} />
          )}
        </Slot>
      ))}
      <View role="cell">
        <IconButton
          icon={flag ? toneIcons[flag.tone] : 'chevron-right'}
          colour={flag ? tones[flag.tone].text : colours.muted}
          label={`Open ${title}`}
          tabIndex={-1}
          onPress={() => onOpen(id)}
        />
      </View>
    </View>
  );
}, sameData);

/** Works out its own cells, so that drawing can give way to a key between rows. */
function GridRow({
  row,
  columns,
  state,
  onOpen,
}: { row: Group; columns: Column[] } & Pick<TableProps, 'state' | 'onOpen'>): ReactElement {
  const entries = entriesOf(row, state);
  const cells = columns.map(({ share, holds }) => ({
    share,
    content: typeof holds === 'number' ? (entries[holds] as Entry) : holds(row, state.draft),
  }));
  return <DrawnRow id={row.key} title={row.title ?? ''} cells={cells} flag={flagOf(row, state)} onOpen={onOpen} />;
}

/** A table in a wide window, typed into directly. `onPaste` hears of several cells pasted into one. */
export function Grid({
  table,
  rows,
  state,
  onOpen,
  onPaste,
}: TableProps & { onPaste?(text: string): void }): ReactElement {
  const holder = useGridKeys(onPaste);
  const named = table === 'headReadings';
  const columns: Column[] = [
    { heading: named ? 'Indoor unit' : 'No.', share: named ? 2.2 : 0.5, holds: ({ row }) => row?.name ?? '' },
    ...(rows[0]?.fields ?? []).flatMap(columnsFor),
  ];
  const room = Math.min(useWindowDimensions().width - BESIDE, WIDEST);
  function draw(index: number): ReactElement {
    const row = rows[index] as Group;
    return <GridRow key={row.key} row={row} columns={columns} state={state} onOpen={onOpen} />;
  }
  return (
    <View
      ref={holder}
      role="table"
      aria-label={`${rows[0]?.row?.heading} table`}
      style={[styles.grid, columns.length > 6 && { width: room, alignSelf: 'center' }]}
    >
      <View role="row" style={[styles.row, styles.header]}>
        {columns.map(({ heading, share }, index) => (
          <Slot key={index} share={share} header>
            <Text
              variant="small"
              colour={colours.heading}
              maxFontSizeMultiplier={1.2}
              style={[styles.text, styles.heading]}
            >
              {heading}
            </Text>
          </Slot>
        ))}
        <View style={styles.end} />
      </View>
      <NearRows count={rows.length} rowHeight={ROW_HEIGHT} draw={draw} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    borderWidth: size.outline,
    borderColor: colours.border,
    borderRadius: radius.xs,
    backgroundColor: colours.card,
  },
  row: { height: ROW_HEIGHT, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.border },
  header: {
    backgroundColor: colours.inset,
    ...Platform.select<object>({ web: { position: 'sticky', top: 0, zIndex: 1 }, default: {} }),
  },
  slot: { minWidth: 0, justifyContent: 'center', borderRightWidth: 1, borderRightColor: colours.border },
  text: { paddingHorizontal: space.sm - 2 },
  heading: { fontWeight: '800' },
  end: { width: size.target },
});
