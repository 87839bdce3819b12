import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { abandon } from './dialTouches';
import type { UseTouchSurface } from './useTouchSurface';

const POINTER_EVENTS = ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const;

// A tap's click would land on the screen that the tap opened, and Chromium takes a quick drag for a
// fling and eats the next tap.
function keepFromBrowser(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

// The gesture handler loses count of a second finger, and then misses the touches that follow.
function takeSecondFinger(event: PointerEvent): void {
  if (event.isPrimary) return;
  event.stopImmediatePropagation();
  abandon();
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
    element.addEventListener('touchstart', keepFromBrowser, options);
    for (const type of POINTER_EVENTS) element.addEventListener(type, takeSecondFinger, options);
    for (const type of MOVE_EVENTS)
      element.addEventListener(type, stopHere, { passive: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
  return surface;
};
