import type { Frequency, Recurrence } from '../../Planner/plan';
import { countRuleDaysBefore } from '../../Planner/repeat/ruleDays';
import { dayOf, minuteOfDay, toDayId, toWallClock, weekdayOf } from '../../Planner/time/days';
import { MONTHS_PER_YEAR, toMonthDate } from '../../Planner/time/months';
import { orUndefined, parseProperty } from './jcal';
import { minuteIn, readStamp, type Stamp } from './stamps';
import type { Zone } from './zones';

const DAY_NAMES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const WEEKDAY_NAMES = DAY_NAMES.slice(0, 5);

interface Rule {
  freq?: string;
  interval?: number;
  count?: number;
  until?: string;
  byday?: string | string[];
  [part: string]: unknown;
}

/** The repeat on its own zone's days, or why this app has none like it. */
export type RuleReading = { recurrence: Recurrence } | { unsupported: string };

const DAY_STEPS: Record<number, Frequency> = { 1: 'daily', 7: 'weekly', 14: 'biweekly' };
const MONTH_STEPS: Record<number, Frequency> = { 1: 'monthly', 12: 'yearly' };

/** The parts that only repeat what the start already says. */
function redundantParts({ freq }: Rule, start: Stamp, hasMonth: boolean): Record<string, unknown> {
  const { month, date } = toMonthDate(dayOf(start.minute));
  return {
    byhour: Math.floor(minuteOfDay(start.minute) / 60),
    byminute: minuteOfDay(start.minute) % 60,
    bysecond: 0,
    rscale: 'GREGORIAN',
    ...(freq === 'YEARLY' && { bymonth: (month % MONTHS_PER_YEAR) + 1 }),
    ...((freq === 'MONTHLY' || (freq === 'YEARLY' && hasMonth)) && { bymonthday: date }),
  };
}

function frequencyOf(rule: Rule, start: Stamp): Frequency | undefined {
  const { freq, interval = 1, byday = [], ...parts } = rule;
  const redundant = redundantParts(rule, start, 'bymonth' in parts);
  const changesDays = ([part, value]: [string, unknown]): boolean =>
    !/^(count|until|wkst|x-.*|)$/.test(part) && redundant[part] !== value;
  if (Object.entries(parts).some(changesDays)) return undefined;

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

/** The last day on which an occurrence would still start by `until`, which may be an instant. */
function lastDayOf(until: Stamp, start: Stamp, device: Zone): number {
  if (until.isDate || start.isDate) return dayOf(until.minute);
  return dayOf(minuteIn(until, start.zone ?? device) - minuteOfDay(start.minute));
}

function withEnding(freq: Frequency, rule: Rule, start: Stamp, device: Zone): Recurrence {
  const endless: Recurrence = { freq, endType: 'never', until: null, count: null };
  const counted: Recurrence =
    rule.count && Number.isSafeInteger(rule.count)
      ? { ...endless, endType: 'count', count: rule.count }
      : endless;
  if (rule.until === undefined) return counted;

  const until = readStamp(rule.until, () => null);
  // "Until the year 9999" is how some exporters say "for ever".
  if (rule.until.startsWith('9999')) return counted;
  const lastDay = lastDayOf(until, start, device);
  const ruleDays = countRuleDaysBefore(
    { startAt: toWallClock(start.minute), recurrence: endless },
    lastDay + 1,
  );
  return rule.count && rule.count <= ruleDays
    ? counted
    : { ...endless, endType: 'until', until: toDayId(lastDay) };
}

function describeUnsupported({ freq, byday }: Rule): string {
  if (Array.isArray(byday) && (freq === 'WEEKLY' || freq === 'DAILY'))
    return 'repeats on several days';
  return 'repeats in a pattern that this app does not have';
}

/** A rule counts by what it means, not by how it is spelled. */
export function readRule(text: string, start: Stamp, device: Zone): RuleReading {
  const reading = orUndefined((): RuleReading => {
    const rule = parseProperty(`RRULE:${text}`)[3] as Rule;
    const freq = (rule.count ?? 0) < 0 ? undefined : frequencyOf(rule, start);
    return freq
      ? { recurrence: withEnding(freq, rule, start, device) }
      : { unsupported: describeUnsupported(rule) };
  });
  return reading ?? { unsupported: 'its repeat cannot be read' };
}
