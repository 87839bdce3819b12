import { editOccurrence } from '@Planner/edit/edits';
import { addEvent } from '@Planner/edit/events';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { storage } from '@Services/storage';
import formatOne from '@test/fixtures/format-1.json';
import { anEvent, aPlan, repeat, storedEntries } from '@test/plans';

import { commit, openPlan, undo, usePlanStore } from './planStore';
import { reloadSettings, updateSettings, useSettings } from './settingsStore';
import { readPlan, writePlan } from './storage/planStorage';

const SERIES = anEvent('A', '2027-01-04T10:00', '11:00', { recurrence: repeat('daily') });
const PLAN = aPlan(
  [SERIES],
  [{ eventId: 'A', originalStart: '2027-01-09T10:00', kind: 'deleted', override: null }],
);

const dump = () =>
  Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
const plan = () => ({ ...usePlanStore.getState().plan, timeZone: undefined });

function launchWith(entries) {
  storage.clearAll();
  for (const [key, value] of Object.entries(entries)) storage.set(key, value);
  openPlan();
  reloadSettings();
}

const split = (current, context) =>
  editOccurrence(
    current,
    { eventId: 'A', originalStart: '2027-01-06T10:00' },
    { title: 'B' },
    'following',
    context,
  );
const add = (title) => (current, context) =>
  addEvent(current, anEvent(title, '2027-02-01T10:00', '11:00'), context);

afterEach(() => jest.restoreAllMocks());

test('a plan stored in format 1 opens whole', () => {
  launchWith(
    Object.fromEntries(
      Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
  expect(usePlanStore.getState().problem).toBeNull();
  for (const name of ['events', 'exceptions', 'categories']) {
    expect(plan()[name]).toEqual(formatOne[formatOne['plan.head'][name]]);
  }
  expect(useSettings.getState()).toEqual({ ...formatOne.settings, hasDragged: false });
  expect(
    occurrencesBetween(plan(), '2027-01-01', '2027-02-01').map(
      ({ title, startAt }) => `${startAt} ${title}`,
    ),
  ).toEqual([
    '2027-01-04T09:00 Standup',
    '2027-01-04T22:00 Night shift',
    '2027-01-07T09:00 Standup',
    '2027-01-08T15:00 Retro',
    '2027-01-09T14:07 Rehearsal',
    '2027-01-18T22:00 Night shift',
    '2027-01-20T00:00 Zoë’s birthday 🎂',
  ]);
});

test('a kill after any write of a split leaves the old plan or the new one', () => {
  launchWith(storedEntries(PLAN));
  const moments = [];
  const listener = storage.addOnValueChangedListener(() => moments.push(dump()));
  commit(split);
  listener.remove();
  const after = plan();

  const outcomes = moments.map((entries) => {
    launchWith(entries);
    expect(usePlanStore.getState().problem).toBeNull();
    expect([PLAN, after]).toContainEqual(plan());
    const outcome = plan().events.length;
    commit(add('Next'));
    expect(storage.getAllKeys().filter((key) => key.startsWith('plan.'))).toHaveLength(4);
    return outcome;
  });
  expect(outcomes).toEqual([1, 1, 2, 2, 2]);
});

test.each([1, 2, 3])('if write %i fails, nothing changes in memory or in storage', (failing) => {
  launchWith(storedEntries(PLAN));
  const [before, set] = [dump(), storage.set];
  let writes = 0;
  jest.spyOn(storage, 'set').mockImplementation((key, value) => {
    if (++writes === failing) throw new Error('No space');
    set(key, value);
  });
  expect(() => commit(split)).toThrow("Couldn't save");
  expect([plan(), dump()]).toEqual([PLAN, before]);
});

test('a commit builds on what another tab stored, and Undo does not erase it', () => {
  launchWith(storedEntries(PLAN));
  const storeElsewhere = (title) => {
    const other = readPlan();
    writePlan(
      {
        ...other.plan,
        events: [...other.plan.events, anEvent(title, '2027-03-01T10:00', '11:00')],
      },
      other,
    );
  };
  storeElsewhere('Theirs');
  commit(add('Ours'));
  storeElsewhere('Theirs too');
  expect(undo).toThrow('nothing to undo');
  expect(readPlan().plan.events.map(({ title }) => title)).toEqual([
    'A',
    'Theirs',
    'Ours',
    'Theirs too',
  ]);
});

test('Undo restores exactly what was there, and a joined change goes with the one before', () => {
  launchWith(storedEntries(PLAN));
  commit(split);
  commit(add('Joined'), { joinsLastUndo: true });
  undo();
  expect(readPlan().plan).toEqual(PLAN);
});

test.each([
  ['a collection that is not JSON', { 'plan.events.seed': '[{"id":' }, 'damaged', []],
  ['one bad record', { 'plan.events.seed': JSON.stringify([{ id: 1 }, SERIES]) }, 'damaged', ['A']],
  ['a broken head', { 'plan.head': '{"form' }, 'damaged', ['A']],
  ['a newer format', { 'plan.head': '{"format":2}' }, 'newer', []],
])('%s is reported and never overwritten', (_name, damage, problem, readable) => {
  const entries = { ...storedEntries(PLAN), ...damage };
  launchWith(entries);
  expect([usePlanStore.getState().problem, dump()]).toEqual([problem, entries]);

  commit(add('New'));
  expect(readPlan().plan.events.map(({ title }) => title)).toEqual([...readable, 'New']);
  expect(Object.values(dump())).toEqual(expect.arrayContaining(Object.values(entries)));
});

test('unreadable settings are set aside before they are replaced', () => {
  launchWith({ settings: '{"clockFormat":"10"}' });
  updateSettings({ theme: 'dark' });
  expect(useSettings.getState()).toMatchObject({ theme: 'dark', clockFormat: '24' });
  expect(Object.values(dump())).toContain('{"clockFormat":"10"}');
});
