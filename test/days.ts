import { anEvent, aPlan, inCategory, repeat } from './plans';

const TODAY = '2027-01-06';
const CATEGORIES = ['work', 'health', 'personal', 'social', 'study'];

/** An ordinary week around Wednesday 6 January 2027. */
export const ordinaryPlan = () =>
  aPlan([
    anEvent('Sleep', '2027-01-03T23:00', '2027-01-04T06:30', {
      categoryId: null,
      color: '#B794F6',
      recurrence: repeat('daily'),
    }),
    anEvent('Run', '2027-01-04T07:00', '08:00', {
      ...inCategory('health'),
      location: 'River path',
      recurrence: repeat('weekdays'),
    }),
    anEvent('Standup', '2027-01-04T09:00', '09:30', { recurrence: repeat('weekdays') }),
    anEvent('Deep work', `${TODAY}T10:00`, '13:00'),
    anEvent('Call', `${TODAY}T10:30`, '11:30', inCategory('social')),
    anEvent('Lunch', `${TODAY}T13:00`, '14:00', { ...inCategory('personal'), location: 'Canteen' }),
    anEvent('Review', `${TODAY}T15:00`, '17:00', { location: 'Room 4' }),
    anEvent('Class', `${TODAY}T16:00`, '18:00', {
      ...inCategory('study'),
      recurrence: repeat('weekly'),
    }),
    anEvent('Dinner', `${TODAY}T19:30`, '21:00', inCategory('social')),
    anEvent('Thesis draft', '2027-01-07T14:00', '17:00', {
      ...inCategory('study'),
      location: 'Library',
    }),
    anEvent('Workshop', '2027-01-08T10:00', '15:30', { location: 'Room 2' }),
  ]);

const TITLES = [
  'Sync',
  'Design review',
  '1:1',
  'Interview',
  'Planning',
  'Email',
  'Gym',
  'Call Ana',
];
const LENGTHS = [30, 60, 15, 90, 45, 120, 5, 60, 30];
const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Forty events on that Wednesday, with more overlaps than lanes at 10:00. */
export const crowdedDay = () =>
  Array.from({ length: 40 }, (_, index) => {
    const start = index < 34 ? 330 + index * 30 : 600 + (index - 34) * 10;
    const end = start + LENGTHS[index % LENGTHS.length];
    return anEvent(TITLES[index % TITLES.length], `${TODAY}T${clock(start)}`, clock(end), {
      id: `crowded-${index}`,
      ...inCategory(CATEGORIES[index % CATEGORIES.length]),
    });
  });
