import type { Minute } from '@Planner/time/days';

import { tellDial } from './dialStore';
import { showMinute } from './viewStore';

export function selectArc(key: string | null): void {
  tellDial({ type: 'select', selection: key ? { key, isOnlyHighlighted: false } : undefined });
}

export function highlightArc(minute: Minute, key: string): void {
  showMinute(minute);
  tellDial({ type: 'select', selection: { key, isOnlyHighlighted: true } });
}
