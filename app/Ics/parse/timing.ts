import ICAL from 'ical.js';

import { holds, MINUTES_PER_DAY, MS_PER_MINUTE, type Span, toSpan } from '../../Planner/time/days';
import { type Component, propertyNamed, textOf } from './jcal';
import { orUndefined } from './jcal';
import { minuteIn, type Stamp, stampsOf } from './stamps';
import type { Zone, ZoneFinder } from './zones';

const NO_LENGTH_MINUTES = 5;

/** When an event starts, and how long it is: partly on the wall clock, partly in real time. */
export interface Timing {
  start: Stamp;
  wallMinutes: number;
  realMinutes: number;
}

type Length = Omit<Timing, 'start'>;

function lengthUntil(start: Stamp, end: Stamp, device: Zone): Length {
  if (start.zone && end.zone && start.zone.name !== end.zone.name) {
    const realMs = end.zone.instantOf(end.minute) - start.zone.instantOf(start.minute);
    return { wallMinutes: 0, realMinutes: realMs / MS_PER_MINUTE };
  }
  const endMinute = start.isDate ? end.minute : minuteIn(end, start.zone ?? device);
  return { wallMinutes: endMinute - start.minute, realMinutes: 0 };
}

function lengthOfDuration(text: string): Length {
  const duration = orUndefined(() => ICAL.Duration.fromString(text));
  if (!duration) throw new Error('its length cannot be read');
  const wallMinutes = (duration.weeks * 7 + duration.days) * MINUTES_PER_DAY;
  const total = Math.trunc(duration.toSeconds() / 60);
  return { wallMinutes, realMinutes: total - wallMinutes };
}

// Past these, an event's days could run beyond the dates that can be stored.
const LONGEST_MINUTES = 100 * 366 * MINUTES_PER_DAY;
const BELIEVABLE_STARTS = toSpan({ startAt: '1100-01-01T00:00', endAt: '9000-01-01T00:00' });

export function readTiming(event: Component, findZone: ZoneFinder, device: Zone): Timing {
  const [start, end] = ['dtstart', 'dtend'].map((name) => {
    const property = propertyNamed(event, name);
    return property && stampsOf(property, findZone)[0];
  });
  if (!start) throw new Error('it has no start');
  if (!holds(BELIEVABLE_STARTS, start.minute)) throw new Error('its date is too far off');
  const duration = textOf(event, 'duration');
  const length = end ? lengthUntil(start, end, device) : lengthOfDuration(duration || 'PT0S');

  const total = length.wallMinutes + length.realMinutes;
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

export const isOverADay = ({ wallMinutes, realMinutes }: Timing): boolean =>
  wallMinutes + realMinutes > MINUTES_PER_DAY;

/** The event on the device's clock, if it started at `minute` on its own. Days end at 23:59. */
export function localSpan(timing: Timing, device: Zone, minute = timing.start.minute): Span {
  const { start, wallMinutes, realMinutes } = timing;
  const length = wallMinutes + realMinutes;
  if (!start.zone)
    return { startMinute: minute, endMinute: minute + length - Number(start.isDate) };

  const startMinute = device.wallMinuteAt(start.zone.instantOf(minute));
  const endMs = start.zone.instantOf(minute + wallMinutes) + realMinutes * MS_PER_MINUTE;
  const endMinute = device.wallMinuteAt(endMs);
  // A clock change can put the end first, or stretch a day past the 24 hours that an event may last.
  if (endMinute <= startMinute) return { startMinute, endMinute: startMinute + Math.ceil(length) };
  const latest = isOverADay(timing) ? endMinute : startMinute + MINUTES_PER_DAY;
  return { startMinute, endMinute: Math.min(endMinute, latest) };
}
