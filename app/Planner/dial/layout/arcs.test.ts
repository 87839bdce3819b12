import { anyDial, dialOf, minuteAt } from '@test/dials';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { isAllDay, overlaps } from '../../time/days';
import { badgesFor } from './badges';
import { pointAt, thicknessOf } from './geometry';
import { numeralsFor } from './numerals';

const lanes = (lines) =>
  dialOf(lines).arcs.map((arc) => `${arc.occurrence.title} ${arc.lane} ${thicknessOf(arc)}`);

test('an arc’s angles follow the dial, and a half clips it', () => {
  expect(dialOf(['A 09:00 09:30']).arcs).toMatchObject([{ from: 135, to: 142.5 }]);
  expect(
    dialOf(['A 11:00 13:00', 'B 08:00 12:00'], { format: '12', half: 'pm' }).arcs,
  ).toMatchObject([{ from: 0, to: 30, continuesBefore: true, continuesAfter: false }]);
});

test('back-to-back events share a lane, and on a tie the longer is outside', () => {
  expect(lanes(['Short 09:00 10:00', 'Long 09:00 12:00', 'Next 10:00 11:00'])).toEqual([
    'Long 1 42',
    'Short 2 42',
    'Next 2 42',
  ]);
});

test('a crowded hour does not thin the rest of the day', () => {
  expect(lanes(['A 09:00 10:00', 'B 09:00 10:00', 'C 09:00 10:00', 'Lone 10:00 11:00'])).toEqual([
    'A 1 28',
    'B 2 28',
    'C 3 28',
    'Lone 1 84',
  ]);
});

test('an arc spreads into the lanes that are free for all of its time', () => {
  expect(
    lanes(['A 09:00 11:00', 'B 09:00 10:00', 'C 09:00 09:30', 'D 10:30 12:00', 'E 11:00 11:30']),
  ).toEqual(['A 1 28', 'B 2 28', 'C 3 28', 'D 2 56', 'E 1 28']);
});

test('a lane of long blocks leaves most of the ring to the events within them', () => {
  expect(lanes(['Shift 08:00 17:00', 'Break 12:00 12:30'])).toEqual(['Shift 1 28', 'Break 2 56']);
  expect(lanes(['Shift 08:00 17:00', 'Course 09:00 15:00'])).toEqual(['Shift 1 42', 'Course 2 42']);
});

test('an all-day event is a thin outer ring, and a 24-hour one fills the dial', () => {
  expect(lanes(['Holiday 00:00 23:59', 'Swim 09:00 10:00'])).toEqual(['Holiday 1 21', 'Swim 2 63']);
  expect(dialOf(['Fast 00:00 2027-01-07T00:00']).arcs).toMatchObject([
    { from: 0, to: 360, inner: 68, outer: 152 },
  ]);
});

test('each stretch with more than four lanes gets its own badge', () => {
  const crowd = (count, times) =>
    Array.from({ length: count }, (_, index) => `${times[0]}${index} ${times}`);
  const { arcs, period, ring } = dialOf([
    ...crowd(6, '09:00 10:00'),
    ...crowd(5, '15:00 16:00'),
    'Long 08:00 17:00',
  ]);
  expect(badgesFor(arcs, period, ring)).toMatchObject([
    { count: 3, startMinute: minuteAt('09:00') },
    { count: 2, startMinute: minuteAt('15:00') },
  ]);
});

test('a badge steps aside for the now hand', () => {
  const { arcs, period, ring } = dialOf([...'ABCDE'].map((name) => `${name} 10:00 11:00`));
  const angleBeside = (hand?) => badgesFor(arcs, period, ring, hand)[0].angle;
  expect([angleBeside(), angleBeside(150), angleBeside(155)]).toEqual([157.5, 157.5, 142.5]);
});

test('a badge covers no numeral', () => {
  const anyCrowd = fc.tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom(5, 15));
  const anySize = fc.integer({ min: 260, max: 560 });
  holdsFor([anyCrowd, anySize, fc.constantFrom(12, 24)], ([hour, count], size, hours) => {
    const at = (minutes) => `${String(hour).padStart(2, '0')}:${minutes}`;
    const { arcs, period, ring } = dialOf(
      Array.from({ length: count }, (_, index) => `E${index} ${at('00')} ${at('10')}`),
      { size, format: String(hours), half: hour < 12 ? 'am' : 'pm' },
    );
    const [{ angle, radius, width, height }] = badgesFor(arcs, period, ring);
    const { x, y } = pointAt(angle, radius);
    const covered = numeralsFor(ring, hours).filter(
      (numeral) =>
        Math.abs(numeral.x - x) * 2 < numeral.width + width &&
        Math.abs(numeral.y - y) * 2 < numeral.fontSize + height,
    );
    expect(covered).toEqual([]);
    expect(radius).toBeGreaterThan(ring.outer - height / 2);
  });
});

test('each arc takes the lowest free lane, and covers no other unless it overflows', () => {
  holdsFor([anyDial], ({ arcs, ring }) => {
    arcs.forEach((arc, index) => {
      expect(arc.inner).toBeGreaterThan(ring.inner - 1e-6);
      expect(arc.outer).toBeLessThan(ring.outer + 1e-6);
      const rivals = arcs
        .slice(0, index)
        .filter(
          (other) => !other.overflows && (overlaps(other, arc) || isAllDay(other.occurrence)),
        );
      const free = [1, 2, 3, 4].find((lane) => !rivals.some((other) => other.lane === lane));
      expect([arc.lane, arc.overflows]).toEqual([free ?? 4, free === undefined]);
      for (const other of arc.overflows ? [] : rivals) {
        expect(Math.min(arc.outer, other.outer) - Math.max(arc.inner, other.inner)).toBeLessThan(
          1e-6,
        );
      }
    });
  });
});
