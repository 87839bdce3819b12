import { ReminderBanner } from '@Components/Reminders/ReminderBanner';
import { Text } from '@Components/Text';
import { FirstFew } from '@Components/Upcoming/FirstFew';
import { SeeAll, UpcomingBar } from '@Components/Upcoming/UpcomingBar';
import { useUpcoming } from '@Components/Upcoming/useUpcoming';
import { METRICS, SPACE } from '@Constants/Theme';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADING_HEIGHT, useClockLayout } from '../hooks/useClockLayout';

const CARD_COUNT = 3;
const BANNER = <ReminderBanner />;

/** Upcoming on the Clock. It runs from now, so turning the dial's days does not draw it again. */
export const UpcomingPreview = memo(function UpcomingPreview(props: {
  isUnderDial: boolean;
}): ReactNode {
  const { isUnderDial } = props;
  // The dial shows a change first.
  const upcoming = useDeferredValue(useUpcoming());
  const { hasHeading, hasFullCards } = useClockLayout();
  const count = upcoming.occurrences.length;
  return (
    <View testID="upcoming">
      {hasHeading || !isUnderDial ? (
        <View style={isUnderDial ? styles.tightHeading : styles.looseHeading}>
          <UpcomingBar count={count}>
            <Text role="heading" variant="heading">
              Upcoming
            </Text>
          </UpcomingBar>
        </View>
      ) : (
        <View style={styles.dialCorner}>
          <SeeAll count={count} />
        </View>
      )}
      <FirstFew
        upcoming={upcoming}
        cardCount={CARD_COUNT}
        isCompact={!hasFullCards}
        banner={isUnderDial && BANNER}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tightHeading: { marginVertical: (HEADING_HEIGHT - METRICS.touch) / 2 },
  looseHeading: { marginTop: SPACE.sm },
  dialCorner: {
    position: 'absolute',
    top: SPACE.xxs - METRICS.touch,
    right: METRICS.gutter,
  },
});
