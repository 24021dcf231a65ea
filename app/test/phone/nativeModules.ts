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
jest.mock('expo-audio', () => {
  const recorder = { isRecording: false, stop: async () => {} };
  return { RecordingPresets: { HIGH_QUALITY: {} }, useAudioRecorder: () => recorder };
});
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: async () => ({ granted: true }),
  getCalendars: async () => [],
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ granted: true }),
}));
// Jest gives no bytes for an asset.
jest.mock('../../src/platform/fonts', () => {
  const read = (weight) =>
    require('node:fs').readFileSync(require.resolve(`@hvac/core/fonts/Inter-${weight}.ttf`), 'base64');
  return { loadFonts: async () => ({ regular: read('Regular'), bold: read('Bold') }) };
});

// A phone has no `Buffer`. Where it sees one, the text decoder takes Expo's UTF-8-only `TextDecoder` for Node's.
const { Buffer } = global;
global.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
global.Buffer = Buffer;
