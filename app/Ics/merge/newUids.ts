import type { Series } from '../../Planner/edit/series';
import { grouped, type Work } from '../turns';
import type { Family, FileEvent } from './families';
import { likenessOf, likenessOfEntry } from './formatOne';
import { fingerprintOf, versionOf } from './versions';

function underUid(uid: string, { event, exceptions }: Series): Series {
  const seriesId = event.seriesId === event.icsUid ? { seriesId: uid } : {};
  return { event: { ...event, icsUid: uid, ...seriesId }, exceptions };
}

/** The parts of each earlier import, by what a file's event may have in common with it. */
function* byLikeness(unnamed: Series[], ids: Set<string>): Work<Map<string, Series[][]>> {
  // In format 1, a part split from one of the app's own events has that event's id for a UID.
  const imports = yield* grouped(unnamed, ({ event: { icsUid, source } }) =>
    icsUid === null || (!source && ids.has(icsUid))
      ? undefined
      : `${icsUid} ${source?.fingerprint}`,
  );
  const found = new Map<string, Series[][]>();
  // Reversed, so that popping takes them in the plan's order.
  for (const parts of [...imports.values()].reverse()) {
    const event = parts[0]?.event;
    const { fingerprint, version } = event?.source ?? {};
    const keys = fingerprint
      ? [`${fingerprint} ${version}`, fingerprint]
      : event
        ? [likenessOf(event)]
        : [];
    for (const key of keys) if (!found.get(key)?.push(parts)) found.set(key, [parts]);
    yield;
  }
  return found;
}

/**
 * Some feeds make new UIDs at each download. Pairs the events of families that the plan does not
 * know, one to one, with earlier imports that the file does not name, and gives those the new UID.
 */
export function* matchNewUids(
  unknown: Family[],
  unnamed: Series[],
  ids: Set<string>,
  device: string,
): Work<Map<string, Series[]>> {
  const matched = new Map<string, Series[]>();
  const candidates = unknown.length > 0 ? yield* byLikeness(unnamed, ids) : undefined;
  if (!candidates?.size) return matched;

  const taken = new Set<Series[] | FileEvent>();
  const pair = (uid: string, event: FileEvent, key: string): void => {
    const queue = candidates.get(key) ?? [];
    let parts = queue.pop();
    while (parts && taken.has(parts)) parts = queue.pop();
    if (!parts) return;
    taken.add(parts).add(event);
    if (!matched.has(uid)) matched.set(uid, []);
    for (const series of parts) matched.get(uid)?.push(underUid(uid, series));
  };
  const arrivals = unknown.map(({ uid, events, loneInstances }) => {
    const lone = loneInstances.filter(({ isCancelled }) => !isCancelled);
    return { uid, events: [...events, ...lone.map((master) => ({ master, instances: [] }))] };
  });
  // Those that have not changed at all choose first, in case two share a title, time and place.
  for (const isExact of [true, false]) {
    for (const { uid, events } of arrivals) {
      for (const event of events) {
        if (taken.has(event)) continue;
        const fingerprint = fingerprintOf(event.master);
        if (candidates.has(fingerprint)) {
          pair(uid, event, isExact ? `${fingerprint} ${yield* versionOf(event)}` : fingerprint);
        } else if (isExact) pair(uid, event, likenessOfEntry(event.master, device));
        yield;
      }
    }
  }
  return matched;
}
