import { minuteOfDay, MINUTES_PER_DAY } from './time';

export type Half = 'am' | 'pm';

export const MINUTES_PER_HALF = MINUTES_PER_DAY / 2;

export const halfOf = (minute: number): Half =>
  minuteOfDay(minute) < MINUTES_PER_HALF ? 'am' : 'pm';
