import type { QuickMove } from '../edit/quickMoves';
import type { Occurrence, Reminder } from '../plan';
import { isAllDay, type Span } from '../time/days';
import { type ClockFormat, formatDuration, formatSpokenRange, formatTime } from './format';

/** "At start", "10m before" or "1h before, as an alarm". */
export function describeReminder({ offsetMinutes, delivery }: Reminder): string {
  const when = offsetMinutes === 0 ? 'At start' : `${formatDuration(offsetMinutes)} before`;
  return delivery === 'alarm' ? `${when}, as an alarm` : when;
}

interface Setting {
  format: ClockFormat;
  /** Its day or its countdown. */
  when: string;
  categoryName: string;
  note?: string;
}

/** All that a card in a list shows, marks included, as one sentence for a screen reader. */
export function describeCard(
  occurrence: Occurrence,
  { format, when, categoryName, note }: Setting,
): string {
  const { title, location, recurrence, reminder } = occurrence;
  return [
    title,
    when,
    isAllDay(occurrence) ? 'all day' : formatSpokenRange(occurrence, format),
    categoryName,
    location,
    recurrence && 'repeats',
    reminder && `reminder ${describeReminder(reminder).toLowerCase()}`,
    note,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The message after a quick move to the times `to`. */
export function describeQuickMove(
  title: string,
  move: QuickMove,
  to: Span,
  format: ClockFormat,
): string {
  const [start, end] = [formatTime(to.startMinute, format), formatTime(to.endMinute, format)];
  const outcomes: Record<QuickMove, string> = {
    postpone: `now starts at ${start}`,
    extend: `now ends at ${end}`,
    startNow: `started at ${start}`,
    endNow: `ended at ${end}`,
    tomorrow: `moved to tomorrow${isAllDay(to) ? '' : ` at ${start}`}`,
  };
  return `“${title}” ${outcomes[move]}`;
}
