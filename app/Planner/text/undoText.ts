import type { OccurrenceChanges } from '../records/changedOccurrences';
import { dayOf, isSameSpan } from '../time/days';
import { type ClockFormat, formatCount, formatRange, formatShortDate } from './format';

export type Direction = 'undo' | 'redo';

/**
 * What Undo or Redo did. A move is told by where the event is now, since its first message gave
 * times that no longer hold; anything else by `message`, which is that first message.
 */
export function describeStep(
  direction: Direction,
  message: string,
  { arrived, left }: OccurrenceChanges,
  format: ClockFormat,
): string {
  const verb = direction === 'undo' ? 'Undone' : 'Redone';
  const [is] = arrived;
  const was = left.find(({ title }) => title === is?.title);
  if (!is || !was || isSameSpan(is, was)) return `${verb}: ${message}`;

  const [day, oldDay] = [dayOf(is.startMinute), dayOf(was.startMinute)];
  const date = day === oldDay ? 'at' : `on ${formatShortDate(day, oldDay)},`;
  const times = `${date} ${formatRange(is, format)}`;
  const otherCount = new Set(arrived.map(({ title }) => title)).size - 1;
  const others = otherCount > 0 ? `, and ${formatCount(otherCount, 'other event')} moved too` : '';
  const place = direction === 'undo' ? `back ${times}` : `${times} again`;
  return `${verb}: “${is.title}” is ${place}${others}`;
}
