import { wholeRepeatOf } from '@Planner/edit/wholeSeries';
import { blankDraft, draftOf, duplicateOf, type EditTarget } from '@Planner/editor/drafts';
import { type DraftState, openDraft } from '@Planner/editor/draftState';
import { findOccurrence } from '@Planner/repeat/occurrences';
import { dayOf, type Span } from '@Planner/time/days';
import type { EditorParams } from '@Routes/params';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { useSettings } from '@Store/settingsStore';
import { useView } from '@Store/viewStore';

/** What the editor opened with. */
export interface EditorSession {
  mode: EditorParams['mode'];
  initial: DraftState;
  /** Null when saving adds an event. */
  target: EditTarget | null;
}

export function newBlock(span: Span, isSwept = false): DraftState {
  const { plan } = usePlanStore.getState();
  const draft = blankDraft(plan, span, useSettings.getState().defaultReminder);
  const nowMinute = useClock.getState().minute;
  return openDraft(draft, { categories: plan.categories, nowMinute, isSwept });
}

/** Null if the occurrence to edit or copy is gone. */
export function startSession(params: EditorParams): EditorSession | null {
  const { mode } = params;
  if (mode === 'new') return { mode, initial: newBlock(params.span, params.isSwept), target: null };

  const { plan } = usePlanStore.getState();
  const occurrence = findOccurrence(plan, params.occurrence);
  if (!occurrence) return null;
  const firstDay = dayOf(occurrence.startMinute);
  const opening = {
    categories: plan.categories,
    nowMinute: useClock.getState().minute,
    isFromMorning:
      dayOf(occurrence.endMinute - 1) > firstDay && useView.getState().day !== firstDay,
  };
  if (mode === 'duplicate') {
    const initial = openDraft(duplicateOf(plan, occurrence), { ...opening, isCopy: true });
    return { mode, initial, target: null };
  }
  const whole = wholeRepeatOf(plan, occurrence);
  const initial = openDraft(draftOf(occurrence, whole?.recurrence ?? null), opening);
  return { mode, initial, target: { occurrence, whole } };
}
