import type { Occurrence, PlannerEvent, SeriesException } from '../plan';
import { type Day, type DayId, MINUTES_PER_DAY, toDayId, toMinuteOfDay } from '../time/days';
import { type Rule, ruleDayFrom, ruleOf } from './ruleDays';

// A plain occurrence is one with no exception, on the clock that its event is stored on.

/** By event id, and then by rule day. */
export type ExceptionIndex = Map<string, Map<Day, SeriesException>>;

/** An event with its times read once, from which each of its plain occurrences is made. */
interface Template {
  event: PlannerEvent;
  /** Minutes from midnight. */
  offset: number;
  length: number;
  /** 1 if it ends on the next date. */
  endDays: number;
  runsOvernight: boolean;
  /** `THH:mm`. */
  startText: string;
  endText: string;
}

function templateOf(event: PlannerEvent): Template {
  const { startAt, endAt } = event;
  const offset = toMinuteOfDay(startAt);
  const endOffset = toMinuteOfDay(endAt);
  // An event lasts a day at most, so one that ends on another date ends on the next.
  const endDays = endOffset > offset ? 0 : 1;
  const length = endDays * MINUTES_PER_DAY + endOffset - offset;
  return {
    event,
    offset,
    length,
    endDays,
    runsOvernight: offset + length > MINUTES_PER_DAY,
    startText: startAt.slice(10),
    endText: endAt.slice(10),
  };
}

function fromTemplate(template: Template, ruleDay: Day, dayId: DayId): Occurrence {
  const { event } = template;
  const startAt = dayId + template.startText;
  const startMinute = ruleDay * MINUTES_PER_DAY + template.offset;
  return {
    eventId: event.id,
    originalStart: startAt,
    title: event.title,
    startAt,
    endAt: (template.endDays ? toDayId(ruleDay + 1) : dayId) + template.endText,
    startMinute,
    endMinute: startMinute + template.length,
    categoryId: event.categoryId,
    color: event.color,
    location: event.location,
    notes: event.notes,
    reminder: event.reminder,
    recurrence: event.recurrence,
  };
}

export const plainOccurrenceOn = (event: PlannerEvent, ruleDay: Day): Occurrence =>
  fromTemplate(templateOf(event), ruleDay, toDayId(ruleDay));

/** The plain occurrences that overlap the days `first` to `last`, already by start. */
export function plainOccurrencesIn(
  events: readonly PlannerEvent[],
  exceptions: ExceptionIndex,
  first: Day,
  last: Day,
): Occurrence[] {
  const eve = first - 1;
  const due: { template: Template; rule: Rule; day: Day; order: number }[] = [];
  for (const event of events) {
    const rule = ruleOf(event);
    const day = ruleDayFrom(rule, eve);
    if (day > last) continue;
    const template = templateOf(event);
    // As `byStart` orders them, in one number.
    const order = template.offset * (MINUTES_PER_DAY + 1) - template.length;
    due.push({ template, rule, day, order });
  }
  // Sorting the events by time of day costs far less than sorting their occurrences.
  due.sort((a, b) => a.order - b.order);

  const days: { id: DayId; occurrences: Occurrence[] }[] = [];
  for (const { template, rule, day: firstDue } of due) {
    const own = exceptions.get(template.event.id);
    for (let day = firstDue; day <= last; day = ruleDayFrom(rule, day + 1)) {
      if (own?.has(day) || (day === eve && !template.runsOvernight)) continue;
      const { id, occurrences } = (days[day - eve] ??= { id: toDayId(day), occurrences: [] });
      occurrences.push(fromTemplate(template, day, id));
    }
  }
  const found: Occurrence[] = [];
  days.forEach(({ occurrences }) => found.push(...occurrences));
  return found;
}
