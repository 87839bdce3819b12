import type { Context, EventDraft, OccurrenceRef, Plan, Scope } from '../plan';
import { inZone } from '../records/records';
import { classifyEdit, isEmpty } from './classify';
import { editAlone } from './editAlone';
import { editSeries } from './editSeries';
import { applyChanges, checkScope, locate, replaceParts } from './series';
import { wholeRepeatOf } from './wholeSeries';

export { deleteOccurrence } from './deletes';
export { changesAnything } from './editAlone';

/**
 * `changes` holds the occurrence's new values, on the device's clock. A count in it is the whole
 * series' count. For a series, it throws for a scope that `scopesFor` leaves out.
 */
export function editOccurrence(
  given: Plan,
  ref: OccurrenceRef,
  changes: Partial<EventDraft>,
  scope: Scope,
  context: Context,
): Plan {
  checkScope(scope);
  const plan = inZone(given, context.timeZone);
  const whole = scope !== 'this' && wholeRepeatOf(plan, ref);
  if (!whole) return applyChanges(plan, [editAlone(plan, ref, changes, context)]);

  const located = locate(plan, ref);
  const edit = classifyEdit(plan, located, whole, changes);
  if (isEmpty(edit)) return plan;
  const { before, after } = editSeries(plan, located, edit, scope, context);
  return replaceParts(plan, before, after);
}
