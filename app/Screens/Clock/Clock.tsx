import { AfterFirstFrame } from '@Components/AfterFirstFrame';
import { Screen } from '@Components/Screen';
import { useToday } from '@Store/clockStore';
import { useView } from '@Store/viewStore';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockScroll } from './Components/ClockScroll';
import { DayEvents } from './Components/DayEvents';
import { DayPlanner } from './Components/DayPlanner';
import { LetGoArea } from './Components/LetGoArea';
import { StorageBanner } from './Components/StorageBanner';
import { UpcomingPreview } from './Components/UpcomingPreview';
import { measureBanner, useClockLayout } from './hooks/useClockLayout';

export function Clock(): ReactNode {
  return (
    <Screen testID="clock-screen">
      <ClockScroll>
        <StorageBannerPlace />
        <DayPlanner />
        <LetGoArea>
          <AfterFirstFrame>
            <Lists />
          </AfterFirstFrame>
        </LetGoArea>
      </ClockScroll>
    </Screen>
  );
}

/** Unread plans must not go unnoticed, so on a short screen their banner covers the week strip. */
function StorageBannerPlace(): ReactNode {
  const { hasBannerRoom, dialTop } = useClockLayout();
  return (
    <View style={!hasBannerRoom && [styles.overHeader, { minHeight: dialTop }]}>
      <View onLayout={measureBanner}>
        <StorageBanner />
      </View>
    </View>
  );
}

/** They follow a change of day once the dial has been drawn, and skip the days that are tapped past. */
function Lists(): ReactNode {
  const day = useDeferredValue(useView((view) => view.day));
  const today = useDeferredValue(useToday());
  return (
    <>
      {day !== today && <DayEvents day={day} today={today} />}
      <UpcomingPreview isUnderDial={day === today} />
    </>
  );
}

const styles = StyleSheet.create({
  overHeader: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Above the week strip, which is itself above the dial.
    zIndex: 2,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
