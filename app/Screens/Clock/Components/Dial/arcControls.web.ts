import { SNAP_MINUTES } from '@Planner/dial/layout/period';
import { adjustSpan } from '@Planner/dial/touch/grips';
import { MINUTES_PER_DAY, shiftSpan } from '@Planner/time/days';
import type { KeyboardEvent, MouseEvent } from 'react';

import type { ArcControls, Retime } from './arcControls';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const DAYS: Record<string, number> = { PageUp: -1, PageDown: 1 };

function retimeFor({ key, shiftKey }: KeyboardEvent): Retime | undefined {
  const [steps, days] = [STEPS[key], DAYS[key]];
  if (days) return (span) => shiftSpan(span, days * MINUTES_PER_DAY);
  if (steps) return (span) => adjustSpan(span, shiftKey ? 'end' : 'body', steps * SNAP_MINUTES);
  return undefined;
}

/**
 * Enter opens. The arrows move the event, with Shift they move its end, and the page keys change
 * its day. Offers are the message's own buttons, which Tab reaches.
 */
export const arcControls: ArcControls = ({ open, adjust }) => ({
  tabIndex: 0,
  'aria-keyshortcuts':
    adjust && 'ArrowLeft ArrowRight Shift+ArrowLeft Shift+ArrowRight PageUp PageDown',
  // A click with no count came from a key or a screen reader; the dial's gesture has the others.
  onClick: ({ detail }: MouseEvent) => detail === 0 && open(),
  onKeyDown: (event: KeyboardEvent) => {
    const retime = retimeFor(event);
    if (!retime || !adjust || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    adjust(retime);
  },
});
