import type { Span } from '../../time/days';

export interface LanePlace {
  /** From 0, without limit. */
  lane: number;
  /** How many lanes its group of overlapping spans uses. */
  groupLanes: number;
}

/** Gives each span, taken by start, the lowest lane whose last end is at or before its start. */
export function assignLanes<Item extends Span>(items: readonly Item[]): (Item & LanePlace)[] {
  const groups: { laneEnds: number[]; members: (Item & { lane: number })[] }[] = [];
  let groupEnd = -Infinity;
  for (const item of items) {
    let group = groups.at(-1);
    if (!group || item.startMinute >= groupEnd) {
      group = { laneEnds: [], members: [] };
      groups.push(group);
    }
    const free = group.laneEnds.findIndex((end) => end <= item.startMinute);
    const lane = free === -1 ? group.laneEnds.length : free;
    group.laneEnds[lane] = item.endMinute;
    group.members.push({ ...item, lane });
    groupEnd = Math.max(groupEnd, item.endMinute);
  }
  return groups.flatMap(({ laneEnds, members }) =>
    members.map((member) => ({ ...member, groupLanes: laneEnds.length })),
  );
}
