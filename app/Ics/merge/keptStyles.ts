import type { Series } from '../../Planner/edit/series';
import type { EventDetails } from '../../Planner/plan';
import { modificationsFor, slotOf } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { hasSlot } from '../../Planner/repeat/ruleDays';

const STYLE_FIELDS = ['categoryId', 'color', 'reminder'];

const styleIn = (override: Partial<EventDetails> | null): Partial<EventDetails> =>
  Object.fromEntries(
    Object.entries(override ?? {}).filter(([field]) => STYLE_FIELDS.includes(field)),
  );

/** The updated series, with the categories, colours and reminders that single occurrences had. */
export function withKeptStyles({ event, exceptions }: Series, old: Series[]): Series {
  const bySlot = new Map(exceptions.map((exception) => [slotOf(exception), [exception]]));
  for (const before of old.flatMap((series) => series.exceptions)) {
    const [slot, kept] = [slotOf(before), styleIn(before.override)];
    const [now] = bySlot.get(slot) ?? [];
    if (Object.keys(kept).length === 0 || now?.kind === 'deleted' || !hasSlot(event, slot))
      continue;
    const details = occurrenceOn(event, slot, { ...kept, ...now?.override });
    bySlot.set(slot, modificationsFor(event, slot, details));
  }
  return { event, exceptions: [...bySlot.values()].flat() };
}
