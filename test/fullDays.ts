import { addDays } from '../app/Planner/time/days';
import { anEvent, inCategory } from './plans';

/** Events from lines such as `09:00 09:30 work Standup`. An earlier end is on the next day. */
const eventsOn = (date, lines) =>
  lines.map((line) => {
    const [start, end, category, ...words] = line.split(' ');
    const endAt = `${end > start ? date : addDays(date, 1)}T${end}`;
    const more = { id: `${date} ${line}`, ...inCategory(category) };
    return anEvent(words.join(' '), `${date}T${start}`, endAt, more);
  });

export const sixteenMeetings = () =>
  eventsOn('2027-01-06', [
    '08:00 08:30 work Inbox',
    '08:30 09:00 work Standup',
    '09:00 09:30 work 1:1 Priya',
    '09:30 10:30 work Sprint planning',
    '10:30 11:00 work Client: Acme',
    '11:00 11:30 work Client: Birch',
    '11:30 12:00 work Hiring sync',
    '12:00 13:00 personal Lunch with Sam',
    '13:00 14:00 work Design review',
    '14:00 14:30 work 1:1 Marco',
    '14:30 15:30 work Quarterly roadmap',
    '15:00 15:30 work Vendor call',
    '15:30 16:00 work Budget',
    '16:00 16:45 work Interview',
    '16:45 17:00 work Debrief',
    '17:00 18:00 social Team drinks',
  ]);

export const fourteenBlocks = () => [
  ...eventsOn('2027-01-05', ['23:00 06:30 study Sleep']),
  ...eventsOn('2027-01-06', [
    '06:30 07:15 health Run',
    '07:15 08:00 personal Breakfast',
    '08:00 09:00 work Email',
    '09:00 11:30 work Deep work',
    '11:30 12:30 work Code review',
    '12:30 13:30 personal Lunch',
    '13:30 15:00 work Write proposal',
    '15:00 15:30 work Admin',
    '15:30 17:00 work Client call',
    '17:30 18:30 health Gym',
    '19:00 20:30 social Dinner with Ana',
    '21:00 22:00 study Spanish',
    '23:00 06:30 study Sleep',
  ]),
];

export const nightShift = () => [
  ...eventsOn('2027-01-05', ['22:00 06:00 work Night shift']),
  ...eventsOn('2027-01-06', [
    '02:00 02:30 personal Break',
    '05:30 06:00 work Handover',
    '07:30 14:30 study Sleep',
    '15:30 16:30 health Swim',
    '18:00 19:30 social Family dinner',
    '21:15 22:00 personal Commute',
    '22:00 06:00 work Night shift',
    '22:00 22:30 work Ward round',
  ]),
];
