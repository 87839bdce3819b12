import type { Scope } from '../plan';
import { cadenceOf } from '../repeat/cadence';
import {
  type Ending,
  endingOf,
  isRuleDay,
  lastRuleDay,
  ruleDaysIn,
  ruleOf,
} from '../repeat/ruleDays';
import { type Day, toDay } from '../time/days';
import type { NewRepeat } from './classify';
import { countDays, type Rewrite } from './rewrite';
import { endedBefore, startingOn, withEnding, withNoDays } from './series';

const firstDayOf = ({ event }: Rewrite): Day => ruleOf(event).cadence.first;

export const inOrder = (rewrites: Rewrite[]): Rewrite[] =>
  [...rewrites].sort((a, b) => firstDayOf(a) - firstDayOf(b));

/**
 * Lays a new pattern, as yet without an end, over the reached parts. Each keeps its stretch of the
 * calendar, and with it its own room or time. The spared parts come first in the result.
 */
export function changeRepeat(rewrites: Rewrite[], repeat: NewRepeat, scope: Scope): Rewrite[] {
  const cadence = cadenceOf(repeat.pattern, repeat.anchor);
  const spared = inOrder(rewrites.filter(({ before }) => !before.isReached));
  const reached = inOrder(rewrites.filter(({ before }) => before.isReached));
  const starts = reached.map((rewrite) => rewrite.moveDay(firstDayOf(rewrite)));
  const from = scope === 'all' ? Math.min(...starts) + repeat.movedDays : repeat.day;
  const start = repeat.movedDays === 0 ? from : Math.min(from, repeat.day);
  // A day that stays with a spared part is not to appear twice.
  const sparedDays = spared.flatMap(({ event }) => ruleDaysIn(ruleOf(event), start, Infinity));
  const surplus = [...new Set(sparedDays)]
    .filter((day) => day !== repeat.day)
    .sort((a, b) => a - b);

  const changed = reached.map((rewrite, index) => {
    const first = cadence.onOrAfter(index === 0 ? start : Math.max(start, starts[index] ?? start));
    const recurrence = { ...repeat.pattern, ...endingOf.never };
    const endless = startingOn({ ...rewrite.event, recurrence }, first);
    const beyond = starts[index + 1];
    const event = beyond === undefined ? endless : endedBefore(endless, beyond);
    return { ...rewrite, event, surplus };
  });
  return [...spared, ...changed];
}

export const stopRepeat = (rewrites: Rewrite[]): Rewrite[] =>
  rewrites.map((rewrite) =>
    rewrite.before.isReached ? { ...rewrite, event: withNoDays(rewrite.event) } : rewrite,
  );

/** The count that leaves a part with `wanted` days once its surplus is cut out. */
function countWithSurplus({ event, surplus }: Rewrite, wanted: number): number {
  const rule = { ...ruleOf(event), end: Infinity };
  return surplus.reduce(
    (count, day) =>
      isRuleDay(rule, day) && rule.cadence.countBefore(day) < count ? count + 1 : count,
    wanted,
  );
}

function endAfterCount(earlier: Rewrite[], final: Rewrite, count: number): Rewrite[] {
  let left = count;
  return [...earlier, final].map((rewrite) => {
    const own = rewrite === final ? left : Math.min(left, countDays(rewrite));
    left -= own;
    if (left > 0) return rewrite;
    const event =
      own === 0
        ? withNoDays(rewrite.event)
        : withEnding(rewrite.event, endingOf.count(countWithSurplus(rewrite, own)));
    return { ...rewrite, event };
  });
}

/**
 * Gives the whole series an ending. Its final part grows or shrinks, and the others only shrink.
 * `parts` come in the order in which they have a call on a count.
 */
export function endSeries(parts: Rewrite[], ending: Ending): Rewrite[] {
  const lastDayOf = ({ event }: Rewrite): Day => lastRuleDay(ruleOf(event));
  const final = parts.reduce((a, b) => (lastDayOf(b) >= lastDayOf(a) ? b : a));
  // Only one part may hold a count, which `wholeEnding` reads as the sign of a counted series.
  const earlier = parts
    .filter((rewrite) => rewrite !== final)
    .map((rewrite) =>
      rewrite.event.recurrence?.endType === 'count'
        ? { ...rewrite, event: withEnding(rewrite.event, endingOf.until(lastDayOf(rewrite))) }
        : rewrite,
    );

  const { endType, until, count } = ending;
  if (endType === 'count' && count !== null) return endAfterCount(earlier, final, count);
  const beyond = endType === 'until' && until !== null ? toDay(until) + 1 : null;
  return [
    ...earlier.map((rewrite) =>
      beyond === null ? rewrite : { ...rewrite, event: endedBefore(rewrite.event, beyond) },
    ),
    { ...final, event: withEnding(final.event, ending) },
  ];
}
