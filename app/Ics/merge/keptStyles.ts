import type { Series } from '../../Planner/edit/series';
import type { EventDetails } from '../../Planner/plan';
import { deletionOf, ruleDayOf } from '../../Planner/repeat/exceptions';
import { hasRuleDay } from '../../Planner/repeat/ruleDays';
import { grouped, type Work } from '../turns';

const STYLE_FIELDS = ['categoryId', 'color', 'reminder'];

const styleIn = (override: Partial<EventDetails> | null): Partial<EventDetails> =>
  Object.fromEntries(
    Object.entries(override ?? {}).filter(([field]) => STYLE_FIELDS.includes(field)),
  );

/** The updated series, with the categories, colours and reminders that single occurrences had. */
export function* withKeptStyles({ event, exceptions }: Series, old: Series[]): Work<Series> {
  const byRuleDay = yield* grouped(exceptions, ruleDayOf);
  for (const before of old.flatMap((series) => series.exceptions)) {
    yield;
    const [ruleDay, kept] = [ruleDayOf(before), styleIn(before.override)];
    const [now] = byRuleDay.get(ruleDay) ?? [];
    if (Object.keys(kept).length === 0 || now?.kind === 'deleted' || !hasRuleDay(event, ruleDay))
      continue;
    const override = { ...kept, ...now?.override };
    byRuleDay.set(ruleDay, [
      { ...(now ?? deletionOf(event, ruleDay)), kind: 'modified', override },
    ]);
  }
  return { event, exceptions: [...byRuleDay.values()].flat() };
}
