import { STARTING_CATEGORIES } from '../app/Planner/categories';

export const repeat = (freq, ending: { until?: string; count?: number } = {}) => ({
  freq,
  endType: ending.until ? 'until' : ending.count ? 'count' : 'never',
  until: ending.until ?? null,
  count: ending.count ?? null,
});

/** An event whose id is its title. `end` is a whole wall-clock time, or `HH:mm` on the same day. */
export const anEvent = (title, startAt, end, more = {}) => ({
  id: title,
  title,
  startAt,
  endAt: end.length === 5 ? `${startAt.slice(0, 11)}${end}` : end,
  categoryId: 'work',
  color: '#7C93FF',
  location: '',
  notes: '',
  recurrence: null,
  reminder: null,
  icsUid: null,
  createdAt: '2027-01-01T08:00',
  updatedAt: '2027-01-01T08:00',
  ...more,
});

export const inCategory = (id) => ({
  categoryId: id,
  color: STARTING_CATEGORIES.find((category) => category.id === id).color,
});

export const aPlan = (events = [], exceptions = []) => ({
  events,
  exceptions,
  categories: STARTING_CATEGORIES,
});

let lastId = 0;

export const aContext = (more = {}) => ({
  now: '2027-01-06T10:10',
  timeZone: 'Europe/London',
  newId: () => `new-${++lastId}`,
  ...more,
});

/** A plan and settings as the storage holds them in format 1, by key. */
export const storedEntries = (plan, settings = {}) => ({
  'plan.head': JSON.stringify({
    format: 1,
    events: 'plan.events.seed',
    exceptions: 'plan.exceptions.seed',
    categories: 'plan.categories.seed',
  }),
  'plan.events.seed': JSON.stringify(plan.events),
  'plan.exceptions.seed': JSON.stringify(plan.exceptions),
  'plan.categories.seed': JSON.stringify(plan.categories),
  settings: JSON.stringify({
    clockFormat: '24',
    theme: 'system',
    defaultReminder: null,
    onboarded: true,
    upcomingFolded: false,
    ...settings,
  }),
});
