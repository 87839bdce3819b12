import type { Series } from '../../Planner/edit/series';
import type { EventDetails } from '../../Planner/plan';
import { modificationsFor, ruleDayOf } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { hasRuleDay } from '../../Planner/repeat/ruleDays';

const STYLE_FIELDS = ['categoryId', 'color', 'reminder'];

const styleIn = (override: Partial<EventDetails> | null): Partial<EventDetails> =>
  Object.fromEntries(
    Object.entries(override ?? {}).filter(([field]) => STYLE_FIELDS.includes(field)),
  );

/** The updated series, with the categories, colours and reminders that single occurrences had. */
export function withKeptStyles({ event, exceptions }: Series, old: Series[]): Series {
  const byRuleDay = new Map(exceptions.map((exception) => [ruleDayOf(exception), [exception]]));
  for (const before of old.flatMap((series) => series.exceptions)) {
    const [ruleDay, kept] = [ruleDayOf(before), styleIn(before.override)];
    const [now] = byRuleDay.get(ruleDay) ?? [];
    if (Object.keys(kept).length === 0 || now?.kind === 'deleted' || !hasRuleDay(event, ruleDay))
      continue;
    const details = occurrenceOn(event, ruleDay, { ...kept, ...now?.override });
    byRuleDay.set(ruleDay, modificationsFor(event, ruleDay, details));
  }
  return { event, exceptions: [...byRuleDay.values()].flat() };
}
