import type { Occurrence } from '@Planner/plan';
import { byStart, occurrenceKey, occurrencesOnDay } from '@Planner/repeat/occurrences';
import { type Day, daySpan, overlaps } from '@Planner/time/days';
import { usePlan } from '@Store/planStore';
import { useMemo } from 'react';

import { useDrag } from '../touch/dragStore';

/** A day's occurrences, with one that has just been dropped already in its new place. */
export function useDayOccurrences(day: Day): Occurrence[] {
  const plan = usePlan();
  const landing = useDrag((state) => state.landing);
  const stored = useMemo(() => occurrencesOnDay(plan, day), [plan, day]);
  return useMemo(() => {
    if (!landing) return stored;
    const others = stored.filter((other) => occurrenceKey(other) !== occurrenceKey(landing));
    return overlaps(landing, daySpan(day)) ? [...others, landing].sort(byStart) : others;
  }, [stored, landing, day]);
}
