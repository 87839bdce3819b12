import type { Occurrence } from '@Planner/plan';
import { hasReminderAhead } from '@Planner/reminders';
import { accessWarning } from '@Store/accessWarning';
import { useClock } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { useReminders } from '@Store/reminderStore';
import type { ReactNode } from 'react';

import { Banner } from '../Banner';

/** Warns, until its time has passed, that one occurrence's reminder won't fire as set. */
export function ReminderWarning({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { reminder } = occurrence;
  const plan = usePlan();
  const access = useReminders((state) => state.access);
  const isAhead = useClock((now) => hasReminderAhead(plan, occurrence, now));
  const warning = access && reminder && isAhead && accessWarning(access, [reminder]);
  return warning ? <Banner {...warning} /> : null;
}
