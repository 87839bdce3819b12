import type { Context, OccurrenceRef, Plan } from '../plan';
import { inZone } from '../records/records';
import { occurrenceKey } from '../repeat/occurrences';
import { type Span, toTimes } from '../time/days';
import { editAlone } from './editAlone';
import { applyChanges } from './series';

/** An occurrence and the times that it is to have. */
export interface Move {
  occurrence: OccurrenceRef;
  to: Span;
}

/** Each move changes its own occurrence only. Of two for one occurrence, the later holds. */
export function applyMoves(given: Plan, moves: readonly Move[], context: Context): Plan {
  const plan = inZone(given, context.timeZone);
  const latest = new Map(moves.map((move) => [occurrenceKey(move.occurrence), move]));
  return applyChanges(
    plan,
    [...latest.values()].map(({ occurrence, to }) =>
      editAlone(plan, occurrence, toTimes(to), context),
    ),
  );
}
