import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { byStart } from '../repeat/occurrences';
import { clashes, plannedMinutes } from './busyTime';

const span = (startMinute, duration) => ({ startMinute, endMinute: startMinute + duration });

test('planned time is the number of the day’s minutes that any event covers', () => {
  const anySpan = fc.tuple(fc.integer({ min: 0, max: 3000 }), fc.integer({ min: 1, max: 900 }));
  holdsFor(
    [fc.array(anySpan)],
    (pairs) => {
      const spans = pairs.map((pair) => span(...pair)).sort(byStart);
      const covered = Array.from({ length: 1440 }, (_, minute) => 1440 + minute).filter((minute) =>
        spans.some(({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute),
      );
      expect(plannedMinutes(spans, 1)).toBe(covered.length);
    },
    100,
  );
});

test('an all-day event is neither busy nor a clash, but a 24-hour one is both', () => {
  expect([plannedMinutes([span(0, 1439)], 0), clashes(span(0, 1439), span(60, 30))]).toEqual([
    0,
    false,
  ]);
  expect([plannedMinutes([span(0, 1440)], 0), clashes(span(0, 1440), span(60, 30))]).toEqual([
    1440,
    true,
  ]);
});
