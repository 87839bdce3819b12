import { repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

import { editedEndingProblems, remainingRepeat } from './wholeSeries';

const split = (ending) =>
  Timetable.of(repeat('weekly', ending)).edit('01-25', { location: 'B2' }, 'following');

test.each([{}, { until: '2027-03-03' }, { count: 10 }])(
  '%j is the ending in every part',
  (ending) => {
    for (const date of ['01-11', '02-01']) {
      expect(split(ending).repeatOn(date).recurrence).toEqual(repeat('weekly', ending));
    }
  },
);

test('a copy takes what is left of the whole count, and any other ending as it is', () => {
  expect(remainingRepeat(split({ count: 10 }).repeatOn('02-01')).count).toBe(7);
  expect(remainingRepeat(split({}).repeatOn('02-01'))).toEqual(repeat('weekly'));
});

test('a last day replaces the count, even one held by a part that was moved before the others', () => {
  const overlapping = split({ count: 4 }).edit('01-25', at('01-05'), 'following');
  expect(overlapping.lines()).toEqual(['01-05 B2', '01-11', '01-12 B2', '01-18']);
  const ended = overlapping.edit(
    '01-11',
    { recurrence: repeat('weekly', { until: '2027-01-25' }) },
    'all',
  );
  expect(ended.repeatOn('01-11').recurrence).toEqual(repeat('weekly', { until: '2027-01-25' }));
});

test('a last day is at fault only before the day that the open event holds in its series', () => {
  const moved = split({ count: 10 }).edit('02-01', at('02-04'), 'this');
  const problem = (until, date = '02-04') => {
    const open = moved.on('02-04');
    const recurrence = until && repeat('weekly', { until: `2027-${until}` });
    return editedEndingProblems(moved.repeatOn('02-04'), open, { ...open, ...at(date), recurrence })
      .until;
  };
  expect([problem('02-01'), problem('02-05', '02-05'), problem(null)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect([problem('01-31'), problem('02-04', '02-05')]).toEqual(
    Array(2).fill('The last day cannot be before this event.'),
  );
});

test('an ending with no value is named', () => {
  const table = split({ until: '2027-03-03' });
  const open = table.on('02-01');
  const problems = (endType) =>
    editedEndingProblems(table.repeatOn('02-01'), open, {
      ...open,
      recurrence: { ...repeat('weekly'), endType },
    });
  expect(problems('count')).toEqual({ count: 'Repeat at least once.' });
  expect(problems('until')).toEqual({ until: 'Choose the last day.' });
});
