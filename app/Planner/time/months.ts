import { type Day, MS_PER_DAY } from './days';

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

export function toMonthDate(day: Day): MonthDate {
  const utc = new Date(day * MS_PER_DAY);
  return {
    month: utc.getUTCFullYear() * MONTHS_PER_YEAR + utc.getUTCMonth(),
    date: utc.getUTCDate(),
  };
}

export const dayInMonth = (month: Month, date: number): Day =>
  Date.UTC(Math.floor(month / MONTHS_PER_YEAR), month % MONTHS_PER_YEAR, date) / MS_PER_DAY;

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
