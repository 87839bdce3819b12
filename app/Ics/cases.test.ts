import cases from '@test/fixtures/calendars/cases.json';
import { aContext, anEvent, aPlan } from '@test/plans';

import { deleteOccurrence, editOccurrence, occurrencesBetween } from '../Planner';
import { exportCalendar, importCalendar } from './index';

// Small files after public bug reports, each with every occurrence of 2027. Model-labelled.

const year = (plan) => occurrencesBetween(plan, '2027-01-01', '2028-01-01');
const on = (plan, date) => year(plan).find(({ startAt }) => startAt.startsWith(date));

test.each(cases)('$what', async ({ zone, steps, want, show }) => {
  const context = aContext({ now: '2027-01-06T08:00', timeZone: zone });
  let plan = aPlan();
  let exported;
  for (const { add, edit, scope, changes, allDates, ...step } of steps) {
    if (add)
      plan = { ...plan, events: [...plan.events, anEvent(add.title, add.startAt, add.endAt, add)] };
    else if (edit) plan = editOccurrence(plan, on(plan, edit), changes, scope, context);
    else if (step.delete) plan = deleteOccurrence(plan, on(plan, step.delete), scope, context);
    else if (step.export) exported = exportCalendar(plan, context, step.export);
    else {
      const text = step.import?.join('\r\n') ?? exported;
      ({ plan } = await importCalendar(text, plan, context, { allDates }));
    }
  }
  const shown = (one) =>
    show === 'reminder' ? one.reminder?.offsetMinutes : JSON.stringify(one[show]);
  expect(
    year(plan).map(
      (one) =>
        `${one.startAt.replace('T', ' ')}-${one.endAt.slice(11)} ${one.title}${show ? ` ${show}=${shown(one)}` : ''}`,
    ),
  ).toEqual(want);
});
