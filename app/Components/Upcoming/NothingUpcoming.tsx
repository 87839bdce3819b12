import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { firstFreeSlot } from '@Planner/editor/newSlot';
import { UPCOMING_DAYS } from '@Planner/lists/upcomingWeek';
import type { Occurrence } from '@Planner/plan';
import { formatLongDate } from '@Planner/text/format';
import { type Day, dayOf } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { ClearDial } from './ClearDial';

interface Props {
  today: Day;
  furtherOff: Occurrence | undefined;
}

export const NothingUpcoming = memo(function NothingUpcoming(props: Props): ReactNode {
  const { today, furtherOff } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const plan = (): void => {
    const span = firstFreeSlot(usePlanStore.getState().plan, today, useClock.getState().minute);
    navigation.navigate('Editor', { mode: 'new', span });
  };
  return (
    <View style={styles.card}>
      <ClearDial />
      <View style={styles.words}>
        <Text variant="strong">No upcoming events</Text>
        <Text variant="detail" tone="muted">
          {furtherOff
            ? `Next is “${furtherOff.title}” on ${formatLongDate(dayOf(furtherOff.startMinute), today)}.`
            : `The next ${UPCOMING_DAYS} days are free.`}
        </Text>
        <Button label="Plan something" onPress={plan} style={styles.button} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: METRICS.gutter,
    marginVertical: SPACE.xxs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  words: { flex: 1, gap: SPACE.xxs },
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: METRICS.touch,
    marginTop: SPACE.xs,
  },
}));
