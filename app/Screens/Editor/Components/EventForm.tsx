import { AfterFirstFrame } from '@Components/AfterFirstFrame';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FormLayout } from '@Components/FormLayout';
import { SPACE } from '@Constants/Theme';
import { TintContext } from '@Hooks/useTheme';
import { isSameColor, UNCATEGORISED } from '@Planner/categories';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useChain } from '../hooks/useChain';
import { useDraftForm } from '../hooks/useDraftForm';
import { useFieldScroll } from '../hooks/useFieldScroll';
import { useSaving } from '../hooks/useSaving';
import type { EditorSession } from '../session';
import { DiscardGuard } from './DiscardGuard';
import { LowerFields } from './LowerFields';
import { SaveNotes } from './SaveNotes';
import { TimeFields } from './TimeFields';
import { TitleField } from './TitleField';

export function EventForm({ session }: { session: EditorSession }): ReactNode {
  const { mode, target } = session;
  const form = useDraftForm(session);
  const { state, initial, change, errors } = form;
  const saving = useSaving(target, initial, state.draft);
  const chain = useChain(form);
  const { scrollRef, contentRef, anchor, revealFirst } = useFieldScroll();
  const titleRef = useRef<TextInput>(null);
  // In grey, Save would look disabled.
  const tint = isSameColor(state.draft.color, UNCATEGORISED.color) ? undefined : state.draft.color;

  function isValid(): boolean {
    const invalid = form.check();
    if (invalid.length > 0) revealFirst(invalid);
    return invalid.length === 0;
  }

  function save(): void {
    if (chain.isUntouched) saving.close();
    else if (isValid()) saving.save();
  }

  function saveAndAddNext(): void {
    if (chain.isEcho() || !isValid() || !saving.add()) return;
    chain.moveOn();
    revealFirst(['title']);
    // Whoever typed this title will type the next; whoever tapped it wants the buttons to stay put.
    if (!state.taken) titleRef.current?.focus();
  }

  const footer = (
    <>
      <SaveNotes mode={mode} form={form} chain={chain} />
      {saving.failure !== null && <Banner tone="error" message={saving.failure} />}
      <View style={styles.buttons}>
        {mode === 'new' && (
          <Button
            kind="secondary"
            label="Save and add next"
            onPress={saveAndAddNext}
            style={styles.addNext}
          />
        )}
        <Button label="Save" onPress={save} fill={tint} style={styles.save} />
      </View>
    </>
  );

  return (
    <TintContext value={tint}>
      <DiscardGuard hasChanges={saving.hasChanges} isDone={saving.hasLeft} />
      <FormLayout scrollRef={scrollRef} footer={footer}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <View ref={anchor('title')} collapsable={false}>
            <TitleField form={form} isNew={mode === 'new'} inputRef={titleRef} onSubmit={save} />
          </View>
          <View ref={anchor('endAt')} collapsable={false}>
            <TimeFields state={state} target={target} error={errors.endAt} onChange={change} />
          </View>
          <AfterFirstFrame>
            <LowerFields form={form} target={target} anchor={anchor} onDelete={saving.remove} />
          </AfterFirstFrame>
        </View>
      </FormLayout>
    </TintContext>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  addNext: { flex: 5, paddingHorizontal: SPACE.sm },
  save: { flex: 3 },
});
