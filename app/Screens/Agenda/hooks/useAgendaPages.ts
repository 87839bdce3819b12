import { agendaFrom, type AgendaPages, withNextPage } from '@Planner/lists/agenda';
import type { Plan } from '@Planner/plan';
import { useCallback, useState } from 'react';

/** The days loaded so far, and a way to load more. The first day stays, so midnight moves nothing. */
export function useAgendaPages(plan: Plan, from: number): [AgendaPages, () => void] {
  const [pages, setPages] = useState(() => agendaFrom(plan, from));
  const loadMore = useCallback(() => setPages((loaded) => withNextPage(loaded)), []);
  // A change loads as far as before, so the list keeps its place.
  if (pages.plan !== plan) setPages(agendaFrom(plan, pages.from, pages.to));
  return [pages, loadMore];
}
