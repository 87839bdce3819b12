import { dayOf, minuteOfDay } from '../Planner/time';
import type { Entry } from './entries';
import { minuteIn, type Stamp } from './stamps';
import type { Zone } from './zones';

/** Everything that a file has under one UID. */
export interface Family {
  uid: string;
  /** Usually one. Some timetables give every event the same UID. */
  masters: Entry[];
  instances: Entry[];
}

// Without a UID, an event is known again by its start and its title.
const uidOf = ({ uid, timing, fileTitle }: Entry): string =>
  uid || `${timing.start.minute}-${fileTitle.slice(0, 120)}`;

/** Of entries that are versions of one another, the highest sequence; of equals, the last. */
function latest(entries: Entry[], identityOf: (entry: Entry) => unknown): Entry[] {
  const kept = new Map<unknown, Entry>();
  for (const entry of entries) {
    const rival = kept.get(identityOf(entry));
    if (!rival || entry.sequence >= rival.sequence) kept.set(identityOf(entry), entry);
  }
  return [...kept.values()];
}

function latestMasters(masters: Entry[]): Entry[] {
  if (masters.length === 1) return masters;
  // Two versions of one event differ in sequence. More are an exporter numbering its events.
  const [first, second] = masters;
  const areVersions = masters.length === 2 && first?.uid && first.sequence !== second?.sequence;
  return latest(masters, ({ timing, fileTitle, location }) =>
    areVersions ? '' : `${timing.start.minute} ${fileTitle} ${location}`,
  );
}

export function groupIntoFamilies(entries: Entry[], device: Zone): Family[] {
  const families = new Map<string, Family>();
  for (const entry of entries) {
    const uid = uidOf(entry);
    const family = families.get(uid) ?? { uid, masters: [], instances: [] };
    (entry.replaces ? family.instances : family.masters).push(entry);
    families.set(uid, family);
  }
  return [...families.values()].map(({ uid, masters, instances }) => ({
    uid,
    masters: latestMasters(masters),
    instances: latest(instances, ({ replaces }) => replaces && minuteIn(replaces, device)),
  }));
}

/** The day, in the series' own zone, of the occurrence that a stamp names; null if it names none. */
export function dayNamedBy(stamp: Stamp, start: Stamp, device: Zone): number | null {
  const isBareMidnight = !stamp.zone && minuteOfDay(stamp.minute) === 0;
  if (start.isDate || isBareMidnight) return dayOf(stamp.minute);
  const readings = [minuteIn(stamp, start.zone), minuteIn(stamp, start.zone ?? device)];
  const minute = readings.find((reading) => minuteOfDay(reading) === minuteOfDay(start.minute));
  return minute === undefined ? null : dayOf(minute);
}
