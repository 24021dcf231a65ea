import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins.js';

const NAVY = '#0B1E3F';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'uk.hvaccertificates.app';

// Several plugins write the same permission text, and the last one wins, so each gets the same words.
const cameraPermission = 'The camera photographs your work and reads data plates and QR labels.';
const microphonePermission = 'The microphone records voice notes for your team.';
const faceIDPermission = "Face ID unlocks your company's certificates.";

const config: ExpoConfig = {
  name: 'HVAC Certificates',
  slug: 'hvac-certificates',
  version: '1.0.0',
  scheme: 'hvaccert',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-white.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission, microphonePermission, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Photos that you choose go on certificates, jobs and messages.',
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Due visits and scheduled jobs go in the calendar that you choose.',
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#FF6B00' }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    [
      'react-native-ble-plx',
      { bluetoothAlwaysPermission: 'Bluetooth connects to your label printer.', neverForLocation: true },
    ],
    'expo-mail-composer',
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
};

// Reminders are local, so the push entitlement that expo-notifications adds is taken off again.
export default withEntitlementsPlist(config, (result) => {
  delete result.modResults['aps-environment'];
  return result;
});
