import { changesBetween } from '@Planner/drafts';
import { changesAnything } from '@Planner/edits';
import type { EventDraft, Occurrence } from '@Planner/plan';
import { messageOf } from '@Services/messages';
import { saveChanges, saveNewEvent } from '@Store/draftActions';
import { confirmAndDelete } from '@Store/occurrenceActions';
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
  const { leave, leaveDetailsToo, pointDetailsAt } = useLeaving(changesAnything(initial, current));
  const [failure, setFailure] = useState<string | null>(null);
  const onFailure = (error: unknown): void => setFailure(messageOf(error));
  const isTaken = useRef(false);

  /** Ignores presses while `attempt` runs, and for good once it has succeeded. */
  const once = async (attempt: () => Promise<boolean>): Promise<void> => {
    if (isTaken.current) return;
    isTaken.current = true;
    setFailure(null);
    isTaken.current = await attempt();
  };

  const store = async (draft: EventDraft): Promise<boolean> => {
    if (!target || !changesAnything(initial, draft)) {
      if (!target && !saveNewEvent(draft, { onFailure })) return false;
      leave();
      return true;
    }
    const saved = await saveChanges(target.occurrence, changesBetween(initial, draft), {
      onFailure,
      onUndo: () => pointDetailsAt(target.occurrence),
    });
    if (!saved) return false;
    if (saved.edited) {
      pointDetailsAt(saved.edited);
      leave();
    } else {
      leaveDetailsToo();
    }
    return true;
  };

  return {
    failure,
    save: (draft) => once(() => store(draft)),
    remove: (occurrence) =>
      once(async () => {
        const isDeleted = await confirmAndDelete(occurrence, { onFailure });
        if (isDeleted) leaveDetailsToo();
        return isDeleted;
      }),
  };
}
