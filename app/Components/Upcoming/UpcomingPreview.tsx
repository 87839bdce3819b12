import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { FirstFew } from './FirstFew';
import { UpcomingBar } from './UpcomingBar';
import { useUpcoming } from './useUpcoming';

const CARD_COUNT = 3;

/** Upcoming under the dial. It runs from now, so the Clock's own changes do not draw it again. */
export const UpcomingPreview = memo(function UpcomingPreview(): ReactNode {
  const upcoming = useUpcoming();
  return (
    <View testID="upcoming">
      <UpcomingBar count={upcoming.occurrences.length}>
        <Text role="heading" variant="heading">
          Upcoming
        </Text>
      </UpcomingBar>
      <FirstFew upcoming={upcoming} cardCount={CARD_COUNT} />
    </View>
  );
});
