import fc from 'fast-check';

import { anEvent, aPlan, repeat } from '../../../test/plans';
import { holdsFor } from '../../../test/properties';
import { anyPlan, everyOccurrence, today } from '../../../test/weeks';
import { nextPlannedDay } from '../repeat/nextPlannedDay';
import { occurrenceKey } from '../repeat/occurrences';
import { dayOf, toDay, toDayId, toMinute } from '../time/days';
import { agendaFrom, continuationOn, rowAtHour, rowAtNow, withNextPage } from './agenda';

const TODAY = toDay('2027-01-06');
const anyFrom = fc.integer({ min: TODAY - 5, max: TODAY + 60 });
const words = ({ rows }) =>
  rows.map((row) => row.occurrence?.title ?? `${toDayId(row.day)} ${row.plannedMinutes}`);

/** Each occurrence on each day that it touches, from `from` on, by day. */
const placements = (plan, from) =>
  everyOccurrence(plan)
    .flatMap((one) =>
      [...new Set([dayOf(one.startMinute), dayOf(one.endMinute - 1)])].map((day) => ({ day, one })),
    )
    .filter(({ day }) => day >= from)
    .sort((a, b) => a.day - b.day);

test('an event two years off is on the first page, and the list ends there', () => {
  const pages = agendaFrom(aPlan([anEvent('Reunion', '2029-03-02T18:00', '22:00')]), TODAY);
  expect(words(pages)).toEqual(['2029-03-02 240', 'Reunion']);
  expect(pages.isComplete).toBe(true);
});

test('an overnight event is on both days, marked, and counts towards each', () => {
  const pages = agendaFrom(aPlan([today('Night', '22:00', '2027-01-07T06:00')]), TODAY);
  expect(words(pages)).toEqual(['2027-01-06 120', 'Night', '2027-01-07 360', 'Night']);
  expect([1, 3].map((at) => continuationOn(pages.rows[at].occurrence, pages.rows[at].day))).toEqual(
    ['Continues into Thursday', 'Continues from Wednesday'],
  );
});

test('an endless repeat loads page after page, keeping the rows that it had', () => {
  const plan = aPlan([today('Run', '07:00', '08:00', { recurrence: repeat('daily') })]);
  const first = agendaFrom(plan, TODAY);
  const second = withNextPage(first);
  expect(second.isComplete).toBe(false);
  expect(first.rows.every((row, index) => second.rows[index] === row)).toBe(true);
  const days = second.rows.filter(({ kind }) => kind === 'day').map(({ day }) => day - TODAY);
  expect(days).toEqual([...Array(second.to - TODAY).keys()]);
  expect(agendaFrom(plan, TODAY, second.to).rows).toEqual(second.rows);
  expect(agendaFrom(plan, toDay('9999-12-20')).isComplete).toBe(true);
});

test('an hour opens at its events, not at a long block far above', () => {
  const times = ['Shift 08:00 17:00', 'Early 09:00 09:30', 'A 13:30 14:30', 'B 14:10 15:00'];
  const { rows } = agendaFrom(aPlan(times.map((text) => today(...text.split(' ')))), TODAY);
  expect(rowAtHour(rows, toMinute('2027-01-06T14:20')).occurrence.title).toBe('A');
});

test.each([
  ['07:00', undefined],
  ['09:29', undefined],
  ['09:30', 'A'],
  ['14:20', 'A'],
  ['14:30', 'B'],
  ['23:00', 'B'],
])('at %s, today opens at %s', (time, title) => {
  const times = ['Shift 08:00 17:00', 'Early 09:00 09:30', 'A 13:30 14:30', 'B 14:10 15:00'];
  const events = times.map((text) => today(...text.split(' ')));
  for (const later of [[], [anEvent('Gym', '2027-01-08T18:00', '19:00')]]) {
    const { rows } = agendaFrom(aPlan([...events, ...later]), TODAY);
    expect(rowAtNow(rows, toMinute(`2027-01-06T${time}`))?.occurrence.title).toBe(title);
  }
});

test('the next planned day is the one that a full expansion gives', () => {
  holdsFor([anyPlan, anyFrom], (plan, from) => {
    expect(nextPlannedDay(plan, from)).toBe(placements(plan, from)[0]?.day ?? null);
  });
});

test('the pages of any plan hold every occurrence on each of its days, once and in order', () => {
  holdsFor([anyPlan, anyFrom], (plan, from) => {
    let pages = agendaFrom(plan, from);
    while (!pages.isComplete) pages = withNextPage(pages);
    expect(pages.rows.filter(({ kind }) => kind === 'event').map(({ key }) => key)).toEqual(
      placements(plan, from).map(({ day, one }) => `${day}/${occurrenceKey(one)}`),
    );
  });
});
