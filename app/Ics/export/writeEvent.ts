import { categoryOf, isSameColor } from '../../Planner/categories';
import type { Series } from '../../Planner/edit/series';
import type { Category, EventDetails, Frequency, Occurrence, Recurrence } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { firstDayOf, hasRuleDay } from '../../Planner/repeat/ruleDays';
import { addDays, isAllDay, toDay, type WallClock } from '../../Planner/time/days';
import { OWN_PROPERTY, plainText } from '../ownProperties';
import type { Component, Property } from '../parse/jcal';
import { WEEKDAY_NAMES } from '../parse/rules';

const RULES: Record<Frequency, object> = {
  daily: { freq: 'DAILY' },
  weekdays: { freq: 'WEEKLY', byday: WEEKDAY_NAMES },
  weekly: { freq: 'WEEKLY' },
  biweekly: { freq: 'WEEKLY', interval: 2 },
  monthly: { freq: 'MONTHLY' },
  yearly: { freq: 'YEARLY' },
};

export const textProperty = (name: string, text: string): Property => [name, {}, 'text', text];

export const jsonProperty = (name: string, value: unknown): Property =>
  // JSON escapes every control character but this one.
  textProperty(name, JSON.stringify(value).replace(/\x7f/g, '\\u007f'));

// Times are floating, as they are in the app: 19:00 is 19:00 wherever the file is opened.
const stamp = (name: string, time: WallClock, isDate: boolean): Property =>
  isDate ? [name, {}, 'date', time.slice(0, 10)] : [name, {}, 'date-time', `${time}:00`];

function rule({ freq, endType, until, count }: Recurrence, isDate: boolean): Property {
  const ending = {
    never: {},
    count: { count },
    until: { until: isDate ? until : `${until}T23:59:59` },
  };
  return ['rrule', {}, 'recur', { ...RULES[freq], ...ending[endType] }];
}

function alarms({ reminder, title }: EventDetails): Component[] {
  if (!reminder) return [];
  const properties: Property[] = [
    textProperty('action', 'DISPLAY'),
    textProperty('description', plainText(title)),
    ['trigger', {}, 'duration', `-PT${reminder.offsetMinutes}M`],
  ];
  if (reminder.delivery === 'alarm')
    properties.push([OWN_PROPERTY.delivery, {}, 'unknown', 'alarm']);
  return [['valarm', properties, []]];
}

function component(occurrence: Occurrence, first: Property[], categories: Category[]): Component {
  const { title, location, notes, startAt, endAt, color } = occurrence;
  const category = categoryOf(categories, occurrence.categoryId);
  const isDate = isAllDay(occurrence);
  const texts = Object.entries({
    summary: title,
    location,
    description: notes,
    categories: category.id === null ? '' : category.name,
  });
  const inexact = texts.filter(([, text]) => plainText(text) !== text);

  const properties = [
    ...first,
    stamp('dtstart', startAt, isDate),
    stamp('dtend', isDate ? addDays(startAt, 1) : endAt, isDate),
    ...texts.filter(([, text]) => text).map(([name, text]) => textProperty(name, plainText(text))),
  ];
  if (!isSameColor(color, category.color))
    properties.push([OWN_PROPERTY.color, {}, 'unknown', color]);
  if (inexact.length > 0)
    properties.push(jsonProperty(OWN_PROPERTY.exactText, Object.fromEntries(inexact)));
  return ['vevent', properties, alarms(occurrence)];
}

/** A series and one VEVENT for each edited occurrence. Each of them starts with `shared`. */
export function writeSeries(
  { event, exceptions }: Series,
  shared: Property[],
  categories: Category[],
): Component[] {
  const { recurrence } = event;
  const first = occurrenceOn(event, firstDayOf(toDay(event.startAt), recurrence));
  if (!recurrence) return [component(first, shared, categories)];

  const isDate = isAllDay(first);
  const repeat = [rule(recurrence, isDate)];
  const instances: Component[] = [];
  for (const exception of exceptions) {
    if (!hasRuleDay(event, ruleDayOf(exception))) continue;
    const occurrence = occurrenceOn(event, ruleDayOf(exception), exception.override);
    if (exception.kind === 'deleted') {
      repeat.push(stamp('exdate', occurrence.originalStart, isDate));
    } else {
      const replaces = stamp('recurrence-id', occurrence.originalStart, isDate);
      instances.push(component(occurrence, [...shared, replaces], categories));
    }
  }
  return [component(first, [...shared, ...repeat], categories), ...instances];
}
