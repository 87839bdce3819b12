import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.radialdailyplanner';
// The splash is the accent in both themes, since it shows before the user's choice can be read.
const ACCENT = '#405DF0';

const config: ExpoConfig = {
  name: 'Radial Daily Planner',
  slug: 'radial-daily-planner',
  scheme: 'radialplanner',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    'react-native-edge-to-edge',
  ],
};

export default config;
