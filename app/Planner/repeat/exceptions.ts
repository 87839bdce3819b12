import type { EventDetails, Plan, PlannerEvent, Reminder, SeriesException } from '../plan';
import { type Day, type Minute, type Span, toDay, toMinute } from '../time/days';
import { spanInZone } from '../time/realTime';
import { occurrenceOn } from './occurrences';

const PLAIN_FIELDS = ['title', 'categoryId', 'color', 'location', 'notes'] as const;

const isSameReminder = (a: Reminder | null, b: Reminder | null): boolean =>
  a?.offsetMinutes === b?.offsetMinutes && a?.delivery === b?.delivery;

/** The values among `details` that differ from `base`, apart from its times. */
export function fieldDifferences(
  base: EventDetails,
  details: Partial<EventDetails>,
): Partial<EventDetails> {
  const changed: Partial<EventDetails> = {};
  for (const field of PLAIN_FIELDS) {
    const value = details[field];
    if (value !== undefined && value !== base[field]) Object.assign(changed, { [field]: value });
  }
  const { reminder = base.reminder } = details;
  if (!isSameReminder(base.reminder, reminder)) changed.reminder = reminder;
  return changed;
}

/** The values of `details` that differ from `base`. If either time differs, both are included. */
export function differences(base: EventDetails, details: EventDetails): Partial<EventDetails> {
  const { startAt, endAt } = details;
  const changed = fieldDifferences(base, details);
  return base.startAt === startAt && base.endAt === endAt
    ? changed
    : { ...changed, startAt, endAt };
}

/** A span on the clock of the zone `from`, as that of `to` reads it. No zone means the device's. */
export function spanOnClock(
  plan: Plan,
  span: Span,
  from: string | undefined,
  to: string | undefined,
): Span {
  const [fromZone, toZone] = [from ?? plan.timeZone, to ?? plan.timeZone];
  return fromZone && toZone && fromZone !== toZone ? spanInZone(span, fromZone, toZone) : span;
}

/** When an exception that has times of its own starts, on the device's clock. */
export function ownStartOf(plan: Plan, { override, timeZone }: SeriesException): Minute | null {
  if (!override?.startAt) return null;
  const startMinute = toMinute(override.startAt);
  const span = { startMinute, endMinute: startMinute + 1 };
  return spanOnClock(plan, span, timeZone, undefined).startMinute;
}

export const ruleDayOf = (exception: Pick<SeriesException, 'originalStart'>): Day =>
  toDay(exception.originalStart);

export const deletionOf = (event: PlannerEvent, ruleDay: Day): SeriesException => ({
  eventId: event.id,
  originalStart: occurrenceOn(event, ruleDay).originalStart,
  kind: 'deleted',
  override: null,
});
