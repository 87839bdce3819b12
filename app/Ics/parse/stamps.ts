import { wallClockSchema } from '../../Planner/plan';
import { type Minute, toMinute, toWallClock } from '../../Planner/time/days';
import type { Property } from './jcal';
import { UTC, type Zone, type ZoneFinder } from './zones';

/** A date or a time, as a file wrote it. */
export interface Stamp {
  /** On its own zone's wall clock. */
  minute: Minute;
  isDate: boolean;
  /** Null for a date, and for a floating time. */
  zone: Zone | null;
}

// A date without VALUE=DATE comes out of ical.js with an empty time: "2027-01-06T::".
const STAMP = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(?:\d\d)?(Z)?)?$/;

export function readStamp(value: unknown, zoneOf: () => Zone | null): Stamp {
  const [, date, time, utc] = STAMP.exec(String(value)) ?? [];
  const written = `${date}T${time ?? '00:00'}`;
  if (!wallClockSchema.safeParse(written).success || toWallClock(toMinute(written)) !== written) {
    throw new Error('it has a date or time that cannot be read');
  }
  const isDate = time === undefined;
  return { minute: toMinute(written), isDate, zone: isDate ? null : utc ? UTC : zoneOf() };
}

/** Each of a property's values. Of a period, its start. */
export function stampsOf([, { tzid }, , ...values]: Property, findZone: ZoneFinder): Stamp[] {
  const zoneOf = (): Zone | null => (typeof tzid === 'string' && tzid ? findZone(tzid) : null);
  return values
    .map((value) => (Array.isArray(value) ? value[0] : value))
    .filter((value) => /\d/.test(String(value)))
    .map((value) => readStamp(value, zoneOf));
}

/** What another zone's wall clock reads at that time. Floating times read the same everywhere. */
export const minuteIn = ({ minute, zone }: Stamp, other: Zone | null): number =>
  zone && other && zone.name !== other.name ? other.wallMinuteAt(zone.instantOf(minute)) : minute;
