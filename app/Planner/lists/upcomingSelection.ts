import type { UpcomingRow } from './upcomingRows';

const PREVIEW_RUNNING_CARDS = 2;
const PREVIEW_SLIM_ROWS = 2;

/**
 * The short list. Now and next always lead it: the running event that ends soonest, or the free
 * time, then the next to start. A few more cards and the slim rows that matter most follow.
 */
export function previewOf(rows: readonly UpcomingRow[], cardCount: number): UpcomingRow[] {
  const cards = rows.filter((row) => row.kind === 'card');
  const running = cards.filter(({ role }) => role === 'running');
  const later = cards.filter(({ role }) => role !== 'running');
  const [next] = later;
  const lead = [running[0] ?? rows.find(({ kind }) => kind === 'freeNow'), next].flatMap(
    (row) => row ?? [],
  );
  const moreCards = [...running.slice(1, PREVIEW_RUNNING_CARDS), ...later.slice(1)].slice(
    0,
    Math.max(0, cardCount - lead.filter(({ kind }) => kind === 'card').length),
  );

  const lastCard = later.findLast((card) => card === next || moreCards.includes(card));
  const isCut = lastCard !== undefined && lastCard !== later.at(-1);
  const head = isCut ? rows.slice(0, rows.indexOf(lastCard) + 1) : rows;
  const ofKind = (wanted: UpcomingRow['kind']): UpcomingRow[] =>
    head.filter(({ kind }) => kind === wanted);
  // The gap before the next event would come after it here, so it is left to the whole list.
  const gaps = ofKind('gap').filter((gap) => !next || rows.indexOf(gap) > rows.indexOf(next));
  const justEnded = ofKind('ended').reverse();
  const slim = [...justEnded, ...ofKind('allDay'), ...gaps];
  const chosen = new Set([...moreCards, ...slim.slice(0, PREVIEW_SLIM_ROWS)]);
  const byUrgency = new Set([...running, ...justEnded, ...head]);
  return [...lead, ...[...byUrgency].filter((row) => chosen.has(row))];
}

/** One category's events under their days. Gaps go, since they would border on events not shown. */
export function inCategory(rows: readonly UpcomingRow[], categoryId: string | null): UpcomingRow[] {
  return rows
    .filter(
      (row) =>
        row.kind === 'day' || ('occurrence' in row && row.occurrence.categoryId === categoryId),
    )
    .filter((row, index, kept) => row.kind !== 'day' || (kept[index + 1]?.kind ?? 'day') !== 'day');
}
