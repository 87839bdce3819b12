import fc from 'fast-check';

import { deleteOccurrence, editOccurrence } from '../app/Planner/edit/edits';
import { upcomingRows } from '../app/Planner/lists/upcomingRows';
import { upcomingWeek } from '../app/Planner/lists/upcomingWeek';
import { FREQUENCIES } from '../app/Planner/plan';
import { occurrencesBetween } from '../app/Planner/repeat/occurrences';
import { shiftSpan, toMinute, toTimes } from '../app/Planner/time/days';
import { wallMinuteAt } from '../app/Planner/time/zones';
import { aContext, anEvent, aPlan, repeat } from './plans';

/** An event on Wednesday 6 January 2027. */
export const today = (title, start, end, more = {}) =>
  anEvent(title, `2027-01-06T${start}`, end, more);

/** Upcoming's rows at an instant, in London. */
export function rowsAt(plan, instant) {
  const [instantMs, timeZone] = [Date.parse(instant), 'Europe/London'];
  const minute = wallMinuteAt(instantMs, timeZone);
  const week = upcomingWeek(plan, Math.floor(minute / 1440), timeZone);
  return upcomingRows(week, { minute, instantMs, timeZone });
}

const anyEvent = fc.record({
  step: fc.oneof(fc.integer({ min: 96, max: 160 }), fc.integer({ min: -600, max: 9000 })),
  steps: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 288 })),
  freq: fc.option(fc.constantFrom(...FREQUENCIES), { freq: 2 }),
  count: fc.integer({ min: 1, max: 4 }),
});

/** A plan that ends, busiest on that Wednesday, with some occurrences moved and some deleted. */
export const anyPlan = fc
  .tuple(
    fc.array(anyEvent, { maxLength: 12, size: 'max' }),
    fc.array(fc.tuple(fc.nat(), fc.option(fc.integer({ min: -9000, max: 9000 }))), {
      maxLength: 4,
    }),
  )
  .map(([events, edits]) => {
    const plain = aPlan(
      events.map(({ step, steps, freq, count }, index) => {
        const startMinute = toMinute('2027-01-06T00:00') + step * 5;
        const { startAt, endAt } = toTimes({ startMinute, endMinute: startMinute + steps * 5 });
        return anEvent(`E${index}`, startAt, endAt, {
          recurrence: freq && repeat(freq, { count }),
        });
      }),
    );
    return edits.reduce((plan, [pick, shift]) => {
      const all = everyOccurrence(plan);
      const one = all[pick % all.length];
      if (!one) return plan;
      return shift === null
        ? deleteOccurrence(plan, one, 'this', aContext())
        : editOccurrence(plan, one, toTimes(shiftSpan(one, shift * 5)), 'this', aContext());
    }, plain);
  });

export const everyOccurrence = (plan) => occurrencesBetween(plan, '2026-01-01', '2032-01-01');
