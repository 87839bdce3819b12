import { SPACE } from '@Constants/Theme';
import type { Reminder } from '@Planner/plan';
import type { Delivery } from '@Planner/reminders';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { type Choice, ChoiceChips } from '../ChoiceChips';
import { Field } from '../Field';
import { TextField } from '../TextField';

type Timing = 'none' | 'start' | 'before';

const TIMINGS: Choice<Timing>[] = [
  { value: 'none', label: 'None' },
  { value: 'start', label: 'At start' },
  { value: 'before', label: 'Before' },
];

const DELIVERIES: Choice<Delivery>[] = [
  { value: 'notification', label: 'Notification' },
  { value: 'alarm', label: 'Alarm' },
];

const USUAL_MINUTES = 10;

/** Anything but a whole number becomes one that is out of range, so that validation refuses it. */
const toMinutes = (text: string): number => (/^\s*\d{1,9}\s*$/.test(text) ? Number(text) : -1);

export interface ReminderPickerProps {
  label: string;
  value: Reminder | null;
  onChange: (reminder: Reminder | null) => void;
  error?: string;
}

interface Props extends ReminderPickerProps {
  /** Takes each keystroke in place of `onChange`, for a setting that must wait for the whole number. */
  onType?: (reminder: Reminder) => void;
  onTyped?: () => void;
}

export function ReminderPicker(props: Props): ReactNode {
  const { label, value, onChange, onType = onChange, onTyped, error } = props;
  // Kept as typed, so that the field neither rewrites "05" nor vanishes on a "0".
  const [typed, setTyped] = useState<string | null>(null);
  const isTyped = typed !== null && toMinutes(typed) === value?.offsetMinutes;
  const timing: Timing = !value ? 'none' : value.offsetMinutes || isTyped ? 'before' : 'start';

  const withMinutes = (offsetMinutes: number): Reminder => ({
    offsetMinutes,
    delivery: value?.delivery ?? 'notification',
  });

  function chooseTiming(chosen: Timing): void {
    if (chosen === timing) return;
    setTyped(null);
    if (chosen === 'none') onChange(null);
    else onChange(withMinutes(chosen === 'start' ? 0 : USUAL_MINUTES));
  }

  return (
    <View style={styles.picker}>
      <Field label={label}>
        <ChoiceChips label={label} choices={TIMINGS} value={timing} onChange={chooseTiming} />
      </Field>
      {timing === 'before' && (
        <TextField
          label="Minutes before"
          inputMode="numeric"
          selectTextOnFocus
          value={isTyped ? typed : String(value?.offsetMinutes)}
          onChangeText={(text) => {
            setTyped(text);
            onType(withMinutes(toMinutes(text)));
          }}
          onBlur={onTyped}
          error={error}
        />
      )}
      {value && Platform.OS === 'android' && (
        <Field label="Deliver as">
          <ChoiceChips
            label="Deliver as"
            choices={DELIVERIES}
            value={value.delivery}
            onChange={(delivery) => onChange({ ...value, delivery })}
          />
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACE.sm } });
