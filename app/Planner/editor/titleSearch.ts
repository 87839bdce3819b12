import type { PlannerEvent } from '../plan';

const NON_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
/** Scripts that are written with spaces and have capitals. In any other a word can start anywhere. */
const WORD_LETTER = /[a-z\d\u00df-\u052f]/;

/** Titles that differ only in case, accents or outer spaces are one title. */
export function titleKey(title: string): string {
  const key = title.trim().toLowerCase();
  return NON_ASCII.test(key) ? key.normalize('NFD').replace(ACCENTS, '') : key;
}

export function hasWordStarting(key: string, letters: string): boolean {
  for (let at = key.indexOf(letters); at !== -1; at = key.indexOf(letters, at + 1)) {
    if (!WORD_LETTER.test(key.charAt(at - 1))) return true;
  }
  return false;
}

interface Entry {
  key: string;
  event: PlannerEvent;
}

/** Built on the first letter typed, so that opening the editor never pays for it. */
const latestByTitle = new WeakMap<readonly PlannerEvent[], Entry[]>();

function entriesOf(events: readonly PlannerEvent[]): Entry[] {
  let entries = latestByTitle.get(events);
  if (!entries) {
    const seen = new Set<string>();
    entries = [];
    for (let at = events.length - 1; at >= 0; at--) {
      const event = events[at];
      if (!event || seen.has(event.title)) continue;
      seen.add(event.title);
      entries.push({ key: titleKey(event.title), event });
    }
    latestByTitle.set(events, entries);
  }
  return entries;
}

/**
 * The last event added under each title in which a word starts with `letters` (a `titleKey`): up to
 * `most` whose first word does, then up to `most` others.
 */
export function eventsTitled(
  events: readonly PlannerEvent[],
  letters: string,
  most: number,
): PlannerEvent[] {
  const leading: PlannerEvent[] = [];
  const others: PlannerEvent[] = [];
  for (const { key, event } of entriesOf(events)) {
    if (leading.length === most) break;
    if (key.startsWith(letters)) leading.push(event);
    else if (others.length < most && hasWordStarting(key, letters)) others.push(event);
  }
  return [...leading, ...others];
}
