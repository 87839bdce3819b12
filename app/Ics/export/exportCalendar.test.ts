import { vtimezone } from '@test/calendars';
import { looksOf, planOf } from '@test/imports';
import { aContext, anEvent, aPlan, inCategory, repeat } from '@test/plans';
import { SEED } from '@test/properties';
import { anySeries, anySeriesWithDays } from '@test/series';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { deleteCategory, saveCategory } from '../../Planner/categories';
import { deleteOccurrence, editOccurrence } from '../../Planner/edit/edits';
import { onFirstDay } from '../../Planner/edit/events';
import { scopesFor } from '../../Planner/edit/scopes';
import { seriesIdOf } from '../../Planner/plan';
import { inZone } from '../../Planner/records/records';
import { occurrencesBetween } from '../../Planner/repeat/occurrences';
import { addDays, shiftSpan, toMinute, toTimes } from '../../Planner/time/days';
import { importCalendar } from '../importCalendar';
import { exportCalendar, exportFiles } from './exportCalendar';

const OWN_ZONE = '+01:00;2020- 3/-7/6 02:00 +01:00 +02:00;2020- 10/-7/6 03:00 +02:00 +01:00';
const all = (plan) => {
  const isFar = plan.events.some(
    ({ startAt, recurrence }) => startAt > '2030' || recurrence?.freq === 'yearly',
  );
  return occurrencesBetween(
    inZone(plan, 'Europe/London'),
    '2023-01-01',
    isFar ? '2170-01-01' : '2032-01-01',
  );
};
/** What the plan stores of each event's identity and repeat. */
const lineage = (plan) =>
  Object.fromEntries(
    plan.events.map(({ id, icsUid, seriesId, source, recurrence }) => [
      id,
      { icsUid, seriesId, source, recurrence },
    ]),
  );
const looks = (plan) => looksOf(plan, all(plan));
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
  const occurrences = all(plan);
  const target = occurrences[pick % occurrences.length];
  if (kind === 'delete')
    return occurrences.length > 1 ? deleteOccurrence(plan, target, 'this', aContext()) : plan;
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

const anyFiniteSeries = fc.oneof(
  anySeries(['until', 'count']),
  anySeriesWithDays(['until', 'count']).map((event) => ({ ...event, ...onFirstDay(event) })),
);
const anyZone = fc.constantFrom(
  undefined,
  undefined,
  'America/New_York',
  'UTC',
  '+05:30',
  OWN_ZONE,
);

const anyPlan = fc
  .tuple(
    fc.array(fc.tuple(anyFiniteSeries, anyDetails, fc.boolean(), anyZone), {
      minLength: 1,
      maxLength: 3,
    }),
    fc.array(anyEdit, { maxLength: 6 }),
  )
  .map(([events, edits]) => {
    let plan = aPlan(
      events.map(([event, details, repeats, timeZone], index) => ({
        ...(timeZone && { timeZone }),
        ...event,
        ...details,
        id: `id-${index}`,
        recurrence: repeats ? event.recurrence : null,
      })),
    );
    plan = saveCategory(deleteCategory(inZone(plan, 'Europe/London'), 'social'), {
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
      const before = looks(plan);
      expect([looks(restored.plan), lineage(restored.plan), restored.plan.categories]).toEqual([
        before,
        lineage(plan),
        plan.categories,
      ]);

      for (const existing of [plan, restored.plan]) {
        const again = await restore(file, existing);
        expect([again.added, again.overwritten, looks(again.plan)]).toEqual([0, [], before]);
      }
    }),
    { seed: SEED, numRuns: 60 },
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

test('a range brings its series back as they were, whatever has been done to them since', () =>
  fc.assert(
    fc.asyncProperty(
      anyPlan,
      fc.nat(),
      fc.array(anyEdit, { maxLength: 4 }),
      async (plan, pick, edits) => {
        const from = all(plan)[pick % all(plan).length].startAt.slice(0, 10);
        const text = exportCalendar(plan, aContext(), { from, to: addDays(from, 1) });
        const held = new Set((await restore(text, aPlan())).plan.events.map(seriesIdOf));
        const looksOf = ({ events, ...rest }, isHeld) =>
          looks({
            ...rest,
            events: events.filter((event) => held.has(seriesIdOf(event)) === isHeld),
          });

        const later = edits.reduce(edited, plan);
        const restored = (await restore(text, later)).plan;
        expect([looksOf(restored, true), looksOf(restored, false)]).toEqual([
          looksOf(plan, true),
          looksOf(later, false),
        ]);
      },
    ),
    { seed: SEED, numRuns: 40 },
  ));

test('a range holds no other event or category, and no other dates of an imported repeat', async () => {
  const monthly = 'UID:a | SUMMARY:Club | DTSTART:20270105T100000 | RRULE:FREQ=MONTHLY;BYDAY=1TU';
  const therapy = anEvent('Therapy', '2027-02-01T09:00', '10:00', inCategory('health'));
  const [plan, onOtherPhone] = await Promise.all(
    [1, 2].map(() => planOf(monthly, aPlan([STANDUP, therapy]), { allDates: true })),
  );
  const text = exportCalendar(plan, aContext(), { from: '2027-01-04', to: '2027-01-06' });
  expect(text).not.toMatch(/Therapy|Health/);
  expect(text.match(/SUMMARY:Club/g)).toHaveLength(1);
  for (const existing of [plan, onOtherPhone]) {
    expect(looks((await restore(text, existing)).plan)).toEqual(looks(plan));
  }
});

test.each([[undefined], [{ from: '2027-01-04', to: '2027-01-05' }]])(
  'category colours and “no reminder” come back in an app that is in use (range: %j)',
  async (range) => {
    const before = saveCategory(aPlan([{ ...STANDUP, reminder: null }]), {
      id: 'work',
      name: 'Work',
      color: '#123456',
    });
    const lunch = anEvent('Lunch', '2027-01-04T13:00', '14:00');
    const { plan, recoloured } = await restore(
      exportCalendar(before, aContext(), range),
      aPlan([STANDUP, lunch]),
    );
    expect([recoloured, plan.categories[0].color]).toEqual([['Work'], '#123456']);
    expect(plan.events).toMatchObject([
      { title: 'Lunch', color: '#123456' },
      { title: 'Standup', color: '#123456', reminder: null },
    ]);
  },
);

test.each([' ', '\n'])('a note that ends in %j is written once', (ending) => {
  const text = exportCalendar(aPlan([{ ...STANDUP, notes: `Slides${ending}` }]), aContext());
  expect(text.match(/Slides/g)).toHaveLength(1);
});

test('a restored import is still known to its feed', async () => {
  const feed =
    'UID:a | SUMMARY:Sync | DTSTART;TZID=Asia/Tokyo:20270105T100000 | RRULE:FREQ=DAILY;COUNT=3';
  let plan = await planOf(feed);
  plan = deleteOccurrence(plan, all(plan)[1], 'this', aContext());
  const restored = (await restore(exportCalendar(plan, aContext()), aPlan())).plan;
  expect(looks(await planOf(feed, restored))).toEqual(looks(plan));
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Tokyo', 'Ours'])(
  'another reader has a series in %s at its true instants, by the definition in the file',
  async (tzid) => {
    const series = `UID:a | DTSTART;TZID=${tzid}:20050107T120000 | RRULE:FREQ=WEEKLY`;
    const plan = inZone(await planOf([vtimezone('Ours', '+0300', '+0400'), series]), 'UTC');
    const calendar = new ICAL.Component(ICAL.parse(exportCalendar(plan, aContext())));
    const zone = new ICAL.Timezone(calendar.getFirstSubcomponent('vtimezone'));
    const wrong = occurrencesBetween(plan, '2005-01-01', '2045-01-01').filter(
      ({ originalStart, startAt }) => {
        const offset = zone.utcOffset(ICAL.Time.fromDateTimeString(`${originalStart}:00`));
        return toMinute(originalStart) - offset / 60 !== toMinute(startAt);
      },
    );
    expect(wrong).toEqual([]);
  },
);

describe('a large export', () => {
  const dragged = (id, times) =>
    Array.from({ length: times }, (_, day) => {
      const date = addDays('2027-01-04', day);
      const override = { startAt: `${date}T11:00`, endAt: `${date}T11:30` };
      const isDeleted = day % 7 === 3;
      return {
        eventId: id,
        originalStart: `${date}T09:00`,
        kind: isDeleted ? 'deleted' : 'modified',
        override: isDeleted ? null : override,
      };
    });
  const routine = (id, more) =>
    anEvent(id, '2027-01-04T09:00', '09:30', {
      recurrence: repeat('daily', { count: 200 }),
      notes: '会'.repeat(40),
      ...more,
    });

  test('is several files under the limit, which restore the plan in any order', async () => {
    const later = { seriesId: 'Run', startAt: '2027-09-01T09:00', endAt: '2027-09-01T09:30' };
    const plan = aPlan(
      [routine('Run'), routine('Read', { timeZone: 'Asia/Tokyo' }), routine('Run on', later)],
      [...dragged('Run', 150), ...dragged('Read', 20)],
    );
    const files = await exportFiles(plan, aContext(), undefined, { fileBytes: 12_000 });
    expect(files.length).toBeGreaterThan(3);
    expect(Math.max(...files.map((file) => Buffer.byteLength(file)))).toBeLessThan(12_400);

    const changed = editOccurrence(
      plan,
      all(plan)[300],
      { title: 'Since' },
      'following',
      aContext(),
    );
    const anyOrder = fc.shuffledSubarray(files, { minLength: files.length });
    await fc.assert(
      fc.asyncProperty(anyOrder, fc.constantFrom(aPlan(), plan, changed), async (order, start) => {
        let restored = start;
        for (const file of order) {
          const result = await restore(file, restored);
          expect(result.file).toEqual([files.indexOf(file) + 1, files.length]);
          if (start !== changed) expect(result.overwritten).toEqual([]);
          restored = result.plan;
        }
        expect(looks(restored)).toEqual(looks(plan));
      }),
      { seed: SEED, numRuns: 12 },
    );
  });

  test('is cut at 5 MB, even within one series and for one day', async () => {
    const plan = aPlan(
      [routine('Run', { notes: '会'.repeat(5000), recurrence: repeat('daily') })],
      dragged('Run', 400),
    );
    const files = await exportFiles(plan, aContext(), { from: '2027-01-04', to: '2027-01-05' });
    expect(files.map((file) => Buffer.byteLength(file) <= 5_000_000)).toEqual([true, true]);
  });
});
