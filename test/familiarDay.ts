import { anEvent, inCategory } from './plans';

/** A time-blocker's working day: 14 blocks back to back, two of them with the same title. */
export const FAMILIAR_DAY = [
  ['Run', '07:00', '07:45', 'health'],
  ['Breakfast', '07:45', '08:15', 'personal'],
  ['Commute', '08:15', '08:50', 'personal'],
  ['Email', '08:50', '09:30', 'work'],
  ['Deep work', '09:30', '11:30', 'work'],
  ['Review', '11:30', '12:30', 'work'],
  ['Lunch', '12:30', '13:30', 'social'],
  ['Design', '13:30', '15:00', 'work'],
  ['Email', '15:00', '15:20', 'work'],
  ['Client call', '15:20', '16:30', 'work'],
  ['Spanish', '16:30', '17:30', 'study'],
  ['Gym', '17:30', '19:00', 'health'],
  ['Dinner', '19:00', '20:00', 'personal'],
  ['Read', '20:00', '21:00', 'study'],
];

export const blocksOn = (date, blocks = FAMILIAR_DAY) =>
  blocks.map(([title, start, end, category = 'work']) =>
    anEvent(title, `${date}T${start}`, end, { id: `${date} ${start}`, ...inCategory(category) }),
  );
