import fc from 'fast-check';

import { anEvent, aPlan, repeat } from '../../test/plans';
import { holdsFor } from '../../test/properties';
import { remind } from '../../test/reminders';
import { FREQUENCIES } from './plan';
import { alertsToSchedule, remindersAhead } from './reminders';
import { occurrenceKey, occurrencesBetween } from './repeat/occurrences';
import { toMinute, toWallClock } from './time/days';

const schedule = (plan, now = '2027-01-06T10:10Z', more = {}) =>
  alertsToSchedule(plan, {
    instantMs: Date.parse(now),
    timeZone: 'Europe/London',
    clockFormat: '24',
    capacity: 64,
    canSoundAlarms: true,
    ...more,
  });

/** In winter, when London's clock is UTC. */
const at = (time) => ({
  minute: toMinute(time),
  instantMs: Date.parse(`${time}Z`),
  timeZone: 'Europe/London',
});

const fireTimes = ({ alerts }) =>
  alerts.map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(0, 16));

const daily = (startAt, end, minutes) =>
  anEvent('Run', startAt, end, { ...remind(minutes), recurrence: repeat('daily') });

test('a reminder says when and where its event is', () => {
  const plan = aPlan([
    anEvent('Review', '2027-01-06T15:00', '16:00', { ...remind(10), location: 'Room 4' }),
    anEvent('Flight', '2027-01-08T07:00', '09:00', remind(1440)),
    anEvent('Quiet', '2027-01-06T12:00', '13:00'),
  ]);
  const found = schedule(plan, undefined, { clockFormat: '12' });

  expect(fireTimes(found)).toEqual(['2027-01-06T14:50', '2027-01-07T07:00']);
  expect(found.alerts.map(({ title, body }) => [title, body])).toEqual([
    ['Review', '3:00–4:00 PM · Room 4'],
    ['Flight', 'Fri 8 Jan · 7:00–9:00 AM'],
  ]);
});

test('a time that has passed is skipped, though its event is still to come', () => {
  const plan = aPlan([
    anEvent('Missed', '2027-01-06T10:15', '11:00', remind(10)),
    anEvent('This instant', '2027-01-06T10:10', '11:00', remind(0)),
  ]);
  expect(schedule(plan).alerts).toEqual([]);
});

test('an old overnight series is covered for 14 days, once a day', () => {
  const found = schedule(aPlan([daily('2020-01-01T23:00', '2020-01-02T07:00', 0)]));
  expect(fireTimes(found)).toHaveLength(14);
  expect(fireTimes(found).at(-1)).toBe('2027-01-19T23:00');
  expect(found.cutShortAtMs).toBeNull();
});

test('an occurrence can be deleted, moved, silenced or given a reminder of its own', () => {
  const exception = (eventId, day, override) => ({
    eventId,
    originalStart: `2027-01-${day}T09:00`,
    kind: override ? 'modified' : 'deleted',
    override,
  });
  const recurrence = repeat('daily', { count: 4 });
  const plan = aPlan(
    [
      anEvent('Run', '2027-01-07T09:00', '10:00', { ...remind(5), recurrence }),
      anEvent('Read', '2027-01-07T09:00', '10:00', { recurrence }),
    ],
    [
      exception('Run', '07', null),
      exception('Run', '08', { startAt: '2027-01-12T18:00', endAt: '2027-01-12T19:00' }),
      exception('Run', '09', { reminder: null }),
      exception('Read', '08', remind(30)),
    ],
  );
  expect(fireTimes(schedule(plan))).toEqual([
    '2027-01-08T08:30',
    '2027-01-10T08:55',
    '2027-01-12T17:55',
  ]);
});

test('an alarm that cannot be exact becomes a notification', () => {
  const plan = aPlan([anEvent('Wake', '2027-01-07T07:00', '07:30', remind(0, 'alarm'))]);
  const deliveryWhen = (canSoundAlarms) =>
    schedule(plan, undefined, { canSoundAlarms }).alerts[0].delivery;
  expect([deliveryWhen(true), deliveryWhen(false)]).toEqual(['alarm', 'notification']);
});

describe('across a clock change', () => {
  const plan = aPlan([daily('2027-01-01T01:30', '03:00', 0)]);
  const nextThree = (now) => fireTimes(schedule(plan, now)).slice(0, 3);

  test('a skipped time fires once, when the clocks have moved on', () => {
    expect(nextThree('2027-03-27T00:00Z')).toEqual([
      '2027-03-27T01:30',
      '2027-03-28T01:30',
      '2027-03-29T00:30',
    ]);
    // The wall clock reads 02:10, past the start, but the reminder has yet to fire.
    expect(nextThree('2027-03-28T01:10Z')[0]).toBe('2027-03-28T01:30');
  });

  test('a repeated time fires at its first reading alone', () => {
    expect(nextThree('2027-10-31T00:00Z')[0]).toBe('2027-10-31T00:30');
    expect(nextThree('2027-10-31T01:10Z')[0]).toBe('2027-11-01T01:30');
  });

  test('the minutes before are real minutes', () => {
    const early = aPlan([anEvent('Train', '2027-03-28T02:10', '03:00', remind(30))]);
    expect(fireTimes(schedule(early, '2027-03-27T12:00Z'))).toEqual(['2027-03-28T00:40']);
  });
});

test('under any cap, the soonest reminders are kept and the first left out is named', () => {
  const nowMinute = toMinute('2027-01-06T10:10');
  const events = fc.array(
    fc.record({
      fromNow: fc.integer({ min: -5000, max: 25_000 }),
      length: fc.integer({ min: 1, max: 1440 }),
      offset: fc.oneof(fc.constantFrom(0, 1440), fc.integer({ min: 0, max: 1440 })),
      freq: fc.option(fc.constantFrom(...FREQUENCIES)),
    }),
    { maxLength: 12 },
  );
  holdsFor(
    [events, fc.integer({ min: 0, max: 40 })],
    (specs, capacity) => {
      const plan = aPlan(
        specs.map(({ fromNow, length, offset, freq }, index) =>
          anEvent(
            `E${index}`,
            toWallClock(nowMinute + fromNow),
            toWallClock(nowMinute + fromNow + length),
            { ...remind(offset), recurrence: freq && repeat(freq) },
          ),
        ),
      );
      // London's winter time is UTC, so a wall-clock minute is an instant.
      const expected = occurrencesBetween(plan, '2027-01-01', '2027-02-01')
        .filter(({ startMinute }) => startMinute <= nowMinute + 14 * 1440)
        .map((one) => [occurrenceKey(one), (one.startMinute - one.reminder.offsetMinutes) * 60_000])
        .filter(([, atMs]) => atMs > nowMinute * 60_000)
        .sort((a, b) => a[1] - b[1]);

      const { alerts, cutShortAtMs } = schedule(plan, undefined, { capacity });
      expect(alerts.map(({ id, fireAtMs }) => [id, fireAtMs])).toEqual(expected.slice(0, capacity));
      expect(cutShortAtMs).toBe(expected[capacity]?.[1] ?? null);
    },
    200,
  );
});

test('the reminders ahead include distant ones, and leave out those that are over', () => {
  const plan = aPlan([
    anEvent('Yesterday', '2027-01-05T09:00', '10:00', remind(1)),
    anEvent('Ended', '2027-01-01T09:00', '10:00', {
      ...remind(2),
      recurrence: repeat('daily', { count: 3 }),
    }),
    anEvent('Next year', '2028-01-05T09:00', '10:00', remind(3)),
    daily('2020-01-01T07:00', '08:00', 4),
  ]);
  const ahead = remindersAhead(plan, at('2027-01-06T10:10'));
  expect(ahead.map(({ offsetMinutes }) => offsetMinutes)).toEqual([3, 4]);
});

test('an occurrence that was moved past the end of its series is still ahead', () => {
  const recurrence = repeat('daily', { count: 2 });
  const override = { startAt: '2027-01-08T09:00', endAt: '2027-01-08T10:00' };
  const plan = aPlan(
    [anEvent('Class', '2027-01-01T09:00', '10:00', { ...remind(5), recurrence })],
    [{ eventId: 'Class', originalStart: '2027-01-02T09:00', kind: 'modified', override }],
  );
  expect(remindersAhead(plan, at('2027-01-06T10:10'))).toHaveLength(1);
  expect(remindersAhead(plan, at('2027-01-09T10:10'))).toEqual([]);
});

test('a reminder is ahead until the minute that it fires, even on the eve of its event', () => {
  const plan = aPlan([anEvent('Flight', '2027-01-07T06:00', '08:00', remind(600))]);
  expect(remindersAhead(plan, at('2027-01-06T19:59'))).toHaveLength(1);
  expect(remindersAhead(plan, at('2027-01-06T20:00'))).toEqual([]);
});

test('a series has no reminder ahead once the rest is skipped or has had its reminder removed', () => {
  const recurrence = repeat('daily', { count: 3 });
  const events = [anEvent('Class', '2027-01-06T09:00', '10:00', { ...remind(5), recurrence })];
  const on = (day) => ({ eventId: 'Class', originalStart: `2027-01-0${day}T09:00` });
  const skipped = { ...on(7), kind: 'deleted', override: null };
  const silenced = { ...on(8), kind: 'modified', override: { reminder: null } };
  const ahead = (...exceptions) =>
    remindersAhead(aPlan(events, exceptions), at('2027-01-06T10:10'));
  expect(ahead(skipped)).toHaveLength(1);
  expect(ahead(silenced)).toHaveLength(1);
  expect(ahead(skipped, silenced)).toEqual([]);
});
