import fc from 'fast-check';

import { aContext, aPlan, repeat } from '../../../test/plans';
import { holdsFor } from '../../../test/properties';
import { everyOccurrence, today } from '../../../test/weeks';
import { clashes } from '../lists/busyTime';
import { findOccurrence } from '../repeat/occurrences';
import { formatRange } from '../text/format';
import { toMinute, toTimes } from '../time/days';
import { applyMoves, delayedSpan, pushesAfter } from './moves';

const pushesFor = (plan, late) =>
  pushesAfter(plan, late, { startMinute: late.endMinute, endMinute: late.endMinute + 15 });

function pushed(...times) {
  const plan = aPlan(times.map((text) => today(...text.split(' '))));
  const late = everyOccurrence(plan).find(({ title }) => title === 'Late');
  return pushesFor(plan, late).map(
    ({ occurrence, to }) => `${occurrence.title} ${formatRange(to, '24')}`,
  );
}

test('each gap takes up some of the delay, until none is left', () => {
  expect(pushed('Late 10:00 11:00', 'A 11:00 12:00', 'B 12:10 13:00', 'C 13:05 14:00')).toEqual([
    'A 11:15–12:15',
    'B 12:15–13:05',
  ]);
});

test('a block around it, an overlap by choice and an all-day event stay put', () => {
  expect(pushed('Late 10:00 11:00', 'Shift 09:00 17:00', 'Call 10:30 11:30')).toEqual([]);
  const plan = aPlan([
    today('Late', '23:00', '23:55'),
    { ...today('Fair', '', '23:59'), startAt: '2027-01-07T00:00', endAt: '2027-01-07T23:59' },
  ]);
  expect(pushesFor(plan, everyOccurrence(plan)[0])).toEqual([]);
});

test('a plan with no gap at all is pushed for one day', () => {
  const daily = { recurrence: repeat('daily') };
  const plan = aPlan([
    today('Day', '08:00', '20:00', daily),
    today('Night', '20:00', '2027-01-07T08:00', daily),
  ]);
  const starts = pushesFor(plan, everyOccurrence(plan)[0]).map(({ to }) => to.startMinute);
  expect(starts).toEqual(['2027-01-06T20:15', '2027-01-07T08:15'].map(toMinute));
});

const anyPackedMorning = fc
  .array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 12 })), { minLength: 2, maxLength: 10 })
  .map((steps) =>
    aPlan(
      steps.map(([start, length], index) => {
        const startMinute = toMinute('2027-01-06T09:00') + start * 5;
        const times = toTimes({ startMinute, endMinute: startMinute + length * 5 });
        return { ...today(`E${index}`, '09:00', '10:00'), ...times };
      }),
    ),
  );

test('a delay and its push keep durations and make no new overlap', () => {
  let pushCount = 0;
  holdsFor([anyPackedMorning, fc.nat()], (plan, pick) => {
    const before = everyOccurrence(plan);
    const late = before[pick % before.length];
    const pushes = pushesFor(plan, late);
    const moves = [{ occurrence: late, to: delayedSpan(late, 'extend') }, ...pushes];
    const moved = applyMoves(plan, moves, aContext());
    const after = before.map((one) => findOccurrence(moved, one));
    pushCount += pushes.length;

    before.forEach((one, index) => {
      const shift = after[index].startMinute - one.startMinute;
      expect(shift >= 0 && shift <= 15).toBe(true);
      expect(after[index].endMinute - one.endMinute).toBe(one === late ? 15 : shift);
      const newClashes = before.filter(
        (other, at) => clashes(after[index], after[at]) && !clashes(one, other),
      );
      expect(newClashes).toEqual([]);
    });
  });
  expect(pushCount).toBeGreaterThan(100);
});
