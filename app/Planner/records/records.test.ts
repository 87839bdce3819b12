import { anEvent, aPlan, repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { occurrenceKey, occurrencesBetween } from '../repeat/occurrences';
import { addDays } from '../time/days';
import { eventById, eventsOfSeries, exceptionsOf, replaceRecords } from './records';

const dateOf = (offset) => addDays('2027-01-01', offset);
const REPEATS = [null, repeat('daily'), repeat('daily', { count: 150 }), repeat('weekly')];

const eventFrom = ({ id, day, kind }) =>
  anEvent(`E${id}`, `${dateOf(day)}T09:00`, '10:00', {
    recurrence: REPEATS[kind % REPEATS.length],
    seriesId: `S${kind % 3}`,
  });

const exceptionFrom = ({ id, day, kind }) => ({
  eventId: `E${id}`,
  originalStart: `${dateOf(day - (day % 50))}T09:00`,
  kind: 'modified',
  override: { startAt: `${dateOf(kind)}T11:00`, endAt: `${dateOf(kind)}T12:00` },
});

function applyStep(plan, { records, isRemoval }) {
  const events = [...new Map(records.map((one) => [one.id, eventFrom(one)])).values()];
  const exceptions = records.slice(0, 1).map(exceptionFrom);
  const before = {
    events: events.flatMap(({ id }) => plan.events.filter((event) => event.id === id)),
    exceptions: plan.exceptions.filter((old) =>
      exceptions.some(
        (one) => one.eventId === old.eventId && one.originalStart === old.originalStart,
      ),
    ),
  };
  return replaceRecords(plan, before, isRemoval ? {} : { events, exceptions });
}

const sorted = (records) => records.map((record) => JSON.stringify(record)).sort();

const answersOf = (plan, day) => ({
  week: occurrencesBetween(plan, dateOf(day), dateOf(day + 7))
    .map((one) => `${occurrenceKey(one)} ${one.startAt}`)
    .sort(),
  event: eventById(plan, 'E1'),
  series: sorted(eventsOfSeries(plan, 'S1')),
  exceptions: sorted(exceptionsOf(plan, 'E2')),
});

test('an index that was carried through edits answers as a new one does, in every version', () => {
  const anyRecord = fc.record({ id: fc.nat(6), day: fc.nat(300), kind: fc.nat(300) });
  const anyStep = fc.record({
    records: fc.array(anyRecord, { minLength: 1, maxLength: 4 }),
    isRemoval: fc.constantFrom(false, false, true),
  });
  let found = 0;
  const check = (steps, day) => {
    const versions = [aPlan()];
    for (const step of steps) {
      answersOf(versions.at(-1), day);
      versions.push(applyStep(versions.at(-1), step));
    }
    for (const plan of versions) {
      found += answersOf(plan, day).week.length;
      expect(answersOf(plan, day)).toEqual(answersOf(JSON.parse(JSON.stringify(plan)), day));
    }
  };
  holdsFor([fc.array(anyStep, { minLength: 5, maxLength: 20 }), fc.nat(300)], check, 100);
  expect(found).toBeGreaterThan(1000);
});

test('a changed record keeps its place, a new one goes last, and the other collection is shared', () => {
  const [a, b, c, d] = ['A', 'B', 'C', 'D'].map((id) => anEvent(id, '2027-01-06T09:00', '10:00'));
  const plan = aPlan([a, b, c]);
  const renamed = { ...b, title: 'Renamed' };
  const after = replaceRecords(plan, { events: [b, a] }, { events: [d, renamed] });
  expect(after.events).toEqual([renamed, c, d]);
  expect(after.exceptions).toBe(plan.exceptions);
  expect(plan.events).toEqual([a, b, c]);
});
