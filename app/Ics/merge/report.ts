import type { Series } from '../../Planner/edit/series';
import type { Context } from '../../Planner/plan';
import type { Entry, Heading, Remark } from '../parse/entries';
import type { CategoryBook } from './categoryBook';

/** What the preview says of an import. */
export interface Report {
  added: number;
  /** Events that the plan already has, `unchanged` among them. */
  updated: number;
  /** Events that are as they were when last imported, and so are left alone. */
  unchanged: number;
  simplified: Remark[];
  skipped: Remark[];
  /** Alarms and lines that are lost from events that do come in. */
  warnings: Remark[];
  /** The titles of updated events that differ from the file's version, which replaces them. */
  overwritten: string[];
  /** The titles of events in the plan that the file cancels. */
  removed: string[];
  /** The names of categories that take a backup's colour. */
  recoloured: string[];
  /** Whether `allDates` makes any difference to this file. */
  hasMoreDates: boolean;
  /** For one of the numbered files of a large export: its number, and how many there are. */
  file?: [number, number];
}

export const emptyReport = (): Report => ({
  added: 0,
  updated: 0,
  unchanged: 0,
  simplified: [],
  skipped: [],
  warnings: [],
  overwritten: [],
  removed: [],
  recoloured: [],
  hasMoreDates: false,
});

/** What merging a file's entries into the plan needs, and adds to. */
export interface ImportSetting {
  context: Context;
  allDates: boolean;
  book: CategoryBook;
  report: Report;
}

/** What some of the file's entries do to the plan. */
export interface Merge {
  replaced: Series[];
  parts: Series[];
}

const MOST_REASONS = 3;

/** Adds one remark for all the reasons, if there are any. */
export function remark(list: Remark[], { uid, fileTitle }: Heading, reasons: string[]): void {
  const more = reasons.length - MOST_REASONS;
  const named = [...reasons.slice(0, MOST_REASONS), ...(more > 0 ? [`and ${more} more`] : [])];
  if (named.length > 0) list.push({ uid, title: fileTitle, reason: named.join('; ') });
}

/** Why an entry is simplified, its repeat apart. */
export const simplificationsOf = ({
  reachesLaterOnes,
  isCancelled,
  shortened,
}: Entry): string[] => [
  ...(reachesLaterOnes ? ['changes later dates too; only its own date is changed'] : []),
  ...(shortened.length > 0 && !isCancelled ? [`shortened to fit: ${shortened.join(', ')}`] : []),
];
