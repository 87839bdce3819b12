import type { Frequency } from '../plan';
import { type Day, weekdayOf } from '../time/days';
import {
  countMonthsWithDate,
  dayInMonth,
  monthHas,
  MONTHS_PER_YEAR,
  toMonthDate,
} from '../time/months';

/**
 * The days on which a repeat falls, in closed form, so that an old series costs no more than a new
 * one. `anchor` is any one day of the pattern, which runs both ways from it without end.
 */
export interface Cadence {
  onOrAfter: (anchor: Day, day: Day) => number;
  /** How many of the pattern's days lie from `anchor` up to, but not including, `day`. */
  countBefore: (anchor: Day, day: Day) => number;
}

const everyDays = (step: number): Cadence => ({
  onOrAfter: (anchor, day) => anchor + Math.ceil((day - anchor) / step) * step,
  countBefore: (anchor, day) => Math.ceil((day - anchor) / step),
});

const WORKING_DAYS = 5;

function workingDaysBefore(day: Day): number {
  const weekday = weekdayOf(day);
  return Math.floor((day - weekday) / 7) * WORKING_DAYS + Math.min(weekday, WORKING_DAYS);
}

const everyWeekday: Cadence = {
  onOrAfter: (_anchor, day) => (weekdayOf(day) < WORKING_DAYS ? day : day + 7 - weekdayOf(day)),
  countBefore: (anchor, day) => workingDaysBefore(day) - workingDaysBefore(anchor),
};

function firstMonthReaching(date: number, day: Day): number {
  const from = toMonthDate(day);
  return from.date > date ? from.month + 1 : from.month;
}

const everyMonths = (step: number): Cadence => ({
  onOrAfter: (anchor, day) => {
    const { month: anchorMonth, date } = toMonthDate(anchor);
    let month = everyDays(step).onOrAfter(anchorMonth, firstMonthReaching(date, day));
    while (!monthHas(month, date)) month += step;
    return dayInMonth(month, date);
  },
  countBefore: (anchor, day) => {
    const first = toMonthDate(anchor);
    return countMonthsWithDate(first, step, firstMonthReaching(first.date, day));
  },
});

export const CADENCES: Record<Frequency, Cadence> = {
  daily: everyDays(1),
  weekdays: everyWeekday,
  weekly: everyDays(7),
  biweekly: everyDays(14),
  monthly: everyMonths(1),
  yearly: everyMonths(MONTHS_PER_YEAR),
};
