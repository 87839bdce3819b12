import type { Arc } from '../layout/arcs';
import {
  degreesOf,
  middleAngle,
  middleRadius,
  type Sector,
  sectorLength,
} from '../layout/geometry';
import { chevronPath } from './paths';

const ROOM = 12;
const CHEVRON_SIZE = 3.5;

// A short arc has no room at its ends, so its one mark sits at the rim.
const isShort = (arc: Arc): boolean => sectorLength(arc) < ROOM * 3;

/** An arrowhead at each end that the period clips, as one path: empty if it clips neither. */
export function continuesMarksPath(arc: Arc): string {
  if (!arc.continuesBefore && !arc.continuesAfter) return '';
  if (isShort(arc)) return chevronPath(middleAngle(arc), arc.outer - ROOM * 0.8, CHEVRON_SIZE);
  const radius = middleRadius(arc);
  const inset = degreesOf(ROOM * 0.7, radius);
  const before = arc.continuesBefore ? chevronPath(arc.from + inset, radius, CHEVRON_SIZE) : '';
  return before + (arc.continuesAfter ? chevronPath(arc.to - inset, radius, CHEVRON_SIZE) : '');
}

/** The part of an arc that its marks leave for the title. */
export function clearOfMarks(arc: Arc): Sector {
  const { from, to, inner, outer, continuesBefore, continuesAfter } = arc;
  if (!continuesBefore && !continuesAfter) return arc;
  if (isShort(arc)) return { from, to, inner, outer: outer - ROOM };
  const room = degreesOf(ROOM, middleRadius(arc));
  return {
    from: continuesBefore ? from + room : from,
    to: continuesAfter ? to - room : to,
    inner,
    outer,
  };
}
