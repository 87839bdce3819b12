import fc from 'fast-check';

import { anEvent, aPlan, repeat } from '../../../test/plans';
import { holdsFor } from '../../../test/properties';
import { anyPlan, everyOccurrence, rowsAt, today, wordsOf } from '../../../test/weeks';
import { occurrenceKey } from '../repeat/occurrences';
import { dayOf, holds, isAllDay, overlaps, toDay, toMinute } from '../time/days';
import { occurrencesIn } from './upcomingRows';
import { inCategory, previewOf } from './upcomingSelection';
import { firstAfterWeek } from './upcomingWeek';

const listAt = (events, instant) => wordsOf(rowsAt(aPlan(events), instant));
const eventsAt = (events, instant) =>
  listAt(events, instant).filter((text) => !/^free now/.test(text));
const MEETING = today('Meeting', '10:00', '11:00');

test.each([
  ['08:40', 'in 1h 20m'],
  ['09:59:59', 'in 1m'],
  ['10:00', 'Now · 1h left'],
  ['10:10', 'Now · 50m left'],
  ['11:00', 'Just ended'],
  ['11:14', 'Ended 14m ago'],
])('at %s a 10:00–11:00 meeting reads "%s"', (time, status) => {
  expect(eventsAt([MEETING], `2027-01-06T${time}Z`)).toEqual(['01-06', `Meeting: ${status}`]);
});

test('an event leaves 15 minutes after its end, even across midnight', () => {
  expect(listAt([MEETING], '2027-01-06T11:15Z')).toEqual([]);
  const late = today('Late', '23:00', '23:55');
  expect(listAt([late], '2027-01-07T00:05Z')).toEqual(['01-07', 'Late: Ended 10m ago']);
});

test('of two running events the sooner to end leads, under the all-day one', () => {
  const events = [today('Shift', '09:00', '17:00'), MEETING, today('Fair', '00:00', '23:59')];
  const rows = rowsAt(aPlan(events), '2027-01-06T10:15Z');
  expect(wordsOf(rows).slice(1)).toEqual([
    'Fair: Today',
    'Meeting: Now · 45m left',
    'Shift: Now · 6h 45m left',
  ]);
  expect(rows[2].progress).toBe(0.25);
});

test('later events count down, then give their day, through the seventh day after today', () => {
  const run = anEvent('Run', '2027-01-01T07:00', '08:00', { recurrence: repeat('daily') });
  const statuses = (instant) => rowsAt(aPlan([run]), instant).flatMap((row) => row.status ?? []);
  expect(statuses('2027-01-06T10:00Z').join()).toBe(
    'Tomorrow,Friday,Saturday,Sunday,Monday,Tuesday,Next Wednesday',
  );
  expect(statuses('2027-01-06T23:00Z')[0]).toBe('in 8h');
});

test('an overnight event appears once, on both sides of midnight', () => {
  const night = today('Night', '22:00', '2027-01-07T06:00');
  expect(eventsAt([night], '2027-01-06T21:00Z')).toEqual(['01-06', 'Night: in 1h']);
  expect(listAt([night], '2027-01-07T02:00Z')).toEqual(['01-07', 'Night: Now · 4h left']);
});

test('minutes are real ones when the clocks change', () => {
  const spring = anEvent('Night', '2027-03-28T00:00', '03:00');
  expect(listAt([spring], '2027-03-28T00:30Z')[1]).toBe('Night: Now · 1h 30m left');
  const autumn = anEvent('Night', '2027-10-31T00:00', '03:00');
  expect(listAt([autumn], '2027-10-30T23:30Z')[1]).toBe('Night: Now · 3h 30m left');
  const inRepeatedHour = anEvent('Feed', '2027-10-31T01:00', '01:30');
  expect(listAt([inRepeatedHour], '2027-10-31T01:10Z')).toEqual([]);
  const inSkippedHour = anEvent('Feed', '2027-03-28T01:30', '02:00');
  expect(listAt([inSkippedHour], '2027-03-28T01:40Z')[1]).toBe('Feed: Now · 20m left');
});

test('a gap is 15 minutes or more between the events of one day', () => {
  const events = [
    MEETING,
    today('Inside', '10:20', '10:30'),
    today('Soon', '11:14', '12:00'),
    today('Later', '12:15', '13:00'),
    anEvent('Next day', '2027-01-07T09:00', '10:00'),
  ];
  const gaps = listAt(events, '2027-01-06T09:00Z').filter((text) => text.endsWith('free'));
  expect(gaps).toEqual(['15 free']);
});

test('the gap that the user is in is offered while an event could fit in it', () => {
  const events = [today('Early', '08:00', '09:25'), today('Fair', '00:00', '23:59'), MEETING];
  const freeAt = (time) =>
    listAt(events, `2027-01-06T${time}Z`).filter((text) => /^free/.test(text));
  expect(freeAt('09:24')).toEqual([]);
  expect(freeAt('09:32')).toEqual(['free now: 28']);
  expect(freeAt('09:56')).toEqual([]);
  expect(listAt([MEETING], '2027-01-05T20:00Z').slice(0, 2)).toEqual(['01-05', 'free now: null']);
});

test('whatever else there is, the preview begins with now and next', () => {
  holdsFor([anyPlan, fc.integer({ min: 400, max: 1500 })], (plan, offset) => {
    const minute = toMinute('2027-01-06T00:00') + offset;
    const preview = previewOf(rowsAt(plan, new Date(minute * 60_000).toISOString()), 3);
    const timed = everyOccurrence(plan).filter((one) => !isAllDay(one));
    const ends = timed.filter((one) => holds(one, minute)).map((one) => one.endMinute);
    const next = timed.find(({ startMinute }) => startMinute > minute);

    if (ends.length > 0) expect(preview[0].occurrence.endMinute).toBe(Math.min(...ends));
    if (next && dayOf(next.startMinute) <= dayOf(minute) + 7) {
      const hasNow = ends.length > 0 || next.startMinute - minute >= 5;
      expect(preview[hasNow ? 1 : 0].occurrence).toEqual(next);
    }
  });
});

test('the preview keeps the next event when many are running', () => {
  const running = ['12:00', '13:00', '14:00'].map((end) => today(end, '09:00', end));
  const rows = rowsAt(aPlan([...running, today('Next', '15:00', '16:00')]), '2027-01-06T10:00Z');
  const titles = previewOf(rows, 3).flatMap((row) => row.occurrence?.title ?? []);
  expect(titles).toEqual(['12:00', 'Next', '13:00']);
});

test('all-day events take no card of the preview', () => {
  const allDay = ['A', 'B', 'C'].map((title) => today(title, '00:00', '23:59'));
  const rows = rowsAt(aPlan([...allDay, MEETING]), '2027-01-06T09:00Z');
  expect(wordsOf(previewOf(rows, 1))).toEqual([
    'free now: 60',
    'Meeting: in 1h',
    'A: Today',
    'B: Today',
  ]);
});

test('a category keeps only its events and their days', () => {
  const gym = anEvent('Gym', '2027-01-08T09:00', '10:00', { categoryId: null });
  const plan = aPlan([MEETING, gym, anEvent('Call', '2027-01-08T12:00', '13:00')]);
  const rows = inCategory(rowsAt(plan, '2027-01-06T09:00Z'), null);
  expect(wordsOf(rows)).toEqual(['01-08', 'Gym: Friday']);
});

test('the first event after the week is found however far off it is', () => {
  const plan = aPlan([MEETING, anEvent('Reunion', '2029-03-02T18:00', '22:00')]);
  expect(firstAfterWeek(plan, toDay('2027-01-06')).title).toBe('Reunion');
  expect(firstAfterWeek(plan, toDay('2029-03-01'))).toBeUndefined();
});

test('any week lists each unfinished occurrence once, and its gaps are free', () => {
  holdsFor([anyPlan, fc.integer({ min: 0, max: 3000 })], (plan, offset) => {
    const minute = toMinute('2027-01-06T00:00') + offset;
    const rows = rowsAt(plan, new Date(minute * 60_000).toISOString());
    const due = everyOccurrence(plan).filter(
      (one) => one.endMinute > minute && dayOf(one.startMinute) <= dayOf(minute) + 7,
    );
    expect(occurrencesIn(rows).map(occurrenceKey).sort()).toEqual(due.map(occurrenceKey).sort());
    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    for (const gap of rows.filter(({ kind }) => kind === 'gap')) {
      expect(due.filter((one) => overlaps(one, gap))).toEqual([]);
    }
  });
});
