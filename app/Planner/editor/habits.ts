import type { EventDetails, Occurrence, Plan } from '../plan';
import { DAYS_PER_WEEK } from '../repeat/cadence';
import { occurrencesBetween } from '../repeat/occurrences';
import {
  type Day,
  dayOf,
  durationOf,
  isAllDay,
  type Minute,
  minuteOfDay,
  MINUTES_PER_HOUR,
  toDay,
  toDayId,
  weekdayOf,
} from '../time/days';
import { eventsTitled, hasWordStarting, titleKey } from './titleSearch';

const MOST_CHIPS = 6;
const WEEKS_BACK = 4;
/** A block still follows the one before it across a gap this much longer than its usual one. */
const SLACK_MINUTES = 30;
const SATURDAY = 5;

// Following the same block outweighs the time of day, so a day that runs late keeps its order.
const FOLLOWING_SCORE = 3;
/** For what followed the afternoon's "Email" when the block before is the morning's. */
const FOLLOWING_ANOTHER_SCORE = 1.5;
const ALREADY_PLANNED_WEIGHT = 0.05;
const DAY_WEIGHTS = { sameWeekday: 5, sameKind: 1, other: 0.3 };

/** An earlier event, whose title the editor offers with all that went with it. */
export type Habit = Omit<EventDetails, 'notes'>;

interface Sighting {
  occurrence: Occurrence;
  key: string;
  /** How many of its day's blocks have had its title, itself included. */
  nth: number;
  /** The block before it on its day. */
  before?: Sighting;
  weight: number;
}

/** A few days that say what `day` is usually like. */
export interface History {
  sightings: Sighting[];
  /** What the day itself holds so far. */
  planned: Sighting[];
}

/**
 * The last week, the same weekday for a month, and the week in which the user last planned. Days
 * that adjoin make one run, since a run is expanded for little more than a day.
 */
function runsToRecall(plan: Plan, day: Day, today: Day): [first: Day, last: Day][] {
  const lastAdded = plan.events.at(-1);
  const weekEnds = [day, Math.min(day, today), lastAdded ? toDay(lastAdded.startAt) : day];
  const back = (from: Day, length: number, step: number): Day[] =>
    Array.from({ length }, (_, nth) => from - nth * step);
  const days = new Set([
    ...weekEnds.flatMap((last) => back(last, DAYS_PER_WEEK, 1)),
    ...back(day, WEEKS_BACK + 1, DAYS_PER_WEEK),
  ]);
  return [...days]
    .filter((first) => !days.has(first - 1))
    .map((first) => {
      let last = first;
      while (days.has(last + 1)) last++;
      return [first, last];
    });
}

function likeness(other: Day, day: Day): number {
  const [theirs, ours] = [weekdayOf(other), weekdayOf(day)];
  const isSameKind = theirs >= SATURDAY === ours >= SATURDAY;
  const kind = theirs === ours ? 'sameWeekday' : isSameKind ? 'sameKind' : 'other';
  return DAY_WEIGHTS[kind] / (1 + Math.abs(other - day) / DAYS_PER_WEEK);
}

const lastEndedBy = (sightings: Sighting[], minute: Minute): Sighting | undefined =>
  sightings.findLast(({ occurrence }) => occurrence.endMinute <= minute);

/** What starts on each of the days from `first` to `last`, all-day events aside. */
function sightingsByDay(plan: Plan, first: Day, last: Day): [Day, Sighting[]][] {
  const byDay = new Map<Day, Sighting[]>();
  const counts = new Map<string, number>();
  for (const occurrence of occurrencesBetween(plan, toDayId(first), toDayId(last + 1))) {
    const day = dayOf(occurrence.startMinute);
    if (isAllDay(occurrence) || day < first) continue;
    let sightings = byDay.get(day);
    if (!sightings) {
      byDay.set(day, (sightings = []));
      counts.clear();
    }
    const key = titleKey(occurrence.title);
    const nth = (counts.get(key) ?? 0) + 1;
    counts.set(key, nth);
    const before = lastEndedBy(sightings, occurrence.startMinute);
    sightings.push({ occurrence, key, nth, before, weight: 1 });
  }
  return [...byDay];
}

const countByTitle = (sightings: Sighting[]): Map<string, number> =>
  new Map(sightings.map(({ key, nth }) => [key, nth]));

/** Reads a bounded number of days through the index, so a plan of any size costs the same. */
export function historyFor(plan: Plan, day: Day, today: Day): History {
  const byDay = new Map(
    runsToRecall(plan, day, today).flatMap((run) => sightingsByDay(plan, ...run)),
  );
  const planned = byDay.get(day) ?? [];
  const plannedCounts = countByTitle(planned);
  const sightings = [...byDay].flatMap(([other, ofDay]) => {
    const counts = countByTitle(ofDay);
    const weight = likeness(other, day);
    for (const one of ofDay) {
      const isPlanned = (plannedCounts.get(one.key) ?? 0) >= (counts.get(one.key) ?? 0);
      one.weight = isPlanned ? weight * ALREADY_PLANNED_WEIGHT : weight;
    }
    return ofDay;
  });
  return { sightings, planned };
}

function scoreOf(sighting: Sighting, startMinute: Minute, previous?: Sighting): number {
  const { occurrence, before, weight } = sighting;
  const hoursApart =
    (minuteOfDay(occurrence.startMinute) - minuteOfDay(startMinute)) / MINUTES_PER_HOUR;
  const nearness = 1 / (1 + hoursApart ** 2);
  const follows =
    previous !== undefined &&
    before?.key === previous.key &&
    startMinute - previous.occurrence.endMinute <=
      occurrence.startMinute - before.occurrence.endMinute + SLACK_MINUTES;
  if (!follows) return weight * nearness;
  const following = before.nth === previous.nth ? FOLLOWING_SCORE : FOLLOWING_ANOTHER_SCORE;
  return weight * following * (1 + nearness);
}

interface Scored {
  sighting: Sighting;
  score: number;
}

/** Groups by `keyOf`, the group with the highest total first. */
function byTotal(all: Scored[], keyOf: (sighting: Sighting) => string | number): Scored[][] {
  const groups = new Map<string | number, { members: Scored[]; total: number }>();
  for (const one of all) {
    const key = keyOf(one.sighting);
    const group = groups.get(key) ?? { members: [], total: 0 };
    group.members.push(one);
    group.total += one.score;
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.total - a.total).map(({ members }) => members);
}

/** The best of those that have the title's usual length, so that one odd day does not set it. */
function typicalOf(sameTitle: Scored[]): Occurrence {
  const [usual = sameTitle] = byTotal(sameTitle, ({ occurrence }) => durationOf(occurrence));
  return usual.reduce((best, one) => (one.score > best.score ? one : best)).sighting.occurrence;
}

/**
 * Before any typing, what usually comes at this time or after the block before. Then whatever has a
 * word that starts with the letters typed, the usual titles first.
 */
export function suggestHabits(
  plan: Plan,
  { sightings, planned }: History,
  startMinute: Minute,
  typed: string,
): Habit[] {
  const letters = titleKey(typed);
  const previous = lastEndedBy(planned, startMinute);
  const scored = sightings
    .filter(({ key }) => hasWordStarting(key, letters))
    .map((sighting) => ({ sighting, score: scoreOf(sighting, startMinute, previous) }));
  const usual = byTotal(scored, ({ key }) => key).map(typicalOf);
  if (letters === '') return usual.slice(0, MOST_CHIPS);

  const byKey = new Map<string, Habit>();
  for (const habit of [...usual, ...eventsTitled(plan.events, letters, MOST_CHIPS)]) {
    const key = titleKey(habit.title);
    if (!byKey.has(key)) byKey.set(key, habit);
  }
  return [...byKey]
    .sort(([a], [b]) => Number(b.startsWith(letters)) - Number(a.startsWith(letters)))
    .slice(0, MOST_CHIPS)
    .map(([, habit]) => habit);
}
