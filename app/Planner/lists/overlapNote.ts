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
const isBlockAround = (block: Span, span: Span): boolean =>
  durationOf(block) >= BLOCK_MINUTES &&
  durationOf(block) > durationOf(span) &&
  block.startMinute <= span.startMinute &&
  span.endMinute <= block.endMinute;

/** What to say about the others among `all` (by start) that share an occurrence's time. */
export function overlapNote(
  occurrence: Occurrence,
  all: readonly Occurrence[],
): OverlapNote | undefined {
  const sharing = all.filter((other) => other !== occurrence && clashes(other, occurrence));
  const [first, ...more] = sharing.filter(
    (other) => !isBlockAround(other, occurrence) && !isBlockAround(occurrence, other),
  );
  if (first) {
    const rest = more.length > 0 ? ` and ${more.length} more` : '';
    return { text: `Overlaps ${first.title}${rest}`, isClash: true };
  }
  const innermost = sharing.filter((other) => isBlockAround(other, occurrence)).at(-1);
  return innermost && { text: `During ${innermost.title}`, isClash: false };
}
