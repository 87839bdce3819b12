import type { Occurrence } from '@Planner/plan';
import { byStart, occurrenceKey, occurrencesOnDay } from '@Planner/repeat/occurrences';
import { type Day, daySpan, overlaps, toTimes } from '@Planner/time/days';
import { useDial } from '@Store/dialStore';
import { usePlan } from '@Store/planStore';
import { useMemo } from 'react';

/** A day's occurrences, with those that have just been dropped already in their new places. */
export function useDayOccurrences(day: Day): Occurrence[] {
  const plan = usePlan();
  const moves = useDial(({ phase }) => (phase.name === 'saving' ? phase.drop.moves : null));
  const stored = useMemo(() => occurrencesOnDay(plan, day), [plan, day]);
  return useMemo(() => {
    if (!moves) return stored;
    const moved = moves.map(({ occurrence, to }) => ({ ...occurrence, ...to, ...toTimes(to) }));
    const keys = moved.map(occurrenceKey);
    return [
      ...stored.filter((other) => !keys.includes(occurrenceKey(other))),
      ...moved.filter((one) => overlaps(one, daySpan(day))),
    ].sort(byStart);
  }, [stored, moves, day]);
}
