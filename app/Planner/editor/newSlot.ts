import type { Plan } from '../plan';
import { occurrencesBetween } from '../repeat/occurrences';
import {
  type Day,
  dayOf,
  durationOf,
  isAllDay,
  type Minute,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  overlaps,
  shiftSpan,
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

/** What is taken on the span's day and the next, by start. */
const takenAround = (plan: Plan, { startMinute }: Span): Span[] =>
  occurrencesBetween(plan, toDayId(dayOf(startMinute)), toDayId(dayOf(startMinute) + 2)).filter(
    countsAsTaken,
  );

/** The span moved on to the first place where it is clear of `taken`, which are by start. */
export const clearOf = (taken: readonly Span[], span: Span): Span =>
  taken.reduce(
    (slot, other) =>
      overlaps(other, slot) ? shiftSpan(slot, other.endMinute - slot.startMinute) : slot,
    span,
  );

/** The first free half hour from the suggested one on, or that one if a day and night have none. */
export function firstFreeSlot(plan: Plan, day: Day, nowMinute: Minute): Span {
  const suggested = suggestedSlot(day, nowMinute);
  const slot = clearOf(takenAround(plan, suggested), suggested);
  return slot.endMinute <= suggested.startMinute + MINUTES_PER_DAY ? slot : suggested;
}

/** The slot that starts where `saved` ends, shrunk to fit its gap. An all-day event has no such end. */
export function slotAfter(plan: Plan, saved: Span, nowMinute: Minute): Span {
  if (isAllDay(saved)) return firstFreeSlot(plan, dayOf(saved.startMinute), nowMinute);
  const slot = newSlotAt(saved.endMinute);
  const next = takenAround(plan, slot).find(({ startMinute }) => startMinute > slot.startMinute);
  return { ...slot, endMinute: Math.min(slot.endMinute, next?.startMinute ?? Infinity) };
}
