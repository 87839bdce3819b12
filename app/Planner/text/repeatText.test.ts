import { repeat } from '../../../test/plans';
import { toDay } from '../time/days';
import { describeLateStart, describeRepeat } from './repeatText';

const TODAY = toDay('2027-01-06');

test.each([
  ['2027-01-06', repeat('daily'), 'Every day'],
  ['2027-01-11', repeat('weekdays', { count: 5 }), 'Every weekday, 5 times, until Fri 15 Jan'],
  ['2027-01-09', repeat('weekdays', { count: 5 }), 'Every weekday, 5 times, until Fri 15 Jan'],
  ['2027-01-06', repeat('weekly', { until: '2027-03-26' }), 'Every Wednesday, until Fri 26 Mar'],
  ['2027-01-06', repeat('biweekly', { count: 1 }), 'Every 2 weeks on Wednesday, once'],
  [
    '2027-01-11',
    { ...repeat('weekly', { count: 7 }), days: [5, 1, 3] },
    'Every Mon, Wed and Fri, 7 times, until Mon 25 Jan',
  ],
  ['2027-01-06', { ...repeat('biweekly'), days: [6, 7] }, 'Every 2 weeks on Sat and Sun'],
  ['2027-01-06', { ...repeat('weekly'), days: [4] }, 'Every Thursday'],
  ['2027-01-06', { ...repeat('weekly'), days: [1, 2, 3, 4, 5, 6, 7] }, 'Every day'],
  ['2027-01-22', repeat('monthly'), 'Every month on the 22nd'],
  [
    '2027-01-31',
    repeat('monthly', { count: 3 }),
    'Every month that has a 31st, 3 times, until Mon 31 May',
  ],
  ['2027-01-06', repeat('yearly'), 'Every year on 6 January'],
  [
    '2028-02-29',
    repeat('yearly', { count: 2 }),
    'Every leap year on 29 February, 2 times, until Sun 29 Feb 2032',
  ],
  ['2027-01-06', repeat('yearly', { count: 99999 }), 'Every year on 6 January, 99999 times'],
])('a repeat from %s is spelled out: %#', (date, recurrence, words) => {
  expect(describeRepeat(recurrence, `${date}T09:00`, TODAY)).toBe(words);
});

test("a count's last day is not named where the first is unknown", () => {
  const words = describeRepeat(repeat('daily', { count: 5 }), '2027-01-06T09:00', TODAY, {
    isFirst: false,
  });
  expect(words).toBe('Every day, 5 times');
});

test('only a repeat that is started outside its days begins late', () => {
  expect(
    describeLateStart({ ...repeat('biweekly'), days: [1, 3] }, '2027-01-07T09:00', TODAY),
  ).toBe('Thursday is not one of its days, so this begins on Mon 11 Jan.');
  expect(describeLateStart(repeat('weekdays'), '2027-01-10T09:00', TODAY)).toBe(
    'Sunday is not a weekday, so this begins on Mon 11 Jan.',
  );
  expect(describeLateStart(repeat('weekdays'), '2027-01-08T09:00', TODAY)).toBeUndefined();
  expect(describeLateStart(repeat('weekly'), '2027-01-10T09:00', TODAY)).toBeUndefined();
});
