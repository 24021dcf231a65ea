import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../components/Layout';
import { ScreensContext } from '../components/ListDetail';
import { colours, isDark } from '../constants/theme';
import { useServices } from '../store/services';
import { linking } from './linking';
import { PlacementContext, type Placement } from './placement';
import { components } from './routeComponents';
import { routeNames } from './routes';
import { Sidebar, TabBar } from './TabBar';
import { isTab } from './tabs';
import { nav, navigationRef } from './useNav';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const STACKED: Placement = { canGoBack: true, aboveTabBar: false };
const TABBED: Placement = { canGoBack: false, aboveTabBar: true };
const BESIDE_SIDEBAR: Placement = { canGoBack: false, aboveTabBar: false };

const theme: Theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colours.page } };

function TabScreens(): ReactElement {
  const wide = useWide();
  return (
    <PlacementContext value={wide ? BESIDE_SIDEBAR : TABBED}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => !wide && <TabBar current={state.routeNames[state.index] ?? 'Home'} />}
      >
        {routeNames.filter(isTab).map((name) => (
          <Tabs.Screen key={name} name={name} component={components[name]} />
        ))}
      </Tabs.Navigator>
    </PlacementContext>
  );
}

function currentTab(state: NavigationState | undefined): string {
  const tabs = state?.routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Home';
}

/** A tapped reminder may be what launched the app, before there is anything to navigate. */
function whenReady(go: () => void): void {
  if (navigationRef.isReady()) return go();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    go();
  });
}

const TAPS = {
  due: (date: string): void => whenReady(() => nav.go('Due', { date })),
  timer: (id: string): void => whenReady(() => nav.go('Editor', { id, step: 'tests' })),
};

export function AppNavigator(): ReactElement {
  const wide = useWide();
  const [tab, setTab] = useState('Home');
  useServices(TAPS);
  return (
    <View style={styles.frame}>
      {wide && <Sidebar current={tab} />}
      <View role="main" style={styles.fill}>
        <ScreensContext value={components}>
          <PlacementContext value={STACKED}>
            <NavigationContainer
              ref={navigationRef}
              theme={theme}
              linking={linking}
              documentTitle={{ enabled: false }}
              onReady={() => setTab(currentTab(navigationRef.getRootState()))}
              onStateChange={(state) => setTab(currentTab(state))}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabScreens} />
                {routeNames
                  .filter((name) => !isTab(name))
                  .map((name) => (
                    <Stack.Screen key={name} name={name} component={components[name]} />
                  ))}
              </Stack.Navigator>
            </NavigationContainer>
          </PlacementContext>
        </ScreensContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
