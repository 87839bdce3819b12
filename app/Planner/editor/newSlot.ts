import {
  type Day,
  dayOf,
  type Minute,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type Span,
} from '../time/days';

const NEW_EVENT_MINUTES = 30;
const MORNING_START = 9 * MINUTES_PER_HOUR;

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
