import { holds, type Minute, MINUTES_PER_DAY, MS_PER_MINUTE } from './days';
import { RECENT, tz } from './recentZones';
import { historyOf } from './zoneHistory';
import { type Offsets, offsetsBy, rulesNamed } from './zoneRules';

// A zone is named as IANA names it, or by its own rules (`zoneRules.ts`).

function offsetsNamed(timeZone: string): Offsets | null {
  const rules = rulesNamed(timeZone);
  if (rules) return offsetsBy(rules);
  const zone = tz.zone(timeZone);
  if (!zone) return null;
  let history: Offsets | undefined;
  return (utcMinute) =>
    holds(RECENT, utcMinute)
      ? 0 - zone.utcOffset(utcMinute * MS_PER_MINUTE)
      : (history ??= historyOf(zone.name))(utcMinute);
}

const zones = new Map<string, Offsets | null>();

function lookUp(timeZone: string): Offsets | null {
  let offsets = zones.get(timeZone);
  if (offsets === undefined) zones.set(timeZone, (offsets = offsetsNamed(timeZone)));
  return offsets;
}

export const isKnownZone = (timeZone: string): boolean => lookUp(timeZone) !== null;

export const ianaNames = (): string[] => tz.names();

export function offsetsOf(timeZone: string): Offsets {
  const offsets = lookUp(timeZone);
  if (!offsets) throw new Error(`The time zone "${timeZone}" is not known.`);
  return offsets;
}

/** What the wall clock in a zone reads at an instant, in minutes since 1970. */
export function wallMinuteAt(instantMs: number, timeZone: string): Minute {
  const utcMinute = instantMs / MS_PER_MINUTE;
  // In milliseconds, since old local mean times are not whole minutes from UTC.
  const offsetMs = Math.round(offsetsOf(timeZone)(utcMinute) * MS_PER_MINUTE);
  return Math.floor((instantMs + offsetMs) / MS_PER_MINUTE);
}

/**
 * The instant at which a zone's wall clock reads `minute`. A time that a clock change repeats is
 * its first reading; one that it skips moves forward by the length of the change.
 */
export function instantOf(minute: Minute, timeZone: string): number {
  const offsetAt = offsetsOf(timeZone);
  const [before, after] = [offsetAt(minute - MINUTES_PER_DAY), offsetAt(minute + MINUTES_PER_DAY)];
  const hasChanged =
    before !== after && offsetAt(minute - before) !== before && offsetAt(minute - after) === after;
  return Math.round((minute - (hasChanged ? after : before)) * MS_PER_MINUTE);
}
