import { type Day, dayOf, type Half, halfOf, type Minute } from '@Planner/time/days';
import { create } from 'zustand';

import { useClock } from './clockStore';

interface ViewState {
  /** The selected date, which the Clock draws and the Agenda starts from. */
  day: Day;
  half: Half;
}

const viewAt = (minute: Minute): ViewState => ({ day: dayOf(minute), half: halfOf(minute) });

export const useView = create<ViewState>(() => viewAt(useClock.getState().minute));

export const showDay = (day: Day): void => useView.setState({ day });

export const showHalf = (half: Half): void => useView.setState({ half });

const revealListeners = new Set<() => void>();

/** Listens for requests to show a time, until the returned function is called. */
export function onReveal(listener: () => void): () => void {
  revealListeners.add(listener);
  return () => revealListeners.delete(listener);
}

/** Turns to the day and the half that hold `minute`, and brings the dial into sight. */
export function showMinute(minute: Minute): void {
  useView.setState(viewAt(minute));
  revealListeners.forEach((listener) => listener());
}

let isPinned = false;

/** Keeps saves and Undo from turning the view, until the returned function is called. */
export function pinView(): () => void {
  isPinned = true;
  return () => void (isPinned = false);
}

export const isViewPinned = (): boolean => isPinned;

/** Turns to what was just saved, unless the view is pinned. */
export function showSaved(minute: Minute): void {
  if (!isPinned) showMinute(minute);
}

export const showNow = (): void => showMinute(useClock.getState().minute);

/** The clock ticks every minute, so a longer step means that the app was put away. */
const AWAY_MINUTES = 5;

/**
 * A view of today, on either half, returns to now at noon, at midnight and after time away. So does
 * a view of a later day once that day has come. Any other day stays.
 */
function catchUp(before: Minute, now: Minute): void {
  const { day } = useView.getState();
  const [was, is] = [viewAt(before), viewAt(now)];
  const hasMovedOn = was.day !== is.day || was.half !== is.half || now - before >= AWAY_MINUTES;
  if (hasMovedOn && (day === was.day || (day > was.day && day <= is.day))) useView.setState(is);
}

let isHeld = false;

/**
 * Makes noon and midnight wait, as for a drag, until the returned function is called. The view then
 * catches up, unless it has been set meanwhile.
 */
export function holdView(): () => void {
  const heldAt = useClock.getState().minute;
  const heldView = useView.getState();
  isHeld = true;
  return () => {
    isHeld = false;
    if (useView.getState() === heldView) catchUp(heldAt, useClock.getState().minute);
  };
}

/** Keeps the view up with the clock, until the returned function is called. */
export const followClock = (): (() => void) =>
  useClock.subscribe((now, before) => {
    if (!isHeld) catchUp(before.minute, now.minute);
  });
