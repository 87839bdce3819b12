import type { Context, OccurrenceRef, Plan } from '../plan';
import { type Span, toTimes } from '../time/days';
import { editOccurrence } from './edits';

/** An occurrence and the times that it is to have. */
export interface Move {
  occurrence: OccurrenceRef;
  to: Span;
}

/** Each move changes its own occurrence only. */
export const applyMoves = (plan: Plan, moves: readonly Move[], context: Context): Plan =>
  moves.reduce(
    (moved, { occurrence, to }) => editOccurrence(moved, occurrence, toTimes(to), 'this', context),
    plan,
  );
