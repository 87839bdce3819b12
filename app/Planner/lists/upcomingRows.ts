import type { Occurrence } from '../plan';
import { formatDuration } from '../text/format';
import { type Day, dayOf, durationOf, isAllDay, MINUTES_PER_HOUR, type Span } from '../time/days';
import { type ClockReading, realMinuteOf } from '../time/realTime';
import { upcomingDayName, type WeekEntry } from './upcomingWeek';

const LINGER_MINUTES = 15;
const LEAST_GAP_MINUTES = 15;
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
  /** It is running, or the next to start. */
  isAtHand: boolean;
}

export interface GapRow extends Span {
  kind: 'gap';
  key: string;
  freeMinutes: number;
}

/** Rows hold plain values, so that a shallow comparison tells which ones a tick has changed. */
export type UpcomingRow =
  | { kind: 'day'; key: string; day: Day }
  | OccurrenceRow<'allDay'>
  | OccurrenceRow<'ended'>
  | CardRow
  | GapRow;

function cardRow({ key, occurrence, real }: WeekEntry, now: ClockReading, isNext = false): CardRow {
  const wait = real.startMinute - realMinuteOf(now.instantMs);
  const card = { kind: 'card', key, occurrence } as const;
  if (wait <= 0) {
    const status = `Now · ${formatDuration(durationOf(real) + wait)} left`;
    return { ...card, status, progress: Math.abs(wait) / durationOf(real), isAtHand: true };
  }
  const [day, today] = [dayOf(occurrence.startMinute), dayOf(now.minute)];
  const isNear = day === today || wait <= COUNTDOWN_MINUTES;
  const status = isNear ? `in ${formatDuration(wait)}` : upcomingDayName(day, today);
  return { ...card, status, progress: null, isAtHand: isNext };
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

/** The list at one moment. Each day has its all-day events, then what has ended, runs or is to come. */
export function upcomingRows(week: readonly WeekEntry[], now: ClockReading): UpcomingRow[] {
  const today = dayOf(now.minute);
  const realNow = realMinuteOf(now.instantMs);
  const days = new Map<number, UpcomingRow[]>();
  const add = (day: Day, ...rows: UpcomingRow[]): void => {
    if (!days.has(day)) days.set(day, [{ kind: 'day', key: String(day), day }]);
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

  let busy: WeekEntry | undefined;
  for (const entry of timed.filter(({ real }) => real.startMinute <= realNow).sort(byEnd)) {
    if (entry.real.endMinute > realNow) {
      add(today, cardRow(entry, now));
      busy = entry;
    } else if (realNow - entry.real.endMinute < LINGER_MINUTES) {
      add(today, endedRow(entry, realNow));
    }
  }

  const later = timed.filter(({ real }) => real.startMinute > realNow);
  for (const entry of later) {
    const card = cardRow(entry, now, entry === later[0]);
    add(dayOf(entry.occurrence.startMinute), ...gapBetween(busy, entry), card);
    if (!busy || byEnd(entry, busy) > 0) busy = entry;
  }

  return [...days].sort(([a], [b]) => a - b).flatMap(([, rows]) => rows);
}

/** The events that are running or still to come. */
export const occurrencesIn = (rows: readonly UpcomingRow[]): Occurrence[] =>
  rows.flatMap((row) => (row.kind === 'card' || row.kind === 'allDay' ? row.occurrence : []));
