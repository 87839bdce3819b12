import {
  dayOf,
  type Minute,
  minuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  modulo,
  toTimeOfDay,
  weekdayOf,
} from './days';
import { dayInMonth, MONTHS_PER_YEAR, toMonthDate } from './months';

/** Minutes east of UTC. */
export type Offset = number;
/** A zone's offset at each minute of UTC. */
export type Offsets = (utcMinute: Minute) => Offset;

/** A change of the clocks that comes once in each of a run of years. */
export interface ClockChange {
  firstYear: number;
  /** Infinity if it never stops. */
  lastYear: number;
  /** 1 to 12. */
  month: number;
  /** A negative one counts from the month's end: -1 is its last day. */
  date: number;
  /** If given, the change waits for this weekday, on or after the date. Monday is 0. */
  weekday: number | null;
  /** The time of day, on the clock before the change. */
  time: number;
  from: Offset;
  to: Offset;
}

/** A zone that a calendar file defines for itself, or a plain offset. */
export interface ZoneRules {
  /** The offset before any change. */
  base: Offset;
  changes: ClockChange[];
}

export const yearOf = (minute: Minute): number =>
  Math.floor(toMonthDate(dayOf(minute)).month / MONTHS_PER_YEAR);

/** A change that comes only once, at `minute` on the clock that it ends. */
export function changeAt(minute: Minute, from: Offset, to: Offset): ClockChange {
  const { month, date } = toMonthDate(dayOf(minute));
  const year = yearOf(minute);
  const day = { month: (month % MONTHS_PER_YEAR) + 1, date, weekday: null };
  return { firstYear: year, lastYear: year, ...day, time: minuteOfDay(minute), from, to };
}

export const startOfYear = (year: number): Minute =>
  dayInMonth(year * MONTHS_PER_YEAR, 1) * MINUTES_PER_DAY;

/** When the change comes in a year, on the clock before it. */
export function onsetOf({ month, date, weekday, time }: ClockChange, year: number): Minute {
  const nextMonth = year * MONTHS_PER_YEAR + month;
  const day = date > 0 ? dayInMonth(nextMonth - 1, date) : dayInMonth(nextMonth, 1) + date;
  const wait = weekday === null ? 0 : modulo(weekday - weekdayOf(day), 7);
  return (day + wait) * MINUTES_PER_DAY + time;
}

/** The changes that can decide an offset in `year`, latest first, at their minutes of UTC. */
function changesAround({ changes }: ZoneRules, year: number): { at: Minute; to: Offset }[] {
  return changes
    .flatMap((change) => {
      const latest = Math.min(year + 1, change.lastYear);
      return [latest - 2, latest - 1, latest]
        .filter((one) => one >= change.firstYear)
        .map((one) => ({ at: onsetOf(change, one) - change.from, to: change.to }));
    })
    .sort((a, b) => b.at - a.at);
}

/** Any year costs the same, however long ago the rules began. */
export function offsetsBy(rules: ZoneRules): Offsets {
  const byYear = new Map<number, ReturnType<typeof changesAround>>();
  return (utcMinute) => {
    const year = yearOf(utcMinute);
    let changes = byYear.get(year);
    if (!changes) byYear.set(year, (changes = changesAround(rules, year)));
    return changes.find(({ at }) => at <= utcMinute)?.to ?? rules.base;
  };
}

/** The same zone from the start of `year` on, without its history. */
export const rulesSince = (rules: ZoneRules, year: number): ZoneRules => ({
  base: offsetsBy(rules)(startOfYear(year)),
  changes: rules.changes
    .filter(({ lastYear }) => lastYear >= year)
    .map((change) => ({ ...change, firstYear: Math.max(change.firstYear, year) })),
});

export const formatOffset = (offset: Offset): string =>
  `${offset < 0 ? '-' : '+'}${toTimeOfDay(Math.abs(offset))}`;

const minutesOf = (time = ''): number =>
  (time.startsWith('-') ? -1 : 1) *
  (Number(time.slice(-5, -3)) * MINUTES_PER_HOUR + Number(time.slice(-2)));

const OFFSET = /^[+-]\d\d:\d\d$/;
const CHANGE =
  /^(\d+)-(\d*) (\d+)\/(-?\d+)(?:\/(\d))? (\d\d:\d\d) ([+-]\d\d:\d\d) ([+-]\d\d:\d\d)$/;

/**
 * The rules as a zone's name, which is how they are stored. British time since 1996 is
 * `+00:00;1996- 3/-7/6 01:00 +00:00 +01:00;1996- 10/-7/6 02:00 +01:00 +00:00`.
 */
export const nameOfRules = ({ base, changes }: ZoneRules): string =>
  [
    formatOffset(base),
    ...changes.map(({ firstYear, lastYear, month, date, weekday, time, from, to }) =>
      [
        `${firstYear}-${lastYear === Infinity ? '' : lastYear}`,
        `${month}/${date}${weekday === null ? '' : `/${weekday}`}`,
        toTimeOfDay(time),
        formatOffset(from),
        formatOffset(to),
      ].join(' '),
    ),
  ].join(';');

/** Null for any other name, such as IANA's. */
export function rulesNamed(timeZone: string): ZoneRules | null {
  const [base = '', ...written] = timeZone.split(';');
  if (!OFFSET.test(base)) return null;
  const changes: ClockChange[] = [];
  for (const text of written) {
    const [, firstYear, lastYear, month, date, weekday, time, from, to] = CHANGE.exec(text) ?? [];
    if (!firstYear) return null;
    changes.push({
      firstYear: Number(firstYear),
      lastYear: lastYear ? Number(lastYear) : Infinity,
      month: Number(month),
      date: Number(date),
      weekday: weekday ? Number(weekday) : null,
      time: minutesOf(time),
      from: minutesOf(from),
      to: minutesOf(to),
    });
  }
  return { base: minutesOf(base), changes };
}
