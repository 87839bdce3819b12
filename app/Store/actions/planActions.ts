import { changedOccurrences, type OccurrenceChanges } from '@Planner/records/changedOccurrences';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { describeStep, type Direction } from '@Planner/text/undoText';
import { type Day, daySpan, holds } from '@Planner/time/days';
import { type NoticeAction, showFailure, showNotice } from '@Services/messages';

import { commit, type PlanChange, redo, undo, usePlanStore } from '../planStore';
import { highlightArc, selectArc } from '../selectionStore';
import { useSettings } from '../settingsStore';
import { isViewPinned, showMinute, useView } from '../viewStore';

export interface ChangeOptions {
  /** Offered beside Undo. */
  offers?: NoticeAction[];
  /** Makes this change and the one before it a single undo. */
  joinsLastUndo?: boolean;
  /** Runs after the message's own Undo, while the screen that made the change may still be up. */
  onUndo?: () => void;
  /** By default a failure is shown as a message, which a modal screen would hide on iOS. */
  onFailure?: (error: unknown) => void;
}

/** Turns the Clock to what came back and highlights it, or else to where something has gone from. */
function showOnClock({ arrived, left }: OccurrenceChanges, dayInView: Day): void {
  const occurrence = arrived[0] ?? left[0];
  if (!occurrence || isViewPinned()) return;
  const midnight = daySpan(dayInView).startMinute;
  const minute = holds(occurrence, midnight) ? midnight : occurrence.startMinute;
  if (arrived.length > 0) return highlightArc(minute, occurrenceKey(occurrence));
  selectArc(null);
  showMinute(minute);
}

function takeStep(direction: Direction): boolean {
  try {
    const before = usePlanStore.getState().plan;
    const { message } = direction === 'undo' ? undo() : redo();
    const { day } = useView.getState();
    const changes = changedOccurrences(before, usePlanStore.getState().plan, day);
    showOnClock(changes, day);
    showNotice(describeStep(direction, message, changes, useSettings.getState().clockFormat));
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

/** Takes back the last change, says so and shows it. Returns false, having shown why, if it failed. */
export const undoChange = (): boolean => takeStep('undo');

export const redoChange = (): boolean => takeStep('redo');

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
