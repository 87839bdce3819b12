import type { Series } from '../../Planner/edit/series';
import type { Context, EventDetails, PlannerEvent, Recurrence } from '../../Planner/plan';
import { modificationsFor } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import {
  dayOf,
  durationOf,
  MINUTES_PER_DAY,
  type Span,
  toTimes,
  toWallClock,
} from '../../Planner/time/days';
import { type Entry, UNTITLED } from '../parse/entries';
import { localSpan } from '../parse/timing';
import type { Zone } from '../parse/zones';
import { type CategoryBook, NO_STYLE, type Style } from './categoryBook';

/** What turning a file's entries into events needs. */
export interface ImportSetting {
  context: Context;
  device: Zone;
  book: CategoryBook;
  /** In this app's own files an instance says all that it has, and inherits nothing. */
  isOwnFile: boolean;
  simplify: (entry: Entry, reason: string) => void;
  skip: (entry: Entry, reason: string) => void;
}

/** What an imported event keeps from the one that it updates. */
export type Identity = Pick<PlannerEvent, 'id' | 'icsUid' | 'createdAt'> & Style;

export function detailsOf(entry: Entry, span: Span, style: Style, title = UNTITLED): EventDetails {
  const { location, notes } = entry;
  return { title: entry.title ?? title, ...toTimes(span), location, notes, ...style };
}

export const instanceStyle = (entry: Entry, series: Style, setting: ImportSetting): Style =>
  setting.book.styleFor(entry, setting.isOwnFile ? NO_STYLE : series);

export const eventOf = (
  { id, icsUid, createdAt }: Identity,
  details: EventDetails,
  recurrence: Recurrence | null,
  { now }: Context,
): PlannerEvent => ({ id, ...details, recurrence, icsUid, createdAt, updatedAt: now });

/** An event that happens once. Past 24 hours it is a daily series of blocks, the last one shorter. */
export function oneOff(
  entry: Entry,
  identity: Identity,
  setting: ImportSetting,
  title?: string,
): Series {
  const span = localSpan(entry.timing, setting.device);
  const style = setting.book.styleFor(entry, identity);
  const count = Math.ceil(durationOf(span) / MINUTES_PER_DAY);
  if (count === 1) {
    const event = eventOf(identity, detailsOf(entry, span, style, title), null, setting.context);
    return { event, exceptions: [] };
  }

  const blockMinutes = MINUTES_PER_DAY - Number(entry.timing.start.isDate);
  const first = { startMinute: span.startMinute, endMinute: span.startMinute + blockMinutes };
  const daily: Recurrence = { freq: 'daily', endType: 'count', until: null, count };
  const event = eventOf(identity, detailsOf(entry, first, style, title), daily, setting.context);
  const lastRuleDay = dayOf(span.startMinute) + count - 1;
  const last = { ...occurrenceOn(event, lastRuleDay), endAt: toWallClock(span.endMinute) };
  return { event, exceptions: modificationsFor(event, lastRuleDay, last) };
}
