import { formatDate } from '@hvac/core/dates/dates';
import { counted } from '@hvac/core/reminders/wording';
import type { MonthLoad } from '@hvac/core/reminders/workload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, useWide } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, radius, space } from '../../constants/theme';

const TALLEST = 52;

/** "Jan 2027" */
const monthName = (month: string): string => formatDate(month).replace('1 ', '');

/** A bar is as wide as three figures. */
const short = (visits: number): string => (visits < 1000 ? String(visits || '') : `${Math.round(visits / 1000)}k`);

export function WorkloadChart({ months }: { months: readonly MonthLoad[] }): ReactElement {
  const letters = useWide() ? 3 : 1;
  const most = Math.max(1, ...months.map(({ visits }) => visits));
  const total = months.reduce((sum, { visits }) => sum + visits, 0);
  const spoken = months.map(({ month, visits }) => `${monthName(month)}: ${visits}`).join(', ');
  return (
    <Stack gap="sm" style={styles.card}>
      <Row spread>
        <Text variant="caps" colour={colours.onHero}>
          Coming 12 months
        </Text>
        <Text variant="label" colour={colours.onHeroMuted}>
          {counted(total, 'visit')}
        </Text>
      </Row>
      <Row gap="none" accessible role="img" aria-label={`Visits by month. ${spoken}`} style={styles.plot}>
        {months.map(({ month, visits }, index) => (
          <View key={month} style={styles.column}>
            <Text variant="small" colour={colours.onHero} allowFontScaling={false}>
              {short(visits)}
            </Text>
            <View
              style={[
                styles.bar,
                { height: 2 + (TALLEST * visits) / most },
                { backgroundColor: visits === 0 ? colours.heroLine : index === 0 ? colours.onHero : colours.accent },
              ]}
            />
            <Text variant="small" colour={index === 0 ? colours.onHero : colours.onHeroMuted} allowFontScaling={false}>
              {monthName(month).slice(0, letters)}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colours.hero, borderRadius: radius.lg, padding: space.md, paddingBottom: 12 },
  plot: { alignItems: 'flex-end', minHeight: TALLEST + 38, marginHorizontal: -space.xs },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '64%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
