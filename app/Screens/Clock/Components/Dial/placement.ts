import type { Point } from '@Planner/dial/layout/geometry';
import type { ViewStyle } from 'react-native';

/** Positions a view inside the dial's square, centred on one of the dial's points. */
export const centredOn = ({ x, y }: Point, width: number, height = width): ViewStyle => ({
  position: 'absolute',
  left: '50%',
  top: '50%',
  marginLeft: x - width / 2,
  marginTop: y - height / 2,
  width,
  height,
});
