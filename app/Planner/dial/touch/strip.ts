import { clamp, type Day } from '../../time/days';
import type { Point } from '../layout/geometry';

export const DAYS_IN_STRIP = 7;
/** The strip's lowest edge is left to the dial, whose handles reach up to it. */
const DIAL_REACH = 8;

/** Where the week strip lies in the window. */
export interface StripFrame {
  monday: Day;
  left: number;
  width: number;
  bottom: number;
}

/** The day under a finger, which may have overshot the strip. `inWindow` is from the top left. */
export function dayUnder(strip: StripFrame, inWindow: Point): Day | undefined {
  if (inWindow.y > strip.bottom - DIAL_REACH) return undefined;
  const column = Math.floor(((inWindow.x - strip.left) / strip.width) * DAYS_IN_STRIP);
  return strip.monday + clamp(column, 0, DAYS_IN_STRIP - 1);
}
