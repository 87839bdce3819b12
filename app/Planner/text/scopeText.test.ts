import { inCategory, repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

const term = Timetable.of(repeat('weekly', { count: 10 }));
const endless = Timetable.of(repeat('weekly'));
const late = (date) => at(date, '11:00', '12:00');
const SHARED = 'The repeat belongs to the series, so it cannot change for one event alone.';

test('a new time says how many change, and how many keep their own', () => {
  const changed = term.delete('02-08', 'this').edit('01-18', at('01-18', '14:00', '15:00'), 'this');
  expect(changed.prompt('01-25', late('01-25'))).toEqual({
    title: 'Move “Maths” to 11:00–12:00',
    this: 'Mon 25 Jan',
    following: '7 events, to Mon 15 Mar',
    all: '8 events. 1 keeps its own time.',
  });
});

test.each([
  [at('01-26'), 'Move “Maths” to Tue 26 Jan'],
  [late('01-26'), 'Move “Maths” to Tue 26 Jan, 11:00–12:00'],
  [at('01-25', '09:00', '10:30'), 'Change “Maths” to 09:00–10:30'],
  [at('01-25', '08:00', '10:00'), 'Change “Maths” to 08:00–10:00'],
  [{ location: 'B2' }, 'Change “Maths”'],
  [{ recurrence: repeat('daily') }, 'Change how “Maths” repeats'],
  [{ recurrence: null }, 'Stop repeating “Maths”'],
])('%j is titled %s', (changes, title) => {
  expect(term.prompt('01-25', changes).title).toBe(title);
});

test('times that differ from the open event’s are named', () => {
  const changed = term.edit('01-25', at('01-25', '11:00', '12:00'), 'this');
  expect(changed.prompt('01-25', at('01-25', '11:00', '12:30')).all).toBe(
    '10 events. Others become 09:00–10:30.',
  );
});

test('each value that some events keep as their own is named', () => {
  const own = {
    title: 'Test',
    ...inCategory('health'),
    location: 'Hall',
    notes: 'Pen',
    reminder: { offsetMinutes: 5, delivery: 'notification' },
  };
  const changed = term.edit('01-18', own, 'this').edit('02-01', { location: 'Lab' }, 'this');
  const changes = {
    title: 'Algebra',
    ...inCategory('study'),
    location: 'B2',
    notes: 'Book',
    reminder: { offsetMinutes: 10, delivery: 'notification' },
  };
  expect(changed.prompt('01-11', changes).all).toBe(
    '9 events. 1 keeps its own title. 1 keeps its own category. 1 keeps its own colour. ' +
      '2 keep their own location. 1 keeps its own notes. 1 keeps its own reminder.',
  );
});

test.each([
  ['daily', '01-13', 'Each moves 2 days later'],
  ['daily', '01-10', 'Each moves 1 day earlier'],
  ['weekly', '01-14', 'Mondays become Thursdays'],
  ['weekly', '01-18', 'Each moves 7 days later'],
  ['biweekly', '01-19', 'Mondays become Tuesdays, 8 days later'],
  ['monthly', '01-20', 'Now every month on the 20th'],
  ['monthly', '02-08', 'Now every month on the 8th, about 28 days later'],
  ['yearly', '01-12', 'Now every year on 12 January'],
])('a %s series moved from 11 January to %s: %s', (freq, date, words) => {
  expect(Timetable.of(repeat(freq)).prompt('01-11', at(date)).all).toBe(`Every event. ${words}.`);
});

test('a moved weekday among several is the only one that is said to change', () => {
  const classes = Timetable.of({ ...repeat('weekly'), days: [1, 3, 5] });
  expect(classes.prompt('01-20', at('01-21'))).toMatchObject({
    following: 'Every Wednesday’s event from Wed 20 Jan. Wednesdays become Thursdays.',
    all: 'Every Wednesday’s event. Wednesdays become Thursdays.',
  });
  expect(classes.prompt('01-20', late('01-21')).all).toMatch(/^Every event\./);
  expect(classes.prompt('01-20', at('01-22'))).toEqual({
    title: 'Move “Maths” to Fri 22 Jan',
    message: 'The series already falls on that day of the week, so only this event can change day.',
    this: 'Wed 20 Jan',
  });
});

test('a repeat that stops says what is removed, and what is left', () => {
  expect(
    term.edit('02-01', { title: 'Test' }, 'this').prompt('01-25', { recurrence: null }),
  ).toEqual({
    title: 'Stop repeating “Maths”',
    message: SHARED,
    following: 'This event stays. 6 are removed. 1 is left as a single event.',
    all: 'This event stays. 8 are removed. 1 is left as a single event.',
  });
});

test('a new repeat removes nothing whose day it has, whichever part then holds it', () => {
  const split = Timetable.of(repeat('daily', { count: 4 })).edit(
    '01-13',
    { location: 'B2' },
    'following',
  );
  const overlapping = split.edit('01-13', at('01-12'), 'following');
  expect(overlapping.lines()).toEqual(['01-11', '01-12', '01-12 B2', '01-13 B2']);
  const recurrence = repeat('weekdays', { count: 4 });
  expect(overlapping.prompt('01-11', { recurrence }).all).toBe('4 events. 1 is removed.');
  const cancelled = overlapping.delete('01-12', 'this');
  expect(cancelled.edit('01-11', { recurrence }, 'all').lines()).toContain('01-12 B2');
});

test('an edited event that the edit makes like the rest is counted as removed', () => {
  const changed = term.edit('02-01', { title: 'Test' }, 'this');
  expect(changed.prompt('01-25', { title: 'Test', recurrence: null }).all).toBe(
    'This event stays. 9 are removed.',
  );
});

test('the open event is counted when it moves earlier as the ending changes', () => {
  const recurrence = repeat('weekly', { count: 4 });
  const words = '2 events, to Mon 1 Feb. 6 are removed.';
  expect(term.prompt('01-25', { ...at('01-25', '08:00', '09:00'), recurrence }).following).toBe(
    words,
  );
  const moved = term.edit('01-25', at('01-26'), 'this');
  expect(moved.prompt('01-26', { ...at('01-25'), recurrence }).following).toBe(words);
});

test('a count that ends before the open event says so', () => {
  expect(term.prompt('02-08', { recurrence: repeat('weekly', { count: 2 }) })).toMatchObject({
    following: 'The series ends before this event. 8 are removed.',
    all: '2 events. 8 are removed.',
  });
});

describe('an endless series', () => {
  test('is spoken of from a date, however old it is', () => {
    const old = Timetable.of(repeat('daily'), '1990-01-01');
    const words = { following: 'Every event from Mon 25 Jan', all: 'Every event' };
    expect(old.prompt('01-25', late('01-25'))).toMatchObject(words);
    expect(old.prompt('01-25')).toMatchObject(words);
    const counted = Timetable.of(repeat('daily', { count: 1e9 }));
    expect(counted.prompt('01-25', late('01-25'))).toMatchObject(words);
  });

  test('says that the later ones go when it is given an end', () => {
    expect(endless.prompt('01-25', { recurrence: null })).toMatchObject({
      following: 'This event stays. All later ones are removed.',
      all: 'This event stays. 2 are removed, and all later ones.',
    });
    const recurrence = repeat('weekly', { until: '2027-02-08' });
    expect(endless.prompt('01-25', { recurrence }).all).toBe(
      '5 events. All later ones are removed.',
    );
  });

  test('counts those that go up to its new end', () => {
    const recurrence = repeat('biweekly', { until: '2027-03-08' });
    expect(endless.prompt('01-11', { recurrence }).all).toBe(
      '5 events. 4 are removed, and all later ones.',
    );
  });

  test('counts the open event among those that go', () => {
    const recurrence = { ...repeat('weekly'), days: [2] };
    expect(endless.prompt('01-25', { recurrence }).following).toBe(
      'Every event from Mon 25 Jan. 1 is removed, and later ones on other days.',
    );
  });

  test('says which go under a new repeat', () => {
    expect(endless.prompt('01-25', { recurrence: repeat('biweekly') })).toMatchObject({
      following: 'Every event from Mon 25 Jan. Later ones on other days are removed.',
      all: 'Every event. 1 is removed, and later ones on other days.',
    });
    expect(endless.prompt('01-25', { recurrence: repeat('daily') }).all).toBe('Every event');
  });
});
