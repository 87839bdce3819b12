import { deleteOccurrence, editOccurrence } from '@Planner/edit/edits';
import { addEvent } from '@Planner/edit/events';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { notifications } from '@Services/notifications';
import { storage } from '@Services/storage';
import { commit, reloadPlan, undo } from '@Store/planStore';
import { useReminders } from '@Store/reminderStore';
import { updateSettings } from '@Store/settingsStore';
import {
  armedReminders,
  launchBackground,
  leaveAndReturn,
  setAppState,
  synced,
  waitUntil,
} from '@test/background';
import { phone, setZone } from '@test/phone';
import { anEvent, aPlan, repeat } from '@test/plans';
import { remind } from '@test/reminders';
import { prepareDevice, settle } from '@test/renderApp';
import { Platform } from 'react-native';

import { syncDevice } from './syncDevice';

const review = anEvent('Review', '2027-01-06T15:00', '16:00', remind(10));
const lunch = anEvent('Lunch', '2027-01-06T13:00', '14:00', remind(0));
const BOTH = [
  ['Lunch', '2027-01-06T13:00:00.000Z'],
  ['Review', '2027-01-06T14:50:00.000Z'],
];

async function launchWith(...events) {
  prepareDevice({ plan: aPlan(events) });
  await launchBackground();
}

const first = (plan) => occurrencesBetween(plan, '2027-01-06', '2027-01-07')[0];
const editFirst = (changes) =>
  commit((plan, context) => editOccurrence(plan, first(plan), changes, 'all', context));
const deleteFirst = () =>
  commit((plan, context) => deleteOccurrence(plan, first(plan), 'all', context));
const add = (draft) => commit((plan, context) => addEvent(plan, draft, context));
const deliveredTitles = () => phone.delivered.map(({ title }) => title);

afterEach(() => setZone('Europe/London'));

test('a reminder follows its event through a move, an undo and a deletion', async () => {
  await launchWith(review);
  editFirst({ startAt: '2027-01-06T17:00', endAt: '2027-01-06T18:00' });
  await synced();
  expect(armedReminders()).toEqual([['Review', '2027-01-06T16:50:00.000Z']]);

  undo();
  await synced();
  expect(armedReminders()).toEqual([['Review', '2027-01-06T14:50:00.000Z']]);

  deleteFirst();
  await synced();
  expect(phone.requests.size).toBe(0);
});

test('quick edits are one sync, which touches only what changed', async () => {
  await launchWith(lunch, review);
  phone.scheduleCount = 0;
  for (const title of ['Brunch', 'Picnic', 'Soup']) {
    editFirst({ title });
    await settle(300);
  }
  expect(phone.scheduleCount).toBe(0);

  await synced();
  expect(phone.scheduleCount).toBe(1);
  expect(armedReminders()[0][0]).toBe('Soup');
});

test('nothing waits for a timer once the app has left the screen', async () => {
  await launchWith();
  add(lunch);
  await setAppState('background');
  expect(armedReminders()).toHaveLength(1);

  add(review);
  await settle(0);
  expect(armedReminders()).toEqual(BOTH);
});

test('a reminder that has fired does not fire again after an edit or a launch', async () => {
  await launchWith(review);
  await waitUntil('2027-01-06T14:50Z');
  editFirst({ title: 'Renamed' });
  await launchBackground();
  await waitUntil('2027-01-06T16:00Z');
  expect(deliveredTitles()).toEqual(['Review']);
});

test('a run that is under way cannot bring back what a later one cancelled', async () => {
  prepareDevice({ plan: aPlan([lunch, review]) });
  const { schedule } = notifications;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (alert) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return schedule(alert);
  });
  await launchBackground();
  deleteFirst();
  await settle(10_000);
  expect(armedReminders()).toEqual([BOTH[1]]);
});

test('one refusal stops no other, leaves no stale reminder, and is tried again', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchWith(lunch);
  phone.refuses = ({ content }) => content.title === 'Lunch';
  editFirst({ startAt: '2027-01-06T13:30' });
  add(review);
  await synced();
  expect(armedReminders()).toEqual([BOTH[1]]);
  expect(useReminders.getState().hasFailed).toBe(true);

  await leaveAndReturn(() => (phone.refuses = () => false));
  expect(armedReminders()).toHaveLength(2);
  expect(useReminders.getState().hasFailed).toBe(false);
  warn.mockRestore();
});

test('a full list keeps the soonest, and makes room for a sooner one', async () => {
  const busy = Array.from({ length: 40 }, (_, index) =>
    anEvent(`Task ${index}`, `2027-01-06T12:${index + 10}`, '13:00', {
      ...remind(0),
      recurrence: repeat('daily'),
    }),
  );
  await launchWith(...busy);
  add(anEvent('Soon', '2027-01-06T11:00', '11:30', remind(0)));
  await synced();

  const armed = armedReminders();
  expect(armed).toHaveLength(Platform.OS === 'ios' ? 64 : 450);
  expect(armed.slice(0, 2).map(([title]) => title)).toEqual(['Soon', 'Task 0']);
  expect(useReminders.getState().cutShortAtMs).toBe(Date.parse(armed.at(-1)[1]) + 60_000);
});

test('a new zone keeps the wall-clock time, and a new clock format rewords it', async () => {
  await launchWith(review);
  await leaveAndReturn(() => setZone('America/New_York'));
  expect(armedReminders()).toEqual([['Review', '2027-01-06T19:50:00.000Z']]);

  updateSettings({ clockFormat: '12' });
  await synced();
  expect([...phone.requests.values()][0].content.body).toBe('3:00–4:00 PM');
});

test('the daily task refills the 14 days with the app closed', async () => {
  await launchWith(anEvent('Dentist', '2027-01-25T09:00', '10:00', remind(60)));
  expect(armedReminders()).toEqual([]);

  jest.setSystemTime(Date.parse('2027-01-15T03:00Z'));
  await phone.dailyTask.run();
  expect(armedReminders()).toEqual([['Dentist', '2027-01-25T08:00:00.000Z']]);
});

test('a launch arms again what the system lists but has lost', async () => {
  await launchWith(lunch, review);
  phone.alarms.clear();
  await launchBackground();
  expect(armedReminders()).toEqual(BOTH);
});

test('a wipe leaves no title scheduled, on show, on the widget or in storage', async () => {
  await launchWith(lunch, review);
  await waitUntil('2027-01-06T13:00Z');
  expect(phone.tray.size).toBe(1);

  storage.clearAll();
  reloadPlan();
  await synced();
  const stored = storage.getAllKeys().map((key) => storage.getString(key));
  expect([phone.requests.size, phone.tray.size]).toEqual([0, 0]);
  expect(JSON.stringify([stored, phone.widget])).not.toMatch(/Lunch|Review/);
});

test('permission is asked for on saving a reminder, and not before', async () => {
  phone.permission = 'undecided';
  await launchWith(lunch);
  editFirst({ title: 'Picnic' });
  add({ ...review, reminder: null });
  await synced();
  expect(phone.promptCount).toBe(0);

  add(review);
  await synced();
  expect(phone.promptCount).toBe(1);
  await waitUntil('2027-01-06T15:00Z');
  expect(deliveredTitles()).toEqual(['Picnic', 'Review']);
});

if (Platform.OS === 'android') {
  test('losing exact alarms arms every reminder again, an alarm as a notification', async () => {
    await launchWith(lunch, { ...review, ...remind(10, 'alarm') });
    await leaveAndReturn(phone.revokeExactAlarms);
    await waitUntil('2027-01-06T16:00Z');
    expect(phone.delivered.map(({ title, channel }) => [title, channel.name])).toEqual([
      ['Lunch', 'Reminders'],
      ['Review', 'Reminders'],
    ]);
  });

  test('a reminder that is running late is spared, unless its event is gone', async () => {
    phone.hasExactAlarms = false;
    await launchWith(lunch, { ...lunch, id: 'Call', title: 'Call' });
    await waitUntil('2027-01-06T13:05Z');
    deleteFirst();
    await launchBackground();
    await syncDevice();
    await waitUntil('2027-01-06T14:00Z');
    expect(deliveredTitles()).toEqual(['Call']);
  });
}

test('with no screen, a zoned event’s reminder is worded for the zone that the device is in', async () => {
  await launchWith({ ...review, timeZone: 'America/New_York' });
  setZone('Europe/Berlin');
  await syncDevice();
  expect(armedReminders()).toEqual([['Review', '2027-01-06T19:50:00.000Z']]);
  expect([...phone.requests.values()][0].content.body).toBe('21:00–22:00');
});
