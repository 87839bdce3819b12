import type { Occurrence } from '../plan';
import { durationOf, MINUTES_PER_HOUR, type Span } from '../time/days';
import { clashes } from './busyTime';

const BLOCK_MINUTES = 4 * MINUTES_PER_HOUR;

export interface OverlapNote {
  text: string;
  /** False for an event that only lies inside a long block. */
  isClash: boolean;
}

/** Two events with the very same times clash, however long they are. */
export const isBlockAround = (block: Span, span: Span): boolean =>
  durationOf(block) >= BLOCK_MINUTES &&
  durationOf(block) > durationOf(span) &&
  block.startMinute <= span.startMinute &&
  span.endMinute <= block.endMinute;

/** Shared time that is worth a warning: neither is all day, or a long block around the other. */
export const isClash = (a: Span, b: Span): boolean =>
  clashes(a, b) && !isBlockAround(a, b) && !isBlockAround(b, a);

/** What the dial and the lists say about the others among `all` (by start) that share a span. */
export function overlapNote(span: Span, all: readonly Occurrence[]): OverlapNote | undefined {
  const sharing = all.filter((other) => other !== span && clashes(other, span));
  const [first, ...more] = sharing.filter((other) => isClash(other, span));
  if (first) {
    const rest = more.length > 0 ? ` and ${more.length} more` : '';
    return { text: `Overlaps ${first.title}${rest}`, isClash: true };
  }
  const innermost = sharing.filter((other) => isBlockAround(other, span)).at(-1);
  return innermost && { text: `During ${innermost.title}`, isClash: false };
}

/** The note of each of `all` (by start), without comparing every pair in a crowded week. */
export function overlapNotes(all: readonly Occurrence[]): Map<Occurrence, OverlapNote | undefined> {
  const sharers = new Map(all.map((occurrence): [Occurrence, Occurrence[]] => [occurrence, []]));
  let open: Occurrence[] = [];
  for (const occurrence of all) {
    open = open.filter(({ endMinute }) => endMinute > occurrence.startMinute);
    for (const earlier of open) sharers.get(earlier)?.push(occurrence);
    sharers.get(occurrence)?.push(...open);
    open.push(occurrence);
  }
  return new Map([...sharers].map(([one, others]) => [one, overlapNote(one, others)]));
}
