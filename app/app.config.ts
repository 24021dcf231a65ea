import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins.js';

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
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Push messages and install tracking, which come with expo-notifications.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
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

// The image picker opens the camera on Android 9 and earlier only if it may write to storage. Later versions need not ask.
const withCameraStorage = withAndroidManifest(config, (result) => {
  for (const { $ } of result.modResults.manifest['uses-permission'] ?? []) {
    if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
  }
  return result;
});

// Reminders are local, so the push entitlement that expo-notifications adds is taken off again.
export default withEntitlementsPlist(withCameraStorage, (result) => {
  delete result.modResults['aps-environment'];
  return result;
});
