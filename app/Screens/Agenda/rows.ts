import { type AgendaRow, continuationOn } from '@Planner/lists/agenda';

// Upcoming's cards are the list's first row. They slide under the pinned bar as the days scroll, so
// folding moves nothing under the finger, and the list keeps its place when their height changes.
export const PINNED = { kind: 'pinned', key: 'pinned', day: -Infinity } as const;

export type Row = AgendaRow | typeof PINNED;

/** Rows of one shape have the same parts and height, so the list reuses and places them in one pass. */
export function shapeOf(row: Row): string {
  if (row.kind !== 'event') return row.kind;
  return continuationOn(row.occurrence, row.day) ? 'overnight' : 'event';
}
