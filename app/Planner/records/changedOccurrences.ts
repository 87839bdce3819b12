import type { Occurrence, Plan, PlannerEvent, SeriesException } from '../plan';
import { occurrencesBetween } from '../repeat/occurrences';
import { nextRuleDay } from '../repeat/ruleDays';
import { type Day, dayOf, daySpan, overlaps, toDay, toDayId } from '../time/days';
import { recordsChanged } from './splices';

/** A change to more events than this, such as an import, has no day of its own. */
const MOST_EVENTS = 100;
/** Of the days that the changed records name, this many of the nearest are compared. */
const MOST_DAYS = 4;

export interface OccurrenceChanges {
  /** Occurrences that are new or look different, the nearest first. */
  arrived: Occurrence[];
  /** Those that have gone, or how they looked before, the nearest first. */
  left: Occurrence[];
}

/** Without its id, which a split changes. */
const lookOf = (one: Occurrence): string =>
  JSON.stringify([
    one.title,
    one.startAt,
    one.endAt,
    one.color,
    one.categoryId,
    one.location,
    one.notes,
    one.reminder,
  ]);

function daysNamedBy(events: PlannerEvent[], exceptions: SeriesException[], near: Day): Day[] {
  // Two versions of a series may first differ just after the end of one.
  const pastEndings = events.flatMap(({ recurrence }) =>
    recurrence?.until ? [toDay(recurrence.until) + 1] : [],
  );
  return [
    ...events.flatMap((event) =>
      [near, ...pastEndings].map((day) => nextRuleDay(event, day) ?? toDay(event.startAt)),
    ),
    ...exceptions.flatMap(({ originalStart, override }) =>
      [originalStart, override?.startAt ?? originalStart].map(toDay),
    ),
  ];
}

/** What looks different between two plans, on the day `near` and the nearest days that changed. */
export function changedOccurrences(before: Plan, after: Plan, near: Day): OccurrenceChanges {
  const events = recordsChanged(before.events, after.events);
  const exceptions = recordsChanged(before.exceptions, after.exceptions);
  const changedEvents = [...events.removed, ...events.added];
  if (before.categories !== after.categories || changedEvents.length > MOST_EVENTS) {
    return { arrived: [], left: [] };
  }
  const named = daysNamedBy(changedEvents, [...exceptions.removed, ...exceptions.added], near);
  const days = [...new Set([near, ...named])]
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near))
    .slice(0, 1 + MOST_DAYS);

  // A day on either side, since an event in another zone may show on one of those.
  const byLook = (plan: Plan): Map<string, Occurrence> =>
    new Map(
      days
        .flatMap((day) => occurrencesBetween(plan, toDayId(day - 1), toDayId(day + 2)))
        .map((occurrence) => [lookOf(occurrence), occurrence]),
    );
  const distance = (occurrence: Occurrence): number =>
    overlaps(occurrence, daySpan(near)) ? 0 : Math.abs(dayOf(occurrence.startMinute) - near);
  const onlyIn = (own: Map<string, Occurrence>, other: Map<string, Occurrence>): Occurrence[] =>
    [...own]
      .flatMap(([look, occurrence]) => (other.has(look) ? [] : [occurrence]))
      .sort((a, b) => distance(a) - distance(b) || a.startMinute - b.startMinute);
  const [was, is] = [byLook(before), byLook(after)];
  return { arrived: onlyIn(is, was), left: onlyIn(was, is) };
}
