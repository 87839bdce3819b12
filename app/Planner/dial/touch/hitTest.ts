import { type Minute, modulo } from '../../time/days';
import { type Arc, inPaintOrder } from '../layout/arcs';
import {
  angleOf,
  type Band,
  distanceFromBand,
  FULL_TURN,
  lengthOf,
  middleRadius,
  type Point,
  radiusOf,
  sectorLength,
  thicknessOf,
} from '../layout/geometry';
import { minutesIn, type Period, snappedMinuteAt } from '../layout/period';

/** Small arcs are widened to this. */
const TARGET = 40;
const LEAST_REACH = 6;
/** An arc shorter than this also wins touches on the edge of a longer neighbour. */
const SLIVER = 12;
const SLIVER_REACH = 10;
const HUB_SLOP = 6;
/** The numerals count as the ring beside them. */
const RIM_SLOP = 33;
/** In a gap of these lengths, the middle third is empty ring, however small its neighbours. */
const KEPT_GAP_MINUTES = { least: 19, most: 120 };

export type Hit = { kind: 'arc'; arc: Arc } | { kind: 'empty'; minute: Minute } | { kind: 'none' };

interface Nearness {
  arc: Arc;
  /** Degrees on from the arc's end to the touch, and from the touch on to its start. */
  behind: number;
  ahead: number;
  along: number;
  across: number;
}

function nearnessOf(arc: Arc, angle: number, radius: number): Nearness {
  const isWithin = angle >= arc.from && angle < arc.to;
  const behind = isWithin ? 0 : modulo(angle - arc.to, FULL_TURN);
  const ahead = isWithin ? 0 : modulo(arc.from - angle, FULL_TURN);
  const along = lengthOf(Math.min(behind, ahead), middleRadius(arc));
  return { arc, behind, ahead, along, across: distanceFromBand(radius, arc) };
}

const reachOf = (size: number): number => Math.max(LEAST_REACH, (TARGET - size) / 2);

function nearest(candidates: Nearness[]): Arc | undefined {
  const distance = ({ along, across }: Nearness): number => Math.hypot(along, across);
  return candidates.sort((a, b) => distance(a) - distance(b))[0]?.arc;
}

function isMidGap(level: Nearness[], period: Period): boolean {
  const behind = Math.min(...level.map((near) => near.behind));
  const ahead = Math.min(...level.map((near) => near.ahead));
  const minutes = minutesIn(behind + ahead, period);
  const isKept = minutes >= KEPT_GAP_MINUTES.least && minutes <= KEPT_GAP_MINUTES.most;
  return isKept && Math.min(behind, ahead) >= (behind + ahead) / 3;
}

function arcAt(
  arcs: readonly Arc[],
  angle: number,
  radius: number,
  period: Period,
): Arc | undefined {
  const all = inPaintOrder(arcs)
    .reverse()
    .map((arc) => nearnessOf(arc, angle, radius));
  const level = all.filter(({ across }) => across === 0);

  const under = level.find(({ along }) => along === 0)?.arc;
  if (under) {
    const length = sectorLength(under);
    const slivers = level.filter(
      ({ arc, along }) =>
        sectorLength(arc) < Math.min(SLIVER, length / 2) &&
        along <= Math.min(SLIVER_REACH, length / 4),
    );
    return nearest(slivers) ?? under;
  }
  if (isMidGap(level, period)) return undefined;
  return nearest(
    all.filter(
      ({ arc, along, across }) =>
        along <= reachOf(sectorLength(arc)) && across <= reachOf(thicknessOf(arc)),
    ),
  );
}

/** What a touch on the dial means. */
export function hitTest(point: Point, arcs: readonly Arc[], period: Period, ring: Band): Hit {
  const touched = radiusOf(point);
  if (touched < ring.inner - HUB_SLOP || touched > ring.outer + RIM_SLOP) return { kind: 'none' };
  const radius = Math.min(Math.max(touched, ring.inner + 1), ring.outer - 1);
  const angle = angleOf(point);
  const arc = arcAt(arcs, angle, radius, period);
  return arc ? { kind: 'arc', arc } : { kind: 'empty', minute: snappedMinuteAt(angle, period) };
}
