// Plan format 1 kept no source: an import was on the device's wall clock, with only its UID.
import type { Series } from '../../Planner/edit/series';
import type { Context, PlannerEvent } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { occurrencesBetween } from '../../Planner/repeat/occurrences';
import { endingOf } from '../../Planner/repeat/ruleDays';
import { addDays, type Day, type Minute, toMinute, toTimes } from '../../Planner/time/days';
import { type Entry, UNTITLED } from '../parse/entries';
import { isOverADay } from '../parse/timing';
import { grouped, type Work } from '../turns';
import { place } from './placing';

/** How far from today format 1 was sure to have a series from another zone at its true times. */
const EXACT_DAYS = 360;

/** An instance that stood alone had its first start in its id. */
export function instanceInId({ id, icsUid }: PlannerEvent): Minute | undefined {
  const minute = id.startsWith(`${icsUid}@`) ? Number(id.slice(`${icsUid}@`.length)) : NaN;
  return Number.isInteger(minute) ? minute : undefined;
}

/** By true start, the rule days of a series whose occurrences were each moved to another zone's time. */
export const correctedRuleDays = ({ event, exceptions }: Series): Map<Minute, Day> =>
  new Map(
    exceptions.flatMap((exception) =>
      !event.source && exception.override?.startAt
        ? [[toMinute(exception.override.startAt), ruleDayOf(exception)] as const]
        : [],
    ),
  );

type Likeness = Pick<PlannerEvent, 'title' | 'startAt' | 'endAt' | 'location' | 'recurrence'>;

/** Stands in for a fingerprint. */
export const likenessOf = ({ title, startAt, endAt, location, recurrence }: Likeness): string =>
  [title, startAt, recurrence?.freq === 'daily' ? '' : endAt, location, recurrence?.freq].join(
    '\n',
  );

export function likenessOfEntry({ title, location, timing, rules }: Entry, device: string): string {
  const daily = { freq: 'daily', ...endingOf.never } as const;
  return likenessOf({
    title: title ?? UNTITLED,
    location: location ?? '',
    ...toTimes(place(timing, device)),
    recurrence: isOverADay(timing) ? daily : (rules[0]?.recurrence ?? null),
  });
}

function* shown(parts: Series[], from: string, to: string, timeZone: string): Work<string> {
  const events = parts.map(({ event }) => event);
  const plan = {
    events,
    exceptions: parts.flatMap((part) => part.exceptions),
    categories: [],
    timeZone,
  };
  const looks = yield* grouped(occurrencesBetween(plan, from, to), (one) =>
    JSON.stringify([
      one.startAt,
      one.endAt,
      one.title,
      one.location,
      one.notes,
      one.color,
      one.reminder,
    ]),
  );
  return [...looks.keys()].sort().join();
}

/** With no version to go by, whether the file's event looks like the stored one. */
export function* looksTheSame(
  old: Series[],
  parts: Series[],
  { now, timeZone }: Context,
): Work<boolean> {
  const [first] = old;
  const isSingle = old.length === 1 && first && !first.event.recurrence;
  const [around, days] = isSingle ? [first.event.startAt, 2] : [now, EXACT_DAYS];
  const [from, to] = [addDays(around, -days), addDays(around, days)];
  return (yield* shown(old, from, to, timeZone)) === (yield* shown(parts, from, to, timeZone));
}
