import { Button } from '@Components/Button';
import { ReminderBanner } from '@Components/Reminders/ReminderBanner';
import { Text } from '@Components/Text';
import { UpcomingCard } from '@Components/Upcoming/UpcomingCard';
import { useListControls } from '@Components/Upcoming/useListControls';
import { METRICS, SPACE } from '@Constants/Theme';
import { dayRows } from '@Planner/lists/dayRows';
import { formatCount, formatLongDate, formatWeekday, nearDayName } from '@Planner/text/format';
import type { Day } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { usePlan } from '@Store/planStore';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADING_HEIGHT } from '../hooks/useClockLayout';

const MOST_ROWS = 24;

interface Props {
  day: Day;
  today: Day;
}

/** The events of the day on the dial, when that is not today. */
export const DayEvents = memo(function DayEvents({ day, today }: Props): ReactNode {
  const navigation = useNavigation();
  const plan = useDeferredValue(usePlan());
  const all = useMemo(() => dayRows(plan, day), [plan, day]);
  const { rows, controls, menu } = useListControls(all);
  const when = formatLongDate(day, today);
  const moreCount = all.length - MOST_ROWS;
  return (
    <View testID="day-events">
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {formatWeekday(day)}
        </Text>
        <Text variant="detail" tone="muted">
          {[
            nearDayName(day, today),
            all.length > 0 ? formatCount(all.length, 'event') : 'Nothing planned',
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <ReminderBanner />
      {rows
        .slice(0, MOST_ROWS)
        .map(
          (row) =>
            row.kind === 'card' && (
              <UpcomingCard
                key={row.key}
                testID="day-event"
                occurrence={row.occurrence}
                when={when}
                note={row.note?.text}
                isClash={row.note?.isClash}
                isCompact
                controls={controls}
              />
            ),
        )}
      {moreCount > 0 && (
        <Button
          kind="link"
          label={`${moreCount} more in the Agenda`}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Agenda',
              params: { minute: all[MOST_ROWS]?.occurrence.startMinute ?? 0 },
            })
          }
        />
      )}
      {menu}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: HEADING_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
  },
});
