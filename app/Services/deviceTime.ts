import type { ClockReading } from '@Planner/time/realTime';
import { tz } from '@Planner/time/recentZones';
import { isKnownZone, wallMinuteAt } from '@Planner/time/zones';
import { getCalendars } from 'expo-localization';

/** Asks the system for its zone each time: Hermes' `Date` keeps the old one until a restart. */
export function readNow(): ClockReading {
  const named = getCalendars()[0].timeZone;
  const timeZone = named && isKnownZone(named) ? named : tz.guess(true);
  const instantMs = Date.now();
  return { minute: wallMinuteAt(instantMs, timeZone), instantMs, timeZone };
}
