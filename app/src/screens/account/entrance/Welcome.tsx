import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colours, radius, space } from '../../../constants/theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** The centred page that stands before the app: sign-in, unlock and the like. */
export function Welcome({ icon, title, message, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const clear = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <View style={styles.page}>
      <View style={[styles.disc, styles.upper]} />
      <View style={[styles.disc, styles.lower]} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.middle, clear]}>
        <Stack gap="lg" style={styles.column}>
          <Stack gap="sm" style={styles.head}>
            <View style={styles.mark}>
              <Icon name={icon} size={40} colour={colours.accent} />
            </View>
            <Text variant="caps" colour={colours.accentText}>
              HVAC Certificates
            </Text>
            <Text variant="title" role="heading" aria-level={1} centre>
              {title}
            </Text>
            <Text colour={colours.muted} centre>
              {message}
            </Text>
          </Stack>
          <Stack>{children}</Stack>
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colours.page },
  disc: { position: 'absolute', width: 340, height: 340, borderRadius: radius.pill, opacity: 0.05 },
  upper: { top: -130, right: -110, backgroundColor: colours.heading },
  lower: { bottom: -170, left: -130, backgroundColor: colours.accent },
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  head: { alignItems: 'center' },
  mark: { padding: 20, marginBottom: space.sm, borderRadius: radius.xl, backgroundColor: colours.hero },
});
