import { clashes } from '../lists/busyTime';
import { isBlockAround, isClash } from '../lists/overlapNote';
import type { Occurrence, OccurrenceRef, Plan } from '../plan';
import { byStart, isSameOccurrence, occurrencesBetween } from '../repeat/occurrences';
import {
  clipTo,
  dayOf,
  durationOf,
  isAllDay,
  type Minute,
  MINUTES_PER_DAY,
  overlaps,
  shiftSpan,
  type Span,
  toDayId,
} from '../time/days';

/** An occurrence at the times `to`, whether or not the plan has it there yet. */
export interface Arrival {
  occurrence: OccurrenceRef;
  to: Span;
  /** Where it came from, if that is known. */
  from?: Span;
}

export interface Push {
  occurrence: Occurrence;
  to: Span;
}

/** A plan with no gap at all would be pushed for ever, so a push reaches this far each way. */
const REACH_MINUTES = MINUTES_PER_DAY;

/** The timed occurrences within a push's reach of the arrival, by start, without its own. */
export function neighboursOf(plan: Plan, { occurrence, to }: Arrival): Occurrence[] {
  const [first, last] = [to.startMinute - REACH_MINUTES, to.endMinute + REACH_MINUTES];
  return occurrencesBetween(plan, toDayId(dayOf(first)), toDayId(dayOf(last) + 1)).filter(
    (other) => !isAllDay(other) && !isSameOccurrence(other, occurrence),
  );
}

const sharedMinutes = (a: Span, b: Span): number => durationOf(clipTo(a, b));

const runsInto = (span: Span, other: Span): boolean =>
  clashes(span, other) && !isBlockAround(other, span);

/**
 * What the arrival runs into. An overlap that it already had counts only if it eats further in. A
 * long block runs into what its edge passes over, but not into what it is set down around.
 */
export const hitBy = ({ from, to }: Arrival, neighbours: readonly Occurrence[]): Occurrence[] =>
  neighbours.filter((other) => {
    if (!from || !overlaps(other, from)) {
      return from && overlaps(from, to) ? runsInto(to, other) : isClash(to, other);
    }
    const shared = sharedMinutes(other, to);
    return isClash(other, to) && shared > sharedMinutes(other, from) && shared < durationOf(to);
  });

/** The same span with time running backwards, so that one rule serves both sides. */
const mirrored = ({ startMinute, endMinute }: Span): Span => ({
  startMinute: -endMinute,
  endMinute: -startMinute,
});

interface Link extends Span {
  occurrence: Occurrence;
  isHit: boolean;
}

/** How far each event is delayed. Events that overlapped by choice do not push one another. */
function delaysAfter(obstacle: Span, links: Link[]): Map<Link, number> {
  const delays = new Map<Link, number>();
  for (const link of links.sort(byStart)) {
    if (link.startMinute >= obstacle.endMinute + REACH_MINUTES) break;
    let delay = link.isHit ? obstacle.endMinute - link.startMinute : 0;
    delays.forEach((minutes, pushed) => {
      const landed = shiftSpan(pushed, minutes);
      if (pushed.endMinute > link.startMinute || isBlockAround(link, landed)) return;
      delay = Math.max(delay, landed.endMinute - link.startMinute);
    });
    if (delay > 0) delays.set(link, delay);
  }
  return delays;
}

function pushToward(
  side: 1 | -1,
  obstacle: Span,
  hit: readonly Occurrence[],
  neighbours: readonly Occurrence[],
): Push[] {
  const facing = side === 1 ? (span: Span): Span => span : mirrored;
  const links = neighbours.map((occurrence): Link => {
    return { ...facing(occurrence), occurrence, isHit: hit.includes(occurrence) };
  });
  return [...delaysAfter(facing(obstacle), links)].map(([{ occurrence }, minutes]) => ({
    occurrence,
    to: shiftSpan(occurrence, side * minutes),
  }));
}

const middleOf = (span: Span): number => (span.startMinute + span.endMinute) / 2;

/** A stretched end drives all that it hits before it. Otherwise each goes where its middle lies. */
function goesLater(other: Span, { from, to }: Arrival): boolean {
  if (from?.startMinute === to.startMinute) return true;
  return from?.endMinute !== to.endMinute && middleOf(other) >= middleOf(to);
}

/**
 * The least moves that clear the way for an arrival, with every gap taking up some of the delay.
 * Nothing that has ended moves, and the earlier side stays as it is if it has no room before `now`.
 */
export function pushesFor(
  arrival: Arrival,
  neighbours: readonly Occurrence[],
  now: Minute,
): Push[] {
  const { to } = arrival;
  const hit = hitBy(arrival, neighbours).filter(({ endMinute }) => endMinute > now);
  const laterHit = hit.filter((other) => goesLater(other, arrival));
  const earlierHit = hit.filter((other) => !laterHit.includes(other));
  const earlier = pushToward(-1, to, earlierHit, neighbours);
  const hasRoomEarlier = earlier.every((push) => push.to.startMinute >= now);
  return [...pushToward(1, to, laterHit, neighbours), ...(hasRoomEarlier ? earlier : [])];
}

/** For an event that runs late: whatever it has run into or passed since `from` goes after it. */
export function pushesAfterDelay(plan: Plan, arrival: Required<Arrival>, now: Minute): Push[] {
  const { from, to } = arrival;
  const neighbours = neighboursOf(plan, arrival);
  const overrun = { startMinute: from.startMinute, endMinute: to.endMinute };
  const hit = neighbours.filter(
    (other) =>
      other.startMinute >= from.endMinute && other.endMinute > now && isClash(other, overrun),
  );
  return pushToward(1, to, hit, neighbours);
}
