import { anEvent, aPlan, repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

const weekly = (ending) => repeat('weekly', ending);

describe('a series that was split in format 1', () => {
  // The later part has the first one's id as its UID, and what was left of the count.
  const part = (id, date, recurrence, more) => ({
    ...anEvent('Maths', `2027-${date}T09:00`, '10:00', { recurrence, ...more }),
    id,
  });
  const term = new Timetable(
    aPlan([
      part('first', '01-11', weekly({ until: '2027-01-24' })),
      part('second', '01-25', weekly({ count: 2 }), { icsUid: 'first', location: 'B2' }),
      part('left over', '01-13', null, { icsUid: 'first' }),
    ]),
  );

  test('takes a new time in every part, and spares an event that was left over', () => {
    expect(term.edit('02-01', at('02-01', '11:00', '12:00'), 'all').lines()).toEqual([
      '01-11 11:00-12:00',
      '01-13 single',
      '01-18 11:00-12:00',
      '01-25 11:00-12:00 B2',
      '02-01 11:00-12:00 B2',
    ]);
  });

  test('has one count, and is deleted as one', () => {
    expect(term.repeatOn('01-11').recurrence).toEqual(weekly({ count: 4 }));
    expect(term.delete('01-18', 'following').lines()).toEqual(['01-11', '01-13 single']);
    expect(term.delete('01-25', 'all').lines()).toEqual(['01-13 single']);
    expect(term.delete('01-13', 'all').lines()).toHaveLength(4);
  });

  test('is not rejoined by a left-over event that starts to repeat', () => {
    const changed = term.edit('01-13', { recurrence: weekly({ count: 2 }) }, 'this');
    expect(changed.delete('01-11', 'all').lines()).toEqual(['01-13', '01-20']);
  });
});

test('a split stores its lineage apart from the calendar UID', () => {
  const split = (more) =>
    Timetable.of(weekly({ count: 3 }), '01-11', more).edit('01-18', { location: 'B2' }, 'following')
      .plan.events[1];
  expect(split({})).toMatchObject({ seriesId: 'Maths', icsUid: null });
  expect(split({ icsUid: 'a@b' })).toMatchObject({ seriesId: 'a@b', icsUid: 'a@b' });
});

describe('the separate dates of an imported repeat', () => {
  const dateOf = (date, icsUid) => ({
    ...anEvent('Maths', `2027-${date}T09:00`, '10:00'),
    id: date,
    icsUid,
    source: { version: '1', instance: `2027-${date}T09:00` },
  });
  const dates = new Timetable(
    aPlan([...['01-12', '02-09', '03-09'].map((date) => dateOf(date, 'a')), dateOf('04-01', 'b')]),
  );
  const left = (...days) => days.map((day) => `${day} single`);

  test('are deleted together or alone', () => {
    expect(dates.prompt('02-09')).toEqual({
      title: 'Delete “Maths”?',
      this: 'Tue 9 Feb',
      following: '2 events, to Tue 9 Mar',
      all: '3 events',
    });
    expect(dates.delete('02-09', 'this').lines()).toEqual(left('01-12', '03-09', '04-01'));
    expect(dates.delete('02-09', 'this').plan.events).toHaveLength(3);
    expect(dates.delete('02-09', 'following').lines()).toEqual(left('01-12', '04-01'));
    expect(dates.delete('02-09', 'all').lines()).toEqual(left('04-01'));
    expect(dates.prompt('04-01')).toEqual({ title: 'Delete “Maths”?', this: 'Delete event' });
  });

  test('go by where they were moved to', () => {
    const moved = dates.edit('01-12', at('03-01'), 'this');
    expect(moved.delete('03-01', 'following').lines()).toEqual(left('02-09', '04-01'));
  });
});
