/** Stand-ins for native code that jest-expo leaves out or leaves hollow. The app's own adapters stay real. */
import 'react-native-gesture-handler/jestSetup';

global.IS_REACT_ACT_ENVIRONMENT = false;

// jest-expo's SQLite and AES throw, and its random values are zeros.
jest.mock('../../src/platform/device', () => ({ device: require('../support/nodeDevice').nodeDevice() }));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  class WebView extends Component {
    injectJavaScript() {}
    render() {
      return createElement('WebView', this.props);
    }
  }
  return { WebView };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-audio', () => {
  const recorder = { isRecording: false, stop: async () => {} };
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    useAudioRecorder: () => recorder,
    getRecordingPermissionsAsync: async () => ({ granted: true }),
  };
});
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: async () => ({ granted: true }),
  getCalendars: async () => [],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  scheduleNotificationAsync: async () => {},
  cancelScheduledNotificationAsync: async () => {},
  requestPermissionsAsync: async () => ({ granted: true }),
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

const { AppState } = require('react-native');
AppState.currentState = 'active';
AppState.listeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') AppState.listeners.add(listener);
  return { remove: () => AppState.listeners.delete(listener) };
};

// Hermes lacks it, so a library that called it would throw.
delete Array.prototype.toSorted;

// A phone has no `Buffer`. Where it sees one, the text decoder takes Expo's UTF-8-only `TextDecoder` for Node's.
const { Buffer } = global;
global.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
global.Buffer = Buffer;
