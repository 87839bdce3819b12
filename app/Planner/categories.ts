import {
  type Category,
  type EventDetails,
  LIMITS,
  type Plan,
  type PlannerEvent,
  seriesIdOf,
} from './plan';
import { eventById } from './records/records';
import { fieldDifferences } from './repeat/exceptions';

export const EVENT_COLORS = {
  Indigo: '#7C93FF',
  Green: '#3DD68C',
  Orange: '#F5A15F',
  Pink: '#F27CAB',
  Blue: '#4CC3F0',
  Violet: '#B794F6',
  Yellow: '#F2CF5B',
  Grey: '#A9B0B3',
} as const;

/** Stands in for the category of an event that has none. */
export const UNCATEGORISED = { id: null, name: 'Uncategorised', color: EVENT_COLORS.Grey } as const;

export const STARTING_CATEGORIES: Category[] = [
  { id: 'work', name: 'Work', color: EVENT_COLORS.Indigo, sortOrder: 0 },
  { id: 'health', name: 'Health', color: EVENT_COLORS.Green, sortOrder: 1 },
  { id: 'personal', name: 'Personal', color: EVENT_COLORS.Orange, sortOrder: 2 },
  { id: 'social', name: 'Social', color: EVENT_COLORS.Pink, sortOrder: 3 },
  { id: 'study', name: 'Study', color: EVENT_COLORS.Blue, sortOrder: 4 },
];

export const categoryOf = (
  categories: Category[],
  id: string | null,
): Category | typeof UNCATEGORISED =>
  categories.find((category) => category.id === id) ?? UNCATEGORISED;

export const isSameColor = (a: string, b: string): boolean => a.toUpperCase() === b.toUpperCase();

export const isSameCategoryName = (a: string, b: string): boolean =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

export type CategoryDraft = Pick<Category, 'id' | 'name' | 'color'>;

export function categoryNameProblem(
  categories: Category[],
  { id, name }: Pick<CategoryDraft, 'id' | 'name'>,
): string | undefined {
  if (name.trim() === '') return 'Give the category a name.';
  if ([...name.trim()].length > LIMITS.categoryNameLength) {
    return `Keep the name to ${LIMITS.categoryNameLength} characters or fewer.`;
  }
  const isTaken = [...categories, UNCATEGORISED].some(
    (other) => other.id !== id && isSameCategoryName(other.name, name),
  );
  return isTaken ? 'A category already has this name.' : undefined;
}

/** Moves what is in `from` to `to`. What wore the old colour takes the new; its own colour stays. */
function recategorise(
  plan: Plan,
  from: Category,
  to: Pick<EventDetails, 'categoryId' | 'color'>,
): Plan {
  const moved = <Details extends EventDetails>(details: Details): Details => {
    if (details.categoryId !== from.id) return details;
    const color = isSameColor(details.color, from.color) ? to.color : details.color;
    return { ...details, categoryId: to.categoryId, color };
  };
  return {
    ...plan,
    events: plan.events.map(moved),
    exceptions: plan.exceptions.flatMap((exception) => {
      const event = eventById(plan, exception.eventId);
      if (!event || !exception.override) return exception;
      const details = { ...event, ...exception.override };
      if (event.categoryId !== from.id && details.categoryId !== from.id) return exception;
      const { startAt, endAt } = exception.override;
      const override = {
        ...fieldDifferences(moved(event), moved(details)),
        ...(startAt && { startAt }),
        ...(endAt && { endAt }),
      };
      return Object.keys(override).length > 0 ? { ...exception, override } : [];
    }),
  };
}

/** Adds the category, or renames and recolours the one with its id. */
export function saveCategory(plan: Plan, draft: CategoryDraft): Plan {
  const problem = categoryNameProblem(plan.categories, draft);
  if (problem) throw new Error(problem);

  const { id, color } = draft;
  const old = plan.categories.find((category) => category.id === id);
  const sortOrder = old?.sortOrder ?? (plan.categories.at(-1)?.sortOrder ?? -1) + 1;
  const saved = { id, name: draft.name.trim(), color, sortOrder };
  if (!old) return { ...plan, categories: [...plan.categories, saved] };
  return {
    ...(isSameColor(old.color, color) ? plan : recategorise(plan, old, { categoryId: id, color })),
    categories: plan.categories.map((category) => (category === old ? saved : category)),
  };
}

export function deleteCategory(plan: Plan, id: string): Plan {
  const old = plan.categories.find((category) => category.id === id);
  if (!old) return plan;
  return {
    ...recategorise(plan, old, { categoryId: null, color: UNCATEGORISED.color }),
    categories: plan.categories.filter((category) => category !== old),
  };
}

/**
 * A series counts once in each category that any of it is in, however it is split and however many
 * of its occurrences were given that category.
 */
export function countEventsByCategory(plan: Plan): Map<string | null, number> {
  const members = new Map<string | null, Set<string>>();
  const note = (categoryId: string | null, event: PlannerEvent): void => {
    const name = event.recurrence ? `series ${seriesIdOf(event)}` : event.id;
    members.set(categoryId, (members.get(categoryId) ?? new Set<string>()).add(name));
  };
  for (const event of plan.events) note(event.categoryId, event);
  for (const { eventId, override } of plan.exceptions) {
    if (override?.categoryId === undefined) continue;
    const event = eventById(plan, eventId);
    if (event) note(override.categoryId, event);
  }
  return new Map([...members].map(([categoryId, names]) => [categoryId, names.size]));
}
