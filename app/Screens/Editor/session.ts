import { locate } from '@Planner/edit/series';
import { blankDraft, draftOf, duplicateOf, type EditTarget } from '@Planner/editor/drafts';
import type { EventDraft } from '@Planner/plan';
import { findOccurrence } from '@Planner/repeat/occurrences';
import type { EditorParams } from '@Routes/params';
import { usePlanStore } from '@Store/planStore';
import { useSettings } from '@Store/settingsStore';

/** What the editor opened with. */
export interface EditorSession {
  mode: EditorParams['mode'];
  initial: EventDraft;
  /** Null when saving adds an event. */
  target: EditTarget | null;
}

/** Null if the occurrence to edit or copy is gone. */
export function startSession(params: EditorParams): EditorSession | null {
  const { mode } = params;
  const { plan } = usePlanStore.getState();
  if (mode === 'new') {
    const initial = blankDraft(plan, params.span, useSettings.getState().defaultReminder);
    return { mode, initial, target: null };
  }
  if (!findOccurrence(plan, params.occurrence)) return null;
  if (mode === 'duplicate') {
    return { mode, initial: duplicateOf(plan, params.occurrence), target: null };
  }
  const { occurrence, event } = locate(plan, params.occurrence);
  const target = { occurrence, seriesStartAt: event.startAt };
  return { mode, initial: draftOf(occurrence), target };
}
