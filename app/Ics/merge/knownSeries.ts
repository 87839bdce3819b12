import type { Series } from '../../Planner/edit/series';
import { draftSchema, type Plan } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { byEventAndRuleDay } from '../../Planner/repeat/occurrences';

/**
 * By UID, the plan's events that a file would update. An event answers to its id, which is its UID
 * in an export, and otherwise to the UID that it was imported under or split from.
 */
export function knownSeries(plan: Plan, namedUids: Set<string>): Map<string, Series[]> {
  const exceptions = byEventAndRuleDay(plan.exceptions);
  const known = new Map<string, Series[]>();
  for (const event of plan.events) {
    const uid = namedUids.has(event.id) ? event.id : (event.icsUid ?? event.seriesId ?? null);
    if (uid === null || !namedUids.has(uid)) continue;
    const family = known.get(uid) ?? [];
    family.push({ event, exceptions: [...(exceptions.get(event.id)?.values() ?? [])] });
    known.set(uid, family);
  }
  return known;
}

/** Equal for two lists of series that would look the same to the user. */
export const contentOf = (parts: Series[]): string =>
  parts
    .map(({ event, exceptions }) =>
      JSON.stringify([
        draftSchema.parse(event),
        exceptions
          .map((one) => [ruleDayOf(one), one.kind, ...Object.entries(one.override ?? {}).sort()])
          .sort(),
      ]),
    )
    .sort()
    .join();
