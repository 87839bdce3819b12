import { aContext, anEvent, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { isClash } from '../lists/overlapNote';
import { findOccurrence, occurrencesBetween } from '../repeat/occurrences';
import { formatRange } from '../text/format';
import { durationOf, shiftSpan, toMinute, toTimes } from '../time/days';
import { applyMoves } from './moves';
import { offersFor } from './offers';
import { pushesAfterDelay } from './push';

const DAY = '2027-01-06';
const at = (time) => toMinute(`${DAY}T${time}`);
const spanOf = (range) => ({ startMinute: at(range.slice(0, 5)), endMinute: at(range.slice(6)) });
const everything = (plan) => occurrencesBetween(plan, DAY, '2027-01-07');
const describeMoves = (moves) =>
  moves.map(({ occurrence, to }) => `${occurrence.title} ${formatRange(to, '24')}`);

/** Each text is "Title 10:00-11:00", and the first is the one that moves to `range`. */
function arrivalIn(texts, range) {
  const events = texts.map((text) => {
    const [title, start, end] = text.split(/[ -]/);
    return anEvent(title, `${DAY}T${start}`, end);
  });
  const plan = aPlan(events);
  const occurrence = everything(plan).find(({ eventId }) => eventId === events[0].id);
  return [plan, { occurrence, from: occurrence, to: spanOf(range) }];
}

const offered = (texts, range, now = '06:00') =>
  Object.fromEntries(
    offersFor(...arrivalIn(texts, range), at(now)).map(({ label, moves }) => [
      label,
      describeMoves(moves),
    ]),
  );

test('a stretched end pushes the chain until gaps take up the delay, or shortens the next', () => {
  const chain = ['Admin 10:00-11:00', 'A 11:00-12:00', 'B 12:10-13:00', 'C 13:05-14:00'];
  expect(offered(chain, '10:00-11:15')).toEqual({
    'Push 2 events': ['A 11:15–12:15', 'B 12:15–13:05'],
    'Shorten A': ['A 11:15–12:00'],
  });
});

test('a stretched end drives all that it covers before it, however far it goes', () => {
  const day = ['Admin 15:00-15:30', 'Tea 14:00-14:30', 'Mail 14:30-15:00', 'Call 15:30-16:00'];
  expect(offered(day, '15:00-17:00')).toEqual({ 'Push 1 event': ['Call 17:00–17:30'] });
  expect(offered(day, '13:45-15:30')).toEqual({
    'Push 2 events': ['Mail 13:15–13:45', 'Tea 12:45–13:15'],
  });
});

test('events that are hit go to the side of their middle, and two hit leave only Push', () => {
  const day = ['New 15:00-16:00', 'Z 08:00-09:00', 'A 09:00-10:00', 'B 10:00-11:00'];
  expect(offered(day, '09:40-10:40')).toEqual({
    'Push 3 events': ['B 10:40–11:40', 'A 08:40–09:40', 'Z 07:40–08:40'],
  });
});

test('Push moves nothing that has ended, and nothing into the past', () => {
  const day = ['New 15:00-16:00', 'A 09:00-10:00', 'B 10:00-11:00'];
  expect(offered(day, '09:40-10:40', '08:40')).toHaveProperty(['Push 2 events']);
  expect(offered(day, '09:40-10:40', '08:41')).toEqual({ 'Push 1 event': ['B 10:40–11:40'] });
  expect(offered(day, '09:40-10:40', '11:00')).toEqual({});
});

test('adjoining blocks swap within their joint span, from either side', () => {
  const [call, lunch] = ['Call 12:00-12:30', 'Lunch 12:30-13:30'];
  const after = ['Call 13:00–13:30', 'Lunch 12:00–13:00'];
  expect(offered([call, lunch], '12:45-13:15')['Swap with Lunch']).toEqual(after);
  expect(offered([lunch, call], '11:50-12:50')['Swap with Call']).toEqual(after.reverse());
});

test('blocks apart exchange starts, unless that makes a new clash', () => {
  const day = ['Call 09:00-09:30', 'Gym 14:00-15:00'];
  expect(offered(day, '14:00-14:30')['Swap with Gym']).toEqual([
    'Call 14:00–14:30',
    'Gym 09:00–10:00',
  ]);
  expect(offered([...day, 'Mail 09:30-10:00'], '14:00-14:30')).not.toHaveProperty('Swap with Gym');
  const [call, gym] = day;
  expect(offered([gym, call, 'Mail 09:30-10:00'], '08:20-09:20')).not.toHaveProperty(
    'Swap with Call',
  );
  expect(offered(['Call 09:00-09:30', 'Gym 09:40-11:00'], '09:30-10:00')).not.toHaveProperty(
    'Swap with Gym',
  );
});

test.each([
  ['is covered whole', '13:30-15:30'],
  ['sticks out on both sides', '14:15-14:45'],
  ['would be left under five minutes', '13:00-14:57'],
])('an event that %s is not shortened', (_, range) => {
  expect(Object.keys(offered(['New 08:00-08:10', 'Gym 14:00-15:00'], range))).toEqual([
    'Push 1 event',
  ]);
});

test('a long block around it, and an overlap that was already there, are not run into', () => {
  expect(offered(['Call 10:00-11:00', 'Shift 09:00-17:00'], '12:00-13:00')).toEqual({});
  expect(offered(['Call 10:00-11:00', 'Work 10:00-12:00'], '10:00-11:30')).toEqual({});
  expect(offered(['Call 10:00-11:00', 'Work 10:30-12:00'], '09:45-10:45')).toEqual({});
  expect(offered(['Call 10:00-11:00', 'Work 10:30-12:00'], '10:00-11:15')).toHaveProperty([
    'Push 1 event',
  ]);
});

test('a long block runs into what its edge passes over, and not what it held or is set around', () => {
  const day = ['Work 09:00-13:00', 'Call 10:00-10:30', 'Lunch 13:00-14:00', 'Gym 19:00-20:00'];
  expect(offered(day, '09:00-14:00')).toEqual({ 'Push 1 event': ['Lunch 14:00–15:00'] });
  expect(offered(day, '10:00-14:00')['Swap with Lunch']).toContain('Lunch 09:00–10:00');
  expect(offered(day, '09:00-12:00')).toEqual({});
  expect(offered(day, '18:00-22:00')).toEqual({});
});

test('a long block that is pushed passes the push on, rather than swallow the next event', () => {
  const day = ['Run 08:00-09:00', 'Work 09:00-13:00', 'Lunch 13:00-13:30'];
  expect(offered(day, '08:00-09:30')['Push 2 events']).toEqual([
    'Work 09:30–13:30',
    'Lunch 13:30–14:00',
  ]);
});

test('an occurrence dropped on the next of its series is not offered a swap with it', () => {
  const plan = aPlan([anEvent('Gym', `${DAY}T14:00`, '15:00', { recurrence: repeat('daily') })]);
  const [occurrence] = everything(plan);
  const arrival = { occurrence, from: occurrence, to: shiftSpan(occurrence, 1440) };
  expect(offersFor(plan, arrival, at('06:00')).map(({ kind }) => kind)).toEqual(['push']);
});

test('an event that is pushed into a long block leaves the block where it is', () => {
  const day = ['Run 08:00-08:45', 'Mail 08:45-09:00', 'Shift 09:00-17:00'];
  expect(offered(day, '08:00-09:00')).toEqual({ 'Push 1 event': ['Mail 09:00–09:15'] });
});

test('a delay pushes what it has passed, and spares an overlap by choice', () => {
  const day = ['Late 10:00-10:15', 'Call 10:10-11:30', 'A 10:15-10:30'];
  const pushes = pushesAfterDelay(...arrivalIn(day, '10:30-10:45'), at('10:00'));
  expect(describeMoves(pushes)).toEqual(['A 10:45–11:00']);
});

test('a plan with no gap at all is pushed for one day, and all-day events stay', () => {
  const daily = { recurrence: repeat('daily') };
  const plan = aPlan([
    anEvent('Day', `${DAY}T08:00`, '20:00', daily),
    anEvent('Night', `${DAY}T20:00`, '2027-01-07T08:00', daily),
    anEvent('Fair', '2027-01-07T00:00', '23:59'),
  ]);
  const [occurrence] = everything(plan);
  const arrival = { occurrence, from: occurrence, to: spanOf('08:00-20:15') };
  const starts = pushesAfterDelay(plan, arrival, at('09:00')).map(({ to }) => toTimes(to).startAt);
  expect(starts.slice(0, 2)).toEqual(['2027-01-06T20:15', '2027-01-07T08:15']);
  expect(starts.length).toBeLessThan(4);
});

const anyPackedDay = fc
  .array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 12 })), { minLength: 2, maxLength: 10 })
  .map((steps) =>
    aPlan(
      steps.map(([start, length], index) => {
        const startMinute = at('10:00') + start * 5;
        const { startAt, endAt } = toTimes({ startMinute, endMinute: startMinute + length * 5 });
        return anEvent(`E${index}`, startAt, endAt);
      }),
    ),
  );

test('every offer clears what was hit, makes no new clash, and keeps lengths unless it shortens', () => {
  const taken = { push: 0, shorten: 0, swap: 0 };
  const anyTravel = fc.integer({ min: -24, max: 24 }).map((steps) => steps * 5);
  const check = (plan, pick, travel) => {
    const before = everything(plan);
    const from = before[pick % before.length];
    const to = shiftSpan(from, travel);
    const dropped = applyMoves(plan, [{ occurrence: from, to }], aContext());
    const arrival = { occurrence: findOccurrence(dropped, from), from, to };

    for (const { kind, moves } of offersFor(dropped, arrival, at('00:00'))) {
      taken[kind]++;
      const done = applyMoves(dropped, moves, aContext());
      const after = before.map((one) => findOccurrence(done, one));
      before.forEach((one, index) => {
        if (kind !== 'shorten') expect(durationOf(after[index])).toBe(durationOf(one));
        const isNewClash = (other, nth) =>
          isClash(after[index], after[nth]) && !isClash(one, other);
        expect(before.filter(isNewClash)).toEqual([]);
      });
    }
  };
  holdsFor([anyPackedDay, fc.nat(), anyTravel], check, 600);
  expect(Math.min(...Object.values(taken))).toBeGreaterThan(20);
});
