import { aContext, anEvent, aPlan, repeat } from '../../../test/plans';
import { EVENT_COLORS, STARTING_CATEGORIES } from '../categories';
import { editOccurrence } from '../edit/edits';
import { findOccurrence } from '../repeat/occurrences';
import {
  blankDraft,
  changesBetween,
  draftOf,
  duplicateOf,
  editorProblems,
  withCategory,
} from './drafts';

const START = '2027-01-04T09:00';
const series = (recurrence) => aPlan([anEvent('Class', START, '10:00', { recurrence })]);
const on = (date) => ({ eventId: 'Class', originalStart: `${date}T09:00` });
const timesOn = (date) => ({ startAt: `${date}T09:00`, endAt: `${date}T10:00` });

test('a new event starts in the category of the last one added by hand, or else in the first', () => {
  const startsIn = (...events) =>
    blankDraft(aPlan(events), { startMinute: 0, endMinute: 30 }, null);
  const added = anEvent('Run', START, '10:00', { categoryId: 'health', color: '#123456' });
  const imported = anEvent('Talk', START, '10:00', { categoryId: null, icsUid: 'talk' });
  expect(startsIn()).toMatchObject({ categoryId: 'work', color: EVENT_COLORS.Indigo });
  expect(startsIn(added, imported)).toMatchObject({
    categoryId: 'health',
    color: EVENT_COLORS.Green,
  });
});

describe('a duplicate', () => {
  test('of the third of five has the three that remain, and nothing that names the original', () => {
    expect(duplicateOf(series(repeat('weekly', { count: 5 })), on('2027-01-18'))).toEqual({
      title: 'Class',
      ...timesOn('2027-01-18'),
      categoryId: 'work',
      color: EVENT_COLORS.Indigo,
      location: '',
      notes: '',
      reminder: null,
      recurrence: repeat('weekly', { count: 3 }),
    });
  });

  test('of an occurrence that was moved past "until" can be saved as it is', () => {
    const plan = series(repeat('weekly', { until: '2027-01-11' }));
    const moved = editOccurrence(plan, on('2027-01-11'), timesOn('2027-01-13'), 'this', aContext());
    const copy = duplicateOf(moved, on('2027-01-11'));
    expect(copy.recurrence.until).toBe('2027-01-13');
    expect(editorProblems(copy, null)).toEqual({});
  });
});

describe("the repeat's ending", () => {
  const occurrence = findOccurrence(
    series(repeat('daily', { until: '2027-01-08' })),
    on('2027-01-07'),
  );
  const untilProblem = (changes, target = { occurrence, seriesStartAt: START }) =>
    editorProblems({ ...draftOf(occurrence), ...changes }, target).until;

  test('lets one occurrence move past it', () => {
    expect(untilProblem(timesOn('2027-02-01'))).toBeUndefined();
  });

  test('may cut a series short of the edited occurrence, but not of its first', () => {
    expect(untilProblem({ recurrence: repeat('daily', { until: '2027-01-04' }) })).toBeUndefined();
    expect(untilProblem({ recurrence: repeat('daily', { until: '2027-01-03' }) })).toMatch(
      /cannot end/,
    );
  });

  test('may not lie before a new event or a new kind of repeat', () => {
    expect(untilProblem(timesOn('2027-02-01'), null)).toMatch(/cannot end/);
    expect(untilProblem({ recurrence: repeat('weekly', { until: '2027-01-06' }) })).toMatch(
      /cannot end/,
    );
  });
});

test("a draft follows its category's colour unless it has its own", () => {
  const draft = anEvent('Run', START, '10:00');
  expect(withCategory(draft, STARTING_CATEGORIES, 'health').color).toBe(EVENT_COLORS.Green);
  expect(withCategory({ ...draft, color: '#123456' }, STARTING_CATEGORIES, 'health')).toEqual({
    categoryId: 'health',
    color: '#123456',
  });
});

test('the changes hold only what differs, a removed repeat included', () => {
  const draft = anEvent('Run', START, '10:00', { recurrence: repeat('daily') });
  expect(changesBetween(draft, { ...draft, notes: 'Hills' })).toEqual({ notes: 'Hills' });
  expect(changesBetween(draft, { ...draft, recurrence: null })).toEqual({ recurrence: null });
});
