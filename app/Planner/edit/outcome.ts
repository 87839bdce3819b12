import type { EventDetails, Occurrence, Plan } from '../plan';
import { differences, fieldDifferences, ruleDayOf } from '../repeat/exceptions';
import { shownOccurrence } from '../repeat/occurrences';
import { countRuleDays, isRuleDay, lastRuleDay, ruleDaysIn, ruleOf } from '../repeat/ruleDays';
import { type Day, dayOf, type Minute, type Span, toSpan } from '../time/days';
import { ZONE_REACH_DAYS } from '../time/realTime';
import { type Carried, isSameTimeOfDay } from './carryExceptions';
import { changesRepeat, changesTime, type SeriesEdit, splitsSeries } from './classify';
import type { EditedSeries } from './editSeries';
import type { Rewrite } from './rewrite';
import type { Located, Part } from './series';

/** A series with more rule days than this is spoken of as endless, and is not walked. */
const MOST_COUNTED = 5000;
/** Enough of an endless part's first rule days to hold each of its weekdays, or a leap day. */
const SAMPLE_SIZE = 60;

/** Some of a series' occurrences. */
export interface Tally {
  /** Infinity when they have no end. */
  count: number;
  lastDay: Day;
}

export type OwnValue = 'time' | Exclude<keyof EventDetails, 'startAt' | 'endAt'>;

/** What an edit does to a series in one scope. */
export interface Outcome {
  /** The events that change. With a new repeat or ending, all that are then in the scope. */
  events: Tally;
  /** How many keep a value of their own in place of the new one. */
  keepOwn: Map<OwnValue, number>;
  /** New times that differ from the open occurrence's. */
  otherTimes: Span[];
  /** Counted up to the series' new end, or else up to the open occurrence. */
  removed: number;
  /** Which are removed beyond those, from a series that had no end. */
  removedLater: 'all' | 'some' | null;
  leftSingle: number;
}

const isEndless = ({ event }: Pick<Part, 'event'>): boolean =>
  countRuleDays(ruleOf(event)) > MOST_COUNTED;

/** The rule days on which a part shows no exception: for an endless one, a sample from `from`. */
function plainDays(part: Part, from = -Infinity): Day[] {
  const rule = ruleOf(part.event);
  const { cadence } = rule;
  const excepted = new Set(part.exceptions.map(ruleDayOf));
  const sampleEnd =
    cadence.countBefore(Math.max(from, cadence.first)) + excepted.size + SAMPLE_SIZE;
  const beyond = isEndless(part) ? cadence.dayAt(sampleEnd) : Infinity;
  return ruleDaysIn(rule, -Infinity, beyond).filter((day) => !excepted.has(day));
}

const shownStart = (plan: Plan, { event }: Part, ruleDay: Day): Minute =>
  shownOccurrence(plan, event, ruleDay).startMinute;

function tallyDays(plan: Plan, part: Part, days: Day[]): Tally {
  const last = days.at(-1);
  if (last === undefined) return { count: 0, lastDay: -Infinity };
  if (isEndless(part)) return { count: Infinity, lastDay: Infinity };
  return { count: days.length, lastDay: dayOf(shownStart(plan, part, last)) };
}

const tallyOne = ({ startMinute }: Span): Tally => ({ count: 1, lastDay: dayOf(startMinute) });

const total = (tallies: Tally[]): Tally =>
  tallies.reduce(
    (a, b) => ({ count: a.count + b.count, lastDay: Math.max(a.lastDay, b.lastDay) }),
    { count: 0, lastDay: -Infinity },
  );

/** The parts' occurrences that start at `from` or later. */
export function tallyFrom(plan: Plan, parts: Part[], from = -Infinity): Tally {
  return total(
    parts.flatMap((part) => {
      const rule = ruleOf(part.event);
      const days = plainDays(part, dayOf(from));
      // Only the days next to `from` need their times worked out.
      const first = days.findIndex(
        (day) => day >= dayOf(from) - ZONE_REACH_DAYS && shownStart(plan, part, day) >= from,
      );
      const edited = part.exceptions
        .filter((one) => one.kind === 'modified' && isRuleDay(rule, ruleDayOf(one)))
        .map((one) => shownOccurrence(plan, part.event, ruleDayOf(one), one))
        .filter(({ startMinute }) => startMinute >= from);
      return [tallyDays(plan, part, first < 0 ? [] : days.slice(first)), ...edited.map(tallyOne)];
    }),
  );
}

const shownBefore = (plan: Plan, { rewrite, before }: Carried): Occurrence =>
  shownOccurrence(plan, rewrite.before.event, ruleDayOf(before), before);

const shownAfter = (plan: Plan, { event, ruleDay, after }: Carried): Occurrence =>
  shownOccurrence(plan, event, ruleDay, after ?? undefined);

function ownValuesKept(plan: Plan, carried: Carried, edit: SeriesEdit): OwnValue[] {
  const { event, ruleDay, after } = carried;
  const override = after?.override ?? {};
  const kept = OWN_FIELDS.filter((field) => field in edit.fields && field in override);
  const keepsTime =
    changesTime(edit) &&
    !isSameTimeOfDay(shownAfter(plan, carried), shownOccurrence(plan, event, ruleDay));
  return keepsTime ? ['time', ...kept] : kept;
}

const OWN_FIELDS = ['title', 'categoryId', 'color', 'location', 'notes', 'reminder'] as const;

/** The days of a rewritten part that no carried exception accounts for, and that look different. */
function changedDays(rewrite: Rewrite, part: Part, carried: Carried[]): Day[] {
  const { before, event, moveDay } = rewrite;
  const oldRule = ruleOf(before.event);
  const settled = new Set(
    carried.filter((one) => one.isInSeries && one.event === event).map(({ ruleDay }) => ruleDay),
  );
  const looksDifferent =
    Object.keys(fieldDifferences(before.event, event)).length > 0 ||
    !isSameTimeOfDay(toSpan(before.event), toSpan(event));
  return plainDays(part).filter(
    (day) =>
      !settled.has(day) && (looksDifferent || moveDay(day) !== day || !isRuleDay(oldRule, day)),
  );
}

function removals(
  { rewrites, carried, parts, open }: EditedSeries,
  { ruleDay }: Located,
  edit: SeriesEdit,
): Pick<Outcome, 'removed' | 'removedLater'> {
  const ends = !parts.some(isEndless);
  const horizon = Math.max(
    ruleDay,
    ...parts.map(({ event }) => (ends ? lastRuleDay(ruleOf(event)) : ruleDay)),
  );
  const reachedIds = new Set(
    rewrites.filter(({ before }) => before.isReached).map(({ event }) => event.id),
  );
  const hosts = parts.map(({ event, exceptions }) => ({
    id: event.id,
    rule: ruleOf(event),
    taken: new Set([
      ...exceptions.map(ruleDayOf),
      ...carried.filter((one) => one.isInSeries && one.event === event).map((one) => one.ruleDay),
    ]),
  }));

  const staysAlone = (one: Carried): boolean =>
    one.after !== null || (one.before === open && edit.days?.kind === 'stop');
  let removed = carried.filter((one) => !one.isInSeries && !staysAlone(one)).length;
  let removedLater: Outcome['removedLater'] = null;
  for (const { before, moveDay } of rewrites) {
    const isShared = edit.days?.kind === 'repeat' && before.isReached;
    const own = hosts.filter(({ id }) => (isShared ? reachedIds.has(id) : id === before.event.id));
    const wasEndless = isEndless(before);
    for (const day of plainDays(before, horizon).map(moveDay)) {
      const host = own.find(({ rule, taken }) => isRuleDay(rule, day) && !taken.has(day));
      if (host) host.taken.add(day);
      else if (wasEndless && day > horizon) removedLater = ends ? 'all' : 'some';
      else removed++;
    }
  }
  return { removed, removedLater };
}

export function outcomeOf(
  plan: Plan,
  located: Located,
  edit: SeriesEdit,
  edited: EditedSeries,
  from: Minute,
): Outcome {
  const { rewrites, carried, parts, after, open } = edited;
  const tallies: Tally[] = [];
  const keepOwn = new Map<OwnValue, number>();
  const otherTimes: Span[] = [];
  const noteNewTime = (time: Span): void => {
    if (![edit.span, ...otherTimes].some((one) => isSameTimeOfDay(one, time)))
      otherTimes.push(time);
  };

  for (const one of carried) {
    if (!one.isInSeries || !one.rewrite.before.isReached) continue;
    const [was, is] = [shownBefore(plan, one), shownAfter(plan, one)];
    if (one.before === open || Object.keys(differences(was, is)).length > 0)
      tallies.push(tallyOne(is));
    if (one.before === open) continue;
    if (!isSameTimeOfDay(was, is)) noteNewTime(shownOccurrence(plan, one.event, located.ruleDay));
    for (const value of ownValuesKept(plan, one, edit))
      keepOwn.set(value, (keepOwn.get(value) ?? 0) + 1);
  }

  const reached: Part[] = [];
  for (const rewrite of rewrites) {
    const part = rewrite.before.isReached && parts.find(({ event }) => event === rewrite.event);
    if (!part) continue;
    reached.push(part);
    const days = changedDays(rewrite, part, carried);
    tallies.push(tallyDays(plan, part, days));
    if (days.length > 0 && !isSameTimeOfDay(toSpan(rewrite.before.event), toSpan(part.event))) {
      noteNewTime(shownOccurrence(plan, part.event, located.ruleDay));
    }
  }

  const leftSingle = after.filter(({ event }) => !event.recurrence).length;
  if (!changesRepeat(edit)) {
    return {
      events: total(tallies),
      keepOwn,
      otherTimes,
      removed: 0,
      removedLater: null,
      leftSingle,
    };
  }
  const stops = edit.days?.kind === 'stop';
  return {
    events: tallyFrom(plan, reached, splitsSeries(edit) ? -Infinity : from),
    keepOwn,
    otherTimes,
    ...removals(edited, located, edit),
    leftSingle: leftSingle - (stops ? 1 : 0),
  };
}
