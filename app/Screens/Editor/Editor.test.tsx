import { editOccurrence, occurrencesBetween } from '@Planner/index';
import { toDay } from '@Planner/time/days';
import { useView } from '@Store/viewStore';
import { expectValue, failNextWrite, flip, openScreen, pick, saveAs, type } from '@test/editor';
import { aContext, anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

const isOpen = () => screen.queryByTestId('editor-screen') !== null;

async function openNew(device = {}) {
  await renderApp(device);
  await press('Add event');
}

async function openRun(recurrence, date, mode = 'edit') {
  await renderApp({ plan: aPlan([anEvent('Run', '2027-01-04T07:00', '08:00', { recurrence })]) });
  await openScreen('Editor', {
    mode,
    occurrence: { eventId: 'Run', originalStart: `${date}T07:00` },
  });
}

test("the system's pickers set the times, and the Clock turns to the saved event", async () => {
  const defaultReminder = { offsetMinutes: 10, delivery: 'notification' };
  await openNew({ settings: { clockFormat: '12', defaultReminder } });
  await type('Title', 'Dinner');
  expect(await pick('Date', '2027-03-28')).toMatchObject({
    mode: 'date',
    value: new Date('2027-01-06T12:00Z'),
    timeZoneName: 'UTC',
  });
  expect(await pick('Start', '19:00')).toMatchObject({
    mode: 'time',
    value: new Date('1970-01-02T10:30Z'),
    ...(Platform.OS === 'android' ? { is24Hour: false } : { locale: 'en-US' }),
  });
  expectValue('End', '7:30 PM');
  await press('Save');

  expect(storedPlan().events).toMatchObject([
    { startAt: '2027-03-28T19:00', endAt: '2027-03-28T19:30', reminder: defaultReminder },
  ]);
  expect(useView.getState()).toMatchObject({ day: toDay('2027-03-28'), half: 'pm' });
});

test('more than 24 hours is refused, with a way back to the same day', async () => {
  await openNew();
  await type('Title', 'Shift');
  await flip('Ends next day');
  await press('Save');
  expect(screen.getByText('An event can last 24 hours at most.')).toBeOnTheScreen();

  await press('End the same day');
  await press('Save');
  expect(storedPlan().events).toMatchObject([{ endAt: '2027-01-06T11:00' }]);
});

test('each text is refused one past its limit and saved at it', async () => {
  const limits = { Title: 120, Location: 200, Notes: 5000 };
  await openNew();
  await press('Save');
  expect(screen.getByText('Give the event a title.')).toBeOnTheScreen();

  for (const [label, limit] of Object.entries(limits)) await type(label, '🙂'.repeat(limit + 1));
  await press('Save');
  expect(screen.getAllByText(/characters or fewer/)).toHaveLength(3);

  for (const [label, limit] of Object.entries(limits)) await type(label, '🙂'.repeat(limit));
  await press('Save');
  expect(storedPlan().events).toMatchObject([{ notes: '🙂'.repeat(5000) }]);
});

test('"All day" is 00:00 to 23:59, and turning it off brings the times back', async () => {
  await openNew();
  await type('Title', 'Holiday');
  await flip('All day');
  await pick('Date', '2027-01-08');
  await flip('All day');
  expectValue('Start', '10:30');
  await flip('All day');
  await press('Save');
  expect(storedPlan().events).toMatchObject([
    { startAt: '2027-01-08T00:00', endAt: '2027-01-08T23:59' },
  ]);
});

test('a repeat needs an ending that it can reach', async () => {
  await openNew();
  await type('Title', 'Stretch');
  await press('Daily', 'radio');
  await press('After a count', 'radio');
  await type('Number of times', '');
  await press('Save');
  expect(screen.getByText('Repeat at least once.')).toBeOnTheScreen();

  await press('On a date', 'radio');
  await pick('Date', '2027-06-01');
  expect(screen.getByText('The repeat cannot end before it begins.')).toBeOnTheScreen();
  await pick('Last day', '2027-06-03');
  await press('Save');
  expect(storedPlan().events[0].recurrence).toEqual(repeat('daily', { until: '2027-06-03' }));
});

test('a double tap on Save adds one event', async () => {
  await openNew();
  await type('Title', 'Once');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(storedPlan().events).toHaveLength(1);
});

test('a failed write is shown in the form, which keeps what was typed', async () => {
  await openNew();
  await type('Title', 'Dentist');
  failNextWrite();
  await press('Save');
  expect(screen.getByTestId('editor-screen')).toHaveTextContent(/Couldn't save/);
  expect(storedPlan().events).toEqual([]);

  await press('Save');
  expect(storedPlan().events).toMatchObject([{ title: 'Dentist' }]);
});

test('Close asks first only when something would be lost', async () => {
  await openNew();
  await press('Close');
  expect(isOpen()).toBe(false);

  await press('Add event');
  await type('Notes', 'Half a thought');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  await press('Close');
  await press('Discard');
  expect(isOpen()).toBe(false);
});

test("the system's own way back asks too", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openNew();
  await type('Title', 'Draft');
  if (Platform.OS === 'android') {
    act(() => void listen.mock.calls.toReversed().some(([, onBack]) => onBack()));
  } else {
    const [modal] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => modal.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }
  await settle();
  await press('Discard');
  expect(isOpen()).toBe(false);
});

test('saving a series that was not changed asks for no scope', async () => {
  await openRun(repeat('daily'), '2027-01-06');
  await type('Title', 'Runs');
  await type('Title', 'Run');
  await press('Save');
  expect(isOpen()).toBe(false);
});

test('backing out of the scope keeps the edit, and one occurrence may pass "until"', async () => {
  await openRun(repeat('daily', { until: '2027-01-08' }), '2027-01-08');
  await pick('Date', '2027-02-01');
  await saveAs('Cancel');
  await saveAs('This event');
  expect(storedPlan().exceptions).toMatchObject([{ override: { startAt: '2027-02-01T07:00' } }]);
});

test("a copy of a series' last occurrence takes its ending along", async () => {
  await openRun(repeat('weekly', { until: '2027-01-11' }), '2027-01-11', 'duplicate');
  await pick('Date', '2027-01-13');
  await press('Save');
  expect(storedPlan().events[1]).toMatchObject({
    startAt: '2027-01-13T07:00',
    recurrence: { until: '2027-01-13' },
  });
});

test('a new category is chosen for the event, with its colour', async () => {
  await openNew();
  await type('Title', 'Choir');
  await press('New category');
  await type('Name', 'Music');
  await press('Add category');
  await press('Save');

  const { events, categories } = storedPlan();
  expect(categories.at(-1)).toMatchObject({ name: 'Music', color: '#B794F6' });
  expect(events).toMatchObject([{ categoryId: categories.at(-1).id, color: '#B794F6' }]);
});

test('an event that is gone cannot be edited', async () => {
  await openRun(repeat('weekly'), '2027-01-05');
  expect(screen.getByText('This event no longer exists')).toBeOnTheScreen();
  await press('Go back');
  expect(isOpen()).toBe(false);
});

test('a Monday, Wednesday and Friday class is one series', async () => {
  await openNew();
  await type('Title', 'Chemistry');
  await press('Weekly', 'radio');
  expect(screen.getByRole('checkbox', { name: 'Wednesday' })).toBeChecked();
  await press('Friday', 'checkbox');
  await press('Monday', 'checkbox');
  await press('On a date', 'radio');
  expect(screen.getByText('Every Mon, Wed and Fri, until Mon 29 Mar')).toBeOnTheScreen();

  await press('Wednesday', 'checkbox');
  expect(screen.getByText(/so this begins on Fri 8 Jan/)).toBeOnTheScreen();
  await press('Save');
  expect(storedPlan().events).toMatchObject([
    { startAt: '2027-01-08T10:30', recurrence: { freq: 'weekly', days: [1, 5] } },
  ]);
});

test("a copy's repeat is shown with Save, and stops on a day outside it", async () => {
  await openRun(repeat('weekdays'), '2027-01-08', 'duplicate');
  expect(screen.getByTestId('copy-note')).toHaveTextContent(/repeats: Every weekday/);
  await pick('Date', '2027-01-09');
  expect(screen.getByTestId('copy-note')).toHaveTextContent(/Saturday .* does not repeat/);
  await press('Save');
  expect(storedPlan().events[1]).toMatchObject({ startAt: '2027-01-09T07:00', recurrence: null });
});

test('a last day before the open occurrence is refused beside that field', async () => {
  await openRun(repeat('daily', { until: '2027-01-20' }), '2027-01-08');
  await pick('Last day', '2027-01-06');
  await press('Save');
  expect(screen.getByText('The last day cannot be before this event.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^All/ })).toBeNull();
});

test.each([
  ['2027-01-06', '2027-01-06T00:30'],
  ['2027-01-05', '2027-01-05T00:30'],
])('a night shift opened on %s takes 00:30 as %s', async (date, startAt) => {
  const shift = anEvent('Shift', '2027-01-05T23:00', '2027-01-06T07:00');
  await renderApp({ plan: aPlan([shift]), now: `${date}T12:00Z` });
  const occurrence = { eventId: 'Shift', originalStart: shift.startAt };
  await openScreen('Editor', { mode: 'edit', occurrence });
  await pick('Start', '00:30');
  await press('Save');
  expect(storedPlan().events).toMatchObject([{ startAt }]);
});

test("a split series shows and takes the whole series' count", async () => {
  const recurrence = repeat('daily', { count: 10 });
  const whole = aPlan([anEvent('Run', '2027-01-04T07:00', '08:00', { recurrence })]);
  const fifth = (plan) => occurrencesBetween(plan, '2027-01-08', '2027-01-09')[0];
  const plan = editOccurrence(whole, fifth(whole), { location: 'Park' }, 'following', aContext());
  const { eventId, originalStart } = fifth(plan);
  await renderApp({ plan });
  await openScreen('Details', { eventId, originalStart });
  expect(screen.getByText('Every day, 10 times, until Wed 13 Jan')).toBeOnTheScreen();

  await press('Edit');
  expect(screen.getByLabelText('Number of times')).toHaveDisplayValue('10');
  expect(screen.getByText('This is number 5 of 10.')).toBeOnTheScreen();
  await type('Number of times', '4');
  expect(screen.getByText(/number 5, so the series will end before it/)).toBeOnTheScreen();
  await type('Number of times', '9');
  await saveAs('This and following');
  expect(occurrencesBetween(storedPlan(), '2027-01-01', '2027-03-01')).toHaveLength(9);
});
