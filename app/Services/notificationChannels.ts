import identity from '@Constants/identity.json';
import type { Delivery } from '@Planner/reminders';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  type NotificationChannel,
  type NotificationChannelInput,
  type NotificationContentInput,
  setNotificationChannelAsync,
} from 'expo-notifications';

const ALARM_VIBRATION_MS = [0, ...Array.from({ length: 10 }, () => [1000, 1000]).flat()];

interface Channel {
  /** Android freezes a channel's sound and vibration, so a change to either needs a new id. */
  id: string;
  settings: NotificationChannelInput;
  /** What iOS and Android 7, which have no channels, go by. */
  content: NotificationContentInput;
}

export const CHANNELS: Record<Delivery, Channel> = {
  notification: {
    id: 'reminders-1',
    settings: { name: 'Reminders', importance: AndroidImportance.HIGH, enableVibrate: true },
    content: { sound: true },
  },
  alarm: {
    id: 'alarms-1',
    settings: {
      name: 'Alarms',
      importance: AndroidImportance.MAX,
      sound: identity.alarmSound,
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: ALARM_VIBRATION_MS,
    },
    content: {
      sound: identity.alarmSound,
      vibrate: ALARM_VIBRATION_MS,
      priority: AndroidNotificationPriority.MAX,
    },
  },
};

/** Safe to repeat. Resolves with the channel as the user has left it. */
export const createChannel = (delivery: Delivery): Promise<NotificationChannel | null> =>
  setNotificationChannelAsync(CHANNELS[delivery].id, CHANNELS[delivery].settings);
