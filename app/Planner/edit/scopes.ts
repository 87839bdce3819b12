import type { EventDraft, Frequency, Occurrence, Scope } from '../plan';
import { ruleDayOf } from '../repeat/exceptions';
import { isSameRecurrence } from '../repeat/ruleDays';
import { toDay } from '../time/days';
import { isLeapDay, toMonthDate } from '../time/months';

export const EVERY_SCOPE: readonly Scope[] = ['this', 'following', 'all'];
const LAST_DATE_IN_EVERY_MONTH = 28;

export interface ScopeOffer {
  scopes: readonly Scope[];
  /** Why some are left out, in the user's words. */
  reason: string | null;
}

export function whyRepeatCannotMove(freq: Frequency, from: number, to: number): string | null {
  if (from === to) return null;
  const dates = [toMonthDate(from), toMonthDate(to)];
  if (freq === 'weekdays') {
    return 'A weekdays repeat always falls on Monday to Friday, so only this event can change day.';
  }
  if (freq === 'monthly' && dates.some(({ date }) => date > LAST_DATE_IN_EVERY_MONTH)) {
    return 'Not every month has a 29th, 30th or 31st, so only this event can change day.';
  }
  if (freq === 'yearly' && dates.some(isLeapDay)) {
    return 'Not every year has a 29 February, so only this event can change day.';
  }
  return null;
}

/** The scopes in which a change to a repeating occurrence lands exactly where it was put. */
export function scopesFor(occurrence: Occurrence, changes: Partial<EventDraft>): ScopeOffer {
  const { recurrence = occurrence.recurrence, startAt = occurrence.startAt } = changes;
  if (!occurrence.recurrence) return { scopes: EVERY_SCOPE, reason: null };
  if (!isSameRecurrence(occurrence.recurrence, recurrence)) {
    return {
      scopes: ['following', 'all'],
      reason: 'The repeat belongs to the series, so it cannot change for one event alone.',
    };
  }
  const ruleDay = ruleDayOf(occurrence);
  const movedRuleDay = ruleDay + toDay(startAt) - toDay(occurrence.startAt);
  const reason = whyRepeatCannotMove(occurrence.recurrence.freq, ruleDay, movedRuleDay);
  return { scopes: reason ? ['this'] : EVERY_SCOPE, reason };
}
