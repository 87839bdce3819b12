import { durationOf, MINUTES_PER_DAY, MS_PER_MINUTE, type Span } from '../../Planner/time/days';
import { nameOfRules, rulesNamed, rulesSince, yearOf } from '../../Planner/time/zoneRules';
import { instantOf, wallMinuteAt } from '../../Planner/time/zones';
import { type Stamp, UTC } from '../parse/stamps';
import { isOverADay, minutesOf, type Timing } from '../parse/timing';

/** Times as they are stored: on a zone's clock, or on the wall clock without one. */
export interface Placed extends Span {
  timeZone: string | undefined;
}

const hasOwnRules = (zone: string): boolean => zone.includes(';');

/** A start's zone as a series stores it: a file's own rules go without their history. */
export function storedZone({ zone, minute }: Stamp): string | undefined {
  const rules = zone && hasOwnRules(zone) && rulesNamed(zone);
  return rules ? nameOfRules(rulesSince(rules, yearOf(minute) - 1)) : (zone ?? undefined);
}

/** From its start, by the clock that it is written on. Days end at 23:59. */
export const spanAsWritten = (timing: Timing): Span => ({
  startMinute: timing.start.minute,
  endMinute: timing.start.minute + minutesOf(timing) - Number(timing.start.isDate),
});

/** One occurrence on the clock of `wanted`, unless a clock change there would alter its instants. */
export function place(timing: Timing, wanted?: string): Placed {
  const { start, wallMinutes, realMinutes } = timing;
  if (!start.zone) return { ...spanAsWritten(timing), timeZone: undefined };
  // A single event needs no rules to keep its instant.
  const timeZone = wanted ?? (hasOwnRules(start.zone) ? UTC : start.zone);
  if (timeZone === start.zone && realMinutes === 0) return { ...spanAsWritten(timing), timeZone };

  const startMs = instantOf(start.minute, start.zone);
  const endMs = instantOf(start.minute + wallMinutes, start.zone) + realMinutes * MS_PER_MINUTE;
  const [startMinute, endMinute] = [wallMinuteAt(startMs, timeZone), wallMinuteAt(endMs, timeZone)];
  const length = durationOf({ startMinute, endMinute });
  if (isOverADay(timing)) return { startMinute, endMinute, timeZone };

  const isExact =
    instantOf(startMinute, timeZone) === startMs &&
    instantOf(endMinute, timeZone) === endMs &&
    length <= MINUTES_PER_DAY;
  if (!isExact && timeZone !== UTC) return place(timing, UTC);
  // A start in an hour that the clocks skip moves forward, and may pass the end.
  const kept = length > 0 ? Math.min(length, MINUTES_PER_DAY) : minutesOf(timing);
  return { startMinute, endMinute: startMinute + kept, timeZone };
}
