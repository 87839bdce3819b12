import {
  type Context,
  draftSchema,
  type Plan,
  type PlannerEvent,
  type Scope,
  type SeriesException,
  seriesIdOf,
} from '../plan';
import { exceptionOn } from '../records/records';
import { deletionOf, fieldDifferences, ruleDayOf, spanOnClock } from '../repeat/exceptions';
import { occurrenceOn } from '../repeat/occurrences';
import { type Ending, endingOf, isRuleDay, ruleOf } from '../repeat/ruleDays';
import {
  type Day,
  dayOf,
  durationOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  toSpan,
  toTimes,
} from '../time/days';
import { ENDS_TOO_EARLY } from '../validation';
import { type Carried, carryExceptions } from './carryExceptions';
import { changeRepeat, endSeries, inOrder, stopRepeat } from './changeRepeat';
import { isPlaced, type SeriesEdit, splitsSeries } from './classify';
import { type Piece, splitAt, withoutDays } from './reach';
import { countDays, type Rewrite, ScopeRefusal } from './rewrite';
import { hasOccurrences, type Located, type Part, withExceptions } from './series';
import { shiftDays } from './shiftDays';
import { partsOf, wholeEnding } from './wholeSeries';

export interface EditedSeries {
  before: Part[];
  /** The series' parts, then a single event for each edited occurrence that it has no day for. */
  after: Part[];
  rewrites: Rewrite[];
  /** Each rewrite's event with its exceptions, its surplus days among them as cancelled. */
  parts: Part[];
  carried: Carried[];
  /** The `before` of the open occurrence among `carried`. */
  open: SeriesException;
}

/**
 * The open occurrence's exception with the edit laid over it, even if that leaves it empty. Times
 * that are given by hand are on the wall clock.
 */
export function openException(
  plan: Plan,
  { event, ruleDay }: Located,
  edit: SeriesEdit,
): SeriesException {
  const old = exceptionOn(plan, event.id, ruleDay);
  return {
    ...deletionOf(event, ruleDay),
    kind: 'modified',
    override: { ...old?.override, ...edit.fields, ...(isPlaced(edit) && toTimes(edit.span)) },
    ...(!isPlaced(edit) && old?.timeZone && { timeZone: old.timeZone }),
  };
}

function withDetails(plan: Plan, event: PlannerEvent, edit: SeriesEdit): PlannerEvent {
  const fields = fieldDifferences(event, edit.fields);
  const own = toSpan(event);
  const wanted = spanOnClock(plan, edit.span, undefined, event.timeZone);
  const timeOfDay = minuteOfDay((edit.changesStart ? wanted : own).startMinute);
  const startMinute = dayOf(own.startMinute) * MINUTES_PER_DAY + timeOfDay;
  const endMinute = startMinute + durationOf(edit.changesLength ? wanted : own);
  return { ...event, ...fields, ...toTimes({ startMinute, endMinute }) };
}

/** A shift keeps the series' count, as long as that still takes in the open occurrence. */
function endingAfterShift(rewrites: Rewrite[], openDay: Day): Ending | null {
  const { count } = wholeEnding(rewrites.map(({ before }) => before.event));
  const countTo = (day: Day): number =>
    rewrites.reduce((sum, rewrite) => sum + countDays(rewrite, day), 0);
  if (count === null || count === countTo(Infinity)) return null;
  return endingOf.count(Math.max(count, countTo(openDay + 1)));
}

function rewriteDays(
  rewrites: Rewrite[],
  { days, ending, slide }: SeriesEdit,
  scope: Scope,
): Rewrite[] {
  if (days?.kind === 'stop') return stopRepeat(rewrites);
  let changed = inOrder(rewrites);
  if (days?.kind === 'repeat') changed = changeRepeat(rewrites, days, scope);
  if (days?.kind === 'shift') changed = inOrder(shiftDays(rewrites, { ...days, slide }));
  const newEnding =
    ending ?? (days?.kind === 'shift' ? endingAfterShift(changed, days.to + slide) : null);
  return newEnding ? endSeries(changed, newEnding) : changed;
}

/** It keeps its series' UID, source and lineage, so that importing again still knows it. */
function singleEvent(
  { event, ruleDay, after }: Carried,
  id: string,
  context: Context,
): PlannerEvent {
  const { timeZone: seriesZone, ...rest } = event;
  const timeZone = after?.override?.startAt ? after.timeZone : seriesZone;
  return {
    ...rest,
    ...draftSchema.parse({ ...occurrenceOn(event, ruleDay, after?.override), recurrence: null }),
    ...(timeZone && { timeZone }),
    id,
    seriesId: seriesIdOf(event),
    updatedAt: context.now,
  };
}

const isSameRecord = (a: PlannerEvent, b: PlannerEvent): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** Applies an edit of one occurrence to all of its series, or to what is shown from it on. */
export function editSeries(
  plan: Plan,
  located: Located,
  edit: SeriesEdit,
  scope: Exclude<Scope, 'this'>,
  context: Context,
): EditedSeries {
  const { event, occurrence, ruleDay } = located;
  const before = partsOf(plan, event).map((part) => withExceptions(plan, part));
  let open = openException(plan, located, edit);

  const pieces = before.flatMap((part) => {
    const own: Piece[] =
      scope === 'following' && splitsSeries(edit)
        ? splitAt(plan, part, occurrence.startMinute, context)
        : [{ ...part, isReached: true }];
    return own.map((piece) => {
      if (part.event !== event || !isRuleDay(ruleOf(piece.event), ruleDay)) return piece;
      open = { ...open, eventId: piece.event.id };
      const others = piece.exceptions.filter((exception) => ruleDayOf(exception) !== ruleDay);
      return { ...piece, exceptions: [...others, open] };
    });
  });

  const started = pieces.map((piece): Rewrite => ({
    before: piece,
    event: piece.isReached ? withDetails(plan, piece.event, edit) : piece.event,
    moveDay: (day) => (piece.isReached ? day + edit.slide : day),
    surplus: [],
  }));
  const rewrites = rewriteDays(started, edit, scope).map((rewrite) => ({
    ...rewrite,
    event: isSameRecord(rewrite.event, rewrite.before.event)
      ? rewrite.before.event
      : { ...rewrite.event, updatedAt: context.now },
  }));
  const { parts, carried } = carryExceptions(plan, rewrites, open, edit);

  const stops = edit.days?.kind === 'stop';
  const isLeft = parts.some(hasOccurrences);
  if (!isLeft && !stops) throw new ScopeRefusal(ENDS_TOO_EARLY);
  const singles = carried.flatMap((one) => {
    const takesOver = stops && one.before === open;
    if (one.isInSeries || !(one.after ?? takesOver)) return [];
    const id = takesOver ? one.event.id : context.newId();
    return { event: singleEvent(one, id, context), exceptions: [] };
  });
  const kept = (isLeft ? parts : []).flatMap((part) => {
    const surplus = rewrites.find((rewrite) => rewrite.event === part.event)?.surplus ?? [];
    return withoutDays(part, surplus, context);
  });
  return { before, after: [...kept, ...singles], rewrites, parts, carried, open };
}
