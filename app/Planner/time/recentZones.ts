// This build replaces `moment.tz` for the whole program, so nothing else imports moment-timezone.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { MS_PER_MINUTE, type Span } from './days';

/** Every zone's name, but only its clock changes of the years round the library's release. */
export const tz = moment.tz as typeof moment.tz & {
  Zone: new (packed?: string) => moment.MomentZone;
};

const changes = tz.zone('Europe/London')?.untils.filter(Number.isFinite) ?? [];

/** The minutes of UTC for which `tz` is right. The build names no years, so London's changes tell. */
export const RECENT: Span = {
  startMinute: Math.min(...changes) / MS_PER_MINUTE,
  endMinute: Math.max(...changes) / MS_PER_MINUTE,
};
