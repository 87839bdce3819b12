import { MS_PER_DAY, toDay } from './days';
import { dayInMonth, toMonthDate } from './months';

// The calendar repeats every 400 years.
test.each([1000, 1800, 9600])('the 400 years from %i agree with Date, day by day', (year) => {
  const wrong = [];
  for (let ms = Date.UTC(year, 0); ms < Date.UTC(year + 400, 0); ms += MS_PER_DAY) {
    const [utc, day] = [new Date(ms), ms / MS_PER_DAY];
    const { month, date } = toMonthDate(day);
    const isRight =
      month === utc.getUTCFullYear() * 12 + utc.getUTCMonth() &&
      date === utc.getUTCDate() &&
      dayInMonth(month, date) === day &&
      toDay(utc.toISOString()) === day;
    if (!isRight) wrong.push(utc);
  }
  expect(wrong).toEqual([]);
});
