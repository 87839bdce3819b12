import {
  type Day,
  dayOf,
  daySpan,
  durationOf,
  minuteOfDay,
  MINUTES_PER_DAY,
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
export function withStartTime(span: Span, time: number): Span {
  const moved = shiftSpan(span, time - minuteOfDay(span.startMinute));
  return hasValidDuration(span) ? moved : { ...moved, endMinute: span.endMinute };
}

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
