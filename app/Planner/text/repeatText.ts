import type { WholeRepeat } from '../edit/wholeSeries';
import type { Frequency, Recurrence } from '../plan';
import { chosenDays, DAYS_PER_WEEK, type Pattern } from '../repeat/cadence';
import { type Ending, firstDayOf, lastRuleDay, ruleOf } from '../repeat/ruleDays';
import { type Day, dayFormatter, toDay, type WallClock, weekdayOf } from '../time/days';
import { isLeapDay, toMonthDate } from '../time/months';
import { formatShortDate, formatShortWeekday, formatWeekday } from './format';

const formatOrdinal = dayFormatter('Do');
const formatDayOfYear = dayFormatter('D MMMM');
const LAST_NAMEABLE_DAY = toDay('9999-12-31');

/** "Monday", or "Mon, Wed and Fri". */
function describeChosenDays(pattern: Pattern, start: Day): string {
  const days = chosenDays(pattern, start).map((weekday) => start - weekdayOf(start) + weekday - 1);
  if (days.length === 1) return days.map(formatWeekday).join();
  if (days.length === DAYS_PER_WEEK) return pattern.freq === 'weekly' ? 'day' : 'every day';
  const names = days.map(formatShortWeekday);
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

const PATTERNS: Record<Frequency, (day: Day, pattern: Pattern) => string> = {
  daily: () => 'Every day',
  weekdays: () => 'Every weekday',
  weekly: (day, pattern) => `Every ${describeChosenDays(pattern, day)}`,
  biweekly: (day, pattern) => `Every 2 weeks on ${describeChosenDays(pattern, day)}`,
  monthly: (day) =>
    toMonthDate(day).date > 28
      ? `Every month that has a ${formatOrdinal(day)}`
      : `Every month on the ${formatOrdinal(day)}`,
  yearly: (day) =>
    `Every ${isLeapDay(toMonthDate(day)) ? 'leap year' : 'year'} on ${formatDayOfYear(day)}`,
};

/** "Every Mon, Wed and Fri", for a repeat that is started on `start`. */
export const describePattern = (pattern: Pattern, start: Day): string =>
  PATTERNS[pattern.freq](start, pattern);

function describeEnding({ endType, until, count }: Ending, lastDay: Day, today: Day): string[] {
  const untilDay = (day: Day): string => `until ${formatShortDate(day, today)}`;
  if (endType === 'until' && until !== null) return [untilDay(toDay(until))];
  if (endType !== 'count' || !count) return [];
  if (count === 1) return ['once'];
  return [`${count} times`, ...(lastDay <= LAST_NAMEABLE_DAY ? [untilDay(lastDay)] : [])];
}

/** "Every weekday, 5 times, until Fri 15 Jan". A count's last day is left out if it is Infinity. */
export const describeWholeRepeat = (
  { recurrence, usualDay, lastDay }: Pick<WholeRepeat, 'recurrence' | 'usualDay' | 'lastDay'>,
  today: Day,
): string =>
  [describePattern(recurrence, usualDay), ...describeEnding(recurrence, lastDay, today)].join(', ');

/** A count's last day is named only where `startAt` is known to be the series' first. */
export function describeRepeat(
  recurrence: Recurrence,
  startAt: WallClock,
  today: Day,
  { isFirst = true } = {},
): string {
  const lastDay = isFirst ? lastRuleDay(ruleOf({ startAt, recurrence })) : Infinity;
  return describeWholeRepeat({ recurrence, usualDay: toDay(startAt), lastDay }, today);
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
  const kind = recurrence.freq === 'weekdays' ? 'a weekday' : 'one of its days';
  return `${formatWeekday(day)} is not ${kind}, so this begins on ${formatShortDate(firstDay, today)}.`;
}
