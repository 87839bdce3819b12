import { TextField } from '@Components/TextField';
import { takeHabit, typeTitle } from '@Planner/editor/draftState';
import type { Habit } from '@Planner/editor/habits';
import { usePlanStore } from '@Store/planStore';
import { type ReactNode, type RefObject, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { DraftForm } from '../hooks/useDraftForm';
import { TitleChips } from './TitleChips';

interface Props {
  form: DraftForm;
  isNew: boolean;
  inputRef: RefObject<TextInput | null>;
  onSubmit: () => void;
}

export function TitleField({ form, isNew, inputRef, onSubmit }: Props): ReactNode {
  const { state, errors, change } = form;
  // On losing focus iOS applies its pending correction, which would overwrite the chip's title.
  const isLeaving = useRef(false);
  const settle = (): void => void (isLeaving.current = false);

  function take(habit: Habit): void {
    change(takeHabit(habit, usePlanStore.getState().plan.categories));
    if (!inputRef.current?.isFocused()) return;
    isLeaving.current = true;
    inputRef.current.blur();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Title"
        placeholder="What is the plan?"
        autoFocus={isNew}
        returnKeyType="done"
        submitBehavior="submit"
        value={state.draft.title}
        error={errors.title}
        onChangeText={(title) => !isLeaving.current && change(typeTitle(title))}
        onFocus={settle}
        onBlur={settle}
        onSubmitEditing={onSubmit}
      />
      {isNew && <TitleChips state={state} onTake={take} />}
    </>
  );
}
