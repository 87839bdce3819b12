import { dialOf, minuteAt } from '@test/dials';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { durationOf, isSameSpan, toTimes } from '../../time/days';
import { pointAt } from '../layout/geometry';
import { angleAt, periodHolding } from '../layout/period';
import { beginDrag, draggedSpan, moveDrag } from './drag';
import { minuteShowing, periodDuring } from './follow';

const span = (start, duration) => ({
  startMinute: minuteAt(start),
  endMinute: minuteAt(start) + duration,
});

function grip(kind, original, format = '24', minute = original.startMinute) {
  const period = periodHolding(minute, format);
  return beginDrag({
    grip: kind,
    original,
    period,
    deadRadius: 44,
    point: pointAt(angleAt(minute, period), 110),
  });
}

function turn(drag, minutes) {
  const degrees = (minutes / durationOf(drag.period)) * 360;
  const steps = Math.ceil(Math.abs(degrees) / 40);
  let moved = drag;
  for (let step = 1; step <= steps; step++)
    moved = moveDrag(moved, pointAt(drag.angle + (degrees * step) / steps, 110));
  return moved;
}

const anyHold = fc
  .record({
    start: fc.integer({ min: 0, max: 1439 }),
    duration: fc.integer({ min: 5, max: 1440 }),
    kind: fc.constantFrom('start', 'body', 'end'),
    format: fc.constantFrom('12', '24'),
  })
  .map(({ start, duration, kind, format }) => {
    const startMinute = minuteAt('00:00') + start;
    return grip(kind, { startMinute, endMinute: startMinute + duration }, format);
  });
const anyPoint = fc.record({
  x: fc.integer({ min: -200, max: 200 }),
  y: fc.integer({ min: -200, max: 200 }),
});

test('wherever the finger goes, the event stays valid and only the gripped part changes', () => {
  holdsFor([anyHold, fc.array(anyPoint, { maxLength: 40, size: 'max' })], (hold, points) => {
    const { original } = hold;
    const result = draggedSpan(points.reduce(moveDrag, hold));
    expect(durationOf(result)).toBeGreaterThanOrEqual(5);
    expect(durationOf(result)).toBeLessThanOrEqual(1440);
    const kept = { start: (one) => one.endMinute, end: (one) => one.startMinute, body: durationOf }[
      hold.grip
    ];
    expect(kept(result)).toBe(kept(original));
    const isAtLimit = hold.grip !== 'body' && [5, 1440].includes(durationOf(result));
    if (!isSameSpan(result, original) && !isAtLimit) {
      expect((hold.grip === 'end' ? result.endMinute : result.startMinute) % 5).toBe(0);
    }
  });
});

test('a move follows the finger through the top to within half a step, and comes back exactly', () => {
  const anyTravel = fc
    .integer({ min: -3000, max: 3000 })
    .filter((minutes) => Math.abs(minutes) > 10);
  holdsFor([anyHold, anyTravel], (hold, minutes) => {
    const there = turn({ ...hold, grip: 'body' }, minutes);
    expect(
      Math.abs(draggedSpan(there).startMinute - hold.original.startMinute - minutes),
    ).toBeLessThanOrEqual(2.5);
    expect(draggedSpan(turn(there, -minutes))).toEqual(hold.original);
  });
});

test('a trembling finger changes nothing', () => {
  const nudge = fc.double({ min: -2.5, max: 2.5, noNaN: true });
  holdsFor([anyHold, fc.array(fc.tuple(nudge, nudge))], (hold, nudges) => {
    const points = nudges.map(([x, y]) => ({ x: hold.point.x + x, y: hold.point.y + y }));
    expect(draggedSpan(points.reduce(moveDrag, hold))).toEqual(hold.original);
  });
});

test('an end stops at five minutes and at 24 hours, and never flips', () => {
  const hold = grip('end', span('22:00', 60));
  expect([-400, 180, 2000].map((minutes) => durationOf(draggedSpan(turn(hold, minutes))))).toEqual([
    5, 240, 1440,
  ]);
});

test('through the centre the arc goes back, until the finger returns to where it left', () => {
  const moved = turn(grip('body', span('14:00', 60)), 120);
  const across = moveDrag(moved, pointAt(moved.angle + 175, 110));
  expect(draggedSpan(across)).toEqual(span('14:00', 60));
  expect(draggedSpan(moveDrag(across, moved.point))).toEqual(span('16:00', 60));
});

test('a sweep draws either way from where it began, and is 30 minutes if it stays put', () => {
  const hold = grip('sweep', span('09:00', 30));
  expect([0, 95, -45].map((minutes) => draggedSpan(turn(hold, minutes)))).toEqual([
    span('09:00', 30),
    span('09:00', 95),
    span('08:15', 45),
  ]);
});

test('the half follows the finger, but the day waits for the drop', () => {
  const morning = grip('body', span('11:00', 60), '12', minuteAt('11:30'));
  const shown = (minutes) => toTimes(periodDuring(turn(morning, minutes), '12')).startAt;
  expect([25, 35, 900].map(shown)).toEqual([
    '2027-01-06T00:00',
    '2027-01-06T12:00',
    '2027-01-06T12:00',
  ]);

  const { period } = dialOf([]);
  expect(minuteShowing(span('00:00', 60), period)).toBe(minuteAt('00:00'));
  expect(
    minuteShowing(
      { startMinute: period.startMinute - 60, endMinute: period.startMinute + 5 },
      period,
    ),
  ).toBe(period.startMinute);
  expect(
    minuteShowing({ startMinute: period.endMinute + 60, endMinute: period.endMinute + 90 }, period),
  ).toBe(period.endMinute + 60);
});
