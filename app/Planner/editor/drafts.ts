import { categoryOf, isSameColor } from '../categories';
import { locate } from '../edit/series';
import { remainingRepeat, wholeRepeatOf } from '../edit/wholeSeries';
import {
  type Category,
  draftSchema,
  type EventDraft,
  type Occurrence,
  type OccurrenceRef,
  type Plan,
  type Recurrence,
  type Reminder,
} from '../plan';
import { differences } from '../repeat/exceptions';
import { firstDayOf, isSameRecurrence } from '../repeat/ruleDays';
import { addDays, type Span, toDay, toDayId, toTimes, type WallClock } from '../time/days';
import { type DraftProblems, draftProblems } from '../validation';

/** The occurrence that a draft edits, and when its series starts. */
export interface EditTarget {
  occurrence: Occurrence;
  seriesStartAt: WallClock;
}

/** A new event starts in the category of the last one that the user added, or else in the first. */
export function blankDraft(plan: Plan, span: Span, reminder: Reminder | null): EventDraft {
  const lastAdded = plan.events.findLast(({ icsUid }) => icsUid === null);
  const likelyId = lastAdded ? lastAdded.categoryId : (plan.categories[0]?.id ?? null);
  const { id: categoryId, color } = categoryOf(plan.categories, likelyId);
  const texts = { title: '', location: '', notes: '' };
  return { ...texts, ...toTimes(span), categoryId, color, recurrence: null, reminder };
}

export const draftOf = (occurrence: Occurrence): EventDraft => draftSchema.parse(occurrence);

/** The draft's repeat, with an "until" that it has passed brought up to its first day. */
export function repeatReachingStart({ startAt, recurrence }: EventDraft): Recurrence | null {
  if (recurrence?.endType !== 'until' || recurrence.until === null) return recurrence;
  const firstDay = firstDayOf(toDay(startAt), recurrence);
  return { ...recurrence, until: toDayId(Math.max(toDay(recurrence.until), firstDay)) };
}

/** A copy that starts at this occurrence and ends when its series does. */
export function duplicateOf(plan: Plan, ref: OccurrenceRef): EventDraft {
  const { occurrence } = locate(plan, ref);
  const whole = wholeRepeatOf(plan, ref);
  const recurrence = whole && remainingRepeat(whole);
  const copy = { ...draftOf(occurrence), recurrence };
  return { ...copy, recurrence: repeatReachingStart(copy) };
}

/** A draft that wore its category's colour takes the new category's; a colour of its own stays. */
export function withCategory(
  { categoryId, color }: EventDraft,
  categories: Category[],
  newId: string | null,
): Pick<EventDraft, 'categoryId' | 'color'> {
  const hasOwnColor = !isSameColor(color, categoryOf(categories, categoryId).color);
  return { categoryId: newId, color: hasOwnColor ? color : categoryOf(categories, newId).color };
}

const SUGGESTED_COUNT = 10;
const SUGGESTED_DAYS = 28;

/** The repeat with another kind of ending, filled in with a value to adjust. */
export const withEnding = (
  { freq }: Recurrence,
  endType: Recurrence['endType'],
  startAt: WallClock,
): Recurrence => ({
  freq,
  endType,
  until: endType === 'until' ? addDays(startAt, SUGGESTED_DAYS) : null,
  count: endType === 'count' ? SUGGESTED_COUNT : null,
});

/** Only what the user changed, so that a save leaves the rest as the plan has it by then. */
export const changesBetween = (before: EventDraft, after: EventDraft): Partial<EventDraft> => ({
  ...differences(before, after),
  ...(!isSameRecurrence(before.recurrence, after.recurrence) && { recurrence: after.recurrence }),
});

/** Whether the draft's repeat starts from the draft's own day, rather than carrying on a series. */
export function startsRepeatAnew(draft: EventDraft, target: EditTarget | null): boolean {
  if (!target?.occurrence.recurrence) return true;
  const { recurrence, startAt } = target.occurrence;
  if (isSameRecurrence(recurrence, draft.recurrence)) return false;
  return recurrence.freq !== draft.recurrence?.freq || toDay(startAt) !== toDay(draft.startAt);
}

/** A series that carries on has its ending checked against its own first day. */
export function editorProblems(draft: EventDraft, target: EditTarget | null): DraftProblems {
  const problems = draftProblems(draft);
  if (!target || startsRepeatAnew(draft, target)) return problems;
  return { ...problems, until: draftProblems({ ...draft, startAt: target.seriesStartAt }).until };
}
