import { hasOccurrences, type Series } from '../../Planner/edit/series';
import type { Recurrence, SeriesException } from '../../Planner/plan';
import { deletionOf, modificationsFor } from '../../Planner/repeat/exceptions';
import { hasRuleDay } from '../../Planner/repeat/ruleDays';
import { type Day, dayFormatter, dayOf, toDay, toTimes } from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import type { Stamp } from '../parse/stamps';
import { isOverADay, localSpan } from '../parse/timing';
import {
  detailsOf,
  eventOf,
  type Identity,
  type ImportSetting,
  instanceStyle,
  oneOff,
} from './entryEvents';
import { dayNamedBy } from './families';
import { toLocalSeries } from './localSeries';

const formatDate = dayFormatter('D MMM YYYY');

export interface BuiltMaster {
  series: Series | null;
  /** The instances that became exceptions, or were excluded. The rest are events of their own. */
  absorbed: Entry[];
}

/** What an instance makes of its rule day. One that is too long for it empties it, and stands alone. */
export function exceptionsFor(
  instance: Entry,
  { event }: Series,
  ruleDay: Day,
  setting: ImportSetting,
): SeriesException[] {
  if (instance.isCancelled || isOverADay(instance.timing)) return [deletionOf(event, ruleDay)];
  const span = localSpan(instance.timing, setting.device);
  const style = instanceStyle(instance, event, setting);
  return modificationsFor(event, ruleDay, detailsOf(instance, span, style, event.title));
}

const dayNamer =
  (master: Entry, { device }: ImportSetting) =>
  (stamp: Stamp | undefined): number | null =>
    stamp ? dayNamedBy(stamp, master.timing.start, device) : null;

function buildSeries(
  master: Entry,
  recurrence: Recurrence,
  instances: Entry[],
  identity: Identity,
  setting: ImportSetting,
): BuiltMaster {
  const { context, device, book } = setting;
  const local = toLocalSeries(master.timing, recurrence, device, toDay(context.now));
  const details = detailsOf(master, local.first, book.styleFor(master, identity));
  const event = eventOf(identity, details, local.recurrence, context);
  const series: Series = { event, exceptions: [] };
  const dayNamed = dayNamer(master, setting);
  const ruleDayNamed = (stamp: Stamp | undefined): number | null => {
    const day = dayNamed(stamp);
    return day !== null && hasRuleDay(event, day + local.dayShift) ? day + local.dayShift : null;
  };

  const byRuleDay = new Map<number, SeriesException[]>();
  for (const [ruleDay, span] of local.corrections) {
    byRuleDay.set(ruleDay, [
      { ...deletionOf(event, ruleDay), kind: 'modified', override: toTimes(span) },
    ]);
  }
  const excluded = new Set(master.excluded.map(ruleDayNamed));
  const absorbed = instances.filter((instance) => {
    const ruleDay = ruleDayNamed(instance.replaces);
    if (ruleDay === null) return false;
    byRuleDay.set(ruleDay, exceptionsFor(instance, series, ruleDay, setting));
    return excluded.has(ruleDay) || !isOverADay(instance.timing);
  });
  for (const ruleDay of excluded)
    if (ruleDay !== null) byRuleDay.set(ruleDay, [deletionOf(event, ruleDay)]);
  const { start } = master.timing;
  if (ruleDayNamed(start) === null && hasOccurrences(series)) {
    setting.simplify(
      master,
      'repeats on weekdays, so its first date, on a weekend, is not imported',
    );
  }
  if (master.extraDates.some((stamp) => ruleDayNamed(stamp) === null)) {
    setting.simplify(master, 'has extra dates besides its repeat; those are not imported');
  }
  return { series: { event, exceptions: [...byRuleDay.values()].flat() }, absorbed };
}

function whyOnlyFirst(master: Entry, setting: ImportSetting): string | undefined {
  const { rule, extraDates, timing } = master;
  if (rule) return 'unsupported' in rule ? rule.unsupported : 'repeats, and lasts over 24 hours';
  const isExtra = (stamp: Stamp): boolean =>
    dayNamer(master, setting)(stamp) !== dayOf(timing.start.minute);
  return extraDates.some(isExtra) ? 'falls on a list of dates' : undefined;
}

/** A series if this app has its repeat, and otherwise its first occurrence. */
export function buildMaster(
  master: Entry,
  instances: Entry[],
  identity: Identity,
  setting: ImportSetting,
): BuiltMaster {
  const { rule, timing } = master;
  if (master.isCancelled) return { series: null, absorbed: instances };
  if (rule && 'recurrence' in rule && !isOverADay(timing)) {
    return buildSeries(master, rule.recurrence, instances, identity, setting);
  }

  const dayNamed = dayNamer(master, setting);
  const firstDay = dayOf(timing.start.minute);
  const excluded = new Set(master.excluded.map(dayNamed));
  const isGone =
    excluded.has(firstDay) || instances.some(({ replaces }) => dayNamed(replaces) === firstDay);
  const why = whyOnlyFirst(master, setting);
  if (why) {
    const date = formatDate(dayOf(localSpan(timing, setting.device).startMinute));
    const outcome = isGone
      ? 'its first date was moved or cancelled, so only dates that were moved are imported'
      : `only ${date} is imported`;
    setting.simplify(master, `${why}; ${outcome}`);
  }
  return {
    series: isGone ? null : oneOff(master, identity, setting),
    absorbed: instances.filter(({ replaces }) => {
      const day = dayNamed(replaces);
      return day !== null && excluded.has(day);
    }),
  };
}
