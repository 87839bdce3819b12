import { wallMinuteAt } from '@Planner/zone';
import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';

export interface Now {
  /** The wall clock, in minutes since 1970. */
  minute: number;
  instantMs: number;
  timeZone: string;
}

/** Asks the system for its zone each time: Hermes' `Date` keeps the old one until a restart. */
export function readNow(): Now {
  const named = getCalendars()[0].timeZone;
  const timeZone = named && moment.tz.zone(named) ? named : moment.tz.guess(true);
  const instantMs = Date.now();
  return { minute: wallMinuteAt(instantMs, timeZone), instantMs, timeZone };
}
