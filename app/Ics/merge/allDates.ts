import { RRuleTemporal } from 'rrule-temporal';

import {
  type Minute,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Span,
  toDay,
  toWallClock,
  type WallClock,
} from '../../Planner/time/days';
import { dayInMonth, toMonthDate } from '../../Planner/time/months';
import type { FileRule } from '../parse/rules';
import type { Work } from '../turns';

export const MOST_DATES = 1000;
const MONTHS_AHEAD = 24;
/** How much time the library is asked about between two chances to pause, at an interval of 1. */
const STEP_MINUTES = { SECONDLY: 5, MINUTELY: 360, HOURLY: 7 * MINUTES_PER_DAY };
const LONG_STEP_DAYS = 92;
/** Enough for two years by the minute, or for centuries by the day. */
const MOST_STEPS = 3200;

/** From a month back to two years ahead. */
export function datesWindow(now: WallClock): Span {
  const { month, date } = toMonthDate(toDay(now));
  return {
    startMinute: dayInMonth(month - 1, date) * MINUTES_PER_DAY,
    endMinute: (dayInMonth(month + MONTHS_AHEAD, date) + 1) * MINUTES_PER_DAY,
  };
}

function stepOf({ freq, interval, timesOfDay }: FileRule): number {
  const byDays = Math.max(Math.floor(LONG_STEP_DAYS / timesOfDay), 1) * MINUTES_PER_DAY;
  const [, minutes = byDays] = Object.entries(STEP_MINUTES).find(([name]) => name === freq) ?? [];
  return Math.min(minutes * interval, LONG_STEP_DAYS * MINUTES_PER_DAY);
}

/**
 * When a rule's occurrences start within a span, up to a little over `most` of them. Throws on a
 * rule that cannot be followed. The library takes the event's own wall clock for UTC. It is not
 * given the ending, since for each step it would count from the start again.
 */
export function* startsByRule(
  rule: FileRule,
  start: Minute,
  within: Span,
  most: number,
): Work<Minute[]> {
  const written = toWallClock(start).replace(/[-:]/g, '');
  const dates = new RRuleTemporal({ rruleString: `DTSTART:${written}00Z\nRRULE:${rule.pattern}` });
  const step = stepOf(rule);
  const first = rule.count ? start : Math.max(start, within.startMinute);
  const end = Math.min(within.endMinute, rule.lastMinute + 1);
  // The start counts as the first occurrence, even if the rule does not fall on it.
  let left = (rule.count ?? Infinity) - 1;
  const starts = new Set<Minute>();
  for (let from = first; from < end && left > 0 && starts.size < most; from += step) {
    if (from > first + MOST_STEPS * step) throw new Error('It takes too long to follow.');
    const last = new Date(Math.min(from + step, end) * MS_PER_MINUTE - 1);
    for (const { epochMilliseconds } of dates.between(new Date(from * MS_PER_MINUTE), last, true)) {
      const minute = Math.floor(epochMilliseconds / MS_PER_MINUTE);
      const counts = epochMilliseconds === start * MS_PER_MINUTE || left-- > 0;
      if (counts && minute >= within.startMinute) starts.add(minute);
    }
    yield;
  }
  return [...starts];
}
