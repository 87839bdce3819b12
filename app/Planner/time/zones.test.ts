import { moment } from '@test/fullZones';

import { holds, toMinute } from './days';
import { RECENT } from './recentZones';
import { historyOf as historyInBrowser } from './zoneHistory.web';
import { nameOfRules, rulesNamed, rulesSince } from './zoneRules';
import { ianaNames, instantOf, isKnownZone, offsetsOf, wallMinuteAt } from './zones';

const BRITISH = '+00:00;1996- 3/-7/6 01:00 +00:00 +01:00;1996- 10/-7/6 02:00 +01:00 +00:00';
const AMERICAN = [
  '-05:00',
  '1987-2006 4/1/6 02:00 -05:00 -04:00',
  '1987-2006 10/-7/6 02:00 -04:00 -05:00',
  '2007- 3/8/6 02:00 -05:00 -04:00',
  '2007- 11/1/6 02:00 -04:00 -05:00',
].join(';');

/** Where `name` and moment's `ianaName` differ, on each side of every change since `firstYear`. */
function differences(name, ianaName, firstYear) {
  const zone = moment.tz.zone(ianaName);
  const changes = zone.untils.filter((at) => at >= Date.UTC(firstYear, 0) && at < Infinity);
  expect(changes.length).toBeGreaterThan(0);
  return changes
    .flatMap((at) => [-61, -1, 0, 1, 59, 60, 61].map((step) => [at, step]))
    .filter(([at, step]) => {
      const instant = at + step * 60_000;
      const wall = Math.floor(at / 60_000 - zone.utcOffset(at - 1)) + step;
      return (
        wallMinuteAt(instant, name) !==
          Math.floor(Math.round(instant - zone.utcOffset(instant) * 60_000) / 60_000) ||
        instantOf(wall, name) !== Math.round((wall + zone.parse(wall * 60_000)) * 60_000)
      );
    });
}

test.each(['Europe/London', 'Australia/Lord_Howe', 'Pacific/Apia', 'Africa/Casablanca', 'Japan'])(
  'every clock change of %s, with its skipped and repeated times, is as moment has it',
  (name) => expect(differences(name, name, 1900)).toEqual([]),
);

test('every zone is right in the recent years, at their edges and beyond them', () => {
  const edges = [RECENT.startMinute, RECENT.endMinute].flatMap((edge) => [edge - 1, edge]);
  const far = ['1975-07-01T00:00', '2019-01-01T00:00', '2090-07-01T00:00'].map(toMinute);
  expect(ianaNames()).toEqual(moment.tz.names());
  const wrong = ianaNames().filter((name) => {
    const zone = moment.tz.zone(name);
    const changes = zone.untils.map((at) => at / 60_000).filter((at) => holds(RECENT, at));
    return [...edges, ...far, ...changes.flatMap((at) => [at - 1, at])].some(
      (minute) => offsetsOf(name.toLowerCase())(minute) + zone.utcOffset(minute * 60_000) !== 0,
    );
  });
  expect(wrong).toEqual([]);
});

test.each([
  ['Europe/London', '2090-01-01T00:00', 0],
  ['Europe/London', '2090-07-01T00:00', 60],
  ['America/St_Johns', '1995-01-01T00:00', -210],
  ['Africa/Monrovia', '1960-01-01T00:00', -44.5],
])('a browser has %s on %s at %d minutes from UTC', (name, time, offset) =>
  expect(historyInBrowser(name)(toMinute(time))).toBe(offset),
);

test.each([
  [BRITISH, 'Europe/London', 1996],
  [AMERICAN, 'America/New_York', 1987],
])('the rules %s are %s for centuries', (name, ianaName, firstYear) => {
  expect(differences(name, ianaName, firstYear)).toEqual([]);
  expect(nameOfRules(rulesNamed(name))).toBe(name);
});

test('rules without their history are shorter, and the same from then on', () => {
  const name = nameOfRules(rulesSince(rulesNamed(AMERICAN), 2026));
  expect(name).toBe('-05:00;2026- 3/8/6 02:00 -05:00 -04:00;2026- 11/1/6 02:00 -04:00 -05:00');
  expect(differences(name, 'America/New_York', 2026)).toEqual([]);
});

test('a plain offset is a zone, and damaged rules are not', () => {
  expect(instantOf(toMinute('2027-01-06T10:00'), '-03:30')).toBe(Date.UTC(2027, 0, 6, 13, 30));
  expect(['+01:00;soon', 'Mars/Olympus', 'constructor', ''].filter(isKnownZone)).toEqual([]);
});
