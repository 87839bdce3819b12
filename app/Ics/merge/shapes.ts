import type { Recurrence } from '../../Planner/plan';
import { hasRuleDay, nextRuleDay } from '../../Planner/repeat/ruleDays';
import {
  dayFormatter,
  dayOf,
  holds,
  type Minute,
  minuteOfDay,
  MINUTES_PER_DAY,
  toWallClock,
  type WallClock,
} from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import { dayNamedBy, minuteIn, type Stamp, stampAt } from '../parse/stamps';
import { isOverADay, type Timing } from '../parse/timing';
import type { Work } from '../turns';
import { datesWindow, MOST_DATES, startsByRule } from './allDates';
import type { FileEvent } from './families';
import { type ImportSetting, remark, simplificationsOf } from './report';

/** How a file's event comes in: as a series, as single dates, or as both. */
export interface Shape {
  recurrence: Recurrence | null;
  dates: Timing[];
  /** What is lost from its repeat. */
  simplified: string[];
  warnings: string[];
  /** If it has all its dates, those before this time on its own clock. */
  datesBefore?: WallClock;
}

const formatDate = dayFormatter('D MMM YYYY');

/** Where on its master's clock the occurrence that a stamp names would start. */
export function minuteNamedBy(stamp: Stamp, { timing: { start } }: Entry, device: string): Minute {
  const day = dayNamedBy(stamp, start, device);
  return day === null
    ? minuteIn(stamp, start.zone ?? device)
    : day * MINUTES_PER_DAY + minuteOfDay(start.minute);
}

function isInSeries({ timing }: Entry, recurrence: Recurrence | null, { start }: Timing): boolean {
  const series = { startAt: toWallClock(timing.start.minute), recurrence };
  return (
    minuteOfDay(start.minute) === minuteOfDay(timing.start.minute) &&
    hasRuleDay(series, dayOf(start.minute))
  );
}

function* filtered<Item>(items: Item[], keeps: (item: Item) => boolean): Work<Item[]> {
  const kept: Item[] = [];
  for (const item of items) {
    if (keeps(item)) kept.push(item);
    yield;
  }
  return kept;
}

/** Without the dates that are excluded, or that an instance replaces. */
function* remaining(
  dates: Timing[],
  { master, instances }: FileEvent,
  device: string,
): Work<Timing[]> {
  const byMinute = new Map(dates.map((date) => [date.start.minute, date]));
  const starts = new Set(byMinute.keys());
  for (const stamp of [
    ...master.excluded,
    ...instances.flatMap(({ replaces }) => replaces ?? []),
  ]) {
    const exact = minuteIn(stamp, master.timing.start.zone);
    const isExact = !stamp.isDate && starts.has(exact);
    byMinute.delete(isExact ? exact : minuteNamedBy(stamp, master, device));
    yield;
  }
  return [...byMinute.values()];
}

/** The one repeat that gives all of its rule's days, if the app has it. */
function recurrenceOf(master: Entry, allowsChosenDays: boolean): Recurrence | null {
  const [rule, ...others] = [...master.rules, ...master.exclusionRules];
  if (!rule || others.length > 0 || master.rules.length === 0 || isOverADay(master.timing))
    return null;
  const chosen = allowsChosenDays ? rule.onChosenDays : undefined;
  return (master.own?.hasDays ? chosen : undefined) ?? rule.recurrence ?? chosen ?? null;
}

function whyOnlyFirst({ rules, exclusionRules }: Entry): string {
  const [rule] = rules;
  if (rules.length === 0) return 'falls on a list of dates';
  if (rules.length + exclusionRules.length > 1) return 'repeats by several rules';
  if (!rule) return 'its repeat cannot be read';
  if (rule.recurrence) return 'repeats, and lasts over 24 hours';
  return rule.namesSeveralDays
    ? 'repeats on several days'
    : 'repeats in a pattern that this app does not have';
}

/** As the specification has it: a series if the app has its repeat, and otherwise its first date. */
function* plainShape(event: FileEvent, device: string): Work<Shape> {
  const { master } = event;
  const { timing, rules, extraDates } = master;
  const recurrence = recurrenceOf(master, master.own !== undefined);
  const extras = yield* filtered(extraDates, (date) => !isInSeries(master, recurrence, date));
  const startAt = toWallClock(timing.start.minute);
  const simplified: string[] = [];

  if (recurrence && nextRuleDay({ startAt, recurrence }, timing.start.day - 1) !== null) {
    if (!isInSeries(master, recurrence, timing)) {
      simplified.push('repeats on weekdays, so its first date, on a weekend, is not imported');
    }
    if (extras.length > 0)
      simplified.push('has extra dates besides its repeat; those are not imported');
    return { recurrence, dates: [], simplified, warnings: [] };
  }

  const dates = yield* remaining([timing], event, device);
  if ((rules.length > 0 && !recurrence) || extras.length > 0) {
    const outcome = dates[0]
      ? `only ${formatDate(dayOf(minuteIn(timing.start, device)))} is imported`
      : 'its first date was moved or cancelled, so only dates that were moved are imported';
    simplified.push(`${whyOnlyFirst(master)}; ${outcome}`);
  }
  return { recurrence: null, dates, simplified, warnings: [] };
}

/** A start that the repeat does not fall on comes in alone, and is the first of its count. */
function afterStart(master: Entry, recurrence: Recurrence | null): Recurrence | null {
  if (!recurrence?.count || isInSeries(master, recurrence, master.timing)) return recurrence;
  return recurrence.count > 1 ? { ...recurrence, count: recurrence.count - 1 } : null;
}

/** With all its dates. Throws if a rule cannot be followed. */
function* fullShape(event: FileEvent, { context }: ImportSetting): Work<Shape> {
  const { master } = event;
  const { timing, rules, exclusionRules, extraDates } = master;
  const window = datesWindow(context.now);
  const recurrence = afterStart(master, recurrenceOf(master, true));
  function* startsOf(list: Entry['rules'], most: number): Work<Minute[]> {
    const starts: Minute[][] = [];
    for (const rule of list) {
      if (!rule) throw new Error('Its repeat cannot be read.');
      starts.push(yield* startsByRule(rule, timing.start.minute, window, most));
    }
    return starts.flat();
  }

  const ruledOut = new Set(yield* startsOf(exclusionRules, 10 * MOST_DATES));
  const most = MOST_DATES + 1 + ruledOut.size + master.excluded.length + event.instances.length;
  const byRule = yield* startsOf(recurrence ? [] : rules, most);
  const candidates = yield* filtered(
    [
      timing,
      ...byRule.map((minute) => ({ ...timing, start: stampAt(timing.start, minute) })),
      ...extraDates,
    ],
    (date) =>
      holds(window, date.start.minute) &&
      !ruledOut.has(date.start.minute) &&
      !(recurrence && isInSeries(master, recurrence, date)),
  );
  const dates = (yield* remaining(candidates, event, context.timeZone)).sort(
    (a, b) => a.start.minute - b.start.minute,
  );
  const [firstLeftOut] = dates.splice(MOST_DATES);
  return {
    recurrence,
    dates,
    simplified: [],
    warnings: firstLeftOut
      ? [`has over 1,000 dates; those from ${formatDate(firstLeftOut.start.day)} are left out`]
      : [],
    datesBefore: toWallClock(firstLeftOut?.start.minute ?? window.endMinute),
  };
}

/** `hadAllDates` keeps an event whole that an earlier import brought in whole. */
export function* shapeOf(
  event: FileEvent,
  hadAllDates: boolean,
  setting: ImportSetting,
): Work<Shape> {
  const plain = yield* plainShape(event, setting.context.timeZone);
  if (plain.simplified.length === 0) return plain;
  if (!hadAllDates && !event.master.rules.includes(undefined)) setting.report.hasMoreDates = true;
  if (!hadAllDates && !setting.allDates) return plain;
  try {
    const full = yield* fullShape(event, setting);
    if (full.recurrence || full.dates.length > 0 || hadAllDates) return full;
    const reason = 'it has no dates from a month back to two years ahead';
    return { ...plain, simplified: [...plain.simplified, reason] };
  } catch {
    return plain;
  }
}

/** Names in the preview what the event loses. One that is left as it is loses no alarm or line. */
export function remarkOn(
  { master, instances }: FileEvent,
  shape: Shape | null,
  isLeftAlone: boolean,
  { report }: ImportSetting,
): void {
  for (const entry of [master, ...instances]) {
    const own = entry === master ? shape : null;
    remark(report.simplified, entry, [...(own?.simplified ?? []), ...simplificationsOf(entry)]);
    if (!isLeftAlone) remark(report.warnings, entry, [...(own?.warnings ?? []), ...entry.warnings]);
  }
}
