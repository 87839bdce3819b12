import { AfterFirstFrame } from '@Components/AfterFirstFrame';
import { PickerField } from '@Components/PickerField';
import { SPACE } from '@Constants/Theme';
import { pickDay, pickEnd, pickStart } from '@Planner/editor/draftState';
import { withEndTime } from '@Planner/editor/draftTimes';
import { dayOf, minuteOfDay, toSpan } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthFields, type TimeProps } from './LengthFields';

export function TimeFields(props: TimeProps): ReactNode {
  const { state, error, onChange } = props;
  const span = toSpan(state.draft);
  return (
    <View>
      <PickerField
        label="Date"
        mode="date"
        value={dayOf(span.startMinute)}
        onChange={(day) => onChange(pickDay(day))}
      />
      {state.shelved === null && (
        <View style={styles.times}>
          <View style={styles.half}>
            <PickerField
              label="Start"
              mode="time"
              value={minuteOfDay(span.startMinute)}
              onChange={(time) => onChange(pickStart(time))}
            />
          </View>
          <View style={styles.half}>
            <PickerField
              label="End"
              mode="time"
              value={minuteOfDay(span.endMinute)}
              isInvalid={error !== undefined}
              onChange={(time) => onChange(pickEnd((current) => withEndTime(current, time)))}
            />
          </View>
        </View>
      )}
      <AfterFirstFrame>
        <LengthFields {...props} />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  half: { flex: 1 },
});
