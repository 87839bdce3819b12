import type {
  Context,
  Occurrence,
  OccurrenceRef,
  Plan,
  PlannerEvent,
  Recurrence,
  SeriesException,
} from '../plan';
import { ruleDayOf } from '../repeat/exceptions';
import { findOccurrence, occurrenceOn } from '../repeat/occurrences';
import { countRuleDaysBefore, nextRuleDay } from '../repeat/ruleDays';
import { type Day, toDay, toDayId } from '../time/days';
import { splitOffEvent } from './events';

/** An event with its exceptions: the unit that scoped edits take out of a plan and put back. */
export interface Series {
  event: PlannerEvent;
  exceptions: SeriesException[];
}

interface Located {
  series: Series;
  occurrence: Occurrence;
  ruleDay: Day;
}

/** Looks the occurrence up afresh, since the caller's copy may be older than the plan. */
export function locate(plan: Plan, ref: OccurrenceRef): Located {
  const event = plan.events.find(({ id }) => id === ref.eventId);
  const occurrence = findOccurrence(plan, ref);
  if (!event || !occurrence) throw new Error('This event no longer exists.');
  const exceptions = plan.exceptions.filter(({ eventId }) => eventId === event.id);
  return { series: { event, exceptions }, occurrence, ruleDay: ruleDayOf(occurrence) };
}

export function hasOccurrences({ event, exceptions }: Series): boolean {
  const deleted = new Set(exceptions.filter(({ kind }) => kind === 'deleted').map(ruleDayOf));
  let ruleDay = nextRuleDay(event, toDay(event.startAt));
  while (ruleDay !== null && deleted.has(ruleDay)) ruleDay = nextRuleDay(event, ruleDay + 1);
  return ruleDay !== null;
}

/** Puts `parts` in the place of `series`, leaving out any with no occurrence left. */
export function replaceSeries(plan: Plan, series: Series, parts: Series[]): Plan {
  const { id } = series.event;
  const kept = parts.filter(hasOccurrences);
  const index = plan.events.indexOf(series.event);
  const events = plan.events.slice();
  events.splice(index, 1, ...kept.map(({ event }) => event));
  const exceptions = kept.flatMap((part) => part.exceptions);
  // A collection that keeps its identity is not written again.
  const sameEvents = kept.length === 1 && kept[0]?.event === series.event;
  const sameExceptions = series.exceptions.length === 0 && exceptions.length === 0;
  return {
    ...plan,
    events: sameEvents ? plan.events : events,
    exceptions: sameExceptions
      ? plan.exceptions
      : [...plan.exceptions.filter(({ eventId }) => eventId !== id), ...exceptions],
  };
}

export const withRuleDay = (series: Series, ruleDay: Day, own: SeriesException[]): Series => ({
  event: series.event,
  exceptions: [
    ...series.exceptions.filter((exception) => ruleDayOf(exception) !== ruleDay),
    ...own,
  ],
});

/** The series, ended the day before `ruleDay`. */
export const seriesBefore = (
  { event, exceptions }: Series,
  ruleDay: Day,
  context: Context,
): Series => ({
  event: {
    ...event,
    recurrence: event.recurrence && {
      ...event.recurrence,
      endType: 'until',
      until: toDayId(ruleDay - 1),
      count: null,
    },
    updatedAt: context.now,
  },
  exceptions: exceptions.filter((exception) => ruleDayOf(exception) < ruleDay),
});

/** A repeat that is left with the count's remainder, where the count is still the series' own. */
export function remainingRecurrence(
  event: PlannerEvent,
  ruleDay: Day,
  recurrence: Recurrence | null,
): Recurrence | null {
  const own = event.recurrence;
  if (recurrence?.endType !== 'count' || own?.endType !== 'count') return recurrence;
  if (recurrence.count === null || recurrence.count !== own.count) return recurrence;
  return { ...recurrence, count: recurrence.count - countRuleDaysBefore(event, ruleDay) };
}

/** A new series of the occurrences from `ruleDay` on. */
export function seriesFrom({ event, exceptions }: Series, ruleDay: Day, context: Context): Series {
  const recurrence = remainingRecurrence(event, ruleDay, event.recurrence);
  const tail = splitOffEvent(event, { ...occurrenceOn(event, ruleDay), recurrence }, context);
  return {
    event: tail,
    exceptions: exceptions
      .filter((exception) => ruleDayOf(exception) >= ruleDay)
      .map((exception) => ({ ...exception, eventId: tail.id })),
  };
}
