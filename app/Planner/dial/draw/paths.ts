import {
  degreesOf,
  FULL_TURN,
  lengthOf,
  middleAngle,
  middleRadius,
  pointAt,
  type Sector,
  sweepOf,
  thicknessOf,
} from '../layout/geometry';

/** The background that shows between two arcs. */
export const ARC_GAP = 2;
const CORNER_RADIUS = 5;
const LEAST_WIDTH = 2.5;

function at(degrees: number, radius: number): string {
  const { x, y } = pointAt(degrees, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

// In two halves, since one SVG arc cannot draw a whole circle.
function curveTo(from: number, to: number, radius: number): string {
  const half = `A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 ${to >= from ? 1 : 0} `;
  return `${half}${at((from + to) / 2, radius)}${half}${at(to, radius)}`;
}

export const curvePath = (from: number, to: number, radius: number): string =>
  `M${at(from, radius)}${curveTo(from, to, radius)}`;

export const spokePath = (degrees: number, inner: number, outer: number): string =>
  `M${at(degrees, inner)}L${at(degrees, outer)}`;

/** An arrowhead that fills a sector, and points clockwise. */
export const chevronPath = (sector: Sector): string =>
  `M${at(sector.from, sector.outer)}L${at(sector.to, middleRadius(sector))}L${at(sector.from, sector.inner)}`;

/** A triangle on a spoke, with its tip at `radius` and its base `length` further out. */
export function trianglePath(degrees: number, radius: number, length: number): string {
  const base = radius + length;
  const half = degreesOf(length / 2, base);
  return `M${at(degrees, radius)}L${at(degrees - half, base)}L${at(degrees + half, base)}Z`;
}

/** A sector's outline, `inset` dp inside each edge. A whole turn is a ring with no seam. */
export function sectorPath(sector: Sector, inset = 0): string {
  const outer = sector.outer - inset;
  const inner = sector.inner + inset;
  if (sweepOf(sector) >= FULL_TURN) {
    return `${curvePath(0, FULL_TURN, outer)}Z${curvePath(FULL_TURN, 0, inner)}Z`;
  }
  const endsAt = (radius: number): [number, number] => {
    const half = Math.max(0, sweepOf(sector) / 2 - degreesOf(inset, radius));
    return [middleAngle(sector) - half, middleAngle(sector) + half];
  };
  const [outerFrom, outerTo] = endsAt(outer);
  const [innerFrom, innerTo] = endsAt(inner);
  const innerEdge = `L${at(innerTo, inner)}${curveTo(innerTo, innerFrom, inner)}`;
  return `${curvePath(outerFrom, outerTo, outer)}${innerEdge}Z`;
}

/** A sector with rounded corners and a hairline gap: fill `d`, and stroke it with round joins. */
export function roundedSector(sector: Sector): { d: string; strokeWidth: number } {
  const narrowest =
    Math.min(lengthOf(sweepOf(sector), sector.inner), thicknessOf(sector)) - ARC_GAP;
  const strokeWidth = Math.max(LEAST_WIDTH, Math.min(CORNER_RADIUS * 2, narrowest));
  return { d: sectorPath(sector, (strokeWidth + ARC_GAP) / 2), strokeWidth };
}
