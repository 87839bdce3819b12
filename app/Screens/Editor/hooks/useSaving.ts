import { changesAnything } from '@Planner/edit/edits';
import { changesBetween } from '@Planner/editor/drafts';
import type { EventDraft, Occurrence } from '@Planner/plan';
import { messageOf } from '@Services/messages';
import { saveChanges, saveNewEvent } from '@Store/actions/draftActions';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { useRef, useState } from 'react';

import type { EditorSession } from '../session';
import { useLeaving } from './useLeaving';

interface Saving {
  save: (draft: EventDraft) => Promise<void>;
  remove: (occurrence: Occurrence) => Promise<void>;
  /** Why the last attempt failed. Shown in the form, since on iOS a modal hides messages. */
  failure: string | null;
}

export function useSaving({ initial, target }: EditorSession, current: EventDraft): Saving {
  const { leave, pointDetailsAt } = useLeaving(changesAnything(initial, current));
  const [failure, setFailure] = useState<string | null>(null);
  const onFailure = (error: unknown): void => setFailure(messageOf(error));
  const isTaken = useRef(false);

  /** Ignores presses while `attempt` runs, and for good once it has succeeded. */
  const once = async (attempt: () => boolean | Promise<boolean>): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setFailure(null);
    isTaken.current = await attempt();
  };

  // Each of these leaves the editor if it succeeds, and returns whether it did.
  const add = (draft: EventDraft): boolean => {
    const isAdded = saveNewEvent(draft, { onFailure });
    // After a duplicate, the original's details would hide the copy.
    if (isAdded) leave({ closesDetails: true });
    return isAdded;
  };
  const update = async (occurrence: Occurrence, draft: EventDraft): Promise<boolean> => {
    const saved = changesAnything(initial, draft)
      ? await saveChanges(occurrence, changesBetween(initial, draft), {
          onFailure,
          onUndo: () => pointDetailsAt(occurrence),
        })
      : { edited: occurrence };
    if (saved?.edited) pointDetailsAt(saved.edited);
    if (saved) leave({ closesDetails: !saved.edited });
    return saved !== null;
  };
  const remove = async (occurrence: Occurrence): Promise<boolean> => {
    const isDeleted = await confirmAndDelete(occurrence, { onFailure });
    if (isDeleted) leave({ closesDetails: true });
    return isDeleted;
  };

  return {
    failure,
    save: (draft) => once(() => (target ? update(target.occurrence, draft) : add(draft))),
    remove: (occurrence) => once(() => remove(occurrence)),
  };
}
