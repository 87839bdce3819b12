import type { PlannerEvent } from '../plan';
import {
  cadenceOf,
  chosenDays,
  DAYS_PER_WEEK,
  takesChosenDays,
  weekdayAfter,
  weekdayNumber,
} from '../repeat/cadence';
import { endingOf, lastRuleDay, ruleDaysIn, ruleOf } from '../repeat/ruleDays';
import { clamp, type Day, modulo } from '../time/days';
import { dayInMonth, isLeapDay, MONTHS_PER_YEAR, toMonthDate } from '../time/months';
import type { DayShift, SeriesEdit } from './classify';
import { type Rewrite, ScopeRefusal } from './rewrite';
import { type RepeatingEvent, startingOn, withEnding } from './series';

const LAST_DATE_IN_EVERY_MONTH = 28;

type Shift = DayShift & Pick<SeriesEdit, 'slide'>;
type Shifted = Omit<Rewrite, 'before'>;

const refusal = (reason: string): ScopeRefusal =>
  new ScopeRefusal(`${reason}, so only this event can change day.`);

/** Ends a shifted event on `last`, with an "until" as near to the wanted day as `limit` allows. */
function endingOn(event: PlannerEvent, last: Day, wanted: Day, limit: Day): PlannerEvent {
  if (event.recurrence?.endType === 'count') {
    return withEnding(event, endingOf.count(ruleOf(event).cadence.countBefore(last) + 1));
  }
  return withEnding(event, endingOf.until(clamp(wanted, last, limit)));
}

/** A new date is a value that every part of the same kind takes; months move by the same number. */
function shiftByDate(event: RepeatingEvent, shift: Shift): Shifted {
  const { freq } = event.recurrence;
  const rule = ruleOf(event);
  const { first } = rule.cadence;
  const isAddressed = freq === shift.pattern.freq && shift.to !== shift.from;
  const from = isAddressed ? shift.from : first;
  const to = (isAddressed ? shift.to : first) + shift.slide;
  if (from === to) return { event, moveDay: (day) => day, surplus: [] };

  const [own, origin, target] = [toMonthDate(first), toMonthDate(from), toMonthDate(to)];
  const ownMonths =
    freq === 'yearly' ? (origin.month % MONTHS_PER_YEAR) - (own.month % MONTHS_PER_YEAR) : 0;
  const months = target.month - origin.month + ownMonths;
  if (freq === 'yearly' && isLeapDay(target)) throw refusal('Not every year has a 29 February');
  const isSafe =
    target.date <= LAST_DATE_IN_EVERY_MONTH || (months === 0 && target.date <= own.date);
  if (freq === 'monthly' && !isSafe) throw refusal('Not every month has a 29th, 30th or 31st');

  const moveDay = (day: Day): Day => dayInMonth(toMonthDate(day).month + months, target.date);
  const moved = startingOn(event, moveDay(first));
  const last = lastRuleDay(rule);
  if (last === Infinity) return { event: moved, moveDay, surplus: [] };
  const wanted = months === 0 ? rule.end : rule.end + moveDay(last) - last;
  const limit = moveDay(rule.cadence.onOrAfter(last + 1)) - 1;
  return { event: endingOn(moved, moveDay(last), wanted, limit), moveDay, surplus: [] };
}

/** How far the user's move takes one of a part's weekdays. */
function daysMoved(
  { freq }: RepeatingEvent['recurrence'],
  weekdays: number[],
  weekday: number,
  shift: Shift,
): number {
  const { pattern, from, to } = shift;
  if (from === to) return 0;
  if (freq === 'daily') return pattern.freq === 'daily' ? to - from : 0;
  if (!takesChosenDays(freq) || !takesChosenDays(pattern.freq)) return 0;
  // Each class of a once-a-week series goes to the new weekday, whichever its part had.
  if (weekdays.length === 1 && chosenDays(pattern, from).length === 1) {
    return to - from + weekdayNumber(from) - weekday;
  }
  return weekday === weekdayNumber(from) && !weekdays.includes(weekdayNumber(to)) ? to - from : 0;
}

function shiftByWeekday(event: RepeatingEvent, shift: Shift): Shifted {
  const rule = ruleOf(event);
  const { first } = rule.cadence;
  const weekdays = chosenDays(event.recurrence, first);
  const moves = new Map(
    weekdays.map((one) => [one, daysMoved(event.recurrence, weekdays, one, shift) + shift.slide]),
  );
  const moveDay = (day: Day): Day => day + (moves.get(weekdayNumber(day)) ?? 0);
  const distances = [...moves.values()];
  if (distances.every((days) => days === 0)) return { event, moveDay, surplus: [] };

  const weeksMoved = [...moves].map(([one, days]) => Math.floor((one - 1 + days) / DAYS_PER_WEEK));
  const { freq } = event.recurrence;
  if (freq === 'biweekly' && new Set(weeksMoved.map((weeks) => modulo(weeks, 2))).size > 1) {
    throw new ScopeRefusal('The series skips that week, so only this event can move there.');
  }

  const namesDays = freq === 'weekdays' || (takesChosenDays(freq) && event.recurrence.days?.length);
  const recurrence = {
    ...event.recurrence,
    ...(namesDays && {
      freq: freq === 'weekdays' ? 'weekly' : freq,
      days: [...moves].map(([one, days]) => weekdayAfter(one, days)).sort(),
    }),
  };
  // Where one weekday passes another, the first and last days differ from their rule's, near each end.
  const spread = Math.max(...distances) - Math.min(...distances);
  const last = lastRuleDay(rule);
  const opening = ruleDaysIn(rule, first, first + spread + 1).map(moveDay);
  const moved = startingOn({ ...event, recurrence }, Math.min(...opening));
  const newRule = { cadence: cadenceOf(recurrence, Math.min(...opening)), end: Infinity };
  const surplusIn = (from: Day, to: Day): Day[] => {
    const sources = ruleDaysIn(rule, from - Math.max(...distances), to - Math.min(...distances));
    const taken = new Set(sources.map(moveDay));
    return ruleDaysIn(newRule, from, to).filter((day) => !taken.has(day));
  };
  const newFirst = newRule.cadence.first;
  if (last === Infinity) {
    return { event: moved, moveDay, surplus: surplusIn(newFirst, newFirst + spread + 1) };
  }

  const newLast = Math.max(...ruleDaysIn(rule, last - spread, last + 1).map(moveDay));
  const wanted = rule.end + (spread === 0 ? newLast - last : 0);
  return {
    event: endingOn(moved, newLast, wanted, newRule.cadence.onOrAfter(newLast + 1) - 1),
    moveDay,
    surplus: [
      ...new Set([
        ...surplusIn(newFirst, Math.min(newFirst + spread + 1, newLast)),
        ...surplusIn(newLast - spread, newLast),
      ]),
    ],
  };
}

function checkOpenPart({ pattern, from, to }: DayShift): void {
  if (from === to) return;
  if (pattern.freq === 'weekdays')
    throw refusal('A weekdays repeat always falls on Monday to Friday');
  const weekdays = chosenDays(pattern, from);
  if (
    takesChosenDays(pattern.freq) &&
    weekdays.length > 1 &&
    weekdays.includes(weekdayNumber(to))
  ) {
    throw refusal('The series already falls on that day of the week');
  }
}

/** Moves the reached parts' days after the open occurrence, losing none of them. */
export function shiftDays(rewrites: Rewrite[], shift: Shift): Rewrite[] {
  checkOpenPart(shift);
  return rewrites.map((rewrite) => {
    const { recurrence } = rewrite.event;
    if (!rewrite.before.isReached || !recurrence) return rewrite;
    const goesByDate = recurrence.freq === 'monthly' || recurrence.freq === 'yearly';
    const shifted = (goesByDate ? shiftByDate : shiftByWeekday)(
      { ...rewrite.event, recurrence },
      shift,
    );
    return { ...rewrite, ...shifted };
  });
}
