import type { Series } from '../../Planner/edit/series';
import { type Context, type Plan, type PlannerEvent, seriesIdOf } from '../../Planner/plan';
import { inZone } from '../../Planner/records/records';
import { occurrencesBetween } from '../../Planner/repeat/occurrences';
import { nextRuleDay } from '../../Planner/repeat/ruleDays';
import { type DayId, toDay, toDayId, toMinute, toWallClock } from '../../Planner/time/days';
import { seriesIn } from '../merge/knownSeries';
import { type Contents, FILE_FORMAT, OWN_PROPERTY } from '../ownProperties';
import { byteLength } from '../parse/fileText';
import type { Property } from '../parse/ical';
import { minuteIn, UTC } from '../parse/stamps';
import { atOnce, during, grouped, inTurns, type Pacing, type Work } from '../turns';
import { pack } from './packing';
import { jsonProperty, textProperty, writeComponent } from './writeComponent';
import { writeSeries, type WrittenSeries } from './writeEvent';
import { writeZone } from './writeZone';

/** `to` is excluded. */
export interface DateRange {
  from: DayId;
  to: DayId;
}

/** Under 5 MB however a megabyte is counted, with room for the calendar's own lines. */
const FILE_BYTES = 4_990_000;
/** Quotes, an escaped comma and folding, for each id in a list. */
const LISTED_ID_BYTES = 8;
const DAYS_AT_A_TIME = 7;

/** The events that fall in the range. A series goes with all its parts, or importing it would cut it. */
function* inRange(all: Series[], plan: Plan, { from, to }: DateRange): Work<Series[]> {
  const ids = new Set<string>();
  for (let day = toDay(from); day < toDay(to); day += DAYS_AT_A_TIME) {
    const end = toDayId(Math.min(day + DAYS_AT_A_TIME, toDay(to)));
    for (const { eventId } of occurrencesBetween(plan, toDayId(day), end)) ids.add(eventId);
    yield;
  }
  const seriesIds = new Set(
    all.filter(({ event }) => ids.has(event.id)).map(({ event }) => seriesIdOf(event)),
  );
  return all.filter(
    ({ event }) => ids.has(event.id) || (event.recurrence && seriesIds.has(seriesIdOf(event))),
  );
}

/** The first event that came with a UID goes out under it, and every other under its id. */
function* uidsOf(events: PlannerEvent[]): Work<(event: PlannerEvent) => string> {
  const byId = yield* grouped(events, ({ id }) => id);
  const byUid = yield* grouped(events, ({ icsUid }) => icsUid ?? undefined);
  return (event) =>
    event.icsUid !== null && !byId.has(event.icsUid) && byUid.get(event.icsUid)?.[0] === event
      ? event.icsUid
      : event.id;
}

function* writeEvents(exported: Series[], plan: Plan, context: Context): Work<WrittenSeries[]> {
  const now = toWallClock(minuteIn({ minute: toMinute(context.now), zone: context.timeZone }, UTC));
  const writtenAt: Property = ['dtstamp', {}, 'date-time', `${now}:00Z`];
  const uidOf = yield* uidsOf(plan.events);
  const written: WrittenSeries[] = [];
  for (const [index, series] of exported.entries()) {
    if (nextRuleDay(series.event, toDay(series.event.startAt)) === null) continue;
    written.push(yield* writeSeries(series, uidOf(series.event), writtenAt, plan.categories));
    yield index / exported.length;
  }
  return written;
}

/** The definitions of the zones that the events use, and the categories that they are in. */
function* whatTheyUse(
  exported: Series[],
  now: string,
): Work<{ zones: string; categoryIds: Set<unknown> }> {
  const years = new Map<string, [number, number]>();
  const categoryIds = new Set<unknown>();
  const thisYear = parseInt(now);
  const note = (zone: string | undefined, { startAt, categoryId }: Partial<PlannerEvent>): void => {
    categoryIds.add(categoryId);
    if (!zone || zone === UTC || !startAt) return;
    const [first, last] = years.get(zone) ?? [thisYear, thisYear];
    years.set(zone, [Math.min(first, parseInt(startAt)), Math.max(last, parseInt(startAt))]);
  };
  for (const { event, exceptions } of exported) {
    note(event.timeZone, event);
    for (const { timeZone, override } of exceptions) if (override) note(timeZone, override);
    yield;
  }
  let zones = '';
  for (const [zone, [first, last]] of years) zones += yield* writeZone(zone, first, last);
  return { zones, categoryIds };
}

function* exporting(
  plan: Plan,
  context: Context,
  range: DateRange | undefined,
  fileBytes: number,
): Work<string[]> {
  const all = yield* seriesIn(plan);
  const exported = range ? yield* inRange(all, inZone(plan, context.timeZone), range) : all;
  const written = yield* during(0, 0.9, writeEvents(exported, plan, context));
  const { zones, categoryIds } = yield* whatTheyUse(exported, context.now);
  const categories = plan.categories.filter(({ id }) => !range || categoryIds.has(id));

  const bySeries = yield* grouped(plan.events, seriesIdOf);
  const partsOf = (seriesId: string): string[] =>
    (bySeries.get(seriesId) ?? []).map(({ id }) => id);
  const listSize = (seriesId: string): number => {
    const ids = partsOf(seriesId);
    return ids.length > 1 ? byteLength(ids.join('')) * 1.1 + ids.length * LISTED_ID_BYTES : 0;
  };
  const room = fileBytes - byteLength(zones) - 2 * byteLength(JSON.stringify(categories));
  const packed = yield* pack(written, room, listSize);

  const files: string[] = [];
  for (const { texts, ids, seriesIds, pieces } of packed) {
    const contents: Contents = {
      format: FILE_FORMAT,
      isComplete: !range,
      categories,
      otherParts: [...seriesIds].flatMap(partsOf).filter((id) => !ids.has(id)),
      pieces,
      file: packed.length > 1 ? [files.length + 1, packed.length] : undefined,
    };
    yield;
    const properties = [
      textProperty('version', '2.0'),
      textProperty('prodid', '-//Radial Daily Planner//EN'),
      jsonProperty(OWN_PROPERTY.contents, contents),
    ];
    files.push(writeComponent('VCALENDAR', properties, zones + texts.join('')));
    yield 0.9 + (0.1 * files.length) / packed.length;
  }
  return files;
}

/** One file, whatever its size. */
export const exportCalendar = (plan: Plan, context: Context, range?: DateRange): string =>
  atOnce(exporting(plan, context, range, Infinity)).join('');

/** As many files as it takes for each to be importable. They restore the plan in any order. */
export const exportFiles = (
  plan: Plan,
  context: Context,
  range?: DateRange,
  { fileBytes = FILE_BYTES, ...pacing }: Pacing & { fileBytes?: number } = {},
): Promise<string[]> => inTurns(exporting(plan, context, range, fileBytes), pacing);
