import { deleteCategory } from '@Planner/categories';
import { deleteOccurrence, editOccurrence } from '@Planner/edit/edits';
import { addEvent } from '@Planner/edit/events';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { storage } from '@Services/storage';
import formatOne from '@test/fixtures/format-1.json';
import formatTwo from '@test/fixtures/format-2.json';
import { anEvent, aPlan, repeat, storedEntries } from '@test/plans';
import { SEED } from '@test/properties';
import {
  dump,
  fillWith,
  launchWith,
  leaveRoom,
  manyEvents,
  manyExceptions,
  momentsOf,
  planInMemory,
} from '@test/storage';
import fc from 'fast-check';

import { commit, openPlan, setUnreadablePlanAside, undo, usePlanStore } from '../planStore';
import { useSettings } from '../settingsStore';
import { readPlan } from './readPlan';
import { setAsideText, useSetAside } from './setAside';

const SERIES = anEvent('A', '2026-01-01T10:00', '11:00', { recurrence: repeat('daily') });
const PLAN = aPlan([SERIES], manyExceptions('A', '2027-01-09', 1));
/** Several pieces of each collection, with exceptions on both sides of today. */
const LARGE = aPlan(
  [SERIES, ...manyEvents(300)],
  [...manyExceptions('A', '2026-01-02', 300), ...manyExceptions('A', '2027-01-09', 300)],
);
const TODAY = { eventId: 'A', originalStart: '2027-01-06T10:00' };
const SINGLE = { eventId: 'Event 150', originalStart: '2026-03-02T10:00' };

const split = (plan, context) => editOccurrence(plan, TODAY, { title: 'B' }, 'following', context);
const add = (title) => (plan, context) =>
  addEvent(plan, anEvent(title, '2027-02-01T10:00', '11:00'), context);
const remove = (ref, scope) => (plan, context) => deleteOccurrence(plan, ref, scope, context);
const drop = (ref, scope) => (plan, context) => {
  const day = ref.originalStart.slice(0, 10);
  const times = { startAt: `${day}T12:00`, endAt: `${day}T13:00` };
  return editOccurrence(plan, ref, times, scope, context);
};

const problem = () => usePlanStore.getState().problem;
const head = () => JSON.parse(storage.getString('plan.head'));
const pieceKeys = () => storage.getAllKeys().filter((key) => /^plan\.\w+\./.test(key));
const namedKeys = () =>
  ['events', 'exceptions', 'categories'].flatMap((name) =>
    (head()[name].match(/\S+/g) ?? []).map((id) => `plan.${name}.${id}`),
  );
const longestValue = () => Math.max(...Object.values(dump()).map(({ length }) => length));
const entriesOf = (fixture) =>
  Object.fromEntries(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]));
const titlesBetween = (from, to) =>
  occurrencesBetween(usePlanStore.getState().plan, from, to).map(
    ({ title, startAt }) => `${startAt} ${title}`,
  );

afterEach(() => jest.restoreAllMocks());

describe('every released format opens whole', () => {
  test('format 1, and again once it is migrated', () => {
    launchWith(entriesOf(formatOne));
    expect(head().format).toBe(2);
    for (const launch of [() => {}, openPlan]) {
      launch();
      expect(problem()).toBeNull();
      for (const name of ['events', 'exceptions', 'categories']) {
        expect(planInMemory()[name]).toEqual(formatOne[formatOne['plan.head'][name]]);
      }
    }
    expect(useSettings.getState()).toMatchObject(formatOne.settings);
    expect(titlesBetween('2027-01-01', '2027-02-01')).toEqual([
      '2027-01-04T09:00 Standup',
      '2027-01-04T22:00 Night shift',
      '2027-01-07T09:00 Standup',
      '2027-01-08T15:00 Retro',
      '2027-01-09T14:07 Rehearsal',
      '2027-01-18T22:00 Night shift',
      '2027-01-20T00:00 Zoë’s birthday 🎂',
    ]);
  });

  test('format 2, with nothing written', () => {
    launchWith(entriesOf(formatTwo));
    expect([problem(), dump()]).toEqual([null, entriesOf(formatTwo)]);
    expect(planInMemory()).toEqual({
      events: [...formatTwo['plan.events.11'], ...formatTwo['plan.events.3']],
      exceptions: formatTwo['plan.exceptions.z'],
      categories: formatTwo['plan.categories.2'],
    });
    expect(useSettings.getState()).toMatchObject(formatTwo.settings);
    expect(titlesBetween('2027-01-01', '2027-02-01')).toEqual([
      '2027-01-04T09:00 Maths',
      '2027-01-05T14:00 Call with New York',
      '2027-01-09T15:00 Maths test',
      '2027-01-11T11:00 Maths',
      '2027-01-13T11:00 Maths',
      '2027-01-19T16:00 Call with New York',
      '2027-01-21T22:00 Zoë’s book club 📚',
    ]);
  });
});

describe('a kill after any write leaves the old plan or the new, and then no stray piece', () => {
  function expectOldOrNew(moments, before, after) {
    const outcomes = moments.map((entries) => {
      launchWith(entries);
      expect(problem()).toBeNull();
      const opened = planInMemory();
      expect([before, after]).toContainEqual(opened);
      commit(add('Next'));
      expect(pieceKeys().sort()).toEqual(namedKeys().sort());
      return opened.events.length;
    });
    expect([outcomes[0], outcomes.at(-1)]).toEqual([before.events.length, after.events.length]);
  }

  test('in a split', () => {
    launchWith(storedEntries(LARGE));
    const moments = momentsOf(() => commit(split));
    expect(moments.length).toBeGreaterThan(6);
    expectOldOrNew(moments, LARGE, planInMemory());
  });

  test('in the migration', () => {
    fillWith(storedEntries(LARGE));
    const moments = momentsOf(openPlan);
    expect(moments.length).toBeGreaterThan(10);
    expectOldOrNew(moments, LARGE, LARGE);
  });

  test('in an import into a new app', () => {
    launchWith({});
    expectOldOrNew(
      momentsOf(() => commit(() => LARGE)),
      aPlan(),
      LARGE,
    );
  });
});

test('the plan reads back as it is in memory, in order, after any run of changes', () => {
  const anyEdit = fc.record({
    at: fc.nat(400),
    removed: fc.oneof(fc.nat(2), fc.nat(150)),
    added: fc.oneof(fc.nat(2), fc.nat(150)),
    notesLength: fc.constantFrom(0, 0, 5000),
  });
  const anyChange = fc.record({
    edits: fc.array(anyEdit, { minLength: 1, maxLength: 4 }),
    isReversed: fc.constantFrom(false, false, false, true),
    isUndone: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(anyChange, { maxLength: 5 }), (changes) => {
      launchWith(storedEntries(aPlan(manyEvents(200))));
      for (const { edits, isReversed, isUndone } of changes) {
        const events = [...planInMemory().events];
        for (const { at, removed, added, notesLength } of edits) {
          events.splice(at, removed, ...manyEvents(added, { notes: 'n'.repeat(notesLength) }));
        }
        commit((plan) => ({ ...plan, events: isReversed ? events.reverse() : events }));
        if (isUndone) undo();
        expect(JSON.stringify(readPlan().plan)).toBe(JSON.stringify(planInMemory()));
        expect(pieceKeys().sort()).toEqual(namedKeys().sort());
        expect(longestValue()).toBeLessThanOrEqual(16_000);
      }
    }),
    { seed: SEED, numRuns: 40 },
  );
});

describe('a drop writes under 100 KB', () => {
  const LONG_NOTES = { notes: '予'.repeat(5000) };
  const years = () => aPlan([SERIES, ...manyEvents(20_000)], manyExceptions('A', '2027-01-09', 20));
  const longNotes = () => aPlan([{ ...SERIES, ...LONG_NOTES }, ...manyEvents(1000, LONG_NOTES)]);
  const oldSeries = () =>
    aPlan(
      [{ ...SERIES, startAt: '2010-01-01T10:00', endAt: '2010-01-01T11:00' }],
      manyExceptions('A', '2010-01-02', 6000),
    );

  test.each([
    ['among 20,000 events', years, SINGLE, 'this'],
    ['among long notes', longNotes, SINGLE, 'this'],
    ...['this', 'following', 'all'].flatMap((scope) => [
      [`with "${scope}" among 20,000 events`, years, TODAY, scope],
      [`with "${scope}" among long notes`, longNotes, TODAY, scope],
      [`with "${scope}" in a series that has 6,000 exceptions`, oldSeries, TODAY, scope],
    ]),
  ])('%s', (_name, planOf, ref, scope) => {
    launchWith(storedEntries(planOf()));
    const set = jest.spyOn(storage, 'set');
    expect(commit(drop(ref, scope))).toBe(true);
    expect(Buffer.byteLength(set.mock.calls.flat().join(''))).toBeLessThan(100_000);
  });
});

describe('with storage full', () => {
  test('a change that does not fit changes nothing, wherever the room runs out', () => {
    launchWith(storedEntries(LARGE));
    const before = dump();
    const importMore = (plan) => ({ ...plan, events: [...plan.events, ...manyEvents(200)] });
    for (const change of [split, importMore]) {
      for (const room of [0, 17_000, 34_000]) {
        const limit = leaveRoom(room);
        expect(() => commit(change)).toThrow("Couldn't save");
        expect([planInMemory(), dump()]).toEqual([LARGE, before]);
        limit.mockRestore();
      }
    }
  });

  test.each([
    ['a drag', drop(SINGLE, 'this')],
    ['a deletion', remove(SINGLE, 'all')],
    ['the deletion of a series', remove(TODAY, 'all')],
    ['the deletion of a category', (plan) => deleteCategory(plan, 'work')],
  ])('%s is still stored, and can be undone', (_name, change) => {
    launchWith(storedEntries(LARGE));
    leaveRoom(0);
    commit(change);
    expect(planInMemory()).not.toEqual(LARGE);
    expect(readPlan()).toMatchObject({ plan: planInMemory(), problem: null });
    undo();
    expect(readPlan().plan).toEqual(LARGE);
  });

  test('a kill while a series is deleted in place leaves it whole or gone', () => {
    fillWith(storedEntries(LARGE));
    const limit = leaveRoom(100);
    openPlan();
    const whole = titlesBetween('2027-01-01', '2027-02-01');
    const moments = momentsOf(() => commit(remove(TODAY, 'all')));
    limit.mockRestore();
    for (const entries of moments) {
      launchWith(entries);
      expect(problem()).toBeNull();
      expect([whole, []]).toContainEqual(titlesBetween('2027-01-01', '2027-02-01'));
    }
  });

  test('format 1 opens unmigrated, and is migrated once deletions have made the room', () => {
    const entries = storedEntries(aPlan(manyEvents(200)));
    fillWith(entries);
    leaveRoom(0);
    openPlan();
    expect([planInMemory().events.length, problem(), dump()]).toEqual([200, null, entries]);

    while (longestValue() > 16_000) {
      commit((plan) => ({ ...plan, events: plan.events.slice(10) }));
      expect(readPlan().plan).toEqual(planInMemory());
    }
    // Two copies fit once half has gone, long before the events fit in one piece.
    expect(planInMemory().events).toHaveLength(90);
  });

  test('one bad record in a large plan stops no deletion, and is kept', () => {
    fillWith(storedEntries(aPlan([{ title: 'Half an event' }, ...LARGE.events])));
    leaveRoom(0);
    openPlan();
    commit(remove(SINGLE, 'all'));
    expect(readPlan()).toMatchObject({ plan: { events: { length: 300 } }, problem: null });
    expect(setAsideText()).toContain('Half an event');
  });

  test('a large collection that cannot be read is kept without a copy', () => {
    const cutShort = JSON.stringify(LARGE.events).slice(0, -20);
    fillWith({ ...storedEntries(aPlan()), 'plan.events.seed': cutShort });
    leaveRoom(1000);
    openPlan();
    commit(add('New'));
    expect(readPlan().plan.events).toMatchObject([{ title: 'New' }]);
    expect(Object.values(JSON.parse(setAsideText()))).toEqual([cutShort]);
  });
});

describe('what cannot be read', () => {
  const ENTRIES = storedEntries(PLAN);
  const EVERYTHING = ['events', 'exceptions', 'categories'].map(
    (name) => ENTRIES[`plan.${name}.seed`],
  );

  test.each([
    [
      'a collection that is not JSON',
      { 'plan.events.seed': '[{"id":' },
      'damaged',
      [],
      ['[{"id":'],
    ],
    [
      'one bad record',
      { 'plan.events.seed': JSON.stringify([{ id: 1 }, SERIES]) },
      'damaged',
      ['A'],
      ['[{"id":1}]'],
    ],
    ['a broken head', { 'plan.head': '{"form' }, 'damaged', ['A'], ['{"form']],
    [
      'a newer format',
      { 'plan.head': '{"format":3}' },
      'newer',
      [],
      ['{"format":3}', ...EVERYTHING],
    ],
  ])(
    '%s is reported, and kept through later launches',
    (_name, damage, expected, readable, kept) => {
      const entries = { ...ENTRIES, ...damage };
      launchWith(entries);
      expect([problem(), dump(), useSetAside.getState().hasAny]).toEqual([
        expected,
        entries,
        false,
      ]);

      commit(add('New'));
      expect(useSetAside.getState().hasAny).toBe(true);
      openPlan();
      commit(add('Newer'));
      expect(readPlan().plan.events.map(({ title }) => title)).toEqual([
        ...readable,
        'New',
        'Newer',
      ]);
      expect(problem()).toBeNull();
      expect(Object.values(JSON.parse(setAsideText())).sort()).toEqual(kept.sort());
    },
  );

  test('an event in an unknown zone is set aside, and the rest opens', () => {
    launchWith(storedEntries(aPlan([SERIES, { ...SERIES, id: 'B', timeZone: 'Mars/Olympus' }])));
    expect(problem()).toBe('damaged');
    expect(titlesBetween('2027-01-06', '2027-01-07')).toEqual(['2027-01-06T10:00 A']);
  });

  test('a lost piece costs only its own records', () => {
    launchWith(storedEntries(LARGE));
    const [, key] = namedKeys();
    const lost = JSON.parse(storage.getString(key)).map(({ id }) => id);
    storage.remove(key);
    openPlan();
    expect(problem()).toBe('damaged');
    setUnreadablePlanAside();
    const events = LARGE.events.filter(({ id }) => !lost.includes(id));
    expect(readPlan()).toMatchObject({ plan: { ...LARGE, events }, problem: null });
  });

  test('with a broken head, a piece and its interrupted copy open as one', () => {
    launchWith(storedEntries(LARGE));
    const [interrupted] = momentsOf(() => commit(drop(SINGLE, 'this')));
    launchWith({ ...interrupted, 'plan.head': '' });
    expect(problem()).toBe('damaged');
    expect(planInMemory().events).toHaveLength(LARGE.events.length);
  });
});
