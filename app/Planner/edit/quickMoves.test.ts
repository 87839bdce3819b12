import fc from 'fast-check';

import { holdsFor } from '../../../test/properties';
import { durationOf, isSameSpan, toMinute, toSpan, toTimes } from '../time/days';
import { quickMovesAt, spanAfter } from './quickMoves';

const at = (time) => toMinute(time.length === 5 ? `2027-01-06T${time}` : time);
const BLOCK = toSpan({ startAt: '2027-01-06T10:00', endAt: '2027-01-06T13:00' });

test.each([
  ['2027-01-05T20:00', 'postpone extend'],
  ['08:00', 'postpone extend startNow tomorrow'],
  ['10:00', 'postpone extend tomorrow'],
  ['10:07', 'postpone extend startNow endNow tomorrow'],
  ['10:30', 'extend endNow'],
  ['12:59', 'extend endNow'],
  ['13:00', 'extend'],
])('at %s a 10:00–13:00 block offers: %s', (now, moves) => {
  expect(quickMovesAt(BLOCK, at(now)).join(' ')).toBe(moves);
});

test('an event just after midnight can be started the evening before', () => {
  const feed = toSpan({ startAt: '2027-01-07T00:30', endAt: '2027-01-07T01:00' });
  expect(quickMovesAt(feed, at('23:40'))).toEqual(['postpone', 'extend', 'startNow']);
});

test('an all-day event can only move to tomorrow, and only from today', () => {
  const fair = toSpan({ startAt: '2027-01-06T00:00', endAt: '2027-01-06T23:59' });
  expect(quickMovesAt(fair, at('15:00'))).toEqual(['tomorrow']);
  expect(quickMovesAt(fair, at('2027-01-05T15:00'))).toEqual([]);
});

test.each([
  ['startNow', '2027-01-06T10:07', '2027-01-06T13:07'],
  ['endNow', '2027-01-06T10:00', '2027-01-06T10:07'],
  ['tomorrow', '2027-01-07T10:00', '2027-01-07T13:00'],
])('%s at 10:07 gives %s to %s', (move, startAt, endAt) => {
  expect(toTimes(spanAfter(move, BLOCK, at('10:07')))).toEqual({ startAt, endAt });
});

test('whatever is offered changes the times, and leaves the end after the start', () => {
  const offset = fc.integer({ min: -200, max: 200 });
  holdsFor([offset, fc.integer({ min: 1, max: 200 })], (start, length) => {
    const now = at('23:00');
    const span = { startMinute: now + start, endMinute: now + start + length };
    for (const move of quickMovesAt(span, now)) {
      const after = spanAfter(move, span, now);
      expect(isSameSpan(after, span)).toBe(false);
      expect(durationOf(after)).toBeGreaterThan(0);
    }
  });
});
