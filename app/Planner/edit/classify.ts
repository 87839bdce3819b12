import type { EventDetails, EventDraft, Plan, Recurrence } from '../plan';
import {
  cadenceOf,
  chosenDays,
  type Pattern,
  takesChosenDays,
  weekdayAfter,
  weekdayNumber,
} from '../repeat/cadence';
import { fieldDifferences, spanOnClock } from '../repeat/exceptions';
import {
  type Ending,
  firstDayOf,
  isSameEnding,
  isSamePattern,
  shiftRecurrence,
} from '../repeat/ruleDays';
import {
  type Day,
  dayOf,
  durationOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  shiftSpan,
  type Span,
  toSpan,
} from '../time/days';
import { checkedDraft, checkedRecurrence } from '../validation';
import type { Located } from './series';
import type { WholeRepeat } from './wholeSeries';

/** The open occurrence's rule day `from` becomes `to`, and the series is to follow. */
export interface DayShift {
  kind: 'shift';
  pattern: Pattern;
  from: Day;
  to: Day;
  /** The day on which the user sees `to`. */
  shownTo: Day;
}

export interface NewRepeat {
  kind: 'repeat';
  pattern: Pattern;
  /** A day that the new pattern is in step with. */
  anchor: Day;
  /** Where the open occurrence is to be, and by how many days it was moved to get there. */
  day: Day;
  movedDays: number;
}

/** What an edit of one occurrence asks of its series. Days are on the series' own clock. */
export interface SeriesEdit {
  fields: Partial<EventDetails>;
  /** Where the open occurrence is to be, on the device's clock. */
  span: Span;
  changesDay: boolean;
  /** The time of day and the length spread separately, each only if it was changed. */
  changesStart: boolean;
  changesLength: boolean;
  /** Days that every rule day moves unseen, when a new time crosses midnight in the series' zone. */
  slide: number;
  days: DayShift | NewRepeat | { kind: 'stop' } | null;
  /** The whole series' ending, if it is new or has a new pattern to end. */
  ending: Ending | null;
}

export const changesTime = (edit: SeriesEdit): boolean => edit.changesStart || edit.changesLength;

/** Whether the user said where the open occurrence is to be. */
export const isPlaced = (edit: SeriesEdit): boolean => edit.changesDay || changesTime(edit);

/** Whether it changes more than which days the series has. */
export const changesLook = (edit: SeriesEdit): boolean =>
  changesTime(edit) || Object.keys(edit.fields).length > 0;

export const changesRepeat = ({ days, ending }: SeriesEdit): boolean =>
  ending !== null || days?.kind === 'stop';

/** An ending belongs to the whole series, so a change to that alone splits nothing. */
export const splitsSeries = (edit: SeriesEdit): boolean =>
  edit.days !== null || changesLook(edit) || (edit.changesDay && edit.ending !== null);

export const isEmpty = (edit: SeriesEdit): boolean =>
  !edit.changesDay && !changesLook(edit) && !changesRepeat(edit);

/**
 * Where the series' day goes when an occurrence is put on `day`. One that was moved away earlier
 * takes its series only as far as the nearest day that is in step with it.
 */
function shiftTarget(pattern: Pattern, usualDay: Day, shownDay: Day, day: Day): Day {
  if (day === shownDay) return usualDay;
  if (shownDay === usualDay) return day;
  const inStep = cadenceOf({ freq: pattern.freq === 'weekdays' ? 'weekly' : pattern.freq }, day);
  if (day > usualDay) return inStep.onOrAfter(usualDay);
  let target = day;
  for (let next = day; next <= usualDay; next = inStep.onOrAfter(next + 1)) target = next;
  return target;
}

/** A form may send the chosen days as they were, or with the moved weekday already replaced. */
function keepsPattern(was: Pattern, is: Pattern, from: Day, to: Day): boolean {
  if (isSamePattern(was, is, from)) return true;
  const replaced = chosenDays(was, from).map((weekday) =>
    weekday === weekdayNumber(from) ? weekdayAfter(weekday, to - from) : weekday,
  );
  return isSamePattern({ ...was, days: replaced }, is, to);
}

const patternOf = ({ freq, days }: Recurrence): Pattern =>
  takesChosenDays(freq) && days?.length ? { freq, days } : { freq };

export function classifyEdit(
  plan: Plan,
  { event, occurrence, ruleDay }: Located,
  { recurrence: was, usualDay }: WholeRepeat,
  changes: Partial<EventDraft>,
): SeriesEdit {
  // The repeat is checked apart, against its series.
  const details = checkedDraft({ ...occurrence, ...changes, recurrence: null });
  // An occurrence carries its own part's ending, which is no change when it is handed back.
  const isUntouched = changes.recurrence === occurrence.recurrence;
  const { recurrence: is = was } = isUntouched ? {} : changes;
  const span = toSpan(details);
  const [shownDay, day] = [dayOf(occurrence.startMinute), dayOf(span.startMinute)];
  const changesStart = minuteOfDay(span.startMinute) !== minuteOfDay(occurrence.startMinute);
  const ownSpan = spanOnClock(plan, span, undefined, event.timeZone);
  const zoneDays = changesStart ? dayOf(ownSpan.startMinute) - day : ruleDay - usualDay;
  const edit = {
    fields: fieldDifferences(occurrence, details),
    span,
    changesDay: day !== shownDay,
    changesStart,
    changesLength: durationOf(span) !== durationOf(occurrence),
    slide: zoneDays - (ruleDay - usualDay),
  };
  if (!is) return { ...edit, days: { kind: 'stop' }, ending: null };

  const wanted = shiftRecurrence(checkedRecurrence(is), zoneDays);
  const ending = { endType: wanted.endType, until: wanted.until, count: wanted.count };
  const target = shiftTarget(was, usualDay, shownDay, day);

  if (keepsPattern(was, is, usualDay, target)) {
    const to = ruleDay + target - usualDay;
    const pattern = event.recurrence ?? was;
    return {
      ...edit,
      days:
        to === ruleDay && edit.slide === 0
          ? null
          : { kind: 'shift', pattern, from: ruleDay, to, shownTo: target },
      ending: isSameEnding(was, is) ? null : ending,
    };
  }

  const waitDays = edit.changesDay ? firstDayOf(day, is) - day : 0;
  const newDay = day + waitDays + zoneDays;
  const usualRuleDay = usualDay + zoneDays;
  // New days for a fortnightly series stay in its weeks.
  const usualAnchor =
    was.freq === 'biweekly' && wanted.freq === 'biweekly' && wanted.days?.length
      ? usualRuleDay - weekdayNumber(usualRuleDay) + 1
      : usualRuleDay;
  return {
    ...edit,
    span: shiftSpan(span, waitDays * MINUTES_PER_DAY),
    days: {
      kind: 'repeat',
      pattern: patternOf(wanted),
      anchor: edit.changesDay ? newDay : usualAnchor,
      day: newDay,
      movedDays: day + waitDays - shownDay,
    },
    ending,
  };
}
