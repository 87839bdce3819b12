import { MINUTES_PER_HOUR } from '@Planner/time/days';
import type { ClockReading } from '@Planner/time/realTime';
import { calendarCode } from '@Services/calendarCode';
import { runDaily } from '@Services/dailyTask';
import { homeWidget } from '@Services/homeWidget';
import { notificationAccess } from '@Services/notificationAccess';
import { useClock } from '@Store/clockStore';
import { onCommit, usePlanStore } from '@Store/planStore';
import { refreshAccess, useReminders } from '@Store/reminderStore';
import { useSettings } from '@Store/settingsStore';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';

import { askForReminders } from './askForReminders';
import { attempt } from './attempt';
import { syncDevice } from './syncDevice';

// Long enough for the first screen to be drawn, and for a dropped arc to settle.
const QUIET_MS = 1000;

const hourOf = ({ minute }: ClockReading): number => Math.floor(minute / MINUTES_PER_HOUR);

/** Keeps reminders and the widget in step with the plan, until the returned function is called. */
export function startBackground(): () => void {
  const syncSoon = debounce(() => void syncDevice(), QUIET_MS);
  const onPlanChange = (): void => {
    syncSoon();
    // Timers stop in the background, where an import may finish or another tab may write.
    if (AppState.currentState === 'background') syncSoon.flush();
  };
  const onArrival = (): void => {
    void attempt(refreshAccess);
    syncSoon();
  };

  // The daily task needs a network, so the widget's updates refill the reminders as well.
  homeWidget?.onUpdate(() => syncDevice({ mustRedraw: true }));
  void attempt(() => runDaily(syncDevice));

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') onArrival();
    else syncSoon.flush();
  });
  const stops = [
    () => appState.remove(),
    syncSoon.cancel,
    calendarCode.downloadSoon?.(),
    notificationAccess.onChange?.(onArrival),
    onCommit((before, plan) => void attempt(() => askForReminders(before, plan))),
    usePlanStore.subscribe(onPlanChange),
    useSettings.subscribe((settings, before) => {
      if (settings.clockFormat !== before.clockFormat) syncSoon();
    }),
    useReminders.subscribe(({ access }, before) => {
      if (access !== before.access) syncSoon();
    }),
    // Hourly, so that an app which is left open does not run out of reminders.
    useClock.subscribe((now, before) => {
      if (now.timeZone !== before.timeZone || hourOf(now) !== hourOf(before)) syncSoon();
    }),
  ];
  onArrival();
  return () => stops.forEach((stop) => stop?.());
}
