import type { Occurrence, Plan } from '../plan';
import { nextPlannedDay } from '../repeat/nextPlannedDay';
import { occurrenceKey, occurrencesBetween } from '../repeat/occurrences';
import { formatWeekday } from '../text/format';
import {
  type Day,
  dayOf,
  type Minute,
  MINUTES_PER_HOUR,
  modulo,
  type Span,
  toDay,
  toDayId,
} from '../time/days';
import { plannedMinutes } from './busyTime';

const DAYS_PER_STEP = 7;
const ROWS_PER_PAGE = 60;
/** A day id has four digits for its year, so an endless repeat stops here. */
const END_OF_CALENDAR = toDay('9999-12-31');

export type AgendaRow =
  | { kind: 'day'; key: string; day: Day; plannedMinutes: number }
  | { kind: 'event'; key: string; day: Day; occurrence: Occurrence };

/** The part of an agenda that has been loaded. */
export interface AgendaPages {
  plan: Plan;
  from: number;
  /** The first day that `rows` does not cover. */
  to: number;
  rows: AgendaRow[];
  /** Nothing is planned from `to` on. */
  isComplete: boolean;
}

function rowsBetween(plan: Plan, from: number, to: number): AgendaRow[] {
  const days = Array.from({ length: to - from }, (): Occurrence[] => []);
  for (const occurrence of occurrencesBetween(plan, toDayId(from), toDayId(to))) {
    const last = dayOf(occurrence.endMinute - 1);
    for (let day = dayOf(occurrence.startMinute); day <= last; day++) {
      days[day - from]?.push(occurrence);
    }
  }
  return days.flatMap((occurrences, index): AgendaRow[] => {
    if (occurrences.length === 0) return [];
    const day = from + index;
    return [
      { kind: 'day', key: String(day), day, plannedMinutes: plannedMinutes(occurrences, day) },
      ...occurrences.map((occurrence): AgendaRow => {
        return { kind: 'event', key: `${day}/${occurrenceKey(occurrence)}`, day, occurrence };
      }),
    ];
  });
}

/** Adds a page of whole days, and goes on to the day `atLeastTo`. Rows that it had stay as they are. */
export function withNextPage(pages: AgendaPages, atLeastTo = pages.to): AgendaPages {
  if (pages.isComplete) return pages;
  const { plan } = pages;
  const added: AgendaRow[] = [];
  let { to } = pages;
  let isComplete = false;

  while (!isComplete && (added.length < ROWS_PER_PAGE || to < atLeastTo)) {
    const stepEnd = Math.min(to + DAYS_PER_STEP, END_OF_CALENDAR);
    const rows = rowsBetween(plan, to, stepEnd);
    for (const row of rows) added.push(row);
    const next = rows.length > 0 ? stepEnd : nextPlannedDay(plan, stepEnd);
    isComplete = next === null || next >= END_OF_CALENDAR;
    to = next ?? to;
  }
  return { ...pages, to, isComplete, rows: pages.rows.concat(added) };
}

export const agendaFrom = (plan: Plan, from: number, atLeastTo = from): AgendaPages =>
  withNextPage({ plan, from, to: from, rows: [], isComplete: false }, atLeastTo);

/** The first row that starts at `minute` or later, or the events just above it that run past then. */
function rowIndexFrom(rows: readonly AgendaRow[], minute: Minute): number {
  const day = dayOf(minute);
  const runsOn = (row: AgendaRow | undefined): boolean =>
    row?.kind === 'event' && row.occurrence.endMinute > minute;
  const firstLater = rows.findIndex(
    (row) => row.day > day || (row.kind === 'event' && row.occurrence.startMinute >= minute),
  );
  let index = firstLater === -1 ? rows.length : firstLater;
  while (runsOn(rows[index - 1])) index--;
  return index;
}

/** The row that begins the hour of `minute`, taking in the events just above that run on into it. */
export const rowAtHour = (rows: readonly AgendaRow[], minute: Minute): AgendaRow | undefined =>
  rows[rowIndexFrom(rows, minute - modulo(minute, MINUTES_PER_HOUR))] ?? rows.at(-1);

/**
 * Where today's list opens: under the finished events, or at the last of them once the day is over.
 * Undefined while none has finished.
 */
export function rowAtNow(rows: readonly AgendaRow[], now: Minute): AgendaRow | undefined {
  const index = rowIndexFrom(rows, now);
  const [above, row] = [rows[index - 1], rows[index]];
  if (above?.kind !== 'event') return undefined;
  return row?.kind === 'event' ? row : above;
}

/** How an overnight event is marked on each of its two days. */
export function continuationOn(span: Span, day: Day): string | undefined {
  if (dayOf(span.startMinute) < day) return `Continues from ${formatWeekday(day - 1)}`;
  return dayOf(span.endMinute - 1) > day ? `Continues into ${formatWeekday(day + 1)}` : undefined;
}
