import type { Context, EventDraft, Occurrence, OccurrenceRef, Plan, Scope } from '../plan';
import { inZone } from '../records/records';
import { changesRepeat, classifyEdit, type SeriesEdit } from './classify';
import { REPEAT_IS_SHARED } from './editAlone';
import { editSeries } from './editSeries';
import { type Outcome, outcomeOf, type Tally, tallyFrom } from './outcome';
import { ScopeRefusal } from './rewrite';
import { locate, withExceptions } from './series';
import { membersOf, wholeRepeatOf } from './wholeSeries';

const SERIES_SCOPES = ['following', 'all'] as const;

type SeriesScope = (typeof SERIES_SCOPES)[number];

export interface EditOffer {
  occurrence: Occurrence;
  /** Null for an event that does not repeat. */
  edit: SeriesEdit | null;
  scopes: Scope[];
  outcomes: Partial<Record<SeriesScope, Outcome>>;
  /** Why some scopes are left out, in the user's words. */
  reason: string | null;
}

/** The scopes in which an edit can be made, found by making it in each, and what it does there. */
export function scopesFor(
  given: Plan,
  ref: OccurrenceRef,
  changes: Partial<EventDraft>,
  context: Context,
): EditOffer {
  const plan = inZone(given, context.timeZone);
  const located = locate(plan, ref);
  const { occurrence } = located;
  const whole = wholeRepeatOf(plan, ref);
  const edit = whole && classifyEdit(plan, located, whole, changes);
  if (!edit) return { occurrence, edit, scopes: ['this'], outcomes: {}, reason: null };
  const offer: EditOffer = changesRepeat(edit)
    ? { occurrence, edit, scopes: [], outcomes: {}, reason: REPEAT_IS_SHARED }
    : { occurrence, edit, scopes: ['this'], outcomes: {}, reason: null };

  for (const scope of SERIES_SCOPES) {
    try {
      const edited = editSeries(plan, located, edit, scope, context);
      const from = scope === 'all' ? -Infinity : occurrence.startMinute;
      offer.outcomes[scope] = outcomeOf(plan, located, edit, edited, from);
      offer.scopes.push(scope);
    } catch (error) {
      if (!(error instanceof ScopeRefusal)) throw error;
      offer.reason = error.message;
    }
  }
  return offer;
}

export interface DeleteOffer {
  occurrence: Occurrence;
  /** What the wider scopes take. Null for an event that stands alone. */
  tallies: Record<SeriesScope, Tally> | null;
}

export function deleteScopesFor(plan: Plan, ref: OccurrenceRef): DeleteOffer {
  const { event, occurrence } = locate(plan, ref);
  const parts = membersOf(plan, event).map((member) => withExceptions(plan, member));
  if (!event.recurrence && parts.length === 1) return { occurrence, tallies: null };
  const following = tallyFrom(plan, parts, occurrence.startMinute);
  return { occurrence, tallies: { following, all: tallyFrom(plan, parts) } };
}
