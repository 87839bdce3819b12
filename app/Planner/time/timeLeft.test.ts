import { toSpan } from './days';
import { timeLeft } from './timeLeft';

function countdown(now, startAt = '2027-01-06T11:00', endAt = '2027-01-06T12:00') {
  const left = timeLeft(toSpan({ startAt, endAt }), Date.parse(now), 'Europe/London');
  return left && [left.to, ...left.parts.map(({ amount, unit }) => amount + unit[0])].join(' ');
}

test('counts down to the start, then to the end, then stops', () => {
  expect(countdown('2027-01-04T10:55Z')).toBe('start 2d 0h 5m');
  expect(countdown('2027-01-06T10:59:30Z')).toBe('start 1m');
  expect(countdown('2027-01-06T11:00Z')).toBe('end 1h 0m');
  expect(countdown('2027-01-06T12:00Z')).toBeNull();
});

test('counts the hours that really pass when the clocks change', () => {
  expect(countdown('2027-03-27T22:00Z', '2027-03-28T08:00', '2027-03-28T09:00')).toBe(
    'start 9h 0m',
  );
  expect(countdown('2027-10-30T21:00Z', '2027-10-31T08:00', '2027-10-31T09:00')).toBe(
    'start 11h 0m',
  );
});
