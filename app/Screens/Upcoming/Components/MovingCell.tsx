import { ROW_MOVES } from '@Components/Upcoming/motion';
import { createContext, type ReactNode, useContext } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

export const IsReordering = createContext(false);

/** A list's cell that springs to its new place after a change, but not when scrolling reuses it. */
export function MovingCell(props: ViewProps): ReactNode {
  return <Animated.View {...props} layout={useContext(IsReordering) ? ROW_MOVES : undefined} />;
}
