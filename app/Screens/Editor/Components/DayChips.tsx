import { Chip } from '@Components/Chip';
import { Field } from '@Components/Field';
import { DAYS_PER_WEEK, weekdayNumber } from '@Planner/repeat/cadence';
import { formatWeekday } from '@Planner/text/format';
import { weekdayOf } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Any week, from its Monday. */
const WEEK = Array.from({ length: DAYS_PER_WEEK }, (_, nth) => nth - weekdayOf(0));

interface Props {
  days: number[];
  onToggle: (weekday: number) => void;
}

export function DayChips({ days, onToggle }: Props): ReactNode {
  return (
    <Field label="Repeat on">
      <View role="group" aria-label="Repeat on" style={styles.week}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formatWeekday(day).charAt(0)}
            name={formatWeekday(day)}
            isChosen={days.includes(weekdayNumber(day))}
            isSnug
            onPress={() => onToggle(weekdayNumber(day))}
          />
        ))}
      </View>
    </Field>
  );
}

// Seven targets need 308 dp, so on the narrowest phones they reach into the gutters.
const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'center' },
});
