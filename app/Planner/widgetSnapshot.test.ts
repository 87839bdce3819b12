import { anEvent, aPlan } from '../../test/plans';
import { expiryOf, widgetSnapshot } from './widgetSnapshot';

const timeZone = 'Europe/London';

function glance(events, now = '2027-01-06T10:10Z') {
  const snapshot = widgetSnapshot(aPlan(events), {
    instantMs: Date.parse(now),
    timeZone,
    clockFormat: '24',
  });
  const expiry = new Date(expiryOf(snapshot, timeZone)).toISOString().slice(0, 16);
  return [snapshot.nextTitle, snapshot.countToday, expiry];
}

test("the whole day is counted, last night's event too, and the next has yet to start", () => {
  expect(
    glance([
      anEvent('Sleep', '2027-01-05T23:00', '2027-01-06T07:00'),
      anEvent('Just started', '2027-01-06T10:10', '11:00'),
      anEvent('Review', '2027-01-06T15:00', '16:00'),
      anEvent('Lunch', '2027-01-06T13:00', '14:00'),
    ]),
  ).toEqual(['Lunch', 4, '2027-01-06T13:00']);
});

test('the next event may be up to a week away, and the snapshot then lasts until midnight', () => {
  const on = (day) => glance([anEvent('Trip', `${day}T09:00`, '10:00')]);
  expect(on('2027-01-13')).toEqual(['Trip', 0, '2027-01-07T00:00']);
  expect(on('2027-01-14')).toEqual([null, 0, '2027-01-07T00:00']);
});

test('in a repeated hour the expiry is never in the past', () => {
  const events = [anEvent('Night bus', '2027-10-31T01:30', '03:00')];
  expect(glance(events, '2027-10-31T00:10Z')).toEqual(['Night bus', 1, '2027-10-31T00:30']);
  expect(glance(events, '2027-10-31T01:10Z')).toEqual([null, 1, '2027-11-01T00:00']);
});
