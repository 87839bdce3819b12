import {
  type Day,
  dayFormatter,
  dayOf,
  halfOf,
  isAllDay,
  type Minute,
  minuteOfDay,
  MINUTES_PER_HOUR,
  type Span,
  toTimeOfDay,
} from '../time/days';

export type ClockFormat = '12' | '24';

const meridiemOf = (minute: Minute): string => halfOf(minute).toUpperCase();

function twelveHourDigits(minute: Minute): string {
  const hour = Math.floor(minuteOfDay(minute) / MINUTES_PER_HOUR) % 12 || 12;
  return `${hour}${toTimeOfDay(minute).slice(2)}`;
}

/** "13:30" or "1:30 PM". */
export const formatTime = (minute: Minute, format: ClockFormat): string =>
  format === '24' ? toTimeOfDay(minute) : `${twelveHourDigits(minute)} ${meridiemOf(minute)}`;

/** "13:00–14:00", "1:00–2:00 PM", "11:00 AM–1:00 PM" or "All day". */
export function formatRange(span: Span, format: ClockFormat): string {
  if (isAllDay(span)) return 'All day';
  const { startMinute, endMinute } = span;
  const sharesMeridiem =
    format === '12' &&
    dayOf(startMinute) === dayOf(endMinute) &&
    meridiemOf(startMinute) === meridiemOf(endMinute);
  const start = sharesMeridiem ? twelveHourDigits(startMinute) : formatTime(startMinute, format);
  return `${start}–${formatTime(endMinute, format)}`;
}

const TIME_PATTERN = '\\d{1,2}:\\d\\d(?: [AP]M)?';
/** Finds what `formatTime` and `formatRange` write. */
export const TIMES_IN_TEXT = new RegExp(`(${TIME_PATTERN}(?:–${TIME_PATTERN})?)`, 'g');

/** "09:00 to 09:30": screen readers skip a dash. */
export const formatSpokenRange = (span: Span, format: ClockFormat): string =>
  `${formatTime(span.startMinute, format)} to ${formatTime(span.endMinute, format)}`;

/** "45m", "2h" or "5h 30m". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const rest = minutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${rest}m`;
  return rest === 0 ? `${hours}h` : `${hours}h ${rest}m`;
}

/** "1 event" or "3 events". */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatWeekday = dayFormatter('dddd');
export const formatShortWeekday = dayFormatter('ddd');
const formatYear = dayFormatter('YYYY');

/** A date formatter that adds the year when it is not today's. */
export function dateFormatter(pattern: string): (day: Day, today: Day) => string {
  const format = dayFormatter(pattern);
  return (day, today) =>
    formatYear(day) === formatYear(today) ? format(day) : `${format(day)} ${formatYear(day)}`;
}

/** "Fri 15 Jan". */
export const formatShortDate = dateFormatter('ddd D MMM');
/** "Friday, 15 January". */
export const formatLongDate = dateFormatter('dddd, D MMMM');

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const nearDayName = (day: Day, today: Day): string | undefined => NEAR_DAYS[day - today];
