import { findIana } from 'windows-iana';

import { type Minute, MINUTES_PER_DAY } from '../../Planner/time/days';
import { formatOffset, nameOfRules } from '../../Planner/time/zoneRules';
import { ianaNames, isKnownZone, offsetsOf } from '../../Planner/time/zones';
import type { Work } from '../turns';
import { type Block, childrenOfKind, lineNamed } from './blocks';
import { parseText } from './ical';
import { type Clocks, UTC } from './stamps';
import { parseOffset, readZoneDefinition } from './zoneDefinition';

/** `(UTC-05:00) Eastern Time (US & Canada)`, `GMT+2` and `+0530` all begin with an offset. */
const OFFSET_AND_PLACES = /^\(?(?:UTC|GMT)?\s*([+-]\d[\d:.]*)?\s*\)?\s*(.*)$/i;
/** How many of a file's zones are tried as the one that it was written in. */
const MOST_HOME_ZONES = 4;
const HALF_A_YEAR = 183 * MINUTES_PER_DAY;

const windowsZone = (name: string): string | undefined => findIana(name, '001').find(isKnownZone);

let zonesByCity: Map<string, string> | undefined;

/** The zones of the regions or cities in one of Outlook's display names. */
function zonesOfPlaces(places: string): string[] {
  zonesByCity ??= new Map(
    ianaNames().map((name) => [name.replace(/.*\//, '').replaceAll('_', ' ').toLowerCase(), name]),
  );
  const region = places.replace(/\s*\(.*/, '').replace(/( Standard| Daylight)? Time$/, '');
  const country = /\(Mexico\)$/.test(places) ? ' (Mexico)' : '';
  return [
    windowsZone(`${region} Standard Time${country}`),
    ...places.split(/[,;:/]/).map((place) => zonesByCity?.get(place.trim().toLowerCase())),
  ].filter((zone) => zone !== undefined);
}

function zoneOfDisplayName(tzid: string, now: Minute): string | undefined {
  const [, written = '', places = ''] = OFFSET_AND_PLACES.exec(tzid) ?? [];
  const offset = parseOffset(written) ?? (/^\((UTC|GMT)\)/.test(tzid) ? 0 : undefined);
  if (/^(Coordinated Universal Time.*)?$/.test(places)) {
    return offset === undefined ? undefined : formatOffset(offset);
  }
  const zones = zonesOfPlaces(places);
  // The name gives the standard offset, which holds either now or in half a year.
  const hasOffset = (zone: string): boolean =>
    Math.min(offsetsOf(zone)(now), offsetsOf(zone)(now + HALF_A_YEAR)) === offset;
  return zones.find(hasOffset) ?? zones[0];
}

function resolve(tzid: string, definition: Block | undefined, now: Minute): string | undefined {
  const named = isKnownZone(tzid) ? tzid : windowsZone(tzid);
  // IANA's "GMT" and "EST" have no summer time, which is seldom what a file that defines them means.
  if (named && !(definition && /^[A-Z]{1,5}([+-].*)?$/.test(tzid))) return named;
  // Some exporters put a path before the IANA name: "/example.org/2019/Europe/Berlin".
  const tailOf = (parts: number): string => tzid.split('/').slice(-parts).join('/');
  const rules = definition && readZoneDefinition(definition);
  return (
    [3, 2].map(tailOf).find((tail) => tail.includes('/') && isKnownZone(tail)) ??
    (rules && nameOfRules(rules)) ??
    named ??
    zoneOfDisplayName(tzid, now) ??
    [tailOf(1)].find(isKnownZone)
  );
}

/** The offset that a display name begins with, for when its places are not known. */
function offsetOnly(tzid: string): string | undefined {
  const offset = parseOffset(OFFSET_AND_PLACES.exec(tzid)?.[1] ?? '');
  return offset === undefined ? undefined : formatOffset(offset);
}

const plainName = (tzid: string): string => parseText(tzid).replaceAll('"', '').trim();

/** By TZID, the zones that the calendars define. */
export function* zoneDefinitions(calendars: Block[]): Work<Map<string, Block>> {
  const definitions = new Map<string, Block>();
  for (const calendar of calendars) {
    for (const definition of childrenOfKind(calendar, 'VTIMEZONE')) {
      definitions.set(plainName(lineNamed(definition, 'tzid')?.value ?? ''), definition);
      yield;
    }
  }
  return definitions;
}

/** A TZID is an IANA or Windows name, then the file's own, then a display name or an offset. */
export function clocksOf(
  calendar: Block,
  definitionOf: (tzid: string) => Block | undefined,
  device: string,
  now: Minute,
): Clocks {
  const found = new Map<string, string | undefined>();
  const find = (written: string): string | undefined => {
    if (!found.has(written)) {
      const tzid = plainName(written);
      found.set(written, resolve(tzid, definitionOf(tzid), now));
    }
    return found.get(written);
  };
  const homeNames = [
    lineNamed(calendar, 'x-wr-timezone'),
    ...childrenOfKind(calendar, 'VTIMEZONE')
      .slice(0, MOST_HOME_ZONES)
      .map((definition) => lineNamed(definition, 'tzid')),
  ];
  const homes = homeNames.flatMap((line) => (line && find(line.value)) || []);

  return {
    device,
    homes: homes.filter((zone) => zone !== UTC),
    zoneNamed: (tzid, warn) => {
      const zone = find(tzid) ?? offsetOnly(tzid);
      if (!zone) throw new Error(`its time zone, “${tzid}”, is not known`);
      if (!find(tzid)) warn(`its time zone is read as UTC${zone}, with no summer time`);
      return zone;
    },
  };
}
