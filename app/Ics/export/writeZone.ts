import murmurHash from 'imurmurhash';

import {
  dayOf,
  type Minute,
  MINUTES_PER_DAY,
  toWallClock,
  weekdayOf,
} from '../../Planner/time/days';
import {
  changeAt,
  type ClockChange,
  formatOffset,
  onsetOf,
  rulesNamed,
  startOfYear,
  type ZoneRules,
} from '../../Planner/time/zoneRules';
import { offsetsOf } from '../../Planner/time/zones';
import type { Property } from '../parse/ical';
import { DAY_NAMES } from '../parse/rules';
import type { Work } from '../turns';
import { writeComponent } from './writeComponent';

/** A rule that has held for this long past today and the last event's start is taken to be endless. */
const YEARS_AHEAD = 12;
/** No zone's clocks changed before this, and the zone data ends after the other. */
const [FIRST_YEAR, LAST_YEAR] = [1900, 2400];
const WEEK = 7 * MINUTES_PER_DAY;

export const tzidOf = (zone: string): string =>
  rulesNamed(zone) ? `Planner-${murmurHash(zone).result().toString(36)}` : zone;

/** Each change of a zone's clocks in a year, as a change that comes only once. */
function changesIn(zone: string, year: number): ClockChange[] {
  const offsetAt = (minute: Minute): number => Math.round(offsetsOf(zone)(minute));
  const changes: ClockChange[] = [];
  const end = startOfYear(year + 1);
  for (let week = startOfYear(year); week < end; week += WEEK) {
    let [low, high] = [week, Math.min(week + WEEK, end)];
    const [from, to] = [offsetAt(low), offsetAt(high)];
    if (from === to) continue;
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (offsetAt(middle) === from) low = middle;
      else high = middle;
    }
    changes.push(changeAt(high + from, from, to));
  }
  return changes;
}

const keyOf = (change: ClockChange, year: number): string =>
  `${onsetOf(change, year)} ${change.from} ${change.to}`;

/** The yearly rule that carries a change on for the most years, of those in `keys`. */
function longestRun(once: ClockChange, keys: Set<string>): ClockChange {
  const weekday = weekdayOf(dayOf(onsetOf(once, once.firstYear)));
  const dates = [-7, 1, 8, 15, 22, ...[0, 1, 2, 3, 4, 5, 6].map((back) => once.date - back)];
  return dates
    .filter((date) => date === -7 || (date >= 1 && date <= 25))
    .map((date) => {
      const run = { ...once, date, weekday, lastYear: once.firstYear - 1 };
      const isSameStart = keyOf(run, once.firstYear) === keyOf(once, once.firstYear);
      while (isSameStart && keys.has(keyOf(run, run.lastYear + 1))) run.lastYear += 1;
      return run;
    })
    .reduce((best: ClockChange, run) => (run.lastYear > best.lastYear ? run : best), once);
}

/** One of IANA's zones as yearly rules. */
function* rulesOfIana(zone: string, firstYear: number, lastYear: number): Work<ZoneRules> {
  const all: ClockChange[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    all.push(...changesIn(zone, year));
    yield;
  }
  const left = new Set(all.map((change) => keyOf(change, change.firstYear)));
  const changes: ClockChange[] = [];
  for (const once of all) {
    if (!left.has(keyOf(once, once.firstYear))) continue;
    const run = longestRun(once, left);
    for (let year = run.firstYear; year <= run.lastYear; year++) left.delete(keyOf(run, year));
    const isEndless = run.lastYear === lastYear && run.weekday !== null;
    changes.push(isEndless ? { ...run, lastYear: Infinity } : run);
    yield;
  }
  return { base: Math.round(offsetsOf(zone)(startOfYear(firstYear))), changes };
}

function ruleOf(change: ClockChange): Property {
  const { month, date, weekday, lastYear, from } = change;
  const dayName = weekday === null ? undefined : DAY_NAMES[weekday];
  const week = date < 0 ? date / 7 : (date + 6) / 7;
  const dates = Array.from({ length: dayName ? 7 : 1 }, (_, step) => date + step);
  const byday = dayName && { byday: dayName };
  const days =
    Math.abs(date) > 31
      ? { byyearday: dates, ...byday }
      : dayName && Number.isInteger(week)
        ? { bymonth: month, byday: `${week}${dayName}` }
        : { bymonth: month, bymonthday: dates.filter((one) => one <= 31), ...byday };
  const until = lastYear < Infinity && {
    until: `${toWallClock(onsetOf(change, lastYear) - from)}:00Z`,
  };
  return ['rrule', {}, 'recur', { freq: 'YEARLY', ...days, ...until }];
}

const writeChange = (change: ClockChange): string =>
  writeComponent(change.to > change.from ? 'DAYLIGHT' : 'STANDARD', [
    ['dtstart', {}, 'date-time', `${toWallClock(onsetOf(change, change.firstYear))}:00`],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(change.from)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(change.to)],
    ...(change.lastYear > change.firstYear ? [ruleOf(change)] : []),
  ]);

/** The VTIMEZONE that other apps need for a TZID, right from `firstYear` on. */
export function* writeZone(zone: string, firstYear: number, lastYear: number): Work<string> {
  const from = Math.max(firstYear - 1, FIRST_YEAR);
  const { base, changes } =
    rulesNamed(zone) ??
    (yield* rulesOfIana(zone, from, Math.min(lastYear + YEARS_AHEAD, LAST_YEAR)));
  const year = Math.min(from, ...changes.map((change) => change.firstYear));
  const opening = { firstYear: year, lastYear: year, month: 1, date: 1, weekday: null, time: 0 };
  // Some readers take a zone for UTC before its first change.
  const needsOpening = changes.length === 0 || !rulesNamed(zone);
  const all = needsOpening ? [{ ...opening, from: base, to: base }, ...changes] : changes;
  return writeComponent(
    'VTIMEZONE',
    [['tzid', {}, 'text', tzidOf(zone)]],
    all.map(writeChange).join(''),
  );
}
