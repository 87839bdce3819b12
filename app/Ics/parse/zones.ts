import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import {
  dayOf,
  daySpan,
  type Minute,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toMinute,
} from '../../Planner/time/days';
import { realMinuteOf } from '../../Planner/time/realTime';
import { instantOf, isKnownZone, wallMinuteAt } from '../../Planner/time/zones';
import { type Component, parseComponent, propertiesNamed, textOf } from './jcal';
import { orUndefined } from './jcal';

export interface Zone {
  name: string;
  instantOf: (wallMinute: number) => number;
  wallMinuteAt: (instantMs: number) => number;
}

/** Looks an offset up once for each day, except on the days that the clocks change. */
function byDay(offsetAt: (minute: Minute) => number): (minute: Minute) => number {
  const offsets = new Map<number, number | null>();
  return (minute) => {
    const day = dayOf(minute);
    let offset = offsets.get(day);
    if (offset === undefined) {
      const { startMinute, endMinute } = daySpan(day);
      offset = offsetAt(startMinute);
      if (offset !== offsetAt(endMinute)) offset = null;
      offsets.set(day, offset);
    }
    return offset ?? offsetAt(minute);
  };
}

/** A zone from its offset in minutes at a wall-clock minute, and at a minute of UTC. */
function zoneOf(
  name: string,
  atWall: (minute: Minute) => number,
  atUtc: (minute: Minute) => number,
): Zone {
  const [wallOffset, utcOffset] = [byDay(atWall), byDay(atUtc)];
  return {
    name,
    instantOf: (minute) => (minute - wallOffset(minute)) * MS_PER_MINUTE,
    wallMinuteAt: (instantMs) => {
      const minute = realMinuteOf(instantMs);
      return minute + utcOffset(minute);
    },
  };
}

export const ianaZone = (name: string): Zone =>
  zoneOf(
    name,
    (minute) => minute - realMinuteOf(instantOf(minute, name)),
    (minute) => wallMinuteAt(minute * MS_PER_MINUTE, name) - minute,
  );

export const UTC = ianaZone('UTC');

// ical.js works out every clock change up to the year that it is asked about.
const LAST_YEAR_WORKED_OUT = 2100;

function definedZone(name: string, definition: Component): Zone | undefined {
  const rules = definition[2].flatMap((observance) => propertiesNamed(observance, 'rrule'));
  const isYearly = rules.every((rule) => (rule[3] as { freq?: string }).freq === 'YEARLY');
  if (definition[2].length === 0 || !isYearly) return undefined;

  const zone = new ICAL.Timezone(new ICAL.Component(definition));
  const [earliest] = definition[2]
    .map((observance) => ({
      from: textOf(observance, 'dtstart') ?? '',
      offset: textOf(observance, 'tzoffsetfrom') ?? '+00:00',
    }))
    .sort((a, b) => (a.from < b.from ? -1 : 1));
  const atWall = (minute: Minute): number => {
    // Before the first change that it knows of, ical.js takes the zone for UTC.
    if (earliest && minute < toMinute(earliest.from))
      return ICAL.UtcOffset.fromString(earliest.offset).toSeconds() / 60;
    const date = new Date(minute * MS_PER_MINUTE);
    date.setUTCFullYear(Math.min(date.getUTCFullYear(), LAST_YEAR_WORKED_OUT));
    return Math.round(zone.utcOffset(ICAL.Time.fromJSDate(date, true)) / 60);
  };
  // ical.js is asked by the wall clock, so try the offset from before any change, then from after.
  const atUtc = (minute: Minute): number => {
    const earlier = atWall(minute - MINUTES_PER_DAY);
    return atWall(minute + earlier) === earlier ? earlier : atWall(minute + MINUTES_PER_DAY);
  };
  return zoneOf(name, atWall, atUtc);
}

export type ZoneFinder = (tzid: string) => Zone;

/** Reads a TZID as an IANA name, then a Windows name, then by the file's own definition. */
export function zoneFinder(zoneBlocks: string[]): ZoneFinder {
  const definitions = new Map<string | undefined, Component>();
  for (const block of zoneBlocks) {
    const definition = orUndefined(() => parseComponent(block));
    if (definition) definitions.set(textOf(definition, 'tzid')?.trim(), definition);
  }

  function resolve(tzid: string): Zone | undefined {
    const definition = definitions.get(tzid);
    // IANA's "EST" and "MST" have no summer time, which is seldom what a file that defines them means.
    const isAbbreviation = definition && /^[EM]ST$/.test(tzid);
    const named = [tzid, ...findIana(tzid, '001')].find(isKnownZone);
    if (named && !isAbbreviation) return ianaZone(named);
    const defined = definition && definedZone(tzid, definition);
    // Some exporters put a path before the IANA name: "/example.org/2019/Europe/Berlin".
    const tails = [-3, -2].map((from) => tzid.split('/').slice(from).join('/'));
    return defined ?? tails.filter(isKnownZone).map(ianaZone)[0];
  }

  const zones = new Map<string, Zone | undefined>();
  return (tzid) => {
    if (!zones.has(tzid)) zones.set(tzid, resolve(tzid.trim()));
    const zone = zones.get(tzid);
    if (!zone) throw new Error(`its time zone, “${tzid}”, is not known`);
    return zone;
  };
}
