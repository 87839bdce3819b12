import { categoryOf } from '../categories';
import {
  editedEndingProblems,
  remainingRepeat,
  type WholeRepeat,
  wholeRepeatOf,
} from '../edit/wholeSeries';
import type { EventDraft, Occurrence, Plan, Recurrence, Reminder } from '../plan';
import { differences } from '../repeat/exceptions';
import { isSameRecurrence } from '../repeat/ruleDays';
import { type Day, dayOf, type Span, toDay, toTimes } from '../time/days';
import { type DraftProblems, draftProblems } from '../validation';

/** The occurrence that a draft edits, and its series as the user sees it. */
export interface EditTarget {
  occurrence: Occurrence;
  whole: WholeRepeat | null;
}

/** A new event starts in the category of the last one that the user added, or else in the first. */
export function blankDraft(plan: Plan, span: Span, reminder: Reminder | null): EventDraft {
  const lastAdded = plan.events.findLast(({ icsUid }) => icsUid === null);
  const likelyId = lastAdded ? lastAdded.categoryId : (plan.categories[0]?.id ?? null);
  const { id: categoryId, color } = categoryOf(plan.categories, likelyId);
  const texts = { title: '', location: '', notes: '' };
  return { ...texts, ...toTimes(span), categoryId, color, recurrence: null, reminder };
}

export function draftOf(occurrence: Occurrence, recurrence: Recurrence | null): EventDraft {
  const { title, startAt, endAt, categoryId, color, location, notes, reminder } = occurrence;
  return { title, startAt, endAt, categoryId, color, location, notes, reminder, recurrence };
}

/** A copy that starts at this occurrence and ends when its series does. */
export function duplicateOf(plan: Plan, occurrence: Occurrence): EventDraft {
  const whole = wholeRepeatOf(plan, occurrence);
  return draftOf(occurrence, whole && remainingRepeat(whole));
}

/** Only what the user changed, so that a save leaves the rest as the plan has it by then. */
export const changesBetween = (before: EventDraft, after: EventDraft): Partial<EventDraft> => ({
  ...differences(before, after),
  ...(!isSameRecurrence(before.recurrence, after.recurrence) && { recurrence: after.recurrence }),
});

/** The day that the draft's repeat goes by: its own, or its usual one while a moved event stays put. */
export function patternDayOf({ startAt }: EventDraft, target: EditTarget | null): Day {
  const day = toDay(startAt);
  return target?.whole && day === dayOf(target.occurrence.startMinute)
    ? target.whole.usualDay
    : day;
}

/** A series that is under way has its ending checked against the open occurrence. */
export function editorProblems(draft: EventDraft, target: EditTarget | null): DraftProblems {
  if (!target?.whole) return draftProblems(draft);
  return {
    ...draftProblems({ ...draft, recurrence: null }),
    ...editedEndingProblems(target.whole, target.occurrence, draft),
  };
}
