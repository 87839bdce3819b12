import fc from 'fast-check';

import { FREQUENCIES } from '../app/Planner/plan';
import { addDays, toDay, toDayId, toWallClock } from '../app/Planner/time/days';
import { anEvent, repeat } from './plans';

const AWKWARD_DAYS = [
  '2024-02-29',
  '2026-01-29',
  '2026-01-30',
  '2026-01-31',
  '2026-08-31',
  '2096-02-29',
];

const anyDay = fc.oneof(
  fc.integer({ min: toDay('2024-01-01'), max: toDay('2028-01-01') }),
  fc.constantFrom(...AWKWARD_DAYS.map(toDay)),
);

/** Any series, with a lean towards month ends and leap days. */
export const anySeries = (endings = ['never', 'until', 'count']) =>
  fc
    .record({
      day: anyDay,
      minute: fc.integer({ min: 0, max: 1439 }),
      duration: fc.integer({ min: 1, max: 1440 }),
      freq: fc.constantFrom(...FREQUENCIES),
      ending: fc.constantFrom(...endings),
      count: fc.integer({ min: 1, max: 14 }),
      reach: fc.integer({ min: 2, max: 100 }),
    })
    .map(({ day, minute, duration, freq, ending, count, reach }) => {
      const start = day * 1440 + minute;
      const until = toDayId(day + reach * ({ monthly: 5, yearly: 35 }[freq] ?? 1));
      const recurrence = repeat(freq, { never: {}, until: { until }, count: { count } }[ending]);
      return anEvent('Series', toWallClock(start), toWallClock(start + duration), { recurrence });
    });

export const anyChosenDays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });

/** A weekly or biweekly series with chosen days, which need not include its start's. */
export const anySeriesWithDays = (endings = ['never', 'until', 'count']) =>
  fc
    .tuple(anySeries(endings), fc.constantFrom('weekly', 'biweekly'), anyChosenDays)
    .map(([event, freq, days]) => {
      const until = event.recurrence.until && addDays(event.recurrence.until, 4);
      return { ...event, recurrence: { ...event.recurrence, freq, days, until } };
    });
