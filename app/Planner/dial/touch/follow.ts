import { clamp, dayOf, daySpan, type Minute, overlaps, type Span } from '../../time/days';
import { type Period, periodHolding } from '../layout/period';
import type { DialScene } from './scene';

/** What the dial shows during a drag: the half follows the finger, but the day waits for the drop. */
export function periodFollowing(held: Minute, { period, format }: DialScene): Period {
  const day = daySpan(dayOf(period.startMinute));
  return periodHolding(clamp(held, day.startMinute, day.endMinute - 1), format);
}

/** A minute whose period shows the span: the one in view, unless the span has left it. */
export const minuteShowing = (span: Span, period: Period): number =>
  overlaps(span, period) ? Math.max(span.startMinute, period.startMinute) : span.startMinute;
