import type { Series } from '../../Planner/edit/series';
import type { EventDetails, PlannerEvent, Recurrence, SeriesException } from '../../Planner/plan';
import { deletionOf, differences } from '../../Planner/repeat/exceptions';
import { occurrenceOn } from '../../Planner/repeat/occurrences';
import { endingOf, firstDayOf, hasRuleDay } from '../../Planner/repeat/ruleDays';
import {
  type Day,
  dayOf,
  durationOf,
  MINUTES_PER_DAY,
  shiftSpan,
  toTimes,
} from '../../Planner/time/days';
import { type Entry, UNTITLED } from '../parse/entries';
import { dayNamedBy, type Stamp } from '../parse/stamps';
import { isOverADay, type Timing, timingOf } from '../parse/timing';
import type { Work } from '../turns';
import { NO_STYLE, type Style } from './categoryBook';
import type { FileEvent } from './families';
import { place, type Placed, spanAsWritten, storedZone } from './placing';
import type { ImportSetting } from './report';
import { minuteNamedBy, type Shape } from './shapes';

export type Identity = Pick<PlannerEvent, 'id' | 'icsUid' | 'seriesId' | 'source' | 'createdAt'>;

/**
 * Gives a new event its identity, and the style that it keeps from the one that it updates.
 * `instance` is absent for a series; `isApart` marks a long event that would pass for part of one.
 */
export type Identify = (
  instance?: Stamp,
  isApart?: boolean,
) => { identity: Identity; style: Style };

/** An event's details, besides its times. */
export type Content = Omit<EventDetails, 'startAt' | 'endAt'>;

export const BLANK: Content = { title: UNTITLED, location: '', notes: '', ...NO_STYLE };

/** An entry inherits what it leaves out. In this app's own files it leaves out only what it lacks. */
export function contentOf(entry: Entry, inherited: Content, { book }: ImportSetting): Content {
  const base = entry.own ? BLANK : inherited;
  return {
    title: entry.title ?? base.title,
    location: entry.location ?? base.location,
    notes: entry.notes ?? base.notes,
    ...book.styleFor(entry, base),
  };
}

/** An instance that gives no end is as long as its series' occurrences. */
export const timingWithin = (instance: Entry, minutes: number, isAllDay: boolean): Timing =>
  instance.hasLength || instance.timing.start.isDate !== isAllDay
    ? instance.timing
    : timingOf(instance.timing.start, { wallMinutes: minutes, realMinutes: 0 });

/** In this app's own files, a zone is already as it is stored. */
const ownZoneOf = ({ own, timing }: Entry): string | undefined =>
  own && (timing.start.zone ?? undefined);

const eventOf = (
  identity: Identity,
  content: Content,
  { timeZone, ...span }: Placed,
  recurrence: Recurrence | null,
  { context }: ImportSetting,
): PlannerEvent => ({
  ...identity,
  ...content,
  ...toTimes(span),
  ...(timeZone && { timeZone }),
  recurrence,
  updatedAt: context.now,
});

/** The exception that gives a rule day this content and these times, unless the series does. */
function modification(
  event: PlannerEvent,
  ruleDay: Day,
  content: Content,
  { timeZone, ...span }: Placed,
): SeriesException | undefined {
  const plain = occurrenceOn(event, ruleDay);
  const times = toTimes(span);
  const override = {
    ...differences(plain, { ...content, ...times }),
    ...(timeZone !== event.timeZone && times),
  };
  if (Object.keys(override).length === 0) return undefined;
  const { eventId, originalStart } = plain;
  const zone = override.startAt && timeZone ? { timeZone } : {};
  return { eventId, originalStart, kind: 'modified', override, ...zone };
}

/** What an instance makes of its rule day. One that is too long for it empties it, and stands alone. */
export const exceptionFor = (
  instance: Entry,
  timing: Timing,
  event: PlannerEvent,
  ruleDay: Day,
  setting: ImportSetting,
): SeriesException | undefined =>
  instance.isCancelled || isOverADay(timing)
    ? deletionOf(event, ruleDay)
    : modification(
        event,
        ruleDay,
        contentOf(instance, event, setting),
        place(timing, ownZoneOf(instance) ?? event.timeZone),
      );

/** An event that happens once. Past 24 hours it is a daily series of blocks, the last one shorter. */
export function oneOff(
  identity: Identity,
  content: Content,
  timing: Timing,
  setting: ImportSetting,
  zone?: string,
): Series {
  // On the device's clock, so that no block is over 24 hours there.
  const placed = place(timing, isOverADay(timing) ? setting.context.timeZone : zone);
  const count = Math.ceil(durationOf(placed) / MINUTES_PER_DAY);
  if (count === 1)
    return { event: eventOf(identity, content, placed, null, setting), exceptions: [] };

  const blockMinutes = MINUTES_PER_DAY - Number(timing.start.isDate);
  const first = { ...placed, endMinute: placed.startMinute + blockMinutes };
  const daily: Recurrence = { freq: 'daily', ...endingOf.count(count) };
  const event = eventOf(identity, content, first, daily, setting);
  const last = { ...placed, startMinute: placed.startMinute + (count - 1) * MINUTES_PER_DAY };
  const shorter = modification(event, dayOf(last.startMinute), content, last);
  return { event, exceptions: shorter ? [shorter] : [] };
}

function seriesEvent(
  master: Entry,
  recurrence: Recurrence,
  identify: Identify,
  setting: ImportSetting,
): PlannerEvent {
  const { identity, style } = identify();
  const { start } = master.timing;
  const waitDays = firstDayOf(dayOf(start.minute), recurrence) - dayOf(start.minute);
  const span = shiftSpan(spanAsWritten(master.timing), waitDays * MINUTES_PER_DAY);
  const timeZone = ownZoneOf(master) ?? storedZone(start);
  const content = contentOf(master, { ...BLANK, ...style }, setting);
  return eventOf(identity, content, { ...span, timeZone }, recurrence, setting);
}

/** The records for a file's event: its series, its single dates, and the instances of neither. */
export function* buildParts(
  { master, instances }: FileEvent,
  { recurrence, dates }: Pick<Shape, 'recurrence' | 'dates'>,
  identify: Identify,
  setting: ImportSetting,
): Work<Series[]> {
  const device = setting.context.timeZone;
  const { start, wallMinutes, realMinutes } = master.timing;
  const event = recurrence && seriesEvent(master, recurrence, identify, setting);
  const ruleDayNamedBy = (stamp: Stamp): Day | null => {
    const day = dayNamedBy(stamp, start, device);
    return event && day !== null && hasRuleDay(event, day) ? day : null;
  };
  const singles: Series[] = [];
  const addSingle = (entry: Entry, timing: Timing, instance: Stamp): void => {
    const { identity, style } = identify(instance, event !== null && isOverADay(timing));
    const inherited = contentOf(master, { ...BLANK, ...style }, setting);
    singles.push(
      oneOff(identity, contentOf(entry, inherited, setting), timing, setting, ownZoneOf(entry)),
    );
  };

  for (const date of dates) {
    addSingle(master, date, date.start);
    yield;
  }
  const byRuleDay = new Map<Day, SeriesException | undefined>();
  const excluded = new Set<number>();
  for (const stamp of master.excluded) {
    const ruleDay = ruleDayNamedBy(stamp);
    if (event && ruleDay !== null) byRuleDay.set(ruleDay, deletionOf(event, ruleDay));
    excluded.add(minuteNamedBy(stamp, master, device));
    yield;
  }
  for (const instance of instances) {
    yield;
    const replaces = instance.replaces ?? instance.timing.start;
    if (excluded.has(minuteNamedBy(replaces, master, device))) continue;
    const timing = timingWithin(instance, wallMinutes + realMinutes, start.isDate);
    const ruleDay = ruleDayNamedBy(replaces);
    if (event && ruleDay !== null) {
      byRuleDay.set(ruleDay, exceptionFor(instance, timing, event, ruleDay, setting));
    }
    if (!instance.isCancelled && (ruleDay === null || isOverADay(timing))) {
      addSingle(instance, timing, replaces);
    }
  }
  const exceptions = [...byRuleDay.values()].filter((exception) => exception !== undefined);
  return event ? [{ event, exceptions }, ...singles] : singles;
}
