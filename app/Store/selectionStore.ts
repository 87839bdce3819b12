import type { Minute } from '@Planner/time/days';
import { create } from 'zustand';

import { showMinute } from './viewStore';

interface Selection {
  /** The `occurrenceKey` of the arc that stands out. */
  selectedKey: string | null;
  /** It was pointed out rather than taken hold of, so it has no handles and a swipe leaves it be. */
  isOnlyHighlighted: boolean;
}

export const useSelection = create<Selection>(() => ({
  selectedKey: null,
  isOnlyHighlighted: false,
}));

export const selectArc = (selectedKey: string | null): void =>
  useSelection.setState({ selectedKey, isOnlyHighlighted: false });

export function highlightArc(minute: Minute, selectedKey: string): void {
  showMinute(minute);
  useSelection.setState({ selectedKey, isOnlyHighlighted: true });
}
