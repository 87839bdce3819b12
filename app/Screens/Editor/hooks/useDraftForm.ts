import { editorProblems, type EditTarget, repeatReachingStart } from '@Planner/editor/drafts';
import type { EventDraft } from '@Planner/plan';
import { type Resolver, useForm, useWatch } from 'react-hook-form';

import type { EditorSession } from '../session';

export type DraftField = keyof EventDraft;
export type ChangeDraft = (changes: Partial<EventDraft>) => void;

interface DraftForm {
  draft: EventDraft;
  change: ChangeDraft;
  errorOf: (field: DraftField) => string | undefined;
  submit: (
    onValid: (draft: EventDraft) => Promise<void>,
    onInvalid: (fields: DraftField[]) => void,
  ) => Promise<void>;
}

const resolver: Resolver<EventDraft, EditTarget | null> = (draft, target) => {
  const { until, count, ...problems } = editorProblems(draft, target ?? null);
  const errors = Object.entries({ ...problems, recurrence: until ?? count })
    .filter(([, message]) => message)
    .map(([field, message]) => [field, { type: 'validate', message }]);
  return errors.length > 0
    ? { values: {}, errors: Object.fromEntries(errors) }
    : { values: draft, errors: {} };
};

/** The draft and its errors. A field's error shows once it is changed, or on Save. */
export function useDraftForm({ mode, initial, target }: EditorSession): DraftForm {
  const { control, getValues, setValue, trigger, handleSubmit, formState } = useForm({
    defaultValues: initial,
    resolver,
    context: target,
    shouldFocusError: false,
  });
  const draft = useWatch({ control, compute: (values) => values });
  const { errors } = formState;

  const change: ChangeDraft = (changes) => {
    // A copy of a series' last occurrence must be free to move to a later day.
    const carriesUntil = mode === 'duplicate' && changes.startAt !== undefined;
    const all = carriesUntil
      ? { ...changes, recurrence: repeatReachingStart({ ...getValues(), ...changes }) }
      : changes;
    const fields = Object.keys(all) as DraftField[];
    for (const field of fields) setValue(field, all[field] ?? null);
    // The repeat's ending depends on the date too.
    void trigger([...fields, 'recurrence']);
  };

  return {
    draft,
    change,
    errorOf: (field) => errors[field]?.message,
    submit: (onValid, onInvalid) =>
      handleSubmit(onValid, (invalid) => onInvalid(Object.keys(invalid) as DraftField[]))(),
  };
}
