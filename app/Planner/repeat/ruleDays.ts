import type { Recurrence } from '../plan';
import { type Day, toDay, type WallClock } from '../time/days';
import { CADENCES } from './cadence';

/** A rule day is a day on which a series' rule falls, whatever its exceptions then do with it. */
interface Repeating {
  startAt: WallClock;
  recurrence: Recurrence | null;
}

/** The first rule day on or after `day`, or null when the series has ended by then. */
export function nextRuleDay({ startAt, recurrence }: Repeating, day: Day): number | null {
  const anchor = toDay(startAt);
  if (!recurrence) return anchor >= day ? anchor : null;

  const { freq, endType, until, count } = recurrence;
  const ruleDay = CADENCES[freq].onOrAfter(anchor, Math.max(anchor, day));
  if (endType === 'until' && until !== null && ruleDay > toDay(until)) return null;
  if (
    endType === 'count' &&
    count !== null &&
    CADENCES[freq].countBefore(anchor, ruleDay) >= count
  ) {
    return null;
  }
  return ruleDay;
}

export const hasRuleDay = (event: Repeating, day: Day): boolean => nextRuleDay(event, day) === day;

export const countRuleDaysBefore = ({ startAt, recurrence }: Repeating, day: Day): number =>
  recurrence ? CADENCES[recurrence.freq].countBefore(toDay(startAt), day) : 0;

/** The day a repeat begins when started on `day`: a weekdays one waits for Monday. */
export const firstDayOf = (day: Day, recurrence: Recurrence | null): number =>
  recurrence ? CADENCES[recurrence.freq].onOrAfter(day, day) : day;

export function isSameRecurrence(a: Recurrence | null, b: Recurrence | null): boolean {
  if (!a || !b) return a === b;
  return (
    a.freq === b.freq &&
    a.endType === b.endType &&
    (a.endType !== 'until' || a.until === b.until) &&
    (a.endType !== 'count' || a.count === b.count)
  );
}
