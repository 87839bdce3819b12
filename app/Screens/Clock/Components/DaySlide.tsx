import { SPACE } from '@Constants/Theme';
import type { Day } from '@Planner/time/days';
import { type ReactNode, useMemo, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useEasing } from '../hooks/useEasing';

const FIRST_OPACITY = 0.25;

interface Props {
  day: Day;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides its contents in from the right for a later day, and from the left for an earlier one. */
export function DaySlide({ day, style, children }: Props): ReactNode {
  const [turn, setTurn] = useState({ day, direction: 0 });
  if (turn.day !== day) setTurn({ day, direction: Math.sign(day - turn.day) });
  const left = useEasing(turn.direction === 0 ? null : turn);
  const motion = useMemo(
    () => ({
      opacity: left.interpolate({ inputRange: [0, 1], outputRange: [1, FIRST_OPACITY] }),
      transform: [{ translateX: Animated.multiply(left, turn.direction * SPACE.xl) }],
    }),
    [left, turn.direction],
  );
  return (
    <Animated.View testID="day-slide" style={[style, motion]}>
      {children}
    </Animated.View>
  );
}
