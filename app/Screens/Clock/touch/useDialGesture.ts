import type { Point } from '@Planner/dial/layout/geometry';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import {
  abandon,
  type DialScene,
  follow,
  grab,
  longPress,
  press,
  release,
  tap,
} from './dialTouches';

const LONG_PRESS_MS = 350;
const TAP_SLOP = 10;
const GRAB_SLOP = 4;
// In a browser, disabling one gesture hands touches on the view back to the page, for all of them.
const NEVER = 10_000;

const isOneFinger = (event: { numberOfPointers: number }): boolean => event.numberOfPointers <= 1;

function dialGesture(scene: DialScene, size: number, hasSelection: boolean): ComposedGesture {
  const fromCentre = ({ x, y }: Point): Point => ({ x: x - size / 2, y: y - size / 2 });

  // The callbacks run on the JS thread, as they call plain functions that no worklet could.
  const pan = (testId: string): PanGesture =>
    Gesture.Pan()
      .withTestId(testId)
      .runOnJS(true)
      // Not `maxPointers`, with which iOS would ignore the second finger.
      .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && abandon())
      .onBegin((event) => press(fromCentre(event)))
      .onUpdate((event) => (isOneFinger(event) ? follow(fromCentre(event)) : abandon()))
      .onEnd((_event, isReleased) => (isReleased ? void release(scene) : abandon()));

  return Gesture.Race(
    pan('dial-grab')
      .minDistance(hasSelection ? GRAB_SLOP : NEVER)
      .onStart((event) => isOneFinger(event) && grab(scene, fromCentre(event))),
    pan('dial-hold')
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart((event) => isOneFinger(event) && longPress(scene, fromCentre(event))),
    Gesture.Tap()
      .withTestId('dial-tap')
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onEnd((event, isTap) => isTap && tap(scene, fromCentre(event))),
  );
}

export function useDialGesture(
  scene: DialScene,
  size: number,
  hasSelection: boolean,
): ComposedGesture {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', abandon);
    return () => subscription.remove();
  }, []);
  // A drag means nothing once the arcs under it have changed.
  useEffect(() => abandon, [scene.arcs]);

  return useMemo(() => dialGesture(scene, size, hasSelection), [scene, size, hasSelection]);
}
