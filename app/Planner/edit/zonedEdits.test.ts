import { aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { anySeries, anySeriesWithDays } from '@test/series';
import { at, Timetable } from '@test/timetable';
import fc from 'fast-check';

import { minuteOfDay, shiftSpan, toTimes } from '../time/days';
import { editOccurrence } from './edits';
import { scopesFor } from './scopes';

const NEW_YORK = 'America/New_York';
const TOKYO = 'Asia/Tokyo';

/** 09:00 in New York, whose clocks change on 14 March, two weeks before London's. */
const call = Timetable.of(repeat('weekly', { count: 4 }), '03-08', { timeZone: NEW_YORK });

test('"All" and "This and following" shift a series within its own zone', () => {
  const all = call.edit('03-15', at('03-15', '15:00', '16:00'), 'all');
  expect(all.plan.exceptions).toEqual([]);
  expect(all.lines()).toEqual([
    '03-08 16:00-17:00',
    '03-15 15:00-16:00',
    '03-22 15:00-16:00',
    '03-29 16:00-17:00',
  ]);
  const following = call.edit('03-15', at('03-16', '15:00', '16:00'), 'following');
  expect(following.in(NEW_YORK).lines()).toEqual([
    '03-08',
    '03-16 11:00-12:00',
    '03-23 11:00-12:00',
    '03-30 11:00-12:00',
  ]);
});

test('a time given to one event by hand stays on the wall clock, and a new title keeps the zone', () => {
  const changed = call
    .edit('03-08', at('03-08', '18:00', '19:00'), 'this')
    .edit('03-15', { title: 'Demo' }, 'this')
    .edit('03-22', at('03-22', '14:00', '15:00'), 'all');
  expect(changed.in(NEW_YORK).lines('03-01', '03-20')).toEqual([
    '03-08 18:00-19:00',
    '03-15 10:00-11:00 Demo',
  ]);
});

test('a single event leaves its zone for a time or a repeat given by hand, and for nothing else', () => {
  const flight = Timetable.of(null, '01-11', { timeZone: NEW_YORK });
  const abroad = (changes) => flight.edit('01-11', changes, 'this').in(NEW_YORK).lines();
  expect(abroad({ title: 'Flight' })).toEqual(['01-11 Flight single']);
  expect(abroad(at('01-11', '15:00', '16:00'))).toEqual(['01-11 15:00-16:00 single']);
  expect(abroad({ recurrence: repeat('daily', { count: 1 }) })).toEqual(['01-11 14:00-15:00']);
});

test('a move to another day keeps the time in its zone, across a clock change', () => {
  const times = at('03-08', '23:30', '23:45');
  const late = Timetable.of(repeat('weekly', { count: 2 }), '03-08', {
    ...times,
    timeZone: NEW_YORK,
  });
  const moved = late.edit('03-09', at('03-16', '04:30', '04:45'), 'all');
  expect(moved.lines()[0]).toBe('03-16 04:30-04:45');
  expect(moved.in(NEW_YORK).lines()[1]).toBe('03-22 23:30-23:45');
});

describe('an occurrence that the file moved', () => {
  const moved = new Timetable(
    aPlan(call.plan.events, [
      {
        eventId: 'Maths',
        originalStart: '2027-03-15T09:00',
        kind: 'modified',
        override: at('03-17', '21:00', '22:00'),
        timeZone: TOKYO,
      },
    ]),
  );
  const inTokyo = (changed) => changed.in(TOKYO).lines('03-16', '03-20');

  test('keeps its instant through a new title, a new time for the rest and a new ending', () => {
    for (const scope of ['this', 'following', 'all']) {
      expect(inTokyo(moved.edit('03-17', { title: 'B' }, scope))).toEqual(['03-17 21:00-22:00 B']);
    }
    const retimed = moved.edit('03-08', at('03-08', '16:00', '17:00'), 'all');
    expect(inTokyo(retimed)).toEqual(['03-17 21:00-22:00']);
    const dayLater = moved.edit('03-08', at('03-09', '14:00', '15:00'), 'all');
    expect(inTokyo(dayLater)).toEqual(['03-18 21:00-22:00']);
    const stopped = moved.edit('03-08', { recurrence: null }, 'all');
    expect(inTokyo(stopped)).toEqual(['03-17 21:00-22:00 single']);
    expect(stopped.in(NEW_YORK).lines()[0]).toBe('03-08 single');
  });

  test('goes on the wall clock once it is moved by hand', () => {
    const dragged = moved.edit('03-17', at('03-17', '08:00', '09:00'), 'this');
    expect(inTokyo(dragged)).toEqual(['03-17 08:00-09:00']);
    expect(dragged.on('03-17').startAt).toBe('2027-03-17T08:00');
  });
});

describe('a series whose days are not the device’s', () => {
  /** Mondays and Wednesdays at 07:00 in Tokyo: Sundays and Tuesdays at 22:00 in London. */
  const recurrence = { ...repeat('weekly', { until: '2027-01-20' }), days: [1, 3] };
  const early = Timetable.of(recurrence, '01-11', {
    ...at('01-11', '07:00', '08:00'),
    timeZone: TOKYO,
  });
  const dates = (changed) => changed.lines().map((line) => line.slice(0, 5));

  test('gives its days and its last day as the device sees them', () => {
    expect(early.repeatOn('01-12').recurrence).toMatchObject({ days: [2, 7], until: '2027-01-19' });
  });

  test('keeps its days on the screen when a new time crosses midnight in its zone', () => {
    const changed = early.edit('01-12', at('01-12', '12:00', '13:00'), 'all');
    expect(changed.lines()).toEqual(dates(early).map((date) => `${date} 12:00-13:00`));
  });

  test('takes new days and a new last day as the device sees them', () => {
    const wanted = { ...repeat('weekly', { until: '2027-01-21' }), days: [2, 4] };
    expect(dates(early.edit('01-12', { recurrence: wanted }, 'all'))).toEqual([
      '01-12',
      '01-14',
      '01-19',
      '01-21',
    ]);
  });

  test('keeps its cancelled and edited days through a new time and a new repeat at once', () => {
    const changed = early
      .delete('01-17', 'this')
      .edit('01-19', at('01-19', '08:00', '09:00'), 'this')
      .edit('01-10', { title: 'B' }, 'this');
    const noon = at('01-12', '12:00', '13:00');
    expect(changed.edit('01-12', noon, 'all').lines()).toEqual([
      '01-10 12:00-13:00 B',
      '01-12 12:00-13:00',
      '01-19 08:00-09:00',
    ]);
    const recurrence = { ...repeat('weekly', { until: '2027-01-19' }), days: [2, 6, 7] };
    expect(changed.edit('01-12', { ...noon, recurrence }, 'all').lines()).toEqual([
      '01-10 12:00-13:00 B',
      '01-12 12:00-13:00',
      '01-16 12:00-13:00',
      '01-19 08:00-09:00',
    ]);
    expect(changed.edit('01-12', { ...noon, recurrence: null }, 'all').lines()).toEqual([
      '01-10 12:00-13:00 B single',
      '01-12 12:00-13:00 single',
      '01-19 08:00-09:00 single',
    ]);
  });

  test('leaves the events before "This and following" where they are', () => {
    const recurrence = { ...repeat('weekly', { until: '2027-01-17' }), days: [2, 7] };
    const changed = early
      .edit('01-10', at('01-10', '08:00', '09:00'), 'this')
      .edit('01-17', { ...at('01-17', '12:00', '13:00'), recurrence }, 'following');
    expect(changed.lines()).toEqual([
      '01-10 08:00-09:00',
      '01-12 22:00-23:00',
      '01-17 12:00-13:00',
    ]);
  });

  test('leaves them where they are when a count cuts into them', () => {
    const recurrence = { ...repeat('weekly', { count: 1 }), days: [2, 7] };
    const changed = early
      .edit('01-10', at('01-10', '08:00', '09:00'), 'this')
      .edit('01-17', { ...at('01-17', '12:00', '13:00'), recurrence }, 'following');
    expect(changed.lines()).toEqual(['01-10 08:00-09:00']);
  });

  test('counts from the open event, and names no change of day for a new time', () => {
    expect(early.prompt('01-12').following).toBe('3 events, to Tue 19 Jan');
    expect(early.prompt('01-12', at('01-12', '12:00', '13:00')).all).toBe('4 events');
  });

  test('names the weekdays that the user sees', () => {
    expect(early.prompt('01-12', at('01-13', '22:00', '23:00')).all).toBe(
      '2 events. Tuesdays become Wednesdays.',
    );
  });

  test('on weekdays, or monthly, follows a time that crosses midnight too', () => {
    const from = (freq) =>
      Timetable.of(repeat(freq, { count: 3 }), '01-14', {
        ...at('01-14', '07:00', '08:00'),
        timeZone: TOKYO,
      });
    for (const series of [from('weekdays'), from('monthly')]) {
      const changed = series.edit('01-13', at('01-13', '12:00', '13:00'), 'all');
      expect(dates(changed)).toEqual(dates(series));
    }
  });
});

test('any zoned series follows a drag as one, storing no exception and losing no event', () => {
  // These zones keep their offsets, so every event must move by just as much as the dragged one.
  const anyZone = fc.constantFrom('Pacific/Kiritimati', 'Asia/Kolkata', 'Pacific/Pago_Pago');
  const endings = ['until', 'count'];
  holdsFor(
    [
      fc
        .oneof(anySeries(endings), anySeriesWithDays(endings))
        .filter(({ recurrence }) => /^(daily|week)/.test(recurrence.freq)),
      anyZone,
      anyZone,
      fc.nat(),
      fc.integer({ min: 0, max: 1439 }),
      fc.constantFrom('following', 'all'),
    ],
    (event, timeZone, device, pick, minute, scope) => {
      const table = new Timetable(aPlan([{ ...event, timeZone }]), device);
      const startsIn = (plan) =>
        new Timetable(plan, device).shown('2023-01-01', '2097-01-01').map((one) => one.startMinute);
      const shown = table.shown('2023-01-01', '2097-01-01');
      const open = shown[pick % shown.length];
      fc.pre(open !== undefined);
      const by = minute - minuteOfDay(open.startMinute);
      const changes = toTimes(shiftSpan(open, by));
      expect(scopesFor(table.plan, open, changes, table.context).scopes).toContain(scope);
      const plan = editOccurrence(table.plan, open, changes, scope, table.context);
      expect(plan.exceptions).toEqual([]);
      expect(startsIn(plan)).toEqual(
        shown.map(({ startMinute }) =>
          scope === 'all' || startMinute >= open.startMinute ? startMinute + by : startMinute,
        ),
      );
    },
  );
});
