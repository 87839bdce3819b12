import type { Plan } from './plan';

/** A series counts once, and so does an occurrence that was given a category of its own. */
export function countEventsByCategory({ events, exceptions }: Plan): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const details of [...events, ...exceptions.map(({ override }) => override)]) {
    const id = details?.categoryId;
    if (id !== undefined) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}
