import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { settle } from './renderApp';

const halfOf = (testID) =>
  StyleSheet.flatten(screen.getByTestId(testID, { includeHiddenElements: true }).props.style)
    .width / 2;

/** A point on the dial, `radius` dp from its centre; by default, in the middle of the ring. */
export function dialPoint(degrees, radius = halfOf('dial') * 0.6) {
  const [centre, radians] = [halfOf('dial-surface'), (degrees * Math.PI) / 180];
  return { x: centre + radius * Math.sin(radians), y: centre - radius * Math.cos(radians) };
}

/** Calls one of the long-press's callbacks. `fireGestureHandler` would always end the touch. */
export const holdDown = (callback, point, more = {}) =>
  act(
    () =>
      void getByGestureTestId('dial-hold').handlers[callback](
        { numberOfPointers: 1, ...point, ...more },
        true,
      ),
  );

export async function pan(gesture, points, end = State.END) {
  const [first] = points;
  holdDown('onBegin', first);
  act(() =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN, ...first },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: end, ...points.at(-1) },
    ]),
  );
  await settle();
}

export async function tapDial(point) {
  holdDown('onBegin', point);
  act(() => fireGestureHandler(getByGestureTestId('dial-tap'), [point]));
  await settle();
}
