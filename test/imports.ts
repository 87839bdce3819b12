import { importCalendar } from '../app/Ics';
import { occurrencesBetween } from '../app/Planner';
import { categoryOf } from '../app/Planner/categories';
import { vcalendar, vevent } from './calendars';
import { aContext, aPlan } from './plans';

export const TUESDAY = 'UID:a | SUMMARY:A | DTSTART:20270105T100000 | DTEND:20270105T110000';

/** Imports events, each written as for `vevent`, and any whole components. London is the default. */
export const read = (events, plan = aPlan(), { allDates, ...context }: any = {}) =>
  importCalendar(
    vcalendar(...[events].flat().map((one) => (one.startsWith('BEGIN:') ? one : vevent(one)))),
    plan,
    aContext(context),
    { allDates },
  );

export const planOf = async (...args: Parameters<typeof read>) => (await read(...args)).plan;

export const all = (plan, from = '2027-01-01', to = '2027-02-01') =>
  occurrencesBetween(plan, from, to);

export const shown = (plan, ...range) =>
  all(plan, ...range).map(
    ({ title, startAt, endAt }) => `${title} ${startAt.slice(5)} ${endAt.slice(5)}`,
  );

export const starts = (plan, ...range) =>
  all(plan, ...range).map(({ startAt }) => startAt.slice(5));

/** All that a user can see of each of a plan's `occurrences`, in a fixed order. */
export const looksOf = (plan, occurrences) =>
  occurrences
    .map(({ startAt, endAt, title, location, notes, color, reminder, categoryId }) =>
      JSON.stringify([
        startAt,
        endAt,
        title,
        location,
        notes,
        color,
        reminder,
        categoryOf(plan.categories, categoryId).name,
      ]),
    )
    .sort();

export const reasons = (remarks) => remarks.map(({ reason }) => reason);
