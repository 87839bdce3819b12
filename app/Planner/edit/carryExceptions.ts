import type { Plan, PlannerEvent, SeriesException } from '../plan';
import { deletionOf, fieldDifferences, ruleDayOf, spanOnClock } from '../repeat/exceptions';
import { occurrenceOn } from '../repeat/occurrences';
import { isRuleDay, type Rule, ruleOf } from '../repeat/ruleDays';
import {
  type Day,
  dayOf,
  durationOf,
  isSameSpan,
  minuteOfDay,
  MINUTES_PER_DAY,
  shiftSpan,
  type Span,
  toSpan,
  toTimes,
} from '../time/days';
import { isPlaced, type SeriesEdit } from './classify';
import type { Rewrite } from './rewrite';
import type { Part } from './series';

/** An event with what is needed of it for every exception read once. */
interface Frame {
  event: PlannerEvent;
  rule: Rule;
  firstSpan: Span;
}

interface Host extends Frame {
  rewrite: Rewrite;
  /** The rule days that are spoken for, each with its exception if it needs one. */
  taken: Map<Day, SeriesException | null>;
}

/** What became of an edited occurrence. */
export interface Carried {
  rewrite: Rewrite;
  before: SeriesException;
  /** The event and the rule day that it is now laid over. */
  event: PlannerEvent;
  ruleDay: Day;
  /** Null when it no longer differs from the series. */
  after: SeriesException | null;
  /** False when the series has no day left for it. */
  isInSeries: boolean;
}

const frameOf = (event: PlannerEvent): Frame => ({
  event,
  rule: ruleOf(event),
  firstSpan: toSpan(event),
});

/** The series' own times on a rule day, on the clock of `zone`. */
function usualSpan(plan: Plan, frame: Frame, ruleDay: Day, zone: string | undefined): Span {
  const days = ruleDay - dayOf(frame.firstSpan.startMinute);
  const span = shiftSpan(frame.firstSpan, days * MINUTES_PER_DAY);
  return spanOnClock(plan, span, frame.event.timeZone, zone);
}

export const isSameTimeOfDay = (a: Span, b: Span): boolean =>
  minuteOfDay(a.startMinute) === minuteOfDay(b.startMinute) && durationOf(a) === durationOf(b);

/** An edited occurrence that is looking for a rule day. Its spans are on its exception's clock. */
interface Guest {
  home: Host;
  exception: SeriesException;
  oldRuleDay: Day;
  ruleDay: Day;
  oldSpan: Span | null;
  span: Span | null;
}

function guestOf(
  plan: Plan,
  old: Frame,
  home: Host,
  exception: SeriesException,
  slide: number,
): Guest {
  const { override, timeZone } = exception;
  const oldRuleDay = ruleDayOf(exception);
  const ruleDay = home.rewrite.moveDay(oldRuleDay);
  const { startAt, endAt } = override ?? {};
  if (!startAt && !endAt)
    return { home, exception, oldRuleDay, ruleDay, oldSpan: null, span: null };

  const oldSpan =
    startAt && endAt ? toSpan({ startAt, endAt }) : occurrenceOn(old.event, oldRuleDay, override);
  const usualBefore = usualSpan(plan, old, oldRuleDay, timeZone);
  // One that was only moved to another day takes the series' new time. A time of its own stays.
  const span = isSameTimeOfDay(oldSpan, usualBefore)
    ? shiftSpan(
        usualSpan(plan, home, ruleDay, timeZone),
        oldSpan.startMinute - usualBefore.startMinute,
      )
    : shiftSpan(oldSpan, (ruleDay - slide - oldRuleDay) * MINUTES_PER_DAY);
  return { home, exception, oldRuleDay, ruleDay, oldSpan, span };
}

/** The guest's exception on a host's rule day: the very same record, if nothing in it changes. */
function exceptionFor(plan: Plan, guest: Guest, host: Host, ruleDay: Day): SeriesException | null {
  const { home, exception, oldSpan } = guest;
  const { timeZone, override: oldOverride } = exception;
  // In another part it still looks as it did in its own.
  const isAway = host !== home;
  const details = isAway ? { ...home.event, ...oldOverride } : (oldOverride ?? {});
  const span = guest.span ?? (isAway ? usualSpan(plan, home, ruleDay, timeZone) : null);
  const fields = fieldDifferences(host.event, details);
  const hasTimes = span !== null && !isSameSpan(span, usualSpan(plan, host, ruleDay, timeZone));
  const size = Object.keys(fields).length + (hasTimes ? 2 : 0);
  if (size === 0) return null;

  const isSame =
    host.event.id === exception.eventId &&
    ruleDay === guest.oldRuleDay &&
    size === Object.keys(oldOverride ?? {}).length &&
    (!hasTimes || (oldSpan !== null && isSameSpan(span, oldSpan)));
  if (isSame) return exception;
  return {
    ...deletionOf(host.event, ruleDay),
    kind: 'modified',
    override: hasTimes ? { ...fields, ...toTimes(span) } : fields,
    ...(hasTimes && timeZone && { timeZone }),
  };
}

const isFree = (host: Host, day: Day): boolean => !host.taken.has(day) && isRuleDay(host.rule, day);

/**
 * The one way that exceptions cross an edit, whether it shifts a series, changes its repeat or ends
 * it. `open` is the open occurrence's exception, which has first pick of a day.
 */
export function carryExceptions(
  plan: Plan,
  rewrites: Rewrite[],
  open: SeriesException,
  edit: SeriesEdit,
): { parts: Part[]; carried: Carried[] } {
  const isKept = ({ before, event }: Rewrite): boolean =>
    !before.isReached && event === before.event;
  const hosts = rewrites
    .filter((rewrite) => !isKept(rewrite))
    .map((rewrite): Host => ({ ...frameOf(rewrite.event), rewrite, taken: new Map() }));
  // A new pattern deals the days out afresh among the reached parts.
  const shared = hosts.filter(
    ({ rewrite }) => edit.days?.kind === 'repeat' && rewrite.before.isReached,
  );
  const hostFor = (home: Host, day: Day): Host | undefined =>
    (shared.includes(home) ? shared : [home]).find((host) => isFree(host, day));

  const carried: Carried[] = [];
  const settle = (guest: Guest, host: Host | undefined, ruleDay: Day): void => {
    const after = exceptionFor(plan, guest, host ?? guest.home, ruleDay);
    host?.taken.set(ruleDay, after);
    const { event } = host ?? guest.home;
    const { rewrite } = guest.home;
    carried.push({ rewrite, before: guest.exception, event, ruleDay, after, isInSeries: !!host });
  };
  const settleOn = (guest: Guest, day: Day): boolean => {
    const host = hostFor(guest.home, day);
    if (host) settle(guest, host, day);
    return host !== undefined;
  };

  for (const home of hosts) {
    for (const day of home.rewrite.surplus) {
      if (isFree(home, day)) home.taken.set(day, deletionOf(home.event, day));
    }
  }

  const guests: Guest[] = [];
  for (const home of hosts) {
    const { event, exceptions, isReached } = home.rewrite.before;
    const old = frameOf(event);
    for (const exception of exceptions) {
      if (exception.kind === 'deleted') continue;
      const guest = guestOf(plan, old, home, exception, isReached ? edit.slide : 0);
      if (exception !== open) {
        if (isRuleDay(old.rule, guest.oldRuleDay)) guests.push(guest);
        continue;
      }
      const ruleDay =
        edit.days?.kind === 'repeat' && edit.changesDay ? edit.days.day : guest.ruleDay;
      guests.unshift({ ...guest, ruleDay, span: isPlaced(edit) ? edit.span : guest.span });
    }
  }

  for (const guest of guests.filter((one) => !settleOn(one, one.ruleDay))) {
    // Under a new pattern, one that was moved stands in for the day on which it is shown.
    const { home, span, exception } = guest;
    const shown = span && spanOnClock(plan, span, exception.timeZone, home.event.timeZone);
    const standsIn = shown && shared.includes(home) && settleOn(guest, dayOf(shown.startMinute));
    if (!standsIn) settle(guest, undefined, guest.ruleDay);
  }

  const isShownElsewhere = showsDay(shared.map(({ rewrite }) => rewrite.before));
  for (const home of hosts) {
    for (const exception of home.rewrite.before.exceptions) {
      if (exception.kind !== 'deleted') continue;
      const oldRuleDay = ruleDayOf(exception);
      const day = home.rewrite.moveDay(oldRuleDay);
      const host = hostFor(home, day);
      if (!host || (shared.includes(home) && isShownElsewhere(day))) continue;
      const isSame = host === home && day === oldRuleDay;
      host.taken.set(day, isSame ? exception : deletionOf(host.event, day));
    }
  }

  const parts = hosts.map(({ event, taken }) => ({
    event,
    exceptions: [...taken.values()].filter((exception) => exception !== null),
  }));
  return { parts: [...rewrites.filter(isKept).map(({ before }) => before), ...parts], carried };
}

/** Parts can overlap, and a day that one cancels is not cancelled while another still shows it. */
function showsDay(parts: Part[]): (day: Day) => boolean {
  const plainDays = parts.map(({ event, exceptions }) => ({
    rule: ruleOf(event),
    excepted: new Set(exceptions.map(ruleDayOf)),
  }));
  return (day) =>
    plainDays.some(({ rule, excepted }) => isRuleDay(rule, day) && !excepted.has(day));
}
