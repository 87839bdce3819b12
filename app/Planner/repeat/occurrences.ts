import type {
  EventDetails,
  Occurrence,
  OccurrenceRef,
  Plan,
  PlannerEvent,
  SeriesException,
} from '../plan';
import { eventById, eventsNear, exceptionOn, exceptionsNear } from '../records/records';
import {
  type Day,
  type DayId,
  daySpan,
  durationOf,
  overlaps,
  type Span,
  toDay,
  toDayId,
  toMinute,
  toSpan,
  toTimes,
  toWallClock,
  type WallClock,
} from '../time/days';
import { spanInZone, ZONE_REACH_DAYS } from '../time/realTime';
import { instantOf } from '../time/zones';
import { type ExceptionIndex, plainOccurrenceOn, plainOccurrencesIn } from './plainOccurrences';
import { hasRuleDay, ruleDayFrom, ruleOf } from './ruleDays';

/** Names an occurrence for as long as its series keeps its days. */
export const occurrenceKey = ({ eventId, originalStart }: OccurrenceRef): string =>
  `${eventId}@${originalStart.slice(0, 10)}`;

export const isSameOccurrence = (a: OccurrenceRef, b: OccurrenceRef): boolean =>
  a.eventId === b.eventId && occurrenceKey(a) === occurrenceKey(b);

/** The occurrence on one of an event's rule days, with what it has of its own laid over the series. */
export function occurrenceOn(
  event: PlannerEvent,
  ruleDay: Day,
  override: Partial<EventDetails> | null = null,
): Occurrence {
  const plain = plainOccurrenceOn(event, ruleDay);
  if (!override) return plain;

  const startAt = override.startAt ?? plain.startAt;
  const times = {
    startAt,
    endAt: override.endAt ?? toWallClock(toMinute(startAt) + durationOf(plain)),
  };
  return { ...plain, ...override, ...times, ...toSpan(times) };
}

function byEventAndRuleDay(exceptions: readonly SeriesException[]): ExceptionIndex {
  const byEvent: ExceptionIndex = new Map();
  for (const exception of exceptions) {
    const byRuleDay = byEvent.get(exception.eventId) ?? new Map<number, SeriesException>();
    byEvent.set(exception.eventId, byRuleDay.set(toDay(exception.originalStart), exception));
  }
  return byEvent;
}

/** The zone whose clock an occurrence's stored times are on; undefined for the wall clock. */
const zoneOfTimes = (event: PlannerEvent, exception?: SeriesException): string | undefined =>
  (exception?.override?.startAt ? exception : event).timeZone;

/** As `occurrenceOn`, but on the clock of the plan's zone if its times are on another's. */
export function shownOccurrence(
  plan: Plan,
  event: PlannerEvent,
  ruleDay: Day,
  exception?: SeriesException,
): Occurrence {
  const occurrence = occurrenceOn(event, ruleDay, exception?.override);
  const zone = zoneOfTimes(event, exception);
  if (!zone || !plan.timeZone || zone === plan.timeZone) return occurrence;
  const span = spanInZone(occurrence, zone, plan.timeZone);
  return { ...occurrence, ...span, ...toTimes(span) };
}

/** Earlier first; on a tie, the longer. */
export const byStart = (a: Span, b: Span): number =>
  a.startMinute - b.startMinute || b.endMinute - a.endMinute;

/** Whole, unclipped occurrences that overlap the days `from` up to `to` (excluded), by start. */
export function occurrencesBetween(plan: Plan, from: DayId, to: DayId): Occurrence[] {
  const [first, last] = [toDay(from), toDay(to) - 1];
  // No event is longer than a day, so only the eve can reach into the range from outside.
  const eve = toDayId(first - 1);
  const startsNear = (startAt: WallClock): boolean => startAt >= eve && startAt < to;
  const [earliest, latest] = [first - 1 - ZONE_REACH_DAYS, last + ZONE_REACH_DAYS];
  const exceptions = byEventAndRuleDay(exceptionsNear(plan, earliest, latest));
  const onDeviceClock: PlannerEvent[] = [];
  const displaced: Occurrence[] = [];

  for (const event of eventsNear(plan, earliest, latest)) {
    if (event.timeZone && event.timeZone !== plan.timeZone) {
      const [rule, own] = [ruleOf(event), exceptions.get(event.id)];
      let day = ruleDayFrom(rule, earliest);
      for (; day <= latest; day = ruleDayFrom(rule, day + 1)) {
        if (!own?.has(day)) displaced.push(shownOccurrence(plan, event, day));
      }
    } else if (event.recurrence || startsNear(event.startAt)) {
      onDeviceClock.push(event);
    }
  }
  exceptions.forEach((own, eventId) => {
    own.forEach((exception, ruleDay) => {
      const event = exception.kind === 'modified' && eventById(plan, eventId);
      if (!event) return;
      const canReach =
        zoneOfTimes(event, exception) ||
        startsNear(exception.override?.startAt ?? exception.originalStart);
      if (canReach && hasRuleDay(event, ruleDay)) {
        displaced.push(shownOccurrence(plan, event, ruleDay, exception));
      }
    });
  });

  const plain = plainOccurrencesIn(onDeviceClock, exceptions, first, last);
  if (displaced.length === 0) return plain;
  const range = { startMinute: daySpan(first).startMinute, endMinute: daySpan(last).endMinute };
  return plain.concat(displaced.filter((one) => overlaps(one, range))).sort(byStart);
}

export const occurrencesOnDay = (plan: Plan, day: Day): Occurrence[] =>
  occurrencesBetween(plan, toDayId(day), toDayId(day + 1));

/** The occurrence as the plan has it now, or null if it is gone. */
export function findOccurrence(plan: Plan, ref: OccurrenceRef): Occurrence | null {
  const event = eventById(plan, ref.eventId);
  if (!event) return null;
  const ruleDay = toDay(event.recurrence ? ref.originalStart : event.startAt);
  const exception = exceptionOn(plan, event.id, ruleDay);
  if (!hasRuleDay(event, ruleDay) || exception?.kind === 'deleted') return null;
  return shownOccurrence(plan, event, ruleDay, exception);
}

/** Exact even in the hour that the device's clock repeats, where a zoned event can be the second. */
export function startInstantOf(plan: Plan, occurrence: Occurrence, timeZone: string): number {
  const event = eventById(plan, occurrence.eventId);
  const ruleDay = toDay(occurrence.originalStart);
  const exception = exceptionOn(plan, occurrence.eventId, ruleDay);
  const zone = event && zoneOfTimes(event, exception);
  return zone
    ? instantOf(occurrenceOn(event, ruleDay, exception?.override).startMinute, zone)
    : instantOf(occurrence.startMinute, timeZone);
}
