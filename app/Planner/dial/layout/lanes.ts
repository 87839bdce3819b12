import type { Span } from '../../time/days';

/** `lane` counts from 0, without limit. */
export type InLane<Item> = Item & { lane: number };

/**
 * Gives each span, taken by start, the lowest lane whose last end is at or before its start.
 * Returns them in groups: no span overlaps one of another group.
 */
export function assignLanes<Item extends Span>(items: readonly Item[]): InLane<Item>[][] {
  const groups: InLane<Item>[][] = [];
  let laneEnds: number[] = [];
  for (const item of items) {
    if (laneEnds.every((end) => end <= item.startMinute)) {
      groups.push([]);
      laneEnds = [];
    }
    const free = laneEnds.findIndex((end) => end <= item.startMinute);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = item.endMinute;
    groups.at(-1)?.push({ ...item, lane });
  }
  return groups;
}
