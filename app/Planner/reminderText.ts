import { formatDuration } from './format';
import type { Reminder } from './plan';

/** "At start", "10m before" or "1h before, as an alarm". */
export function describeReminder({ offsetMinutes, delivery }: Reminder): string {
  const when = offsetMinutes === 0 ? 'At start' : `${formatDuration(offsetMinutes)} before`;
  return delivery === 'alarm' ? `${when}, as an alarm` : when;
}
