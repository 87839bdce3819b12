import { Banner } from '@Components/Banner';
import { ChoiceChips } from '@Components/ChoiceChips';
import { PickerField } from '@Components/PickerField';
import { SPACE } from '@Constants/Theme';
import type { EditTarget } from '@Planner/editor/drafts';
import {
  type DraftState,
  pickDay,
  pickEnd,
  pickStart,
  switchAllDay,
} from '@Planner/editor/draftState';
import { endsNextDay, withEndOnNextDay, withEndTime, withLength } from '@Planner/editor/draftTimes';
import { formatDuration } from '@Planner/text/format';
import { dayOf, durationOf, minuteOfDay, toSpan } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeDraft } from '../hooks/useDraftForm';
import { Surroundings } from './Surroundings';
import { SwitchRow } from './SwitchRow';

const LENGTHS = [15, 30, 45, 60, 90, 120].map((value) => ({ value, label: formatDuration(value) }));

interface Props {
  state: DraftState;
  target: EditTarget | null;
  error?: string;
  onChange: ChangeDraft;
}

export function TimeFields({ state, target, error, onChange }: Props): ReactNode {
  const span = toSpan(state.draft);
  const length = durationOf(span);
  const hasTimes = state.shelved === null;
  const isOvernight = endsNextDay(span);
  const toggleOvernight = (): void =>
    onChange(pickEnd((current) => withEndOnNextDay(current, !isOvernight)));

  return (
    <View>
      <PickerField
        label="Date"
        mode="date"
        value={dayOf(span.startMinute)}
        onChange={(day) => onChange(pickDay(day))}
      />
      {hasTimes && (
        <>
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
          <ChoiceChips
            label="Length"
            isSnug
            choices={LENGTHS}
            value={length}
            onChange={(minutes) => onChange(pickEnd((current) => withLength(current, minutes)))}
          />
        </>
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
      {hasTimes && error === undefined && (
        <Surroundings
          state={state}
          own={target?.occurrence}
          lead={
            LENGTHS.some(({ value }) => value === length)
              ? undefined
              : `Lasts ${formatDuration(length)}`
          }
          onChange={onChange}
        />
      )}
      <View style={styles.switches}>
        <SwitchRow
          label="All day"
          value={!hasTimes}
          onChange={(isOn) => onChange(switchAllDay(isOn))}
        />
        {hasTimes && (
          <SwitchRow label="Ends next day" value={isOvernight} onChange={toggleOvernight} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  half: { flex: 1 },
  switches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -SPACE.sm,
  },
});
