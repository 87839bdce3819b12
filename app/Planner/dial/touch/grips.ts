import { clamp, isAllDay, MINUTES_PER_DAY, shiftSpan, type Span } from '../../time/days';
import type { Arc } from '../layout/arcs';
import { snap, SNAP_MINUTES } from '../layout/period';

export type End = 'start' | 'end';
export type Grip = End | 'body';

/** Dragging would give an all-day event times, which is the editor's job. */
export const isDraggable = (arc: Arc): boolean => !isAllDay(arc.occurrence);

/** The ends that lie in the period, and so can be taken hold of. */
export const shownEnds = (arc: Arc): End[] =>
  isDraggable(arc)
    ? (['start', 'end'] as const).filter(
        (end) => !(end === 'start' ? arc.continuesBefore : arc.continuesAfter),
      )
    : [];

export const angleOfEnd = (arc: Arc, end: End): number => (end === 'start' ? arc.from : arc.to);

/** A span with one end, or all of it, moved by `minutes`. It stays between 5 minutes and a day. */
export function moveGrip(span: Span, grip: Grip, minutes: number): Span {
  if (grip === 'body' || minutes === 0) return shiftSpan(span, minutes);
  const { startMinute, endMinute } = span;
  const longer = grip === 'end' ? minutes : -minutes;
  const duration = clamp(endMinute - startMinute + longer, SNAP_MINUTES, MINUTES_PER_DAY);
  return grip === 'end'
    ? { startMinute, endMinute: startMinute + duration }
    : { startMinute: endMinute - duration, endMinute };
}

/** As `moveGrip`, but what moves lands on a five-minute mark. */
export function adjustSpan(span: Span, grip: Grip, minutes: number): Span {
  const edge = grip === 'end' ? span.endMinute : span.startMinute;
  return moveGrip(span, grip, snap(minutes) === 0 ? 0 : snap(edge + minutes) - edge);
}
