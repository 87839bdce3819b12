import { MOTION } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { isBusy } from '@Planner/dial/touch/dialState';
import type { Day } from '@Planner/time/days';
import { useDial } from '@Store/dialStore';
import { onReveal } from '@Store/viewStore';
import { useEffect, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SWIPE_SLOP = 12;
/** A swipe of this many dp turns the week. */
const TURN_DISTANCE = 40;

interface WeekSwipe {
  /** How many weeks the strip has been swiped from the week of the selected date. */
  weeksOn: number;
  gesture: PanGesture;
  slide: AnimatedStyle<ViewStyle>;
}

/** The strip goes back to the selected date's week when another date is selected. */
export function useWeekSwipe(day: Day): WeekSwipe {
  const width = useColumnWidth();
  const [swiped, setSwiped] = useState({ day, weeksOn: 0 });
  if (swiped.day !== day) setSwiped({ day, weeksOn: 0 });
  useEffect(
    () => onReveal(() => setSwiped((was) => (was.weeksOn ? { ...was, weeksOn: 0 } : was))),
    [],
  );
  const offset = useSharedValue(0);

  const gesture = useMemo(() => {
    const isHeldStill = (): boolean => isBusy(useDial.getState());
    return Gesture.Pan()
      .withTestId('week-swipe')
      .runOnJS(true)
      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
      .onUpdate(({ translationX }) => offset.set(isHeldStill() ? 0 : translationX))
      .onEnd(({ translationX }, isReleased) => {
        const isTurned = isReleased && !isHeldStill() && Math.abs(translationX) >= TURN_DISTANCE;
        if (isTurned) {
          const weeks = -Math.sign(translationX);
          setSwiped((was) => ({ ...was, weeksOn: was.weeksOn + weeks }));
          offset.set(translationX + weeks * width);
        }
        offset.set(withTiming(0, { duration: MOTION.settleMs }));
      });
  }, [offset, width]);

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { weeksOn: swiped.weeksOn, gesture, slide };
}
