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

  test('every 2 weeks, takes the open event’s date on becoming monthly', () => {
    const fortnightly = Timetable.of(on([1, 5], 'biweekly', { count: 4 }));
    const recurrence = on([1, 5], 'monthly', { count: 2 });
    expect(fortnightly.edit('01-15', { recurrence }, 'all').lines()).toEqual(['01-15', '02-15']);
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

describe('parts with different repeats', () => {
  /** Two events of the first repeat from Monday 11 January, then three of the second. */
  function mixed(first, second, date) {
    const series = Timetable.of(first);
    return series.edit(date, { recurrence: second }, 'following');
  }

  test('a new weekday moves no part that goes by dates or by working days', () => {
    const monthly = mixed(repeat('weekly'), repeat('monthly', { count: 4 }), '01-25');
    expect(monthly.edit('01-11', at('01-12'), 'all').lines()).toEqual([
      '01-12',
      '01-19',
      '01-25',
      '02-25',
    ]);
    const weekdays = mixed(repeat('weekly'), repeat('weekdays', { count: 4 }), '01-25');
    expect(weekdays.edit('01-11', at('01-16'), 'all').lines()).toEqual([
      '01-16',
      '01-23',
      '01-25',
      '01-26',
    ]);
  });

  test('a part on 29 February does not stand in the way of another’s move', () => {
    const series = Timetable.of(repeat('weekly'), '2028-02-22').edit(
      '2028-02-29',
      { recurrence: repeat('yearly', { count: 2 }) },
      'following',
    );
    expect(series.edit('2028-02-22', at('2028-02-23'), 'all').lines()).toEqual([
      '2028-02-23',
      '2028-02-29',
    ]);
  });
});

test('a yearly series can move to the 31st, and a monthly one on the 31st to another month’s 28th', () => {
  const yearly = Timetable.of(repeat('yearly', { count: 2 }));
  expect(yearly.edit('01-11', at('01-31'), 'all').lines()).toEqual(['01-31', '2028-01-31']);
  const monthly = Timetable.of(repeat('monthly', { count: 2 }), '01-31');
  expect(monthly.edit('01-31', at('02-28'), 'all').lines()).toEqual(['02-28', '03-28']);
});

test('a part that is already on the 30th lets an earlier one of the 31st join it', () => {
  const split = Timetable.of(repeat('monthly', { count: 3 }), '01-31').edit(
    '03-31',
    at('03-30'),
    'following',
  );
  expect(split.edit('01-31', at('01-30'), 'all').lines()).toEqual(['01-30', '03-30', '04-30']);
});

test.each([
  ['weekly', '01-27', '01-13', '01-29'],
  ['monthly', '03-20', '01-15', '03-20'],
  ['monthly', '03-20', '02-11', '04-20'],
])('a %s series until %s, moved to %s, ends on %s', (freq, until, date, moved) => {
  const series = Timetable.of(repeat(freq, { until: `2027-${until}` }));
  expect(series.edit('01-11', at(date), 'all').repeatOn(date).recurrence).toStrictEqual(
    repeat(freq, { until: `2027-${moved}` }),
  );
});

test('the last day stays when one of several weekdays moves, and a count stays a count', () => {
  const moved = (ending) =>
    Timetable.of(on([1, 3], 'weekly', ending))
      .edit('01-13', at('01-14'), 'all')
      .repeatOn('01-11').recurrence;
  expect(moved({ until: '2027-01-22' })).toEqual(on([1, 4], 'weekly', { until: '2027-01-22' }));
  expect(moved({ count: 4 })).toEqual(on([1, 4], 'weekly', { count: 4 }));
});

test('a new repeat stores chosen days only where it has some', () => {
  const series = Timetable.of(repeat('monthly'));
  const stored = (recurrence) =>
    series.edit('01-11', { recurrence }, 'all').plan.events[0].recurrence;
  expect(stored(on([1, 3], 'daily'))).toStrictEqual(repeat('daily'));
  expect(stored(on([], 'weekly'))).toStrictEqual(repeat('weekly'));
});

test('a new repeat with a new date lands on its day, even one that an earlier part has', () => {
  const series = Timetable.of(repeat('daily', { count: 6 }));
  const recurrence = repeat('weekly', { count: 5 });
  expect(
    series.edit('01-14', { ...at('01-12', '14:00', '15:00'), recurrence }, 'following').lines(),
  ).toEqual(['01-11', '01-12', '01-12 14:00-15:00', '01-13', '01-19 14:00-15:00']);
});

test('a count that runs out leaves the events that the edit spares', () => {
  const series = Timetable.of(repeat('daily', { count: 4 })).edit(
    '01-11',
    at('01-13', '14:00', '15:00'),
    'this',
  );
  const moved = series.edit('01-13', at('01-13', '08:00', '09:00'), 'this');
  const recurrence = repeat('weekdays', { count: 4 });
  expect(
    moved.edit('01-13', { ...at('01-04', '08:00', '09:00'), recurrence }, 'following').lines(),
  ).toEqual(['01-04 08:00-09:00', '01-05', '01-06', '01-12', '01-13 14:00-15:00 single']);
});

test('a lower count takes the last days of the series, wherever they are shown', () => {
  const moved = Timetable.of(repeat('daily', { count: 4 })).edit('01-13', at('01-10'), 'this');
  const changes = { location: 'B2', recurrence: repeat('daily', { count: 2 }) };
  expect(moved.edit('01-12', changes, 'following').lines()).toEqual([
    '01-10 single',
    '01-11',
    '01-12 B2',
  ]);
});
