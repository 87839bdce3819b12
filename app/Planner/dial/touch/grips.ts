import { isAllDay } from '../../time/days';
import type { Arc } from '../layout/arcs';
import {
  angleOf,
  degreesOf,
  distanceFromBand,
  FULL_TURN,
  lengthOf,
  middleAngle,
  middleRadius,
  type Point,
  radiusOf,
  type Sector,
  sectorLength,
  turnBetween,
} from '../layout/geometry';

export type Grip = 'start' | 'body' | 'end';

/** Handles are at least this far apart, and an arc shorter than this is all body. */
const HANDLE_SPACING = 66;
const HANDLE_REACH = 22;
const END_ZONE = 28;
/** Half the width of the body that stays between spread handles. */
const SPREAD_BODY_REACH = 14;
const ACROSS_SLOP = 12;
const END_SLOP = 4;

/** Dragging would give an all-day event times, which is the editor's job. */
export const isDraggable = (arc: Arc): boolean => !isAllDay(arc.occurrence);

/** Degrees from each end out to its handle: apart on a short arc, and back on a near-whole ring. */
export function handleSpread(sector: Sector): number {
  const radius = middleRadius(sector);
  const half = sectorLength(sector) / 2;
  const farthest = lengthOf(FULL_TURN / 2, radius) - HANDLE_REACH;
  return degreesOf(Math.min(Math.max(half, HANDLE_SPACING / 2), farthest) - half, radius);
}

/** In dp along the arc from its middle: positive towards its end. */
const offsetOf = (arc: Arc, point: Point): number =>
  lengthOf(turnBetween(middleAngle(arc), angleOf(point)), middleRadius(arc));

function endAt(arc: Arc, offset: number): Grip {
  if (offset < 0) return arc.continuesBefore ? 'body' : 'start';
  return arc.continuesAfter ? 'body' : 'end';
}

/** What a long-press takes hold of, before any handle has shown. */
export function gripOnLift(arc: Arc, point: Point): Grip {
  const length = sectorLength(arc);
  const offset = offsetOf(arc, point);
  const isNearEnd = Math.abs(offset) > length / 2 - Math.min(END_ZONE, length / 3);
  return length >= HANDLE_SPACING && isNearEnd ? endAt(arc, offset) : 'body';
}

/** What a touch takes hold of on an arc that shows its handles; null if it is elsewhere. */
export function gripOnSelected(arc: Arc, point: Point): Grip | null {
  const half = sectorLength(arc) / 2;
  const offset = offsetOf(arc, point);
  const toHandle = half + lengthOf(handleSpread(arc), middleRadius(arc));
  const end = endAt(arc, offset);
  const reach = end === 'body' ? Math.max(half, HANDLE_REACH) : toHandle + HANDLE_REACH;
  if (distanceFromBand(radiusOf(point), arc) > ACROSS_SLOP || Math.abs(offset) > reach) return null;

  // Past the arc's own ends only the handle counts, since a neighbour may lie there.
  const isPastEnd = Math.abs(offset) > Math.max(half, SPREAD_BODY_REACH) + END_SLOP;
  if (isPastEnd && Math.abs(radiusOf(point) - middleRadius(arc)) > HANDLE_REACH) return null;

  const bodyReach =
    half * 2 < HANDLE_SPACING ? SPREAD_BODY_REACH : Math.max(half / 3, toHandle - END_ZONE);
  return Math.abs(offset) > bodyReach ? end : 'body';
}
