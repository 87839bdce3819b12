import type { Arc } from '../layout/arcs';
import { type Band, degreesOf, type Sector, sectorLength } from '../layout/geometry';
import { type Title, titleSector } from '../layout/titles';
import { spokePath, trianglePath } from './paths';
import { continuesMarks } from './seam';

/** Between the hand's middle and an obstacle beside it, and from a piece's end to one in its way. */
const CLEARANCE = { beside: 1.5, along: 3 };
const NARROW_ARC = 16;
/** A shorter piece of the hand would read as a stray mark. */
const LEAST_PIECE = 5;
/** Each marker's tip reaches this far into the ring, short of any title. */
const MARKER_BITE = 1;
const MARKER_SIZES = { rim: 8, hub: 4 };

/** Titles, arrowheads, and running arcs so narrow that their outline and the hand would merge. */
export const handObstacles = (
  arcs: readonly Arc[],
  titles: readonly Title[],
  running: readonly Arc[],
): Sector[] => [
  ...titles.map(titleSector),
  ...arcs.flatMap(continuesMarks),
  ...running.filter((arc) => sectorLength(arc) < NARROW_ARC),
];

/** The now hand as one path, broken wherever it would strike through an obstacle. */
export function handPath(angle: number, ring: Band, obstacles: readonly Sector[]): string {
  const crossed = obstacles
    .filter(({ from, to, inner }) => {
      const margin = degreesOf(CLEARANCE.beside, inner);
      return angle > from - margin && angle < to + margin;
    })
    .sort((a, b) => a.inner - b.inner);
  const piece = (inner: number, outer: number): string =>
    outer - inner >= LEAST_PIECE ? spokePath(angle, inner, outer) : '';

  let path = '';
  let radius = ring.inner;
  for (const { inner, outer } of crossed) {
    path += piece(radius, inner - CLEARANCE.along);
    radius = Math.max(radius, outer + CLEARANCE.along);
  }
  return path + piece(radius, ring.outer);
}

/** Two arrowheads that point along the hand, from the rim and from the hub. */
export const handMarkersPath = (angle: number, { inner, outer }: Band): string =>
  trianglePath(angle, outer - MARKER_BITE, MARKER_SIZES.rim) +
  trianglePath(angle, inner + MARKER_BITE, -MARKER_SIZES.hub);
