import { durationOf, MINUTES_PER_DAY, type Span } from '../../time/days';
import { SNAP_MINUTES } from '../layout/period';
import type { Grip } from './grips';

/** An edge attracts from this many dp. Edges that lie close pull less, leaving marks between. */
const PULL = { most: 5.2, least: 3.2, usualShare: 1 / 3, greatestShare: 0.45 };
/** A finger that stays flush for this long is moving slowly, and may want a mark beside the edge. */
const LINGER_MS = 150;
/** Those marks are then spread out between the end of the pull and this many dp from the edge. */
const CATCH_UP = 12;

/** Travel is in minutes from where the drag began. */
export interface Magnet {
  /** Each travel that brings the dragged span flush with a neighbour. */
  stops: readonly number[];
  /** What the finger's travel counts as. */
  travel: number;
  /** When the finger came to the stop at `travel`; null between stops. */
  flushSinceMs: number | null;
  /** The stop that the finger is slowly leaving. */
  leaving: number | null;
}

/** A body butts against its neighbours, and an end can meet any edge. `span` may have no length. */
export function magnetFor(span: Span, grip: Grip | 'sweep', neighbours: readonly Span[]): Magnet {
  const stops = neighbours.flatMap(({ startMinute, endMinute }) => {
    if (grip === 'body') return [endMinute - span.startMinute, startMinute - span.endMinute];
    const held = grip === 'start' ? span.startMinute : span.endMinute;
    return [startMinute - held, endMinute - held];
  });
  const leavesValidLength = (stop: number): boolean => {
    const longer = { start: -stop, end: stop, sweep: Math.abs(stop), body: 0 }[grip];
    const duration = durationOf(span) + longer;
    return grip === 'body' || (duration >= SNAP_MINUTES && duration <= MINUTES_PER_DAY);
  };
  return {
    // An edge that the span starts against would swallow every nudge.
    stops: [...new Set(stops)].filter((stop) => stop !== 0 && leavesValidLength(stop)),
    travel: 0,
    flushSinceMs: null,
    leaving: null,
  };
}

/** In minutes from a stop towards `travel`: to the next stop, or to where the drag began. */
function roomBeside(stop: number, travel: number, stops: readonly number[]): number {
  const side = travel < stop ? -1 : 1;
  return Math.min(...[0, ...stops].map((next) => (next - stop) * side).filter((room) => room > 0));
}

function pullIn(room: number, minutesPerDp: number): number {
  const wanted = Math.max(room * PULL.usualShare, PULL.least * minutesPerDp);
  return Math.min(wanted, PULL.most * minutesPerDp, room * PULL.greatestShare);
}

/** Follows the finger to `travel`. */
export function attract(
  magnet: Magnet,
  travel: number,
  minutesPerDp: number,
  atMs: number,
): Magnet {
  const { stops, flushSinceMs } = magnet;
  const stop = stops.find(
    (one) =>
      Math.abs(travel - one) <= PULL.most * minutesPerDp &&
      Math.abs(travel - one) <= pullIn(roomBeside(one, travel, stops), minutesPerDp),
  );
  const hasLingered = flushSinceMs !== null && atMs - flushSinceMs >= LINGER_MS;
  const leaving = hasLingered ? magnet.travel : magnet.leaving;
  if (stop !== undefined) {
    const sinceMs = stop === magnet.travel ? (flushSinceMs ?? atMs) : atMs;
    return { stops, travel: stop, flushSinceMs: sinceMs, leaving };
  }

  const free = { stops, travel, flushSinceMs: null, leaving: null };
  if (leaving === null) return free;
  const room = roomBeside(leaving, travel, stops);
  const pull = pullIn(room, minutesPerDp);
  const caughtUp = Math.min(CATCH_UP * minutesPerDp, room - pull);
  const distance = Math.abs(travel - leaving);
  const firstMark = SNAP_MINUTES / 2;
  if (distance >= caughtUp || pull <= firstMark) return free;
  const spread = firstMark + ((distance - pull) / (caughtUp - pull)) * (caughtUp - firstMark);
  return { ...free, travel: leaving + Math.sign(travel - leaving) * spread, leaving };
}
