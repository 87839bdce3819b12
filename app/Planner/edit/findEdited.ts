import {
  type EventDraft,
  type Occurrence,
  type OccurrenceRef,
  type Plan,
  seriesIdOf,
} from '../plan';
import { eventById, eventsOfSeries } from '../records/records';
import { differences } from '../repeat/exceptions';
import { findOccurrence, occurrencesOnDay } from '../repeat/occurrences';
import { toDay } from '../time/days';
import { onFirstDay } from './events';

/**
 * The occurrence that an edit turned `ref` into: a split or a change of date gives it another ref.
 * Null if the edit ended its series before it.
 */
export function findEdited(
  before: Plan,
  after: Plan,
  ref: OccurrenceRef,
  changes: Partial<EventDraft>,
): Occurrence | null {
  const event = eventById(before, ref.eventId);
  const original = findOccurrence(before, ref);
  if (!event || !original) return null;
  const ids = new Set([event, ...eventsOfSeries(after, seriesIdOf(event))].map(({ id }) => id));

  const edited = { ...original, ...changes };
  for (const wanted of [edited, onFirstDay(edited)]) {
    const isWanted = (candidate: Occurrence | null): boolean =>
      candidate !== null &&
      ids.has(candidate.eventId) &&
      Object.keys(differences(wanted, candidate)).length === 0;
    const same = findOccurrence(after, ref);
    const found = isWanted(same)
      ? same
      : occurrencesOnDay(after, toDay(wanted.startAt)).find(isWanted);
    if (found) return found;
  }
  return null;
}
