import { draftSchema, type EventDraft, LIMITS, type Recurrence, type Reminder } from './plan';
import { firstDayOf } from './repeat/ruleDays';
import { type Day, durationOf, MINUTES_PER_DAY, toDay, toSpan } from './time/days';

type DraftField = 'title' | 'endAt' | 'location' | 'notes' | 'until' | 'count' | 'reminder';
export type DraftProblems = Partial<Record<DraftField, string>>;

function lengthProblem(name: string, text: string, limit: number): string | undefined {
  // By code point, so that an emoji is not counted twice.
  if (text.length <= limit || [...text].length <= limit) return undefined;
  return `Keep the ${name} to ${limit.toLocaleString('en')} characters or fewer.`;
}

function endProblem(draft: EventDraft): string | undefined {
  const duration = durationOf(toSpan(draft));
  if (duration <= 0) return 'The end must be after the start.';
  return duration > MINUTES_PER_DAY ? 'An event can last 24 hours at most.' : undefined;
}

export const ENDS_TOO_EARLY = 'The repeat cannot end before it begins.';

export function missingEndingProblems({ endType, until, count }: Recurrence): DraftProblems {
  if (endType === 'count' && !((count ?? 0) >= 1)) return { count: 'Repeat at least once.' };
  return endType === 'until' && until === null ? { until: 'Choose the last day.' } : {};
}

function endingProblems(recurrence: Recurrence | null, startDay: Day): DraftProblems {
  if (!recurrence) return {};
  const { endType, until } = recurrence;
  return endType === 'until' && until !== null && toDay(until) < firstDayOf(startDay, recurrence)
    ? { until: ENDS_TOO_EARLY }
    : missingEndingProblems(recurrence);
}

export function reminderProblem(reminder: Reminder | null): string | undefined {
  const minutes = reminder?.offsetMinutes ?? 0;
  return Number.isInteger(minutes) && minutes >= 0 && minutes <= LIMITS.reminderMinutes
    ? undefined
    : `Choose from 0 to ${LIMITS.reminderMinutes} minutes.`;
}

/** What stops a draft from being saved, by field. Empty when nothing does. */
export function draftProblems(draft: EventDraft): DraftProblems {
  const problems: DraftProblems = {
    title:
      draft.title.trim() === ''
        ? 'Give the event a title.'
        : lengthProblem('title', draft.title, LIMITS.titleLength),
    endAt: endProblem(draft),
    location: lengthProblem('location', draft.location, LIMITS.locationLength),
    notes: lengthProblem('notes', draft.notes, LIMITS.notesLength),
    reminder: reminderProblem(draft.reminder),
    ...endingProblems(draft.recurrence, toDay(draft.startAt)),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

/** Only a draft's own fields. Throws its first problem, so that nothing unreadable is stored. */
export function checkedDraft(draft: EventDraft): EventDraft {
  const parsed = draftSchema.safeParse(draft);
  if (!parsed.success) {
    throw new Error(`The event's ${parsed.error.issues[0]?.path.join(' ')} is not valid.`);
  }
  const [problem] = Object.values(draftProblems(parsed.data));
  if (problem) throw new Error(problem);
  return parsed.data;
}

/** A repeat for a series that is under way, so that its last day is judged by what it leaves. */
export function checkedRecurrence(recurrence: Recurrence): Recurrence {
  const parsed = draftSchema.shape.recurrence.unwrap().safeParse(recurrence);
  if (!parsed.success) throw new Error("The event's repeat is not valid.");
  const [problem] = Object.values(missingEndingProblems(parsed.data));
  if (problem) throw new Error(problem);
  return parsed.data;
}
