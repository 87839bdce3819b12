import {
  type Day,
  dayOf,
  type Minute,
  minuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HALF,
  modulo,
  MS_PER_MINUTE,
  toMinute,
  toWallClock,
} from '../../Planner/time/days';
import { instantOf, isKnownZone, wallMinuteAt } from '../../Planner/time/zones';
import { type Line, tidy } from './ical';

export const UTC = 'UTC';
/** Every zone is a whole number of these from UTC. */
const QUARTER_HOUR = 15;

/** A date or a time, as a file wrote it. */
export interface Stamp {
  /** On its own zone's wall clock. */
  minute: Minute;
  isDate: boolean;
  /** Null for a date, and for a floating time. */
  zone: string | null;
  /** The day that it means to an all-day event. */
  day: Day;
}

export type Warn = (reason: string) => void;

/** The zones that a calendar's times are read by. */
export interface Clocks {
  device: string;
  /** The zones that it names, in one of which it was probably written. */
  homes: string[];
  /** Throws, in the user's words, for a zone that is not known. */
  zoneNamed: (tzid: string, warn: Warn) => string;
}

const TIME =
  /^([1-9]\d{3})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?(?:(Z)|([+-]\d\d):?(\d\d))?|Z)?$/;

/** What the value itself says, whatever type it is labelled as. */
export function parseTime(written: string): Omit<Stamp, 'day'> {
  const [, year, month, date, hour, minute, utc, offsetHours, offsetMinutes] =
    TIME.exec(written) ?? [];
  const time = `${year}-${month}-${date}T${hour ?? '00'}:${minute ?? '00'}`;
  const zone = utc ? UTC : offsetHours ? `${offsetHours}:${offsetMinutes}` : null;
  if (!year || toWallClock(toMinute(time)) !== time || (zone && !isKnownZone(zone))) {
    throw new Error('it has a date or time that cannot be read');
  }
  return { minute: toMinute(time), isDate: hour === undefined, zone };
}

/** Outlook writes an all-day event's days as its local midnights, in UTC. */
function dayMeantInUtc(utcMinute: Minute, { homes, device }: Clocks): Day {
  // 23:59 is the end of a day, not the start of the next.
  const endsDay = Number(modulo(utcMinute + 1, QUARTER_HOUR) === 0);
  const edge = utcMinute + endsDay;
  const midnight = [...homes, device]
    .map((zone) => wallMinuteAt(edge * MS_PER_MINUTE, zone))
    .find((minute) => minuteOfDay(minute) === 0);
  if (midnight !== undefined) return dayOf(midnight) - endsDay;
  // A file that names no zone may be from any, so the nearest midnight is meant.
  const mayBeMidnight = homes.length === 0 && modulo(edge, QUARTER_HOUR) === 0;
  return mayBeMidnight ? dayOf(edge + MINUTES_PER_HALF - 1) - endsDay : dayOf(utcMinute);
}

export function readStamp(written: string, clocks: Clocks, zoneOf?: () => string): Stamp {
  const { minute, isDate, zone } = parseTime(written);
  return {
    minute,
    isDate,
    zone: isDate ? null : (zone ?? zoneOf?.() ?? null),
    day: zone === UTC ? dayMeantInUtc(minute, clocks) : dayOf(minute),
  };
}

/** One of a line's values, in the line's zone. */
export function stampOf(line: Line, clocks: Clocks, warn: Warn, value = line.value): Stamp {
  const { tzid } = line.parameters;
  return readStamp(tidy(value), clocks, tzid ? () => clocks.zoneNamed(tzid, warn) : undefined);
}

export const dateStamp = (day: Day): Stamp => ({
  minute: day * MINUTES_PER_DAY,
  isDate: true,
  zone: null,
  day,
});

/** Another time on the same clock. */
export const stampAt = (stamp: Stamp, minute: Minute): Stamp => ({
  ...stamp,
  minute,
  day: dayOf(minute),
});

/** What another zone's wall clock reads at that time. Floating times read the same everywhere. */
export const minuteIn = (
  { minute, zone }: Pick<Stamp, 'minute' | 'zone'>,
  other: string | null,
): Minute =>
  zone && other && zone !== other ? wallMinuteAt(instantOf(minute, zone), other) : minute;

/** The same for any two ways of writing one date, instant or floating time. `parseTime` reads it. */
export function nameOfStamp(stamp: Stamp): string {
  const time = toWallClock(minuteIn(stamp, UTC));
  return stamp.isDate ? time.slice(0, 10) : stamp.zone ? `${time}Z` : time;
}

/** The day, on the clock of a series that starts at `start`, of the occurrence that a stamp names. */
export function dayNamedBy(stamp: Stamp, start: Stamp, device: string): Day | null {
  if (start.isDate || stamp.isDate) return stamp.day;
  const readings = [minuteIn(stamp, start.zone), minuteIn(stamp, start.zone ?? device)];
  const minute = readings.find((reading) => minuteOfDay(reading) === minuteOfDay(start.minute));
  if (minute !== undefined) return dayOf(minute);
  // Some exporters name a timed occurrence by the midnight of its day.
  return minuteOfDay(stamp.minute) === 0 ? dayOf(stamp.minute) : null;
}
