import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Divider, Row, Stack, surfaces } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './useAction';

export interface Count {
  label: string;
  /** Undefined while it is being counted. */
  value: number | undefined;
  onPress?: Action;
}

/** The navy card of figures. */
export function CountCard({
  title,
  icon,
  counts,
}: {
  title: string;
  icon: IconName;
  counts: readonly Count[];
}): ReactElement {
  return (
    <Stack gap="sm" style={styles.hero}>
      <Row style={styles.heroHead}>
        <Icon name={icon} size={18} colour={colours.accent} />
        <Text variant="caps" colour={colours.onHero}>
          {title}
        </Text>
      </Row>
      <Divider colour={colours.heroLine} />
      <Row gap="none" style={styles.counts}>
        {counts.map(({ label, value, onPress }, index) => {
          const style = [styles.count, index > 0 && styles.ruled];
          const figure = (
            <>
              <Text variant="title" colour={colours.onHero} maxFontSizeMultiplier={1.3}>
                {value?.toLocaleString('en-GB') ?? '–'}
              </Text>
              <Text variant="label" colour={colours.onHeroMuted} centre>
                {label}
              </Text>
            </>
          );
          return onPress ? (
            <Touchable key={label} label={`${label}: ${value ?? 'counting'}`} onPress={onPress} style={style}>
              {figure}
            </Touchable>
          ) : (
            <View key={label} style={style}>
              {figure}
            </View>
          );
        })}
      </Row>
    </Stack>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  detail?: string;
  disabled?: boolean;
  onPress: Action;
}

/** Two to a line inside `<Row wrap>`. */
export function ActionTile({ icon, label, detail, ...press }: TileProps): ReactElement {
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} {...press} style={[surfaces.card, styles.tile]}>
      {(busy) => (
        <>
          <View style={styles.disc}>
            {busy ? (
              <ActivityIndicator aria-hidden color={colours.accentText} />
            ) : (
              <Icon name={icon} size={20} colour={colours.accentText} />
            )}
          </View>
          <Stack gap="none" grow>
            <Text variant="label" colour={colours.heading}>
              {label}
            </Text>
            {detail ? <Text variant="small">{detail}</Text> : null}
          </Stack>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colours.hero, borderRadius: radius.lg, padding: space.md },
  heroHead: { paddingBottom: space.xs },
  counts: { alignItems: 'stretch', paddingTop: space.xs },
  count: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  ruled: { borderLeftWidth: 1, borderLeftColor: colours.heroLine },
  tile: {
    flexGrow: 1,
    flexBasis: '46%',
    alignSelf: 'stretch',
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
  },
  disc: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colours.accentTint },
});
