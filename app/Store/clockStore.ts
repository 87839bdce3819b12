import { dayOf, MS_PER_MINUTE } from '@Planner/time/days';
import { readNow } from '@Services/deviceTime';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { showPlanInZone } from './planStore';

/** The app's one clock. It ticks on the minute, and on return from the background. */
export const useClock = create(readNow);

export const useToday = (): number => useClock((now) => dayOf(now.minute));

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    const now = readNow();
    showPlanInZone(now.timeZone);
    useClock.setState(now);
    timer = setTimeout(tick, MS_PER_MINUTE - (now.instantMs % MS_PER_MINUTE));
  };
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') tick();
  });
  tick();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
