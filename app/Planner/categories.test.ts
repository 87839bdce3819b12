import { aContext, anEvent, aPlan, inCategory, repeat } from '@test/plans';

import { countEventsByCategory, deleteCategory, saveCategory, UNCATEGORISED } from './categories';
import { editOccurrence } from './edit/edits';
import { inZone } from './records/records';
import { occurrencesBetween } from './repeat/occurrences';

const plan = aPlan(
  [
    anEvent('Wears it', '2027-01-04T08:00', '09:00'),
    anEvent('Own colour', '2027-01-04T09:00', '10:00', { color: '#123456' }),
    anEvent('Series', '2027-01-04T10:00', '11:00', { recurrence: repeat('daily', { count: 2 }) }),
  ],
  [
    {
      eventId: 'Series',
      originalStart: '2027-01-05T10:00',
      kind: 'modified',
      override: inCategory('health'),
    },
  ],
);
const shown = (changed, field) =>
  occurrencesBetween(changed, '2027-01-01', '2027-02-01').map((one) => one[field]);

test('what wears a category’s colour follows a recolour, and a colour of its own stays', () => {
  const work = saveCategory(plan, { id: 'work', name: 'Work', color: '#FF0000' });
  expect(shown(work, 'color')).toEqual(['#FF0000', '#123456', '#FF0000', '#3DD68C']);
  const health = saveCategory(plan, { id: 'health', name: 'Health', color: '#FF0000' });
  expect(shown(health, 'color')).toEqual(['#7C93FF', '#123456', '#7C93FF', '#FF0000']);
});

test('deleting a category moves its events to Uncategorised', () => {
  const changed = deleteCategory(plan, 'work');
  expect(shown(changed, 'categoryId')).toEqual([null, null, null, 'health']);
  expect(shown(changed, 'color')).toEqual([
    UNCATEGORISED.color,
    '#123456',
    UNCATEGORISED.color,
    '#3DD68C',
  ]);
});

test.each([' ', 'work ', 'Uncategorised', 'x'.repeat(41)])('the name %j is refused', (name) => {
  expect(() => saveCategory(plan, { id: 'new', name, color: '#FF0000' })).toThrow(/name/);
});

test('a recolour leaves a time that a file moved in its zone', () => {
  const override = { startAt: '2027-01-05T15:00', endAt: '2027-01-05T16:00' };
  const exceptions = [{ ...plan.exceptions[0], override, timeZone: 'America/New_York' }];
  const zoned = inZone({ ...plan, exceptions }, 'Europe/London');
  const changed = saveCategory(zoned, { id: 'work', name: 'Work', color: '#FF0000' });
  expect(shown(changed, 'startAt').at(-1)).toBe('2027-01-05T20:00');
});

test('a series counts once in a category, however it is split or edited', () => {
  const recurrence = repeat('daily', { count: 6 });
  let changed = aPlan([
    plan.events[0],
    anEvent('Series', '2027-01-05T10:00', '11:00', { recurrence }),
  ]);
  for (const [index, changes, scope] of [
    [3, { location: 'B2' }, 'following'],
    [1, inCategory('health'), 'this'],
    [4, inCategory('health'), 'this'],
    [6, inCategory('study'), 'following'],
  ]) {
    const occurrence = occurrencesBetween(changed, '2027-01-01', '2027-02-01')[index];
    changed = editOccurrence(changed, occurrence, changes, scope, aContext());
  }
  expect(Object.fromEntries(countEventsByCategory(changed))).toEqual({
    work: 2,
    health: 1,
    study: 1,
  });
});
