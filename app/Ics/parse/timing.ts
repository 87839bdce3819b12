import {
  holds,
  minuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  modulo,
  toSpan,
} from '../../Planner/time/days';
import { type Line, parseDuration } from './ical';
import { type Clocks, dateStamp, minuteIn, type Stamp, stampOf, UTC, type Warn } from './stamps';

const NO_LENGTH_MINUTES = 5;
// Past these, an event's days could run beyond the dates that can be stored.
const LONGEST_MINUTES = 100 * 366 * MINUTES_PER_DAY;
const BELIEVABLE_STARTS = toSpan({ startAt: '1100-01-01T00:00', endAt: '9000-01-01T00:00' });

/** How long an event is: partly on the wall clock, partly in real time. */
interface Length {
  wallMinutes: number;
  realMinutes: number;
}

export interface Timing extends Length {
  start: Stamp;
}

export const minutesOf = ({ wallMinutes, realMinutes }: Length): number =>
  wallMinutes + realMinutes;

export const isOverADay = (length: Length): boolean => minutesOf(length) > MINUTES_PER_DAY;

export function lengthUntil(start: Stamp, end: Stamp, device: string): Length {
  if (start.zone && end.zone && start.zone !== end.zone) {
    return { wallMinutes: 0, realMinutes: minuteIn(end, UTC) - minuteIn(start, UTC) };
  }
  const endMinute = start.isDate ? end.day * MINUTES_PER_DAY : minuteIn(end, start.zone ?? device);
  // An all-day event that ends at a time of day takes that day in.
  const lastDay = start.isDate && end.zone !== UTC ? minuteOfDay(end.minute) : 0;
  return { wallMinutes: endMinute + lastDay - start.minute, realMinutes: 0 };
}

export function lengthOfDuration(text: string): Length {
  const duration = parseDuration(text);
  if (!duration) throw new Error('its length cannot be read');
  const wallMinutes = duration.days * MINUTES_PER_DAY;
  return { wallMinutes, realMinutes: Math.trunc(duration.seconds / 60) - wallMinutes };
}

/** Throws, in the user's words, for times that no event can have. */
export function timingOf(start: Stamp, length: Length): Timing {
  const total = minutesOf(length);
  if (!holds(BELIEVABLE_STARTS, start.minute)) throw new Error('its date is too far off');
  if (total < 0) throw new Error('it ends before it starts');
  if (total > LONGEST_MINUTES) throw new Error('it lasts more than 100 years');
  if (start.isDate) {
    const days = Math.max(1, Math.ceil(total / MINUTES_PER_DAY));
    return { start, wallMinutes: days * MINUTES_PER_DAY, realMinutes: 0 };
  }
  return total === 0
    ? { start, wallMinutes: 0, realMinutes: NO_LENGTH_MINUTES }
    : { start, ...length };
}

/** From midnight to midnight, which in UTC is any time of day, give or take a clock change. */
function runsWholeDays(start: Stamp, minutes: number): boolean {
  const isWholeDays =
    minutes > MINUTES_PER_HOUR &&
    modulo(minutes + MINUTES_PER_HOUR, MINUTES_PER_DAY) <= 2 * MINUTES_PER_HOUR;
  return minuteOfDay(start.minute) === 0
    ? isWholeDays || minutes === 0
    : isWholeDays && start.zone === UTC;
}

interface TimeLines {
  start: Line;
  end: Line | undefined;
  duration: Line | undefined;
  isFlaggedAllDay: boolean;
}

export function readTiming(lines: TimeLines, clocks: Clocks, warn: Warn): Timing {
  const start = stampOf(lines.start, clocks, warn);
  const length = lines.end
    ? lengthUntil(start, stampOf(lines.end, clocks, warn), clocks.device)
    : lengthOfDuration(lines.duration?.value ?? 'PT0S');
  const claimsAllDay = lines.isFlaggedAllDay || lines.start.type === 'date';
  if (start.isDate || !claimsAllDay || !runsWholeDays(start, minutesOf(length))) {
    return timingOf(start, length);
  }
  const wallMinutes = Math.round(minutesOf(length) / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  return timingOf(dateStamp(start.day), { wallMinutes, realMinutes: 0 });
}
