import type { Point } from '@Planner/dial/layout/geometry';
import { type GestureResponderEvent, Platform } from 'react-native';
import { create } from 'zustand';

/** How long whatever has arrived under the finger ignores a tap there. */
export const GUARD_MS = 450;
/** How far a second tap may stray, on each axis, and still be in the same place. */
export const TAP_SPREAD = 28;
/** A change that comes later than this after a touch is not that touch's doing. */
const RECENT_MS = 1000;

export interface Tap {
  place: Point;
  atMs: number;
}

/** Any touch, placed in the window. */
let lastTouch: Tap | null = null;
/** A touch that pressed a control, placed on that control's page. */
let lastPress: (Tap & { controlId: string }) | null = null;

/** The shield is an invisible patch over the last touch, which takes the next one there. */
export const useShield = create<{ shield: Tap | null }>(() => ({ shield: null }));

export const lowerShield = (): void => useShield.setState({ shield: null });

/** For when a sheet or a screen has come or gone, so that something else is under the finger. */
export function raiseShield(): void {
  const atMs = Date.now();
  if (!lastTouch || atMs - Math.max(lastTouch.atMs, lastPress?.atMs ?? 0) > RECENT_MS) return;
  useShield.setState({ shield: { place: lastTouch.place, atMs } });
}

/** Null for a press by keyboard or screen reader. */
export function placeOf(event?: GestureResponderEvent): Point | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

export const isSamePlace = (one: Point | null, other: Point | null): boolean =>
  !!one && !!other && Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y)) <= TAP_SPREAD;

export function noteTouch(event: GestureResponderEvent): void {
  // On iOS a modal screen is a page of its own, set lower than the window.
  const { screenX: x, screenY: y } = event.nativeEvent as { screenX?: number; screenY?: number };
  const place = Platform.OS === 'ios' && x && y ? { x, y } : placeOf(event);
  // A touch somewhere else, as on the dial, ends the pair that a press began.
  if (!isSamePlace(place, lastTouch?.place ?? null)) lastPress = null;
  lastTouch = place && { place, atMs: Date.now() };
}

/** Whether the pressed control now lies where another was pressed a moment ago. */
function hasJustArrived(controlId: string, event: GestureResponderEvent): boolean {
  if (!lastTouch || !lastPress || lastPress.controlId === controlId) return false;
  const { place, atMs } = lastPress;
  if (Math.abs(lastTouch.atMs - atMs) > GUARD_MS || !isSamePlace(place, placeOf(event)))
    return false;
  // A neighbour of that control is as near, but was never under the first tap.
  const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
  return place.x > left && place.x < right && place.y > top && place.y < bottom;
}

/** Records a press, and returns whether the control should answer it. */
export function acceptPress(controlId: string, event?: GestureResponderEvent): boolean {
  if (event && hasJustArrived(controlId, event)) return false;
  const place = placeOf(event);
  lastPress = place && { controlId, place, atMs: Date.now() };
  return true;
}

/** A control that the last touch pressed uncovers whatever lies beneath as it goes. */
export function noteControlGone(controlId: string): void {
  if (lastPress?.controlId === controlId && lastPress.atMs >= (lastTouch?.atMs ?? 0)) raiseShield();
}
