import murmurHash from 'imurmurhash';

import type { Entry } from '../parse/entries';
import { nameOfStamp } from '../parse/stamps';
import { minutesOf } from '../parse/timing';
import type { Work } from '../turns';
import type { FileEvent } from './families';
import { storedZone } from './placing';

// These hashes are stored. Changing what goes into one makes every imported event read as changed.

const hash = (text: string, seed = 0): string => murmurHash(text, seed).result().toString(36);

const rulesOf = (rules: Entry['rules']): unknown[] =>
  rules.map((rule) => rule && [rule.pattern.split(';').sort(), rule.count, rule.lastMinute]);

const outlineOf = ({ title, timing, location, rules, replaces }: Entry): string =>
  JSON.stringify([
    title,
    nameOfStamp(timing.start),
    minutesOf(timing),
    location ?? '',
    rulesOf(rules),
    replaces && nameOfStamp(replaces),
  ]);

/** Of its title, times, place and repeat. It is twice as long, being compared with a whole plan's. */
export function fingerprintOf(entry: Entry): string {
  const text = outlineOf(entry);
  return hash(text) + hash(text, 1);
}

/** Of all that the planner reads. Feeds change DTSTAMP, SEQUENCE and their order at each download. */
export function* versionOf({ master, instances }: FileEvent): Work<string> {
  const { notes, categoryName, color, reminder, isCancelled, rules, exclusionRules, timing } =
    master;
  const zone = rules.length > 0 && storedZone(timing.start);
  const own = [outlineOf(master), notes, categoryName, color, reminder, isCancelled, zone];
  // A sum is the same in any order.
  let sum = 0;
  const add = (text: string): number => (sum += murmurHash(text).result());
  for (const stamp of master.excluded) {
    add(nameOfStamp(stamp));
    yield;
  }
  for (const date of master.extraDates) {
    add(`${nameOfStamp(date.start)} ${minutesOf(date)}`);
    yield;
  }
  for (const instance of instances) add(yield* versionOf({ master: instance, instances: [] }));
  yield;
  return hash(JSON.stringify([own, rulesOf(exclusionRules), sum]));
}
