import { type Choice, ChoiceChips } from '@Components/ChoiceChips';
import { Field } from '@Components/Field';
import { IconRow } from '@Components/IconRow';
import { PickerField } from '@Components/PickerField';
import { TextField } from '@Components/TextField';
import { SPACE } from '@Constants/Theme';
import type { WholeRepeat } from '@Planner/edit/wholeSeries';
import { summariseRepeat } from '@Planner/editor/draftNotes';
import { withEnding, withWeekdayToggled } from '@Planner/editor/draftRepeat';
import { chooseFrequency, setRepeat } from '@Planner/editor/draftState';
import type { Frequency, Recurrence } from '@Planner/plan';
import { chosenDays, takesChosenDays } from '@Planner/repeat/cadence';
import { type Day, toDay, toDayId } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeDraft } from '../hooks/useDraftForm';
import { DayChips } from './DayChips';

const REPEATS: Choice<Frequency | null>[] = [
  { value: null, label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

const ENDINGS: Choice<Recurrence['endType']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After a count' },
];

const COUNT_DIGITS = 5;

interface Props {
  recurrence: Recurrence | null;
  day: Day;
  patternDay: Day;
  /** The series that is being edited. */
  whole: WholeRepeat | null;
  error?: string;
  onChange: ChangeDraft;
}

export const RepeatFields = memo(function RepeatFields(props: Props): ReactNode {
  const { recurrence, day, patternDay, whole, error, onChange } = props;
  const today = useToday();

  function chooseEnding(endType: Recurrence['endType']): void {
    if (!recurrence || endType === recurrence.endType) return;
    const ended = withEnding(recurrence, endType, Math.max(day, patternDay), whole?.position);
    onChange(setRepeat(ended, { isLastDaySuggested: endType === 'until' }));
  }

  return (
    <View style={styles.fields}>
      <Field label="Repeat">
        <ChoiceChips
          label="Repeat"
          choices={REPEATS}
          value={recurrence?.freq ?? null}
          onChange={(freq) => onChange(chooseFrequency(freq))}
        />
      </Field>
      {recurrence && takesChosenDays(recurrence.freq) && (
        <DayChips
          days={chosenDays(recurrence, patternDay)}
          onToggle={(weekday) =>
            onChange(setRepeat(withWeekdayToggled(recurrence, weekday, patternDay)))
          }
        />
      )}
      {recurrence && (
        <Field label="Repeat ends">
          <ChoiceChips
            label="Repeat ends"
            choices={ENDINGS}
            value={recurrence.endType}
            onChange={chooseEnding}
          />
        </Field>
      )}
      {recurrence?.endType === 'until' && (
        <PickerField
          label="Last day"
          mode="date"
          value={recurrence.until === null ? day : toDay(recurrence.until)}
          error={error}
          onChange={(last) => onChange(setRepeat({ ...recurrence, until: toDayId(last) }))}
        />
      )}
      {recurrence?.endType === 'count' && (
        <TextField
          label="Number of times"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={COUNT_DIGITS}
          selectTextOnFocus
          value={String(recurrence.count ?? '')}
          error={error}
          onChangeText={(text) => {
            const count = text ? Number(text) : null;
            if (/^\d*$/.test(text)) onChange(setRepeat({ ...recurrence, count }));
          }}
        />
      )}
      {recurrence && error === undefined && (
        <IconRow icon="repeat" {...summariseRepeat(recurrence, patternDay, whole, today)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fields: { gap: SPACE.md } });
