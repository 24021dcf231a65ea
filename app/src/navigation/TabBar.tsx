import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colours, radius, size, space } from '../constants/theme';
import type { TabName } from './tabs';
import { nav } from './useNav';
import { useTabs } from './useTabs';

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Certificates: 'assignment',
  Customers: 'groups',
  Messages: 'chat',
  Stock: 'inventory',
  More: 'more-horiz',
};

interface TabProps {
  name: TabName;
  count: number;
  active: boolean;
  side?: boolean;
}

function Tab({ name, count, active, side }: TabProps): ReactElement {
  const [on, off] = side ? [colours.onHero, colours.onHeroMuted] : [colours.accentText, colours.muted];
  const colour = active ? on : off;
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={count > 0 ? `${name}, ${count} unread` : name}
      onPress={() => nav.go(name)}
      style={side ? [styles.sideTab, active && styles.sideActive] : [styles.tab, active && styles.active]}
    >
      <View>
        <Icon name={ICONS[name]} size={24} colour={active && side ? colours.accent : colour} />
        {count > 0 && (
          <View style={[styles.count, side && styles.sideCount]}>
            <Text variant="small" colour={colours.onAccent} allowFontScaling={false} style={styles.bold}>
              {Math.min(count, 99)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={side ? 'strong' : 'small'}
        colour={colour}
        numberOfLines={1}
        maxFontSizeMultiplier={side ? 2 : 1}
        style={styles.bold}
      >
        {name}
      </Text>
    </Touchable>
  );
}

function Tabs({ current, side }: { current: string; side?: boolean }): ReactElement[] {
  return useTabs().map((tab) => <Tab key={tab.name} {...tab} side={side} active={tab.name === current} />);
}

export function TabBar({ current }: { current: string }): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <Tabs current={current} />
    </View>
  );
}

export function Sidebar({ current }: { current: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top + space.md }]}>
      <View style={styles.brand}>
        <Icon name="ac-unit" size={26} colour={colours.accent} />
        <Text variant="heading" colour={colours.onHero}>
          HVAC Certificates
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.sideTabs}>
        <Tabs current={current} side />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.border },
  tab: {
    flexGrow: 1,
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  active: { borderTopColor: colours.accent },
  bold: { fontWeight: '700' },
  count: {
    position: 'absolute',
    top: -4,
    left: 14,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
  sidebar: { width: 228, paddingHorizontal: 12, gap: space.lg, backgroundColor: colours.hero },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  sideTabs: { gap: space.xs },
  sideTab: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: radius.sm },
  sideCount: { top: 4, left: 156 },
  sideActive: { backgroundColor: colours.heroLine },
});
