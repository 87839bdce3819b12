import { categoryOf, isSameColor } from '../categories';
import type { Category, EventDraft, Frequency, Recurrence } from '../plan';
import {
  type Day,
  dayOf,
  durationOf,
  isAllDay,
  type Minute,
  type Span,
  toDay,
  toSpan,
  toTimes,
} from '../time/days';
import { repeatOfCopy, withEnding, withFrequency } from './draftRepeat';
import { allDayOn, timeInNight, withDay, withLength, withStart, withStartTime } from './draftTimes';
import type { Habit } from './habits';
import { suggestedSlot } from './newSlot';
import { titleKey } from './titleSearch';

/** A draft, with what the user chose told apart from what the editor filled in. */
export interface DraftState {
  draft: EventDraft;
  /** What the title chips match. A tap on one leaves it alone, so that the chips keep their places. */
  typedTitle: string;
  /** The chip that was taken, and the unseen fields as they were before it. */
  taken: { habit: Habit; before: Pick<EventDraft, 'location' | 'reminder'> } | null;
  hasOwnLength: boolean;
  hasOwnStart: boolean;
  hasOwnColor: boolean;
  isLastDaySuggested: boolean;
  /** While "All day" is on, the times to go back to. */
  shelved: Span | null;
  /** The repeat that a copy was made with, until the user chooses another. */
  copiedRepeat: Recurrence | null;
  /** For an event that was opened from its morning, when its night began. */
  nightStart: Minute | null;
}

export type DraftChange = (state: DraftState) => DraftState;

interface Opening {
  categories: Category[];
  nowMinute: Minute;
  isSwept?: boolean;
  isCopy?: boolean;
  isFromMorning?: boolean;
}

const differsFromCategory = (color: string, id: string | null, categories: Category[]): boolean =>
  !isSameColor(color, categoryOf(categories, id).color);

export function openDraft(draft: EventDraft, opening: Opening): DraftState {
  const { categories, nowMinute, isSwept = false, isCopy, isFromMorning } = opening;
  const span = toSpan(draft);
  return withSpan(span)({
    draft,
    typedTitle: draft.title,
    taken: null,
    hasOwnLength: isSwept,
    hasOwnStart: isSwept,
    hasOwnColor: differsFromCategory(draft.color, draft.categoryId, categories),
    isLastDaySuggested: false,
    shelved: isAllDay(span) ? suggestedSlot(dayOf(span.startMinute), nowMinute) : null,
    copiedRepeat: isCopy ? draft.recurrence : null,
    nightStart: isFromMorning ? span.startMinute : null,
  });
}

/** For the fields that no other depends on. */
export const withFields =
  (fields: Partial<EventDraft>): DraftChange =>
  (state) => ({ ...state, draft: { ...state.draft, ...fields } });

/** A title that is typed in place of a chip's gives back the place and reminder that came with it. */
export const typeTitle =
  (title: string): DraftChange =>
  (state) => {
    const { taken, draft } = state;
    const typed = { ...withFields({ title })(state), typedTitle: title };
    if (!taken || titleKey(title)[0] === titleKey(taken.habit.title)[0]) return typed;
    return withFields(withoutHabit(draft, taken))({ ...typed, taken: null });
  };

function withoutHabit(
  { location, reminder }: EventDraft,
  taken: DraftState['taken'],
): Pick<EventDraft, 'location' | 'reminder'> {
  if (!taken) return { location, reminder };
  return {
    location: location === taken.habit.location ? taken.before.location : location,
    reminder: reminder === taken.habit.reminder ? taken.before.reminder : reminder,
  };
}

/** Takes an earlier event's title with what went with it. A typed place and a set length stay. */
export const takeHabit =
  (habit: Habit, categories: Category[]): DraftChange =>
  (state) => {
    const { title, categoryId, color, reminder } = habit;
    const before = withoutHabit(state.draft, state.taken);
    const location = before.location || habit.location;
    const filled = withFields({ title, categoryId, color, reminder, location })({
      ...state,
      taken: { habit, before },
      hasOwnColor: differsFromCategory(color, categoryId, categories),
    });
    if (state.hasOwnLength) return filled;
    const timed = setAllDay(false)(filled);
    return isAllDay(toSpan(habit))
      ? setAllDay(true)(timed)
      : withSpan(withLength(toSpan(timed.draft), durationOf(toSpan(habit))))(timed);
  };

const withSpan =
  (span: Span): DraftChange =>
  (state) =>
    withFields({
      ...toTimes(span),
      ...(state.copiedRepeat && {
        recurrence: repeatOfCopy(state.copiedRepeat, dayOf(span.startMinute)),
      }),
    })(state);

export const pickDay =
  (day: Day): DraftChange =>
  (state) =>
    day === toDay(state.draft.startAt)
      ? state
      : withSpan(withDay(toSpan(state.draft), day))({ ...state, nightStart: null });

export const pickStart =
  (time: number): DraftChange =>
  (state) => {
    const [span, { nightStart }] = [toSpan(state.draft), state];
    const moved =
      nightStart === null
        ? withStartTime(span, time)
        : withStart(span, timeInNight(nightStart, time));
    return withSpan(moved)({ ...state, hasOwnStart: true });
  };

/** Any change of the end alone. */
export const pickEnd =
  (change: (span: Span) => Span): DraftChange =>
  (state) =>
    withSpan(change(toSpan(state.draft)))({ ...state, hasOwnLength: true });

const setAllDay =
  (isOn: boolean): DraftChange =>
  (state) => {
    const { shelved, draft } = state;
    const day = toDay(draft.startAt);
    if (isOn === (shelved !== null)) return state;
    return shelved
      ? withSpan(withDay(shelved, day))({ ...state, shelved: null })
      : withSpan(allDayOn(day))({ ...state, shelved: toSpan(draft) });
  };

export const switchAllDay =
  (isOn: boolean): DraftChange =>
  (state) =>
    setAllDay(isOn)({ ...state, hasOwnLength: true });

/** The draft takes the category's colour, unless it has one of its own. */
export const chooseCategory =
  (categoryId: string | null, categories: Category[]): DraftChange =>
  (state) => {
    const { color } = state.hasOwnColor ? state.draft : categoryOf(categories, categoryId);
    return withFields({ categoryId, color })(state);
  };

export const chooseColor =
  (color: string, categories: Category[]): DraftChange =>
  (state) => ({
    ...withFields({ color })(state),
    hasOwnColor: differsFromCategory(color, state.draft.categoryId, categories),
  });

export const setRepeat =
  (recurrence: Recurrence | null, { isLastDaySuggested = false } = {}): DraftChange =>
  (state) =>
    withFields({ recurrence })({ ...state, copiedRepeat: null, isLastDaySuggested });

/** A last day that was only suggested is suggested afresh for the new repeat. */
export const chooseFrequency =
  (freq: Frequency | null): DraftChange =>
  (state) => {
    const { draft, isLastDaySuggested } = state;
    if (!freq) return setRepeat(null)(state);
    if (freq === draft.recurrence?.freq) return state;
    const recurrence = withFrequency(draft.recurrence, freq);
    return setRepeat(
      isLastDaySuggested ? withEnding(recurrence, 'until', toDay(draft.startAt)) : recurrence,
      { isLastDaySuggested },
    )(state);
  };
