import { hideNotice, type NoticeAction, showFailure, showNotice } from '@Services/messages';

import { commit, type PlanChange, undo } from '../planStore';

export interface ChangeOptions {
  /** Offered beside Undo. */
  offers?: NoticeAction[];
  /** Makes this change and the one before it a single undo. */
  joinsLastUndo?: boolean;
  onUndo?: () => void;
  /** By default a failure is shown as a message, which a modal screen would hide on iOS. */
  onFailure?: (error: unknown) => void;
}

/** Commits a change and says so, with Undo. Returns false, having shown why, if it failed. */
export function changePlan(
  message: string,
  change: PlanChange,
  { offers = [], joinsLastUndo, onUndo, onFailure = showFailure }: ChangeOptions = {},
): boolean {
  const undoAction: NoticeAction = {
    label: 'Undo',
    onPress: () => {
      try {
        undo();
        hideNotice();
        onUndo?.();
      } catch (error) {
        showFailure(error);
      }
    },
  };
  try {
    if (commit(change, { joinsLastUndo })) {
      showNotice(message, [...offers, undoAction]);
    }
    return true;
  } catch (error) {
    onFailure(error);
    return false;
  }
}
