import type { Series } from '../../Planner/edit/series';
import type { Plan } from '../../Planner/plan';
import { toMinute, toWallClock } from '../../Planner/time/days';
import { minuteIn, type Stamp } from '../parse/stamps';
import { grouped, type Work } from '../turns';
import type { Family } from './families';
import { seriesIn, uidAmong, withMerges } from './knownSeries';
import { mergeLoneInstances } from './loneInstances';
import { type Arrival, mergeEvent } from './mergeEvent';
import { matchNewUids } from './newUids';
import type { ImportSetting, Merge } from './report';
import { fingerprintOf, versionOf } from './versions';

/** Whether the stored events are several that came under one UID, as some timetables' do. */
const cameAsSeveral = (old: Series[]): boolean =>
  new Set(old.flatMap(({ event }) => (event.seriesId && event.source?.fingerprint) || [])).size > 1;

const onClock = (stamp: Pick<Stamp, 'minute' | 'zone'>, device: string): string =>
  toWallClock(minuteIn(stamp, device));

/** The stored events under a UID that several share, each with its own parts. */
function* storedEvents(old: Series[]): Work<Series[][]> {
  return [...(yield* grouped(old, ({ event }) => event.source?.fingerprint ?? event.id)).values()];
}

/** Where the first part starts on the device's clock, by which events under one UID are told apart. */
function startOf([first]: Series[], device: string): string | undefined {
  if (!first) return undefined;
  const { startAt, timeZone = null } = first.event;
  return onClock({ minute: toMinute(startAt), zone: timeZone }, device);
}

function removal(stored: Series[][], { report }: ImportSetting): Merge {
  for (const [first] of stored) if (first) report.removed.push(first.event.title);
  return { replaced: stored.flat(), parts: [] };
}

function* cancel({ cancellations }: Family, old: Series[], setting: ImportSetting): Work<Merge> {
  const device = setting.context.timeZone;
  const starts = new Set(cancellations.map(({ start }) => start && onClock(start, device)));
  const stored = cameAsSeveral(old) ? yield* storedEvents(old) : [old];
  const isNamed = yield* grouped(stored, (parts) => starts.has(startOf(parts, device)));
  return removal(isNamed.get(true) ?? stored, setting);
}

/** Pairs each of several events under one UID with the stored one that it updates. */
function* pairUp(arrivals: Arrival[], old: Series[], device: string): Work<Series[][]> {
  const left = new Set(yield* storedEvents(old));
  const byFingerprint = yield* grouped(left, ([first]) => first?.event.source?.fingerprint);
  const byStart = yield* grouped(
    left,
    (parts) => `${startOf(parts, device)} ${parts[0]?.event.title}`,
  );
  const take = (arrival: Arrival, found: Series[][] = []): void => {
    if (arrival.old.length === 0) arrival.old = found.find((parts) => left.delete(parts)) ?? [];
  };
  for (const arrival of arrivals)
    take(arrival, byFingerprint.get(arrival.source.fingerprint ?? ''));
  for (const arrival of arrivals) {
    const { timing, title } = arrival.event.master;
    take(arrival, byStart.get(`${onClock(timing.start, device)} ${title}`));
    yield;
  }
  return [...left];
}

/** `old` is what the plan already has under the family's UID. */
function* mergeFamily(family: Family, old: Series[], setting: ImportSetting): Work<Merge[]> {
  const { uid, events, cancellations } = family;
  if (cancellations.length > 0) return [yield* cancel(family, old, setting)];
  if (events.length === 0) return [yield* mergeLoneInstances(family, old, setting)];

  const isShared = events.length > 1 || cameAsSeveral(old);
  const arrivals: Arrival[] = [];
  for (const event of events) {
    const source = { version: yield* versionOf(event), fingerprint: fingerprintOf(event.master) };
    const seriesId = isShared ? source.fingerprint + uid : undefined;
    arrivals.push({ uid, event, source, seriesId, old: isShared ? [] : old });
  }
  const dropped = isShared ? yield* pairUp(arrivals, old, setting.context.timeZone) : [];
  const merges = [removal(dropped, setting)];
  for (const arrival of arrivals) {
    merges.push(yield* mergeEvent(arrival, setting));
    yield;
  }
  return merges;
}

/** The plan with another calendar's events in it. A skipped event's UID is still in the file. */
export function* mergeFamilies(
  families: Family[],
  plan: Plan,
  setting: ImportSetting,
  skippedUids: string[],
): Work<Plan> {
  if (families.length === 0) return plan;
  const uids = new Set([...families.map(({ uid }) => uid), ...skippedUids]);
  const known = yield* grouped(yield* seriesIn(plan), ({ event }) => uidAmong(uids, event) ?? null);
  const renamed = yield* matchNewUids(
    families.filter(({ uid }) => !known.has(uid)),
    known.get(null) ?? [],
    new Set(plan.events.map(({ id }) => id)),
    setting.context.timeZone,
  );

  const merges: Merge[] = [];
  for (const [index, family] of families.entries()) {
    const old = known.get(family.uid) ?? renamed.get(family.uid) ?? [];
    const own = yield* mergeFamily(family, old, setting);
    for (const merge of own) merges.push(merge);
    if (renamed.has(family.uid)) {
      const changed = new Set(
        own.flatMap(({ replaced, parts }) => [...replaced, ...parts]).map(({ event }) => event.id),
      );
      merges.push({ replaced: [], parts: old.filter(({ event }) => !changed.has(event.id)) });
    }
    yield index / families.length;
  }
  return yield* withMerges(plan, merges);
}
