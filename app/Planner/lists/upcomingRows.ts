import type { Occurrence } from '../plan';
import { formatDuration } from '../text/format';
import {
  type Day,
  dayOf,
  daySpan,
  durationOf,
  isAllDay,
  MINUTES_PER_HOUR,
  type Span,
} from '../time/days';
import { type ClockReading, realMinuteOf } from '../time/realTime';
import { type OverlapNote, overlapNotes } from './overlapNote';
import { upcomingDayName, type WeekEntry } from './upcomingWeek';

const LINGER_MINUTES = 15;
const LEAST_GAP_MINUTES = 15;
/** The gap that the user is in is offered for as long as an event could fit in it. */
const LEAST_FREE_NOW_MINUTES = 5;
/** An event on another day is counted down to once it is this near. */
const COUNTDOWN_MINUTES = 12 * MINUTES_PER_HOUR;

interface OccurrenceRow<Kind> {
  kind: Kind;
  key: string;
  occurrence: Occurrence;
  /** "Now · 50m left", "in 1h 20m", "Friday" or "Ended 5m ago". */
  status: string;
}

export interface CardRow extends OccurrenceRow<'card'> {
  /** From 0 to 1 while it runs. */
  progress: number | null;
  role: 'running' | 'next' | 'later';
  note: OverlapNote | undefined;
}

export interface GapRow extends Span {
  kind: 'gap';
  key: string;
  freeMinutes: number;
}

export interface FreeNowRow extends Span {
  kind: 'freeNow';
  key: string;
  /** Null when nothing more starts today. */
  freeMinutes: number | null;
}

export type UpcomingRow =
  | { kind: 'day'; key: string; day: Day }
  | OccurrenceRow<'allDay'>
  | OccurrenceRow<'ended'>
  | CardRow
  | GapRow
  | FreeNowRow;

function cardRow(
  { key, occurrence, real }: WeekEntry,
  now: ClockReading,
  role: CardRow['role'],
  note: OverlapNote | undefined,
): CardRow {
  const wait = real.startMinute - realMinuteOf(now.instantMs);
  const card = { kind: 'card', key, occurrence, role, note } as const;
  if (role === 'running') {
    const status = `Now · ${formatDuration(durationOf(real) + wait)} left`;
    return { ...card, status, progress: Math.abs(wait) / durationOf(real) };
  }
  const [day, today] = [dayOf(occurrence.startMinute), dayOf(now.minute)];
  const isNear = day === today || wait <= COUNTDOWN_MINUTES;
  const status = isNear ? `in ${formatDuration(wait)}` : upcomingDayName(day, today);
  return { ...card, status, progress: null };
}

function freeUntil(next: WeekEntry, now: ClockReading): FreeNowRow[] {
  const wait = next.real.startMinute - realMinuteOf(now.instantMs);
  if (wait < LEAST_FREE_NOW_MINUTES) return [];
  const endMinute = next.occurrence.startMinute;
  const freeMinutes = endMinute <= daySpan(dayOf(now.minute)).endMinute ? wait : null;
  return [{ kind: 'freeNow', key: 'freeNow', startMinute: now.minute, endMinute, freeMinutes }];
}

function endedRow({ key, occurrence, real }: WeekEntry, realNow: number): UpcomingRow {
  const ago = realNow - real.endMinute;
  const status = ago === 0 ? 'Just ended' : `Ended ${formatDuration(ago)} ago`;
  return { kind: 'ended', key, occurrence, status };
}

/** The free time before `next`, if it lies between two events of one day. */
function gapBetween(busy: WeekEntry | undefined, next: WeekEntry): GapRow[] {
  if (!busy) return [];
  const startMinute = busy.occurrence.endMinute;
  const endMinute = next.occurrence.startMinute;
  const freeMinutes = next.real.startMinute - busy.real.endMinute;
  const isOneDay = startMinute < endMinute && dayOf(startMinute - 1) === dayOf(endMinute);
  if (!isOneDay || freeMinutes < LEAST_GAP_MINUTES) return [];
  return [{ kind: 'gap', key: `before/${next.key}`, startMinute, endMinute, freeMinutes }];
}

const byEnd = (a: WeekEntry, b: WeekEntry): number => a.real.endMinute - b.real.endMinute;

/** The list at one moment. Each day has its all-day events, then what has ended, now and later. */
export function upcomingRows(week: readonly WeekEntry[], now: ClockReading): UpcomingRow[] {
  const today = dayOf(now.minute);
  const realNow = realMinuteOf(now.instantMs);
  const days = new Map<number, UpcomingRow[]>();
  const add = (day: Day, ...rows: UpcomingRow[]): void => {
    if (!days.has(day)) days.set(day, [{ kind: 'day', key: `day/${day}`, day }]);
    days.get(day)?.push(...rows);
  };

  const timed: WeekEntry[] = [];
  for (const entry of week) {
    const { key, occurrence } = entry;
    const day = dayOf(occurrence.startMinute);
    if (!isAllDay(occurrence)) timed.push(entry);
    else if (day >= today) {
      add(day, { kind: 'allDay', key, occurrence, status: upcomingDayName(day, today) });
    }
  }

  const notes = overlapNotes(
    timed.flatMap(({ occurrence, real }) => (real.endMinute > realNow ? occurrence : [])),
  );
  let busy: WeekEntry | undefined;
  for (const entry of timed.filter(({ real }) => real.startMinute <= realNow).sort(byEnd)) {
    if (entry.real.endMinute > realNow) {
      add(today, cardRow(entry, now, 'running', notes.get(entry.occurrence)));
      busy = entry;
    } else if (realNow - entry.real.endMinute < LINGER_MINUTES) {
      add(today, endedRow(entry, realNow));
    }
  }

  const later = timed.filter(({ real }) => real.startMinute > realNow);
  const [next] = later;
  if (next && !busy) for (const row of freeUntil(next, now)) add(today, row);
  for (const entry of later) {
    const card = cardRow(
      entry,
      now,
      entry === next ? 'next' : 'later',
      notes.get(entry.occurrence),
    );
    add(dayOf(entry.occurrence.startMinute), ...gapBetween(busy, entry), card);
    if (!busy || byEnd(entry, busy) > 0) busy = entry;
  }

  return [...days].sort(([a], [b]) => a - b).flatMap(([, rows]) => rows);
}

/** The events that are running or still to come. */
export const occurrencesIn = (rows: readonly UpcomingRow[]): Occurrence[] =>
  rows.flatMap((row) => (row.kind === 'card' || row.kind === 'allDay' ? row.occurrence : []));
