import { aContext, anEvent, aPlan, repeat } from '@test/plans';

import { occurrencesBetween } from '../repeat/occurrences';
import { deleteOccurrence, editOccurrence } from './edits';
import { addEvent } from './events';
import { scopesFor } from './scopes';

const all = (plan) => occurrencesBetween(plan, '2026-01-01', '2029-01-01');
const shown = (plan) => all(plan).map(({ title, startAt }) => `${title} ${startAt.slice(5)}`);
const series = (recurrence, day = '2027-01-04') =>
  aPlan([anEvent('A', `${day}T10:00`, '11:00', { recurrence })]);
const fiveDailies = () => series(repeat('daily', { count: 5 }));
const edit = (plan, index, changes, scope) =>
  editOccurrence(plan, all(plan)[index], changes, scope, aContext());
const remove = (plan, index, scope) => deleteOccurrence(plan, all(plan)[index], scope, aContext());
const at = (day, start = '10:00', end = '11:00') => ({
  startAt: `2027-${day}T${start}`,
  endAt: `2027-${day}T${end}`,
});

describe('This and following', () => {
  test('on the fifth of five dailies leaves five, not nine', () => {
    const plan = edit(fiveDailies(), 4, { title: 'B' }, 'following');
    expect(all(plan).map(({ title }) => title)).toEqual(['A', 'A', 'A', 'A', 'B']);
    expect(plan.events[0].recurrence).toEqual(repeat('daily', { until: '2027-01-07' }));
  });

  test('takes later exceptions with it', () => {
    const plan = edit(
      remove(fiveDailies(), 3, 'this'),
      2,
      at('01-06', '12:00', '13:00'),
      'following',
    );
    expect(shown(plan)).toEqual([
      'A 01-04T10:00',
      'A 01-05T10:00',
      'A 01-06T12:00',
      'A 01-08T12:00',
    ]);
  });

  test('acts as All on the first occurrence', () => {
    expect(edit(fiveDailies(), 0, { title: 'B' }, 'following')).toEqual(
      edit(fiveDailies(), 0, { title: 'B' }, 'all'),
    );
  });

  test('keeps what is left of the count under a new repeat', () => {
    const plan = edit(
      fiveDailies(),
      3,
      { recurrence: repeat('weekly', { count: 5 }) },
      'following',
    );
    expect(shown(plan).slice(3)).toEqual(['A 01-07T10:00', 'A 01-14T10:00']);
  });
});

describe('All', () => {
  test('keeps the first day and the count when the third’s time changes', () => {
    const [event] = edit(fiveDailies(), 2, at('01-06', '12:00', '12:30'), 'all').events;
    expect(event).toMatchObject({ ...at('01-04', '12:00', '12:30'), recurrence: { count: 5 } });
  });

  test('shifts the series, its exceptions and its "until" by a change of date', () => {
    let plan = remove(series(repeat('weekly', { until: '2027-01-25' })), 1, 'this');
    plan = edit(edit(plan, 2, at('01-26', '08:00', '09:00'), 'this'), 1, at('01-20'), 'all');
    expect(shown(plan)).toEqual(['A 01-06T10:00', 'A 01-20T10:00', 'A 01-28T08:00']);
    expect(plan.events[0].recurrence.until).toBe('2027-01-27');
  });

  test('moves a monthly series across a month’s end without losing an occurrence', () => {
    const plan = edit(
      series(repeat('monthly', { until: '2027-03-28' }), '2027-01-28'),
      1,
      at('03-02'),
      'all',
    );
    expect(shown(plan)).toEqual(['A 02-02T10:00', 'A 03-02T10:00', 'A 04-02T10:00']);
  });

  test('keeps a deleted day deleted, moves a retitled one, and spares own times', () => {
    let plan = edit(
      edit(fiveDailies(), 2, { title: 'B' }, 'this'),
      3,
      at('01-07', '15:00', '16:00'),
      'this',
    );
    plan = edit(remove(plan, 1, 'this'), 0, at('01-04', '10:30', '11:30'), 'all');
    expect(shown(plan)).toEqual([
      'A 01-04T10:30',
      'B 01-06T10:30',
      'A 01-07T15:00',
      'A 01-08T10:30',
    ]);
    expect(plan.exceptions.find(({ override }) => override?.title).override).toEqual({
      title: 'B',
    });
  });

  test('retitling from a moved occurrence moves nothing', () => {
    const moved = edit(fiveDailies(), 4, at('01-20', '15:00', '16:00'), 'this');
    const plan = edit(moved, 4, { ...at('01-20', '15:00', '16:00'), title: 'B' }, 'all');
    expect(shown(plan)).toEqual(shown(moved).map((line) => line.replace('A', 'B')));
  });
});

describe('a change to the repeat', () => {
  test('drops a deletion with no rule day left, and keeps such an edit as a single event', () => {
    let plan = edit(remove(fiveDailies(), 1, 'this'), 1, { title: 'B' }, 'this');
    plan = edit(plan, 0, { recurrence: repeat('weekly', { count: 2 }) }, 'all');
    expect(shown(plan)).toEqual(['A 01-04T10:00', 'B 01-06T10:00', 'A 01-11T10:00']);
    expect(plan.exceptions).toEqual([]);
  });

  test('falls in step with the edited occurrence', () => {
    const plan = edit(fiveDailies(), 2, { recurrence: repeat('weekly', { count: 2 }) }, 'all');
    expect(shown(plan)).toEqual(['A 01-06T10:00', 'A 01-13T10:00']);
  });

  test('to none keeps the edited occurrence', () => {
    expect(shown(edit(fiveDailies(), 2, { recurrence: null }, 'all'))).toEqual(['A 01-06T10:00']);
  });

  test('that only cuts the series short leaves nothing behind', () => {
    expect(
      all(edit(fiveDailies(), 4, { recurrence: repeat('daily', { count: 2 }) }, 'all')),
    ).toHaveLength(2);
  });
});

test.each([
  ['a new date for a weekdays series', repeat('weekdays'), '2027-01-04', at('01-05'), ['this']],
  ['a monthly one to the 29th', repeat('monthly'), '2027-01-20', at('01-29'), ['this']],
  [
    'a yearly one to 29 February',
    repeat('yearly'),
    '2028-03-01',
    { startAt: '2028-02-29T10:00', endAt: '2028-02-29T11:00' },
    ['this'],
  ],
  ['a new repeat', repeat('daily'), '2027-01-04', { recurrence: null }, ['following', 'all']],
])(
  '%s is offered fewer scopes, and the others throw',
  (_name, recurrence, day, changes, offered) => {
    const plan = series(recurrence, day);
    const { scopes, reason } = scopesFor(plan, all(plan)[0], changes, aContext());
    expect(scopes).toEqual(offered);
    for (const scope of ['this', 'following', 'all'].filter((one) => !offered.includes(one))) {
      expect(() => edit(plan, 0, changes, scope)).toThrow(reason);
    }
  },
);

test('deleting the last occurrence that is left removes the series', () => {
  const plan = remove(series(repeat('daily', { count: 2 })), 0, 'this');
  expect(remove(plan, 0, 'following')).toEqual(aPlan());
});

test('an occurrence that is gone cannot be edited', () => {
  const [first] = all(fiveDailies());
  const plan = remove(fiveDailies(), 0, 'this');
  expect(() => editOccurrence(plan, first, { title: 'B' }, 'this', aContext())).toThrow(
    'no longer',
  );
});

test.each([
  [{ title: ' ' }, 'title'],
  [{ title: 'x'.repeat(121) }, '120'],
  [{ endAt: '2027-01-04T10:00' }, 'after the start'],
  [{ endAt: '2027-01-05T10:01' }, '24 hours'],
  [{ color: 'red' }, 'color'],
  [{ recurrence: repeat('daily', { until: '2027-01-03' }) }, 'before it begins'],
])('%j is refused', (changes, message) => {
  expect(() => edit(fiveDailies(), 0, changes, 'all')).toThrow(message);
  expect(() => addEvent(aPlan(), { ...fiveDailies().events[0], ...changes }, aContext())).toThrow(
    message,
  );
});
