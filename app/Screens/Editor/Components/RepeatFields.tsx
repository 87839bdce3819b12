import { type Choice, ChoiceChips } from '@Components/ChoiceChips';
import { Field } from '@Components/Field';
import { PickerField } from '@Components/PickerField';
import { TextField } from '@Components/TextField';
import { SPACE } from '@Constants/Theme';
import { type EditTarget, withEnding } from '@Planner/editor/drafts';
import type { EventDraft, Frequency, Recurrence } from '@Planner/plan';
import { toDay, toDayId } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RepeatSummary } from './RepeatSummary';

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

const ENDLESS = { endType: 'never', until: null, count: null } as const;
const COUNT_DIGITS = 5;

interface Props {
  draft: EventDraft;
  target: EditTarget | null;
  error?: string;
  onChange: (recurrence: Recurrence | null) => void;
}

export function RepeatFields({ draft, target, error, onChange }: Props): ReactNode {
  const { recurrence, startAt } = draft;
  return (
    <View style={styles.fields}>
      <Field label="Repeat">
        <ChoiceChips
          label="Repeat"
          choices={REPEATS}
          value={recurrence?.freq ?? null}
          onChange={(freq) => onChange(freq && { ...(recurrence ?? ENDLESS), freq })}
        />
      </Field>
      {recurrence && (
        <Field label="Repeat ends">
          <ChoiceChips
            label="Repeat ends"
            choices={ENDINGS}
            value={recurrence.endType}
            onChange={(endType) => {
              if (endType !== recurrence.endType)
                onChange(withEnding(recurrence, endType, startAt));
            }}
          />
        </Field>
      )}
      {recurrence?.endType === 'until' && (
        <PickerField
          label="Last day"
          mode="date"
          value={toDay(recurrence.until ?? startAt)}
          error={error}
          onChange={(day) => onChange({ ...recurrence, until: toDayId(day) })}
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
            if (/^\d*$/.test(text)) onChange({ ...recurrence, count: text ? Number(text) : null });
          }}
        />
      )}
      {error === undefined && <RepeatSummary draft={draft} target={target} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.md } });
