import type { ClockFormat } from '../../text/format';
import { clamp, clipTo, dayOf, daySpan, modulo, overlaps, type Span } from '../../time/days';
import { FULL_TURN } from '../layout/geometry';
import { minutesIn, type Period, periodHolding } from '../layout/period';
import { type Drag, draggedSpan, travelMinutes } from './drag';

/** The minute of the dragged event that the finger holds. */
function heldMinute(drag: Drag, span: Span): number {
  const travel = travelMinutes(drag);
  const grip = drag.grip === 'sweep' ? (travel < 0 ? 'start' : 'end') : drag.grip;
  if (grip === 'start') return span.startMinute;
  if (grip === 'end') return span.endMinute - 1;
  const piece = clipTo(drag.original, drag.period);
  const pressedAngle = modulo(drag.angle - drag.travelDegrees, FULL_TURN);
  const pressed = drag.period.startMinute + minutesIn(pressedAngle, drag.period);
  const held = clamp(Math.round(pressed), piece.startMinute, piece.endMinute - 1);
  return held + span.startMinute - drag.original.startMinute;
}

/** What the dial shows during a drag: the half follows the finger, but the day waits for the drop. */
export function periodDuring(drag: Drag, format: ClockFormat): Period {
  if (travelMinutes(drag) === 0) return drag.period;
  const day = daySpan(dayOf(drag.period.startMinute));
  const held = heldMinute(drag, draggedSpan(drag));
  return periodHolding(clamp(held, day.startMinute, day.endMinute - 1), format);
}

/** A minute whose period shows the span: the one in view, unless the span has left it. */
export const minuteShowing = (span: Span, period: Period): number =>
  overlaps(span, period) ? Math.max(span.startMinute, period.startMinute) : span.startMinute;
