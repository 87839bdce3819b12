import { changesAnything } from '@Planner/edit/edits';
import { changesBetween, type EditTarget } from '@Planner/editor/drafts';
import type { EventDraft, Occurrence } from '@Planner/plan';
import { messageOf, withNoticesHeld } from '@Services/messages';
import { saveChanges, saveNewEvent } from '@Store/actions/draftActions';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { useRef, useState } from 'react';

import { useLeaving } from './useLeaving';

interface Saving {
  hasChanges: boolean;
  hasLeft: () => boolean;
  /** Saves and leaves. */
  save: () => void;
  /** Adds the draft and stays. Returns whether it was added. */
  add: () => boolean;
  remove: (occurrence: Occurrence) => void;
  /** Leaves without saving or asking. */
  close: () => void;
  /** Why the last attempt failed. Shown in the form, since on iOS a modal hides messages. */
  failure: string | null;
}

export function useSaving(
  target: EditTarget | null,
  initial: EventDraft,
  draft: EventDraft,
): Saving {
  const hasChanges = changesAnything(initial, draft);
  const { hasLeft, leave, pointDetailsAt } = useLeaving();
  const [failure, setFailure] = useState<string | null>(null);
  const onFailure = (error: unknown): void => setFailure(messageOf(error));
  const isTaken = useRef(false);
  const lastAdded = useRef<EventDraft | null>(null);

  /** Ignores presses while `attempt` runs, and for good once it has left the editor. */
  const once = async (attempt: () => boolean | Promise<boolean>): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setFailure(null);
    isTaken.current = await attempt();
  };

  const add = (): boolean => {
    // Two presses can arrive before the form has moved on to its next draft.
    if (lastAdded.current === draft) return false;
    setFailure(null);
    const isAdded = saveNewEvent(draft, { onFailure });
    if (isAdded) lastAdded.current = draft;
    return isAdded;
  };

  // After a duplicate, the original's details would hide the copy.
  const leaveIf = (isDone: boolean, closesDetails = true): boolean => {
    if (isDone) leave({ closesDetails });
    return isDone;
  };
  const update = async (occurrence: Occurrence): Promise<boolean> => {
    const saved = hasChanges
      ? await saveChanges(occurrence, changesBetween(initial, draft), {
          onFailure,
          onUndo: () => pointDetailsAt(occurrence),
        })
      : { edited: occurrence };
    if (saved?.edited) pointDetailsAt(saved.edited);
    return leaveIf(saved !== null, !saved?.edited);
  };

  return {
    hasChanges,
    hasLeft,
    failure,
    add: () => !isTaken.current && withNoticesHeld(add),
    save: () => void once(() => (target ? update(target.occurrence) : leaveIf(add()))),
    remove: (occurrence) =>
      void once(async () => leaveIf(await confirmAndDelete(occurrence, { onFailure }))),
    close: () => void once(() => leaveIf(true, false)),
  };
}
