import type { Context, OccurrenceRef, Plan, Scope } from '../plan';
import { inZone } from '../records/records';
import { deletionOf, ruleDayOf } from '../repeat/exceptions';
import { lastRuleDay, ruleDayFrom, ruleDaysIn, ruleOf } from '../repeat/ruleDays';
import type { Day, Minute } from '../time/days';
import { runsOf } from './reach';
import {
  checkScope,
  endedBefore,
  hasOccurrences,
  locate,
  type Part,
  replaceParts,
  withExceptions,
} from './series';
import { membersOf } from './wholeSeries';

function withDeleted({ event, exceptions }: Part, days: Day[]): Part {
  const deleted = new Set(days);
  return {
    event,
    exceptions: [
      ...exceptions.filter((exception) => !deleted.has(ruleDayOf(exception))),
      ...days.map((day) => deletionOf(event, day)),
    ],
  };
}

/**
 * What is shown before `from`. The series ends after the last rule day that it still needs, and
 * the days before that which lose their occurrence are cancelled.
 */
function partsBefore(plan: Plan, parts: Part[], from: Minute, context: Context): Part[] {
  const stretches = parts.map((part) => {
    const rule = ruleOf(part.event);
    const runs = runsOf(plan, part, from).map((run, index, all) => ({
      ...run,
      end: Math.min(rule.end, (all[index + 1]?.first ?? Infinity) - 1),
    }));
    const spared = runs.findLast(({ isReached }) => !isReached);
    const lastSpared = spared ? lastRuleDay({ ...rule, end: spared.end }) : -Infinity;
    return { part, rule, runs, lastSpared };
  });
  const lastDay = Math.max(...stretches.map(({ lastSpared }) => lastSpared));

  return stretches.flatMap(({ part, rule, runs, lastSpared }) => {
    if (!part.event.recurrence) return lastSpared === -Infinity ? [] : part;
    if (rule.cadence.first > lastDay) return [];
    const beyond = ruleDayFrom(rule, lastDay + 1);
    const event =
      beyond === Infinity
        ? part.event
        : { ...endedBefore(part.event, beyond), updatedAt: context.now };
    const exceptions = part.exceptions.filter((exception) => ruleDayOf(exception) < beyond);
    const lost = runs.flatMap(({ first, end, isReached }) =>
      isReached ? ruleDaysIn(rule, first, Math.min(end, lastDay) + 1) : [],
    );
    return withDeleted({ event, exceptions }, lost);
  });
}

/** The separate dates that an import made of one repeat are deleted as a series is. */
export function deleteOccurrence(
  given: Plan,
  ref: OccurrenceRef,
  scope: Scope,
  context: Context,
): Plan {
  checkScope(scope);
  const plan = inZone(given, context.timeZone);
  const { event, occurrence, ruleDay } = locate(plan, ref);
  if (scope === 'this' && !event.recurrence) {
    return replaceParts(plan, [withExceptions(plan, event)], []);
  }

  const parts = membersOf(plan, event).map((member) => withExceptions(plan, member));
  if (scope === 'all') return replaceParts(plan, parts, []);
  const left =
    scope === 'this'
      ? parts.map((part) => (part.event === event ? withDeleted(part, [ruleDay]) : part))
      : partsBefore(plan, parts, occurrence.startMinute, context);
  // A part with every day cancelled stays while its series does, since it holds part of the count.
  return replaceParts(plan, parts, left.some(hasOccurrences) ? left : []);
}
