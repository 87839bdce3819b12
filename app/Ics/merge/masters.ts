import { hasOccurrences, type Series } from '../../Planner/edit/series';
import type { Recurrence, SeriesException } from '../../Planner/plan';
import { deletionOf, modificationsFor } from '../../Planner/repeat/exceptions';
import { hasSlot } from '../../Planner/repeat/ruleDays';
import { dayFormatter, dayOf, toDay, toTimes } from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import type { Stamp } from '../parse/stamps';
import { isOverADay, localSpan } from '../parse/timing';
import {
  detailsOf,
  eventOf,
  type Identity,
  instanceStyle,
  oneOff,
  type Workshop,
} from './entryEvents';
import { dayNamedBy } from './families';
import { toLocalSeries } from './localSeries';

const formatDate = dayFormatter('D MMM YYYY');

export interface BuiltMaster {
  series: Series | null;
  /** The instances that became exceptions, or were excluded. The rest are events of their own. */
  absorbed: Entry[];
}

/** What an instance makes of its slot. One that is too long for it empties it, and stands alone. */
export function exceptionsFor(
  instance: Entry,
  { event }: Series,
  slot: number,
  shop: Workshop,
): SeriesException[] {
  if (instance.isCancelled || isOverADay(instance.timing)) return [deletionOf(event, slot)];
  const span = localSpan(instance.timing, shop.device);
  const style = instanceStyle(instance, event, shop);
  return modificationsFor(event, slot, detailsOf(instance, span, style, event.title));
}

const dayNamer =
  (master: Entry, { device }: Workshop) =>
  (stamp: Stamp | undefined): number | null =>
    stamp ? dayNamedBy(stamp, master.timing.start, device) : null;

function buildSeries(
  master: Entry,
  recurrence: Recurrence,
  instances: Entry[],
  identity: Identity,
  shop: Workshop,
): BuiltMaster {
  const { context, device, book } = shop;
  const local = toLocalSeries(master.timing, recurrence, device, toDay(context.now));
  const details = detailsOf(master, local.first, book.styleFor(master, identity));
  const event = eventOf(identity, details, local.recurrence, context);
  const series: Series = { event, exceptions: [] };
  const dayNamed = dayNamer(master, shop);
  const slotNamed = (stamp: Stamp | undefined): number | null => {
    const day = dayNamed(stamp);
    return day !== null && hasSlot(event, day + local.dayShift) ? day + local.dayShift : null;
  };

  const bySlot = new Map<number, SeriesException[]>();
  for (const [slot, span] of local.corrections) {
    bySlot.set(slot, [{ ...deletionOf(event, slot), kind: 'modified', override: toTimes(span) }]);
  }
  const excluded = new Set(master.excluded.map(slotNamed));
  const absorbed = instances.filter((instance) => {
    const slot = slotNamed(instance.replaces);
    if (slot === null) return false;
    bySlot.set(slot, exceptionsFor(instance, series, slot, shop));
    return excluded.has(slot) || !isOverADay(instance.timing);
  });
  for (const slot of excluded) if (slot !== null) bySlot.set(slot, [deletionOf(event, slot)]);
  const { start } = master.timing;
  if (slotNamed(start) === null && hasOccurrences(series)) {
    shop.simplify(master, 'repeats on weekdays, so its first date, on a weekend, is not imported');
  }
  if (master.extraDates.some((stamp) => slotNamed(stamp) === null)) {
    shop.simplify(master, 'has extra dates besides its repeat; those are not imported');
  }
  return { series: { event, exceptions: [...bySlot.values()].flat() }, absorbed };
}

function whyOnlyFirst(master: Entry, shop: Workshop): string | undefined {
  const { rule, extraDates, timing } = master;
  if (rule) return 'unsupported' in rule ? rule.unsupported : 'repeats, and lasts over 24 hours';
  const isExtra = (stamp: Stamp): boolean =>
    dayNamer(master, shop)(stamp) !== dayOf(timing.start.minute);
  return extraDates.some(isExtra) ? 'falls on a list of dates' : undefined;
}

/** A series if this app has its repeat, and otherwise its first occurrence. */
export function buildMaster(
  master: Entry,
  instances: Entry[],
  identity: Identity,
  shop: Workshop,
): BuiltMaster {
  const { rule, timing } = master;
  if (master.isCancelled) return { series: null, absorbed: instances };
  if (rule && 'recurrence' in rule && !isOverADay(timing)) {
    return buildSeries(master, rule.recurrence, instances, identity, shop);
  }

  const dayNamed = dayNamer(master, shop);
  const firstDay = dayOf(timing.start.minute);
  const excluded = new Set(master.excluded.map(dayNamed));
  const isGone =
    excluded.has(firstDay) || instances.some(({ replaces }) => dayNamed(replaces) === firstDay);
  const why = whyOnlyFirst(master, shop);
  if (why) {
    const date = formatDate(dayOf(localSpan(timing, shop.device).startMinute));
    const outcome = isGone
      ? 'its first date was moved or cancelled, so only dates that were moved are imported'
      : `only ${date} is imported`;
    shop.simplify(master, `${why}; ${outcome}`);
  }
  return {
    series: isGone ? null : oneOff(master, identity, shop),
    absorbed: instances.filter(({ replaces }) => {
      const day = dayNamed(replaces);
      return day !== null && excluded.has(day);
    }),
  };
}
