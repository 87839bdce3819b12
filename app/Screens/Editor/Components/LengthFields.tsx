import { Banner } from '@Components/Banner';
import { ChoiceChips } from '@Components/ChoiceChips';
import { SPACE } from '@Constants/Theme';
import type { EditTarget } from '@Planner/editor/drafts';
import { type DraftState, pickEnd, switchAllDay } from '@Planner/editor/draftState';
import { endsNextDay, withEndOnNextDay, withLength } from '@Planner/editor/draftTimes';
import { formatDuration } from '@Planner/text/format';
import { durationOf, toSpan } from '@Planner/time/days';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeDraft } from '../hooks/useDraftForm';
import { Surroundings } from './Surroundings';
import { SwitchRow } from './SwitchRow';

const LENGTHS = [15, 30, 45, 60, 90, 120].map((value) => ({ value, label: formatDuration(value) }));

export interface TimeProps {
  state: DraftState;
  target: EditTarget | null;
  error?: string;
  onChange: ChangeDraft;
}

/** What follows the pickers: the length, what it runs into, and the days that it covers. */
export function LengthFields({ state, target, error, onChange }: TimeProps): ReactNode {
  const span = toSpan(state.draft);
  const length = durationOf(span);
  const hasTimes = state.shelved === null;
  const isOvernight = endsNextDay(span);
  const setOvernight = useCallback(
    (isOn: boolean) => onChange(pickEnd((current) => withEndOnNextDay(current, isOn))),
    [onChange],
  );
  const setAllDay = useCallback((isOn: boolean) => onChange(switchAllDay(isOn)), [onChange]);

  return (
    <>
      {hasTimes && (
        <ChoiceChips
          label="Length"
          isSnug
          choices={LENGTHS}
          value={length}
          onChange={(minutes) => onChange(pickEnd((current) => withLength(current, minutes)))}
        />
      )}
      {error !== undefined && (
        <Banner
          tone="error"
          message={error}
          action={{
            label: isOvernight ? 'End the same day' : 'End the next day',
            onPress: () => setOvernight(!isOvernight),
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
        <SwitchRow label="All day" value={!hasTimes} onChange={setAllDay} />
        {hasTimes && (
          <SwitchRow label="Ends next day" value={isOvernight} onChange={setOvernight} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  switches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -SPACE.sm,
  },
});
