import murmurHash from 'imurmurhash';

import { hasRuleDay } from '../../Planner/repeat/ruleDays';
import { toWallClock } from '../../Planner/time/days';
import type { Cancellation, Entry, Heading } from '../parse/entries';
import { dayNamedBy, nameOfStamp, type Stamp } from '../parse/stamps';
import { grouped, type Work } from '../turns';
import { type ImportSetting, remark } from './report';

/** An event as the file has it, with the instances that replace some of its occurrences. */
export interface FileEvent {
  master: Entry;
  instances: Entry[];
}

/** Everything that a file has under one UID. */
export interface Family {
  uid: string;
  /** Usually one. Some timetables give every event the same UID. */
  events: FileEvent[];
  /** Instances that came without their series, as an invitation's update does. */
  loneInstances: Entry[];
  /** Empty unless they leave none of `events`. */
  cancellations: Cancellation[];
}

type Master = Entry | Cancellation;

const isEntry = (one: Master): one is Entry => 'timing' in one;
const startOf = (one: Master): Stamp | undefined => (isEntry(one) ? one.timing.start : one.start);

// Without a UID, an event is known again by its start and title. A hash keeps the title out of exports.
const uidOf = (one: Master): string =>
  one.uid || `${startOf(one)?.minute}-${murmurHash(one.writtenTitle).result()}`;

/** Of entries that are versions of one another, the highest sequence; of equals, the last. */
function* latest<One extends Heading>(entries: One[], keyOf: (one: One) => string): Work<One[]> {
  if (entries.length <= 1) return entries;
  return [...(yield* grouped(entries, keyOf)).values()].map((versions) =>
    versions.reduce((a, b) => (b.sequence >= a.sequence ? b : a)),
  );
}

/** The highest sequence supersedes the rest. Different events that share it are all kept. */
function* latestMasters(masters: Master[], { report }: ImportSetting): Work<Master[]> {
  if (masters.length <= 1) return masters;
  const newest = masters.reduce((a, b) => (b.sequence > a.sequence ? b : a));
  const isCurrent = ({ uid, sequence }: Master): boolean => !uid || sequence === newest.sequence;
  for (const one of masters) {
    if (isCurrent(one) || !isEntry(newest) || one.fileTitle === newest.fileTitle) continue;
    remark(report.skipped, one, ['a newer event in the file has the same UID']);
  }
  return yield* latest(
    masters.filter(isCurrent),
    (one) => `${startOf(one)?.minute} ${one.fileTitle} ${isEntry(one) && one.location}`,
  );
}

function fallsOn(
  { timing: { start }, rules: [rule] }: Entry,
  stamp: Stamp,
  device: string,
): boolean {
  const day = dayNamedBy(stamp, start, device);
  const recurrence = rule?.recurrence ?? rule?.onChosenDays;
  return (
    day !== null &&
    (!recurrence || hasRuleDay({ startAt: toWallClock(start.minute), recurrence }, day))
  );
}

/** Gives each instance to the event whose occurrence it names, or else to the first. */
function* withInstances(masters: Entry[], instances: Entry[], device: string): Work<FileEvent[]> {
  if (masters.length <= 1) return masters.map((master) => ({ master, instances }));
  const events = masters.map((master): FileEvent => ({ master, instances: [] }));
  const byStart = yield* grouped(events, ({ master }) => nameOfStamp(master.timing.start));
  const repeating = events.filter(({ master }) => master.rules.length > 0);
  for (const instance of instances) {
    const stamp = instance.replaces ?? instance.timing.start;
    const owner =
      byStart.get(nameOfStamp(stamp))?.[0] ??
      repeating.find(({ master }) => fallsOn(master, stamp, device)) ??
      events[0];
    owner?.instances.push(instance);
    yield;
  }
  return events;
}

function* familyOf(uid: string, members: Master[], setting: ImportSetting): Work<Family> {
  const isInstance = (one: Master): one is Entry => isEntry(one) && one.replaces !== undefined;
  const instances = yield* latest(members.filter(isInstance), ({ replaces, timing }) =>
    nameOfStamp(replaces ?? timing.start),
  );
  const current = yield* latestMasters(
    members.filter((one) => !isInstance(one)),
    setting,
  );
  const cancellations = current.filter((one): one is Cancellation => !isEntry(one));
  const cancelled = new Set(cancellations.map(({ start }) => start?.minute));
  const masters = current
    .filter(isEntry)
    .filter(({ timing }) => !cancelled.has(undefined) && !cancelled.has(timing.start.minute));
  return {
    uid,
    events: yield* withInstances(masters, instances, setting.context.timeZone),
    loneInstances: current.length === 0 ? instances : [],
    cancellations: masters.length === 0 ? cancellations : [],
  };
}

export function* groupIntoFamilies(entries: Master[], setting: ImportSetting): Work<Family[]> {
  const families: Family[] = [];
  for (const [uid, members] of yield* grouped(entries, uidOf)) {
    families.push(yield* familyOf(uid, members, setting));
    yield;
  }
  return families;
}
