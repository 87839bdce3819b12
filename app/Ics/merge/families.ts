import murmurHash from 'imurmurhash';

import { dayOf, minuteOfDay } from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import { minuteIn, type Stamp } from '../parse/stamps';
import type { Zone } from '../parse/zones';

/** Everything that a file has under one UID. */
export interface Family {
  uid: string;
  /** Usually one. Some timetables give every event the same UID. */
  masters: Entry[];
  instances: Entry[];
}

// Without a UID, an event is known again by its start and title. A hash keeps the title out of exports.
const uidOf = ({ uid, timing, fileTitle }: Entry): string =>
  uid || `${timing.start.minute}-${murmurHash(fileTitle).result()}`;

/** Of entries that are versions of one another, the highest sequence; of equals, the last. */
function latest(entries: Entry[], identityOf: (entry: Entry) => unknown): Entry[] {
  const kept = new Map<unknown, Entry>();
  for (const entry of entries) {
    const rival = kept.get(identityOf(entry));
    if (!rival || entry.sequence >= rival.sequence) kept.set(identityOf(entry), entry);
  }
  return [...kept.values()];
}

/** The highest sequence supersedes the rest. Different events that share it are all kept. */
function latestMasters(masters: Entry[], onSuperseded: (entry: Entry) => void): Entry[] {
  if (masters.length <= 1) return masters;
  const newest = masters.reduce((a, b) => (b.sequence > a.sequence ? b : a));
  const isCurrent = ({ uid, sequence }: Entry): boolean => !uid || sequence === newest.sequence;
  for (const entry of masters) {
    if (!isCurrent(entry) && entry.fileTitle !== newest.fileTitle) onSuperseded(entry);
  }
  return latest(
    masters.filter(isCurrent),
    ({ timing, fileTitle, location }) => `${timing.start.minute} ${fileTitle} ${location}`,
  );
}

export function groupIntoFamilies(
  entries: Entry[],
  device: Zone,
  onSuperseded: (entry: Entry) => void,
): Family[] {
  const families = new Map<string, Family>();
  for (const entry of entries) {
    const uid = uidOf(entry);
    const family = families.get(uid) ?? { uid, masters: [], instances: [] };
    (entry.replaces ? family.instances : family.masters).push(entry);
    families.set(uid, family);
  }
  return [...families.values()].map(({ uid, masters, instances }) => ({
    uid,
    masters: latestMasters(masters, onSuperseded),
    instances: latest(instances, ({ replaces }) => replaces && minuteIn(replaces, device)),
  }));
}

/** The day, in the series' own zone, of the occurrence that a stamp names; null if it names none. */
export function dayNamedBy(stamp: Stamp, start: Stamp, device: Zone): number | null {
  if (start.isDate || stamp.isDate) return dayOf(stamp.minute);
  const readings = [minuteIn(stamp, start.zone), minuteIn(stamp, start.zone ?? device)];
  const minute = readings.find((reading) => minuteOfDay(reading) === minuteOfDay(start.minute));
  if (minute !== undefined) return dayOf(minute);
  // Some exporters name a timed occurrence by the midnight of its day.
  return minuteOfDay(stamp.minute) === 0 ? dayOf(stamp.minute) : null;
}
