import {
  type Context,
  type EventDraft,
  inZone,
  type OccurrenceRef,
  type Plan,
  type PlannerEvent,
  type Scope,
  seriesIdOf,
} from '../plan';
import { eventsOfSeries, exceptionOn, replaceRecords } from '../records/records';
import { differences } from '../repeat/exceptions';
import { shownOccurrence } from '../repeat/occurrences';
import { isSameRecurrence } from '../repeat/ruleDays';
import { isSameSpan, toSpan } from '../time/days';
import { checkedDraft } from '../validation';
import { changesRepeat, classifyEdit, type SeriesEdit } from './classify';
import { changesTime, editSeries, openException } from './editSeries';
import { onFirstDay } from './events';
import { ScopeRefusal } from './rewrite';
import { locate, type Located, replaceParts, withExceptions } from './series';
import { wholeRepeatOf } from './wholeSeries';

export { deleteOccurrence } from './deletes';

export const EVERY_SCOPE: readonly Scope[] = ['this', 'following', 'all'];

export const REPEAT_IS_SHARED =
  'The repeat belongs to the series, so it cannot change for one event alone.';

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
): Plan {
  if (!changesAnything(occurrence, changes)) return plan;
  const draft = onFirstDay(checkedDraft({ ...occurrence, ...changes }));
  const { timeZone, ...rest } = event;
  const edited: PlannerEvent = { ...rest, ...draft, updatedAt: context.now };
  // A time or a repeat that is given by hand is on the wall clock.
  if (timeZone && !draft.recurrence && isSameSpan(toSpan(draft), occurrence)) {
    Object.assign(edited, { timeZone, startAt: event.startAt, endAt: event.endAt });
  }
  // An event that was left over from a series does not rejoin it by repeating.
  if (draft.recurrence && eventsOfSeries(plan, seriesIdOf(event)).length > 1) {
    edited.seriesId = context.newId();
  }
  return replaceParts(plan, [withExceptions(plan, event)], [{ event: edited, exceptions: [] }]);
}

function editThisEvent(plan: Plan, located: Located, edit: SeriesEdit): Plan {
  if (changesRepeat(edit)) throw new ScopeRefusal(REPEAT_IS_SHARED);
  const { event, ruleDay } = located;
  const { timeZone, ...exception } = openException(plan, located, edit);
  const usual = shownOccurrence(plan, event, ruleDay);
  const override = differences(
    usual,
    shownOccurrence(plan, event, ruleDay, { ...exception, timeZone }),
  );
  const zoned = timeZone &&
    override.startAt && {
      timeZone,
      override: {
        ...override,
        startAt: exception.override?.startAt,
        endAt: exception.override?.endAt,
      },
    };
  const old = exceptionOn(plan, event.id, ruleDay);
  return replaceRecords(
    plan,
    { exceptions: old ? [old] : [] },
    { exceptions: Object.keys(override).length > 0 ? [{ ...exception, override, ...zoned }] : [] },
  );
}

const isEmpty = (edit: SeriesEdit): boolean =>
  !edit.changesDay &&
  !changesTime(edit) &&
  !changesRepeat(edit) &&
  Object.keys(edit.fields).length === 0;

/**
 * `changes` holds the occurrence's new values, on the device's clock. A count in it is the whole
 * series' count. Throws for a scope that `scopesFor` leaves out.
 */
export function editOccurrence(
  given: Plan,
  ref: OccurrenceRef,
  changes: Partial<EventDraft>,
  scope: Scope,
  context: Context,
): Plan {
  if (!EVERY_SCOPE.includes(scope)) throw new Error(`"${scope}" is not a scope.`);
  const plan = inZone(given, context.timeZone);
  const located = locate(plan, ref);
  const whole = wholeRepeatOf(plan, ref);
  if (!whole) return editSingleEvent(plan, located, changes, context);

  const edit = classifyEdit(plan, located, whole, changes);
  if (isEmpty(edit)) return plan;
  if (scope === 'this') return editThisEvent(plan, located, edit);
  const { before, after } = editSeries(plan, located, edit, scope, context);
  return replaceParts(plan, before, after);
}
