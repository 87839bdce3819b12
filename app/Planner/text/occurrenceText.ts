import type { Occurrence, Reminder } from '../plan';
import { isAllDay } from '../time/days';
import { formatDuration } from './format';
import { type ClockFormat, formatSpokenRange } from './format';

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
