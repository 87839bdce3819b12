import { MS_PER_MINUTE } from './days';
import { tz } from './recentZones';
import type { Offsets } from './zoneRules';

/** A zone's offsets for any date. The first call reads 726 KB of data, which a launch does without. */
export function historyOf(ianaName: string): Offsets {
  const { zones, links } = require('moment-timezone/data/packed/latest.json') as Record<
    'zones' | 'links',
    string[]
  >;
  const name = links.find((link) => link.endsWith(`|${ianaName}`))?.split('|')[0] ?? ianaName;
  const zone = new tz.Zone(zones.find((packed) => packed.startsWith(`${name}|`)));
  return (utcMinute) => 0 - zone.utcOffset(utcMinute * MS_PER_MINUTE);
}
