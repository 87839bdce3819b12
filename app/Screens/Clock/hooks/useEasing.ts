import { MOTION } from '@Constants/Theme';
import { useEffect, useMemo } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * A value that eases from 1 to 0 for each new `change`. With none, or with reduced motion, it is 0.
 * Give it to a view's opacity or transform: a phone then animates it without redrawing what is inside.
 */
export function useEasing(change: object | null): Animated.Value {
  const playing = useReducedMotion() ? null : change;
  // A new value each time, so that the change's first frame is already at the start.
  const left = useMemo(() => new Animated.Value(playing ? 1 : 0), [playing]);
  useEffect(() => {
    if (!playing) return undefined;
    const animation = Animated.timing(left, {
      toValue: 0,
      duration: MOTION.settleMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
      isInteraction: false,
    });
    animation.start();
    return () => animation.stop();
  }, [left, playing]);
  return left;
}
