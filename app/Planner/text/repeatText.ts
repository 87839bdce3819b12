import type { Frequency, Recurrence } from '../plan';
import { firstDayOf, nextRuleDay } from '../repeat/ruleDays';
import { type Day, dayFormatter, toDay, type WallClock } from '../time/days';
import { isLeapDay, toMonthDate } from '../time/months';
import { formatShortDate, formatWeekday } from './format';

const formatOrdinal = dayFormatter('Do');
const formatDayOfYear = dayFormatter('D MMMM');
const LAST_NAMEABLE_DAY = toDay('9999-12-31');

const PATTERNS: Record<Frequency, (day: Day) => string> = {
  daily: () => 'Every day',
  weekdays: () => 'Every weekday',
  weekly: (day) => `Every ${formatWeekday(day)}`,
  biweekly: (day) => `Every 2 weeks on ${formatWeekday(day)}`,
  monthly: (day) =>
    toMonthDate(day).date > 28
      ? `Every month that has a ${formatOrdinal(day)}`
      : `Every month on the ${formatOrdinal(day)}`,
  yearly: (day) =>
    `Every ${isLeapDay(toMonthDate(day)) ? 'leap year' : 'year'} on ${formatDayOfYear(day)}`,
};

/** Found by halving, so that a large count costs no more than a small one. */
function lastRuleDay(startAt: WallClock, recurrence: Recurrence): number | null {
  const reaches = (day: Day): boolean => nextRuleDay({ startAt, recurrence }, day) !== null;
  let [reached, beyond] = [toDay(startAt), LAST_NAMEABLE_DAY];
  if (reaches(beyond)) return null;
  while (beyond - reached > 1) {
    const middle = Math.floor((reached + beyond) / 2);
    if (reaches(middle)) reached = middle;
    else beyond = middle;
  }
  return reached;
}

/**
 * "Every weekday, 5 times, until Fri 15 Jan". A count's last day is named only where `startAt` is
 * known to be the series' first.
 */
export function describeRepeat(
  recurrence: Recurrence,
  startAt: WallClock,
  today: Day,
  { isFirst = true } = {},
): string {
  const { freq, endType, until, count } = recurrence;
  const parts = [PATTERNS[freq](toDay(startAt))];
  let lastDay = endType === 'until' && until !== null ? toDay(until) : null;
  if (endType === 'count' && count) {
    parts.push(count === 1 ? 'once' : `${count} times`);
    if (isFirst && count > 1) lastDay = lastRuleDay(startAt, recurrence);
  }
  if (lastDay !== null) parts.push(`until ${formatShortDate(lastDay, today)}`);
  return parts.join(', ');
}

/** Says when a repeat begins, if that is not on the day it was given. */
export function describeLateStart(
  recurrence: Recurrence,
  startAt: WallClock,
  today: Day,
): string | undefined {
  const day = toDay(startAt);
  const firstDay = firstDayOf(day, recurrence);
  if (firstDay === day) return undefined;
  return `${formatWeekday(day)} is not a weekday, so this begins on ${formatShortDate(firstDay, today)}.`;
}
