import { changesAnything } from '@Planner/edit/edits';
import { onFirstDay } from '@Planner/edit/events';
import { type DraftState, withFields } from '@Planner/editor/draftState';
import { slotAfter } from '@Planner/editor/newSlot';
import type { EventDraft } from '@Planner/plan';
import { toSpan } from '@Planner/time/days';
import { suspendNotice } from '@Services/messages';
import { undoChange } from '@Store/actions/planActions';
import { useClock } from '@Store/clockStore';
import { lastChange, type UndoStep, usePlanStore } from '@Store/planStore';
import { GUARD_MS } from '@Store/tapStore';
import { useLayoutEffect, useState } from 'react';

import { newBlock } from '../session';
import type { DraftForm } from './useDraftForm';

interface Link {
  state: DraftState;
  initial: EventDraft;
  step: UndoStep | undefined;
  atMs: number;
}

export interface Chain {
  /** The block that was added last, without leaving the editor. */
  previous: EventDraft | undefined;
  /** Whether the form holds a next block to which nothing has been done. */
  isUntouched: boolean;
  /** Whether a press now would be the second of a double tap. */
  isEcho: () => boolean;
  /** For when the form's draft has been added: starts the block after it. */
  moveOn: () => void;
  /** Takes the last block back into the form. Missing where that would lose something. */
  undo?: () => void;
}

/** The blocks that "Save and add next" has added. */
export function useChain({ state, initial, restart }: DraftForm): Chain {
  const [links, setLinks] = useState<Link[]>([]);
  const last = links.at(-1);
  const isLatestChange = usePlanStore(({ undoSteps }) => undoSteps.at(-1) === last?.step);
  const isUntouched = last !== undefined && !changesAnything(initial, state.draft);

  // The last change's message would float over the form, yet a mistaken tap must not cost its Undo.
  useLayoutEffect(() => suspendNotice(), [last]);

  const undo = (): void => {
    if (!last || lastChange() !== last.step || !undoChange()) return;
    setLinks(links.slice(0, -1));
    // As a new object, since the one that was added cannot be added again.
    restart(withFields({})(last.state), last.initial);
  };

  return {
    previous: last && onFirstDay(last.state.draft),
    isUntouched,
    isEcho: () => isUntouched && Date.now() - last.atMs < GUARD_MS,
    moveOn: () => {
      const saved = toSpan(onFirstDay(state.draft));
      setLinks([...links, { state, initial, step: lastChange(), atMs: Date.now() }]);
      restart(newBlock(slotAfter(usePlanStore.getState().plan, saved, useClock.getState().minute)));
    },
    undo: isUntouched && isLatestChange ? undo : undefined,
  };
}
