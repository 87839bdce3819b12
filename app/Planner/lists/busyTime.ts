import { clipTo, type Day, daySpan, durationOf, isAllDay, overlaps, type Span } from '../time/days';

/** Minutes of a day that are planned, counting overlapping time once. `spans` are by start. */
export function plannedMinutes(spans: readonly Span[], day: Day): number {
  const uncounted = daySpan(day);
  let total = 0;
  for (const span of spans) {
    if (isAllDay(span)) continue;
    const fresh = clipTo(span, uncounted);
    if (durationOf(fresh) <= 0) continue;
    total += durationOf(fresh);
    uncounted.startMinute = fresh.endMinute;
  }
  return total;
}

/** An all-day event clashes with nothing. */
export const clashes = (a: Span, b: Span): boolean =>
  overlaps(a, b) && !isAllDay(a) && !isAllDay(b);
