import type { Context, Plan } from '@Planner/plan';
import { deviceContext } from '@Services/deviceContext';
import { hideNotice } from '@Services/messages';
import { create } from 'zustand';

import { isCurrent, readPlan, type StoredPlan, writePlan } from './storage/planStorage';

interface PlanState extends StoredPlan {
  /** The plan that Undo restores. */
  previous: Plan | null;
}

export type PlanChange = (plan: Plan, context: Context) => Plan;

export const usePlanStore = create<PlanState>(() => ({ ...readPlan(), previous: null }));

export const usePlan = (): Plan => usePlanStore((state) => state.plan);

/** Takes in what another tab stored. Undo is dropped, since it would erase that tab's work. */
export function reloadPlan(): void {
  if (isCurrent(usePlanStore.getState())) return;
  if (usePlanStore.getState().previous) hideNotice();
  usePlanStore.setState({ ...readPlan(), previous: null });
}

function store(plan: Plan, previous: Plan | null): void {
  usePlanStore.setState({ ...writePlan(plan, usePlanStore.getState()), previous });
}

/**
 * The one way that the plan changes: stored first, then published. Returns whether anything
 * changed, and throws, changing nothing, if the rules or the storage refuse.
 */
export function commit(change: PlanChange, { joinsLastUndo = false } = {}): boolean {
  reloadPlan();
  const { plan, previous } = usePlanStore.getState();
  const next = change(plan, deviceContext());
  if (next === plan) return false;
  store(next, joinsLastUndo && previous ? previous : plan);
  return true;
}

export function undo(): void {
  reloadPlan();
  const { previous } = usePlanStore.getState();
  if (!previous) throw new Error('There is nothing to undo.');
  store(previous, null);
}

/** Moves what could not be read out of the way, and carries on with what could. */
export function setUnreadablePlanAside(): void {
  reloadPlan();
  store(usePlanStore.getState().plan, null);
}
