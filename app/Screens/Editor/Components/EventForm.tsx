import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ColorSwatches } from '@Components/ColorSwatches';
import { FormLayout } from '@Components/FormLayout';
import { ReminderField } from '@Components/Reminders/ReminderField';
import { TextField } from '@Components/TextField';
import { SPACE } from '@Constants/Theme';
import { ThemeContext } from '@Hooks/useTheme';
import { toSpan, toTimes } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { useDraftForm } from '../hooks/useDraftForm';
import { useFieldScroll } from '../hooks/useFieldScroll';
import { useSaving } from '../hooks/useSaving';
import { useTintedTheme } from '../hooks/useTintedTheme';
import type { EditorSession } from '../session';
import { CategoryField } from './CategoryField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';

export function EventForm({ session }: { session: EditorSession }): ReactNode {
  const { mode, target } = session;
  const { draft, change, errorOf, submit } = useDraftForm(session);
  const { save, remove, failure } = useSaving(session, draft);
  const { scrollRef, contentRef, anchor, revealFirst } = useFieldScroll();
  const theme = useTintedTheme(draft.color);

  const textField = (
    field: 'title' | 'location' | 'notes',
    label: string,
    props: TextInputProps,
  ): ReactNode => (
    <View ref={anchor(field)} collapsable={false}>
      <TextField
        label={label}
        value={draft[field]}
        onChangeText={(text) => change({ [field]: text })}
        error={errorOf(field)}
        {...props}
      />
    </View>
  );

  const footer = (
    <>
      {failure !== null && <Banner tone="error" message={failure} />}
      <Button
        label="Save"
        onPress={() => void submit(save, revealFirst)}
        style={{ backgroundColor: theme.accent }}
      />
    </>
  );

  return (
    <ThemeContext value={theme}>
      <FormLayout scrollRef={scrollRef} footer={footer}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          {textField('title', 'Title', {
            placeholder: 'What is the plan?',
            autoFocus: mode === 'new',
            returnKeyType: 'done',
          })}
          <View ref={anchor('endAt')} collapsable={false}>
            <TimeFields
              span={toSpan(draft)}
              error={errorOf('endAt')}
              onChange={(span) => change(toTimes(span))}
            />
          </View>
          <CategoryField draft={draft} onChange={change} />
          <ColorSwatches value={draft.color} onChange={(color) => change({ color })} />
          <View ref={anchor('recurrence')} collapsable={false}>
            <RepeatFields
              draft={draft}
              target={target}
              error={errorOf('recurrence')}
              onChange={(recurrence) => change({ recurrence })}
            />
          </View>
          <View ref={anchor('reminder')} collapsable={false}>
            <ReminderField
              value={draft.reminder}
              error={errorOf('reminder')}
              onChange={(reminder) => change({ reminder })}
            />
          </View>
          {textField('location', 'Location', { returnKeyType: 'done' })}
          {textField('notes', 'Notes', { multiline: true, style: styles.notes })}
          {target && (
            <Button
              kind="destructive"
              icon="trash-outline"
              label="Delete"
              onPress={() => void remove(target.occurrence)}
            />
          )}
        </View>
      </FormLayout>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg },
  // Long notes scroll inside their field, so that it and its error fit above the keyboard.
  notes: { maxHeight: SPACE.xxl * 6 },
});
