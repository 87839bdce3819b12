import { minuteShowing } from '@Planner/dial/follow';
import type { Period } from '@Planner/dial/period';
import { describeDrop } from '@Planner/dial/wording';
import { editOccurrence } from '@Planner/edits';
import type { Occurrence, Scope } from '@Planner/plan';
import { type Span, toTimes } from '@Planner/time';
import { changePlan } from '@Store/planActions';
import { useSettings } from '@Store/settingsStore';
import { showMinute } from '@Store/viewStore';

/** Gives an occurrence new times. The view follows it out of `period`, and back on Undo. */
export function retime(occurrence: Occurrence, span: Span, scope: Scope, period: Period): boolean {
  const isSaved = changePlan(
    describeDrop(occurrence, span, useSettings.getState().clockFormat),
    (plan, context) => editOccurrence(plan, occurrence, toTimes(span), scope, context),
    { onUndo: () => showMinute(minuteShowing(occurrence, period)) },
  );
  if (isSaved) showMinute(minuteShowing(span, period));
  return isSaved;
}
