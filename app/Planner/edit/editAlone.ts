import {
  type Context,
  type EventDraft,
  type OccurrenceRef,
  type Plan,
  type PlannerEvent,
  type SeriesException,
  seriesIdOf,
} from '../plan';
import { eventsOfSeries, exceptionOn, exceptionsOf } from '../records/records';
import { differences, fieldDifferences } from '../repeat/exceptions';
import { shownOccurrence } from '../repeat/occurrences';
import { isSameRecurrence } from '../repeat/ruleDays';
import { isSameSpan, toSpan } from '../time/days';
import { checkedDraft } from '../validation';
import { changesRepeat, classifyEdit, isEmpty, type SeriesEdit } from './classify';
import { openException } from './editSeries';
import { onFirstDay } from './events';
import { ScopeRefusal } from './rewrite';
import { type Change, locate, type Located } from './series';
import { wholeRepeatOf } from './wholeSeries';

export const REPEAT_IS_SHARED =
  'The repeat belongs to the series, so it cannot change for one event alone.';

const NO_CHANGE: Change = { before: {}, after: {} };

export const changesAnything = (before: EventDraft, changes: Partial<EventDraft>): boolean => {
  const after = { ...before, ...changes };
  return (
    !isSameRecurrence(before.recurrence, after.recurrence) ||
    Object.keys(differences(before, after)).length > 0
  );
};

function editSingleEvent(
  plan: Plan,
  { event, occurrence }: Located,
  changes: Partial<EventDraft>,
  context: Context,
): Change {
  if (!changesAnything(occurrence, changes)) return NO_CHANGE;
  const draft = onFirstDay(checkedDraft({ ...occurrence, ...changes }));
  const { timeZone, ...rest } = event;
  // A time or a repeat that is given by hand is on the wall clock.
  const keepsZone = timeZone && !draft.recurrence && isSameSpan(toSpan(draft), occurrence);
  // An event that was left over from a series does not rejoin it by repeating.
  const leavesSeries = draft.recurrence && eventsOfSeries(plan, seriesIdOf(event)).length > 1;
  const edited: PlannerEvent = {
    ...rest,
    ...draft,
    ...(keepsZone && { timeZone, startAt: event.startAt, endAt: event.endAt }),
    ...(leavesSeries && { seriesId: context.newId() }),
    updatedAt: context.now,
  };
  return {
    before: { events: [event], exceptions: exceptionsOf(plan, event.id) },
    after: { events: [edited] },
  };
}

/** The exception with only what sets its occurrence apart from the series: none, if nothing does. */
function trimmed(
  plan: Plan,
  { event, ruleDay }: Located,
  full: SeriesException,
): SeriesException[] {
  const { timeZone, ...exception } = full;
  const usual = shownOccurrence(plan, event, ruleDay);
  const shown = shownOccurrence(plan, event, ruleDay, full);
  const override = fieldDifferences(usual, shown);
  if (isSameSpan(usual, shown)) {
    return Object.keys(override).length > 0 ? [{ ...exception, override }] : [];
  }
  const { startAt, endAt } = timeZone ? { ...shown, ...full.override } : shown;
  return [{ ...full, override: { ...override, startAt, endAt } }];
}

function editOneOfSeries(plan: Plan, located: Located, edit: SeriesEdit): Change {
  if (changesRepeat(edit)) throw new ScopeRefusal(REPEAT_IS_SHARED);
  if (isEmpty(edit)) return NO_CHANGE;
  const old = exceptionOn(plan, located.event.id, located.ruleDay);
  return {
    before: { exceptions: old ? [old] : [] },
    after: { exceptions: trimmed(plan, located, openException(plan, located, edit)) },
  };
}

/** The records that change when an occurrence is edited and no other is. */
export function editAlone(
  plan: Plan,
  ref: OccurrenceRef,
  changes: Partial<EventDraft>,
  context: Context,
): Change {
  const located = locate(plan, ref);
  const whole = wholeRepeatOf(plan, ref);
  return whole
    ? editOneOfSeries(plan, located, classifyEdit(plan, located, whole, changes))
    : editSingleEvent(plan, located, changes, context);
}
