import { type NoticeAction, showFailure, showNotice } from '@Services/messages';

import { commit, type PlanChange, redo, undo } from '../planStore';

export interface ChangeOptions {
  /** Offered beside Undo. */
  offers?: NoticeAction[];
  /** Makes this change and the one before it a single undo. */
  joinsLastUndo?: boolean;
  onUndo?: () => void;
  /** By default a failure is shown as a message, which a modal screen would hide on iOS. */
  onFailure?: (error: unknown) => void;
}

function travel(word: string, move: typeof undo): boolean {
  try {
    showNotice(`${word}: ${move().message}`);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

export const undoChange = (): boolean => travel('Undone', undo);

export const redoChange = (): boolean => travel('Redone', redo);

/** Commits a change and says so, with Undo. Returns false, having shown why, if it failed. */
export function changePlan(
  message: string,
  change: PlanChange,
  { offers = [], joinsLastUndo, onUndo, onFailure = showFailure }: ChangeOptions = {},
): boolean {
  const undoAction: NoticeAction = {
    label: 'Undo',
    onPress: () => {
      if (undoChange()) onUndo?.();
    },
  };
  try {
    if (commit(change, { message, joinsLastUndo })) {
      showNotice(message, [...offers, undoAction]);
    }
    return true;
  } catch (error) {
    onFailure(error);
    return false;
  }
}
