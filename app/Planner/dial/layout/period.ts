import type { ClockFormat } from '../../text/format';
import {
  type Day,
  dayOf,
  daySpan,
  durationOf,
  type Half,
  halfOf,
  holds,
  type Minute,
  MINUTES_PER_HALF,
  type Span,
} from '../../time/days';
import { type Band, FULL_TURN, type Sector } from './geometry';

/** The time that one turn of the dial shows: a day, or half of one. */
export type Period = Span;

export const SNAP_MINUTES = 5;

export const snap = (minute: Minute): number => Math.round(minute / SNAP_MINUTES) * SNAP_MINUTES;

export function periodOf(day: Day, half: Half, format: ClockFormat): Period {
  const whole = daySpan(day);
  if (format === '24') return whole;
  const noon = whole.startMinute + MINUTES_PER_HALF;
  return half === 'am' ? { ...whole, endMinute: noon } : { ...whole, startMinute: noon };
}

export const periodHolding = (minute: Minute, format: ClockFormat): Period =>
  periodOf(dayOf(minute), halfOf(minute), format);

export const minutesIn = (degrees: number, period: Period): number =>
  (degrees / FULL_TURN) * durationOf(period);

/** Below 0 or above 360 for a time outside the period. */
export const angleAt = (minute: Minute, period: Period): number =>
  ((minute - period.startMinute) / durationOf(period)) * FULL_TURN;

/** The time at an angle, to a fraction of a minute. */
export const minuteAt = (degrees: number, period: Period): Minute =>
  period.startMinute + minutesIn(degrees, period);

export const sectorFor = (span: Span, period: Period, { inner, outer }: Band): Sector => ({
  from: angleAt(span.startMinute, period),
  to: angleAt(span.endMinute, period),
  inner,
  outer,
});

/** The now hand's angle, on a dial that holds now. */
export const handAngle = (now: Minute, period: Period): number | undefined =>
  holds(period, now) ? angleAt(now, period) : undefined;
