import { isClash } from '../lists/overlapNote';
import type { Occurrence, Plan } from '../plan';
import { isSameOccurrence } from '../repeat/occurrences';
import { formatCount } from '../text/format';
import { durationOf, type Minute, shiftSpan, type Span } from '../time/days';
import type { Move } from './moves';
import { type Arrival, hitBy, neighboursOf, pushesFor } from './push';

const SHORTEST_MINUTES = 5;

/** One way to clear the overlap that a move has made. */
export interface Offer {
  kind: 'push' | 'shorten' | 'swap';
  /** "Push 2 events", "Shorten Call" or "Swap with Call". */
  label: string;
  /** What to say once it is done. */
  outcome: string;
  moves: Move[];
}

export function pushOffer(moves: Move[]): Offer[] {
  if (moves.length === 0) return [];
  const events = formatCount(moves.length, 'event');
  return [{ kind: 'push', label: `Push ${events}`, outcome: `Pushed ${events}`, moves }];
}

/** Only an event that sticks out on one side has a boundary to share. */
function shortenOffer({ to }: Arrival, other: Occurrence): Offer[] {
  const remainders = [
    { startMinute: other.startMinute, endMinute: to.startMinute },
    { startMinute: to.endMinute, endMinute: other.endMinute },
  ].filter((span) => durationOf(span) > 0);
  const [remainder] = remainders;
  if (!remainder || remainders.length > 1 || durationOf(remainder) < SHORTEST_MINUTES) return [];
  return [
    {
      kind: 'shorten',
      label: `Shorten ${other.title}`,
      outcome: `Shortened “${other.title}”`,
      moves: [{ occurrence: other, to: remainder }],
    },
  ];
}

const startingAt = (span: Span, start: Minute): Span => shiftSpan(span, start - span.startMinute);

/** Adjoining blocks swap within their joint span; others exchange starts. */
function swapped(own: Span, other: Span): [own: Span, other: Span] {
  if (own.endMinute === other.startMinute) {
    return [shiftSpan(own, durationOf(other)), shiftSpan(other, -durationOf(own))];
  }
  if (other.endMinute === own.startMinute) {
    return [shiftSpan(own, -durationOf(other)), shiftSpan(other, durationOf(own))];
  }
  return [startingAt(own, other.startMinute), startingAt(other, own.startMinute)];
}

function swapOffer(plan: Plan, { occurrence, from, to }: Arrival, other: Occurrence): Offer[] {
  if (!from || durationOf(from) !== durationOf(to)) return [];
  // Two of one series are alike, so swapping them would only put the drop back.
  if (other.eventId === occurrence.eventId && durationOf(other) === durationOf(to)) return [];
  const [ownSpan, otherSpan] = swapped(from, other);
  const makesNewClash = (before: Span, after: Span): boolean =>
    neighboursOf(plan, { occurrence, to: after }).some(
      (third) =>
        !isSameOccurrence(third, other) && isClash(third, after) && !isClash(third, before),
    );
  const isBlocked =
    isClash(ownSpan, otherSpan) || makesNewClash(from, ownSpan) || makesNewClash(other, otherSpan);
  if (isBlocked) return [];
  return [
    {
      kind: 'swap',
      label: `Swap with ${other.title}`,
      outcome: `Swapped with “${other.title}”`,
      moves: [
        { occurrence, to: ownSpan },
        { occurrence: other, to: otherSpan },
      ],
    },
  ];
}

/** What fits after a drop that runs into other events. Each offer changes single occurrences. */
export function offersFor(plan: Plan, arrival: Arrival, now: Minute): Offer[] {
  const neighbours = neighboursOf(plan, arrival);
  const [only, ...more] = hitBy(arrival, neighbours);
  if (!only) return [];
  return [
    ...pushOffer(pushesFor(arrival, neighbours, now)),
    ...(more.length === 0
      ? [...shortenOffer(arrival, only), ...swapOffer(plan, arrival, only)]
      : []),
  ];
}
