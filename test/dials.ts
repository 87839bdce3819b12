import fc from 'fast-check';

import { layOutArcs } from '../app/Planner/dial/layout/arcs';
import { pointAt, ringFor } from '../app/Planner/dial/layout/geometry';
import { angleAt, periodOf } from '../app/Planner/dial/layout/period';
import { occurrencesOnDay } from '../app/Planner/repeat/occurrences';
import { toDay, toMinute, toWallClock } from '../app/Planner/time/days';
import { anEvent, aPlan } from './plans';

const DATE = '2027-01-06';
const DAY = toDay(DATE);

export const minuteAt = (time) => toMinute(`${DATE}T${time}`);

export function dialFor(events, { size = 370, format = '24', half = 'am' } = {}) {
  const period = periodOf(DAY, half, format);
  const ring = ringFor(size);
  const arcs = layOutArcs(occurrencesOnDay(aPlan(events), DAY), period, ring);
  const at = (time, radius = 110) => pointAt(angleAt(minuteAt(time), period), radius);
  return { arcs, period, ring, at };
}

/** A dial laid out from lines such as `Gym 14:00 15:00`. */
export const dialOf = (lines, options) =>
  dialFor(
    lines.map((line) => {
      const [title, start, end] = line.split(' ');
      return anEvent(title, `${DATE}T${start}`, end);
    }),
    options,
  );

const TITLES = [
  'A',
  'Standup',
  'Réunion d’équipe',
  'Quarterly planning review with the whole team',
  'W'.repeat(120),
  '会議の準備',
  'اجتماع الفريق',
  '🏋️ Gym',
];

const anyEvent = (title) =>
  fc.record({
    start: fc.oneof(fc.integer({ min: -300, max: 1439 }), fc.constantFrom(0, 720)),
    duration: fc.oneof(
      fc.integer({ min: 1, max: 180 }),
      fc.integer({ min: 1, max: 1440 }),
      fc.constantFrom(5, 720, 1439, 1440),
    ),
    title,
  });

/** Any day on any dial, with titles from an arbitrary. */
export const anyDialWith = (anyTitle) =>
  fc
    .record({
      events: fc.array(anyEvent(anyTitle), { maxLength: 14, size: 'max' }),
      size: fc.integer({ min: 260, max: 560 }),
      format: fc.constantFrom('12', '24'),
      half: fc.constantFrom('am', 'pm'),
    })
    .map(({ events, ...options }) =>
      dialFor(
        events.map(({ start, duration, title }, index) => {
          const minute = DAY * 1440 + start;
          return anEvent(title, toWallClock(minute), toWallClock(minute + duration), {
            id: String(index),
          });
        }),
        options,
      ),
    );

export const anyDial = anyDialWith(fc.constantFrom(...TITLES));
