import { deleteOccurrence } from '@Planner/edit/edits';
import { deleteScopesFor, scopesFor } from '@Planner/edit/scopes';
import type { EventDraft, Occurrence, Scope } from '@Planner/plan';
import { findOccurrence } from '@Planner/repeat/occurrences';
import { deleteQuestion, editQuestion } from '@Planner/text/scopeText';
import { toDay } from '@Planner/time/days';
import { draftProblems } from '@Planner/validation';
import { deviceContext } from '@Services/deviceContext';

import { usePlanStore } from '../planStore';
import { ask } from '../promptStore';
import { useSettings } from '../settingsStore';
import { type ChangeOptions, changePlan } from './planActions';

/**
 * Asks how far a change to a repeating event reaches. Null means that the user backed out. Where
 * no scope can work, nothing is asked, and saving in the returned one says why.
 */
export async function askEditScope(
  occurrence: Occurrence,
  changes: Partial<EventDraft>,
): Promise<Scope | null> {
  const { plan } = usePlanStore.getState();
  const current = findOccurrence(plan, occurrence);
  if (!current?.recurrence) return 'this';
  const problems = draftProblems({ ...current, ...changes, recurrence: null });
  if (Object.keys(problems).length > 0) return 'this';
  const context = deviceContext();
  const offer = scopesFor(plan, occurrence, changes, context);
  const question = editQuestion(offer, toDay(context.now), useSettings.getState().clockFormat);
  return question?.options.length ? ask(question) : 'all';
}

/** Deletes after a confirmation, which for a series is the choice of scope. */
export async function confirmAndDelete(
  occurrence: Occurrence,
  options?: ChangeOptions,
): Promise<boolean> {
  const { plan } = usePlanStore.getState();
  const offer = findOccurrence(plan, occurrence)
    ? deleteScopesFor(plan, occurrence)
    : { occurrence, tallies: null };
  const question = deleteQuestion(offer, toDay(deviceContext().now));
  const scope = await ask({
    ...question,
    options: question.options.map((option) => ({ ...option, isDestructive: true })),
  });
  if (!scope) return false;
  return changePlan(
    `Deleted “${occurrence.title}”`,
    (current, context) => deleteOccurrence(current, occurrence, scope, context),
    options,
  );
}
