import type { Occurrence, Plan } from '../plan';
import { nextPlannedDay } from '../repeat/nextPlannedDay';
import { occurrenceKey, occurrencesBetween, occurrencesOnDay } from '../repeat/occurrences';
import { formatWeekday, nearDayName } from '../text/format';
import { type Day, type Span, toDayId } from '../time/days';
import { realSpanOf } from '../time/realTime';

/** Upcoming covers the rest of today and this many whole days after it. */
export const UPCOMING_DAYS = 7;

export interface WeekEntry {
  key: string;
  occurrence: Occurrence;
  /** In real minutes. */
  real: Span;
}

/** A single event keeps its row when it moves to another date. */
export const rowKeyOf = (occurrence: Occurrence): string =>
  occurrence.recurrence ? occurrenceKey(occurrence) : occurrence.eventId;

/** All that Upcoming can show in the course of one day, by start: the costly part, done once. */
export const upcomingWeek = (plan: Plan, today: Day, timeZone: string): WeekEntry[] =>
  // From yesterday, since what ended just before midnight lingers after it.
  occurrencesBetween(plan, toDayId(today - 1), toDayId(today + UPCOMING_DAYS + 1)).map(
    (occurrence) => ({
      key: rowKeyOf(occurrence),
      occurrence,
      real: realSpanOf(occurrence, timeZone),
    }),
  );

export function firstAfterWeek(plan: Plan, today: Day): Occurrence | undefined {
  const day = nextPlannedDay(plan, today + UPCOMING_DAYS + 1);
  return day === null ? undefined : occurrencesOnDay(plan, day)[0];
}

/** "Today", "Tomorrow" or "Friday". The last day shares today's weekday, so it is "Next Wednesday". */
export const upcomingDayName = (day: Day, today: Day): string =>
  nearDayName(day, today) ?? `${day - today === UPCOMING_DAYS ? 'Next ' : ''}${formatWeekday(day)}`;
