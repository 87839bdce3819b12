import { durationOf, type Minute, MINUTES_PER_DAY, MS_PER_MINUTE, type Span } from './days';
import { instantOf, wallMinuteAt } from './zones';

/** One moment, as the wall clock reads it (`minute`) and as it really is. */
export interface ClockReading {
  minute: Minute;
  instantMs: number;
  timeZone: string;
}

/** Minutes that have really passed since 1970. Unlike the wall clock's, they never skip or repeat. */
export const realMinuteOf = (instantMs: number): number => Math.floor(instantMs / MS_PER_MINUTE);

/** A wall-clock span in real minutes. */
export function realSpanOf(span: Span, timeZone: string): Span {
  const startMinute = realMinuteOf(instantOf(span.startMinute, timeZone));
  const endMinute = realMinuteOf(instantOf(span.endMinute, timeZone));
  // A start in an hour that the clocks skip moves forward, and may pass the end.
  return {
    startMinute,
    endMinute: endMinute > startMinute ? endMinute : startMinute + durationOf(span),
  };
}

export const hasEnded = (span: Span, now: ClockReading): boolean =>
  realSpanOf(span, now.timeZone).endMinute <= realMinuteOf(now.instantMs);

/** Two zones' clocks differ by 26 hours at most, so their dates differ by this many days at most. */
export const ZONE_REACH_DAYS = 2;

/** A span on one zone's clock, as another's reads it. */
export function spanInZone(span: Span, fromZone: string, toZone: string): Span {
  const real = realSpanOf(span, fromZone);
  const startMinute = wallMinuteAt(real.startMinute * MS_PER_MINUTE, toZone);
  const wallLength = wallMinuteAt(real.endMinute * MS_PER_MINUTE, toZone) - startMinute;
  // A clock change can put the end first, or stretch a day past the 24 hours that an event may last.
  const length = wallLength > 0 ? wallLength : durationOf(real);
  return { startMinute, endMinute: startMinute + Math.min(length, MINUTES_PER_DAY) };
}
