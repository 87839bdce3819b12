import {
  changesLook,
  changesRepeat,
  changesTime,
  type DayShift,
  type SeriesEdit,
} from '../edit/classify';
import type { Outcome, OwnValue, Tally } from '../edit/outcome';
import type { DeleteOffer, EditOffer } from '../edit/scopes';
import type { Scope } from '../plan';
import { chosenDays, DAYS_PER_WEEK, takesChosenDays } from '../repeat/cadence';
import { type Day, dayOf } from '../time/days';
import {
  type ClockFormat,
  formatCount,
  formatRange,
  formatShortDate,
  formatWeekday,
} from './format';
import { describePattern } from './repeatText';

export interface ScopeQuestion {
  title: string;
  message: string | null;
  options: { label: string; detail?: string; value: Scope }[];
}

const SCOPE_LABELS: Record<Scope, string> = {
  this: 'This event',
  following: 'This and following',
  all: 'All',
};

const OWN_VALUE_NAMES: Record<OwnValue, string> = {
  time: 'time',
  title: 'title',
  categoryId: 'category',
  color: 'colour',
  location: 'location',
  notes: 'notes',
  reminder: 'reminder',
};

const SHORTEST_MONTH_DAYS = 28;

/** One phrase stands bare, and several are sentences. */
const joined = (phrases: string[]): string =>
  phrases.length === 1 ? phrases.join() : phrases.map((phrase) => `${phrase}.`).join(' ');

function describeTally(
  { count, lastDay }: Tally,
  scope: Scope,
  from: Day,
  today: Day,
  endless = 'Every event',
): string {
  if (count === Infinity) {
    return scope === 'all' ? endless : `${endless} from ${formatShortDate(from, today)}`;
  }
  if (count === 0) return 'The series ends before this event';
  const events = formatCount(count, 'event');
  if (count === 1) return `${events}, on ${formatShortDate(lastDay, today)}`;
  return scope === 'all' ? events : `${events}, to ${formatShortDate(lastDay, today)}`;
}

/** Moving one of several chosen days leaves the events on the others as they are. */
function describeEndless(edit: SeriesEdit): string | undefined {
  const { days } = edit;
  if (days?.kind !== 'shift' || changesLook(edit) || !takesChosenDays(days.pattern.freq)) {
    return undefined;
  }
  const weekday = formatWeekday(days.shownTo - days.to + days.from);
  return chosenDays(days.pattern, days.from).length > 1 ? `Every ${weekday}’s event` : undefined;
}

function describeShift({ pattern, from, to, shownTo: seen }: DayShift): string[] {
  const days = to - from;
  if (days === 0) return [];
  const distance = `${formatCount(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`;
  if (pattern.freq === 'daily') return [`Each moves ${distance}`];
  if (takesChosenDays(pattern.freq)) {
    if (days % DAYS_PER_WEEK === 0) return [`Each moves ${distance}`];
    const weekdays = `${formatWeekday(seen - days)}s become ${formatWeekday(seen)}s`;
    return [Math.abs(days) < DAYS_PER_WEEK ? weekdays : `${weekdays}, ${distance}`];
  }
  const dates = `Now ${describePattern(pattern, seen).replace('Every', 'every')}`;
  return [Math.abs(days) < SHORTEST_MONTH_DAYS ? dates : `${dates}, about ${distance}`];
}

function describeRemoved({ removed, removedLater }: Outcome): string[] {
  const counted = removed === 1 ? '1 is removed' : `${removed} are removed`;
  if (!removedLater) return removed > 0 ? [counted] : [];
  if (removedLater === 'all') {
    return [removed > 0 ? `${counted}, and all later ones` : 'All later ones are removed'];
  }
  return [
    removed > 0
      ? `${counted}, and later ones on other days`
      : 'Later ones on other days are removed',
  ];
}

function describeOutcome(
  outcome: Outcome,
  edit: SeriesEdit,
  scope: Scope,
  from: Day,
  today: Day,
  format: ClockFormat,
): string {
  const { events, keepOwn, otherTimes, leftSingle } = outcome;
  const ranges = otherTimes.map((span) => formatRange(span, format));
  return joined([
    edit.days?.kind === 'stop'
      ? 'This event stays'
      : describeTally(events, scope, from, today, describeEndless(edit)),
    ...(edit.days?.kind === 'shift' ? describeShift(edit.days) : []),
    ...(ranges.length > 0 ? [`Others become ${ranges.join(' or ')}`] : []),
    ...[...keepOwn].map(
      ([value, count]) =>
        `${count} ${count === 1 ? 'keeps its' : 'keep their'} own ${OWN_VALUE_NAMES[value]}`,
    ),
    ...describeRemoved(outcome),
    ...(leftSingle === 1 ? ['1 is left as a single event'] : []),
    ...(leftSingle > 1 ? [`${leftSingle} are left as single events`] : []),
  ]);
}

function describeEdit(title: string, edit: SeriesEdit, today: Day, format: ClockFormat): string {
  if (edit.days?.kind === 'stop') return `Stop repeating “${title}”`;
  if (changesRepeat(edit)) return `Change how “${title}” repeats`;
  const range = formatRange(edit.span, format);
  const date = formatShortDate(dayOf(edit.span.startMinute), today);
  if (edit.changesDay)
    return `Move “${title}” to ${changesTime(edit) ? `${date}, ${range}` : date}`;
  if (edit.changesStart && !edit.changesLength) return `Move “${title}” to ${range}`;
  return changesTime(edit) ? `Change “${title}” to ${range}` : `Change “${title}”`;
}

/** Each answer says what it will do. Null for an event that does not repeat. */
export function editQuestion(
  { occurrence, edit, scopes, outcomes, reason }: EditOffer,
  today: Day,
  format: ClockFormat,
): ScopeQuestion | null {
  if (!edit) return null;
  const day = dayOf(occurrence.startMinute);
  const options = scopes.map((scope) => {
    const outcome = scope === 'this' ? undefined : outcomes[scope];
    const detail = outcome
      ? describeOutcome(outcome, edit, scope, day, today, format)
      : formatShortDate(day, today);
    return { label: SCOPE_LABELS[scope], detail, value: scope };
  });
  return { title: describeEdit(occurrence.title, edit, today, format), message: reason, options };
}

export function deleteQuestion({ occurrence, tallies }: DeleteOffer, today: Day): ScopeQuestion {
  const title = `Delete “${occurrence.title}”?`;
  if (!tallies)
    return { title, message: null, options: [{ label: 'Delete event', value: 'this' }] };
  const day = dayOf(occurrence.startMinute);
  const options = (['following', 'all'] as const).map((scope) => ({
    label: SCOPE_LABELS[scope],
    detail: describeTally(tallies[scope], scope, day, today),
    value: scope,
  }));
  const single = {
    label: SCOPE_LABELS.this,
    detail: formatShortDate(day, today),
    value: 'this' as const,
  };
  return { title, message: null, options: [single, ...options] };
}
