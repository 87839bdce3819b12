import { SPACE } from '@Constants/Theme';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import { useFocusEffect } from '@react-navigation/native';
import { keepMessageOff, setMessageRoom } from '@Store/messageRoomStore';
import { onReveal } from '@Store/viewStore';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useClockLayout } from '../hooks/useClockLayout';
import { useIsDragging } from '../touch/useDialState';

const SCROLL_REPORT_MS = 16;

/**
 * The Clock's page. It holds still during a drag, returns to the dial when asked to show a time, and
 * tells the message where it would cover neither the dial nor now and next.
 */
export function ClockScroll({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const isDragging = useIsDragging();
  const animated = !useReducedMotion();
  const { spare, dialTop } = useClockLayout();

  useEffect(() => onReveal(() => scroll.current?.scrollTo({ y: 0, animated })), [animated]);

  const offset = useRef(0);
  const isFocused = useRef(false);
  const reportRoom = useCallback(() => {
    if (!isFocused.current) return;
    setMessageRoom({ below: spare + offset.current, above: dialTop - SPACE.xxs - offset.current });
  }, [spare, dialTop]);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      reportRoom();
      return () => {
        isFocused.current = false;
        setMessageRoom(null);
      };
    }, [reportRoom]),
  );

  return (
    <ScrollView
      ref={scroll}
      testID="clock-scroll"
      // A browser's touch surface holds the page itself, and a switch here would restyle all of it.
      scrollEnabled={Platform.OS === 'web' || !isDragging}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={SCROLL_REPORT_MS}
      onScroll={({ nativeEvent }) => {
        offset.current = Math.max(0, nativeEvent.contentOffset.y);
        // Whatever was under the finger has moved.
        keepMessageOff(undefined);
        reportRoom();
      }}
      contentContainerStyle={{ paddingBottom: useTabBarClearance() }}
    >
      {children}
    </ScrollView>
  );
}
