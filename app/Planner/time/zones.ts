import moment from 'moment-timezone';

import { type Minute, MS_PER_MINUTE } from './days';

const zones = new Map<string, moment.MomentZone | null>();

// moment normalises the name on each call, which is most of the cost of a conversion.
function lookUp(timeZone: string): moment.MomentZone | null {
  if (!zones.has(timeZone)) zones.set(timeZone, moment.tz.zone(timeZone));
  return zones.get(timeZone) ?? null;
}

export const isKnownZone = (timeZone: string): boolean => lookUp(timeZone) !== null;

function zoneNamed(timeZone: string): moment.MomentZone {
  const zone = lookUp(timeZone);
  if (!zone) throw new Error(`The time zone "${timeZone}" is not known.`);
  return zone;
}

/** What the wall clock in a zone reads at an instant, in minutes since 1970. */
export const wallMinuteAt = (instantMs: number, timeZone: string): number =>
  Math.floor(instantMs / MS_PER_MINUTE - zoneNamed(timeZone).utcOffset(instantMs));

/**
 * The instant at which a zone's wall clock reads `minute`. A time that a clock change repeats is
 * its first reading; one that it skips moves forward by the length of the change.
 */
export function instantOf(minute: Minute, timeZone: string): number {
  const wallMs = minute * MS_PER_MINUTE;
  return wallMs + zoneNamed(timeZone).parse(wallMs) * MS_PER_MINUTE;
}
