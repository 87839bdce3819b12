import type { Day } from './days';

export const MONTHS_PER_YEAR = 12;
const FEBRUARY = 1;
const LEAP_DATE = 29;

/** Months since the year 0. */
export type Month = number;

/** December 9999: a day id has four digits for its year. */
export const LAST_MONTH: Month = 10_000 * MONTHS_PER_YEAR - 1;

export interface MonthDate {
  month: Month;
  /** 1 to 31. */
  date: number;
}

/** 1 March of the year 0, from which `dayInMonth` counts. */
const FIRST_MARCH: Day = -719_468;

/**
 * Years begin in March here, which puts a leap day last. Going through `Date` would add a fifth to
 * the time that repeats take to expand.
 */
export function dayInMonth(month: Month, date: number): Day {
  const year = ((month - 2) / 12) | 0;
  const leapDays = (year >> 2) - ((year / 100) | 0) + ((year / 400) | 0);
  const daysSinceMarch = ((153 * ((month - 2) % 12) + 2) / 5) | 0;
  return FIRST_MARCH + year * 365 + leapDays + daysSinceMarch + date - 1;
}

const DAYS_PER_MONTH = 365.2425 / MONTHS_PER_YEAR;
/** A little before the year 0, so that an estimate from it is never too early. */
const ESTIMATE_FROM = dayInMonth(MONTHS_PER_YEAR, 1) - 370;

export function toMonthDate(day: Day): MonthDate {
  // Months of average length are only a few days out, so this is the right month or the next.
  const month = ((day - ESTIMATE_FROM) / DAYS_PER_MONTH) | 0;
  const date = day - dayInMonth(month, 0);
  return date > 0 ? { month, date } : { month: month - 1, date: day - dayInMonth(month - 1, 0) };
}

export const monthHas = (month: Month, date: number): boolean =>
  date < LEAP_DATE || dayInMonth(month, date) < dayInMonth(month + 1, 1);

export const isLeapDay = ({ month, date }: MonthDate): boolean =>
  month % MONTHS_PER_YEAR === FEBRUARY && date === LEAP_DATE;

const leapYearsBefore = (year: number): number =>
  Math.ceil(year / 4) - Math.ceil(year / 100) + Math.ceil(year / 400);

/** How many of `first`'s month and every `step`th after it, before `endMonth`, have its date. */
export function countMonthsWithDate(first: MonthDate, step: number, endMonth: Month): number {
  let count = 0;
  for (let month = first.month; month < first.month + MONTHS_PER_YEAR; month += step) {
    const years = Math.max(0, Math.ceil((endMonth - month) / MONTHS_PER_YEAR));
    if (isLeapDay({ month, date: first.date })) {
      const year = Math.floor(month / MONTHS_PER_YEAR);
      count += leapYearsBefore(year + years) - leapYearsBefore(year);
    } else if (monthHas(month, first.date)) {
      count += years;
    }
  }
  return count;
}
