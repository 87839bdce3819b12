import { repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

const on = (days, freq, ending) => ({ ...repeat(freq, ending), days });

describe('a series on chosen days', () => {
  const classes = Timetable.of(on([1, 3, 5], 'weekly', { count: 6 }));

  test('has one weekday replaced, whether or not the form has replaced it too', () => {
    const lines = ['01-11', '01-14', '01-15', '01-18', '01-21', '01-22'];
    expect(classes.edit('01-20', at('01-21'), 'all').lines()).toEqual(lines);
    for (const days of [
      [1, 3, 5],
      [1, 4, 5],
    ]) {
      const recurrence = on(days, 'weekly', { count: 6 });
      expect(classes.edit('01-20', { ...at('01-21'), recurrence }, 'all').lines()).toEqual(lines);
    }
  });

  test('neither gains nor loses an event when one weekday passes another', () => {
    const short = Timetable.of(on([1, 3], 'weekly', { count: 3 }), '01-13');
    expect(short.edit('01-18', at('01-21'), 'all').lines()).toEqual(['01-13', '01-20', '01-21']);
    const endless = Timetable.of(on([1, 3], 'weekly'));
    expect(endless.edit('01-11', at('01-21'), 'all').lines('01-01', '01-29')).toEqual([
      '01-13',
      '01-20',
      '01-21',
      '01-27',
      '01-28',
    ]);
  });

  test('every 2 weeks, cannot put one weekday in the week that it skips', () => {
    const fortnightly = Timetable.of(on([1, 3], 'biweekly', { count: 4 }));
    expect(fortnightly.prompt('01-13', at('01-19')).message).toMatch('skips that week');
    expect(fortnightly.edit('01-13', at('01-17'), 'all').lines()).toEqual([
      '01-11',
      '01-17',
      '01-25',
      '01-31',
    ]);
  });

  test('every 2 weeks, stays in its weeks when its days change', () => {
    const fortnightly = Timetable.of(on([1, 5], 'biweekly', { count: 4 }));
    const recurrence = on([1, 2], 'biweekly', { count: 4 });
    expect(fortnightly.edit('01-15', { recurrence }, 'all').lines()).toEqual([
      '01-11',
      '01-12',
      '01-25',
      '01-26',
    ]);
  });
});

describe('a series that goes by dates', () => {
  test('moves from the 31st to the 28th, and gains the months that it skipped', () => {
    const moved = (ending) =>
      Timetable.of(repeat('monthly', ending), '01-31').edit('03-31', at('03-28'), 'all').lines();
    expect(moved({ until: '2027-04-30' })).toEqual(['01-28', '02-28', '03-28', '04-28']);
    expect(moved({ count: 4 })).toEqual(['01-28', '02-28', '03-28', '04-28']);
    expect(moved({ count: 2 })).toEqual(['01-28', '02-28', '03-28']);
  });

  test('moves from the 31st to the 30th, which loses no month, but not back or into another month', () => {
    const rent = Timetable.of(repeat('monthly', { count: 2 }), '01-31');
    const moved = rent.edit('01-31', at('01-30'), 'all');
    expect(moved.lines()).toEqual(['01-30', '03-30']);
    expect(moved.prompt('01-30', at('01-31')).message).toMatch('Not every month');
    expect(rent.prompt('03-31', at('04-30')).message).toMatch('Not every month');
  });

  test('moves off 29 February, and then comes every year', () => {
    const leap = Timetable.of(repeat('yearly', { count: 3 }), '2028-02-29');
    expect(leap.edit('2028-02-29', at('2028-03-01'), 'all').lines()).toEqual([
      '2028-03-01',
      '2029-03-01',
      '2030-03-01',
    ]);
  });

  test('gives a new date of the year to parts that had different ones', () => {
    const split = Timetable.of(repeat('yearly', { count: 3 })).edit(
      '2028-01-11',
      at('2028-03-05'),
      'following',
    );
    expect(split.edit('01-11', at('02-02'), 'all').lines()).toEqual([
      '02-02',
      '2028-02-02',
      '2029-02-02',
    ]);
  });
});

describe('a change of repeat', () => {
  test('from a Saturday shows an edited day once', () => {
    const runs = Timetable.of(repeat('daily', { until: '2027-01-12' }), '01-08');
    const recurrence = repeat('weekdays', { until: '2027-01-12' });
    expect(
      runs.edit('01-11', { title: 'Race' }, 'this').edit('01-09', { recurrence }, 'all').lines(),
    ).toEqual(['01-08', '01-11 Race', '01-12']);
  });

  test('does not double a day that an earlier part still has', () => {
    const moved = Timetable.of(repeat('daily', { count: 6 })).edit(
      '01-14',
      { location: 'B2' },
      'following',
    );
    const recurrence = repeat('weekdays', { count: 6 });
    expect(moved.edit('01-14', { ...at('01-08'), recurrence }, 'following').lines()).toEqual([
      '01-08 B2',
      '01-11',
      '01-12',
      '01-13',
      '01-14 B2',
      '01-15 B2',
    ]);
  });
});

test('lowering a count of 10 to 9 on the fifth leaves 9, in any part and any scope', () => {
  const term = Timetable.of(repeat('weekly', { count: 10 })).edit(
    '01-25',
    { location: 'B2' },
    'following',
  );
  for (const date of ['01-11', '02-08']) {
    for (const scope of ['following', 'all']) {
      const changed = term.edit(date, { recurrence: repeat('weekly', { count: 9 }) }, scope);
      expect(changed.lines()).toEqual(term.lines().slice(0, 9));
      expect(changed.plan.events).toHaveLength(2);
    }
  }
});
