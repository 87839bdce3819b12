import { type Category, type EventDetails, LIMITS, type Plan } from './plan';
import { modificationsFor, ruleDayOf } from './repeat/exceptions';
import { occurrenceOn } from './repeat/occurrences';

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
): Omit<Plan, 'categories'> {
  const moved = <Details extends EventDetails>(details: Details): Details => {
    if (details.categoryId !== from.id) return details;
    const color = isSameColor(details.color, from.color) ? to.color : details.color;
    return { ...details, categoryId: to.categoryId, color };
  };
  const eventsById = new Map(plan.events.map((event) => [event.id, event]));
  return {
    events: plan.events.map(moved),
    exceptions: plan.exceptions.flatMap((exception) => {
      const event = eventsById.get(exception.eventId);
      if (!event || exception.kind === 'deleted') return exception;
      const occurrence = occurrenceOn(event, ruleDayOf(exception), exception.override);
      return modificationsFor(moved(event), ruleDayOf(exception), moved(occurrence));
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

/** A series counts once, and so does an occurrence that was given a category of its own. */
export function countEventsByCategory({ events, exceptions }: Plan): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const details of [...events, ...exceptions.map(({ override }) => override)]) {
    const id = details?.categoryId;
    if (id !== undefined) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}
