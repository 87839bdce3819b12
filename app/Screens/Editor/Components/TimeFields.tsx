import { Banner } from '@Components/Banner';
import { PickerField } from '@Components/PickerField';
import { Text } from '@Components/Text';
import { SPACE } from '@Constants/Theme';
import {
  allDayOn,
  endsNextDay,
  hasValidDuration,
  withDay,
  withEndOnNextDay,
  withEndTime,
  withStartTime,
} from '@Planner/editor/draftTimes';
import { suggestedSlot } from '@Planner/editor/newSlot';
import { formatDuration } from '@Planner/text/format';
import { dayOf, durationOf, isAllDay, minuteOfDay, type Span } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from './SwitchRow';

interface Props {
  span: Span;
  error?: string;
  onChange: (span: Span) => void;
}

export function TimeFields({ span, error, onChange }: Props): ReactNode {
  const day = dayOf(span.startMinute);
  // While "All day" is on, the times to go back to.
  const [shelved, setShelved] = useState(() =>
    isAllDay(span) ? suggestedSlot(day, useClock.getState().minute) : null,
  );
  const toggleAllDay = (): void => {
    onChange(shelved ? withDay(shelved, day) : allDayOn(day));
    setShelved(shelved ? null : span);
  };
  const isOvernight = endsNextDay(span);
  const toggleOvernight = (): void => onChange(withEndOnNextDay(span, !isOvernight));

  return (
    <View style={styles.fields}>
      <PickerField
        label="Date"
        mode="date"
        value={day}
        onChange={(picked) => onChange(withDay(span, picked))}
      />
      {!shelved && (
        <View style={styles.times}>
          <View style={styles.time}>
            <PickerField
              label="Start"
              mode="time"
              value={minuteOfDay(span.startMinute)}
              onChange={(time) => onChange(withStartTime(span, time))}
            />
          </View>
          <View style={styles.time}>
            <PickerField
              label="End"
              mode="time"
              value={minuteOfDay(span.endMinute)}
              isInvalid={error !== undefined}
              onChange={(time) => onChange(withEndTime(span, time))}
            />
          </View>
        </View>
      )}
      {error !== undefined && (
        <Banner
          tone="error"
          message={error}
          action={{
            label: isOvernight ? 'End the same day' : 'End the next day',
            onPress: toggleOvernight,
          }}
        />
      )}
      {!shelved && hasValidDuration(span) && (
        <Text variant="detail" tone="muted">
          Lasts {formatDuration(durationOf(span))}
        </Text>
      )}
      <View>
        {!shelved && (
          <SwitchRow label="Ends next day" value={isOvernight} onChange={toggleOvernight} />
        )}
        <SwitchRow label="All day" value={shelved !== null} onChange={toggleAllDay} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  times: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.sm },
  time: { flex: 1 },
});
