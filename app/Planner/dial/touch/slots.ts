import { countsAsTaken, newSlotAt } from '../../editor/newSlot';
import { durationOf, holds, type Minute, type Span } from '../../time/days';
import { angleOf, type Point } from '../layout/geometry';
import { minuteAt } from '../layout/period';
import { type DialScene, neighboursIn } from './scene';

const QUARTER_HOUR = 15;

export interface Slot extends Span {
  /** The edge or quarter hour that the touch meant, where a sweep begins. */
  anchor: Minute;
}

function anchorFor(minute: Minute, edges: readonly Minute[]): Minute {
  const [nearest] = edges
    .filter((edge) => Math.round(Math.abs(edge - minute)) <= QUARTER_HOUR)
    .sort((a, b) => Math.abs(a - minute) - Math.abs(b - minute));
  return nearest ?? Math.round(minute / QUARTER_HOUR) * QUARTER_HOUR;
}

/**
 * The new event that a touch asks for, shifted or shrunk to fit its gap. In a free lane it overlaps
 * what lies beside it. The rim has no lanes, so a touch there near an event's end means after it.
 */
export function slotAt(point: Point, scene: DialScene, { isOnRim = false } = {}): Slot {
  const touched = minuteAt(angleOf(point), scene.period);
  const neighbours = neighboursIn(scene);
  const edges = neighbours.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]);
  const anchor = anchorFor(touched, edges);

  const taken = neighbours.filter(countsAsTaken);
  const meant = isOnRim && !taken.some((other) => holds(other, anchor)) ? anchor : touched;
  const freeFrom = Math.max(...taken.map((one) => one.endMinute).filter((end) => end <= meant));
  const freeTo = Math.min(...taken.map((one) => one.startMinute).filter((start) => start > meant));

  const length = durationOf(newSlotAt(anchor));
  const endsAtAnchor = anchor > meant && edges.includes(anchor);
  const latestStart = (endsAtAnchor ? anchor : freeTo) - length;
  const startMinute = Math.max(freeFrom, Math.min(anchor, latestStart));
  return { anchor, startMinute, endMinute: Math.min(startMinute + length, freeTo) };
}
