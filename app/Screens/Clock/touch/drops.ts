import { periodOf } from '@Planner/dial/layout/period';
import type { DialMove, Drop } from '@Planner/dial/touch/dialState';
import { minuteShowing } from '@Planner/dial/touch/follow';
import { editOccurrence } from '@Planner/edit/edits';
import { findEdited } from '@Planner/edit/findEdited';
import type { Context, Plan, Scope } from '@Planner/plan';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { describeDrop } from '@Planner/text/dialText';
import { holds, type Minute, toTimes } from '@Planner/time/days';
import type { NoticeAction } from '@Services/messages';
import { offersForDrop } from '@Store/actions/offerActions';
import { changePlan } from '@Store/actions/planActions';
import { usePlanStore } from '@Store/planStore';
import { useSettings } from '@Store/settingsStore';
import { showMinute, useView } from '@Store/viewStore';
import { create } from 'zustand';

interface LastOffers {
  /** They hold for the dropped arc, for as long as the plan is this one. */
  key: string | null;
  plan: Plan | null;
  offers: NoticeAction[];
}

/** A message is gone before a screen reader can reach it, so the arc keeps its offers too. */
export const useLastOffers = create<LastOffers>(() => ({ key: null, plan: null, offers: [] }));

const currentPlan = (): Plan => usePlanStore.getState().plan;

function turnTo(minute: Minute): void {
  const { day, half } = useView.getState();
  if (!holds(periodOf(day, half, useSettings.getState().clockFormat), minute)) showMinute(minute);
}

export function followDrop({ moves: [{ to }], period }: Drop): void {
  if (period) turnTo(minuteShowing(to, period));
}

/** Stores a drop and offers what fits. Returns the dropped occurrence's key, or null on failure. */
export function saveDrop({ moves, period }: Drop, scope: Scope): string | null {
  const [{ occurrence, to }] = moves;
  const before = currentPlan();
  const { actions, caveat } = offersForDrop({ occurrence, to, scope });
  const message = describeDrop(before, moves[0], useSettings.getState().clockFormat) + caveat;
  const make = (plan: Plan, move: DialMove, context: Context): Plan =>
    editOccurrence(plan, move.occurrence, toTimes(move.to), scope, context);

  const isSaved = changePlan(
    message,
    (plan, context) => moves.reduce((moved, move) => make(moved, move, context), plan),
    { offers: actions },
  );
  if (!isSaved) {
    if (period) turnTo(minuteShowing(occurrence, period));
    return null;
  }
  const plan = currentPlan();
  const edited = findEdited(before, plan, occurrence, toTimes(to));
  const key = edited && occurrenceKey(edited);
  useLastOffers.setState({ key, plan, offers: actions });
  return key;
}
