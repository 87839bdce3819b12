import { IconRow } from '@Components/IconRow';
import { ReminderWarning } from '@Components/Reminders/ReminderWarning';
import { Text } from '@Components/Text';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { wholeRepeatOf } from '@Planner/edit/wholeSeries';
import type { Occurrence } from '@Planner/plan';
import { formatDuration, formatLongDate, formatRange } from '@Planner/text/format';
import { describeReminder } from '@Planner/text/occurrenceText';
import { describeWholeRepeat } from '@Planner/text/repeatText';
import { dayOf, durationOf, isAllDay } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Facts({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { startMinute, endMinute, reminder, location, notes } = occurrence;
  const styles = useStyles();
  const today = useToday();
  const repeat = usePlanStore(({ plan }) => {
    const whole = wholeRepeatOf(plan, occurrence);
    return whole && describeWholeRepeat(whole, today);
  });
  const times = [
    formatRange(occurrence, useClockFormat()),
    !isAllDay(occurrence) && formatDuration(durationOf(occurrence)),
    dayOf(endMinute - 1) > dayOf(startMinute) && 'ends next day',
  ];

  return (
    <View style={styles.facts}>
      {reminder && <ReminderWarning occurrence={occurrence} />}
      <IconRow
        icon="calendar-outline"
        title={formatLongDate(dayOf(startMinute), today)}
        subtitle={times.filter(Boolean).join(' · ')}
      />
      {repeat && <IconRow icon="repeat" title={repeat} />}
      {reminder && <IconRow icon="notifications-outline" title={describeReminder(reminder)} />}
      {location !== '' && <IconRow icon="location-outline" title={location} />}
      {notes !== '' && (
        <View style={styles.notes}>
          <Text role="heading" variant="label" tone="muted">
            Notes
          </Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  facts: { gap: SPACE.sm },
  notes: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));
