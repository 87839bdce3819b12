import { deleteOccurrence } from '@Planner/edit/edits';
import { applyMoves } from '@Planner/edit/moves';
import { type Offer, pushOffer } from '@Planner/edit/offers';
import { hitBy, neighboursOf, type Push, pushesAfterDelay } from '@Planner/edit/push';
import { isDelay, type QuickMove, spanAfter } from '@Planner/edit/quickMoves';
import { locate } from '@Planner/edit/series';
import type { Occurrence, OccurrenceRef, Plan } from '@Planner/plan';
import { isSameOccurrence } from '@Planner/repeat/occurrences';
import { describeQuickMove } from '@Planner/text/occurrenceText';
import { type Minute, overlaps, type Span } from '@Planner/time/days';
import { showFailure, showNotice } from '@Services/messages';

import { useClock } from '../clockStore';
import { lastChange, reloadPlan, type UndoStep, usePlanStore } from '../planStore';
import { useSettings } from '../settingsStore';
import { offersForDrop } from './offerActions';
import { changePlan } from './planActions';

/** Quick moves of one occurrence, one after another. They and their push are one Undo. */
interface Run {
  occurrence: OccurrenceRef;
  /** Its times before the first of them, from which a push counts. */
  from: Span;
  isOfDelays: boolean;
  step: UndoStep | undefined;
}

let lastRun: Run | undefined;

/** A run lasts until anything else changes the plan. */
const runOf = (ref: OccurrenceRef): Run | undefined =>
  lastRun && lastRun.step === lastChange() && isSameOccurrence(lastRun.occurrence, ref)
    ? lastRun
    : undefined;

/** Runs `action` on the occurrence as it is now, which a tap's own copy may not be. */
function withCurrent(
  ref: OccurrenceRef,
  action: (occurrence: Occurrence, plan: Plan, now: Minute) => void,
): void {
  try {
    reloadPlan();
    const { plan } = usePlanStore.getState();
    action(locate(plan, ref).occurrence, plan, useClock.getState().minute);
  } catch (error) {
    showFailure(error);
  }
}

/** Clears what its delays ran into or, failing that, whatever starts inside it. */
export function pushFrom(plan: Plan, occurrence: Occurrence, now: Minute): Offer | undefined {
  const pushesSince = (from: Span): Push[] =>
    pushesAfterDelay(plan, { occurrence, from, to: occurrence }, now);
  const run = runOf(occurrence);
  const pushes = run?.isOfDelays ? pushesSince(run.from) : [];
  const itsStart = { startMinute: occurrence.startMinute, endMinute: occurrence.startMinute };
  return pushOffer(pushes.length > 0 ? pushes : pushesSince(itsStart))[0];
}

export const pushOthers = (ref: OccurrenceRef): void =>
  withCurrent(ref, (occurrence, plan, now) => {
    const offer = pushFrom(plan, occurrence, now);
    if (!offer) return showNotice('There is nothing left to push.');
    const joinsLastUndo = runOf(occurrence) !== undefined;
    changePlan(
      `${offer.outcome} after “${occurrence.title}”`,
      (current, context) => applyMoves(current, offer.moves, context),
      { joinsLastUndo },
    );
  });

/** Changes one occurrence's times with no prompt, and offers to clear what it runs into. */
export const moveQuickly = (ref: OccurrenceRef, move: QuickMove): void =>
  withCurrent(ref, (occurrence, plan, now) => {
    const to = spanAfter(move, occurrence, now);
    const isOfDelays = isDelay(move);
    const run = isOfDelays && runOf(occurrence)?.isOfDelays ? lastRun : undefined;
    const from = run?.from ?? occurrence;

    const pushes = isOfDelays ? pushesAfterDelay(plan, { occurrence, from, to }, now) : [];
    const offers = isOfDelays
      ? pushOffer(pushes).map(({ label }) => ({ label, onPress: () => pushOthers(occurrence) }))
      : // A swap would take the event away from the time that was just asked for.
        offersForDrop({ occurrence, to, scope: 'this' }).actions.filter(
          ({ kind }) => kind !== 'swap',
        );
    const hit = isOfDelays
      ? pushes[0]?.occurrence
      : hitBy({ occurrence, from, to }, neighboursOf(plan, { occurrence, to }))[0];
    const clash = hit ? ` and ${overlaps(hit, to) ? 'runs into' : 'passes'} “${hit.title}”` : '';

    const isSaved = changePlan(
      describeQuickMove(occurrence.title, move, to, useSettings.getState().clockFormat) + clash,
      (current, context) => applyMoves(current, [{ occurrence, to }], context),
      { offers, joinsLastUndo: run !== undefined },
    );
    if (!isSaved) return;
    // A single event's ref is its start, which has just moved.
    const moved = locate(usePlanStore.getState().plan, occurrence).occurrence;
    lastRun = { occurrence: moved, from, isOfDelays, step: lastChange() };
  });

export function skipOccurrence(occurrence: Occurrence): void {
  changePlan(`Skipped “${occurrence.title}”`, (plan, context) =>
    deleteOccurrence(plan, occurrence, 'this', context),
  );
}
