import { newSlotAt } from '../../editor/newSlot';
import { clamp, MINUTES_PER_DAY, shiftSpan, type Span } from '../../time/days';
import { angleOf, distanceBetween, type Point, radiusOf, turnBetween } from '../layout/geometry';
import { minutesIn, type Period, snap, SNAP_MINUTES } from '../layout/period';
import type { Grip } from './grips';

/** A finger that strays less than this has not moved. */
const STILL = 4;
/** After the centre, the finger takes hold again within this many degrees of where it left. */
const RESUME_DEGREES = 30;

/** A drag is derived state: what was gripped, and how far round the finger has gone since. */
export interface Drag {
  /** `sweep` draws a new event out from the start of `original`. */
  grip: Grip | 'sweep';
  original: Span;
  period: Period;
  /** Angles mean nothing inside this radius. */
  deadRadius: number;
  point: Point;
  angle: number;
  /** Signed, and free to pass the top of the dial any number of times. */
  travelDegrees: number;
  hasMoved: boolean;
  /** The finger went through the centre and has not come back, so a release changes nothing. */
  isParked: boolean;
}

export const beginDrag = (
  hold: Pick<Drag, 'grip' | 'original' | 'period' | 'deadRadius' | 'point'>,
): Drag => ({
  ...hold,
  angle: angleOf(hold.point),
  travelDegrees: 0,
  hasMoved: false,
  isParked: false,
});

// Between two samples a fast finger can cross the centre without ever being seen in it.
function closestToCentre(from: Point, to: Point): number {
  const step = { x: to.x - from.x, y: to.y - from.y };
  const lengthSquared = step.x ** 2 + step.y ** 2;
  const share = lengthSquared && clamp(-(from.x * step.x + from.y * step.y) / lengthSquared, 0, 1);
  return radiusOf({ x: from.x + step.x * share, y: from.y + step.y * share });
}

export function moveDrag(drag: Drag, point: Point): Drag {
  if (!drag.hasMoved && distanceBetween(drag.point, point) < STILL) return drag;
  const angle = angleOf(point);
  const turn = turnBetween(drag.angle, angle);
  const isParked = drag.isParked
    ? radiusOf(point) < drag.deadRadius || Math.abs(turn) > RESUME_DEGREES
    : closestToCentre(drag.point, point) < drag.deadRadius;
  const moved = { ...drag, point, isParked, hasMoved: true };
  return isParked ? moved : { ...moved, angle, travelDegrees: drag.travelDegrees + turn };
}

export const travelMinutes = (drag: Drag): number =>
  drag.isParked ? 0 : minutesIn(drag.travelDegrees, drag.period);

/** A span with one end, or all of it, moved by about `minutes`: that end lands on five minutes. */
export function adjustSpan(span: Span, grip: Grip, minutes: number): Span {
  const { startMinute, endMinute } = span;
  if (snap(minutes) === 0) return { startMinute, endMinute };
  if (grip === 'body') return shiftSpan(span, snap(startMinute + minutes) - startMinute);
  if (grip === 'end') {
    const duration = snap(endMinute + minutes) - startMinute;
    return { startMinute, endMinute: startMinute + clamp(duration, SNAP_MINUTES, MINUTES_PER_DAY) };
  }
  const duration = endMinute - snap(startMinute + minutes);
  return { startMinute: endMinute - clamp(duration, SNAP_MINUTES, MINUTES_PER_DAY), endMinute };
}

/** The times that a release would give. */
export function draggedSpan(drag: Drag): Span {
  const minutes = travelMinutes(drag);
  if (drag.grip !== 'sweep') return adjustSpan(drag.original, drag.grip, minutes);
  const anchor = drag.original.startMinute;
  if (snap(minutes) === 0) return newSlotAt(anchor);
  const instant = { startMinute: anchor, endMinute: anchor };
  return adjustSpan(instant, minutes > 0 ? 'end' : 'start', minutes);
}
