import type { Plan } from '@Planner/plan';
import { type Alert, alertsToSchedule, fireInstantOf, MAX_LATENESS_MS } from '@Planner/reminders';
import { findOccurrence } from '@Planner/repeat/occurrences';
import type { ClockReading } from '@Planner/time/realTime';
import { instantOf } from '@Planner/time/zones';
import { readNow } from '@Services/deviceTime';
import type { Access } from '@Services/notificationAccess';
import { type HeldAlerts, notifications } from '@Services/notifications';
import { usePlanStore } from '@Store/planStore';
import { recordOutcome, refreshAccess, useReminders } from '@Store/reminderStore';
import { useSettings } from '@Store/settingsStore';

import { attempt } from './attempt';

// Android goes on listing alarms that a force-stop or a revoked access has deleted. So its list is
// believed only once this process has armed them, and only under the same access.
let armedUnder: Access | undefined;

const isSameAlert = (alert: Alert, held: Alert | undefined): boolean =>
  (Object.keys(alert) as (keyof Alert)[]).every((field) => alert[field] === held?.[field]);

/** Those whose time has just passed but which the system has yet to deliver. */
function runningLate(held: HeldAlerts, plan: Plan, { instantMs, timeZone }: ClockReading): Alert[] {
  return [...held.values()].filter((alert): alert is Alert => {
    if (!alert || alert.fireAtMs > instantMs) return false;
    if (alert.fireAtMs < instantMs - MAX_LATENESS_MS) return false;
    const occurrence = findOccurrence(plan, alert);
    if (!occurrence?.reminder) return false;
    const startMs = instantOf(occurrence.startMinute, timeZone);
    return fireInstantOf(startMs, occurrence.reminder) === alert.fireAtMs;
  });
}

async function dismissOrphans(plan: Plan): Promise<void> {
  for (const [id, alert] of await notifications.listShown()) {
    if (alert && !findOccurrence(plan, alert)) await notifications.dismiss(id);
  }
}

/** Returns whether every reminder that could be set was. */
async function matchSystemToPlan(): Promise<boolean> {
  const access = await refreshAccess();
  const held = await notifications.listScheduled();
  const { plan } = usePlanStore.getState();
  const now = readNow();
  const late = runningLate(held, plan, now);
  const { alerts, cutShortAtMs } = alertsToSchedule(plan, {
    ...now,
    clockFormat: useSettings.getState().clockFormat,
    capacity: Math.max(notifications.capacity - late.length, 0),
    canSoundAlarms: access.hasExactAlarms === true,
  });

  // Cancelling comes first, to make room. A changed alert is cancelled too, so that the old one
  // cannot fire if the new one is refused.
  const current = [...late, ...alerts].filter((alert) => isSameAlert(alert, held.get(alert.id)));
  const kept = new Set(current.map(({ id }) => id));
  let areAllCancelled = true;
  for (const id of held.keys()) {
    if (!kept.has(id) && !(await attempt(() => notifications.cancel(id)))) areAllCancelled = false;
  }

  const armed: Alert[] = [];
  for (const alert of alerts) {
    // Scheduling a time that passed during this run would only remove what the system holds.
    const isSettled = (armedUnder === access && kept.has(alert.id)) || alert.fireAtMs <= Date.now();
    if (isSettled || (await attempt(() => notifications.schedule(alert)))) armed.push(alert);
  }
  const areAllArmed = armed.length === alerts.length;
  if (areAllArmed) armedUnder = access;

  await attempt(() => dismissOrphans(plan));
  const scheduled = armed.map(({ id, fireAtMs }) => ({
    occurrenceKey: id,
    notificationId: id,
    fireAt: new Date(fireAtMs).toISOString(),
  }));
  await attempt(() => recordOutcome({ scheduled, cutShortAtMs }));
  return areAllCancelled && areAllArmed;
}

/** Makes the system hold what the plan calls for. Never rejects. */
export async function syncReminders(): Promise<boolean> {
  let isComplete = false;
  await attempt(async () => (isComplete = await matchSystemToPlan()));
  useReminders.setState({ hasFailed: !isComplete });
  return isComplete;
}
