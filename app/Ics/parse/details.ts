import { colord, extend } from 'colord';
import names from 'colord/plugins/names';
import ICAL from 'ical.js';

import { colorSchema, type EventDetails, LIMITS, type Reminder } from '../../Planner/plan';
import { reminderProblem } from '../../Planner/validation';
import { exactTextSchema, OWN_PROPERTY, plainText, readOwn } from '../ownProperties';
import { type Component, propertiesNamed, propertyNamed, textOf } from './jcal';
import { orUndefined } from './jcal';

extend([names]);

/** What a file says about an event besides its times. What it does not say is undefined. */
export interface FileDetails extends Pick<EventDetails, 'location' | 'notes'> {
  title: string | undefined;
  categoryName: string | undefined;
  color: string | undefined;
  reminder: Reminder | undefined;
  /** The fields that were cut to their limits. */
  shortened: string[];
}

function reminderOf(alarm: Component): Reminder | undefined {
  const [, parameters, type, value] = propertyNamed(alarm, 'trigger') ?? [];
  const isShown = ['DISPLAY', 'AUDIO'].includes(textOf(alarm, 'action') ?? '');
  if (!isShown || type !== 'duration' || /end/i.test(String(parameters?.related))) return undefined;
  const seconds = orUndefined(() => ICAL.Duration.fromString(String(value)).toSeconds());
  const reminder: Reminder = {
    offsetMinutes: 0 - Math.round((seconds ?? NaN) / 60),
    delivery: textOf(alarm, OWN_PROPERTY.delivery) === 'alarm' ? 'alarm' : 'notification',
  };
  return reminderProblem(reminder) ? undefined : reminder;
}

function colorOf(event: Component): string | undefined {
  const written = textOf(event, OWN_PROPERTY.color);
  const own = written && colorSchema.safeParse(written).data;
  const named = textOf(event, 'color');
  if (own) return own;
  if (!named || !colord(named).isValid()) return undefined;
  return colord(named).alpha(1).toHex().toUpperCase();
}

export function readDetails(event: Component): FileDetails {
  const exact = readOwn(exactTextSchema, textOf(event, OWN_PROPERTY.exactText));
  const shortened: string[] = [];

  const read = (name: string, value = textOf(event, name)): string => {
    const plain = plainText(value ?? '');
    // If another app has since changed the standard property, the exact copy is out of date.
    const original = exact?.[name];
    return original !== undefined && plainText(original) === plain ? original : plain;
  };
  const within = (limit: number, field: string, text: string): string => {
    const kept = text.length > limit ? [...text].slice(0, limit).join('') : text;
    if (kept !== text) shortened.push(field);
    return kept;
  };
  const categoryName = propertiesNamed(event, 'categories')
    .flatMap(([, , , ...values]) => values.map((value) => read('categories', String(value))))
    .find((name) => name !== '' && !name.includes('://'));

  return {
    title: within(LIMITS.titleLength, 'title', read('summary')) || undefined,
    location: within(LIMITS.locationLength, 'location', read('location')),
    notes: within(LIMITS.notesLength, 'notes', read('description')),
    categoryName: categoryName && within(LIMITS.categoryNameLength, 'category', categoryName),
    color: colorOf(event),
    reminder: event[2].map(reminderOf).find(Boolean),
    shortened,
  };
}
