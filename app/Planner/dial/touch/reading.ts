import type { Span } from '../../time/days';
import { type Arc, inPaintOrder } from '../layout/arcs';
import { degreesOf, FULL_TURN, middleAngle } from '../layout/geometry';
import { minuteAt } from '../layout/period';
import type { DialScene } from './scene';

/** Every arc has at least this many dp of the rim to itself, however short or covered it is. */
const STATION_WIDTH = 6;

/** The rim, shared out among the arcs for a finger that slides along the numerals. */
export interface Rim {
  scene: DialScene;
  /** Shortest first. */
  arcs: readonly Arc[];
  /** Each names its arc for `reach` degrees on both sides. */
  stations: readonly { arc: Arc; angle: number }[];
  reach: number;
}

/** What the centre names: an arc, or the free time between two. */
export interface Reading {
  arc: Arc | null;
  span: Span;
}

/** The middle of the longest stretch of an arc that no shorter one covers, or else its own. */
function clearestAngle(arc: Arc, shorter: readonly Arc[]): number {
  let clearest = { from: middleAngle(arc), to: middleAngle(arc) };
  let from = arc.from;
  const closing = { from: arc.to, to: arc.to };
  for (const cover of [...shorter, closing].sort((a, b) => a.from - b.from)) {
    const to = Math.min(cover.from, arc.to);
    if (to - from > clearest.to - clearest.from) clearest = { from, to };
    from = Math.max(from, cover.to);
  }
  return (clearest.from + clearest.to) / 2;
}

/** Rising angles, moved on until they are `spacing` apart. */
function pushOn(angles: readonly number[], spacing: number): number[] {
  let last = -spacing / 2;
  return angles.map((angle) => (last = Math.max(angle, last + spacing)));
}

const mirror = (angles: readonly number[]): number[] =>
  angles.map((angle) => FULL_TURN - angle).reverse();

/** The mean of pushing on first and pushing back first, so that a crowd spreads both ways. */
function spreadOut(angles: readonly number[], spacing: number): number[] {
  const pushBack = (some: readonly number[]): number[] => mirror(pushOn(mirror(some), spacing));
  const early = pushOn(pushBack(angles), spacing);
  return pushBack(pushOn(angles, spacing)).map((late, at) => (late + (early[at] ?? late)) / 2);
}

export function rimOf(scene: DialScene): Rim {
  const arcs = inPaintOrder(scene.arcs).reverse();
  const spacing = Math.min(degreesOf(STATION_WIDTH, scene.ring.outer), FULL_TURN / arcs.length);
  const wanted = arcs
    .map((arc, index) => ({ arc, angle: clearestAngle(arc, arcs.slice(0, index)) }))
    .sort((a, b) => a.angle - b.angle);
  const angles = spreadOut(
    wanted.map(({ angle }) => angle),
    spacing,
  );
  const stations = wanted.map(({ arc, angle }, index) => ({ arc, angle: angles[index] ?? angle }));
  return { scene, arcs, stations, reach: spacing / 2 };
}

export function readRim({ scene: { period }, arcs, stations, reach }: Rim, angle: number): Reading {
  const arc =
    stations.find((station) => Math.abs(station.angle - angle) <= reach)?.arc ??
    arcs.find(({ from, to }) => angle >= from && angle <= to);
  if (arc) return { arc, span: arc.occurrence };
  const minute = minuteAt(angle, period);
  const ends = arcs.map((one) => one.endMinute).filter((end) => end <= minute);
  const starts = arcs.map((one) => one.startMinute).filter((start) => start >= minute);
  const startMinute = Math.max(period.startMinute, ...ends);
  return { arc: null, span: { startMinute, endMinute: Math.min(period.endMinute, ...starts) } };
}
