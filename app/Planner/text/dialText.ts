import type { Arc } from '../dial/layout/arcs';
import type { DialMove } from '../dial/touch/dialState';
import type { Lift } from '../dial/touch/drag';
import type { Grip } from '../dial/touch/grips';
import { neighboursOf } from '../edit/push';
import { overlapNote } from '../lists/overlapNote';
import type { Plan } from '../plan';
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
function describeChange(before: Span, after: Span): string | null {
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

const GRIP_NAMES: Record<Grip, string> = {
  start: 'drag the start',
  body: 'drag to move',
  end: 'drag the end',
};

/** The centre's line under the times, in ever shorter wordings. */
export function liftNotes({ arc, grip, span, period, over }: Lift): string[] {
  const day = dayOf(period.startMinute);
  if (over === 'centre') return ['Release to cancel'];
  if (over !== 'ring')
    return [over === day ? 'Stays on this day' : `To ${formatShortDate(over, day)}`];
  const length = describeLength(span, day);
  const change = arc && grip && (describeChange(arc.occurrence, span) ?? GRIP_NAMES[grip]);
  if (!change) return [length];
  const leavesDay = length !== formatDuration(durationOf(span));
  return [`${length} · ${change}`, leavesDay ? length : change];
}

/** A span's times, and then without the first AM or PM, which the dial itself shows. */
export function rangeWordings(span: Span, format: ClockFormat): string[] {
  const range = formatRange(span, format);
  return [range, range.replace(/\s[AP]M(?=\W*–)/, '')];
}

/** The message after a drop, which a screen reader speaks too. */
export function describeDrop(plan: Plan, move: DialMove, format: ClockFormat): string {
  const { occurrence, to: span } = move;
  const [was, is] = [dayOf(occurrence.startMinute), dayOf(span.startMinute)];
  const date = was === is ? '' : `${formatShortDate(is, was)}, `;
  const verb = durationOf(span) === durationOf(occurrence) ? 'moved to' : 'now runs';
  const overlap = overlapNote(span, neighboursOf(plan, move));
  const clash = overlap?.isClash ? `. ${overlap.text}` : '';
  return `“${occurrence.title}” ${verb} ${date}${formatRange(span, format)}${clash}`;
}
