import type { Plan } from '../plan';
import { dayOf, MINUTES_PER_DAY, toDayId, toSpan } from '../time/days';
import { byEventAndRuleDay, occurrenceOn } from './occurrences';
import { hasRuleDay, nextRuleDay } from './ruleDays';

/** The first day, `from` or later, that has anything on it, however far off. Null if none has. */
export function nextPlannedDay(plan: Plan, from: number): number | null {
  const exceptions = byEventAndRuleDay(plan.exceptions);
  const fromId = toDayId(from);
  let first = Infinity;

  for (const event of plan.events) {
    if (first <= from) break;
    if (!event.recurrence && event.endAt < fromId) continue;

    const own = exceptions.get(event.id);
    const { startMinute, endMinute } = toSpan(event);
    const nights = dayOf(endMinute - 1) - dayOf(startMinute);
    let ruleDay = nextRuleDay(event, from - nights);
    while (ruleDay !== null && own?.has(ruleDay)) ruleDay = nextRuleDay(event, ruleDay + 1);
    first = Math.min(first, ruleDay ?? Infinity);

    for (const [day, { kind, override }] of own ?? []) {
      if (kind === 'deleted' || !hasRuleDay(event, day)) continue;
      const moved = occurrenceOn(event, day, override);
      if (moved.endMinute > from * MINUTES_PER_DAY) {
        first = Math.min(first, dayOf(moved.startMinute));
      }
    }
  }
  return first === Infinity ? null : Math.max(first, from);
}
