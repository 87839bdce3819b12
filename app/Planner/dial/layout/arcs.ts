import type { Occurrence } from '../../plan';
import { byStart, occurrenceKey } from '../../repeat/occurrences';
import {
  clipTo,
  durationOf,
  isAllDay,
  MINUTES_PER_HOUR,
  overlaps,
  type Span,
} from '../../time/days';
import { type Band, FULL_TURN, type Sector, thicknessOf } from './geometry';
import { assignLanes, type InLane } from './lanes';
import { type Period, sectorFor } from './period';

export const MAX_LANES = 4;
const LONG_BLOCK_MINUTES = 4 * MINUTES_PER_HOUR;
/** Enough for one curved line of text. */
const SLIM_LANE = { share: 1 / 3, least: 20 };

/** The part of an occurrence that a period shows; its span is clipped to the period. */
export interface Arc extends Span, Sector {
  key: string;
  occurrence: Occurrence;
  /** 1 is outermost. */
  lane: number;
  /** It found no free lane, and lies over the last one. */
  overflows: boolean;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

type Piece = InLane<Span & { occurrence: Occurrence }>;

/** How thick each of a group's lanes is. A lane of long blocks gives up what its titles don't need. */
function laneThicknesses(group: readonly Piece[], laneCount: number, room: Band): number[] {
  const isSlim = Array.from({ length: laneCount }, () => true);
  for (const { lane, occurrence } of group) {
    if (durationOf(occurrence) < LONG_BLOCK_MINUTES) isSlim[Math.min(lane, laneCount - 1)] = false;
  }
  const whole = thicknessOf(room);
  const slimCount = isSlim.filter(Boolean).length;
  if (slimCount === laneCount) return isSlim.map(() => whole / laneCount);
  const slim = Math.min(whole / laneCount, Math.max(whole * SLIM_LANE.share, SLIM_LANE.least));
  const rest = (whole - slim * slimCount) / (laneCount - slimCount);
  return isSlim.map((is) => (is ? slim : rest));
}

/** Gives each piece its own lane's band, and those inside it that are free for all of its time. */
function withBands(group: readonly Piece[], room: Band, mostLanes: number): (Piece & Band)[] {
  const lanesUsed = group.reduce((most, { lane }) => Math.max(most, lane + 1), 0);
  const laneCount = Math.min(lanesUsed, mostLanes);
  const thicknesses = laneThicknesses(group, laneCount, room);
  const outerEdgeOf = (lane: number): number =>
    thicknesses.slice(0, lane).reduce((radius, thickness) => radius - thickness, room.outer);
  const drawnLane = ({ lane }: Piece): number => Math.min(lane, laneCount - 1);

  return group.map((piece) => {
    const lane = drawnLane(piece);
    const isTaken = (inner: number): boolean =>
      group.some((other) => drawnLane(other) === inner && overlaps(other, piece));
    let nextTaken = lane + 1;
    while (nextTaken < laneCount && !isTaken(nextTaken)) nextTaken += 1;
    return { ...piece, inner: outerEdgeOf(nextTaken), outer: outerEdgeOf(lane) };
  });
}

/**
 * The arcs of a period, in time order. Each group of overlapping events divides the ring among its
 * own lanes. All-day events take the outer lanes as thin bands, so that they never thin the day.
 */
export function layOutArcs(occurrences: readonly Occurrence[], period: Period, ring: Band): Arc[] {
  const visible = occurrences.filter((occurrence) => overlaps(occurrence, period));
  const banded = visible.filter(isAllDay).slice(0, MAX_LANES - 1);
  const bandEdge = (lane: number): number => ring.outer - (lane * thicknessOf(ring)) / MAX_LANES;
  const room = { inner: ring.inner, outer: bandEdge(banded.length) };

  const arcOf = (occurrence: Occurrence, lane: number, band: Band): Arc => {
    const span = clipTo(occurrence, period);
    const isTimed = !isAllDay(occurrence);
    return {
      ...span,
      ...sectorFor(span, period, band),
      ...(!isTimed && { to: FULL_TURN }),
      key: occurrenceKey(occurrence),
      occurrence,
      lane: Math.min(lane + 1, MAX_LANES),
      overflows: lane >= MAX_LANES,
      continuesBefore: isTimed && occurrence.startMinute < period.startMinute,
      continuesAfter: isTimed && occurrence.endMinute > period.endMinute,
    };
  };

  const pieces = visible
    .filter((occurrence) => !banded.includes(occurrence))
    .map((occurrence) => ({ ...clipTo(occurrence, period), occurrence }))
    .sort(byStart);
  return [
    ...banded.map((occurrence, lane) =>
      arcOf(occurrence, lane, { inner: bandEdge(lane + 1), outer: bandEdge(lane) }),
    ),
    ...assignLanes(pieces)
      .flatMap((group) => withBands(group, room, MAX_LANES - banded.length))
      .map((piece) => arcOf(piece.occurrence, banded.length + piece.lane, piece)),
  ];
}

/** Bottom to top. Where arcs share the last lane, the shorter lies on top so that each shows. */
export const inPaintOrder = (arcs: readonly Arc[]): Arc[] =>
  [...arcs].sort((a, b) => b.to - b.from - (a.to - a.from));
