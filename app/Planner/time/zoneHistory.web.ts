import { MINUTES_PER_HOUR, MS_PER_MINUTE } from './days';
import type { Offsets } from './zoneRules';

/** A browser has every zone's history built in, so its bundle goes without. */
export function historyOf(ianaName: string): Offsets {
  const format = new Intl.DateTimeFormat('en', { timeZone: ianaName, timeZoneName: 'longOffset' });
  return (utcMinute) => {
    const [, sign, hours = 0, minutes = 0, seconds = 0] =
      /GMT([+-])(\d\d):(\d\d)(?::(\d\d))?/.exec(format.format(utcMinute * MS_PER_MINUTE)) ?? [];
    const offset = Number(hours) * MINUTES_PER_HOUR + Number(minutes) + Number(seconds) / 60;
    return sign === '-' ? -offset : offset;
  };
}
