import {
  clamp,
  type Day,
  dayOf,
  isSameSpan,
  MINUTES_PER_DAY,
  shiftSpan,
  type Span,
} from '../../time/days';
import type { Arc } from '../layout/arcs';
import {
  angleOf,
  degreesOf,
  distanceBetween,
  middleAngle,
  type Point,
  radiusOf,
  turnBetween,
} from '../layout/geometry';
import { angleAt, minuteAt, minutesIn, type Period, snap } from '../layout/period';
import { periodFollowing } from './follow';
import { adjustSpan, angleOfEnd, type Grip, moveGrip } from './grips';
import { handleAt, isHeadingForHandle } from './handles';
import { attract, type Magnet, magnetFor } from './magnet';
import { type DialScene, neighboursIn } from './scene';
import type { Slot } from './slots';
import { beginTrail, extendTrail, type Finger, type Trail, WOBBLE } from './trail';

/** A finger that stops for this long means to be where it is. */
export const REST_MS = 300;
/** Just under five minutes, in dp, on the smallest dial. */
const LEAST_NUDGE = 1.5;
/** The share of the hub's radius in which a finger counts as in the centre. */
const CENTRE_SHARE = 0.65;

/** What a drag shows. It is the same object for as long as it looks the same. */
export interface Lift {
  /** The arc as it lay before the drag; null for a new event. */
  arc: Arc | null;
  /** Null for a new event that has not been swept out yet. */
  grip: Grip | null;
  span: Span;
  period: Period;
  /** Over the centre, or a day of the week strip, the span has its original times. */
  over: 'ring' | 'centre' | Day;
  isFlush: boolean;
}

export type Hold = { arc: Arc; grip: Grip } | { arc: null; slot: Slot };

/** Angles here are on the period's own turn, so they pass 0 and 360 with the finger. */
export interface Drag {
  scene: DialScene;
  hold: Hold;
  /** The lift as it was taken, before any travel. */
  taken: Lift;
  pressed: Point;
  /** Travel counts from this angle. */
  fromAngle: number;
  angle: number;
  hasLeftDeadZone: boolean;
  hasChanged: boolean;
  magnet: Magnet;
  trail: Trail<Lift>;
}

export const liftOf = (drag: Drag): Lift => drag.trail.latest.shown;

/** The times that a release would give. */
export const spanOnRelease = ({ span, period, over }: Lift): Span =>
  typeof over === 'number'
    ? shiftSpan(span, (over - dayOf(period.startMinute)) * MINUTES_PER_DAY)
    : span;

const instantOf = ({ anchor }: Slot): Span => ({ startMinute: anchor, endMinute: anchor });

function heldAngle(hold: Hold, period: Period): number {
  if (!hold.arc) return angleAt(hold.slot.anchor, period);
  return hold.grip === 'body' ? middleAngle(hold.arc) : angleOfEnd(hold.arc, hold.grip);
}

export function beginDrag(scene: DialScene, hold: Hold, finger: Finger): Drag {
  const { point } = finger;
  const { startMinute, endMinute } = hold.arc ? hold.arc.occurrence : hold.slot;
  const span = { startMinute, endMinute };
  const { arc } = hold;
  const grip = hold.arc && hold.grip;
  const taken: Lift = { arc, grip, span, period: scene.period, over: 'ring', isFlush: false };
  const held = heldAngle(hold, scene.period);
  const angle = held + turnBetween(held, angleOf(point));
  const neighbours = neighboursIn(scene, arc?.key);
  return {
    scene,
    hold,
    taken,
    pressed: point,
    // An arc moves by the finger's travel, but a sweep's free end is under the finger.
    fromAngle: arc ? angle : held,
    angle,
    hasLeftDeadZone: false,
    hasChanged: false,
    magnet: magnetFor(hold.arc ? span : instantOf(hold.slot), grip ?? 'sweep', neighbours),
    trail: beginTrail(finger, taken),
  };
}

// Between two samples a fast finger can cross the centre without ever being seen in it.
function closestToCentre(from: Point, to: Point): number {
  const step = { x: to.x - from.x, y: to.y - from.y };
  const lengthSquared = step.x ** 2 + step.y ** 2;
  const share = lengthSquared && clamp(-(from.x * step.x + from.y * step.y) / lengthSquared, 0, 1);
  return radiusOf({ x: from.x + step.x * share, y: from.y + step.y * share });
}

const centreOf = ({ ring }: DialScene): number => ring.inner * CENTRE_SHARE;

/**
 * Off the ring, turns lose their meaning. A finger comes out of the centre in the half that it had
 * reached, and back from the week strip in the one where it began.
 */
function angleReached(drag: Drag, point: Point): number {
  const { scene, angle, trail } = drag;
  if (typeof liftOf(drag).over === 'number') return angleOf(point);
  if (closestToCentre(trail.latest.point, point) >= centreOf(scene)) {
    return angle + turnBetween(angle, angleOf(point));
  }
  const reached = periodFollowing(minuteAt(angle, scene.period), scene);
  return angleAt(reached.startMinute, scene.period) + angleOf(point);
}

function liftAfter({ scene, hold, taken, fromAngle }: Drag, magnet: Magnet): Lift {
  const { travel } = magnet;
  const isFlush = magnet.flushSinceMs !== null;
  if (!isFlush && snap(travel) === 0) return taken;
  const grip = hold.arc ? hold.grip : travel < 0 ? 'start' : 'end';
  const original = hold.arc ? taken.span : instantOf(hold.slot);
  const span = (isFlush ? moveGrip : adjustSpan)(original, grip, travel);
  const held = {
    start: span.startMinute,
    end: span.endMinute - 1,
    body: minuteAt(fromAngle, scene.period) + span.startMinute - original.startMinute,
  }[grip];
  return { ...taken, grip, span, period: periodFollowing(held, scene), isFlush };
}

const looksSame = (a: Lift, b: Lift): boolean =>
  isSameSpan(a.span, b.span) && a.grip === b.grip && a.over === b.over;

/** The finger that lifted an arc by its body can take a handle, until any time has changed. */
const mayTakeHandle = (drag: Drag): boolean => drag.taken.grip === 'body' && !drag.hasChanged;

function withLift(drag: Drag, lift: Lift, finger: Finger): Drag {
  const shown = looksSame(lift, liftOf(drag)) ? liftOf(drag) : lift;
  return {
    ...drag,
    hasChanged: drag.hasChanged || !looksSame(lift, drag.taken),
    trail: extendTrail(drag.trail, finger, shown),
  };
}

function following(drag: Drag, finger: Finger): Drag {
  const { period } = drag.scene;
  const travel = minutesIn(drag.angle - drag.fromAngle, period);
  const minutesPerDp = minutesIn(degreesOf(1, radiusOf(finger.point)), period);
  const magnet = attract(drag.magnet, travel, minutesPerDp, finger.atMs);
  return withLift({ ...drag, magnet }, liftAfter(drag, magnet), finger);
}

/** `day` is the day of the week strip that the finger is over. */
export function moveDrag(drag: Drag, finger: Finger, day?: Day): Drag {
  const { scene, taken, pressed } = drag;
  const { point } = finger;
  const moved = {
    ...drag,
    angle: angleReached(drag, point),
    hasLeftDeadZone: drag.hasLeftDeadZone || distanceBetween(pressed, point) > WOBBLE,
  };

  if (!moved.hasLeftDeadZone) return withLift(moved, taken, finger);
  if (taken.arc && day !== undefined) return withLift(moved, { ...taken, over: day }, finger);
  if (radiusOf(point) < centreOf(scene))
    return withLift(moved, { ...taken, over: 'centre' }, finger);
  const isReachingOut =
    taken.arc && mayTakeHandle(drag) && isHeadingForHandle(pressed, point, taken.arc, scene.ring);
  return isReachingOut ? withLift(moved, taken, finger) : following(moved, finger);
}

/** Whether anything would come of the finger's staying where it is for `REST_MS`. */
export function awaitsRest(drag: Drag): boolean {
  const isAway = distanceBetween(drag.pressed, drag.trail.latest.point) > LEAST_NUDGE;
  return isAway && (!drag.hasLeftDeadZone || mayTakeHandle(drag));
}

/** The finger has stayed where it is. It takes the handle there, or else its travel counts. */
export function restDrag(drag: Drag): Drag {
  if (!awaitsRest(drag)) return drag;
  const { scene, trail, taken } = drag;
  const { arc } = taken;
  const grip = arc && mayTakeHandle(drag) && handleAt(trail.latest.point, arc, scene.ring);
  if (grip) return beginDrag(scene, { arc, grip }, trail.latest);
  const rested = following({ ...drag, hasLeftDeadZone: true }, trail.latest);
  // A roll that follows goes back to what the rest showed, and no further.
  return { ...rested, trail: { ...rested.trail, earlier: [] } };
}
