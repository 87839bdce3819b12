import type { Occurrence, PlannerEvent, SeriesException } from '../plan';
import {
  type Day,
  type DayId,
  type Minute,
  MINUTES_PER_DAY,
  toDayId,
  toMinuteOfDay,
} from '../time/days';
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
  endsOnNextDate: boolean;
  /** `THH:mm`. */
  startText: string;
  endText: string;
}

function templateOf(event: PlannerEvent): Template {
  const { startAt, endAt } = event;
  const offset = toMinuteOfDay(startAt);
  const gap = toMinuteOfDay(endAt) - offset;
  // An event lasts a day at most, so one that ends on another date ends on the next.
  const endsOnNextDate = gap <= 0;
  return {
    event,
    offset,
    length: endsOnNextDate ? gap + MINUTES_PER_DAY : gap,
    endsOnNextDate,
    startText: startAt.slice(10),
    endText: endAt.slice(10),
  };
}

/** What all of a day's occurrences share. */
interface DayFrame {
  midnight: Minute;
  id: DayId;
  nextId: DayId;
}

const frameOf = (day: Day): DayFrame => ({
  midnight: day * MINUTES_PER_DAY,
  id: toDayId(day),
  nextId: toDayId(day + 1),
});

function fromTemplate(template: Template, { midnight, id, nextId }: DayFrame): Occurrence {
  const { event } = template;
  const startAt = id + template.startText;
  const startMinute = midnight + template.offset;
  return {
    eventId: event.id,
    originalStart: startAt,
    title: event.title,
    startAt,
    endAt: (template.endsOnNextDate ? nextId : id) + template.endText,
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
  fromTemplate(templateOf(event), frameOf(ruleDay));

/** An event with its first rule day in a range. */
interface Due {
  template: Template;
  rule: Rule;
  day: Day;
}

/** As `byStart` orders them. Start, length and index make one number, so the sort needs no callback. */
function byTimeOfDay(due: Due[]): Due[] {
  const keys = due.map(
    ({ template: { offset, length } }, index) =>
      ((offset + 1) * MINUTES_PER_DAY - length) * due.length + index,
  );
  const sorted = new Float64Array(keys).sort();
  return due.map((_, place) => due[(sorted[place] as number) % due.length] as Due);
}

/** The plain occurrences that overlap the days `first` to `last`, already by start. */
export function plainOccurrencesIn(
  events: readonly PlannerEvent[],
  exceptions: ExceptionIndex,
  first: Day,
  last: Day,
): Occurrence[] {
  const eve = first - 1;
  const due: Due[] = [];
  for (const event of events) {
    const rule = ruleOf(event);
    const day = ruleDayFrom(rule, eve);
    if (day <= last) due.push({ template: templateOf(event), rule, day });
  }

  const days: { frame: DayFrame; occurrences: Occurrence[] }[] = [];
  // Sorting the events by time of day costs far less than sorting their occurrences.
  for (const { template, rule, day: firstDue } of byTimeOfDay(due)) {
    const own = exceptions.get(template.event.id);
    const reachesFirst = template.offset + template.length > MINUTES_PER_DAY;
    for (let day = firstDue; day <= last; day = ruleDayFrom(rule, day + 1)) {
      if (own?.has(day) || (day === eve && !reachesFirst)) continue;
      const { frame, occurrences } = (days[day - eve] ??= { frame: frameOf(day), occurrences: [] });
      occurrences.push(fromTemplate(template, frame));
    }
  }
  const found: Occurrence[] = [];
  days.forEach(({ occurrences }) => found.push(...occurrences));
  return found;
}
