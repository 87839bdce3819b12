import cases from '@test/fixtures/repeats.json';
import { aContext, aPlan, inCategory } from '@test/plans';

import { exportCalendar, importCalendar } from '../../Ics';
import { deleteOccurrence, editOccurrence, occurrencesBetween } from '..';
import { addEvent } from './events';

const BLANK = { ...inCategory('study'), location: '', notes: '', reminder: null };

const all = (plan) => occurrencesBetween(plan, '2027-01-01', '2028-01-01');
const on = (plan, date) => all(plan).find(({ startAt }) => startAt.startsWith(date));

async function after(plan, step, context) {
  if (step.add) return addEvent(plan, { ...BLANK, ...step.add }, context);
  if (step.edit)
    return editOccurrence(plan, on(plan, step.edit), step.changes, step.scope, context);
  if (step.delete) return deleteOccurrence(plan, on(plan, step.delete), step.scope, context);
  return (await importCalendar(exportCalendar(plan, context), aPlan(), context)).plan;
}

test.each(cases)('$what', async ({ zone, steps, want, show }) => {
  let plan = aPlan();
  for (const step of steps) plan = await after(plan, step, aContext({ timeZone: zone }));
  const lines = all(plan).map((one) => {
    const line = `${one.startAt.replace('T', ' ')}-${one.endAt.slice(11)} ${one.title}`;
    return show ? `${line} ${show}="${one[show]}"` : line;
  });
  expect(lines).toEqual(want);
});

test('a split series is still one after an export and an import', async () => {
  const [add, split, retime] = cases[0].steps;
  let plan = aPlan();
  for (const step of [add, split, { roundTrip: true }, retime]) {
    plan = await after(plan, step, aContext());
  }
  expect(all(plan).map(({ startAt, location }) => startAt.slice(11) + location)).toEqual([
    '11:00',
    '11:00',
    '11:00B2',
    '11:00B2',
    '11:00B2',
  ]);
});
