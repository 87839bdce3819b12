import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { UseTouchSurface } from './useTouchSurface';

const keepFromBrowser = (event: TouchEvent): void => {
  if (event.cancelable) event.preventDefault();
};

/**
 * Stops the browser making its own gestures of the dial's touches. A tap's click would land on the
 * screen that the tap opened, and Chromium takes a quick drag for a fling and eats the next tap.
 */
export const useTouchSurface: UseTouchSurface = () => {
  const surface = useRef<View>(null);
  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return undefined;
    element.addEventListener('touchstart', keepFromBrowser, { passive: false });
    return () => element.removeEventListener('touchstart', keepFromBrowser);
  }, []);
  return surface;
};
