import { phone as mockPhone } from '../phone';

beforeEach(mockPhone.reset);

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...mockPhone.expoNotifications,
}));
jest.mock('react-native-permissions', () => ({
  async canScheduleExactAlarms() {
    if (jest.requireActual('react-native').Platform.OS !== 'android')
      throw new Error('Only on Android.');
    return mockPhone.hasExactAlarms;
  },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => void (mockPhone.dailyTask = { name, run }),
}));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  async registerTaskAsync(name, options) {
    if (mockPhone.dailyTask?.name !== name) throw new Error(`Task '${name}' is not defined.`);
    Object.assign(mockPhone.dailyTask, options);
  },
}));

// The widget library's own JavaScript runs; only its native half is replaced.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
    drawWidgetById(trees) {
      mockPhone.widget = trees;
      mockPhone.drawCount++;
    },
  },
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const widgetSupport = { updateAt: async (atMs) => void (mockPhone.widgetAlarmMs = atMs) };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'WidgetSupport' ? widgetSupport : expo.requireOptionalNativeModule(name),
  };
});
