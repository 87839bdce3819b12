import { type Period, periodHolding, periodOf } from '@Planner/dial/layout/period';
import { liftIn } from '@Planner/dial/touch/dialState';
import type { Minute } from '@Planner/time/days';
import { useDial } from '@Store/dialStore';
import { useClockFormat } from '@Store/settingsStore';
import { useView } from '@Store/viewStore';
import { useMemo } from 'react';

function usePeriodFrom(startMinute: Minute): Period {
  const format = useClockFormat();
  return useMemo(() => periodHolding(startMinute, format), [startMinute, format]);
}

/** The day, or the half of it, that the user chose. */
export function useChosenPeriod(): Period {
  const format = useClockFormat();
  return usePeriodFrom(useView(({ day, half }) => periodOf(day, half, format).startMinute));
}

/** The period on the dial: the chosen one, unless a drag has carried on into the other half. */
export function useShownPeriod(): Period {
  const { startMinute } = useChosenPeriod();
  return usePeriodFrom(useDial((dial) => liftIn(dial)?.period.startMinute ?? startMinute));
}
