import type { Frequency } from '../plan';
import { cadenceOf } from '../repeat/cadence';
import { clamp, type Day } from '../time/days';
import { dayInMonth, toMonthDate } from '../time/months';

export interface SeriesShift {
  ruleDay: (day: Day) => number;
  until: (day: Day) => number;
}

/**
 * Where a series' days go when its rule day `from` moves to `to`. Months differ in length, so a monthly
 * or yearly series moves by months and date, and its "until" keeps the same rule days inside it.
 */
export function seriesShift(freq: Frequency | null, from: number, to: number): SeriesShift {
  const byDays = (day: Day): number => day + to - from;
  if (from === to || (freq !== 'monthly' && freq !== 'yearly')) {
    return { ruleDay: byDays, until: byDays };
  }

  const target = toMonthDate(to);
  const months = target.month - toMonthDate(from).month;
  const ruleDay = (day: Day): number => dayInMonth(toMonthDate(day).month + months, target.date);
  const until = (day: Day): number => {
    const firstOutside = ruleDay(cadenceOf({ freq }, from).onOrAfter(day + 1));
    const stepMonths = freq === 'monthly' ? 1 : 12;
    const lastInside = dayInMonth(toMonthDate(firstOutside).month - stepMonths, target.date);
    return clamp(byDays(day), lastInside, firstOutside - 1);
  };
  return { ruleDay, until };
}
