import { aContext, anEvent, aPlan, inCategory, repeat } from '@test/plans';
import { SEED } from '@test/properties';
import { anySeries } from '@test/series';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { categoryOf, deleteCategory, saveCategory } from '../../Planner/categories';
import { deleteOccurrence, editOccurrence } from '../../Planner/edit/edits';
import { scopesFor } from '../../Planner/edit/scopes';
import { occurrencesBetween } from '../../Planner/repeat/occurrences';
import { shiftSpan, toTimes } from '../../Planner/time/days';
import { importCalendar } from '../importCalendar';
import { exportCalendar } from './exportCalendar';

const all = (plan) => occurrencesBetween(plan, '2020-01-01', '2200-01-01');
const looks = (plan) =>
  all(plan)
    .map(({ title, startAt, endAt, location, notes, color, reminder, categoryId }) =>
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
const restore = (text, plan) => importCalendar(text, plan, aContext({ timeZone: 'Asia/Tokyo' }));

const AWKWARD = [
  '\n',
  '\r\n',
  '\nEND:VEVENT\n',
  '\u2028END:VEVENT\u2028',
  ';',
  ',',
  '\\',
  '\\n',
  ':',
  '"',
  ' ',
  '\t',
  '\0',
  '\x7f',
  '\ud83d',
  '🎂',
  'é',
  '会'.repeat(9),
];
const anyText = fc
  .array(fc.constantFrom('a', ...AWKWARD), { maxLength: 8 })
  .map((parts) => parts.join(''));
const anyDetails = fc.record(
  {
    title: anyText.filter((text) => text.trim() !== ''),
    location: anyText,
    notes: anyText,
    categoryId: fc.constantFrom(null, 'work', 'choir'),
    color: fc.constantFrom('#7C93FF', '#A9B0B3', '#F2CF5B', '#123456'),
    reminder: fc.option(
      fc.record(
        {
          offsetMinutes: fc.constantFrom(0, 10, 1440),
          delivery: fc.constantFrom('notification', 'alarm'),
        },
        { noNullPrototype: true },
      ),
    ),
  },
  { requiredKeys: [] },
);
const anyEdit = fc.record({
  pick: fc.nat(),
  scope: fc.constantFrom('this', 'this', 'following'),
  kind: fc.constantFrom('delete', 'move', 'all day', 'details'),
  minutes: fc.integer({ min: -5000, max: 5000 }),
  details: anyDetails,
});

function edited(plan, { pick, scope, kind, minutes, details }) {
  const target = all(plan)[pick % all(plan).length];
  if (kind === 'delete')
    return all(plan).length > 1 ? deleteOccurrence(plan, target, 'this', aContext()) : plan;
  const day = target.startAt.slice(0, 10);
  const changes = {
    move: toTimes(shiftSpan(target, minutes)),
    'all day': { startAt: `${day}T00:00`, endAt: `${day}T23:59` },
    details,
  }[kind];
  return editOccurrence(
    plan,
    target,
    changes,
    scopesFor(plan, target, changes, aContext()).scopes.includes(scope) ? scope : 'this',
    aContext(),
  );
}

const anyPlan = fc
  .tuple(
    fc.array(fc.tuple(anySeries(['until', 'count']), anyDetails, fc.boolean()), {
      minLength: 1,
      maxLength: 3,
    }),
    fc.array(anyEdit, { maxLength: 6 }),
  )
  .map(([events, edits]) => {
    let plan = aPlan(
      events.map(([event, details, repeats], index) => ({
        ...event,
        ...details,
        id: `id-${index}`,
        recurrence: repeats ? event.recurrence : null,
      })),
    );
    plan = saveCategory(deleteCategory(plan, 'social'), {
      id: 'choir',
      name: 'Choir; a, b\\',
      color: '#F2CF5B',
    });
    return edits.reduce(edited, plan);
  });

test('any plan comes back whole in an empty app, and changes nothing over itself', () =>
  fc.assert(
    fc.asyncProperty(anyPlan, async (plan) => {
      const text = exportCalendar(plan, aContext());
      for (const line of text.split('\r\n')) {
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
        expect(line).not.toMatch(/[\0-\b\n-\x1f\x7f]/);
      }
      // Through bytes, as a real file goes.
      const file = Buffer.from(text).toString();
      const restored = await restore(file, aPlan());
      expect(restored).toMatchObject({ added: plan.events.length, simplified: [], skipped: [] });
      expect([looks(restored.plan), restored.plan.categories]).toEqual([
        looks(plan),
        plan.categories,
      ]);

      for (const existing of [plan, restored.plan]) {
        const again = await restore(file, existing);
        expect([again.added, looks(again.plan)]).toEqual([0, looks(plan)]);
      }
    }),
    { seed: SEED, numRuns: 150 },
  ));

const STANDUP = anEvent('Standup', '2027-01-04T09:00', '09:30', {
  recurrence: repeat('weekdays', { until: '2027-01-08' }),
  reminder: { offsetMinutes: 10, delivery: 'notification' },
});

test('another reader sees the same occurrences', () => {
  let plan = aPlan([STANDUP]);
  plan = deleteOccurrence(plan, all(plan)[1], 'this', aContext());
  plan = editOccurrence(
    plan,
    all(plan)[1],
    { startAt: '2027-01-06T14:00', endAt: '2027-01-06T15:00' },
    'this',
    aContext(),
  );
  const calendar = new ICAL.Component(ICAL.parse(exportCalendar(plan, aContext())));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  const iterator = event.iterator();
  const starts = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    starts.push(event.getOccurrenceDetails(next).startDate.toString().slice(0, 16));
  }
  expect(starts).toEqual(all(plan).map(({ startAt }) => startAt));
  expect(event.component.getFirstPropertyValue('categories')).toBe('Work');
});

test('a backup from before a split replaces both parts', async () => {
  const before = aPlan([STANDUP]);
  const split = editOccurrence(before, all(before)[2], { title: 'Later' }, 'following', aContext());
  expect((await restore(exportCalendar(before, aContext()), split)).plan).toMatchObject({
    events: [{ ...STANDUP, updatedAt: expect.any(String) }],
  });
});

test('a split series that was restored is still replaced whole by its source', async () => {
  const source = exportCalendar(aPlan([STANDUP]), aContext());
  let { plan } = await restore(source, aPlan());
  plan = editOccurrence(plan, all(plan)[2], { title: 'Later' }, 'following', aContext());
  const restored = (await restore(exportCalendar(plan, aContext()), aPlan())).plan;
  expect(looks((await restore(source, restored)).plan)).toEqual(looks(aPlan([STANDUP])));
});

test('a date range holds nothing from outside it, and importing it removes nothing', async () => {
  let plan = aPlan([
    STANDUP,
    anEvent('Therapy', '2027-02-01T09:00', '10:00', inCategory('health')),
  ]);
  plan = editOccurrence(plan, all(plan)[2], { title: 'Later' }, 'following', aContext());
  const text = exportCalendar(plan, aContext(), { from: '2027-01-04', to: '2027-01-06' });
  expect(text).not.toMatch(/Later|Therapy|Health/);
  expect(looks((await restore(text, plan)).plan)).toEqual(looks(plan));
});
