import type { Occurrence } from '../plan';
import { overlapNotes } from './overlapNote';
import type { CardRow } from './upcomingRows';
import { rowKeyOf } from './upcomingWeek';

/** One day's occurrences (by start) as cards with no countdown. */
export const dayRows = (occurrences: readonly Occurrence[]): CardRow[] =>
  [...overlapNotes(occurrences)].map(([occurrence, note]) => ({
    kind: 'card',
    key: rowKeyOf(occurrence),
    occurrence,
    status: '',
    progress: null,
    role: 'later',
    note,
  }));
