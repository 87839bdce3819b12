import { type ClockFormat, formatSpokenRange } from './format';
import type { Occurrence } from './plan';
import { describeReminder } from './reminderText';
import { isAllDay } from './time';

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
