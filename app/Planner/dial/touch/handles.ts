import type { Arc } from '../layout/arcs';
import {
  angleOf,
  type Band,
  degreesOf,
  FULL_TURN,
  lengthOf,
  type Point,
  pointAt,
  radiusOf,
  sweepOf,
  toRadians,
  turnBetween,
} from '../layout/geometry';
import { angleOfEnd, type End, shownEnds } from './grips';

/** A handle is a teardrop of this width, whose tip is `HANDLE_GAP` outside the ring. */
export const HANDLE_SIZE = 24;
export const HANDLE_GAP = 2;
/** Its target reaches this far out from the ring, and as far along the rim from its edge. */
export const HANDLE_TARGET = 44;
/** The target also reaches this far back, over the arc's own stretch of the rim. */
const BACK_REACH = 10;
/** How far a finger on its way to a handle may stray from the straight line. */
const STRAY = 6;

const knobRadius = (ring: Band): number => ring.outer + HANDLE_GAP + HANDLE_SIZE / 2;

/**
 * The way that a handle hangs from its edge: 1 is clockwise. That is away from the arc, unless the
 * arc so nearly closes the ring that its handles would meet.
 */
export function sideOf(arc: Arc, end: End, ring: Band): 1 | -1 {
  const opening = lengthOf(FULL_TURN - sweepOf(arc), knobRadius(ring));
  const wouldMeet = shownEnds(arc).length === 2 && opening < HANDLE_TARGET * 2;
  return (end === 'end') === wouldMeet ? -1 : 1;
}

export function handleCentre(arc: Arc, end: End, ring: Band): Point {
  const radius = knobRadius(ring);
  const hang = sideOf(arc, end, ring) * degreesOf(HANDLE_SIZE / 2, radius);
  return pointAt(angleOfEnd(arc, end) + hang, radius);
}

/** The end whose handle is under a touch. The targets lie wholly outside the ring. */
export function handleAt(point: Point, arc: Arc, ring: Band): End | undefined {
  const outside = radiusOf(point) - ring.outer;
  if (outside <= 0 || outside > HANDLE_TARGET) return undefined;
  return shownEnds(arc)
    .map((end) => {
      const turn = turnBetween(angleOfEnd(arc, end), angleOf(point));
      return { end, along: sideOf(arc, end, ring) * lengthOf(turn, knobRadius(ring)) };
    })
    .filter(({ along }) => along >= -BACK_REACH && along <= HANDLE_TARGET)
    .sort((a, b) => b.along - a.along)[0]?.end;
}

/** Where `point` lies for a finger at `from`: so far out from the centre, and so far clockwise. */
function offsetFrom(from: Point, point: Point): { out: number; across: number } {
  const turn = toRadians(turnBetween(angleOf(from), angleOf(point)));
  const radius = radiusOf(point);
  return { out: radius * Math.cos(turn) - radiusOf(from), across: radius * Math.sin(turn) };
}

/** Whether a finger has gone from `from` towards one of the arc's handles, more out than round. */
export function isHeadingForHandle(from: Point, point: Point, arc: Arc, ring: Band): boolean {
  const { out, across } = offsetFrom(from, point);
  return (
    out > Math.abs(across) &&
    shownEnds(arc).some((end) => {
      const handle = offsetFrom(from, handleCentre(arc, end, ring));
      const onLine = (handle.across * out) / handle.out;
      return (
        handle.out > Math.abs(handle.across) &&
        across >= Math.min(onLine, 0) - STRAY &&
        across <= Math.max(onLine, 0) + STRAY
      );
    })
  );
}
