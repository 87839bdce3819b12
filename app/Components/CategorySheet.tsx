import {
  type CategoryDraft,
  categoryNameProblem,
  EVENT_COLORS,
  isSameColor,
  saveCategory,
} from '@Planner/categories';
import type { Category } from '@Planner/plan';
import { deviceContext } from '@Services/deviceContext';
import { messageOf } from '@Services/messages';
import { changePlan } from '@Store/actions/planActions';
import { usePlanStore } from '@Store/planStore';
import { type ReactNode, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from './Banner';
import { Button } from './Button';
import { ColorSwatches } from './ColorSwatches';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  /** Without it the sheet adds a category. */
  category?: Category;
  onSaved: (id: string) => void;
  onDelete?: () => void;
  onDismiss: () => void;
}

const currentCategories = (): Category[] => usePlanStore.getState().plan.categories;

function blankCategory(): CategoryDraft {
  const unusedColor = Object.values(EVENT_COLORS).find(
    (color) => !currentCategories().some((other) => isSameColor(other.color, color)),
  );
  return { id: deviceContext().newId(), name: '', color: unusedColor ?? EVENT_COLORS.Indigo };
}

/** Adds a category, or renames and recolours one. */
export function CategorySheet({ onDismiss, ...props }: Props): ReactNode {
  return (
    <Sheet title={props.category ? 'Edit category' : 'New category'} onDismiss={onDismiss}>
      <CategoryForm {...props} />
      <Button kind="link" label="Cancel" onPress={onDismiss} />
      <KeyboardSpace />
    </Sheet>
  );
}

// A sheet is as tall as its content, so this lifts the form clear of the keyboard.
function KeyboardSpace(): ReactNode {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View testID="keyboard-space" style={{ height }} />;
}

function CategoryForm({ category, onSaved, onDelete }: Omit<Props, 'onDismiss'>): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm<CategoryDraft>({
    defaultValues: category ?? blankCategory(),
  });
  const name = useController({
    control,
    name: 'name',
    rules: { validate: (_name, draft) => categoryNameProblem(currentCategories(), draft) },
  });
  const color = useController({ control, name: 'color' });

  // A double tap's second commit would replace the first's undo.
  const isSaved = useRef(false);
  const store = (draft: CategoryDraft): void => {
    if (isSaved.current) return;
    isSaved.current = changePlan(
      `${category ? 'Saved' : 'Added'} the category “${draft.name.trim()}”`,
      (plan) => saveCategory(plan, draft),
      { onFailure: (error) => setError('root', { message: messageOf(error) }) },
    );
    if (isSaved.current) onSaved(draft.id);
  };
  const save = (): void => void handleSubmit(store)();
  const failure = formState.errors.root?.message;

  return (
    <>
      <TextField
        label="Name"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        // A browser would scroll to the field while the sheet is still off the screen.
        autoFocus={!category && Platform.OS !== 'web'}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ColorSwatches value={color.field.value} onChange={color.field.onChange} />
      {failure && <Banner tone="error" message={failure} />}
      <Button label={category ? 'Save category' : 'Add category'} onPress={save} />
      {onDelete && <Button kind="destructive" label="Delete category" onPress={onDelete} />}
    </>
  );
}
