import type { Series } from '../../Planner/edit/series';
import type { Plan, PlannerEvent } from '../../Planner/plan';
import { type Day, dayOf, isAllDay, toSpan } from '../../Planner/time/days';
import { dayNamedBy, minuteIn, nameOfStamp, parseTime, type Stamp } from '../parse/stamps';
import { grouped, type Work } from '../turns';
import { instanceInId } from './formatOne';
import type { Merge } from './report';

/** Each of the plan's events with its exceptions. */
export function* seriesIn({ events, exceptions }: Plan): Work<Series[]> {
  const byEvent = yield* grouped(exceptions, ({ eventId }) => eventId);
  const all: Series[] = [];
  for (const event of events) {
    all.push({ event, exceptions: byEvent.get(event.id) ?? [] });
    yield;
  }
  return all;
}

/** The plan with each merge's parts in the place of what it replaces. */
export function* withMerges(plan: Plan, merges: Merge[]): Work<Plan> {
  const gone = new Set<string>();
  const coming: Pick<Plan, 'events' | 'exceptions'> = { events: [], exceptions: [] };
  for (const { replaced, parts } of merges) {
    for (const { event } of [...replaced, ...parts]) gone.add(event.id);
    for (const { event, exceptions } of parts) {
      coming.events.push(event);
      for (const exception of exceptions) coming.exceptions.push(exception);
    }
    yield;
  }
  if (gone.size === 0) return plan;
  const events = plan.events.filter(({ id }) => !gone.has(id)).concat(coming.events);
  yield;
  const kept = plan.exceptions.filter(({ eventId }) => !gone.has(eventId));
  return { ...plan, events, exceptions: kept.concat(coming.exceptions) };
}

/**
 * Which of a file's UIDs an event answers to: its id, which is its UID in an export, or else the
 * UID that it was imported under or split from.
 */
export function uidAmong(
  uids: Set<string>,
  { id, icsUid, seriesId }: PlannerEvent,
): string | undefined {
  return [id, icsUid ?? seriesId].find((uid) => uid !== undefined && uids.has(uid));
}

/** The one occurrence in its file that an event stands for, unless it stands for a series. */
function instanceOf(event: PlannerEvent): Stamp | undefined {
  const written = event.source?.instance;
  if (event.source && !written) return undefined;
  const span = toSpan(event);
  const minute = instanceInId(event) ?? (event.recurrence ? undefined : span.startMinute);
  const time = written
    ? parseTime(written)
    : minute !== undefined && {
        minute,
        isDate: minute === span.startMinute && isAllDay(span),
        zone: null,
      };
  if (!time) return undefined;
  const zone = time.zone && (event.timeZone ?? time.zone);
  const own = minuteIn(time, zone);
  return { minute: own, isDate: time.isDate, zone, day: dayOf(own) };
}

/** Finds the events that stand for the occurrence that a stamp names. A split leaves several. */
export function* instanceFinder(parts: Series[], device: string): Work<(stamp: Stamp) => Series[]> {
  const starts = new Map<Series, Stamp>();
  const byDay = yield* grouped(parts, (series): Day | undefined => {
    const start = instanceOf(series.event);
    if (start) starts.set(series, start);
    return start?.day;
  });
  const byName = yield* grouped(starts.keys(), ({ event }) => event.source?.instance);
  return (stamp) =>
    byName.get(nameOfStamp(stamp)) ??
    [-1, 0, 1]
      .flatMap((step) => byDay.get(dayOf(stamp.minute) + step) ?? [])
      .filter((series) => {
        const start = starts.get(series);
        return start && dayNamedBy(stamp, start, device) === start.day;
      });
}

/** By instance, the versions of the updates that came in files of their own. */
export function updatesIn(parts: Series[]): Record<string, string> {
  const updates: Record<string, string> = {};
  for (const { event } of parts) Object.assign(updates, event.source?.updates);
  return updates;
}
