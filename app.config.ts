import type { ExpoConfig } from 'expo/config';

const PAGE = '#0b0d14';

const appId = process.env.APP_ID || 'app.voiceledger';
const androidMapsKey = process.env.ANDROID_MAPS_KEY || undefined;
const usesICloud = !/^\s*(off|no|false|0)\s*$/i.test(process.env.ICLOUD ?? '');

const config: ExpoConfig = {
  name: 'Voice Ledger',
  slug: 'voice-ledger',
  scheme: 'voiceledger',
  version: '2.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    // Local networking is for the development build's connection to Metro.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    // The default copies the ledger to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE,
    },
    // Libraries ask for these. The system's photo picker needs no access to storage.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Set only by `npm run build:web -- /folder`.
  experiments: { baseUrl: process.env.WEB_BASE_PATH || undefined },
  extra: { hasAndroidMapsKey: androidMapsKey !== undefined },
  plugins: [
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Voice Ledger listens only while you hold the talk button, to log what you spent.',
        speechRecognitionPermission: 'Your words are turned into an expense on this device. No audio is sent anywhere.',
        // The first is the on-device recogniser, which Android hides from apps that do not name it.
        androidSpeechServicePackages: ['com.google.android.as', 'com.google.android.tts'],
      },
    ],
    [
      'expo-image-picker',
      // microphonePermission stays unset: false would take the microphone from the whole app.
      {
        cameraPermission: 'Take a photo of a receipt to keep with its expense.',
        photosPermission: 'Choose a photo of a receipt to keep with its expense.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Each expense is saved with where you were, to draw your route on the trip map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    'expo-sqlite',
    'expo-localization',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: PAGE }],
    // Without scenes, an app built with the newest Xcode crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ...(usesICloud ? ['./modules/icloud-folder/plugin.js'] : []),
  ],
};

export default config;
