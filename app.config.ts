import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import identity from './app/Constants/identity.json';

// The splash is the accent in both themes, since it shows before the user's choice can be read.
const ACCENT = '#405DF0';

const font = (weight: string): `./${string}` =>
  `./node_modules/@expo-google-fonts/space-grotesk/${weight}/SpaceGrotesk_${weight}.ttf`;

const ICONS =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const widget: WithAndroidWidgetsParams = {
  fonts: [font('500Medium'), font('600SemiBold')],
  widgets: [
    {
      name: identity.widgetName,
      label: 'Today',
      description: 'The time, your next event and how many there are today',
      minWidth: '180dp',
      minHeight: '110dp',
      targetCellWidth: 3,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest that Android allows. It backs up the alarm in modules/widget-support.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Radial Daily Planner',
  slug: 'radial-daily-planner',
  scheme: identity.scheme,
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identity.appId, supportsTablet: true },
  android: {
    package: identity.appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    // The first plugin listed is the last to edit the files, so it can undo the libraries' additions.
    './plugins/withPermissions.ts',
    // Built with Xcode 27, an app that has not adopted scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    // The app is in English, and a mirrored layout would part the dial's views from its drawing.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    'react-native-edge-to-edge',
    ['react-native-permissions', { iosPermissions: ['Notifications'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification.png',
        color: ACCENT,
        sounds: [`./assets/${identity.alarmSound}`],
      },
    ],
    // Built in, these need no loading at launch. iOS would know the text's by other names.
    [
      'expo-font',
      { fonts: [ICONS], android: { fonts: ['400Regular', '500Medium', '600SemiBold'].map(font) } },
    ],
    'expo-background-task',
    ['react-native-android-widget', widget],
    './plugins/withWidget.ts',
  ],
};

export default config;
