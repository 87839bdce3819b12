import { storedPlan } from './app';

/** The stored times of each event, as `MM-DD HH:mm → MM-DD HH:mm`; a same-day end gives only its time. */
export const storedTimes = async (page) =>
  (await storedPlan(page)).events.map(({ startAt, endAt }) => {
    const [start, end] = [startAt, endAt].map((time) => time.slice(5).replace('T', ' '));
    return `${start} → ${start.slice(0, 5) === end.slice(0, 5) ? end.slice(6) : end}`;
  });
