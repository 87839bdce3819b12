import { repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

describe('where two parts overlap', () => {
  /** 11 and 12 January at 09:00, then 12 and 13 January at 11:00 in B2. */
  const overlapping = Timetable.of(repeat('daily', { count: 4 })).edit(
    '01-13',
    { ...at('01-12', '11:00', '12:00'), location: 'B2' },
    'following',
  );
  const recurrence = repeat('weekdays', { count: 3 });

  test('an edited event that passes to the other part keeps its time and its room', () => {
    const changed = overlapping
      .edit('01-12', { title: 'Test' }, 'this')
      .edit('01-11', { recurrence }, 'all');
    expect(changed.lines()).toEqual(['01-11', '01-12 Test', '01-13 11:00-12:00 B2']);
  });

  test('of two edited events on one day, one is left as a single event', () => {
    const changed = overlapping
      .edit('01-12', at('01-12', '15:00', '16:00'), 'this')
      .edit('01-12', { title: 'Test' }, 'this');
    expect(changed.prompt('01-11', { recurrence }).all).toBe(
      '3 events. 1 is left as a single event.',
    );
    expect(changed.edit('01-11', { recurrence }, 'all').lines()).toEqual([
      '01-11',
      '01-12 11:00-12:00 Test B2 single',
      '01-12 15:00-16:00',
      '01-13 11:00-12:00 B2',
    ]);
  });

  test('a day that both cancel stays cancelled', () => {
    const changed = overlapping.delete('01-12', 'this').delete('01-12', 'this');
    expect(changed.edit('01-11', { recurrence }, 'all').lines()).toEqual([
      '01-11',
      '01-13 11:00-12:00 B2',
    ]);
  });

  test('and end together, a higher count adds to the later one', () => {
    const together = overlapping.edit(
      '01-13',
      { recurrence: repeat('daily', { until: '2027-01-12' }) },
      'all',
    );
    const longer = together.edit('01-11', { recurrence: repeat('daily', { count: 4 }) }, 'all');
    expect(longer.lines()).toEqual(overlapping.lines());
  });
});

test('an event moved in from past a new end is left single, and takes no other’s place', () => {
  const moved = Timetable.of(repeat('weekly', { count: 3 })).edit(
    '01-25',
    at('01-18', '14:00', '15:00'),
    'this',
  );
  expect(
    moved.edit('01-11', { recurrence: repeat('weekly', { count: 2 }) }, 'all').lines(),
  ).toEqual(['01-11', '01-18', '01-18 14:00-15:00 single']);
});
