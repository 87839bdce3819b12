import { repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { toRruleText } from '@test/rrule';
import { anySeries, anySeriesWithDays } from '@test/series';
import fc from 'fast-check';
import { rrulestr } from 'rrule';

import { MS_PER_DAY, toDay, toDayId } from '../time/days';
import { countRuleDays, isSameRecurrence, lastRuleDay, ruleDayFrom, ruleOf } from './ruleDays';

const dayOfDate = (date) => Math.floor(date.getTime() / MS_PER_DAY);

function ruleDaysBetween(rule, from, to) {
  const days = [];
  for (let day = ruleDayFrom(rule, from); day < to; day = ruleDayFrom(rule, day + 1))
    days.push(day);
  return days;
}

test('chosen days fall where an RRULE library puts them', () => {
  let compared = 0;
  holdsFor(
    [anySeriesWithDays(), fc.integer({ min: -40, max: 200 }), fc.integer({ min: 1, max: 200 })],
    (event, offset, length) => {
      const from = toDay(event.startAt) + offset;
      const expected = rrulestr(toRruleText(event))
        .between(new Date(from * MS_PER_DAY), new Date((from + length) * MS_PER_DAY - 1), true)
        .map(dayOfDate);
      compared += expected.length;
      expect(ruleDaysBetween(ruleOf(event), from, from + length)).toEqual(expected);
      expect(countRuleDays(ruleOf(event), from, from + length)).toBe(expected.length);
    },
    500,
  );
  expect(compared).toBeGreaterThan(3000);
});

test('the count and the last day of any series equal the library’s', () => {
  const endings = ['until', 'count'];
  holdsFor([fc.oneof(anySeries(endings), anySeriesWithDays(endings))], (event) => {
    const expected = rrulestr(toRruleText(event)).all().map(dayOfDate);
    expect(countRuleDays(ruleOf(event))).toBe(expected.length);
    expect(lastRuleDay(ruleOf(event))).toBe(expected.at(-1));
  });
});

test('every 2 weeks, started after its chosen days, begins with the very next one', () => {
  const recurrence = { ...repeat('biweekly', { count: 3 }), days: [1, 3] };
  const rule = ruleOf({ startAt: '2027-01-09T09:00', recurrence });
  expect(ruleDaysBetween(rule, -Infinity, Infinity).map(toDayId)).toEqual([
    '2027-01-11',
    '2027-01-13',
    '2027-01-25',
  ]);
});

test('a count that outlasts the calendar never ends', () => {
  const rule = ruleOf({
    startAt: '2028-02-29T09:00',
    recurrence: repeat('yearly', { count: 1e9 }),
  });
  expect(toDayId(ruleDayFrom(rule, toDay('2097-01-01')))).toBe('2104-02-29');
});

test('repeats differ by their chosen days, in whatever order', () => {
  const on = (freq, days) => ({ ...repeat(freq), days });
  expect(isSameRecurrence(on('weekly', [1, 3]), on('weekly', [3, 1]))).toBe(true);
  expect(isSameRecurrence(on('weekly', [1, 3]), on('weekly', [1, 4]))).toBe(false);
  expect(isSameRecurrence(on('weekly', [1, 3]), repeat('weekly'))).toBe(false);
  expect(isSameRecurrence(on('monthly', [1, 3]), repeat('monthly'))).toBe(true);
});
