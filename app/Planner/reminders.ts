import { z } from 'zod';

import {
  type Occurrence,
  type Plan,
  type PlannerEvent,
  type Reminder,
  reminderSchema,
} from './plan';
import {
  eventById,
  eventsNear,
  exceptionOn,
  exceptionsNear,
  exceptionsOf,
} from './records/records';
import {
  findOccurrence,
  occurrenceKey,
  occurrencesOnDay,
  shownOccurrence,
  startInstantOf,
} from './repeat/occurrences';
import { nextRuleDay } from './repeat/ruleDays';
import { type ClockFormat, formatRange, formatShortDate } from './text/format';
import { type Day, dayOf, daySpan, MINUTES_PER_DAY, MS_PER_MINUTE, toDayId } from './time/days';
import { type ClockReading, ZONE_REACH_DAYS } from './time/realTime';
import { instantOf, wallMinuteAt } from './time/zones';

export const REMINDER_DAYS = 14;
/** How long after its time Android may deliver an inexact alarm. */
export const MAX_LATENESS_MS = 60 * MS_PER_MINUTE;

export type Delivery = Reminder['delivery'];

/** One notification, as it is handed to the system and read back from it. */
export const alertSchema = z.object({
  /** The occurrence's key. Scheduling an id again replaces what the system held under it. */
  id: z.string(),
  eventId: z.string(),
  originalStart: z.string(),
  fireAtMs: z.number(),
  title: z.string(),
  body: z.string(),
  delivery: reminderSchema.shape.delivery,
});

export type Alert = z.infer<typeof alertSchema>;

export interface AlertOptions {
  instantMs: number;
  timeZone: string;
  clockFormat: ClockFormat;
  /** The most that the system will hold. */
  capacity: number;
  /** Without it an alarm is sent as a notification. */
  canSoundAlarms: boolean;
}

export interface AlertSchedule {
  /** Soonest first. */
  alerts: Alert[];
  /** When the first reminder that did not fit is due; null if all of them fit. */
  cutShortAtMs: number | null;
}

interface Due {
  occurrence: Occurrence;
  fireAtMs: number;
}

/** Counted in real minutes, so that ten minutes before is ten minutes across a clock change. */
export const fireInstantOf = (startMs: number, { offsetMinutes }: Reminder): number =>
  startMs - offsetMinutes * MS_PER_MINUTE;

function longestOffsetMs({ events, exceptions }: Plan): number {
  const reminders = [
    ...events.map(({ reminder }) => reminder),
    ...exceptions.map(({ override }) => override?.reminder),
  ];
  return (
    reminders.reduce((most, one) => Math.max(most, one?.offsetMinutes ?? 0), 0) * MS_PER_MINUTE
  );
}

/** The part of a plan that can remind of anything from `first` to `last`. */
function remindingPart(plan: Plan, first: Day, last: Day): Plan {
  const [earliest, latest] = [first - ZONE_REACH_DAYS, last + ZONE_REACH_DAYS];
  const exceptions = exceptionsNear(plan, earliest, latest);
  const events = new Set([
    ...eventsNear(plan, earliest, latest).filter(({ reminder }) => reminder),
    ...exceptions.flatMap(({ eventId, override }) => (override && eventById(plan, eventId)) ?? []),
  ]);
  return { ...plan, events: [...events], exceptions };
}

function toAlert({ occurrence, fireAtMs }: Due, options: AlertOptions): Alert {
  const { eventId, originalStart, title, location, reminder } = occurrence;
  const day = dayOf(occurrence.startMinute);
  const firesOnTheEve = dayOf(wallMinuteAt(fireAtMs, options.timeZone)) < day;
  const times = formatRange(occurrence, options.clockFormat);
  return {
    id: occurrenceKey(occurrence),
    eventId,
    originalStart,
    fireAtMs,
    title,
    body: [firesOnTheEve && formatShortDate(day, day), times, location].filter(Boolean).join(' · '),
    delivery: options.canSoundAlarms && reminder ? reminder.delivery : 'notification',
  };
}

/** What the system should hold: the reminders still to fire for the next 14 days' occurrences. */
export function alertsToSchedule(plan: Plan, options: AlertOptions): AlertSchedule {
  const { instantMs, timeZone, capacity } = options;
  const nowMinute = wallMinuteAt(instantMs, timeZone);
  const lastMinute = nowMinute + REMINDER_DAYS * MINUTES_PER_DAY;
  const reminding = { ...remindingPart(plan, dayOf(nowMinute), dayOf(lastMinute)), timeZone };
  const leadMs = longestOffsetMs(reminding);
  let due: Due[] = [];

  for (let day = dayOf(nowMinute); day <= dayOf(lastMinute); day++) {
    const fullAtMs = due[capacity]?.fireAtMs ?? Infinity;
    // Once the list is full of sooner reminders, the remaining days need not be expanded.
    if (fullAtMs <= instantOf(daySpan(day).startMinute, timeZone) - leadMs) break;

    for (const occurrence of occurrencesOnDay(reminding, day)) {
      const { startMinute, reminder } = occurrence;
      if (!reminder || dayOf(startMinute) !== day || startMinute > lastMinute) continue;
      const fireAtMs = fireInstantOf(startInstantOf(reminding, occurrence, timeZone), reminder);
      if (fireAtMs > instantMs && fireAtMs < fullAtMs) due.push({ occurrence, fireAtMs });
    }
    due = due.sort((a, b) => a.fireAtMs - b.fireAtMs).slice(0, capacity + 1);
  }
  return {
    alerts: due.slice(0, capacity).map((one) => toAlert(one, options)),
    cutShortAtMs: due[capacity]?.fireAtMs ?? null,
  };
}

/** Whether the occurrence has a reminder whose time is yet to come. */
export const hasReminderAhead = (plan: Plan, occurrence: Occurrence, now: ClockReading): boolean =>
  occurrence.reminder !== null &&
  fireInstantOf(startInstantOf(plan, occurrence, now.timeZone), occurrence.reminder) >
    now.instantMs;

/** Whether the event's own reminder is yet to fire for an occurrence that has no exception. */
function remindsByRule(plan: Plan, event: PlannerEvent, now: ClockReading): boolean {
  const today = dayOf(now.minute);
  let day = nextRuleDay(event, today - ZONE_REACH_DAYS);
  for (; day !== null; day = nextRuleDay(event, day + 1)) {
    if (exceptionOn(plan, event.id, day)) continue;
    // A reminder comes a day early at most, so a far day needs no clock arithmetic.
    const isFar = day > today + 1 + ZONE_REACH_DAYS;
    if (isFar || hasReminderAhead(plan, shownOccurrence(plan, event, day), now)) return true;
  }
  return false;
}

/** The reminders of `events`, and of their edited occurrences, that are yet to fire, however far off. */
export function remindersAhead(
  plan: Plan,
  now: ClockReading,
  events: readonly PlannerEvent[] = plan.events,
): Reminder[] {
  const earliest = toDayId(dayOf(now.minute) - ZONE_REACH_DAYS);
  const ofEdited = ({ id }: PlannerEvent): Reminder[] =>
    exceptionsOf(plan, id)
      .filter(
        ({ override, originalStart }) =>
          override && (override.startAt ?? originalStart) >= earliest,
      )
      .flatMap((exception) => findOccurrence(plan, exception) ?? [])
      .flatMap((edited) => (hasReminderAhead(plan, edited, now) && edited.reminder) || []);
  return events
    .filter(({ recurrence, startAt }) => recurrence || startAt >= earliest)
    .flatMap((event) =>
      event.reminder && remindsByRule(plan, event, now)
        ? [event.reminder, ...ofEdited(event)]
        : ofEdited(event),
    );
}
