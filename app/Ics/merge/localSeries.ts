import type { Frequency, Recurrence } from '../../Planner/plan';
import { nextRuleDay } from '../../Planner/repeat/ruleDays';
import {
  addDays,
  type Day,
  dayOf,
  durationOf,
  isSameSpan,
  minuteOfDay,
  MINUTES_PER_DAY,
  shiftSpan,
  type Span,
  toWallClock,
} from '../../Planner/time/days';
import { toMonthDate } from '../../Planner/time/months';
import { localSpan, type Timing } from '../parse/timing';
import type { Zone } from '../parse/zones';

const EXACT_DAYS = { before: 368, after: 733 };
/** A series that ends is also exact for this many occurrences from its start, however long ago. */
const EXACT_FIRST_DAYS = 60;

/** A series from another zone, as the device's clock shows it. */
export interface LocalSeries {
  first: Span;
  recurrence: Recurrence;
  /** From a day in the series' own zone to its rule day here. */
  dayShift: number;
  /** By rule day, the true times of the occurrences that the repeat alone would misplace. */
  corrections: Map<number, Span>;
}

function daysToCheck(startAt: string, recurrence: Recurrence, today: Day): Set<number> {
  const days = new Set<number>();
  const collect = (from: number, goesOn: (day: Day) => boolean): void => {
    let day = nextRuleDay({ startAt, recurrence }, from);
    while (day !== null && goesOn(day)) {
      days.add(day);
      day = nextRuleDay({ startAt, recurrence }, day + 1);
    }
  };
  collect(-Infinity, () => days.size < (recurrence.endType === 'never' ? 1 : EXACT_FIRST_DAYS));
  collect(today - EXACT_DAYS.before, (day) => day <= today + EXACT_DAYS.after);
  return days;
}

function commonest(spans: Span[]): Span | undefined {
  const counts = new Map<number, number>();
  let best: { span: Span; count: number } | undefined;
  for (const span of spans) {
    const key = span.startMinute * MINUTES_PER_DAY + durationOf(span);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count > (best?.count ?? 0)) best = { span, count };
  }
  return best?.span;
}

function canShift(freq: Frequency, day: Day, days: number): boolean {
  const staysInMonth = toMonthDate(day).month === toMonthDate(day + days).month;
  const isByMonth = freq === 'monthly' || freq === 'yearly';
  const isLate = [day, day + days].some((one) => toMonthDate(one).date > 28);
  return days === 0 || (freq !== 'weekdays' && (!isByMonth || (staysInMonth && !isLate)));
}

/** The series takes its commonest local time; corrections carry the occurrences that differ. */
export function toLocalSeries(
  timing: Timing,
  recurrence: Recurrence,
  device: Zone,
  today: Day,
): LocalSeries {
  const { start } = timing;
  const firstDay = dayOf(start.minute);
  const corrections = new Map<number, Span>();
  if (!start.zone || start.zone.name === device.name) {
    return {
      first: localSpan({ ...timing, start: { ...start, zone: null } }, device),
      recurrence,
      dayShift: 0,
      corrections,
    };
  }

  // Each true span, measured from the midnight of its own day.
  const truths = [...daysToCheck(toWallClock(start.minute), recurrence, today)].map((day) => {
    const midnight = day * MINUTES_PER_DAY;
    const span = localSpan(timing, device, midnight + minuteOfDay(start.minute));
    return { day, startMinute: span.startMinute - midnight, endMinute: span.endMinute - midnight };
  });
  const usual =
    commonest(truths) ?? shiftSpan(localSpan(timing, device), -firstDay * MINUTES_PER_DAY);
  const usualDays = dayOf(usual.startMinute);
  const dayShift = canShift(recurrence.freq, firstDay, usualDays) ? usualDays : 0;
  const plain = shiftSpan(usual, (dayShift - usualDays) * MINUTES_PER_DAY);

  for (const truth of truths) {
    if (isSameSpan(truth, plain)) continue;
    corrections.set(truth.day + dayShift, shiftSpan(truth, truth.day * MINUTES_PER_DAY));
  }
  return {
    first: shiftSpan(plain, firstDay * MINUTES_PER_DAY),
    recurrence: { ...recurrence, until: recurrence.until && addDays(recurrence.until, dayShift) },
    dayShift,
    corrections,
  };
}
