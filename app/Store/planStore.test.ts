import { addEvent } from '@Planner/edit/events';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { setZone } from '@test/phone';
import { anEvent, aPlan, storedEntries } from '@test/plans';
import { dump, launchWith, leaveRoom, planInMemory } from '@test/storage';

import { startClock } from './clockStore';
import { commit, lastChange, redo, undo, usePlanStore } from './planStore';
import { readPlan } from './storage/readPlan';
import { writePlan } from './storage/writePlan';

const CALL = anEvent('Call', '2027-01-07T09:00', '10:00', { timeZone: 'America/New_York' });
const PLAN = aPlan([CALL]);

const add = (title, options?) =>
  commit(
    (plan, context) => addEvent(plan, anEvent(title, '2027-02-01T10:00', '11:00'), context),
    options,
  );
const storedTitles = () => readPlan().plan.events.map(({ title }) => title);

beforeEach(() => {
  setZone('Europe/London');
  launchWith(storedEntries(PLAN));
});

test('Undo goes back 20 changes, and Redo forward again, storing each', () => {
  const plans = [planInMemory()];
  for (let count = 1; count <= 22; count++) {
    add(`Event ${count}`);
    plans.push(planInMemory());
  }
  for (const plan of plans.slice(2, -1).reverse()) {
    undo();
    expect(readPlan().plan).toEqual(plan);
  }
  expect(undo).toThrow('nothing to undo');
  for (const plan of plans.slice(3)) {
    redo();
    expect(readPlan().plan).toEqual(plan);
  }
  expect(redo).toThrow('nothing to redo');
});

test('a joined change is undone and redone with the one before', () => {
  add('First');
  add('Joined', { joinsLastUndo: true });
  undo();
  expect(readPlan().plan).toEqual(PLAN);
  redo();
  expect(storedTitles()).toEqual(['Call', 'First', 'Joined']);
});

test('a new change ends Redo, and one that changes nothing does not', () => {
  add('First');
  undo();
  expect(commit((plan) => ({ ...plan }))).toBe(false);
  redo();
  undo();
  add('Second');
  expect(redo).toThrow('nothing to redo');
});

test('an Undo that cannot be stored can be tried again', () => {
  commit((plan) => ({ ...plan, events: [] }));
  const limit = leaveRoom(0);
  expect(undo).toThrow("Couldn't save");
  limit.mockRestore();
  undo();
  expect(readPlan().plan).toEqual(PLAN);
});

test('a commit builds on what another tab stored, and Undo does not erase it', () => {
  const storeElsewhere = (title) => {
    const other = readPlan();
    const events = [...other.plan.events, anEvent(title, '2027-03-01T10:00', '11:00')];
    writePlan({ ...other.plan, events }, other);
  };
  storeElsewhere('Theirs');
  add('Ours');
  storeElsewhere('Theirs too');
  expect(undo).toThrow('nothing to undo');
  expect(storedTitles()).toEqual(['Call', 'Theirs', 'Ours', 'Theirs too']);
});

test('the plan follows the device to another zone, with no write and no loss of Undo', () => {
  const callStart = () =>
    occurrencesBetween(usePlanStore.getState().plan, '2027-01-07', '2027-01-08')[0].startAt;
  add('Packing');
  const [before, change] = [dump(), lastChange()];
  expect(callStart()).toBe('2027-01-07T14:00');

  setZone('Asia/Tokyo');
  startClock()();
  expect(callStart()).toBe('2027-01-07T23:00');
  expect(dump()).toEqual(before);
  expect(lastChange()).toBe(change);

  undo();
  expect(callStart()).toBe('2027-01-07T23:00');
  expect(JSON.stringify(dump())).not.toMatch(/Tokyo|London/);
});
