/** Stand-ins for native code that jest-expo leaves out or leaves hollow. The app's own adapters stay real. */
import 'react-native-gesture-handler/jestSetup';

global.IS_REACT_ACT_ENVIRONMENT = false;

// jest-expo's SQLite and AES throw, and its random values are zeros.
jest.mock('../../src/platform/device', () => ({ device: require('../support/nodeDevice').nodeDevice() }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: async () => ({ success: true }),
}));
