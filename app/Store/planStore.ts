import type { Context, Plan } from '@Planner/plan';
import { deviceContext } from '@Services/deviceContext';
import { readNow } from '@Services/deviceTime';
import { hideNotice } from '@Services/messages';
import { create } from 'zustand';

import { isCurrent, readPlan, type StoredPlan } from './storage/readPlan';
import { refreshSetAside } from './storage/setAside';
import { migrated, writePlan } from './storage/writePlan';

const UNDO_DEPTH = 20;

/** One change, as Undo and Redo keep it. Its plans share every record that it left alone. */
export interface UndoStep {
  before: Plan;
  after: Plan;
  /** What the user was told. */
  message: string;
}

interface History {
  /** The next to be undone is last. */
  undoSteps: UndoStep[];
  /** The next to be redone is last. */
  redoSteps: UndoStep[];
}

type PlanState = StoredPlan & History;

export type PlanChange = (plan: Plan, context: Context) => Plan;

const NO_HISTORY: History = { undoSteps: [], redoSteps: [] };

/** Names the zone even if no event has one, which spares every edit's `inZone` a search. */
const stateOf = (stored: StoredPlan, history: History): PlanState => ({
  ...stored,
  ...history,
  plan: { ...stored.plan, timeZone: readNow().timeZone },
});

function opened(stored: StoredPlan): PlanState {
  refreshSetAside();
  return stateOf(stored, NO_HISTORY);
}

export const usePlanStore = create<PlanState>(() => opened(migrated(readPlan())));

export const usePlan = (): Plan => usePlanStore((state) => state.plan);

/** Starts afresh from what storage holds, as a launch does. */
export const openPlan = (): void => usePlanStore.setState(opened(migrated(readPlan())));

/** Takes in what another tab stored. Undo is dropped, since it would erase that tab's work. */
export function reloadPlan(): void {
  if (isCurrent(usePlanStore.getState())) return;
  if (lastChange()) hideNotice();
  // No migration here: the tab that wrote may be in the middle of its own.
  usePlanStore.setState(opened(readPlan()));
}

/** Follows the device to another zone. Nothing is written, and Undo is kept. */
export function showPlanInZone(timeZone: string): void {
  const { plan } = usePlanStore.getState();
  if (plan.timeZone !== timeZone) usePlanStore.setState({ plan: { ...plan, timeZone } });
}

/** The change that Undo would take back. An action that kept it can tell that none came since. */
export const lastChange = (): UndoStep | undefined => usePlanStore.getState().undoSteps.at(-1);

type CommitListener = (before: Plan, after: Plan) => void;

const commitListeners = new Set<CommitListener>();

/** Listens for changes that the user makes here, until the returned function is called. */
export function onCommit(listener: CommitListener): () => void {
  commitListeners.add(listener);
  return () => commitListeners.delete(listener);
}

function store(plan: Plan, history: History): void {
  usePlanStore.setState(stateOf(writePlan(plan, usePlanStore.getState()), history));
}

const hasSameRecords = (a: Plan, b: Plan): boolean =>
  a.events === b.events && a.exceptions === b.exceptions && a.categories === b.categories;

/**
 * The one way that the plan changes: stored first, then published. Returns whether anything
 * changed, and throws, changing nothing, if the rules or the storage refuse.
 */
export function commit(change: PlanChange, { message = '', joinsLastUndo = false } = {}): boolean {
  reloadPlan();
  const context = deviceContext();
  showPlanInZone(context.timeZone);
  const { plan, undoSteps } = usePlanStore.getState();
  const after = change(plan, context);
  if (hasSameRecords(plan, after)) return false;

  const joined = joinsLastUndo ? lastChange() : undefined;
  const earlier = joined ? undoSteps.slice(0, -1) : undoSteps.slice(1 - UNDO_DEPTH);
  const step = { before: joined?.before ?? plan, after, message };
  store(after, { undoSteps: [...earlier, step], redoSteps: [] });
  commitListeners.forEach((listener) => listener(plan, after));
  return true;
}

/** Takes back the last change, and returns it. */
export function undo(): UndoStep {
  reloadPlan();
  const { undoSteps, redoSteps } = usePlanStore.getState();
  const step = undoSteps.at(-1);
  if (!step) throw new Error('There is nothing to undo.');
  store(step.before, { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, step] });
  return step;
}

/** Makes the last undone change again, and returns it. */
export function redo(): UndoStep {
  reloadPlan();
  const { undoSteps, redoSteps } = usePlanStore.getState();
  const step = redoSteps.at(-1);
  if (!step) throw new Error('There is nothing to redo.');
  store(step.after, { undoSteps: [...undoSteps, step], redoSteps: redoSteps.slice(0, -1) });
  return step;
}

/** Moves what could not be read out of the way, and carries on with what could. */
export function setUnreadablePlanAside(): void {
  reloadPlan();
  const { plan, undoSteps, redoSteps } = usePlanStore.getState();
  store(plan, { undoSteps, redoSteps });
}
