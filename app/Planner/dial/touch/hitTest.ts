import { clamp, durationOf } from '../../time/days';
import { type Arc, inPaintOrder } from '../layout/arcs';
import {
  angleOf,
  distanceFromBand,
  lengthOf,
  middleAngle,
  type Point,
  radiusOf,
  sweepOf,
  turnBetween,
} from '../layout/geometry';
import { type End, type Grip, shownEnds } from './grips';
import { HANDLE_TARGET, handleAt } from './handles';
import type { DialScene } from './scene';

/** A touch this far inside the hub, or outside the ring, counts as on the ring. */
const RING_SLOP = { inner: 6, outer: 3 };
/** An arc of up to this many minutes is a sliver, and borrows `SLIVER_REACH` dp on each side. */
const SLIVER_MINUTES = 20;
const SLIVER_REACH = 5;
/** An arc of an hour, or half that on the 12-hour dial, has ends that a long-press can take. */
const LEAST_DEGREES_WITH_ENDS = 14.99;
/** A fifth, with room for a touch that is right on the line. */
const END_SHARE = 0.21;
const FREE_END_REACH = 3.1;

export type Hit =
  | { kind: 'arc'; arc: Arc; grip: Grip }
  | { kind: 'handle'; arc: Arc; grip: End }
  /** `freeEnd` is so close that a long-press takes it, although a tap adds. */
  | { kind: 'empty'; freeEnd?: { arc: Arc; grip: End } }
  | { kind: 'rim' }
  | { kind: 'none' };

/** An arc that is level with the touch. Lengths are in dp, at the touch's own radius. */
interface Level {
  arc: Arc;
  /** From the touch to the arc: 0 inside it. */
  distance: number;
  toMiddle: number;
  nearerEnd: End;
}

function levelOf(arc: Arc, angle: number, radius: number): Level {
  const half = sweepOf(arc) / 2;
  const pastMiddle = turnBetween(middleAngle(arc), angle);
  return {
    arc,
    distance: lengthOf(Math.max(0, Math.abs(pastMiddle) - half), radius),
    toMiddle: lengthOf(Math.abs(pastMiddle), radius),
    nearerEnd: pastMiddle < 0 ? 'start' : 'end',
  };
}

/** How far the touch is from the middle of the stretch of empty ring that it lies in. */
function toMiddleOfGap(levels: readonly Level[]): number {
  const toNearest = (end: End): number =>
    Math.min(...levels.filter((one) => one.nearerEnd === end).map((one) => one.distance));
  return Math.abs(toNearest('start') - toNearest('end')) / 2;
}

const canTakeEnd = ({ arc, nearerEnd }: Level): boolean =>
  sweepOf(arc) >= LEAST_DEGREES_WITH_ENDS && shownEnds(arc).includes(nearerEnd);

function hitOnRing(arcs: readonly Arc[], angle: number, radius: number, key?: string): Hit {
  const levels = inPaintOrder(arcs.filter((arc) => distanceFromBand(radius, arc) === 0))
    .reverse()
    .map((arc) => levelOf(arc, angle, radius));
  const covering = levels.filter(({ distance }) => distance === 0);
  const chosen = covering.find(({ arc }) => arc.key === key);
  const under = chosen ?? covering[0];

  // A sliver never borrows the middle of what it borrows from, nor from the chosen arc.
  const toOwnMiddle = under ? under.toMiddle : toMiddleOfGap(levels);
  const [sliver] = levels
    .filter(({ arc, distance }) => durationOf(arc) <= SLIVER_MINUTES && distance > 0)
    .filter(({ distance, toMiddle }) => distance <= SLIVER_REACH && toMiddle < toOwnMiddle)
    .sort((a, b) => a.toMiddle - b.toMiddle);
  if (sliver && !chosen) return { kind: 'arc', arc: sliver.arc, grip: 'body' };

  if (under) {
    const isNearEnd = under.toMiddle >= lengthOf(sweepOf(under.arc) * (0.5 - END_SHARE), radius);
    const grip = isNearEnd && canTakeEnd(under) ? under.nearerEnd : 'body';
    return { kind: 'arc', arc: under.arc, grip };
  }
  const [nearest] = levels.sort((a, b) => a.distance - b.distance);
  return nearest && nearest.distance <= FREE_END_REACH && canTakeEnd(nearest)
    ? { kind: 'empty', freeEnd: { arc: nearest.arc, grip: nearest.nearerEnd } }
    : { kind: 'empty' };
}

/** The arc that stands out: within its own shape, it lies over all others. */
export interface Selection {
  key: string;
  /** It was pointed out rather than taken hold of, so it has no handles and a swipe leaves it be. */
  isOnlyHighlighted: boolean;
}

/** What is under a touch on the dial. */
export function hitTest(point: Point, { arcs, ring }: DialScene, selection?: Selection): Hit {
  const selected = arcs.find(({ key }) => key === selection?.key);
  const handle = selected && !selection?.isOnlyHighlighted && handleAt(point, selected, ring);
  if (handle) return { kind: 'handle', arc: selected, grip: handle };

  const radius = radiusOf(point);
  if (radius < ring.inner - RING_SLOP.inner || radius > ring.outer + HANDLE_TARGET) {
    return { kind: 'none' };
  }
  if (radius > ring.outer + RING_SLOP.outer) return { kind: 'rim' };
  const onRing = clamp(radius, ring.inner + 1, ring.outer - 1);
  return hitOnRing(arcs, angleOf(point), onRing, selection?.key);
}
