import { deleteOccurrence } from '@Planner/edit/edits';
import { EVERY_SCOPE, scopesFor } from '@Planner/edit/scopes';
import type { EventDraft, Occurrence, Scope } from '@Planner/plan';
import { formatRange } from '@Planner/text/format';
import { isSameSpan, toSpan } from '@Planner/time/days';

import { ask } from '../promptStore';
import { useSettings } from '../settingsStore';
import { type ChangeOptions, changePlan } from './planActions';

const SCOPE_LABELS: Record<Scope, string> = {
  this: 'This event',
  following: 'This and following',
  all: 'All',
};

/** Asks how far a change to a repeating event reaches. Null means that the user backed out. */
export async function askEditScope(
  occurrence: Occurrence,
  changes: Partial<EventDraft>,
): Promise<Scope | null> {
  if (!occurrence.recurrence) return 'this';
  const { scopes, reason } = scopesFor(occurrence, changes);
  const span = toSpan({ ...occurrence, ...changes });
  const times = isSameSpan(span, occurrence)
    ? ''
    : `New time: ${formatRange(span, useSettings.getState().clockFormat)}. `;
  return ask({
    title: 'Change a repeating event',
    message: times + (reason ?? `Which “${occurrence.title}” events should change?`),
    options: scopes.map((scope) => ({ label: SCOPE_LABELS[scope], value: scope })),
  });
}

/** Deletes after a confirmation, which for a series is the choice of scope. */
export async function confirmAndDelete(
  occurrence: Occurrence,
  options?: ChangeOptions,
): Promise<boolean> {
  const choices: { label: string; value: Scope }[] = occurrence.recurrence
    ? EVERY_SCOPE.map((value) => ({ label: SCOPE_LABELS[value], value }))
    : [{ label: 'Delete event', value: 'all' }];
  const scope = await ask({
    title: `Delete “${occurrence.title}”?`,
    message: occurrence.recurrence && 'This event repeats.',
    options: choices.map((choice) => ({ ...choice, isDestructive: true })),
  });
  if (!scope) return false;
  return changePlan(
    `Deleted “${occurrence.title}”`,
    (plan, context) => deleteOccurrence(plan, occurrence, scope, context),
    options,
  );
}
