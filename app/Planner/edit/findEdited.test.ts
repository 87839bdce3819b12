import fc from 'fast-check';

import { aContext, anEvent, aPlan, repeat } from '../../../test/plans';
import { holdsFor } from '../../../test/properties';
import { FREQUENCIES } from '../plan';
import { findOccurrence, occurrencesBetween } from '../repeat/occurrences';
import { MINUTES_PER_DAY, shiftSpan, toTimes } from '../time/days';
import { editOccurrence } from './edits';
import { findEdited } from './findEdited';
import { scopesFor } from './scopes';

const series = (recurrence) => anEvent('Run', '2027-01-04T07:00', '08:00', { recurrence });
const THIRD = { eventId: 'Run', originalStart: '2027-01-06T07:00' };

const edit = (plan, ref, changes, scope) =>
  findEdited(plan, editOccurrence(plan, ref, changes, scope, aContext()), ref, changes);

test('finds a moved occurrence in every scope, and never its twin in another series', () => {
  holdsFor(
    [fc.constantFrom(...FREQUENCIES), fc.nat(4), fc.integer({ min: -40, max: 40 }), fc.nat(2)],
    (freq, index, days, scopeIndex) => {
      const run = series(repeat(freq, { count: 5 }));
      const occurrence = occurrencesBetween(aPlan([run]), '2027-01-01', '2032-01-01')[index];
      const changes = toTimes(shiftSpan(occurrence, days * MINUTES_PER_DAY + 30));
      const { scopes } = scopesFor(aPlan([run]), occurrence, changes, aContext());
      const plan = aPlan([{ ...run, ...changes, id: 'twin', recurrence: null }, run]);
      const scope = scopes[scopeIndex % scopes.length];
      const after = editOccurrence(plan, occurrence, changes, scope, aContext());

      const edited = findEdited(plan, after, occurrence, changes);
      expect(findOccurrence(after, edited)).toMatchObject(changes);
      expect(edited.eventId).not.toBe('twin');
    },
  );
});

test('finds a weekend event on Monday once it repeats on weekdays', () => {
  const plan = aPlan([anEvent('Run', '2027-01-09T07:00', '08:00')]);
  const ref = { eventId: 'Run', originalStart: '2027-01-09T07:00' };
  expect(edit(plan, ref, { recurrence: repeat('weekdays') }, 'this').startAt).toBe(
    '2027-01-11T07:00',
  );
});

test('finds nothing when the series was cut short of the occurrence', () => {
  const plan = aPlan([series(repeat('daily', { count: 5 }))]);
  expect(edit(plan, THIRD, { recurrence: repeat('daily', { count: 2 }) }, 'all')).toBeNull();
});
