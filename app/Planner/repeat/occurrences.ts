import type {
  EventDetails,
  Occurrence,
  OccurrenceRef,
  Plan,
  PlannerEvent,
  SeriesException,
} from '../plan';
import {
  type Day,
  type DayId,
  durationOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  overlaps,
  type Span,
  toDay,
  toDayId,
  toMinute,
  toSpan,
  toWallClock,
} from '../time/days';
import { hasRuleDay, nextRuleDay } from './ruleDays';

/** Names an occurrence for as long as its series keeps its days. */
export const occurrenceKey = ({ eventId, originalStart }: OccurrenceRef): string =>
  `${eventId}@${originalStart.slice(0, 10)}`;

/** The occurrence in one of an event's rule days, with what it has of its own laid over the series. */
export function occurrenceOn(
  event: PlannerEvent,
  ruleDay: Day,
  override: Partial<EventDetails> | null = null,
  firstSpan: Span = toSpan(event),
): Occurrence {
  const startMinute = ruleDay * MINUTES_PER_DAY + minuteOfDay(firstSpan.startMinute);
  const endMinute = startMinute + durationOf(firstSpan);
  const startAt = toWallClock(startMinute);
  const occurrence: Occurrence = {
    eventId: event.id,
    originalStart: startAt,
    title: event.title,
    startAt,
    endAt: toWallClock(endMinute),
    startMinute,
    endMinute,
    categoryId: event.categoryId,
    color: event.color,
    location: event.location,
    notes: event.notes,
    reminder: event.reminder,
    recurrence: event.recurrence,
  };
  if (!override) return occurrence;

  const ownStart = override.startAt ?? startAt;
  const ownEnd = override.endAt ?? toWallClock(toMinute(ownStart) + durationOf(firstSpan));
  const times = { startAt: ownStart, endAt: ownEnd };
  return { ...occurrence, ...override, ...times, ...toSpan(times) };
}

type ExceptionIndex = Map<string, Map<number, SeriesException>>;

export function byEventAndRuleDay(exceptions: SeriesException[]): ExceptionIndex {
  const byEvent: ExceptionIndex = new Map();
  for (const exception of exceptions) {
    const byRuleDay = byEvent.get(exception.eventId) ?? new Map<number, SeriesException>();
    byEvent.set(exception.eventId, byRuleDay.set(toDay(exception.originalStart), exception));
  }
  return byEvent;
}

/** The exceptions that take an occurrence out of the days, or bring one in. */
function exceptionsTouching(exceptions: SeriesException[], from: DayId, to: DayId): ExceptionIndex {
  const isNear = (start: string | undefined): boolean =>
    start !== undefined && start >= from && start < to;
  return byEventAndRuleDay(
    exceptions.filter(
      ({ originalStart, override }) => isNear(originalStart) || isNear(override?.startAt),
    ),
  );
}

/** Earlier first; on a tie, the longer. */
export const byStart = (a: Span, b: Span): number =>
  a.startMinute - b.startMinute || b.endMinute - a.endMinute;

/** Whole, unclipped occurrences that overlap the days `from` up to `to` (excluded), by start. */
export function occurrencesBetween(plan: Plan, from: DayId, to: DayId): Occurrence[] {
  const fromDay = toDay(from);
  const toExcluded = toDay(to);
  const range = { startMinute: fromDay * MINUTES_PER_DAY, endMinute: toExcluded * MINUTES_PER_DAY };
  // No event is longer than a day, so only the eve can reach into the range from outside.
  const eve = toDayId(fromDay - 1);
  const exceptions = exceptionsTouching(plan.exceptions, eve, to);
  const found: Occurrence[] = [];

  for (const event of plan.events) {
    if (!event.recurrence && (event.startAt < eve || event.startAt >= to)) continue;

    const own = exceptions.get(event.id);
    const firstSpan = toSpan(event);
    const runsOvernight =
      minuteOfDay(firstSpan.startMinute) + durationOf(firstSpan) > MINUTES_PER_DAY;
    let ruleDay = nextRuleDay(event, runsOvernight ? fromDay - 1 : fromDay);
    while (ruleDay !== null && ruleDay < toExcluded) {
      if (!own?.has(ruleDay)) found.push(occurrenceOn(event, ruleDay, null, firstSpan));
      ruleDay = nextRuleDay(event, ruleDay + 1);
    }

    own?.forEach(({ kind, override }, day) => {
      if (kind === 'deleted' || !hasRuleDay(event, day)) return;
      const occurrence = occurrenceOn(event, day, override, firstSpan);
      if (overlaps(occurrence, range)) found.push(occurrence);
    });
  }
  return found.sort(byStart);
}

export const occurrencesOnDay = (plan: Plan, day: Day): Occurrence[] =>
  occurrencesBetween(plan, toDayId(day), toDayId(day + 1));

/** The occurrence as the plan has it now, or null if it is gone. */
export function findOccurrence(plan: Plan, ref: OccurrenceRef): Occurrence | null {
  const event = plan.events.find(({ id }) => id === ref.eventId);
  if (!event) return null;
  const ruleDay = toDay(event.recurrence ? ref.originalStart : event.startAt);
  const exception = plan.exceptions.find(
    ({ eventId, originalStart }) => eventId === event.id && toDay(originalStart) === ruleDay,
  );
  if (!hasRuleDay(event, ruleDay) || exception?.kind === 'deleted') return null;
  return occurrenceOn(event, ruleDay, exception?.override);
}
