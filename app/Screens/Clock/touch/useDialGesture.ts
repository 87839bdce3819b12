import type { Point } from '@Planner/dial/layout/geometry';
import { isGrabbable } from '@Planner/dial/touch/dialState';
import type { DialScene } from '@Planner/dial/touch/scene';
import type { Finger } from '@Planner/dial/touch/trail';
import { cancelTouch, useDial } from '@Store/dialStore';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useDispatch } from './useDispatch';

const LONG_PRESS_MS = 350;
const TAP_SLOP = 10;
const GRAB_SLOP = 4;
// In a browser, disabling one gesture hands touches on the view back to the page, for all of them.
const NEVER = 10_000;

const isOneFinger = (event: { numberOfPointers: number }): boolean => event.numberOfPointers <= 1;

const fingerNow = (point: Point): Finger => ({ point, atMs: Date.now() });

/** Turns touches on a surface `size` dp square into the dial's events, and decides nothing. */
export function useDialGesture(scene: DialScene, size: number): ComposedGesture {
  const dispatch = useDispatch();
  const canGrab = useDial(isGrabbable);
  return useMemo(() => {
    const fromCentre = ({ x, y }: Point): Point => ({ x: x - size / 2, y: y - size / 2 });
    const fingerAt = (event: Point): Finger => fingerNow(fromCentre(event));

    // The callbacks run on the JS thread, as they call plain functions that no worklet could.
    const pan = (type: 'hold' | 'grab'): PanGesture =>
      Gesture.Pan()
        .withTestId(`dial-${type}`)
        .runOnJS(true)
        // Not `maxPointers`, with which iOS would ignore the second finger.
        .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && cancelTouch())
        .onStart(
          (event) => isOneFinger(event) && dispatch({ type, scene, finger: fingerAt(event) }),
        )
        .onUpdate((event) => {
          if (!isOneFinger(event)) return cancelTouch();
          const inWindow = { x: event.absoluteX, y: event.absoluteY };
          dispatch({ type: 'move', finger: fingerAt(event), inWindow });
        })
        .onEnd((_event, isReleased) =>
          isReleased ? dispatch({ type: 'release', atMs: Date.now() }) : cancelTouch(),
        );

    return Gesture.Race(
      pan('grab').minDistance(canGrab ? GRAB_SLOP : NEVER),
      pan('hold')
        .activateAfterLongPress(LONG_PRESS_MS)
        // All three begin with every touch, so one reports it.
        .onBegin((event) => dispatch({ type: 'press', scene, point: fromCentre(event) })),
      Gesture.Tap()
        .withTestId('dial-tap')
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onEnd((_event, isTap) => isTap && dispatch({ type: 'tap', scene })),
    );
  }, [scene, size, canGrab, dispatch]);
}
