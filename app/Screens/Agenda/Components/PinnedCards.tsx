import { ReminderBanner } from '@Components/Reminders/ReminderBanner';
import { FirstFew } from '@Components/Upcoming/FirstFew';
import type { UpcomingState } from '@Components/Upcoming/useUpcoming';
import { SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const CARD_COUNT = 2;

interface Props {
  upcoming: UpcomingState;
  isFolded: boolean;
}

export function PinnedCards({ upcoming, isFolded }: Props): ReactNode {
  const styles = useStyles();
  // The list cannot measure a row with no height.
  if (isFolded) return <View style={styles.folded} />;
  return (
    <View testID="upcoming" style={styles.cards}>
      <FirstFew upcoming={upcoming} cardCount={CARD_COUNT} banner={<ReminderBanner />} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  cards: { paddingBottom: SPACE.md, borderBottomWidth: 1, borderColor: theme.hairline },
  folded: { height: SPACE.xxs },
}));
