const RULES = {
  daily: 'FREQ=DAILY',
  weekdays: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  weekly: 'FREQ=WEEKLY',
  biweekly: 'FREQ=WEEKLY;INTERVAL=2',
  monthly: 'FREQ=MONTHLY',
  yearly: 'FREQ=YEARLY',
};

const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** RFC 5545 leaves a start outside the rule undefined, so this gives the first chosen day. */
function firstChosen(startAt, days) {
  const date = new Date(`${startAt}Z`);
  while (!days.includes(date.getUTCDay() || 7)) date.setUTCDate(date.getUTCDate() + 1);
  return date.toISOString().slice(0, 16);
}

/** A series as RFC 5545 text in UTC. It shares no code with the app's exporter, on purpose. */
export function toRruleText({ startAt, recurrence: { freq, endType, until, count, days } }) {
  const compact = (time) => `${time.replace(/[-:]/g, '')}00Z`;
  const ending = {
    never: '',
    count: `;COUNT=${count}`,
    until: `;UNTIL=${compact(`${until}T23:59`)}`,
  }[endType];
  const start = days ? firstChosen(startAt, days) : startAt;
  const chosen = days ? `;WKST=MO;BYDAY=${days.map((day) => WEEKDAYS[day - 1]).join()}` : '';
  return `DTSTART:${compact(start)}\nRRULE:${RULES[freq]}${chosen}${ending}`;
}
