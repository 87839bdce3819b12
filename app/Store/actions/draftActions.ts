import { categoryOf } from '@Planner/categories';
import { editOccurrence } from '@Planner/edit/edits';
import { addEvent, onFirstDay } from '@Planner/edit/events';
import { findEdited } from '@Planner/edit/findEdited';
import type { EventDraft, Occurrence, Plan } from '@Planner/plan';
import { toMinute } from '@Planner/time/days';

import { showSaved, useView } from '../viewStore';
import { askEditScope } from './occurrenceActions';
import { type ChangeOptions, changePlan } from './planActions';

/** Trims what was typed, and lets go of a category that was deleted while the editor was open. */
function tidied<Fields extends Partial<EventDraft>>(fields: Fields, plan: Plan): Fields {
  const { title, location, categoryId } = fields;
  return {
    ...fields,
    ...(title && { title: title.trim() }),
    ...(location && { location: location.trim() }),
    ...(categoryId && { categoryId: categoryOf(plan.categories, categoryId).id }),
  };
}

/** Adds the event and turns the Clock to it. Returns whether it was saved. */
export function saveNewEvent(draft: EventDraft, options: ChangeOptions): boolean {
  const { day, half } = useView.getState();
  const isSaved = changePlan(
    `Added “${draft.title.trim()}”`,
    (plan, context) => addEvent(plan, tidied(draft, plan), context),
    { onUndo: () => useView.setState({ day, half }), ...options },
  );
  if (isSaved) showSaved(toMinute(onFirstDay(draft).startAt));
  return isSaved;
}

interface SavedEdit {
  /** What the occurrence became, or null if its series now ends before it. */
  edited: Occurrence | null;
}

/** Asks for the scope, saves, and turns the Clock to the result. Null if nothing was saved. */
export async function saveChanges(
  occurrence: Occurrence,
  changes: Partial<EventDraft>,
  options: ChangeOptions,
): Promise<SavedEdit | null> {
  const scope = await askEditScope(occurrence, changes);
  if (!scope) return null;

  const saved: SavedEdit = { edited: null };
  const isSaved = changePlan(
    `Saved “${(changes.title ?? occurrence.title).trim()}”`,
    (plan, context) => {
      const tidyChanges = tidied(changes, plan);
      const next = editOccurrence(plan, occurrence, tidyChanges, scope, context);
      saved.edited = findEdited(plan, next, occurrence, tidyChanges);
      return next;
    },
    options,
  );
  if (!isSaved) return null;
  if (saved.edited) showSaved(saved.edited.startMinute);
  return saved;
}
