import { durationOf, type Minute, MINUTES_PER_HOUR } from '../../time/days';
import type { Arc } from './arcs';
import { type Band, degreesOf, FULL_TURN, pointAt, turnBetween } from './geometry';
import { numeralsFor } from './numerals';
import type { Period } from './period';
import { widthInEms } from './textWidth';

const HEIGHT = 18;
const FONT_SIZE = 11;
const PADDING = 3;
/** A badge hangs this far outside the ring, or nearer where the numerals leave it no room. */
const BADGE_OFFSET = 10;
const CLEARANCE = 1;
const HAND_CLEARANCE = 14;
const MOST_SHOWN = 99;

/** A stretch of time with more overlaps than lanes. */
export interface Badge {
  count: number;
  text: string;
  startMinute: Minute;
  angle: number;
  radius: number;
  width: number;
  height: number;
  fontSize: number;
}

function crowdedStretches(
  arcs: readonly Arc[],
): { count: number; startMinute: Minute; from: number; to: number }[] {
  const stretches: ReturnType<typeof crowdedStretches> = [];
  for (const { overflows, startMinute, from, to } of arcs) {
    if (!overflows) continue;
    const last = stretches.at(-1);
    if (last && from < last.to) {
      last.count += 1;
      last.to = Math.max(last.to, to);
    } else {
      stretches.push({ count: 1, startMinute, from, to });
    }
  }
  return stretches;
}

/**
 * One badge for each crowded stretch, on the rim, in the nearest place between two numerals that
 * neither another badge nor the marker of the `hand` has taken.
 */
export function badgesFor(
  arcs: readonly Arc[],
  period: Period,
  ring: Band,
  hand?: number,
): Badge[] {
  const stretches = crowdedStretches(arcs);
  if (stretches.length === 0) return [];
  const hours = durationOf(period) / MINUTES_PER_HOUR;
  const numerals = numeralsFor(ring, hours);
  const places = numerals
    .map(({ angle }) => angle + FULL_TURN / hours / 2)
    .filter(
      (angle) =>
        hand === undefined ||
        Math.abs(turnBetween(angle, hand)) > degreesOf(HAND_CLEARANCE, ring.outer),
    );

  return stretches.flatMap(({ count, startMinute, from, to }) => {
    const distance = (angle: number): number => Math.abs(turnBetween(angle, (from + to) / 2));
    const angle = places.sort((a, b) => distance(a) - distance(b)).shift();
    if (angle === undefined) return [];
    const text = `+${Math.min(count, MOST_SHOWN)}`;
    const width = widthInEms(text) * FONT_SIZE + PADDING * 2;
    const coversNumeral = (radius: number): boolean => {
      const { x, y } = pointAt(angle, radius);
      return numerals.some(
        (numeral) =>
          Math.abs(numeral.x - x) < (numeral.width + width) / 2 + CLEARANCE &&
          Math.abs(numeral.y - y) < (numeral.fontSize + HEIGHT) / 2 + CLEARANCE,
      );
    };
    let radius = ring.outer + BADGE_OFFSET;
    while (coversNumeral(radius)) radius -= 1;
    return { count, text, startMinute, angle, radius, width, height: HEIGHT, fontSize: FONT_SIZE };
  });
}
