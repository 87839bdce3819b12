import type { Period } from '@Planner/dial/layout/period';
import { minuteShowing } from '@Planner/dial/touch/follow';
import { editOccurrence } from '@Planner/edit/edits';
import { findEdited } from '@Planner/edit/findEdited';
import type { Occurrence, Scope } from '@Planner/plan';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { describeDrop } from '@Planner/text/dialText';
import { type Span, toTimes } from '@Planner/time/days';
import { changePlan } from '@Store/actions/planActions';
import { usePlanStore } from '@Store/planStore';
import { selectArc, useSelection } from '@Store/selectionStore';
import { useSettings } from '@Store/settingsStore';
import { showMinute } from '@Store/viewStore';

import { useDrag } from './dragStore';

interface Retiming {
  occurrence: Occurrence;
  span: Span;
  scope: Scope;
  /** What the dial was showing. The view follows the event out of it, and back on Undo. */
  period: Period;
}

function followOnDial({ occurrence, span, period }: Retiming): void {
  const key = occurrenceKey(occurrence);
  if (useSelection.getState().selectedKey !== key) selectArc(null);
  showMinute(minuteShowing(span, period));
}

function save({ occurrence, span, scope, period }: Retiming): void {
  const changes = toTimes(span);
  const before = usePlanStore.getState().plan;
  const goBack = (): void => {
    selectArc(null);
    showMinute(minuteShowing(occurrence, period));
  };
  const isSaved = changePlan(
    describeDrop(occurrence, span, useSettings.getState().clockFormat),
    (plan, context) => editOccurrence(plan, occurrence, changes, scope, context),
    { onUndo: goBack },
  );
  if (!isSaved) return goBack();
  if (useSelection.getState().selectedKey === null) return;
  // A split or a new date gives the occurrence a new key.
  const edited = findEdited(before, usePlanStore.getState().plan, occurrence, changes);
  selectArc(edited && occurrenceKey(edited));
}

export function retime(retiming: Retiming): void {
  followOnDial(retiming);
  save(retiming);
}

/** Draws the drop first, since writing years of plans takes longer than a frame. */
export function retimeAfterPaint(retiming: Retiming): void {
  const { occurrence, span } = retiming;
  followOnDial(retiming);
  useDrag.setState({ preview: null, landing: { ...occurrence, ...span, ...toTimes(span) } });
  requestAnimationFrame(() =>
    setTimeout(() => {
      save(retiming);
      useDrag.setState({ landing: null });
    }),
  );
}
