import { all, planOf, read, shown, starts, TUESDAY } from '@test/imports';
import { aContext, anEvent, aPlan } from '@test/plans';

import { deleteOccurrence, editOccurrence } from '../../Planner';
import { seriesIdOf } from '../../Planner/plan';
import { exportCalendar, importCalendar } from '../index';

const WEEKLY = `${TUESDAY.replaceAll(':2027', ';TZID=Europe/Berlin:2027')} | RRULE:FREQ=WEEKLY;COUNT=4`;
const ALARMS = ['-PT5M', '-P7D']
  .map((at) => `BEGIN:VALARM | TRIGGER:${at} | END:VALARM`)
  .join(' | ');
const edit = (plan, nth, changes, scope = 'this') =>
  editOccurrence(plan, all(plan)[nth], changes, scope, aContext());
const skip = (plan, nth) => deleteOccurrence(plan, all(plan)[nth], 'this', aContext());
const under = (uid, lines) => lines.replace('UID:a', `UID:${uid}`);

describe('an event that has not changed in the file', () => {
  test('keeps the user’s edits, with no warning, whatever its stamps and wherever the device is', async () => {
    let plan = skip(await planOf(`${WEEKLY} | ${ALARMS}`), 1);
    plan = edit(plan, 1, { title: 'Mine', reminder: null }, 'following');
    const again = await read(
      `DTSTAMP:20270106T000000Z | SEQUENCE:4 | ${ALARMS} | ${WEEKLY}`,
      plan,
      { timeZone: 'Asia/Tokyo' },
    );
    expect(again).toMatchObject({
      added: 0,
      overwritten: [],
      warnings: [],
      unchanged: again.updated,
    });
    expect([again.plan.events, again.plan.exceptions]).toEqual([plan.events, plan.exceptions]);
  });

  test.each([
    'LOCATION:Hall',
    'DESCRIPTION:Pen',
    'CATEGORIES:Work',
    'COLOR:red',
    ALARMS,
    'EXDATE;TZID=Europe/Berlin:20270126T100000',
    'RDATE;TZID=Europe/Berlin:20270127T100000',
    'END:VEVENT | BEGIN:VEVENT | UID:a | RECURRENCE-ID:20270126T090000Z | SUMMARY:B',
  ])('has changed if it gains %s', async (lines) => {
    const again = await read(`${WEEKLY} | ${lines}`, skip(await planOf(WEEKLY), 1));
    expect([again.overwritten, starts(again.plan)[1]]).toEqual([['A'], '01-12T09:00']);
  });

  test('is left alone beside one that has, though they share a UID', async () => {
    const lecture = (title, day) => `UID:all | SUMMARY:${title} | DTSTART:202701${day}T100000`;
    let plan = await planOf([lecture('A', 11), lecture('B', 12), lecture('C', 13)]);
    expect(new Set(plan.events.map(seriesIdOf)).size).toBe(3);
    plan = edit(plan, 0, { title: 'Mine' });
    const again = await read(
      [lecture('A', 11), `${lecture('B', 12)} | LOCATION:Hall`, lecture('D', 14)],
      plan,
    );
    expect(again).toMatchObject({
      added: 1,
      updated: 2,
      unchanged: 1,
      overwritten: ['B'],
      removed: ['C'],
    });
    expect(all(again.plan).map(({ title }) => title)).toEqual(['Mine', 'B', 'D']);

    const cancelled = await planOf(`${lecture('B', 12)} | STATUS:CANCELLED`, again.plan);
    expect(all(cancelled).map(({ title }) => title)).toEqual(['Mine', 'D']);
  });

  test('keeps an update that came alone, which in turn keeps an edit made after it', async () => {
    const moved = 'UID:a | RECURRENCE-ID:20270112T090000Z | DTSTART:20270113T150000Z';
    const plan = edit(await planOf(moved, await planOf(WEEKLY)), 1, { title: 'Mine' });
    expect(shown(plan)[1]).toBe('Mine 01-13T15:00 01-13T16:00');
    for (const file of [WEEKLY, moved])
      expect(shown(await planOf(file, plan))).toEqual(shown(plan));
    expect(starts(await planOf(moved.replace('T15', 'T17'), plan))[1]).toBe('01-13T17:00');
  });
});

describe('a feed that makes new UIDs', () => {
  test('doubles nothing, keeps the user’s edits, and is then known by the new ones', async () => {
    let plan = edit(skip(await planOf(WEEKLY), 1), 1, { location: 'Mine' }, 'following');
    const before = shown(plan);
    for (const uid of ['b', 'c']) plan = await planOf(under(uid, WEEKLY), plan);
    expect([shown(plan), new Set(plan.events.map(seriesIdOf))]).toEqual([before, new Set(['c'])]);
    expect((await planOf('UID:c | STATUS:CANCELLED', plan)).events).toEqual([]);
  });

  test('updates an event whose notes have changed', async () => {
    const again = await read(`${under('b', TUESDAY)} | DESCRIPTION:New`, await planOf(TUESDAY));
    expect([again.added, again.plan.events]).toMatchObject([0, [{ icsUid: 'b', notes: 'New' }]]);
  });

  test('is matched one to one', async () => {
    const plan = await planOf(['a', 'b'].map((uid) => under(uid, TUESDAY)));
    const again = await read(
      ['x', 'y', 'z'].map((uid) => under(uid, TUESDAY)),
      plan,
    );
    expect([again.added, again.plan.events.length]).toEqual([1, 3]);
  });

  test.each([
    ['title', TUESDAY.replace('SUMMARY:A', 'SUMMARY:B')],
    ['end', TUESDAY.replace('T11', 'T12')],
    ['place', `${TUESDAY} | LOCATION:Hall`],
    ['repeat', `${TUESDAY} | RRULE:FREQ=YEARLY`],
  ])('takes an event with another %s for a new one', async (_name, lines) => {
    expect((await planOf(under('b', lines), await planOf(TUESDAY))).events).toHaveLength(2);
  });

  test('never takes one that the file still names, or that the user made', async () => {
    expect(
      (await planOf([under('b', TUESDAY), TUESDAY], await planOf(TUESDAY))).events,
    ).toHaveLength(2);
    expect(
      (await planOf(TUESDAY, aPlan([anEvent('A', '2027-01-05T10:00', '11:00')]))).events,
    ).toHaveLength(2);
  });

  test('is not looked for by a cancellation, or by our own export', async () => {
    const plan = await planOf(TUESDAY);
    expect(await planOf(`${under('b', TUESDAY)} | STATUS:CANCELLED`, plan)).toBe(plan);
    const own = exportCalendar(aPlan([anEvent('A', '2027-01-05T10:00', '11:00')]), aContext());
    expect((await importCalendar(own, plan, aContext())).plan.events).toHaveLength(2);
  });
});

describe('SEQUENCE', () => {
  const instance = (sequence, hour) =>
    `UID:a | SEQUENCE:${sequence} | RECURRENCE-ID:20270112T090000Z | DTSTART:20270112T${hour}0000Z`;

  test('decides between versions of an instance, in any order', async () => {
    expect(starts(await planOf([instance(2, 15), WEEKLY, instance(1, 12)]))[1]).toBe('01-12T15:00');
  });

  test.each([
    [0, 1],
    [2, 0],
  ])('%i on a cancellation leaves %i of an event at 1', async (sequence, left) => {
    const plan = await planOf([
      `UID:a | STATUS:CANCELLED | SEQUENCE:${sequence}`,
      `${TUESDAY} | SEQUENCE:1`,
    ]);
    expect(plan.events).toHaveLength(left);
  });
});

test('a cancellation says what it removes, and counts as no import', async () => {
  const plan = await planOf(WEEKLY);
  for (const [lines, left] of [
    ['', 0],
    [' | RECURRENCE-ID:20270112T090000Z', 3],
  ]) {
    const result = await read(`UID:a | STATUS:CANCELLED${lines}`, plan);
    expect(result).toMatchObject({ added: 0, updated: 0, removed: ['A'], skipped: [] });
    expect(all(result.plan)).toHaveLength(left);
  }
});
