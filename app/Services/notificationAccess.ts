import identity from '@Constants/identity.json';
import type { Delivery } from '@Planner/reminders';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import { createChannel } from './notificationChannels';

export interface Access {
  /** `askable`: the system would show its prompt. `blocked`: only its settings can allow them. */
  permission: 'granted' | 'askable' | 'blocked' | 'unsupported';
  /** Android's channels that the user has switched off. */
  muted: Delivery[];
  /** Android's exact-alarm access; null where there are no alarms. */
  hasExactAlarms: boolean | null;
}

export interface NotificationAccess {
  read: () => Promise<Access>;
  request: () => Promise<unknown>;
  /** Reports a change made while the app stays in front, which a phone's settings never are. */
  onChange?: (listener: () => void) => () => void;
  openSettings?: () => Promise<unknown>;
  openAlarmSettings?: () => Promise<unknown>;
}

const DELIVERIES: Delivery[] = ['notification', 'alarm'];

async function readAndroidAccess(): Promise<Omit<Access, 'permission'>> {
  const channels = await Promise.all(DELIVERIES.map(createChannel));
  return {
    muted: DELIVERIES.filter((_, index) => channels[index]?.importance === AndroidImportance.NONE),
    hasExactAlarms: await canScheduleExactAlarms(),
  };
}

async function read(): Promise<Access> {
  const rest =
    Platform.OS === 'android' ? await readAndroidAccess() : { muted: [], hasExactAlarms: null };
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return { permission: 'granted', ...rest };
  // Android 13 says `denied` before any prompt, and `granted: true` for an app that is switched off.
  return { permission: canAskAgain && !granted ? 'askable' : 'blocked', ...rest };
}

export const notificationAccess: NotificationAccess = {
  read,
  async request() {
    // Reading creates the channels, which Android wants before it prompts.
    await read();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  openSettings: () => Linking.openSettings(),
  openAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${identity.appId}`,
    }),
};
