const RULES = {
  daily: 'FREQ=DAILY',
  weekdays: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  weekly: 'FREQ=WEEKLY',
  biweekly: 'FREQ=WEEKLY;INTERVAL=2',
  monthly: 'FREQ=MONTHLY',
  yearly: 'FREQ=YEARLY',
};

/** A series as RFC 5545 text in UTC. It shares no code with the app's exporter, on purpose. */
export function toRruleText({ startAt, recurrence: { freq, endType, until, count } }) {
  const compact = (time) => `${time.replace(/[-:]/g, '')}00Z`;
  const ending = {
    never: '',
    count: `;COUNT=${count}`,
    until: `;UNTIL=${compact(`${until}T23:59`)}`,
  }[endType];
  return `DTSTART:${compact(startAt)}\nRRULE:${RULES[freq]}${ending}`;
}
