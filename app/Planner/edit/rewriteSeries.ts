import type { Context, EventDetails, EventDraft, Occurrence, PlannerEvent } from '../plan';
import { CADENCES } from '../repeat/cadence';
import { deletionOf, differences, modificationsFor, slotOf } from '../repeat/exceptions';
import { occurrenceOn } from '../repeat/occurrences';
import { hasSlot, isSameRecurrence } from '../repeat/ruleDays';
import {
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
import { offshootOf } from './events';
import { whyRepeatCannotMove } from './scopes';
import type { Series } from './series';
import { type SeriesShift, seriesShift } from './seriesShift';

/** The series' first times. Only what the edit changed, its time of day or its length, spreads. */
function firstTimes(event: PlannerEvent, day: number, before: Times, after: Times): Times {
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
  editedSlot: number,
  shift: SeriesShift,
): EventDraft {
  const details = { ...event, ...differences(before, after) };
  if (!after.recurrence) {
    return { ...details, ...firstTimes(event, editedSlot, before, after), recurrence: null };
  }
  const { freq, endType, until } = after.recurrence;
  // Under a new repeat, the first day is the earliest that is in step with the edited occurrence.
  const earliest = Math.min(shift.slot(toDay(event.startAt)), editedSlot);
  const firstDay = CADENCES[freq].onOrAfter(editedSlot, earliest);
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
 * series, then a single event for each edited occurrence that the new repeat has no slot for.
 */
export function rewriteSeries(
  series: Series,
  before: Occurrence,
  after: EventDraft,
  context: Context,
): Series[] {
  const oldSlot = slotOf(before);
  const movedDays = toDay(after.startAt) - toDay(before.startAt);
  const freq = after.recurrence?.freq ?? null;
  const keepsFreq = freq === series.event.recurrence?.freq;
  const canMove = freq !== null && !whyRepeatCannotMove(freq, oldSlot, oldSlot + movedDays);
  const keepsPattern = keepsFreq && canMove;
  const editedSlot = keepsPattern ? oldSlot + movedDays : toDay(after.startAt);
  const shift = seriesShift(
    keepsPattern ? freq : null,
    oldSlot,
    oldSlot + (canMove ? movedDays : 0),
  );

  const draft = checkedDraft(rewrittenEvent(series.event, before, after, editedSlot, shift));
  const event = { ...series.event, ...(freq ? draft : after), updatedAt: context.now };
  const rewritten: Series = { event, exceptions: [] };
  const parts = [rewritten];
  const isFree = (slot: number): boolean => slot !== editedSlot && hasSlot(event, slot);
  const detach = (details: EventDetails): void => {
    const single = offshootOf(event, { ...details, recurrence: null }, context);
    parts.push({ event: single, exceptions: [] });
  };

  for (const exception of series.exceptions) {
    if (slotOf(exception) === oldSlot) continue;
    const slot = shift.slot(slotOf(exception));
    if (exception.kind === 'deleted') {
      if (isFree(slot)) rewritten.exceptions.push(deletionOf(event, slot));
      continue;
    }
    const own = { ...exception.override };
    if (own.startAt ?? own.endAt) {
      const span = occurrenceOn(series.event, slotOf(exception), own);
      Object.assign(own, toTimes(shiftSpan(span, (slot - slotOf(exception)) * MINUTES_PER_DAY)));
    }
    const details = occurrenceOn({ ...event, ...draft }, slot, own);
    if (isFree(slot)) rewritten.exceptions.push(...modificationsFor(event, slot, details));
    else detach(details);
  }

  const edited = modificationsFor(event, editedSlot, after);
  const onlyCutShort =
    keepsFreq &&
    !isSameRecurrence(before.recurrence, after.recurrence) &&
    edited.length === 0 &&
    before.startAt === after.startAt;
  if (hasSlot(event, editedSlot)) rewritten.exceptions.push(...edited);
  else if (!onlyCutShort) detach(after);
  return parts;
}
