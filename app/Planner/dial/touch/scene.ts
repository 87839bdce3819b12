import type { Occurrence, Plan } from '../../plan';
import { occurrenceKey, occurrencesBetween } from '../../repeat/occurrences';
import type { ClockFormat } from '../../text/format';
import { dayOf, isAllDay, toDayId } from '../../time/days';
import type { Arc } from '../layout/arcs';
import type { Band } from '../layout/geometry';
import type { Period } from '../layout/period';

/** What lies under a touch. */
export interface DialScene {
  plan: Plan;
  format: ClockFormat;
  period: Period;
  ring: Band;
  arcs: readonly Arc[];
}

/** The timed events that a touch can meet. It runs on through midnight, so they span three days. */
export function neighboursIn({ plan, period }: DialScene, exceptKey?: string): Occurrence[] {
  const day = dayOf(period.startMinute);
  return occurrencesBetween(plan, toDayId(day - 1), toDayId(day + 2)).filter(
    (other) => !isAllDay(other) && occurrenceKey(other) !== exceptKey,
  );
}
