import type { Context, EventDetails, EventDraft, Occurrence, PlannerEvent } from '../plan';
import { cadenceOf } from '../repeat/cadence';
import { deletionOf, differences, modificationsFor, ruleDayOf } from '../repeat/exceptions';
import { occurrenceOn } from '../repeat/occurrences';
import { hasRuleDay, isSameRecurrence } from '../repeat/ruleDays';
import {
  type Day,
  durationOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  shiftSpan,
  type Times,
  toDay,
  toDayId,
  toSpan,
  toTimes,
} from '../time/days';
import { checkedDraft } from '../validation';
import { splitOffEvent } from './events';
import { whyRepeatCannotMove } from './scopes';
import type { Series } from './series';
import { type SeriesShift, seriesShift } from './seriesShift';

/** The series' first times. Only what the edit changed, its time of day or its length, spreads. */
function firstTimes(event: PlannerEvent, day: Day, before: Times, after: Times): Times {
  const [own, was, is] = [toSpan(event), toSpan(before), toSpan(after)];
  const keptStart = minuteOfDay(was.startMinute) === minuteOfDay(is.startMinute);
  const startMinute = day * MINUTES_PER_DAY + minuteOfDay((keptStart ? own : is).startMinute);
  const duration = durationOf(durationOf(was) === durationOf(is) ? own : is);
  return toTimes({ startMinute, endMinute: startMinute + duration });
}

function rewrittenEvent(
  event: PlannerEvent,
  before: Occurrence,
  after: EventDraft,
  editedRuleDay: Day,
  shift: SeriesShift,
): EventDraft {
  const details = { ...event, ...differences(before, after) };
  if (!after.recurrence) {
    return { ...details, ...firstTimes(event, editedRuleDay, before, after), recurrence: null };
  }
  const { endType, until } = after.recurrence;
  // Under a new repeat, the first day is the earliest that is in step with the edited occurrence.
  const earliest = Math.min(shift.ruleDay(toDay(event.startAt)), editedRuleDay);
  const firstDay = cadenceOf(after.recurrence, editedRuleDay).onOrAfter(earliest);
  const untilShifts = endType === 'until' && until !== null && until === event.recurrence?.until;
  return {
    ...details,
    ...firstTimes(event, firstDay, before, after),
    recurrence: {
      ...after.recurrence,
      until: untilShifts ? toDayId(shift.until(toDay(until))) : until,
    },
  };
}

/**
 * Applies the edit of one occurrence, from `before` to `after`, to its whole series. Returns the
 * series, then a single event for each edited occurrence that the new repeat has no rule day for.
 */
export function rewriteSeries(
  series: Series,
  before: Occurrence,
  after: EventDraft,
  context: Context,
): Series[] {
  const oldRuleDay = ruleDayOf(before);
  const movedDays = toDay(after.startAt) - toDay(before.startAt);
  const freq = after.recurrence?.freq ?? null;
  const keepsFreq = freq === series.event.recurrence?.freq;
  const canMove = freq !== null && !whyRepeatCannotMove(freq, oldRuleDay, oldRuleDay + movedDays);
  const keepsPattern = keepsFreq && canMove;
  const editedRuleDay = keepsPattern ? oldRuleDay + movedDays : toDay(after.startAt);
  const shift = seriesShift(
    keepsPattern ? freq : null,
    oldRuleDay,
    oldRuleDay + (canMove ? movedDays : 0),
  );

  const draft = checkedDraft(rewrittenEvent(series.event, before, after, editedRuleDay, shift));
  const event = { ...series.event, ...(freq ? draft : after), updatedAt: context.now };
  const rewritten: Series = { event, exceptions: [] };
  const parts = [rewritten];
  const isFree = (ruleDay: Day): boolean => ruleDay !== editedRuleDay && hasRuleDay(event, ruleDay);
  const detach = (details: EventDetails): void => {
    const single = splitOffEvent(event, { ...details, recurrence: null }, context);
    parts.push({ event: single, exceptions: [] });
  };

  for (const exception of series.exceptions) {
    if (ruleDayOf(exception) === oldRuleDay) continue;
    const ruleDay = shift.ruleDay(ruleDayOf(exception));
    if (exception.kind === 'deleted') {
      if (isFree(ruleDay)) rewritten.exceptions.push(deletionOf(event, ruleDay));
      continue;
    }
    const own = { ...exception.override };
    if (own.startAt ?? own.endAt) {
      const span = occurrenceOn(series.event, ruleDayOf(exception), own);
      Object.assign(
        own,
        toTimes(shiftSpan(span, (ruleDay - ruleDayOf(exception)) * MINUTES_PER_DAY)),
      );
    }
    const details = occurrenceOn({ ...event, ...draft }, ruleDay, own);
    if (isFree(ruleDay)) rewritten.exceptions.push(...modificationsFor(event, ruleDay, details));
    else detach(details);
  }

  const edited = modificationsFor(event, editedRuleDay, after);
  const onlyCutShort =
    keepsFreq &&
    !isSameRecurrence(before.recurrence, after.recurrence) &&
    edited.length === 0 &&
    before.startAt === after.startAt;
  if (hasRuleDay(event, editedRuleDay)) rewritten.exceptions.push(...edited);
  else if (!onlyCutShort) detach(after);
  return parts;
}
