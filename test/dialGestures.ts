import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { settle } from './renderApp';

/** A point in the dial's square, `radius` dp from its centre; by default, in the middle of the ring. */
export function dialPoint(degrees, radius?) {
  const centre = StyleSheet.flatten(screen.getByTestId('dial').props.style).width / 2;
  const [radians, length] = [(degrees * Math.PI) / 180, radius ?? centre * 0.6];
  return { x: centre + length * Math.sin(radians), y: centre - length * Math.cos(radians) };
}

export async function pan(gesture, points, end = State.END) {
  const [first] = points;
  act(() =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN, ...first },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: end, ...points.at(-1) },
    ]),
  );
  await settle();
}
