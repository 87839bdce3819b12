import { hasOccurrences, type Series } from '../../Planner/edit/series';
import { type PlannerEvent, seriesIdOf } from '../../Planner/plan';
import type { Source } from '../../Planner/source';
import { toMinute } from '../../Planner/time/days';
import { nameOfStamp, parseTime } from '../parse/stamps';
import type { Work } from '../turns';
import { datesWindow } from './allDates';
import { NO_STYLE, styleOf } from './categoryBook';
import type { FileEvent } from './families';
import { instanceInId, looksTheSame } from './formatOne';
import { withKeptStyles } from './keptStyles';
import { instanceFinder, updatesIn } from './knownSeries';
import { buildParts, type Identify } from './records';
import type { ImportSetting, Merge } from './report';
import { remarkOn, type Shape, shapeOf } from './shapes';

/** One of another calendar's events, and the plan's events that came from it. */
export interface Arrival {
  uid: string;
  event: FileEvent;
  source: Source;
  /** Tells it from other events that share its UID. */
  seriesId: string | undefined;
  old: Series[];
}

const withSource = ({ event, exceptions }: Series, changes: Partial<Source>): Series => ({
  event: event.source ? { ...event, source: { ...event.source, ...changes } } : event,
  exceptions,
});

/** New events take the ids and styles of the old ones that stand for the same occurrences. */
function* identifier(arrival: Arrival, shape: Shape, { context }: ImportSetting): Work<Identify> {
  const { uid, old } = arrival;
  const find = yield* instanceFinder(old, context.timeZone);
  const lead = (old.find(({ event }) => instanceInId(event) === undefined) ?? old[0])?.event;
  const inherited = lead && seriesIdOf(lead) !== uid ? seriesIdOf(lead) : undefined;
  const hasOneHead = shape.recurrence !== null || shape.dates.length === 1;
  const taken = new Set<PlannerEvent>();

  return (stamp, isApart) => {
    const same = stamp && find(stamp)[0]?.event;
    const replaced = [same, hasOneHead ? lead : undefined].find((one) => one && !taken.has(one));
    if (replaced) taken.add(replaced);
    const id = replaced?.id ?? context.newId();
    const seriesId = isApart ? id : (inherited ?? arrival.seriesId);
    const source = {
      ...arrival.source,
      ...(stamp && { instance: nameOfStamp(stamp) }),
      ...(shape.datesBefore && { datesBefore: shape.datesBefore }),
    };
    const createdAt = replaced?.createdAt ?? context.now;
    return {
      identity: { id, icsUid: uid, ...(seriesId && { seriesId }), source, createdAt },
      style: styleOf(replaced ?? lead ?? NO_STYLE),
    };
  };
}

/** An unchanged event stays as the user has it, but gains the dates that have come into reach. */
function* topUp(arrival: Arrival, shape: Shape, setting: ImportSetting): Work<Merge> {
  const { event, old } = arrival;
  const { datesBefore } = shape;
  const { report } = setting;
  report.updated += old.length;
  report.unchanged += old.length;
  const source = old.find((part) => part.event.source?.datesBefore)?.event.source;
  const updates = updatesIn(old);
  const reached = source?.datesBefore ? toMinute(source.datesBefore) : Infinity;
  const dates = shape.dates.filter(
    ({ start }) => start.minute >= reached && !updates[nameOfStamp(start)],
  );
  if (dates.length === 0) return { replaced: [], parts: [] };

  const more = { ...shape, recurrence: null, dates };
  const identify = yield* identifier(arrival, { ...more, dates: [] }, setting);
  const added = yield* buildParts({ ...event, instances: [] }, more, identify, setting);
  report.added += added.length;
  return {
    replaced: [],
    parts: [...old.map((part) => withSource(part, { datesBefore })), ...added],
  };
}

/** Dates that an earlier import brought in, and that are too long ago for this one to bring again. */
function pastDates({ old, source }: Arrival, shape: Shape, parts: Series[], now: string): Series[] {
  if (!shape.datesBefore || shape.recurrence) return [];
  const { startMinute } = datesWindow(now);
  const ids = new Set(parts.map(({ event }) => event.id));
  return old
    .filter(({ event: { id, source: { instance = '', datesBefore } = {} } }) =>
      Boolean(datesBefore && instance && !ids.has(id) && parseTime(instance).minute < startMinute),
    )
    .map((part) => withSource(part, { ...source, datesBefore: shape.datesBefore }));
}

export function* mergeEvent(arrival: Arrival, setting: ImportSetting): Work<Merge> {
  const { event, old, source } = arrival;
  const { report, context } = setting;
  const [first] = old;
  const hadAllDates = old.some(
    (part) => part.event.source?.datesBefore ?? part.event.recurrence?.days,
  );
  const shape = yield* shapeOf(event, hadAllDates, setting);
  const isSameVersion = old.some((part) => part.event.source?.version === source.version);
  const isLeftAlone = isSameVersion && (hadAllDates || !shape.datesBefore);
  remarkOn(event, shape, isLeftAlone, setting);
  if (isLeftAlone) return yield* topUp(arrival, shape, setting);

  const identify = yield* identifier(arrival, shape, setting);
  const parts = (yield* buildParts(event, shape, identify, setting)).filter(hasOccurrences);
  if (shape.recurrence && parts[0]) parts[0] = yield* withKeptStyles(parts[0], old);
  const past = pastDates(arrival, shape, parts, context.now);

  const updated = Math.min(old.length, parts.length);
  report.updated += updated;
  report.added += parts.length - updated;
  if (first && parts.length + past.length === 0) report.removed.push(first.event.title);
  else if (
    first &&
    !isSameVersion &&
    (first.event.source || !(yield* looksTheSame(old, parts, context)))
  ) {
    report.overwritten.push(first.event.title);
  }
  return { replaced: old, parts: [...past, ...parts] };
}
