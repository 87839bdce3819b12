import {
  type EventDraft,
  type Occurrence,
  type OccurrenceRef,
  type Plan,
  type PlannerEvent,
  type Recurrence,
  seriesIdOf,
} from '../plan';
import { eventById, eventsOfSeries } from '../records/records';
import { ruleDayOf } from '../repeat/exceptions';
import { shownOccurrence } from '../repeat/occurrences';
import {
  countRuleDays,
  type Ending,
  endingOf,
  isSameEnding,
  lastRuleDay,
  ruleOf,
  shiftRecurrence,
} from '../repeat/ruleDays';
import { type Day, dayOf, toDay } from '../time/days';
import { type DraftProblems, missingEndingProblems } from '../validation';

// A split stores a series as several repeating events, its parts. The user still sees one series.

const byFirstDay = (a: PlannerEvent, b: PlannerEvent): number =>
  toDay(a.startAt) - toDay(b.startAt);

/** The parts of the series that `event` belongs to, earliest first. */
export const partsOf = (plan: Plan, event: PlannerEvent): PlannerEvent[] =>
  eventsOfSeries(plan, seriesIdOf(event))
    .filter(({ recurrence }) => recurrence)
    .sort(byFirstDay);

/** A part, or one of the separate dates that an import made of a repeat. */
export const belongsToSeries = (event: PlannerEvent): boolean =>
  event.recurrence !== null || event.source?.instance !== undefined;

/** The events that "Delete all" takes with `event`, which is among them. */
export const membersOf = (plan: Plan, event: PlannerEvent): PlannerEvent[] =>
  belongsToSeries(event)
    ? eventsOfSeries(plan, seriesIdOf(event)).filter(belongsToSeries)
    : [event];

const countRuleDaysOf = (parts: PlannerEvent[], before = Infinity): number =>
  parts.reduce((count, part) => count + countRuleDays(ruleOf(part), -Infinity, before), 0);

/** A split ends its earlier parts on a date, so any other kind of ending is the series' own. */
export function wholeEnding(parts: PlannerEvent[]): Ending {
  const count = countRuleDaysOf(parts);
  if (count === Infinity) return endingOf.never;
  return parts.some(({ recurrence }) => recurrence?.endType === 'count')
    ? endingOf.count(count)
    : endingOf.until(Math.max(...parts.map((part) => ruleOf(part).end)));
}

/** A series' repeat as seen from one occurrence. Its days are on the device's clock. */
export interface WholeRepeat {
  /** The pattern of the occurrence's own part, with the ending of the whole series. */
  recurrence: Recurrence;
  /** The occurrence's day by that pattern, wherever it has been moved to. */
  usualDay: Day;
  firstDay: Day;
  /** Infinity for an endless series. */
  lastDay: Day;
  /** How many of the series' rule days come before the occurrence's. */
  position: number;
}

/** Null for an event that does not repeat, or is gone. */
export function wholeRepeatOf(plan: Plan, ref: OccurrenceRef): WholeRepeat | null {
  const event = eventById(plan, ref.eventId);
  if (!event?.recurrence) return null;
  const parts = partsOf(plan, event);
  const rules = parts.map(ruleOf);
  const ruleDay = ruleDayOf(ref);
  const usualDay = dayOf(shownOccurrence(plan, event, ruleDay).startMinute);
  const zoneDays = usualDay - ruleDay;
  return {
    recurrence: shiftRecurrence({ ...event.recurrence, ...wholeEnding(parts) }, zoneDays),
    usualDay,
    firstDay: Math.min(...rules.map(({ cadence }) => cadence.first)) + zoneDays,
    lastDay: Math.max(...rules.map(lastRuleDay)) + zoneDays,
    position: countRuleDaysOf(parts, ruleDay),
  };
}

/** The repeat for a copy that starts at the occurrence and ends when its series does. */
export const remainingRepeat = ({ recurrence, position }: WholeRepeat): Recurrence =>
  recurrence.endType === 'count' && recurrence.count !== null
    ? { ...recurrence, count: recurrence.count - position }
    : recurrence;

/**
 * What the editor says beside the ending of a draft that edits `occurrence`. An ending that the
 * user left alone is never at fault, since one occurrence may be moved past it.
 */
export function editedEndingProblems(
  whole: WholeRepeat,
  occurrence: Occurrence,
  { recurrence, startAt }: EventDraft,
): DraftProblems {
  if (!recurrence || isSameEnding(whole.recurrence, recurrence)) return {};
  const day = toDay(startAt);
  const ruleDay = day === dayOf(occurrence.startMinute) ? Math.min(day, whole.usualDay) : day;
  if (recurrence.endType === 'until' && recurrence.until !== null) {
    const isTooEarly = toDay(recurrence.until) < ruleDay;
    if (isTooEarly) return { until: 'The last day cannot be before this event.' };
  }
  return missingEndingProblems(recurrence);
}
