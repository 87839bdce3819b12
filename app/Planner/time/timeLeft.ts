import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type Span } from './days';
import { realMinuteOf, realSpanOf } from './realTime';

export interface TimeLeft {
  /** What is being counted down to. */
  to: 'start' | 'end';
  /** Days, hours and minutes, without the leading ones that are zero. */
  parts: { amount: number; unit: 'day' | 'hour' | 'minute' }[];
}

/** In real minutes, which a clock change does not stretch. Null once the event is over. */
export function timeLeft(span: Span, nowMs: number, timeZone: string): TimeLeft | null {
  const { startMinute, endMinute } = realSpanOf(span, timeZone);
  const now = realMinuteOf(nowMs);
  const to = now < startMinute ? 'start' : 'end';
  const minutes = (to === 'start' ? startMinute : endMinute) - now;
  if (minutes <= 0) return null;

  const parts: TimeLeft['parts'] = [
    { unit: 'day', amount: Math.floor(minutes / MINUTES_PER_DAY) },
    { unit: 'hour', amount: Math.floor((minutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR) },
    { unit: 'minute', amount: minutes % MINUTES_PER_HOUR },
  ];
  return { to, parts: parts.slice(parts.findIndex(({ amount }) => amount > 0)) };
}
