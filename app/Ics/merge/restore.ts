import { isSameColor, saveCategory, STARTING_CATEGORIES } from '../../Planner/categories';
import type { Series } from '../../Planner/edit/series';
import { type EventDetails, type Plan, type PlannerEvent, seriesIdOf } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { firstDayOf, hasRuleDay, nextRuleDay } from '../../Planner/repeat/ruleDays';
import { toDay } from '../../Planner/time/days';
import type { Contents } from '../ownProperties';
import { grouped, type Work } from '../turns';
import { categoryNamed, NO_STYLE, withCategory } from './categoryBook';
import type { Family, FileEvent } from './families';
import { seriesIn, withMerges } from './knownSeries';
import { buildParts, type Identify } from './records';
import type { ImportSetting, Merge, Report } from './report';
import { remarkOn, shapeOf } from './shapes';

/** The plan with a backup's categories and their colours. An untouched app takes its whole list. */
export function* restoreCategories(
  plan: Plan,
  { categories, isComplete }: Contents,
  newId: () => string,
  report: Report,
): Work<Plan> {
  const isUntouched =
    plan.events.length === 0 &&
    JSON.stringify(plan.categories) === JSON.stringify(STARTING_CATEGORIES);
  if (isComplete && (isUntouched || plan.categories.length === 0)) return { ...plan, categories };

  let restored = plan;
  for (const { id, name, color } of categories) {
    const known = categoryNamed(restored.categories, name);
    if (!known) {
      const freeId = restored.categories.some((other) => other.id === id) ? newId() : id;
      restored = {
        ...restored,
        categories: withCategory(restored.categories, { id: freeId, name, color }),
      };
    } else if (known.id !== null && !isSameColor(known.color, color)) {
      restored = saveCategory(restored, { ...known, color });
      report.recoloured.push(known.name);
    }
    yield;
  }
  return restored;
}

function identifier(
  uid: string,
  { master }: FileEvent,
  stored: Map<string, Series[]>,
  { context }: ImportSetting,
): Identify {
  const { id = uid, origin, icsUid = origin ?? null, seriesId, source } = master.own ?? {};
  const createdAt = stored.get(id)?.[0]?.event.createdAt ?? context.now;
  const identity = {
    id,
    icsUid,
    ...(seriesId && { seriesId }),
    ...(source && { source }),
    createdAt,
  };
  let count = 0;
  // It is one event, unless another app has added to the file.
  return () => ({
    identity:
      count++ === 0
        ? identity
        : { ...identity, id: context.newId(), seriesId: seriesId ?? icsUid ?? id },
    style: NO_STYLE,
  });
}

/** A piece of a large series keeps the edited occurrences that the other files hold. */
function withOtherPieces(part: Series, stored: Series | undefined, { pieces }: Contents): Series {
  const piece = pieces.find(({ id }) => id === part.event.id);
  if (!piece || !stored) return part;
  const { from = -Infinity, before = Infinity } = piece;
  const own = new Set(part.exceptions.map(ruleDayOf));
  const others = stored.exceptions.filter((exception) => {
    const day = ruleDayOf(exception);
    const isElsewhere = (day < from || day >= before) && exception.kind === 'modified';
    return isElsewhere && !own.has(day) && hasRuleDay(part.event, day);
  });
  return { event: part.event, exceptions: [...others, ...part.exceptions] };
}

const startsWithin = ({ startAt }: PlannerEvent, part: PlannerEvent): boolean =>
  startAt.slice(0, 10) >= part.startAt.slice(0, 10) &&
  (nextRuleDay(part, toDay(startAt)) !== null ||
    toDay(startAt) <= toDay(part.recurrence?.until ?? part.startAt));

/** Of a series' stored parts that the file does not name, those that its parts take the place of. */
function superseded(
  unnamed: Series[],
  parts: Series[],
  isNew: (part: Series) => boolean,
  contents: Contents,
): Series[] {
  if (contents.isComplete) return unnamed;
  const instances = new Set(parts.map(({ event }) => event.source?.instance));
  if (contents.format > 1) {
    // Another device has other ids for the dates of a repeat that it imported itself.
    const isOtherDate = ({ source }: PlannerEvent): boolean =>
      source?.instance !== undefined &&
      !instances.has(undefined) &&
      !instances.has(source.instance);
    return unnamed.filter(({ event }) => !isOtherDate(event));
  }
  // A range in format 1 has only some parts, and the first goes under its series' UID.
  const hasFirst = parts.some((part) => part.event.icsUid === null && isNew(part));
  return unnamed.filter(
    ({ event }, nth) =>
      (hasFirst && nth === 0) || parts.some((part) => startsWithin(event, part.event)),
  );
}

function* looksOf(parts: Series[]): Work<Set<string>> {
  const looks = new Set<string>();
  const add = (one: EventDetails, ...more: unknown[]): unknown =>
    looks.add(
      JSON.stringify([
        one.title,
        one.startAt,
        one.endAt,
        one.location,
        one.notes,
        one.categoryId,
        one.color,
        one.reminder?.offsetMinutes,
        one.reminder?.delivery,
        more,
      ]),
    );
  for (const { event, exceptions } of parts) {
    const { freq, until, count, days } = event.recurrence ?? {};
    add(
      occurrenceOn(event, firstDayOf(toDay(event.startAt), event.recurrence)),
      freq,
      until,
      count,
      days,
    );
    for (const exception of exceptions) {
      const ruleDay = ruleDayOf(exception);
      if (hasRuleDay(event, ruleDay))
        add(occurrenceOn(event, ruleDay, exception.override), exception.kind);
      yield;
    }
    yield;
  }
  return looks;
}

function* losesAnything({ replaced, parts }: Merge): Work<boolean> {
  const kept = yield* looksOf(parts);
  return [...(yield* looksOf(replaced))].some((look) => !kept.has(look));
}

/** The plan with the events of one of this app's own files, each series as the file holds it. */
export function* restoreFamilies(
  families: Family[],
  plan: Plan,
  contents: Contents,
  setting: ImportSetting,
): Work<Plan> {
  const all = yield* seriesIn(plan);
  const byId = yield* grouped(all, ({ event }) => event.id);
  const bySeries = yield* grouped(all, ({ event }) => seriesIdOf(event));
  const storedAs = ({ event }: Series): Series | undefined => byId.get(event.id)?.[0];
  const named = new Set(contents.otherParts);
  const restored: Series[] = [];
  for (const [index, { uid, events }] of families.entries()) {
    for (const event of events) {
      const shape = yield* shapeOf(event, false, setting);
      remarkOn(event, shape, false, setting);
      for (const part of yield* buildParts(
        event,
        shape,
        identifier(uid, event, byId, setting),
        setting,
      )) {
        restored.push(withOtherPieces(part, storedAs(part), contents));
        named.add(part.event.id);
      }
      for (const id of event.master.own?.otherParts ?? []) named.add(id);
    }
    yield (0.8 * index) / families.length;
  }

  const merges: Merge[] = [];
  for (const [seriesId, parts] of yield* grouped(restored, ({ event }) => seriesIdOf(event))) {
    const same = parts.flatMap((part) => storedAs(part) ?? []);
    // An event that has since been given a repeat of its own is in another series.
    const seriesIds = new Set([seriesId, ...same.map(({ event }) => seriesIdOf(event))]);
    const unnamed = [...seriesIds]
      .flatMap((id) => bySeries.get(id) ?? [])
      .filter(({ event }) => !named.has(event.id));
    const merge = {
      parts,
      replaced: [...same, ...superseded(unnamed, parts, (part) => !storedAs(part), contents)],
    };
    const [first] = merge.replaced;
    setting.report[first ? 'updated' : 'added'] += parts.length;
    if (first && (yield* losesAnything(merge))) setting.report.overwritten.push(first.event.title);
    merges.push(merge);
    yield;
  }
  return yield* withMerges(plan, merges);
}
