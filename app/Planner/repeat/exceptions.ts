import type { EventDetails, PlannerEvent, Reminder, SeriesException } from '../plan';
import { type Day, toDay } from '../time/days';
import { occurrenceOn } from './occurrences';

const PLAIN_FIELDS = ['title', 'categoryId', 'color', 'location', 'notes'] as const;

const isSameReminder = (a: Reminder | null, b: Reminder | null): boolean =>
  a?.offsetMinutes === b?.offsetMinutes && a?.delivery === b?.delivery;

/** The values of `details` that differ from `base`. If either time differs, both are included. */
export function differences(base: EventDetails, details: EventDetails): Partial<EventDetails> {
  const changed: Partial<EventDetails> = Object.fromEntries(
    PLAIN_FIELDS.filter((field) => base[field] !== details[field]).map((field) => [
      field,
      details[field],
    ]),
  );
  if (!isSameReminder(base.reminder, details.reminder)) changed.reminder = details.reminder;
  if (base.startAt !== details.startAt || base.endAt !== details.endAt) {
    changed.startAt = details.startAt;
    changed.endAt = details.endAt;
  }
  return changed;
}

export const ruleDayOf = (exception: Pick<SeriesException, 'originalStart'>): number =>
  toDay(exception.originalStart);

export const deletionOf = (event: PlannerEvent, ruleDay: Day): SeriesException => ({
  eventId: event.id,
  originalStart: occurrenceOn(event, ruleDay).originalStart,
  kind: 'deleted',
  override: null,
});

/** The exception that gives a rule day these details: none, if the series already does. */
export function modificationsFor(
  event: PlannerEvent,
  ruleDay: Day,
  details: EventDetails,
): SeriesException[] {
  const plain = occurrenceOn(event, ruleDay);
  const override = differences(plain, details);
  if (Object.keys(override).length === 0) return [];
  return [{ eventId: event.id, originalStart: plain.originalStart, kind: 'modified', override }];
}
