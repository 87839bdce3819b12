import fc from 'fast-check';

import { deleteOccurrence, editOccurrence } from '../app/Planner/edit/edits';
import { upcomingRows } from '../app/Planner/lists/upcomingRows';
import { upcomingWeek } from '../app/Planner/lists/upcomingWeek';
import { FREQUENCIES } from '../app/Planner/plan';
import { occurrencesBetween } from '../app/Planner/repeat/occurrences';
import { shiftSpan, toDayId, toMinute, toTimes } from '../app/Planner/time/days';
import { wallMinuteAt } from '../app/Planner/time/zones';
import { aContext, anEvent, aPlan, inCategory, repeat } from './plans';

/** An event on Wednesday 6 January 2027. */
export const today = (title, start, end, more = {}) =>
  anEvent(title, `2027-01-06T${start}`, end, more);

const blocks = (date, lines) =>
  lines.map((line) => {
    const [, start, end, category, title] = /(.+?)-(.+?) (.+?) (.+)/.exec(line);
    return anEvent(title, `${date}T${start}`, end, {
      id: `${date} ${title}`,
      ...inCategory(category),
    });
  });

/** From that Wednesday: 16 meetings inside a long block, 14 blocks back to back, and a night shift. */
export const crowdedWeek = () =>
  aPlan([
    ...blocks('2027-01-06', [
      '00:00-23:59 social Company offsite',
      '08:00-18:00 personal In the office',
      '08:30-08:45 work Standup',
      '09:00-09:30 work Client: Acme',
      '09:30-10:00 work Client: Birch',
      '10:00-11:00 work Quarterly planning with the platform and payments teams',
      '10:30-11:00 work Interview',
      '11:00-11:30 work Design review',
      '11:30-12:00 work 1:1 with Ana',
      '12:30-13:15 health Lunch',
      '13:15-13:45 work Budget',
      '13:45-14:00 work Call the bank',
      '14:00-15:00 work Roadmap',
      '14:45-15:30 work Hiring sync',
      '15:30-16:00 work Demo',
      '16:00-16:30 work Retro',
      '16:45-17:15 work Support rota',
      '17:15-18:15 work Board prep',
    ]),
    ...blocks('2027-01-07', [
      '06:30-07:15 health Run',
      '07:15-08:00 personal Breakfast',
      '08:00-09:00 work Email',
      '09:00-11:30 work Deep work',
      '11:30-12:30 work Review',
      '12:30-13:30 personal Lunch',
      '13:30-14:30 work Design',
      '14:30-15:00 work Admin',
      '15:00-16:00 work Client call',
      '16:00-17:15 study Spanish',
      '17:15-18:15 health Gym',
      '19:00-20:30 social Dinner',
      '20:30-21:30 personal Chores',
      '21:30-22:30 study Read',
    ]),
    anEvent('Night shift', '2027-01-08T22:00', '2027-01-09T06:30', {
      recurrence: repeat('daily', { count: 3 }),
    }),
    ...blocks('2027-01-08', ['22:00-22:20 work Handover', '23:45-23:58 health Ward round']),
    ...blocks('2027-01-09', ['02:00-02:30 personal Break', '07:30-14:30 health Sleep']),
  ]);

/** Upcoming's rows at an instant, in London. */
export function rowsAt(plan, instant) {
  const [instantMs, timeZone] = [Date.parse(instant), 'Europe/London'];
  const minute = wallMinuteAt(instantMs, timeZone);
  const week = upcomingWeek(plan, Math.floor(minute / 1440), timeZone);
  return upcomingRows(week, { minute, instantMs, timeZone });
}

export const wordsOf = (rows) =>
  rows.map((row) => {
    if (row.kind === 'day') return toDayId(row.day).slice(5);
    if (row.kind === 'freeNow') return `free now: ${row.freeMinutes}`;
    return row.kind === 'gap'
      ? `${row.freeMinutes} free`
      : `${row.occurrence.title}: ${row.status}`;
  });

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
