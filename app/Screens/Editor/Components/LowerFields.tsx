import { Button } from '@Components/Button';
import { ReminderField } from '@Components/Reminders/ReminderField';
import { TextField } from '@Components/TextField';
import { SPACE } from '@Constants/Theme';
import { type EditTarget, patternDayOf } from '@Planner/editor/drafts';
import { withFields } from '@Planner/editor/draftState';
import type { Occurrence } from '@Planner/plan';
import { toDay } from '@Planner/time/days';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import type { DraftForm } from '../hooks/useDraftForm';
import type { FieldScroll } from '../hooks/useFieldScroll';
import { CategoryFields } from './CategoryFields';
import { RepeatFields } from './RepeatFields';

interface Props {
  form: DraftForm;
  target: EditTarget | null;
  anchor: FieldScroll['anchor'];
  onDelete: (occurrence: Occurrence) => void;
}

/** Everything below the times. */
export function LowerFields({ form, target, anchor, onDelete }: Props): ReactNode {
  const { state, change, errors } = form;
  const { draft } = state;
  // The lower fields are drawn last, and give way to a tap or a key.
  const isWhole = useDeferredValue(true, false);
  const categoryId = useDeferredValue(draft.categoryId);
  const color = useDeferredValue(draft.color);

  const textField = (
    field: 'location' | 'notes',
    label: string,
    props: TextInputProps,
  ): ReactNode => (
    <View ref={anchor(field)} collapsable={false}>
      <TextField
        label={label}
        value={draft[field]}
        onChangeText={(text) => change(withFields({ [field]: text }))}
        error={errors[field]}
        {...props}
      />
    </View>
  );

  return (
    <>
      <CategoryFields categoryId={categoryId} color={color} onChange={change} />
      {isWhole && (
        <>
          <View ref={anchor('recurrence')} collapsable={false}>
            <RepeatFields
              recurrence={draft.recurrence}
              day={toDay(draft.startAt)}
              patternDay={patternDayOf(draft, target)}
              whole={target?.whole ?? null}
              error={errors.recurrence}
              onChange={change}
            />
          </View>
          <View ref={anchor('reminder')} collapsable={false}>
            <ReminderField
              value={draft.reminder}
              error={errors.reminder}
              onChange={(reminder) => change(withFields({ reminder }))}
            />
          </View>
          {textField('location', 'Location', { returnKeyType: 'done' })}
          {textField('notes', 'Notes', { multiline: true, style: styles.notes })}
          {target && (
            <Button
              kind="destructive"
              icon="trash-outline"
              label="Delete"
              onPress={() => onDelete(target.occurrence)}
            />
          )}
        </>
      )}
    </>
  );
}

// Long notes scroll inside their field, so that it and its error fit above the keyboard.
const styles = StyleSheet.create({ notes: { maxHeight: SPACE.xxl * 6 } });
