import type { Frequency, Recurrence } from '../plan';
import { type Day, modulo, weekdayOf } from '../time/days';
import {
  countMonthsWithDate,
  dayInMonth,
  LAST_MONTH,
  type Month,
  type MonthDate,
  monthHas,
  MONTHS_PER_YEAR,
  toMonthDate,
} from '../time/months';

/**
 * The days on which a repeat falls, whatever its ending. It is in closed form, so an old series
 * costs no more than a new one.
 */
export interface Cadence {
  /** The day on which it begins. */
  readonly first: Day;
  /** The pattern runs both ways from `first`, so `day` may be earlier. */
  onOrAfter(day: Day): Day;
  /** How many of its days lie from `first` up to, but not including, `day`. */
  countBefore(day: Day): number;
  /** The day that has `index` others before it. */
  dayAt(index: number): Day;
}

export type Pattern = Pick<Recurrence, 'freq' | 'days'>;

export const DAYS_PER_WEEK = 7;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WORKING_DAYS = [1, 2, 3, 4, 5];

export const takesChosenDays = (freq: Frequency): boolean =>
  freq === 'weekly' || freq === 'biweekly';

/** Monday is 1 and Sunday 7, as in `Recurrence.days`. */
export const weekdayNumber = (day: Day): number => weekdayOf(day) + 1;

export const weekdayAfter = (weekday: number, days: number): number =>
  modulo(weekday - 1 + days, DAYS_PER_WEEK) + 1;

/** One or two weeks from a Monday, as tables by the day's position in them. */
interface Cycle {
  length: number;
  /** The positions that are chosen. */
  chosen: number[];
  chosenBefore: number[];
  daysToNext: number[];
  /** For a repeat that is started there, which has no week to sit out. */
  daysToFirst: number[];
}

function cycleOf(weekdays: readonly number[], weeks: number): Cycle {
  const length = weeks * DAYS_PER_WEEK;
  const positions = Array.from({ length }, (_, position) => position);
  const chosen = positions.filter((position) => weekdays.includes(position + 1));
  const waitIn = (span: number, at: number): number =>
    Math.min(...chosen.map((one) => modulo(one - at, span)));
  return {
    length,
    chosen,
    chosenBefore: positions.map((at) => chosen.filter((one) => one < at).length),
    daysToNext: positions.map((at) => waitIn(length, at)),
    daysToFirst: positions.map((at) => waitIn(DAYS_PER_WEEK, at)),
  };
}

const DAILY = cycleOf(EVERY_DAY, 1);
const ON_WORKING_DAYS = cycleOf(WORKING_DAYS, 1);
const chosenCycles = new Map<number, Cycle>();

/** Made once for each choice of days. `weekday` is that of the start, with Monday as 0. */
function cycleFor({ freq, days }: Pattern, weekday: number): Cycle {
  if (freq === 'daily') return DAILY;
  if (freq === 'weekdays') return ON_WORKING_DAYS;
  const weekdays = days?.length ? days : [weekday + 1];
  const weeks = freq === 'biweekly' ? 2 : 1;
  const key = weekdays.reduce((bits, day) => bits | (4 << day), weeks);
  let cycle = chosenCycles.get(key);
  if (!cycle) chosenCycles.set(key, (cycle = cycleOf(weekdays, weeks)));
  return cycle;
}

/** The weekdays of a repeat that is started on `start`, in order. None if it goes by dates. */
export function chosenDays(pattern: Pattern, start: Day): number[] {
  if (pattern.freq === 'monthly' || pattern.freq === 'yearly') return [];
  return cycleFor(pattern, weekdayOf(start)).chosen.map((position) => position + 1);
}

class WeekCadence implements Cadence {
  readonly first: Day;
  private readonly cycle: Cycle;
  private readonly monday: Day;
  /** The chosen days of the first week that were over before it began. */
  private readonly missed: number;

  constructor(pattern: Pattern, start: Day) {
    const weekday = weekdayOf(start);
    const cycle = cycleFor(pattern, weekday);
    // Weeks are counted from the first chosen day, which may be in the week after `start`.
    const wait = cycle.daysToFirst[weekday] ?? 0;
    const firstWeekday = (weekday + wait) % DAYS_PER_WEEK;
    this.first = start + wait;
    this.cycle = cycle;
    this.monday = this.first - firstWeekday;
    this.missed = cycle.chosenBefore[firstWeekday] ?? 0;
  }

  onOrAfter(day: Day): Day {
    const { length, daysToNext } = this.cycle;
    const position = (day - this.monday) % length;
    return day + (daysToNext[position < 0 ? position + length : position] ?? 0);
  }

  countBefore(day: Day): number {
    const { length, chosen, chosenBefore } = this.cycle;
    const whole = Math.floor((day - this.monday) / length);
    const inLast = chosenBefore[day - this.monday - whole * length] ?? 0;
    return whole * chosen.length + inLast - this.missed;
  }

  dayAt(index: number): Day {
    const { length, chosen } = this.cycle;
    const place = index + this.missed;
    const whole = Math.floor(place / chosen.length);
    return this.monday + whole * length + (chosen[place - whole * chosen.length] ?? 0);
  }
}

class MonthCadence implements Cadence {
  readonly first: Day;
  private readonly step: number;
  private readonly start: MonthDate;

  constructor(step: number, first: Day) {
    this.first = first;
    this.step = step;
    this.start = toMonthDate(first);
  }

  private firstMonthReaching(day: Day): Month {
    const { month, date } = toMonthDate(day);
    return date > this.start.date ? month + 1 : month;
  }

  private dayFromMonth(earliest: Month): Day {
    const { start, step } = this;
    let month = start.month + Math.ceil((earliest - start.month) / step) * step;
    while (!monthHas(month, start.date)) month += step;
    return dayInMonth(month, start.date);
  }

  onOrAfter(day: Day): Day {
    return this.dayFromMonth(this.firstMonthReaching(day));
  }

  countBefore(day: Day): number {
    return countMonthsWithDate(this.start, this.step, this.firstMonthReaching(day));
  }

  dayAt(index: number): Day {
    let month = this.start.month;
    // Each round makes up for the months that the last one found to lack the date.
    for (let missing = index; missing > 0;) {
      month += missing * this.step;
      if (month > LAST_MONTH) return Infinity;
      missing = index - countMonthsWithDate(this.start, this.step, month);
    }
    return this.dayFromMonth(month);
  }
}

/** The cadence of a repeat that is started on `start`. */
export function cadenceOf(pattern: Pattern, start: Day): Cadence {
  if (pattern.freq === 'monthly') return new MonthCadence(1, start);
  if (pattern.freq === 'yearly') return new MonthCadence(MONTHS_PER_YEAR, start);
  return new WeekCadence(pattern, start);
}
