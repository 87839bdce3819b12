import { type Context, type Plan, type PlannerEvent, seriesIdOf } from '../plan';
import { ownStartOf, ruleDayOf } from '../repeat/exceptions';
import { shownOccurrence } from '../repeat/occurrences';
import { countRuleDays, endingOf, ruleDayFrom, ruleOf } from '../repeat/ruleDays';
import { type Day, dayOf, type Minute } from '../time/days';
import { ZONE_REACH_DAYS } from '../time/realTime';
import { endedBefore, type Part, startingOn, withEnding } from './series';

// "This and following" goes by the dates on the screen. An occurrence that was moved across the
// open one is on the other side of the line from its rule day.

/** A part's rule days from `first` up to the next run's. */
export interface Run {
  first: Day;
  isReached: boolean;
}

/** `edges` are the days on which `isReached` may change. */
function runsBetween(event: PlannerEvent, edges: Day[], isReached: (day: Day) => boolean): Run[] {
  const rule = ruleOf(event);
  const runs: Run[] = [];
  for (const edge of [rule.cadence.first, ...edges].sort((a, b) => a - b)) {
    const first = ruleDayFrom(rule, edge);
    if (first === Infinity || isReached(first) === runs.at(-1)?.isReached) continue;
    runs.push({ first, isReached: isReached(first) });
  }
  return runs;
}

/** A part's rule days, in runs that are shown either before `from` or not. */
export function runsOf(plan: Plan, { event, exceptions }: Part, from: Minute): Run[] {
  let line = dayOf(from) - ZONE_REACH_DAYS;
  while (shownOccurrence(plan, event, line).startMinute < from) line++;

  const crossed = new Set<Day>();
  for (const exception of exceptions) {
    const start = ownStartOf(plan, exception);
    if (start === null) continue;
    const ruleDay = ruleDayOf(exception);
    if (start >= from !== ruleDay >= line) crossed.add(ruleDay);
  }

  const edges = [line, ...[...crossed].flatMap((day) => [day, day + 1])];
  return runsBetween(event, edges, (day) => day >= line !== crossed.has(day));
}

/** A new event of the rule days from `first` on. */
function restOf(event: PlannerEvent, first: Day, context: Context): PlannerEvent {
  const rest = {
    ...startingOn(event, first),
    id: context.newId(),
    seriesId: seriesIdOf(event),
    createdAt: context.now,
  };
  if (event.recurrence?.endType !== 'count') return rest;
  return withEnding(rest, endingOf.count(countRuleDays(ruleOf(event), first)));
}

export interface Piece extends Part {
  isReached: boolean;
}

function split(part: Part, runs: Run[], context: Context): Piece[] {
  if (runs.length === 1) return runs.map(({ isReached }) => ({ ...part, isReached }));

  return runs.map(({ first, isReached }, index) => {
    const beyond = runs[index + 1]?.first ?? Infinity;
    const rest = index === 0 ? part.event : restOf(part.event, first, context);
    const event = beyond === Infinity ? rest : endedBefore(rest, beyond);
    const exceptions = part.exceptions.filter((exception) => {
      const ruleDay = ruleDayOf(exception);
      return ruleDay >= first && ruleDay < beyond;
    });
    return {
      event: { ...event, updatedAt: context.now },
      exceptions:
        index === 0 ? exceptions : exceptions.map((one) => ({ ...one, eventId: event.id })),
      isReached,
    };
  });
}

/** Splits a part so that each piece is shown wholly before `from`, or wholly from then on. */
export const splitAt = (plan: Plan, part: Part, from: Minute, context: Context): Piece[] =>
  split(part, runsOf(plan, part, from), context);

/** The pieces of a part that lie around `days`. */
export function withoutDays(part: Part, days: Day[], context: Context): Part[] {
  const left = new Set(days);
  const edges = days.flatMap((day) => [day, day + 1]);
  const runs = runsBetween(part.event, edges, (day) => left.has(day));
  return split(part, runs, context).filter(({ isReached }) => !isReached);
}
