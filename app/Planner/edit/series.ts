import type {
  Occurrence,
  OccurrenceRef,
  Plan,
  PlannerEvent,
  Recurrence,
  Scope,
  SeriesException,
} from '../plan';
import { eventById, exceptionsOf, type Records, replaceRecords } from '../records/records';
import { ruleDayOf } from '../repeat/exceptions';
import { findOccurrence, occurrenceOn } from '../repeat/occurrences';
import { type Ending, endingOf, ruleDayFrom, ruleOf } from '../repeat/ruleDays';
import { type Day, toTimes } from '../time/days';

/** A stored event with its exceptions: what scoped edits take out of a plan and put back. */
export interface Part {
  event: PlannerEvent;
  exceptions: readonly SeriesException[];
}

export interface Series {
  event: PlannerEvent;
  exceptions: SeriesException[];
}

export type RepeatingEvent = PlannerEvent & { recurrence: Recurrence };

export interface Located {
  event: PlannerEvent;
  occurrence: Occurrence;
  ruleDay: Day;
}

export function checkScope(scope: Scope): void {
  if (!['this', 'following', 'all'].includes(scope)) throw new Error(`"${scope}" is not a scope.`);
}

/** Looks the occurrence up afresh, since the caller's copy may be older than the plan. */
export function locate(plan: Plan, ref: OccurrenceRef): Located {
  const event = eventById(plan, ref.eventId);
  const occurrence = findOccurrence(plan, ref);
  if (!event || !occurrence) throw new Error('This event no longer exists.');
  return { event, occurrence, ruleDay: ruleDayOf(occurrence) };
}

export const withExceptions = (plan: Plan, event: PlannerEvent): Part => ({
  event,
  exceptions: exceptionsOf(plan, event.id),
});

export function hasOccurrences({ event, exceptions }: Part): boolean {
  const rule = ruleOf(event);
  const deleted = new Set(exceptions.filter(({ kind }) => kind === 'deleted').map(ruleDayOf));
  let ruleDay = ruleDayFrom(rule, -Infinity);
  while (deleted.has(ruleDay)) ruleDay = ruleDayFrom(rule, ruleDay + 1);
  return ruleDay !== Infinity;
}

const recordsOf = (parts: Part[]): Pick<Plan, 'events' | 'exceptions'> => ({
  events: parts.map(({ event }) => event),
  exceptions: parts.flatMap(({ exceptions }) => exceptions),
});

export const replaceParts = (plan: Plan, before: Part[], after: Part[]): Plan =>
  replaceRecords(plan, recordsOf(before), recordsOf(after));

/** Records of a plan, and those that take their place. */
export interface Change {
  before: Records;
  after: Records;
}

const joined = (records: Records[]): Records => ({
  events: records.flatMap(({ events = [] }) => events),
  exceptions: records.flatMap(({ exceptions = [] }) => exceptions),
});

/** Makes changes to separate records, with one copy of the plan. The same plan, if none is made. */
export function applyChanges(plan: Plan, changes: Change[]): Plan {
  const next = replaceRecords(
    plan,
    joined(changes.map(({ before }) => before)),
    joined(changes.map(({ after }) => after)),
  );
  return next.events === plan.events && next.exceptions === plan.exceptions ? plan : next;
}

export const startingOn = (event: PlannerEvent, day: Day): PlannerEvent => ({
  ...event,
  ...toTimes(occurrenceOn(event, day)),
});

export const withEnding = (event: PlannerEvent, ending: Ending): PlannerEvent => ({
  ...event,
  recurrence: event.recurrence && { ...event.recurrence, ...ending },
});

/** The event with no rule day from `day` on. The same object, if it has none as it is. */
export const endedBefore = (event: PlannerEvent, day: Day): PlannerEvent =>
  ruleDayFrom(ruleOf(event), day) === Infinity ? event : withEnding(event, endingOf.until(day - 1));

export const withNoDays = (event: PlannerEvent): PlannerEvent =>
  endedBefore(event, ruleOf(event).cadence.first);
