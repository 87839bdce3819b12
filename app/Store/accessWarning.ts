import type { Reminder } from '@Planner/plan';
import { type NoticeAction, showFailure } from '@Services/messages';
import { type Access, notificationAccess } from '@Services/notificationAccess';

import { askForNotifications } from './reminderStore';

export interface Warning {
  message: string;
  action?: NoticeAction;
}

export const BROWSER_NOTE = 'In a browser, reminders fire only while this page is open.';

const settingsAction = (open?: () => Promise<unknown>): NoticeAction | undefined =>
  open && { label: 'Open settings', onPress: () => void open().catch(showFailure) };

export const ALARM_SETTINGS = settingsAction(notificationAccess.openAlarmSettings);
const NOTIFICATION_SETTINGS = settingsAction(notificationAccess.openSettings);

/** Where the permission can be changed, if the app can lead there. */
export const permissionAction = ({ permission }: Access): NoticeAction | undefined =>
  permission === 'askable'
    ? { label: 'Allow', onPress: askForNotifications }
    : NOTIFICATION_SETTINGS;

/** Whether every reminder would fire as set, which spares looking for any. */
export const isUnhindered = ({ permission, muted, hasExactAlarms }: Access): boolean =>
  permission === 'granted' && muted.length === 0 && hasExactAlarms !== false;

/** Why these reminders would not fire as they were set to, or null if they would. */
export function accessWarning(access: Access, reminders: Reminder[]): Warning | null {
  if (reminders.length === 0) return null;
  const action = permissionAction(access);

  if (access.permission === 'unsupported') {
    return { message: "This browser can't show notifications, so reminders won't fire." };
  }
  if (access.permission !== 'granted') {
    const remedy = action ? '' : " Allow them in the browser's settings for this site.";
    return { message: `Notifications are off, so reminders won't fire.${remedy}`, action };
  }
  const isInexact = access.hasExactAlarms === false;
  if (
    reminders.some(({ delivery }) => access.muted.includes(isInexact ? 'notification' : delivery))
  ) {
    return { message: "A notification category is off, so some reminders won't fire.", action };
  }
  if (!isInexact) return null;
  const message = reminders.some(({ delivery }) => delivery === 'alarm')
    ? 'Exact alarms are off, so alarms come as notifications and may be late.'
    : 'Exact alarms are off, so reminders may be late.';
  return { message, action: ALARM_SETTINGS };
}
