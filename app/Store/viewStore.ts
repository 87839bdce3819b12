import { type Day, type Half, halfOf, type Minute } from '@Planner/time/days';
import { dayOf } from '@Planner/time/days';
import { create } from 'zustand';

import { useClock } from './clockStore';
import { useSettings } from './settingsStore';

interface ViewState {
  /** The selected date, which the Clock draws and the Agenda starts from. */
  day: Day;
  half: Half;
  /** The `occurrenceKey` of the arc that stands out. */
  selectedKey: string | null;
  /** It was pointed out rather than taken hold of, so it has no handles and a swipe leaves it be. */
  isOnlyHighlighted: boolean;
  /** Counts requests to show a time, each of which brings the dial back into sight. */
  reveals: number;
}

const viewAt = (minute: Minute): Pick<ViewState, 'day' | 'half'> => ({
  day: dayOf(minute),
  half: halfOf(minute),
});

export const useView = create<ViewState>(() => ({
  ...viewAt(useClock.getState().minute),
  selectedKey: null,
  isOnlyHighlighted: false,
  reveals: 0,
}));

export const showDay = (day: Day): void => useView.setState({ day, selectedKey: null });

export const showHalf = (half: Half): void => useView.setState({ half, selectedKey: null });

/** Turns to the day and the half that hold `minute`. */
export const showMinute = (minute: Minute, selectedKey: string | null = null): void =>
  useView.setState(({ reveals }) => ({ ...viewAt(minute), selectedKey, reveals: reveals + 1 }));

export const showNow = (): void => showMinute(useClock.getState().minute);

export const selectArc = (selectedKey: string | null): void =>
  useView.setState({ selectedKey, isOnlyHighlighted: false });

export function highlightArc(minute: Minute, key: string): void {
  useView.setState({ isOnlyHighlighted: true });
  showMinute(minute, key);
}

// The view follows the clock past noon and midnight only for someone who was looking at now.
useClock.subscribe((now, before) => {
  const { day, half } = useView.getState();
  const was = viewAt(before.minute);
  const wasOnNow =
    day === was.day && (half === was.half || useSettings.getState().clockFormat === '24');
  if (wasOnNow) useView.setState(viewAt(now.minute));
});
