import { type Day, type Half, halfOf, type Minute } from '@Planner/time/days';
import { dayOf } from '@Planner/time/days';
import { create } from 'zustand';

import { useClock } from './clockStore';
import { useSettings } from './settingsStore';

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

export const showNow = (): void => showMinute(useClock.getState().minute);

/** The view follows the clock past noon and midnight only for someone who was looking at now. */
export const followClock = (): (() => void) =>
  useClock.subscribe((now, before) => {
    const { day, half } = useView.getState();
    const was = viewAt(before.minute);
    const wasOnNow =
      day === was.day && (half === was.half || useSettings.getState().clockFormat === '24');
    if (wasOnNow) useView.setState(viewAt(now.minute));
  });
