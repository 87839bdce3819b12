import { useStoreWhile } from '@Hooks/useStoreWhile';
import { occurrencesIn, type UpcomingRow, upcomingRows } from '@Planner/lists/upcomingRows';
import { firstAfterWeek, upcomingWeek } from '@Planner/lists/upcomingWeek';
import type { Occurrence } from '@Planner/plan';
import { type Day, dayOf } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { useMemo } from 'react';

export interface UpcomingState {
  today: Day;
  rows: UpcomingRow[];
  /** The events that are running or still to come. */
  occurrences: Occurrence[];
  /** When there are none, the first one further off. */
  furtherOff: Occurrence | undefined;
}

/** The week is expanded when the plan or the day changes; a tick only lays it out again. */
export function useUpcoming(isLive = true): UpcomingState {
  const plan = useStoreWhile(isLive, usePlanStore, (state) => state.plan);
  const now = useStoreWhile(isLive, useClock, (state) => state);
  const today = dayOf(now.minute);
  const week = useMemo(() => upcomingWeek(plan, today, now.timeZone), [plan, today, now.timeZone]);
  const rows = useMemo(() => upcomingRows(week, now), [week, now]);
  const occurrences = useMemo(() => occurrencesIn(rows), [rows]);
  const isEmpty = occurrences.length === 0;
  const furtherOff = useMemo(
    () => (isEmpty ? firstAfterWeek(plan, today) : undefined),
    [isEmpty, plan, today],
  );
  return useMemo(
    () => ({ today, rows, occurrences, furtherOff }),
    [today, rows, occurrences, furtherOff],
  );
}
