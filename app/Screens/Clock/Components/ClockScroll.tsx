import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import { onReveal } from '@Store/viewStore';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsDragging } from '../touch/useDialState';

/** The Clock's page. It holds still during a drag, and returns to the dial when asked to show a time. */
export function ClockScroll({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const isDragging = useIsDragging();
  const animated = !useReducedMotion();

  useEffect(() => onReveal(() => scroll.current?.scrollTo({ y: 0, animated })), [animated]);

  return (
    <ScrollView
      ref={scroll}
      testID="clock-scroll"
      scrollEnabled={!isDragging}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
    >
      {children}
    </ScrollView>
  );
}
