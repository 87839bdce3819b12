import { distanceBetween, type Point } from '../layout/geometry';

/** A thumb strays this many dp without meaning to: as it holds, and as it rolls off the glass. */
export const WOBBLE = 6.2;
/** A finger within this many dp of where it stopped is still at rest. */
const REST_SLOP = 1.5;
/** The moments before a release at which a roll may have begun, in ms. */
const ROLL_STARTS = [120, 100, 80, 60, 40, 20];
/** A thumb that aims never quite stops. It is steady if it drifts no more than this. */
const STEADY = { drift: 1.5, overMs: 50 };
const TRAIL_MS = Math.max(...ROLL_STARTS) + STEADY.overMs;

export interface Finger {
  point: Point;
  atMs: number;
}

interface Sample<Shown> extends Finger {
  /** Where and when the finger last stopped, which is here and now while it moves. */
  rest: { point: Point; sinceMs: number };
  shown: Shown;
}

/** A finger's last moments, with what the dial showed at each. */
export interface Trail<Shown> {
  earlier: readonly Sample<Shown>[];
  latest: Sample<Shown>;
}

export const beginTrail = <Shown>({ point, atMs }: Finger, shown: Shown): Trail<Shown> => ({
  earlier: [],
  latest: { point, atMs, rest: { point, sinceMs: atMs }, shown },
});

/** The samples from the one that held at `fromMs` on. */
function samplesFrom<Shown>({ earlier, latest }: Trail<Shown>, fromMs: number): Sample<Shown>[] {
  const samples = [...earlier, latest];
  return samples.filter((_, index) => (samples[index + 1]?.atMs ?? Infinity) > fromMs);
}

export function extendTrail<Shown>(
  trail: Trail<Shown>,
  { point, atMs }: Finger,
  shown: Shown,
): Trail<Shown> {
  const stopped = trail.latest.rest;
  const isStill = distanceBetween(stopped.point, point) <= REST_SLOP;
  const rest = isStill ? stopped : { point, sinceMs: atMs };
  return { earlier: samplesFrom(trail, atMs - TRAIL_MS), latest: { point, atMs, rest, shown } };
}

/** What the finger meant by lifting at `atMs`: what it saw at its steadiest, before it rolled. */
export function shownAtRelease<Shown>(trail: Trail<Shown>, atMs: number): Shown {
  const sampleAt = (ms: number): Sample<Shown> => samplesFrom(trail, ms)[0] ?? trail.latest;
  const [steadiest] = ROLL_STARTS.map((agoMs) => {
    const { point, shown } = sampleAt(atMs - agoMs);
    const drift = distanceBetween(sampleAt(atMs - agoMs - STEADY.overMs).point, point);
    return { shown, drift, roll: distanceBetween(point, trail.latest.point) };
  })
    .filter(({ drift, roll }) => drift <= STEADY.drift && roll <= WOBBLE)
    .sort((a, b) => a.drift - b.drift);
  return (steadiest ?? trail.latest).shown;
}
