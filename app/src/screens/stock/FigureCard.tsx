import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Divider, Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, radius, space } from '../../constants/theme';

interface Props {
  title: string;
  icon: IconName;
  figures: readonly { label: string; value: string }[];
}

/** The navy card, for figures with units, two to a line. */
export function FigureCard({ title, icon, figures }: Props): ReactElement {
  return (
    <Stack style={styles.card}>
      <Row>
        <Icon name={icon} size={18} colour={colours.accent} />
        <Text variant="caps" colour={colours.onHero}>
          {title}
        </Text>
      </Row>
      <Divider colour={colours.heroLine} />
      <Row wrap gap="md" style={styles.figures}>
        {figures.map(({ label, value }) => (
          <Stack key={label} gap="none" accessible style={styles.figure}>
            <Text variant="title" colour={colours.onHero} maxFontSizeMultiplier={1.3}>
              {value}
            </Text>
            <Text variant="label" colour={colours.onHeroMuted}>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colours.hero, borderRadius: radius.lg, padding: space.md, gap: 12 },
  figures: { alignItems: 'flex-start' },
  figure: { flexBasis: '45%', flexGrow: 1 },
});
