import type { EventDraft, Occurrence, OccurrenceRef, Plan } from '../plan';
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
  const original = findOccurrence(before, ref);
  if (!original) return null;
  const otherIds = new Set(before.events.map(({ id }) => id));
  otherIds.delete(ref.eventId);
  const parts = { ...after, events: after.events.filter(({ id }) => !otherIds.has(id)) };

  const edited = { ...original, ...changes };
  for (const wanted of [edited, onFirstDay(edited)]) {
    const found = [
      findOccurrence(parts, ref),
      ...occurrencesOnDay(parts, toDay(wanted.startAt)),
    ].find((candidate) => candidate && Object.keys(differences(wanted, candidate)).length === 0);
    if (found) return found;
  }
  return null;
}
