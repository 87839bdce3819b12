import type { Arc } from '../layout/arcs';
import {
  degreesOf,
  FULL_TURN,
  middleAngle,
  middleRadius,
  type Sector,
  sectorLength,
  sweepOf,
} from '../layout/geometry';
import { ARC_GAP, chevronPath } from './paths';

/** The gap at the top of the dial, where the period's end meets its start. */
export const SEAM_WIDTH = 8;
const LEAST_CUT_DEGREES = 12;
const MARK_ROOM = 12;
const MARK_SIZE = 3.5;

/** The seam trims the arcs that reach it, except those that are too narrow to spare the width. */
export const isUnderSeam = (sector: Sector): boolean => sweepOf(sector) >= LEAST_CUT_DEGREES;

function clearOfSeam(arc: Arc): Sector {
  const { from, to, inner, outer } = arc;
  const half = isUnderSeam(arc) ? degreesOf((SEAM_WIDTH - ARC_GAP) / 2, middleRadius(arc)) : 0;
  return { from: Math.max(from, half), to: Math.min(to, FULL_TURN - half), inner, outer };
}

// A short arc has no room at its ends, so its one mark sits at the rim.
const isShort = (arc: Arc): boolean => sectorLength(arc) < MARK_ROOM * 4;

/** Where the arrowheads lie: one at each end that the period clips. */
export function continuesMarks(arc: Arc): Sector[] {
  if (!arc.continuesBefore && !arc.continuesAfter) return [];
  const seen = clearOfSeam(arc);
  const markAt = (angle: number, radius: number): Sector => {
    const half = degreesOf(MARK_SIZE / 2, radius);
    const [inner, outer] = [radius - MARK_SIZE, radius + MARK_SIZE];
    return { from: angle - half, to: angle + half, inner, outer };
  };
  if (isShort(arc)) return [markAt(middleAngle(seen), arc.outer - MARK_ROOM * 0.8)];
  const radius = middleRadius(arc);
  const inset = degreesOf(MARK_ROOM * 0.7, radius);
  return [
    ...(arc.continuesBefore ? [markAt(seen.from + inset, radius)] : []),
    ...(arc.continuesAfter ? [markAt(seen.to - inset, radius)] : []),
  ];
}

export const continuesMarksPath = (arc: Arc): string =>
  continuesMarks(arc).map(chevronPath).join('');

/** The part of an arc that the seam and its arrowheads leave for the title. */
export function clearOfMarks(arc: Arc): Sector {
  const seen = clearOfSeam(arc);
  if (!arc.continuesBefore && !arc.continuesAfter) return seen;
  if (isShort(arc)) return { ...seen, outer: seen.outer - MARK_ROOM };
  const room = degreesOf(MARK_ROOM, middleRadius(arc));
  return {
    ...seen,
    from: arc.continuesBefore ? seen.from + room : seen.from,
    to: arc.continuesAfter ? seen.to - room : seen.to,
  };
}
