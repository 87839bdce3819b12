import { SNAP_MINUTES } from '@Planner/dial/layout/period';
import type { KeyboardEvent, MouseEvent } from 'react';

import type { ArcControls } from './arcControls';

const DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Enter opens. The arrows move the event, and with Shift they move its end. */
export const arcControls: ArcControls = ({ open, adjust }) => ({
  tabIndex: 0,
  'aria-keyshortcuts': adjust && 'ArrowLeft ArrowRight Shift+ArrowLeft Shift+ArrowRight',
  // A click with no count came from a key or a screen reader; the dial's gesture has the others.
  onClick: ({ detail }: MouseEvent) => detail === 0 && open(),
  onKeyDown: (event: KeyboardEvent) => {
    const direction = DIRECTIONS[event.key];
    if (!direction || !adjust || event.altKey || event.metaKey) return;
    event.preventDefault();
    adjust(event.shiftKey ? 'end' : 'body', direction * SNAP_MINUTES);
  },
});
