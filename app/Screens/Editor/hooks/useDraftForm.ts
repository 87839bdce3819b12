import { editorProblems } from '@Planner/editor/drafts';
import type { DraftChange, DraftState } from '@Planner/editor/draftState';
import type { EventDraft } from '@Planner/plan';
import { useCallback, useState } from 'react';

import type { EditorSession } from '../session';

export type DraftField = keyof EventDraft;
export type ChangeDraft = (change: DraftChange) => void;

export interface DraftForm {
  state: DraftState;
  /** The draft as it was before the user changed anything. */
  initial: EventDraft;
  change: ChangeDraft;
  errors: Partial<Record<DraftField, string>>;
  /** Shows every error, and returns the fields that have one. */
  check: () => DraftField[];
  /** Starts on another draft. */
  restart: (state: DraftState, initial?: EventDraft) => void;
}

/** The draft and its errors. A new event is asked for its title only once Save is pressed. */
export function useDraftForm(session: EditorSession): DraftForm {
  const [{ state, initial, needsTitle }, setForm] = useState({
    state: session.initial,
    initial: session.initial.draft,
    needsTitle: session.mode !== 'new',
  });
  const change = useCallback<ChangeDraft>(
    (apply) => setForm((form) => ({ ...form, state: apply(form.state) })),
    [],
  );

  const { until, count, ...others } = editorProblems(state.draft, session.target);
  const problems = { ...others, recurrence: until ?? count };
  const waitsForTitle = !needsTitle && state.draft.title.trim() === '';
  return {
    state,
    initial,
    change,
    errors: waitsForTitle ? { ...problems, title: undefined } : problems,
    check: () => {
      const fields = Object.entries(problems).flatMap(([field, problem]) => (problem ? field : []));
      if (fields.length > 0) setForm((form) => ({ ...form, needsTitle: true }));
      return fields as DraftField[];
    },
    restart: (next, blank = next.draft) =>
      setForm({ state: next, initial: blank, needsTitle: false }),
  };
}
