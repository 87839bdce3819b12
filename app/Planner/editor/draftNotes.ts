import { onFirstDay } from '../edit/events';
import type { WholeRepeat } from '../edit/wholeSeries';
import type { EventDraft, Recurrence } from '../plan';
import { fireInstantOf } from '../reminders';
import { isSameRecurrence } from '../repeat/ruleDays';
import { type ClockFormat, formatTime, formatWeekday } from '../text/format';
import { describeLateStart, describeRepeat, describeWholeRepeat } from '../text/repeatText';
import { type Day, dayOf, type Minute, toDay, toDayId, toSpan } from '../time/days';
import { instantOf, wallMinuteAt } from '../time/zones';
import { reminderProblem } from '../validation';
import type { DraftState } from './draftState';

// What the user should know before saving.

/** An event that is still running, or that repeats, is most likely meant as it is. */
export function hasPassedToday(draft: EventDraft, nowMinute: Minute): boolean {
  const { startMinute, endMinute } = toSpan(draft);
  const isOver = startMinute < endMinute && endMinute <= nowMinute;
  return isOver && dayOf(startMinute) === dayOf(nowMinute) && !draft.recurrence;
}

/** Null unless the draft has a reminder that is too late to fire for it. */
export function describeMissedReminder(
  draft: EventDraft,
  { instantMs, timeZone }: { instantMs: number; timeZone: string },
  format: ClockFormat,
): string | null {
  const { reminder, recurrence } = draft;
  if (!reminder || reminderProblem(reminder)) return null;
  const { startMinute } = toSpan(onFirstDay(draft));
  const fireAtMs = fireInstantOf(instantOf(startMinute, timeZone), reminder);
  if (fireAtMs > instantMs) return null;
  const time = formatTime(wallMinuteAt(fireAtMs, timeZone), format);
  return `The reminder's time, ${time}, has already passed${recurrence ? ' for this one' : ''}.`;
}

/** Null for a copy that neither repeats nor has lost its repeat. */
export function describeCopy({ draft, copiedRepeat }: DraftState, today: Day): string | null {
  const { recurrence, startAt } = draft;
  if (recurrence) return `The copy repeats: ${describeRepeat(recurrence, startAt, today)}`;
  return (
    copiedRepeat &&
    `${formatWeekday(toDay(startAt))} is not one of the original's days, so the copy does not repeat.`
  );
}

/** The repeat in words. For a series that is under way, its ending is the whole series'. */
export function summariseRepeat(
  recurrence: Recurrence,
  patternDay: Day,
  whole: WholeRepeat | null,
  today: Day,
): { title: string; subtitle?: string } {
  if (!whole) {
    return {
      title: describeRepeat(recurrence, toDayId(patternDay), today),
      subtitle: describeLateStart(recurrence, toDayId(patternDay), today),
    };
  }
  // Where a changed series' count runs out depends on the scope, which is chosen on saving.
  const isKept = isSameRecurrence(whole.recurrence, recurrence) && patternDay === whole.usualDay;
  const lastDay = isKept ? whole.lastDay : Infinity;
  const title = describeWholeRepeat({ recurrence, usualDay: patternDay, lastDay }, today);
  if (recurrence.endType !== 'count' || recurrence.count === null) return { title };
  const number = whole.position + 1;
  return {
    title,
    subtitle:
      number <= recurrence.count
        ? `This is number ${number} of ${recurrence.count}.`
        : `This is number ${number}, so the series will end before it.`,
  };
}
