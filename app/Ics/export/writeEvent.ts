import { categoryOf, isSameColor } from '../../Planner/categories';
import type { Series } from '../../Planner/edit/series';
import type {
  Category,
  EventDetails,
  Frequency,
  Occurrence,
  PlannerEvent,
  Recurrence,
} from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { firstDayOf, hasRuleDay } from '../../Planner/repeat/ruleDays';
import {
  addDays,
  type Day,
  isAllDay,
  toDay,
  toMinute,
  toWallClock,
  type WallClock,
} from '../../Planner/time/days';
import { OWN_PROPERTY, type OwnRecord, plainText } from '../ownProperties';
import { type Property, writeLine } from '../parse/ical';
import { DAY_NAMES, WEEKDAY_NAMES } from '../parse/rules';
import { minuteIn, UTC } from '../parse/stamps';
import { grouped, type Work } from '../turns';
import { jsonProperty, textProperty, writeComponent } from './writeComponent';
import { tzidOf } from './writeZone';

const RULES: Record<Frequency, object> = {
  daily: { freq: 'DAILY' },
  weekdays: { freq: 'WEEKLY', byday: WEEKDAY_NAMES },
  weekly: { freq: 'WEEKLY' },
  biweekly: { freq: 'WEEKLY', interval: 2 },
  monthly: { freq: 'MONTHLY' },
  yearly: { freq: 'YEARLY' },
};

/** How times are written: as dates, on a zone's clock, or floating, as the app's own are. */
interface Clock {
  isDate: boolean;
  zone: string | undefined;
}

const clockOf = (occurrence: Occurrence, zone: string | undefined): Clock => ({
  isDate: !zone && isAllDay(occurrence),
  zone,
});

function stamp(name: string, time: WallClock, { isDate, zone }: Clock): Property {
  if (isDate) return [name, {}, 'date', time.slice(0, 10)];
  if (zone === UTC) return [name, {}, 'date-time', `${time}:00Z`];
  return [name, zone ? { tzid: tzidOf(zone) } : {}, 'date-time', `${time}:00`];
}

/** RFC 5545 wants the end of a zoned series in UTC. */
function endOfDay(day: string, { isDate, zone }: Clock): string {
  if (isDate || !zone) return isDate ? day : `${day}T23:59:59`;
  return `${toWallClock(minuteIn({ minute: toMinute(`${day}T23:59`), zone }, UTC))}:59Z`;
}

function rule({ freq, endType, until, count, days }: Recurrence, clock: Clock): Property {
  const ending = { never: {}, count: { count }, until: until && { until: endOfDay(until, clock) } };
  // Weeks start on Monday unless a rule says otherwise.
  const chosen = days?.length ? { byday: days.map((day) => DAY_NAMES[day - 1]) } : {};
  return ['rrule', {}, 'recur', { ...RULES[freq], ...chosen, ...ending[endType] }];
}

function writeAlarm({ reminder, title }: EventDetails): string {
  if (!reminder) return '';
  const properties: Property[] = [
    textProperty('action', 'DISPLAY'),
    textProperty('description', plainText(title)),
    ['trigger', {}, 'duration', `-PT${reminder.offsetMinutes}M`],
  ];
  if (reminder.delivery === 'alarm')
    properties.push([OWN_PROPERTY.delivery, {}, 'unknown', 'alarm']);
  return writeComponent('VALARM', properties);
}

function detailProperties(
  occurrence: Occurrence,
  clock: Clock,
  categories: Category[],
): Property[] {
  const { title, location, notes, startAt, endAt, color } = occurrence;
  const category = categoryOf(categories, occurrence.categoryId);
  const texts = Object.entries({
    summary: title,
    location,
    description: notes,
    categories: category.id === null ? '' : category.name,
  })
    .filter(([, text]) => text)
    .map(([name, text]) => ({ name, text, plain: plainText(text) }));
  const inexact = texts
    .filter(({ text, plain }) => plain !== text)
    .map(({ name, text }) => [name, text]);

  const properties = [
    stamp('dtstart', startAt, clock),
    stamp('dtend', clock.isDate ? addDays(startAt, 1) : endAt, clock),
    ...texts.map(({ name, plain }) => textProperty(name, plain)),
  ];
  if (!isSameColor(color, category.color))
    properties.push([OWN_PROPERTY.color, {}, 'unknown', color]);
  if (inexact.length > 0)
    properties.push(jsonProperty(OWN_PROPERTY.exactText, Object.fromEntries(inexact)));
  return properties;
}

function recordProperties(
  { id, icsUid, seriesId, source, recurrence }: PlannerEvent,
  uid: string,
): Property[] {
  const record: OwnRecord = {
    id: id === uid ? undefined : id,
    icsUid: icsUid ?? undefined,
    seriesId,
    source,
    hasDays: recurrence?.days?.length ? true : undefined,
  };
  return Object.values(record).some(Boolean) ? [jsonProperty(OWN_PROPERTY.record, record)] : [];
}

export interface WrittenSeries {
  event: PlannerEvent;
  master: string;
  /** A VEVENT for each edited occurrence, by rule day. */
  instances: { ruleDay: Day; text: string }[];
}

/** `writtenAt` is the DTSTAMP. */
export function* writeSeries(
  { event, exceptions }: Series,
  uid: string,
  writtenAt: Property,
  categories: Category[],
): Work<WrittenSeries> {
  const { recurrence } = event;
  const shared = [textProperty('uid', uid), writtenAt];
  const first = occurrenceOn(event, firstDayOf(toDay(event.startAt), recurrence));
  const clock = clockOf(first, event.timeZone);
  const excluded: string[] = [];
  const instances: WrittenSeries['instances'] = [];

  const byRuleDay = yield* grouped(recurrence ? exceptions : [], ruleDayOf);
  for (const ruleDay of [...byRuleDay.keys()].sort((a, b) => a - b)) {
    const exception = byRuleDay.get(ruleDay)?.at(-1);
    if (!exception || !hasRuleDay(event, ruleDay)) continue;
    const { kind, override, timeZone } = exception;
    const occurrence = occurrenceOn(event, ruleDay, override);
    if (kind === 'deleted') {
      excluded.push(writeLine(stamp('exdate', occurrence.originalStart, clock)));
    } else {
      const own = override?.startAt ? clockOf(occurrence, timeZone) : clock;
      const replaces = stamp('recurrence-id', occurrence.originalStart, clock);
      const properties = [...shared, replaces, ...detailProperties(occurrence, own, categories)];
      instances.push({
        ruleDay,
        text: writeComponent('VEVENT', properties, writeAlarm(occurrence)),
      });
    }
    yield;
  }

  const properties = [
    ...shared,
    ...detailProperties(first, clock, categories),
    ...recordProperties(event, uid),
    ...(recurrence ? [rule(recurrence, clock)] : []),
  ];
  const master = writeComponent('VEVENT', properties, excluded.join('') + writeAlarm(first));
  return { event, master, instances };
}
