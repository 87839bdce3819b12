import { aContext, anEvent, aPlan, repeat } from '../../../test/plans';
import { EVENT_COLORS } from '../categories';
import { editOccurrence } from '../edit/edits';
import { wholeRepeatOf } from '../edit/wholeSeries';
import { findOccurrence } from '../repeat/occurrences';
import { toDay } from '../time/days';
import {
  blankDraft,
  changesBetween,
  draftOf,
  duplicateOf,
  editorProblems,
  patternDayOf,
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

test('a duplicate of the third of five has the three that remain, and nothing that names the original', () => {
  const plan = series(repeat('weekly', { count: 5 }));
  expect(duplicateOf(plan, findOccurrence(plan, on('2027-01-18')))).toEqual({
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

const targetIn = (plan, ref) => ({
  occurrence: findOccurrence(plan, ref),
  whole: wholeRepeatOf(plan, ref),
});

describe("the repeat's ending", () => {
  const edited = targetIn(series(repeat('daily', { until: '2027-01-08' })), on('2027-01-07'));
  const untilProblem = (changes, target = edited) =>
    editorProblems({ ...draftOf(edited.occurrence, edited.whole.recurrence), ...changes }, target)
      .until;

  test('lets one occurrence move past it', () => {
    expect(untilProblem(timesOn('2027-02-01'))).toBeUndefined();
  });

  test('may be the open occurrence, but not before it', () => {
    expect(untilProblem({ recurrence: repeat('daily', { until: '2027-01-07' }) })).toBeUndefined();
    expect(untilProblem({ recurrence: repeat('daily', { until: '2027-01-06' }) })).toMatch(
      /before this event/,
    );
  });

  test('may not lie before a new event', () => {
    expect(untilProblem(timesOn('2027-02-01'), null)).toMatch(/cannot end/);
  });
});

test("a moved occurrence's repeat goes by its usual day, until it is given another", () => {
  const plan = series(repeat('weekly'));
  const moved = editOccurrence(plan, on('2027-01-11'), timesOn('2027-01-13'), 'this', aContext());
  const target = targetIn(moved, on('2027-01-11'));
  expect(patternDayOf(timesOn('2027-01-13'), target)).toBe(toDay('2027-01-11'));
  expect(patternDayOf(timesOn('2027-01-14'), target)).toBe(toDay('2027-01-14'));
});

test('the changes hold only what differs, a removed repeat included', () => {
  const draft = anEvent('Run', START, '10:00', { recurrence: repeat('daily') });
  expect(changesBetween(draft, { ...draft, notes: 'Hills' })).toEqual({ notes: 'Hills' });
  expect(changesBetween(draft, { ...draft, recurrence: null })).toEqual({ recurrence: null });
});
