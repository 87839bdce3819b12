import type { Context, Occurrence, OccurrenceRef, Plan } from '../plan';
import { occurrenceKey, occurrencesBetween } from '../repeat/occurrences';
import {
  dayOf,
  isAllDay,
  MINUTES_PER_DAY,
  shiftSpan,
  type Span,
  toDayId,
  toTimes,
} from '../time/days';
import { editOccurrence } from './edits';

export const DELAY_MINUTES = 15;

export type Delay = 'postpone' | 'extend';

/** An occurrence and the times that it is to have. */
export interface Move {
  occurrence: OccurrenceRef;
  to: Span;
}

export const delayedSpan = (span: Span, delay: Delay): Span => ({
  startMinute: span.startMinute + (delay === 'postpone' ? DELAY_MINUTES : 0),
  endMinute: span.endMinute + DELAY_MINUTES,
});

/** Each move changes its own occurrence only. */
export const applyMoves = (plan: Plan, moves: readonly Move[], context: Context): Plan =>
  moves.reduce(
    (moved, { occurrence, to }) => editOccurrence(moved, occurrence, toTimes(to), 'this', context),
    plan,
  );

/**
 * The least moves that clear the way for an event that runs on through `overrun`. Every gap takes
 * up some of the delay. Events that overlapped by choice do not push one another. A plan with no
 * gap at all would be pushed for ever, so the push reaches one day ahead.
 */
export function pushesAfter(
  plan: Plan,
  late: OccurrenceRef,
  overrun: Span,
): (Move & { occurrence: Occurrence })[] {
  const day = dayOf(overrun.startMinute);
  const reach = overrun.startMinute + MINUTES_PER_DAY;
  const overruns = [overrun];
  const pushes: (Move & { occurrence: Occurrence })[] = [];

  for (const occurrence of occurrencesBetween(plan, toDayId(day), toDayId(day + 2))) {
    const { startMinute, endMinute } = occurrence;
    if (startMinute >= reach) break;
    if (isAllDay(occurrence) || occurrenceKey(occurrence) === occurrenceKey(late)) continue;
    const freeFrom = overruns.reduce(
      (latest, span) =>
        span.startMinute <= startMinute ? Math.max(latest, span.endMinute) : latest,
      startMinute,
    );
    if (freeFrom === startMinute) continue;
    const to = shiftSpan(occurrence, freeFrom - startMinute);
    pushes.push({ occurrence, to });
    overruns.push({ startMinute: endMinute, endMinute: to.endMinute });
  }
  return pushes;
}
