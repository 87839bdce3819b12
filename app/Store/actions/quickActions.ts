import { deleteOccurrence } from '@Planner/edit/edits';
import { applyMoves, type Delay, delayedSpan, type Move, pushesAfter } from '@Planner/edit/moves';
import { locate } from '@Planner/edit/series';
import type { Occurrence, OccurrenceRef, Plan } from '@Planner/plan';
import { findOccurrence, occurrenceKey } from '@Planner/repeat/occurrences';
import { formatCount, formatTime } from '@Planner/text/format';
import { type Minute, overlaps } from '@Planner/time/days';
import { type NoticeAction, showFailure } from '@Services/messages';

import { reloadPlan, usePlanStore } from '../planStore';
import { useSettings } from '../settingsStore';
import { changePlan } from './planActions';

/**
 * For a plan that a delay made, where that occurrence was due to end. A second delay straight after
 * counts from there, so that its push still takes in the event that the first one ran into.
 */
const dueEnds = new WeakMap<Plan, { key: string; endMinute: Minute }>();

const currentPlan = (): Plan => usePlanStore.getState().plan;

function pushOffer(pushes: readonly Move[]): NoticeAction {
  const events = formatCount(pushes.length, 'event');
  return {
    label: `Push ${events}`,
    onPress: () =>
      changePlan(`Pushed ${events} too`, (plan, context) => applyMoves(plan, pushes, context), {
        joinsLastUndo: true,
      }),
  };
}

function delayCurrent(ref: OccurrenceRef, delay: Delay): void {
  const { occurrence } = locate(currentPlan(), ref);
  const to = delayedSpan(occurrence, delay);
  const earlier = dueEnds.get(currentPlan());
  const dueEnd = (earlier?.key === occurrenceKey(occurrence) ? earlier : occurrence).endMinute;
  const overrun = { startMinute: dueEnd, endMinute: to.endMinute };
  const pushes = pushesAfter(currentPlan(), occurrence, overrun);

  const { clockFormat } = useSettings.getState();
  const outcome =
    delay === 'postpone'
      ? `starts at ${formatTime(to.startMinute, clockFormat)}`
      : `ends at ${formatTime(to.endMinute, clockFormat)}`;
  const next = pushes[0]?.occurrence;
  const clash = next ? ` and ${overlaps(next, to) ? 'runs into' : 'passes'} “${next.title}”` : '';
  const isSaved = changePlan(
    `“${occurrence.title}” now ${outcome}${clash}`,
    (plan, context) => applyMoves(plan, [{ occurrence, to }], context),
    { offers: pushes.length > 0 ? [pushOffer(pushes)] : [] },
  );

  const delayed = isSaved && findOccurrence(currentPlan(), occurrence);
  if (delayed) dueEnds.set(currentPlan(), { key: occurrenceKey(delayed), endMinute: dueEnd });
}

/** Starts one occurrence later or extends it, with no prompt, and offers to push what it runs into. */
export function delayOccurrence(ref: OccurrenceRef, delay: Delay): void {
  try {
    reloadPlan();
    delayCurrent(ref, delay);
  } catch (error) {
    showFailure(error);
  }
}

export function skipOccurrence(occurrence: Occurrence): void {
  changePlan(`Skipped “${occurrence.title}”`, (plan, context) =>
    deleteOccurrence(plan, occurrence, 'this', context),
  );
}
