import type { Plan } from '../plan';
import { occurrencesBetween } from '../repeat/occurrences';
import { type Day, daySpan, overlaps, toDayId } from '../time/days';
import { overlapNotes } from './overlapNote';
import type { CardRow } from './upcomingRows';
import { rowKeyOf } from './upcomingWeek';

/** One day's occurrences as cards with no countdown. An overnight one's note sees both of its days. */
export const dayRows = (plan: Plan, day: Day): CardRow[] =>
  [...overlapNotes(occurrencesBetween(plan, toDayId(day - 1), toDayId(day + 2)))]
    .filter(([occurrence]) => overlaps(occurrence, daySpan(day)))
    .map(([occurrence, note]) => ({
      kind: 'card',
      key: rowKeyOf(occurrence),
      occurrence,
      status: '',
      progress: null,
      role: 'later',
      note,
    }));
