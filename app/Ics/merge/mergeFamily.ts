import { hasOccurrences, type Series } from '../../Planner/edit/series';
import type { PlannerEvent } from '../../Planner/plan';
import { ruleDayOf } from '../../Planner/repeat/exceptions';
import { hasRuleDay } from '../../Planner/repeat/ruleDays';
import { dayOf, isAllDay, toSpan, toWallClock } from '../../Planner/time/days';
import type { Entry } from '../parse/entries';
import { minuteIn } from '../parse/stamps';
import { isOverADay, localSpan } from '../parse/timing';
import { NO_STYLE } from './categoryBook';
import { type Identity, type ImportSetting, oneOff } from './entryEvents';
import type { Family } from './families';
import { withKeptStyles } from './keptStyles';
import { buildMaster, exceptionsFor } from './masters';

/** What a family of the file's entries does to the plan. */
export interface Merge {
  replaced: Series[];
  parts: Series[];
}

const replacedMinute = ({ replaces, timing }: Entry, { device }: ImportSetting): number =>
  minuteIn(replaces ?? timing.start, device);

/** An instance that stands alone. Its id names the occurrence, so that a later file finds it. */
const instanceId = (uid: string, instance: Entry, setting: ImportSetting): string =>
  `${uid}@${replacedMinute(instance, setting)}`;

const standsAlone = ({ id }: PlannerEvent, uid: string): boolean => id.startsWith(`${uid}@`);

function eventOfItsOwn(
  uid: string,
  instance: Entry,
  known: Map<string, Series>,
  setting: ImportSetting,
  master?: Series,
): Series {
  const id = instanceId(uid, instance, setting);
  const kept = known.get(id)?.event ?? master?.event ?? NO_STYLE;
  const createdAt = known.get(id)?.event.createdAt ?? setting.context.now;
  return oneOff(instance, { ...kept, id, icsUid: uid, createdAt }, setting, master?.event.title);
}

/** Instances that came without their series, as an invitation's update does, replace nothing else. */
function mergeInstances({ uid, instances }: Family, old: Series[], setting: ImportSetting): Merge {
  const known = new Map(old.map((series) => [series.event.id, series]));
  const changed = new Map<string, Series | null>();
  const masters = old.filter(({ event }) => !standsAlone(event, uid));

  for (const instance of instances) {
    const ruleDayIn = ({ event }: Series): number =>
      dayOf(
        isAllDay(toSpan(event))
          ? (instance.replaces?.minute ?? NaN)
          : replacedMinute(instance, setting),
      );
    const found = masters.find((master) => hasRuleDay(master.event, ruleDayIn(master)));
    if (found && !found.event.recurrence) changed.set(found.event.id, null);
    const series = found?.event.recurrence ? (changed.get(found.event.id) ?? found) : undefined;
    if (series) {
      const ruleDay = ruleDayIn(series);
      changed.set(series.event.id, {
        event: series.event,
        exceptions: [
          ...series.exceptions.filter((one) => ruleDayOf(one) !== ruleDay),
          ...exceptionsFor(instance, series, ruleDay, setting),
        ],
      });
    }
    const isOwnEvent = !instance.isCancelled && (!series || isOverADay(instance.timing));
    changed.set(
      instanceId(uid, instance, setting),
      isOwnEvent ? eventOfItsOwn(uid, instance, known, setting, found) : null,
    );
  }
  return {
    replaced: old.filter(({ event }) => changed.has(event.id)),
    parts: [...changed.values()].filter((series) => series !== null),
  };
}

/** `old` is what the plan already has under the family's UID, the series that it was split from first. */
export function mergeFamily(family: Family, old: Series[], setting: ImportSetting): Merge {
  const { uid, masters } = family;
  if (masters.length === 0) return mergeInstances(family, old, setting);

  const known = new Map(old.map((series) => [series.event.id, series]));
  const instanceIds = new Set(
    family.instances.map((instance) => instanceId(uid, instance, setting)),
  );
  const heirs = old.filter(({ event }) => !instanceIds.has(event.id));
  const heirsByStart = new Map(
    heirs.map(({ event }) => [`${event.startAt} ${event.title}`, event]),
  );
  const identityOf = (master: Entry): Identity => {
    const key = `${toWallClock(localSpan(master.timing, setting.device).startMinute)} ${master.title}`;
    const heir = masters.length === 1 ? heirs[0]?.event : heirsByStart.get(key);
    heirsByStart.delete(key);
    if (heir && standsAlone(heir, uid)) return { ...heir, id: setting.context.newId() };
    // A later part of a split series answers to its own UID and to that of the series' first part.
    const names =
      master.origin && masters.length === 1
        ? { id: uid, icsUid: master.origin }
        : { id: setting.context.newId(), icsUid: uid };
    return heir ?? { ...names, createdAt: setting.context.now, ...NO_STYLE };
  };

  const parts: Series[] = [];
  let loose = family.instances;
  for (const master of masters) {
    const { series, absorbed } = buildMaster(master, loose, identityOf(master), setting);
    const taken = new Set(absorbed);
    loose = loose.filter((instance) => !taken.has(instance));
    if (series && (setting.isOwnFile || hasOccurrences(series)))
      parts.push(
        series.event.recurrence && masters.length === 1 ? withKeptStyles(series, old) : series,
      );
    else if (series?.exceptions.length === 0)
      setting.skip(master, 'its repeat ends before it begins');
  }
  const [head] = parts;
  for (const instance of loose) {
    if (!instance.isCancelled) parts.push(eventOfItsOwn(uid, instance, known, setting, head));
  }
  return { replaced: old, parts };
}
