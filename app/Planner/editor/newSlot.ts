import type { Plan } from '../plan';
import { occurrencesBetween } from '../repeat/occurrences';
import {
  type Day,
  dayOf,
  durationOf,
  type Minute,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  overlaps,
  type Span,
  toDayId,
} from '../time/days';

const NEW_EVENT_MINUTES = 30;
const MORNING_START = 9 * MINUTES_PER_HOUR;
const BACKDROP_MINUTES = 4 * MINUTES_PER_HOUR;

/** A shift or an all-day event is a backdrop that other events are planned inside. */
export const countsAsTaken = (span: Span): boolean => durationOf(span) < BACKDROP_MINUTES;

export const newSlotAt = (startMinute: Minute): Span => ({
  startMinute,
  endMinute: startMinute + NEW_EVENT_MINUTES,
});

/** Today, the next half hour; on any other day, 09:00. */
export const suggestedSlot = (day: Day, nowMinute: Minute): Span =>
  newSlotAt(
    day === dayOf(nowMinute)
      ? (Math.floor(nowMinute / NEW_EVENT_MINUTES) + 1) * NEW_EVENT_MINUTES
      : day * MINUTES_PER_DAY + MORNING_START,
  );

/** The first free half hour from the suggested one on, or that one if a day and night have none. */
export function firstFreeSlot(plan: Plan, day: Day, nowMinute: Minute): Span {
  const suggested = suggestedSlot(day, nowMinute);
  const firstDay = dayOf(suggested.startMinute);
  let slot = suggested;
  for (const other of occurrencesBetween(plan, toDayId(firstDay), toDayId(firstDay + 2))) {
    if (countsAsTaken(other) && overlaps(other, slot)) slot = newSlotAt(other.endMinute);
  }
  return slot.endMinute <= suggested.startMinute + MINUTES_PER_DAY ? slot : suggested;
}
