import type { OccurrenceRef } from '@Planner/plan';
import { type Alert, alertSchema } from '@Planner/reminders';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  type NotificationRequest,
  type NotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { CHANNELS } from './notificationChannels';

/** By identifier. An alert that this version cannot read is undefined. */
export type HeldAlerts = Map<string, Alert | undefined>;

export interface Notifications {
  /** The most alerts that may be scheduled at once. */
  capacity: number;
  listScheduled: () => Promise<HeldAlerts>;
  schedule: (alert: Alert) => Promise<unknown>;
  cancel: (id: string) => Promise<unknown>;
  /** Those that have fired and are still on show. */
  listShown: () => Promise<HeldAlerts>;
  dismiss: (id: string) => Promise<unknown>;
  /** Reports each tap on a reminder once, the one that launched the app included. */
  onOpen: (listener: (occurrence: OccurrenceRef) => void) => () => void;
}

const alertIn = (request: NotificationRequest): Alert | undefined =>
  alertSchema.safeParse(request.content.data).data;

const byId = (requests: NotificationRequest[]): HeldAlerts =>
  new Map(requests.map((request) => [request.identifier, alertIn(request)]));

// Without a handler, a reminder that fires while the app is in front is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  // iOS keeps 64. Android throws at 500 alarms, which the widget and WorkManager share.
  capacity: Platform.OS === 'ios' ? 64 : 450,
  listScheduled: async () => byId(await getAllScheduledNotificationsAsync()),
  schedule(alert) {
    const { id: channelId, content } = CHANNELS[alert.delivery];
    return scheduleNotificationAsync({
      identifier: alert.id,
      content: { ...content, title: alert.title, body: alert.body, data: alert },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: alert.fireAtMs, channelId },
    });
  },
  cancel: cancelScheduledNotificationAsync,
  listShown: async () => byId((await getPresentedNotificationsAsync()).map((one) => one.request)),
  dismiss: dismissNotificationAsync,
  onOpen(listener) {
    const open = ({ notification }: NotificationResponse): void => {
      clearLastNotificationResponse();
      const alert = alertIn(notification.request);
      if (alert) listener(alert);
    };
    const subscription = addNotificationResponseReceivedListener(open);
    const launchedBy = getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    return () => subscription.remove();
  },
};
