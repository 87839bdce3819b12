import type { Occurrence, Plan } from '../plan';
import { findOccurrence } from '../repeat/occurrences';
import {
  dayOf,
  isAllDay,
  type Minute,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  shiftSpan,
  type Span,
  toMinute,
  toWallClock,
} from '../time/days';

export const DELAY_MINUTES = 15;
/** Until this far in, an event may not really have begun. */
const LATE_START_MINUTES = 30;
/** An event on a later day can be started now once it is this near. */
const EARLY_START_MINUTES = 3 * MINUTES_PER_HOUR;

/** The changes of times that take one tap. */
const QUICK_MOVES = ['postpone', 'extend', 'startNow', 'endNow', 'tomorrow'] as const;
export type QuickMove = (typeof QUICK_MOVES)[number];

export const isQuickMove = (name: string): name is QuickMove =>
  QUICK_MOVES.some((move) => move === name);

/** Delays are the quick moves that people repeat while they run late. */
export const isDelay = (move: QuickMove): boolean => move === 'postpone' || move === 'extend';

export function spanAfter(move: QuickMove, span: Span, now: Minute): Span {
  const { startMinute, endMinute } = span;
  switch (move) {
    case 'postpone':
      return shiftSpan(span, DELAY_MINUTES);
    case 'extend':
      return { startMinute, endMinute: endMinute + DELAY_MINUTES };
    case 'startNow':
      return shiftSpan(span, now - startMinute);
    case 'endNow':
      return { startMinute, endMinute: now };
    case 'tomorrow':
      return shiftSpan(span, MINUTES_PER_DAY);
  }
}

/** The moves that suit the moment. */
export function quickMovesAt(span: Span, now: Minute): QuickMove[] {
  const isToday = dayOf(span.startMinute) === dayOf(now);
  if (isAllDay(span)) return isToday ? ['tomorrow'] : [];
  const elapsed = now - span.startMinute;
  const hasEnded = span.endMinute <= now;
  const canStartLater = !hasEnded && elapsed < LATE_START_MINUTES;
  const isNear = isToday || elapsed >= -EARLY_START_MINUTES;
  const suits: Record<QuickMove, boolean> = {
    postpone: canStartLater,
    extend: true,
    startNow: canStartLater && isNear && elapsed !== 0,
    endNow: !hasEnded && elapsed > 0,
    tomorrow: canStartLater && isToday,
  };
  return QUICK_MOVES.filter((move) => suits[move]);
}

/** Moving such an occurrence to tomorrow would only double its series there. */
export const repeatsNextDay = (
  plan: Plan,
  { eventId, originalStart, recurrence }: Occurrence,
): boolean =>
  recurrence !== null &&
  findOccurrence(plan, {
    eventId,
    originalStart: toWallClock(toMinute(originalStart) + MINUTES_PER_DAY),
  }) !== null;
