import { IconRow } from '@Components/IconRow';
import { Text } from '@Components/Text';
import { REMINDER_DAYS } from '@Planner/reminders';
import { formatCount, formatShortDate, formatTime } from '@Planner/text/format';
import { dayOf } from '@Planner/time/days';
import { wallMinuteAt } from '@Planner/time/zones';
import type { Access } from '@Services/notificationAccess';
import { ALARM_SETTINGS, BROWSER_NOTE, permissionAction } from '@Store/accessWarning';
import { useClock, useToday } from '@Store/clockStore';
import { useReminders } from '@Store/reminderStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

const PERMISSION_TEXT: Record<Access['permission'], string> = {
  granted: 'Allowed',
  askable: 'Not allowed yet. Reminders need them.',
  blocked: `Off, so reminders won't fire. Allow them in the ${
    Platform.OS === 'web' ? "browser's settings for this site" : "system's settings"
  }.`,
  unsupported: "This browser can't show them, so reminders won't fire.",
};

/** What the system allows, and how far the scheduled reminders reach. */
export function ReminderStatus(): ReactNode {
  const access = useReminders((state) => state.access);
  if (!access) return null;
  const { permission, muted, hasExactAlarms } = access;
  const isGranted = permission === 'granted';
  const isPartlyMuted = isGranted && muted.length > 0;
  return (
    <>
      <IconRow
        icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
        title="Notifications"
        subtitle={isPartlyMuted ? 'Allowed, but a category is off.' : PERMISSION_TEXT[permission]}
        tone={permission === 'blocked' || isPartlyMuted ? 'warning' : undefined}
        onPress={permissionAction(access)?.onPress}
      />
      {hasExactAlarms !== null && (
        <IconRow
          icon="alarm-outline"
          title="Exact alarms"
          subtitle={
            hasExactAlarms
              ? 'Allowed'
              : 'Off, so alarms come as notifications and any reminder may be late.'
          }
          tone={hasExactAlarms ? undefined : 'warning'}
          // From Android 13 the access comes with the app, and the system has no switch to show.
          onPress={hasExactAlarms ? undefined : ALARM_SETTINGS?.onPress}
        />
      )}
      {isGranted && <Reach />}
      {Platform.OS === 'web' && (
        <Text variant="detail" tone="muted">
          {BROWSER_NOTE}
        </Text>
      )}
    </>
  );
}

function Reach(): ReactNode {
  const count = useReminders(({ scheduled }) => scheduled.length);
  const cutShortAtMs = useReminders((state) => state.cutShortAtMs);
  const timeZone = useClock((now) => now.timeZone);
  const today = useToday();
  const clockFormat = useClockFormat();
  if (count === 0) return null;

  let subtitle = `For the next ${REMINDER_DAYS} days`;
  if (cutShortAtMs !== null) {
    const minute = wallMinuteAt(cutShortAtMs, timeZone);
    const when = `${formatShortDate(dayOf(minute), today)} at ${formatTime(minute, clockFormat)}`;
    subtitle = `That is the limit. They run out on ${when}, so open the app before then.`;
  }
  return (
    <IconRow
      icon="time-outline"
      title={`${formatCount(count, 'reminder')} set`}
      subtitle={subtitle}
    />
  );
}
