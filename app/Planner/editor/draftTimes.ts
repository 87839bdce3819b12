import {
  type Day,
  dayOf,
  daySpan,
  durationOf,
  type Minute,
  minuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HALF,
  shiftSpan,
  type Span,
} from '../time/days';

// How the editor's pickers change a span. It may be left invalid, for `validation.ts` to refuse.

export const endsNextDay = (span: Span): boolean => dayOf(span.endMinute) > dayOf(span.startMinute);

export const withDay = (span: Span, day: Day): Span =>
  shiftSpan(span, (day - dayOf(span.startMinute)) * MINUTES_PER_DAY);

export const hasValidDuration = (span: Span): boolean =>
  durationOf(span) > 0 && durationOf(span) <= MINUTES_PER_DAY;

/** Keeps the duration, unless that is the mistake which the new start is meant to mend. */
export function withStart(span: Span, startMinute: Minute): Span {
  const moved = shiftSpan(span, startMinute - span.startMinute);
  return hasValidDuration(span) ? moved : { ...moved, endMinute: span.endMinute };
}

export const withStartTime = (span: Span, time: number): Span =>
  withStart(span, dayOf(span.startMinute) * MINUTES_PER_DAY + time);

/** The time on the evening or the morning of a night that began at `nightStart`, whichever is nearer. */
export function timeInNight(nightStart: Minute, time: number): Minute {
  const onEve = dayOf(nightStart) * MINUTES_PER_DAY + time;
  return nightStart - onEve > MINUTES_PER_HALF ? onEve + MINUTES_PER_DAY : onEve;
}

export const withLength = ({ startMinute }: Span, minutes: number): Span => ({
  startMinute,
  endMinute: startMinute + minutes,
});

export const withEndTime = (span: Span, time: number): Span => ({
  startMinute: span.startMinute,
  endMinute: dayOf(span.endMinute) * MINUTES_PER_DAY + time,
});

export const withEndOnNextDay = (span: Span, isNextDay: boolean): Span => ({
  startMinute: span.startMinute,
  endMinute:
    (dayOf(span.startMinute) + Number(isNextDay)) * MINUTES_PER_DAY + minuteOfDay(span.endMinute),
});

/** 00:00 to 23:59. */
export function allDayOn(day: Day): Span {
  const { startMinute, endMinute } = daySpan(day);
  return { startMinute, endMinute: endMinute - 1 };
}
