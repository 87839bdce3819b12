import { durationOf, type Minute, MS_PER_MINUTE, type Span } from './days';
import { instantOf } from './zones';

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
