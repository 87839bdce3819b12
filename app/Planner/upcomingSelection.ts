import type { UpcomingRow } from './upcomingRows';

/** Any more would push the next event off the first screen. */
const PREVIEW_SLIM_ROWS = 2;

/** The first few cards, and the slim rows among them that matter most. */
export function previewOf(rows: readonly UpcomingRow[], cardCount: number): UpcomingRow[] {
  const lastCard = rows.filter(({ kind }) => kind === 'card')[cardCount - 1];
  const head = lastCard ? rows.slice(0, rows.indexOf(lastCard) + 1) : rows;
  const ofKind = (wanted: UpcomingRow['kind']): UpcomingRow[] =>
    head.filter(({ kind }) => kind === wanted);
  const slim = [...ofKind('ended').reverse(), ...ofKind('allDay'), ...ofKind('gap')];
  const kept = slim.slice(0, PREVIEW_SLIM_ROWS);
  return head.filter((row) => row.kind === 'card' || kept.includes(row));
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
