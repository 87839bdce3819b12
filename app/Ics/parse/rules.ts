import type { Frequency, Recurrence } from '../../Planner/plan';
import { countRuleDaysBefore, endingOf } from '../../Planner/repeat/ruleDays';
import {
  dayOf,
  type Minute,
  minuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toWallClock,
  weekdayOf,
} from '../../Planner/time/days';
import { MONTHS_PER_YEAR, toMonthDate } from '../../Planner/time/months';
import { orUndefined, parseRule, type Rule } from './ical';
import { type Clocks, minuteIn, readStamp, type Stamp } from './stamps';

export const DAY_NAMES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const WEEKDAY_NAMES = DAY_NAMES.slice(0, 5);

/** One RRULE, on the clock of its event's start. */
export interface FileRule {
  /** Its text, without its ending. */
  pattern: string;
  freq: string;
  interval: number;
  /** How many times of day it lists, or 1. */
  timesOfDay: number;
  count: number | undefined;
  /** The latest that an occurrence may start. Infinity if it has no UNTIL. */
  lastMinute: Minute;
  /** The repeat that it means, if that is one of the six. */
  recurrence: Recurrence | undefined;
  /** The repeat that it means, if that is one on chosen weekdays. */
  onChosenDays: Recurrence | undefined;
  namesSeveralDays: boolean;
}

type Pattern = Pick<Recurrence, 'freq' | 'days'>;

const DAY_STEPS: Record<number, Frequency> = { 1: 'daily', 7: 'weekly', 14: 'biweekly' };
const MONTH_STEPS: Record<number, Frequency> = { 1: 'monthly', 12: 'yearly' };

/** Whether its other parts only repeat what the start already says. */
function hasOnlyWeekdays(rule: Rule, start: Stamp): boolean {
  const { freq } = rule;
  const { month, date } = toMonthDate(dayOf(start.minute));
  const redundant: Record<string, unknown> = {
    byhour: Math.floor(minuteOfDay(start.minute) / MINUTES_PER_HOUR),
    byminute: minuteOfDay(start.minute) % MINUTES_PER_HOUR,
    bysecond: 0,
    ...(freq === 'YEARLY' && { bymonth: (month % MONTHS_PER_YEAR) + 1 }),
    ...((freq === 'MONTHLY' || (freq === 'YEARLY' && 'bymonth' in rule)) && { bymonthday: date }),
  };
  return Object.entries(rule).every(
    ([part, value]) => /^(freq|interval|byday|wkst)$/.test(part) || redundant[part] === value,
  );
}

function plainPattern(
  { freq, interval = 1, byday = [] }: Rule,
  start: Stamp,
): Frequency | undefined {
  const days = [byday].flat();
  if (freq === 'MONTHLY' || freq === 'YEARLY') {
    return days.length > 0 ? undefined : MONTH_STEPS[interval * (freq === 'YEARLY' ? 12 : 1)];
  }
  if (freq !== 'DAILY' && freq !== 'WEEKLY') return undefined;
  const step = interval * (freq === 'WEEKLY' ? 7 : 1);
  const fallsOn = (...names: (string | undefined)[]): boolean =>
    days.length === names.length && days.every((day) => names.includes(day));

  if (days.length === 0) return DAY_STEPS[step];
  if (fallsOn(DAY_NAMES[weekdayOf(dayOf(start.minute))])) return DAY_STEPS[step === 1 ? 7 : step];
  if (interval !== 1) return undefined;
  if (fallsOn(...WEEKDAY_NAMES)) return 'weekdays';
  return fallsOn(...DAY_NAMES) ? 'daily' : undefined;
}

function chosenDaysPattern(rule: Rule, start: Stamp): Pattern | undefined {
  const { freq, interval = 1, byday = [], wkst = 0 } = rule;
  const weekdays = [...new Set([byday].flat())].map((name) => DAY_NAMES.indexOf(name)).sort();
  if (weekdays.length === 0 || weekdays.includes(-1)) return undefined;
  const days = weekdays.map((weekday) => weekday + 1);
  if (interval === 1 && (freq === 'WEEKLY' || freq === 'DAILY')) return { freq: 'weekly', days };

  // The app's weeks start on Monday, so the file's must hold the same days.
  const first = weekdayOf(dayOf(start.minute));
  const hasSameWeeks =
    weekdays.includes(first) && weekdays.every((weekday) => weekday < wkst === first < wkst);
  return interval === 2 && freq === 'WEEKLY' && hasSameWeeks
    ? { freq: 'biweekly', days }
    : undefined;
}

function lastMinuteOf(until: string | undefined, start: Stamp, clocks: Clocks): Minute {
  // "Until the year 9999" is how some exporters say "for ever".
  if (until === undefined || until.startsWith('9999')) return Infinity;
  const stamp = readStamp(until, clocks);
  return stamp.isDate || start.isDate
    ? (stamp.day + 1) * MINUTES_PER_DAY - 1
    : minuteIn(stamp, start.zone ?? clocks.device);
}

function withEnding(
  pattern: Pattern,
  count: number | undefined,
  lastMinute: Minute,
  start: Stamp,
): Recurrence {
  const endless: Recurrence = { ...pattern, ...endingOf.never };

  const counted: Recurrence = count ? { ...pattern, ...endingOf.count(count) } : endless;
  if (lastMinute === Infinity) return counted;

  const lastDay = dayOf(lastMinute - minuteOfDay(start.minute));
  const series = { startAt: toWallClock(start.minute), recurrence: endless };
  return count && count <= countRuleDaysBefore(series, lastDay + 1)
    ? counted
    : { ...pattern, ...endingOf.until(lastDay) };
}

/** A rule counts by what it means, not by how it is spelled. Undefined if it cannot be read. */
export function readRule(text: string, start: Stamp, clocks: Clocks): FileRule | undefined {
  return orUndefined(() => {
    const { rule, pattern, until, count } = parseRule(text);
    if (!rule.freq) return undefined;
    const lastMinute = lastMinuteOf(until, start, clocks);
    const isSimple = hasOnlyWeekdays(rule, start);
    const freq = isSimple ? plainPattern(rule, start) : undefined;
    const chosen = isSimple ? chosenDaysPattern(rule, start) : undefined;
    return {
      pattern,
      freq: rule.freq,
      interval: rule.interval ?? 1,
      timesOfDay: [rule.byhour, rule.byminute, rule.bysecond].reduce<number>(
        (product, part) => product * [part].flat().length,
        1,
      ),
      count,
      lastMinute,
      recurrence: freq && withEnding({ freq }, count, lastMinute, start),
      onChosenDays: chosen && withEnding(chosen, count, lastMinute, start),
      namesSeveralDays: Array.isArray(rule.byday) && /^(WEEKLY|DAILY)$/.test(rule.freq),
    };
  });
}
