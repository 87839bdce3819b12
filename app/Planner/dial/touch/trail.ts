import { distanceBetween, type Point } from '../layout/geometry';

/** A thumb strays this many dp without meaning to: as it holds, and as it rolls off the glass. */
export const WOBBLE = 6.2;
/** A finger within this many dp of where it stopped is still at rest. */
const REST_SLOP = 1;
/** A roll takes no longer than this, and follows a stop that is at least as long. */
const ROLL_MS = 120;

interface Sample<Shown> {
  point: Point;
  atMs: number;
  /** Where and when the finger last stopped, which is here and now while it moves. */
  rest: { point: Point; sinceMs: number };
  shown: Shown;
}

/** A finger's last moments, with what the dial showed at each. */
export interface Trail<Shown> {
  earlier: readonly Sample<Shown>[];
  latest: Sample<Shown>;
}

export const beginTrail = <Shown>(point: Point, atMs: number, shown: Shown): Trail<Shown> => ({
  earlier: [],
  latest: { point, atMs, rest: { point, sinceMs: atMs }, shown },
});

/** The samples that a roll ending at `atMs` could span, from the last one before it. */
function rollSamples<Shown>({ earlier, latest }: Trail<Shown>, atMs: number): Sample<Shown>[] {
  const samples = [...earlier, latest];
  return samples.filter((_, index) => (samples[index + 1]?.atMs ?? atMs) > atMs - ROLL_MS);
}

export function extendTrail<Shown>(
  trail: Trail<Shown>,
  point: Point,
  atMs: number,
  shown: Shown,
): Trail<Shown> {
  const stopped = trail.latest.rest;
  const isStill = distanceBetween(stopped.point, point) <= REST_SLOP;
  const rest = isStill ? stopped : { point, sinceMs: atMs };
  return { earlier: rollSamples(trail, atMs), latest: { point, atMs, rest, shown } };
}

/** What the finger meant by lifting at `atMs`: what it saw before it rolled. */
export function shownAtRelease<Shown>(trail: Trail<Shown>, atMs: number): Shown {
  const [steady, firstOfRoll] = rollSamples(trail, atMs);
  const isRoll =
    steady &&
    firstOfRoll &&
    firstOfRoll.atMs - steady.rest.sinceMs >= ROLL_MS &&
    distanceBetween(steady.point, trail.latest.point) <= WOBBLE;
  return (isRoll ? steady : trail.latest).shown;
}
