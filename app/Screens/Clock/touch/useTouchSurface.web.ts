import { isFingerBusy, isGrabbable } from '@Planner/dial/touch/dialState';
import { cancelTouch, useDial } from '@Store/dialStore';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { UseTouchSurface } from './useTouchSurface';

const POINTER_EVENTS = ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const;

function keepFromBrowser(event: Event): void {
  if (event.cancelable) event.preventDefault();
}

// The browser scrolls the page unless it is told not to. A press anywhere but on the selected arc
// has let go of it by now, so a selection means that this touch is on it.
function keepIfTaken(event: TouchEvent): void {
  const dial = useDial.getState();
  if (isFingerBusy(dial) || isGrabbable(dial)) keepFromBrowser(event);
}

// The gesture handler loses count of a second finger, and then misses the touches that follow.
function takeSecondFinger(event: PointerEvent): void {
  if (event.isPrimary) return;
  event.stopImmediatePropagation();
  cancelTouch();
}

// The gesture handler reports no position for a move that crosses the surface's edge, as one to
// the week strip does. So that move is sent twice.
function repeatCrossings(surface: HTMLElement): (event: PointerEvent) => void {
  let wasInside = true;
  return (event) => {
    const { left, right, top, bottom } = surface.getBoundingClientRect();
    const { clientX: x, clientY: y } = event;
    const isInside = x >= left && x <= right && y >= top && y <= bottom;
    if (isInside === wasInside) return;
    wasInside = isInside;
    event.target?.dispatchEvent(new PointerEvent(event.type, event));
  };
}

// The gesture handler has had these by now. React would search its whole tree for another taker.
const MOVE_EVENTS = ['pointermove', 'touchmove'] as const;
const stopHere = (event: Event): void => event.stopPropagation();

export const useTouchSurface: UseTouchSurface = () => {
  const surface = useRef<View>(null);
  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    element.addEventListener('touchstart', keepIfTaken, options);
    element.addEventListener('touchmove', keepIfTaken, options);
    // A tap's click would land on the screen that the tap opened, and a long-press's menu would
    // end the touch.
    element.addEventListener('touchend', keepFromBrowser, options);
    element.addEventListener('contextmenu', keepFromBrowser, options);
    for (const type of POINTER_EVENTS) element.addEventListener(type, takeSecondFinger, options);
    element.addEventListener('pointermove', repeatCrossings(element), options);
    for (const type of MOVE_EVENTS)
      element.addEventListener(type, stopHere, { passive: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
  return surface;
};
