import { PERIODS, type Period } from '@hvac/core/reminders/periods';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space, tones } from '../../constants/theme';
import { PERIOD_LOOKS } from './periodLooks';

interface Props {
  counts: Record<Period, number>;
  chosen: Period | null;
  onChoose: (period: Period | null) => void;
}

/** Each narrows the list to its period, and a second tap widens it again. */
export function PeriodTiles({ counts, chosen, onChoose }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      {PERIODS.map((period) => {
        const { label, tone } = PERIOD_LOOKS[period];
        const { text, fill } = tones[tone];
        const on = period === chosen;
        return (
          <Touchable
            key={period}
            role="checkbox"
            aria-checked={on}
            label={`${label}: ${counts[period]}`}
            onPress={() => onChoose(on ? null : period)}
            style={[styles.tile, { backgroundColor: fill, borderColor: on ? text : fill }]}
          >
            <Text variant="heading" colour={text} maxFontSizeMultiplier={1.3}>
              {counts[period].toLocaleString('en-GB')}
            </Text>
            <Text variant="small" colour={text} centre maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.md, borderWidth: 2 },
  label: { fontWeight: '700' },
});
