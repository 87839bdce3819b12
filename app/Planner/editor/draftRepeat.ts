import type { Frequency, Recurrence } from '../plan';
import { cadenceOf, chosenDays, takesChosenDays, weekdayNumber } from '../repeat/cadence';
import { endingOf, firstDayOf } from '../repeat/ruleDays';
import { type Day, toDay, toDayId } from '../time/days';

// How the editor's controls change a repeat that starts on `day`.

const SUGGESTED_COUNT = 10;
/** Four weeks, a term, half a year, a year and a decade. */
const SUGGESTED_ROUNDS: Record<Frequency, number> = {
  daily: 4,
  weekdays: 4,
  weekly: 12,
  biweekly: 13,
  monthly: 12,
  yearly: 10,
};

function suggestedLastDay(recurrence: Recurrence, day: Day): Day {
  const perRound = Math.max(1, chosenDays(recurrence, day).length);
  return cadenceOf(recurrence, day).dayAt(SUGGESTED_ROUNDS[recurrence.freq] * perRound - 1);
}

/** Another kind of ending, filled in with a value to adjust. A count includes the `earlier` events. */
export function withEnding(
  recurrence: Recurrence,
  endType: Recurrence['endType'],
  day: Day,
  earlier = 0,
): Recurrence {
  if (endType === 'never') return { ...recurrence, ...endingOf.never };
  if (endType === 'count') return { ...recurrence, ...endingOf.count(earlier + SUGGESTED_COUNT) };
  return { ...recurrence, ...endingOf.until(suggestedLastDay(recurrence, day)) };
}

const onOwnDay = ({ days: _days, ...recurrence }: Recurrence): Recurrence => recurrence;

export function withFrequency(recurrence: Recurrence | null, freq: Frequency): Recurrence {
  if (!recurrence) return { freq, ...endingOf.never };
  return { ...(takesChosenDays(freq) ? recurrence : onOwnDay(recurrence)), freq };
}

/** The last chosen day stays. With only its own weekday left, the repeat follows the date again. */
export function withWeekdayToggled(recurrence: Recurrence, weekday: number, day: Day): Recurrence {
  const before = chosenDays(recurrence, day);
  const days = before.includes(weekday)
    ? before.filter((other) => other !== weekday)
    : [...before, weekday].sort();
  if (days.length === 0) return recurrence;
  const isOwnDay = days.length === 1 && days[0] === weekdayNumber(day);
  return isOwnDay ? onOwnDay(recurrence) : { ...recurrence, days };
}

/**
 * What a copy on `day` keeps of the original's repeat. On a day outside several chosen ones it is a
 * single event, since repeating would double all of them. A last day that it has passed comes along.
 */
export function repeatOfCopy(original: Recurrence, day: Day): Recurrence | null {
  const weekdays = chosenDays(original, day);
  if (weekdays.length > 1 && !weekdays.includes(weekdayNumber(day))) return null;
  const recurrence = weekdays.length > 1 ? original : onOwnDay(original);
  if (recurrence.until === null) return recurrence;
  const lastDay = Math.max(toDay(recurrence.until), firstDayOf(day, recurrence));
  return { ...recurrence, until: toDayId(lastDay) };
}
