import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import stored from '@test/fixtures/calendars/format-1.json';
import { all, looksOf, planOf, shown, starts } from '@test/imports';
import { aContext, aPlan } from '@test/plans';

import { editOccurrence } from '../../Planner';
import { seriesIdOf } from '../../Planner/plan';
import { importCalendar } from '../importCalendar';

// The fixtures were written by commit cbe73a9, and never change: its exports of `plan`, and the
// plan that it stored for `feed` in London.
const BACKUP = readFileSync(
  path.join(__dirname, '../../../test/fixtures/calendars/format-1.ics'),
  'utf8',
);
const YEARS = ['2027-01-01', '2029-01-01'];
// The fixtures hold ids that the usual context would make again.
const context = aContext({ newId: randomUUID });
const load = (lines, plan) => importCalendar([lines].flat().join('\r\n'), plan, context);
const looks = (plan) => looksOf(plan, all(plan, ...YEARS));
const walks = (plan) => all(plan).filter(({ title }) => title === 'Walk');

test('its backup comes back whole, in an empty app and over itself', async () => {
  const restored = await load(BACKUP, aPlan());
  expect(restored).toMatchObject({ simplified: [], skipped: [], warnings: [] });
  expect([looks(restored.plan), restored.plan.categories]).toEqual([
    looks(stored.plan),
    stored.plan.categories,
  ]);
  expect(restored.plan.events.filter(({ title }) => title === 'Walk').map(seriesIdOf)).toEqual([
    'Walk',
    'Walk',
  ]);
  for (const plan of [stored.plan, restored.plan]) {
    const again = await load(BACKUP, plan);
    expect([again.added, again.overwritten, looks(again.plan)]).toEqual([
      0,
      [],
      looks(stored.plan),
    ]);
    expect(looks((await load(stored.feed, again.plan)).plan)).toEqual(looks(stored.plan));
  }
});

test.each([
  ['firstPart', 2],
  ['firstPart', 7],
  ['laterPart', 2],
  ['laterPart', 7],
])('its export of the %s loses and doubles no day after a split at walk %i', async (range, nth) => {
  const split = editOccurrence(
    stored.plan,
    walks(stored.plan)[nth],
    { notes: 'Since' },
    'following',
    context,
  );
  expect(shown((await load(stored[range], split)).plan).sort()).toEqual(shown(stored.plan).sort());
});

test('its imports are known again, and gain their zones in place of their corrections', async () => {
  const { plan, ...report } = await load(stored.feed, stored.imported);
  expect(report).toMatchObject({ added: 0, overwritten: [], removed: [] });
  expect([looks(plan), plan.exceptions]).toEqual([looks(stored.imported), []]);
  expect(plan.events.find(({ title }) => title === 'Sync').timeZone).toBe('America/New_York');
});

test('its imports are known under new UIDs', async () => {
  const feed = stored.feed.map((line) => line.replace(/^UID:(?!tokyo)/, 'UID:new-'));
  expect(looks((await load(feed, stored.imported)).plan)).toEqual(looks(stored.imported));
});

test('an edit to one of its imports is named before it is replaced', async () => {
  const flight = all(stored.imported).find(({ title }) => title === 'Flight');
  const edited = editOccurrence(stored.imported, flight, { notes: 'Seat 4' }, 'this', context);
  expect((await load(stored.feed, edited)).overwritten).toEqual(['Flight']);
});

test.each([
  ['UID:tokyo | RECURRENCE-ID;TZID=Asia/Tokyo:20270113T080000', '01-12T23:00'],
  ['UID:class | RECURRENCE-ID;TZID=Europe/Berlin:20270114T100000', '01-15T09:00'],
  ['UID:class | RECURRENCE-ID;TZID=Europe/Berlin:20270112T100000', '01-12T09:00'],
])('a lone cancellation of %s removes %s', async (lines, start) => {
  const plan = await planOf(`${lines} | STATUS:CANCELLED`, stored.imported);
  expect(starts(stored.imported).filter((one) => !starts(plan).includes(one))).toEqual([start]);
});
