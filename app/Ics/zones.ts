import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { MS_PER_MINUTE } from '../Planner/time';
import { instantOf, isKnownZone, wallMinuteAt } from '../Planner/zone';
import { type Component, parseComponent, propertiesNamed, textOf } from './jcal';
import { orUndefined } from './orUndefined';

export interface Zone {
  name: string;
  instantOf: (wallMinute: number) => number;
  wallMinuteAt: (instantMs: number) => number;
}

export const ianaZone = (name: string): Zone => ({
  name,
  instantOf: (minute) => instantOf(minute, name),
  wallMinuteAt: (instantMs) => wallMinuteAt(instantMs, name),
});

export const UTC = ianaZone('UTC');

// ical.js works out every clock change up to the year that it is asked about.
const LAST_YEAR_WORKED_OUT = 2100;

function definedZone(name: string, definition: Component): Zone | undefined {
  const rules = definition[2].flatMap((observance) => propertiesNamed(observance, 'rrule'));
  const isYearly = rules.every((rule) => (rule[3] as { freq?: string }).freq === 'YEARLY');
  if (definition[2].length === 0 || !isYearly) return undefined;

  const zone = new ICAL.Timezone(new ICAL.Component(definition));
  const offsetMs = (wallMs: number): number => {
    const date = new Date(wallMs);
    date.setUTCFullYear(Math.min(date.getUTCFullYear(), LAST_YEAR_WORKED_OUT));
    return zone.utcOffset(ICAL.Time.fromJSDate(date, true)) * 1000;
  };
  return {
    name,
    instantOf: (minute) => minute * MS_PER_MINUTE - offsetMs(minute * MS_PER_MINUTE),
    wallMinuteAt: (instantMs) =>
      Math.floor((instantMs + offsetMs(instantMs + offsetMs(instantMs))) / MS_PER_MINUTE),
  };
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
    const named = [tzid, ...findIana(tzid, '001')].find(isKnownZone);
    if (named) return ianaZone(named);
    const definition = definitions.get(tzid);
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
