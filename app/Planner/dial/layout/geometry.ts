import { clamp, modulo } from '../../time/days';

/** In dp from the dial's centre, with y pointing down. Angles are degrees clockwise from the top. */
export interface Point {
  x: number;
  y: number;
}

/** A ring, by its radii. */
export interface Band {
  inner: number;
  outer: number;
}

export interface Sector extends Band {
  from: number;
  to: number;
}

export const FULL_TURN = 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** What the ticks and numerals take. It narrows with the dial, as far as still holds a handle. */
const RIM = { share: 33 / 370, least: 27, most: 33 };
const HUB_SHARE = 68 / 152;
const LEAST_HUB_RADIUS = 58;

/** The ring that arcs are drawn in, on a dial `size` dp square. */
export function ringFor(size: number): Band {
  const outer = size / 2 - clamp(size * RIM.share, RIM.least, RIM.most);
  return { inner: Math.max(outer * HUB_SHARE, LEAST_HUB_RADIUS), outer };
}

export const toRadians = (degrees: number): number => degrees * RADIANS_PER_DEGREE;

export const pointAt = (degrees: number, radius: number): Point => ({
  x: radius * Math.sin(toRadians(degrees)),
  y: -radius * Math.cos(toRadians(degrees)),
});

export const angleOf = ({ x, y }: Point): number =>
  modulo(Math.atan2(x, -y) / RADIANS_PER_DEGREE, FULL_TURN);

export const radiusOf = ({ x, y }: Point): number => Math.hypot(x, y);

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The shorter way round from one angle to another: positive is clockwise. */
export const turnBetween = (from: number, to: number): number =>
  modulo(to - from + FULL_TURN / 2, FULL_TURN) - FULL_TURN / 2;

/** The length in dp of a turn at a radius, and the reverse. */
export const lengthOf = (degrees: number, radius: number): number => toRadians(degrees) * radius;
export const degreesOf = (length: number, radius: number): number =>
  length / radius / RADIANS_PER_DEGREE;

export const middleRadius = ({ inner, outer }: Band): number => (inner + outer) / 2;
export const thicknessOf = ({ inner, outer }: Band): number => outer - inner;
export const middleAngle = ({ from, to }: Sector): number => (from + to) / 2;
export const sweepOf = ({ from, to }: Sector): number => to - from;

/** A sector's length along its middle. */
export const sectorLength = (sector: Sector): number =>
  lengthOf(sweepOf(sector), middleRadius(sector));

export const sectorCentre = (sector: Sector): Point =>
  pointAt(middleAngle(sector), middleRadius(sector));

/** How far a radius lies outside a band; 0 within it. */
export const distanceFromBand = (radius: number, { inner, outer }: Band): number =>
  Math.max(0, inner - radius, radius - outer);
