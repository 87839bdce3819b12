import type { Minute } from '../../time/days';
import type { Arc } from './arcs';
import { degreesOf } from './geometry';

const BADGE_SPACING = 34;

/** A stretch of time with more overlaps than lanes. */
export interface Badge {
  count: number;
  startMinute: Minute;
  angle: number;
}

/** One badge for each crowded stretch, nudged along where two would collide at `radius`. */
export function badgesFor(arcs: readonly Arc[], radius: number): Badge[] {
  const stretches: { count: number; startMinute: Minute; from: number; to: number }[] = [];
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

  let freeFrom = 0;
  return stretches.map(({ count, startMinute, from, to }) => {
    const angle = Math.max((from + to) / 2, freeFrom);
    freeFrom = angle + degreesOf(BADGE_SPACING, radius);
    return { count, startMinute, angle };
  });
}
