import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { FeedbackHost } from './components/FeedbackHost';
import { colours, isDark } from './constants/theme';
import { AppNavigator } from './navigation/AppNavigator';
import { AuthGate } from './screens/account/entrance/AuthGate';

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colours.page }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AuthGate>
        <AppNavigator />
      </AuthGate>
      <FeedbackHost />
    </SafeAreaProvider>
  );
}
