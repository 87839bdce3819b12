import moment from 'moment';

import { dayInMonth } from './months';

/** Whole days since 1970. */
export type Day = number;
/** Wall-clock minutes since 1970. */
export type Minute = number;
/** `YYYY-MM-DD`. */
export type DayId = string;
/** `YYYY-MM-DDTHH:mm` on the wall clock, with no zone. */
export type WallClock = string;

/** The end is excluded, so spans that touch do not overlap. */
export interface Span {
  startMinute: Minute;
  endMinute: Minute;
}

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export const modulo = (value: number, divisor: number): number =>
  ((value % divisor) + divisor) % divisor;

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

const twoDigits = (text: string, at: number): number =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

/** Takes a day id or a wall-clock time. */
export function toDay(date: DayId): Day {
  const year = twoDigits(date, 0) * 100 + twoDigits(date, 2);
  return dayInMonth(year * 12 + twoDigits(date, 5) - 1, twoDigits(date, 8));
}

/** Formats days with moment, once each: a call is far too slow to make for every event. */
export function dayFormatter(pattern: string): (day: Day) => string {
  const formatted = new Map<number, string>();
  return (day) => {
    let text = formatted.get(day);
    if (text === undefined) {
      text = moment.utc(day * MS_PER_DAY).format(pattern);
      formatted.set(day, text);
    }
    return text;
  };
}

export const toDayId: (day: Day) => DayId = dayFormatter('YYYY-MM-DD');

export const dayOf = (minute: Minute): Day => Math.floor(minute / MINUTES_PER_DAY);

export const minuteOfDay = (minute: Minute): number => modulo(minute, MINUTES_PER_DAY);

export const toMinuteOfDay = (time: WallClock): number =>
  twoDigits(time, 11) * MINUTES_PER_HOUR + twoDigits(time, 14);

export const toMinute = (time: WallClock): Minute =>
  toDay(time) * MINUTES_PER_DAY + toMinuteOfDay(time);

const PADDED = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

/** `HH:mm`. */
export function toTimeOfDay(minute: Minute): string {
  const ofDay = minuteOfDay(minute);
  return `${PADDED[Math.floor(ofDay / MINUTES_PER_HOUR)]}:${PADDED[ofDay % MINUTES_PER_HOUR]}`;
}

export const toWallClock = (minute: Minute): WallClock =>
  `${toDayId(dayOf(minute))}T${toTimeOfDay(minute)}`;

export const addDays = (date: DayId, days: number): DayId => toDayId(toDay(date) + days);

/** Monday is 0 and Sunday 6. */
export const weekdayOf = (day: Day): number => modulo(day + 3, 7);

export const daySpan = (day: Day): Span => ({
  startMinute: day * MINUTES_PER_DAY,
  endMinute: (day + 1) * MINUTES_PER_DAY,
});

export const durationOf = (span: Span): number => span.endMinute - span.startMinute;

export const overlaps = (a: Span, b: Span): boolean =>
  a.startMinute < b.endMinute && b.startMinute < a.endMinute;

export const clipTo = (span: Span, bounds: Span): Span => ({
  startMinute: Math.max(span.startMinute, bounds.startMinute),
  endMinute: Math.min(span.endMinute, bounds.endMinute),
});

export const shiftSpan = (span: Span, minutes: number): Span => ({
  startMinute: span.startMinute + minutes,
  endMinute: span.endMinute + minutes,
});

export interface Times {
  startAt: WallClock;
  endAt: WallClock;
}

export const toSpan = (times: Times): Span => ({
  startMinute: toMinute(times.startAt),
  endMinute: toMinute(times.endAt),
});

export const toTimes = (span: Span): Times => ({
  startAt: toWallClock(span.startMinute),
  endAt: toWallClock(span.endMinute),
});

/** An all-day event runs from 00:00 to 23:59. */
export const isAllDay = (span: Span): boolean =>
  minuteOfDay(span.startMinute) === 0 && durationOf(span) === MINUTES_PER_DAY - 1;

export const isSameSpan = (a: Span, b: Span): boolean =>
  a.startMinute === b.startMinute && a.endMinute === b.endMinute;

export const holds = (span: Span, minute: Minute): boolean =>
  minute >= span.startMinute && minute < span.endMinute;

export type Half = 'am' | 'pm';

export const MINUTES_PER_HALF = MINUTES_PER_DAY / 2;

export const halfOf = (minute: Minute): Half =>
  minuteOfDay(minute) < MINUTES_PER_HALF ? 'am' : 'pm';
