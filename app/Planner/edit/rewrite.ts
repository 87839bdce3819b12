import type { PlannerEvent } from '../plan';
import { countRuleDays, isRuleDay, ruleOf } from '../repeat/ruleDays';
import type { Day } from '../time/days';
import type { Piece } from './reach';

/** A part on its way through an edit. Its exceptions are carried over once its rule is settled. */
export interface Rewrite {
  before: Piece;
  /** What the event becomes. One that is left with no rule day is dropped. */
  event: PlannerEvent;
  /** Where each of its old rule days goes. */
  moveDay: (ruleDay: Day) => Day;
  /** Days of the new rule that the series must not gain, in order. The part is split around them. */
  surplus: Day[];
}

/** How many days the rewritten part gives its series, up to `to` (excluded). */
export function countDays({ event, surplus }: Rewrite, to = Infinity): number {
  const rule = ruleOf(event);
  const unwanted = surplus.filter((day) => day < to && isRuleDay(rule, day));
  return countRuleDays(rule, -Infinity, to) - unwanted.length;
}

/** Says, in the user's words, why an edit cannot be made in some scope. */
export class ScopeRefusal extends Error {}
