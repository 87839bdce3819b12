import { anEvent, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { toRruleText } from '@test/rrule';
import { anySeries } from '@test/series';
import fc from 'fast-check';
import { rrulestr } from 'rrule';

import { addDays } from '../time/days';
import { occurrencesBetween } from './occurrences';

const starts = (plan, from = '2020-01-01', to = '2040-01-01') =>
  occurrencesBetween(plan, from, to).map(({ startAt }) => startAt);
const days = (start, recurrence, exceptions = []) =>
  starts(aPlan([anEvent('A', `${start}T10:00`, '11:00', { recurrence })], exceptions)).map((time) =>
    time.slice(0, 10),
  );

test('expansion equals an independent RRULE library', () => {
  const range = [fc.integer({ min: -40, max: 3200 }), fc.integer({ min: 1, max: 420 })];
  let compared = 0;
  holdsFor(
    [anySeries(), fc.boolean(), ...range],
    (event, isNear, offset, length) => {
      const from = addDays(event.startAt, isNear ? offset % 50 : offset);
      const to = addDays(from, length);
      const durationMs = Date.parse(`${event.endAt}Z`) - Date.parse(`${event.startAt}Z`);
      const expected = rrulestr(toRruleText(event))
        .between(new Date(Date.parse(from) - durationMs), new Date(to))
        .map((date) => date.toISOString().slice(0, 16));
      compared += expected.length;
      expect(starts(aPlan([event]), from, to)).toEqual(expected);
    },
    600,
  );
  expect(compared).toBeGreaterThan(5000);
});

test('"until" includes its day', () => {
  expect(days('2027-01-04', repeat('weekly', { until: '2027-01-11' }))).toEqual([
    '2027-01-04',
    '2027-01-11',
  ]);
});

test('a weekdays series that starts on a weekend begins on Monday', () => {
  expect(days('2027-01-09', repeat('weekdays', { count: 2 }))).toEqual([
    '2027-01-11',
    '2027-01-12',
  ]);
});

test('a skipped month or year does not use up the count', () => {
  expect(days('2027-01-31', repeat('monthly', { count: 3 }))).toEqual([
    '2027-01-31',
    '2027-03-31',
    '2027-05-31',
  ]);
  expect(days('2024-02-29', repeat('yearly', { count: 2 }))).toEqual(['2024-02-29', '2028-02-29']);
});

test('a deleted occurrence uses up the count, and is matched by its date alone', () => {
  const deleted = {
    eventId: 'A',
    originalStart: '2027-01-05T07:00',
    kind: 'deleted',
    override: null,
  };
  expect(days('2027-01-04', repeat('daily', { count: 3 }), [deleted])).toEqual([
    '2027-01-04',
    '2027-01-06',
  ]);
});

test('an occurrence moved to another month shows there, and only there', () => {
  const series = anEvent('A', '2027-01-04T10:00', '11:00', {
    recurrence: repeat('weekly', { count: 2 }),
  });
  const override = { startAt: '2027-03-02T08:00', endAt: '2027-03-02T09:00' };
  const plan = aPlan(
    [series],
    [{ eventId: 'A', originalStart: '2027-01-11T10:00', kind: 'modified', override }],
  );
  expect(starts(plan, '2027-01-11', '2027-01-12')).toEqual([]);
  expect(starts(plan, '2027-03-02', '2027-03-03')).toEqual(['2027-03-02T08:00']);
});

test('23:00–00:00 belongs to one day, and 22:00–06:00 to both', () => {
  const plan = aPlan([
    anEvent('Late', '2027-01-06T23:00', '2027-01-07T00:00'),
    anEvent('Shift', '2027-01-06T22:00', '2027-01-07T06:00'),
  ]);
  expect(starts(plan, '2027-01-06', '2027-01-07')).toEqual([
    '2027-01-06T22:00',
    '2027-01-06T23:00',
  ]);
  expect(starts(plan, '2027-01-07', '2027-01-08')).toEqual(['2027-01-06T22:00']);
});
