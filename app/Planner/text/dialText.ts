import type { Arc } from '../dial/layout/arcs';
import type { Occurrence } from '../plan';
import { type Day, dayOf, durationOf, isAllDay, type Span } from '../time/days';
import {
  type ClockFormat,
  formatDuration,
  formatRange,
  formatShortDate,
  formatShortWeekday,
  formatSpokenRange,
} from './format';

export function arcLabel(arc: Arc, format: ClockFormat): string {
  const { occurrence } = arc;
  return [
    occurrence.title,
    formatSpokenRange(occurrence, format),
    `lane ${arc.lane}`,
    isAllDay(occurrence) && 'all day',
    arc.continuesBefore && 'continued from earlier',
    arc.continuesAfter && 'continues later',
    occurrence.recurrence && 'repeats',
  ]
    .filter(Boolean)
    .join(', ');
}

/** "+40m" for a resize, "1h later" for a move, or null for no change. */
export function describeChange(before: Span, after: Span): string | null {
  const longer = durationOf(after) - durationOf(before);
  if (longer !== 0) return `${longer > 0 ? '+' : '−'}${formatDuration(Math.abs(longer))}`;
  const later = after.startMinute - before.startMinute;
  if (later === 0) return null;
  return `${formatDuration(Math.abs(later))} ${later > 0 ? 'later' : 'earlier'}`;
}

/** The duration, and where the span leaves the day in view: "4h · ends Thu". */
export function describeLength(span: Span, day: Day): string {
  const duration = formatDuration(durationOf(span));
  const [firstDay, lastDay] = [dayOf(span.startMinute), dayOf(span.endMinute - 1)];
  if (firstDay !== day) return `${duration} · starts ${formatShortWeekday(firstDay)}`;
  return lastDay === day ? duration : `${duration} · ends ${formatShortWeekday(lastDay)}`;
}

export function describeClashes(others: readonly Occurrence[]): string | null {
  const [first] = others;
  if (!first) return null;
  return `Overlaps ${first.title}${others.length > 1 ? ` +${others.length - 1}` : ''}`;
}

/** The message after a drop, which a screen reader speaks too. */
export function describeDrop(occurrence: Occurrence, span: Span, format: ClockFormat): string {
  const [was, is] = [dayOf(occurrence.startMinute), dayOf(span.startMinute)];
  const date = was === is ? '' : `${formatShortDate(is, was)}, `;
  const verb = durationOf(span) === durationOf(occurrence) ? 'moved to' : 'now runs';
  return `“${occurrence.title}” ${verb} ${date}${formatRange(span, format)}`;
}
