import { z } from 'zod';

import { dayIdSchema, type Occurrence, type Plan, wallClockSchema } from './plan';
import { occurrencesOnDay } from './repeat/occurrences';
import type { ClockFormat } from './text/format';
import { dayOf, daySpan, isAllDay, toDay, toDayId, toMinute, toWallClock } from './time/days';
import { instantOf, wallMinuteAt } from './time/zones';

const LOOK_AHEAD_DAYS = 7;

export const widgetSnapshotSchema = z.object({
  date: dayIdSchema,
  nextTitle: z.string().nullable(),
  nextStart: wallClockSchema.nullable(),
  isNextAllDay: z.boolean(),
  countToday: z.int(),
  clockFormat: z.enum(['12', '24']),
  writtenAt: wallClockSchema,
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

interface SnapshotOptions {
  instantMs: number;
  timeZone: string;
  clockFormat: ClockFormat;
}

/** What the widget shows. The next event is the first that has yet to start, within a week. */
export function widgetSnapshot(
  plan: Plan,
  { instantMs, timeZone, clockFormat }: SnapshotOptions,
): WidgetSnapshot {
  const nowMinute = wallMinuteAt(instantMs, timeZone);
  const today = dayOf(nowMinute);
  // In an hour that a clock change repeats, a start can be ahead on the wall and yet have passed.
  const isAhead = ({ startMinute }: Occurrence): boolean =>
    startMinute > nowMinute && instantOf(startMinute, timeZone) > instantMs;

  const todays = occurrencesOnDay(plan, today);
  let next = todays.find(isAhead);
  for (let day = today + 1; !next && day <= today + LOOK_AHEAD_DAYS; day++) {
    next = occurrencesOnDay(plan, day).find(isAhead);
  }
  return {
    date: toDayId(today),
    nextTitle: next?.title ?? null,
    nextStart: next?.startAt ?? null,
    isNextAllDay: next !== undefined && isAllDay(next),
    countToday: todays.length,
    clockFormat,
    writtenAt: toWallClock(nowMinute),
  };
}

/** The instant at which a snapshot stops being true: the next event's start, or midnight. */
export function expiryOf({ date, nextStart }: WidgetSnapshot, timeZone: string): number {
  const midnight = daySpan(toDay(date)).endMinute;
  return instantOf(Math.min(nextStart ? toMinute(nextStart) : midnight, midnight), timeZone);
}
