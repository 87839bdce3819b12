import { isClash, overlapNote } from '../lists/overlapNote';
import type { Occurrence, OccurrenceRef, Plan } from '../plan';
import { isSameOccurrence, occurrencesBetween } from '../repeat/occurrences';
import { formatDuration } from '../text/format';
import {
  dayOf,
  daySpan,
  durationOf,
  isAllDay,
  type Minute,
  minuteOfDay,
  overlaps,
  type Span,
  toDayId,
  toMinute,
} from '../time/days';
import { withStartTime } from './draftTimes';
import type { Habit } from './habits';
import { clearOf, countsAsTaken } from './newSlot';

/** What else has times of its own on the span's days, by start. */
export const othersAround = (plan: Plan, span: Span, own?: OccurrenceRef): Occurrence[] =>
  occurrencesBetween(
    plan,
    toDayId(dayOf(span.startMinute)),
    toDayId(dayOf(span.endMinute - 1) + 1),
  ).filter((other) => !isAllDay(other) && !(own && isSameOccurrence(other, own)));

const LONGEST_NAME = 22;

/** Short enough for both neighbours to fit in two lines. */
export function shortTitle(title: string): string {
  const letters = [...title.trim()];
  if (letters.length <= LONGEST_NAME) return letters.join('');
  return `${letters
    .slice(0, LONGEST_NAME - 1)
    .join('')
    .trimEnd()}…`;
}

const across = (gap: number, words: string): string =>
  gap > 0 ? `${formatDuration(gap)} ${words}` : words;

/** "Overlaps Lunch", or "After Client call, 1h before Gym". */
export function describeSurroundings(
  span: Span,
  others: Occurrence[],
): { text: string; isClash: boolean } {
  const note = overlapNote(
    span,
    others.map((other) => ({ ...other, title: shortTitle(other.title) })),
  );
  if (note?.isClash) return note;

  const [before] = others
    .filter(({ endMinute }) => endMinute <= span.startMinute)
    .sort((a, b) => b.endMinute - a.endMinute);
  const after = others.find(({ startMinute }) => startMinute >= span.endMinute);
  const [inside, ...more] = others.filter(
    (other) => overlaps(other, span) && durationOf(other) < durationOf(span),
  );
  const words = [
    note?.text,
    inside &&
      `around ${shortTitle(inside.title)}${more.length > 0 ? ` and ${more.length} more` : ''}`,
    before && across(span.startMinute - before.endMinute, `after ${shortTitle(before.title)}`),
    after && across(after.startMinute - span.endMinute, `before ${shortTitle(after.title)}`),
  ]
    .filter(Boolean)
    .join(', ');
  const text = words || 'Nothing else on this day';
  return { text: text.charAt(0).toUpperCase() + text.slice(1), isClash: false };
}

export interface BetterStart {
  /** The time at which the chosen title usually starts, or the first that ends a clash. */
  kind: 'usual' | 'free';
  startMinute: Minute;
}

/** Another start on the same day that is worth one tap. It is never in a clash or newly past. */
export function betterStart(
  span: Span,
  others: Occurrence[],
  habit: Habit | undefined,
  nowMinute: Minute,
): BetterStart | null {
  const isClear = (one: Span): boolean => !others.some((other) => isClash(other, one));
  if (habit) {
    const usual = withStartTime(span, minuteOfDay(toMinute(habit.startAt)));
    const isNewlyPast = usual.startMinute < Math.min(nowMinute, span.startMinute);
    if (usual.startMinute !== span.startMinute && !isNewlyPast && isClear(usual)) {
      return { kind: 'usual', startMinute: usual.startMinute };
    }
  }
  if (isClear(span)) return null;
  const free = clearOf(
    others.filter((other) => countsAsTaken(other) || isClash(other, span)),
    span,
  );
  const endsInTime = free.endMinute <= daySpan(dayOf(span.startMinute)).endMinute;
  return endsInTime && isClear(free) ? { kind: 'free', startMinute: free.startMinute } : null;
}
