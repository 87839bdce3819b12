import type { UpcomingRow } from './upcomingRows';

const PREVIEW_RUNNING_CARDS = 2;
/** Any more would push the next event off the first screen. */
const PREVIEW_SLIM_ROWS = 2;

/** The first few cards, always with the next to start, and the slim rows that matter most. */
export function previewOf(rows: readonly UpcomingRow[], cardCount: number): UpcomingRow[] {
  const cards = rows.filter((row) => row.kind === 'card');
  const running = cards.filter(({ progress }) => progress !== null).slice(0, PREVIEW_RUNNING_CARDS);
  const laterCount = Math.max(1, cardCount - running.length);
  const later = cards.filter(({ progress }) => progress === null).slice(0, laterCount);
  const lastCard = later[laterCount - 1];
  const head = lastCard ? rows.slice(0, rows.indexOf(lastCard) + 1) : rows;

  const ofKind = (wanted: UpcomingRow['kind']): UpcomingRow[] =>
    head.filter(({ kind }) => kind === wanted);
  const slim = [...ofKind('ended').reverse(), ...ofKind('allDay'), ...ofKind('gap')];
  // A second running card takes the room of a slim row.
  const slimCount = PREVIEW_SLIM_ROWS - Math.max(0, running.length - 1);
  const shown = new Set([...running, ...later, ...slim.slice(0, slimCount)]);
  return head.filter((row) => shown.has(row));
}

/** One category's events under their days. Gaps go, since they would border on events not shown. */
export function inCategory(rows: readonly UpcomingRow[], categoryId: string | null): UpcomingRow[] {
  return rows
    .filter(
      (row) =>
        row.kind === 'day' || (row.kind !== 'gap' && row.occurrence.categoryId === categoryId),
    )
    .filter((row, index, kept) => row.kind !== 'day' || (kept[index + 1]?.kind ?? 'day') !== 'day');
}
