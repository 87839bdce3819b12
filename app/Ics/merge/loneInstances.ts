import { hasOccurrences, type Series } from '../../Planner/edit/series';
import type { PlannerEvent, SeriesException } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { hasRuleDay } from '../../Planner/repeat/ruleDays';
import {
  type Day,
  dayOf,
  durationOf,
  isAllDay,
  minuteOfDay,
  toSpan,
} from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import { dayNamedBy, minuteIn, nameOfStamp, type Stamp, UTC } from '../parse/stamps';
import { isOverADay, type Timing } from '../parse/timing';
import { grouped, type Work } from '../turns';
import type { Family } from './families';
import { correctedRuleDays, instanceInId } from './formatOne';
import { instanceFinder, updatesIn } from './knownSeries';
import { BLANK, contentOf, exceptionFor, oneOff, timingWithin } from './records';
import type { ImportSetting, Merge } from './report';
import { remarkOn } from './shapes';
import { fingerprintOf, versionOf } from './versions';

/** A stored series as the file's instances change it. */
interface Target {
  event: PlannerEvent;
  byRuleDay: Map<Day, SeriesException[]>;
  corrected: Map<number, Day>;
}

/** By the day alone if need be, since the user may have given the series another time. */
function ruleDayIn({ event, corrected }: Target, stamp: Stamp, device: string): Day {
  const span = toSpan(event);
  if (stamp.isDate || (isAllDay(span) && !event.timeZone)) return stamp.day;
  const zone = event.timeZone ?? null;
  const start = { minute: span.startMinute, isDate: false, zone, day: dayOf(span.startMinute) };
  const minute = minuteIn(stamp, zone ?? device);
  const isMidnight = stamp.zone !== UTC && minuteOfDay(stamp.minute) === 0;
  const named = isMidnight || !zone ? dayNamedBy(stamp, start, device) : null;
  return corrected.get(minute) ?? named ?? dayOf(minute);
}

function timingLike(instance: Entry, event: PlannerEvent | undefined): Timing {
  if (!event) return instance.timing;
  const span = toSpan(event);
  return timingWithin(instance, durationOf(span), isAllDay(span));
}

/** The first part remembers the updates, so that one which comes again is known. */
function withUpdates([first, ...rest]: Series[], updates: Record<string, string>): Series[] {
  if (!first?.event.source) return first ? [first, ...rest] : [];
  return [
    { ...first, event: { ...first.event, source: { ...first.event.source, updates } } },
    ...rest,
  ];
}

/** Instances that came without their series, as an invitation's update does, replace nothing else. */
export function* mergeLoneInstances(
  { uid, loneInstances }: Family,
  old: Series[],
  setting: ImportSetting,
): Work<Merge> {
  const { context, report } = setting;
  const findSingles = yield* instanceFinder(old, context.timeZone);
  const targets: Target[] = [];
  const singles = new Set<Series>();
  for (const series of old) {
    const { event, exceptions } = series;
    if (event.recurrence && !event.source?.instance && instanceInId(event) === undefined) {
      const byRuleDay = yield* grouped(exceptions, ruleDayOf);
      targets.push({ event, byRuleDay, corrected: correctedRuleDays(series) });
    } else singles.add(series);
  }
  const lead = targets[0]?.event ?? old[0]?.event;
  const updates = updatesIn(old);
  let isChanged = false;

  for (const instance of loneInstances) {
    const stamp = instance.replaces ?? instance.timing.start;
    const [name, event] = [nameOfStamp(stamp), { master: instance, instances: [] }];
    const version = yield* versionOf(event);
    const found = findSingles(stamp).filter((series) => singles.has(series));
    const dayIn = (one: Target): Day => ruleDayIn(one, stamp, context.timeZone);
    const target = targets.find((one) => hasRuleDay(one.event, dayIn(one)));
    const known = found[0]?.event ?? target?.event;
    const isLeftAlone = updates[name] === version && known !== undefined;
    remarkOn(event, null, isLeftAlone, setting);
    if (isLeftAlone || (instance.isCancelled && !lead)) {
      report.updated += Number(isLeftAlone && !instance.isCancelled);
      report.unchanged += Number(isLeftAlone && !instance.isCancelled);
      continue;
    }

    isChanged = true;
    updates[name] = version;
    if (instance.isCancelled && known) report.removed.push(known.title);
    if (!instance.isCancelled) report[known ? 'updated' : 'added'] += 1;
    if (!instance.isCancelled && known) report.overwritten.push(known.title);
    for (const series of found) singles.delete(series);
    const timing = timingLike(instance, known ?? lead);
    if (target) {
      const exception = exceptionFor(instance, timing, target.event, dayIn(target), setting);
      target.byRuleDay.set(dayIn(target), exception ? [exception] : []);
    }
    if (instance.isCancelled || (target && !isOverADay(timing))) continue;

    const { id = context.newId(), createdAt = context.now } = found[0]?.event ?? {};
    const seriesId = target ? id : (known ?? lead)?.seriesId;
    // With its series' version, so that the series' own file leaves it alone while that is unchanged.
    const source = (known ?? lead)?.source ?? { version, fingerprint: fingerprintOf(instance) };
    const identity = { id, icsUid: uid, createdAt, ...(seriesId && { seriesId }) };
    const content = contentOf(instance, known ?? lead ?? BLANK, setting);
    singles.add(
      oneOff(
        { ...identity, source: { ...source, updates: undefined, instance: name } },
        content,
        timing,
        setting,
      ),
    );
  }
  if (!isChanged) return { replaced: [], parts: [] };

  const parts = [
    ...targets.map(({ event, byRuleDay }) => ({
      event,
      exceptions: [...byRuleDay.values()].flat(),
    })),
    ...singles,
  ];
  return { replaced: old, parts: withUpdates(parts.filter(hasOccurrences), updates) };
}
