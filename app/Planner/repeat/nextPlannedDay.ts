import type { Occurrence, Plan } from '../plan';
import { eventById, exceptionOn } from '../records/records';
import { type Day, dayOf, MINUTES_PER_DAY, toDay, toDayId } from '../time/days';
import { ZONE_REACH_DAYS } from '../time/realTime';
import { shownOccurrence } from './occurrences';
import { hasRuleDay, ruleDayFrom, ruleOf } from './ruleDays';

/** The first day, `from` or later, that has anything on it, however far off. Null if none has. */
export function nextPlannedDay(plan: Plan, from: Day): Day | null {
  const earliest = from - 1 - ZONE_REACH_DAYS;
  const earliestId = toDayId(earliest);
  let first = Infinity;
  const consider = ({ startMinute, endMinute }: Occurrence): void => {
    if (endMinute > from * MINUTES_PER_DAY) first = Math.min(first, dayOf(startMinute));
  };

  for (const event of plan.events) {
    if (first <= from) break;
    if (!event.recurrence && event.startAt < earliestId) continue;
    const rule = ruleOf(event);
    let ruleDay = ruleDayFrom(rule, earliest);
    while (ruleDay - ZONE_REACH_DAYS < first) {
      if (!exceptionOn(plan, event.id, ruleDay)) consider(shownOccurrence(plan, event, ruleDay));
      ruleDay = ruleDayFrom(rule, ruleDay + 1);
    }
  }

  for (const exception of plan.exceptions) {
    if (first <= from) break;
    const { kind, eventId, originalStart, override } = exception;
    if (kind === 'deleted' || (override?.startAt ?? originalStart) < earliestId) continue;
    const [event, ruleDay] = [eventById(plan, eventId), toDay(originalStart)];
    if (event && hasRuleDay(event, ruleDay)) {
      consider(shownOccurrence(plan, event, ruleDay, exception));
    }
  }
  return first === Infinity ? null : Math.max(first, from);
}
