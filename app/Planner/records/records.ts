import { type Plan, type PlannerEvent, type SeriesException, seriesIdOf } from '../plan';
import { ruleOf } from '../repeat/ruleDays';
import { type Day, toDay } from '../time/days';
import { Collection, type Replacement } from './collection';

// Days are indexed in stretches: short ones for single dates, long ones for series that end.
const SHORT_STRETCH_DAYS = 4;
const LONG_STRETCH_DAYS = 128;
/** A series that runs for longer is looked at for every range. */
const MOST_LONG_STRETCHES = 8;
const ANY_TIME = 'any';
const ZONED = 'zoned';
// Shared, since an index asks every record for its keys.
const KEYS = { none: [], anyTime: [ANY_TIME], zoned: [ZONED] } as const;

const stretchOf = (day: Day, length: number): number => Math.floor(day / length);

function stretchesOfSeries(event: PlannerEvent): readonly (number | string)[] {
  if (!event.recurrence) return KEYS.none;
  if (event.recurrence.endType === 'never') return KEYS.anyTime;
  const { cadence, end } = ruleOf(event);
  const first = stretchOf(cadence.first, LONG_STRETCH_DAYS);
  const last = stretchOf(end, LONG_STRETCH_DAYS);
  if (last - first >= MOST_LONG_STRETCHES) return KEYS.anyTime;
  const stretches = [];
  for (let stretch = first; stretch <= last; stretch++) stretches.push(stretch);
  return stretches;
}

function stretchesOfException({ originalStart, override }: SeriesException): number[] {
  const left = stretchOf(toDay(originalStart), SHORT_STRETCH_DAYS);
  const joined = override?.startAt ? stretchOf(toDay(override.startAt), SHORT_STRETCH_DAYS) : left;
  return left === joined ? [left] : [left, joined];
}

const zoneKeys = ({ timeZone }: { timeZone?: string }): readonly string[] =>
  timeZone === undefined ? KEYS.none : KEYS.zoned;

const events = new Collection<PlannerEvent>();
const eventsById = events.lookupBy(({ id }) => [id]);
const eventsBySeries = events.lookupBy((event) => [seriesIdOf(event)]);
const seriesByStretch = events.lookupBy(stretchesOfSeries);
const singlesByStretch = events.lookupBy(({ recurrence, startAt }) =>
  recurrence ? KEYS.none : [stretchOf(toDay(startAt), SHORT_STRETCH_DAYS)],
);
const zonedEvents = events.lookupBy(zoneKeys);

const exceptions = new Collection<SeriesException>();
const exceptionsByEvent = exceptions.lookupBy(({ eventId }) => [eventId]);
const exceptionsByStretch = exceptions.lookupBy(stretchesOfException);
const zonedExceptions = exceptions.lookupBy(zoneKeys);

/** The plan as a device in `timeZone` reads it: the same object, unless that makes a difference. */
export function inZone(plan: Plan, timeZone: string): Plan {
  if (plan.timeZone === timeZone) return plan;
  const isAffected =
    plan.timeZone !== undefined ||
    zonedEvents(plan.events, ZONED).length > 0 ||
    zonedExceptions(plan.exceptions, ZONED).length > 0;
  return isAffected ? { ...plan, timeZone } : plan;
}

export const eventById = (plan: Plan, id: string): PlannerEvent | undefined =>
  eventsById(plan.events, id)[0];

/** Every event with this `seriesIdOf`. */
export const eventsOfSeries = (plan: Plan, seriesId: string): readonly PlannerEvent[] =>
  eventsBySeries(plan.events, seriesId);

export const exceptionsOf = (plan: Plan, eventId: string): readonly SeriesException[] =>
  exceptionsByEvent(plan.exceptions, eventId);

export const exceptionOn = (
  plan: Plan,
  eventId: string,
  ruleDay: Day,
): SeriesException | undefined =>
  exceptionsByStretch(plan.exceptions, stretchOf(ruleDay, SHORT_STRETCH_DAYS)).findLast(
    (exception) => exception.eventId === eventId && toDay(exception.originalStart) === ruleDay,
  );

function gather<Item>(
  first: Day,
  last: Day,
  length: number,
  inStretch: (stretch: number) => readonly Item[],
): Set<Item> {
  const found = new Set<Item>();
  for (let stretch = stretchOf(first, length); stretch <= stretchOf(last, length); stretch++) {
    for (const record of inStretch(stretch)) found.add(record);
  }
  return found;
}

/** Every event that has a rule day from `first` to `last`, among others that come close. */
export const eventsNear = (plan: Plan, first: Day, last: Day): PlannerEvent[] => [
  ...seriesByStretch(plan.events, ANY_TIME),
  ...gather(first, last, LONG_STRETCH_DAYS, (stretch) => seriesByStretch(plan.events, stretch)),
  ...gather(first, last, SHORT_STRETCH_DAYS, (stretch) => singlesByStretch(plan.events, stretch)),
];

/** Every exception that leaves or joins a day from `first` to `last`, among others that come close. */
export const exceptionsNear = (plan: Plan, first: Day, last: Day): SeriesException[] => [
  ...gather(first, last, SHORT_STRETCH_DAYS, (stretch) =>
    exceptionsByStretch(plan.exceptions, stretch),
  ),
];

export interface Records {
  events?: readonly PlannerEvent[];
  exceptions?: readonly SeriesException[];
}

function pairUp<Item>(
  before: readonly Item[] = [],
  after: readonly Item[] = [],
  idOf: (record: Item) => string,
): Replacement<Item>[] {
  const arriving = new Map(after.map((record) => [idOf(record), record]));
  const pairs = before.map((record): Replacement<Item> => {
    const successor = arriving.get(idOf(record));
    arriving.delete(idOf(record));
    return { before: record, after: successor };
  });
  arriving.forEach((record) => pairs.push({ after: record }));
  return pairs.filter((pair) => pair.before !== pair.after);
}

const exceptionId = ({ eventId, originalStart }: SeriesException): string =>
  eventId + originalStart.slice(0, 10);

/**
 * The plan with `after` in the place of `before`, which are its own records. A changed record keeps
 * its place, and a collection with no change keeps its identity.
 */
export const replaceRecords = (plan: Plan, before: Records, after: Records): Plan => ({
  ...plan,
  events: events.replace(
    plan.events,
    pairUp(before.events, after.events, ({ id }) => id),
  ),
  exceptions: exceptions.replace(
    plan.exceptions,
    pairUp(before.exceptions, after.exceptions, exceptionId),
  ),
});
