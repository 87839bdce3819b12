import { moment } from '@test/fullZones';
import { anEvent, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { anySeries } from '@test/series';
import fc from 'fast-check';

import { inZone } from '../records/records';
import { alertsToSchedule } from '../reminders';
import { addDays, toDay, toDayId } from '../time/days';
import { nextPlannedDay } from './nextPlannedDay';
import { occurrencesBetween } from './occurrences';

const ZONES = ['Pacific/Kiritimati', 'Asia/Kolkata', 'Europe/London', 'Pacific/Pago_Pago'];

const timesIn = (plan, zone, from, to) =>
  occurrencesBetween(inZone(plan, zone), from, to).map(
    ({ startAt, endAt }) => `${startAt}–${endAt.slice(11)}`,
  );

test('a zoned series keeps its instants on any device, and the next planned day agrees', () => {
  const anyZone = fc.constantFrom(...ZONES);
  holdsFor([anySeries(), anyZone, anyZone, fc.nat(40)], (series, timeZone, device, offset) => {
    const from = addDays(series.startAt, offset - 3);
    const to = addDays(from, 5);
    const expected = occurrencesBetween(aPlan([series]), addDays(from, -4), addDays(to, 4))
      .map(({ startAt }) => moment.tz(startAt, timeZone).tz(device).format('YYYY-MM-DDTHH:mm'))
      .filter((start) => start >= from && start < to);
    const plan = inZone(aPlan([{ ...series, timeZone }]), device);
    const shown = occurrencesBetween(plan, from, to).map(({ startAt }) => startAt);

    expect(shown.filter((start) => start >= from)).toEqual(expected);
    const next = nextPlannedDay(plan, toDay(from));
    if (shown.length === 0) expect(next ?? Infinity).toBeGreaterThanOrEqual(toDay(to));
    else expect(toDayId(next)).toBe(shown[0] < from ? from : shown[0].slice(0, 10));
  });
});

test("a date that the file moved keeps its instant, and one moved by hand the wall clock's time", () => {
  const series = anEvent('Call', '2027-01-11T09:00', '10:00', {
    recurrence: repeat('daily', { count: 3 }),
    timeZone: 'Asia/Kolkata',
  });
  const movedOn = (date, more) => ({
    eventId: 'Call',
    originalStart: `${date}T09:00`,
    kind: 'modified',
    override: { startAt: `${date}T15:00`, endAt: `${date}T16:00` },
    ...more,
  });
  const plan = aPlan([series], [movedOn('2027-01-12', { timeZone: 'UTC' }), movedOn('2027-01-13')]);
  expect(timesIn(plan, 'America/New_York', '2027-01-01', '2027-02-01')).toEqual([
    '2027-01-10T22:30–23:30',
    '2027-01-12T10:00–11:00',
    '2027-01-13T15:00–16:00',
  ]);
});

test('in the hour that the clocks repeat, an event keeps its length and reminds at its own instant', () => {
  const reminder = { offsetMinutes: 10, delivery: 'notification' };
  const plan = aPlan([
    anEvent('Across', '2027-10-31T00:45', '01:15', { timeZone: 'UTC' }),
    anEvent('Second', '2027-10-31T01:30', '02:00', { timeZone: 'UTC', reminder }),
  ]);
  expect(timesIn(plan, 'Europe/London', '2027-10-31', '2027-11-01')).toEqual([
    '2027-10-31T01:30–02:00',
    '2027-10-31T01:45–02:15',
  ]);
  const { alerts } = alertsToSchedule(plan, {
    instantMs: Date.parse('2027-10-30T12:00Z'),
    timeZone: 'Europe/London',
    clockFormat: '24',
    capacity: 10,
    canSoundAlarms: false,
  });
  expect(alerts.map(({ fireAtMs }) => fireAtMs)).toEqual([Date.parse('2027-10-31T01:20Z')]);
});
