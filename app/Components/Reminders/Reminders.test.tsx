import { useSettings } from '@Store/settingsStore';
import { launchBackground, leaveAndReturn, synced, waitUntil } from '@test/background';
import { phone } from '@test/phone';
import { anEvent, aPlan, repeat } from '@test/plans';
import { remind } from '@test/reminders';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const WONT_FIRE = "Notifications are off, so reminders won't fire.";

const clock = () => within(screen.getByTestId('clock-screen'));

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(0);
}

async function launch(device = {}) {
  await renderApp(device);
  await launchBackground();
}

/** At 10:18, the "+" proposes an event at 10:30. */
async function startEvent(device = {}) {
  await launch({ now: '2027-01-06T10:18Z', ...device });
  await press('Add event');
  await type('Title', 'Standup');
}

async function save() {
  await press('Save');
  await synced();
}

test('acceptance 8: Reminder', async () => {
  await startEvent();
  await press('Before', 'radio');
  if (isAndroid) await press('Alarm', 'radio');
  else expect(screen.queryByRole('radio', { name: 'Alarm' })).toBeNull();
  await save();
  expect(storedPlan().events[0].startAt).toBe('2027-01-06T10:30');

  await waitUntil('2027-01-06T10:19:59Z');
  expect(phone.delivered).toEqual([]);
  await waitUntil('2027-01-06T10:20Z');
  expect(phone.delivered).toMatchObject([{ title: 'Standup', body: '10:30–11:00' }]);
  if (isAndroid) {
    expect(phone.delivered[0].channel).toMatchObject({
      importance: 7,
      sound: 'planner_alarm.ogg',
      audioAttributes: { usage: 4 },
      enableVibrate: true,
    });
  }
});

test('acceptance 9: Denied permission', async () => {
  Object.assign(phone, { permission: 'undecided', promptAnswer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startEvent();
  await press('At start', 'radio');
  expect(screen.queryByText(WONT_FIRE, { includeHiddenElements: true })).toBeNull();
  await save();

  expect(storedPlan().events).toMatchObject([remind(0)]);
  expect(clock().getByText(WONT_FIRE)).toBeOnTheScreen();
  fireEvent.press(clock().getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  await leaveAndReturn(() => (phone.permission = 'granted'));
  expect(screen.queryByText(WONT_FIRE)).toBeNull();
  await waitUntil('2027-01-06T10:30Z');
  expect(phone.delivered).toHaveLength(1);
});

test('the warning after "Save and add next" waits for the editor to close', async () => {
  Object.assign(phone, { permission: 'undecided', promptAnswer: 'denied' });
  await startEvent();
  await press('At start', 'radio');
  await press('Save and add next');
  await synced();
  expect(screen.queryByTestId('message')).toBeNull();
  await press('Close');
  expect(screen.getByTestId('message')).toHaveTextContent(/Added “Standup”.*won't fire/);
});

test('minutes that are not valid block the save, and stay as typed', async () => {
  await startEvent();
  await press('Before', 'radio');
  for (const text of ['', '1.5', '-5', '1441']) {
    await type('Minutes before', text);
    await press('Save');
    expect(screen.getByText('Choose from 0 to 1440 minutes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes before')).toHaveDisplayValue(text);
  }
  await type('Minutes before', '0');
  await type('Minutes before', '01440');
  await save();
  expect(storedPlan().events).toMatchObject([remind(1440)]);
});

test.each([
  ['the Clock', () => {}],
  ['the Agenda', () => press('Agenda', 'tab')],
  ['Settings', () => press('Settings', 'tab')],
])('saved from %s, a refused reminder is warned of in the message', async (_, goThere) => {
  Object.assign(phone, { permission: 'undecided', promptAnswer: 'denied' });
  await launch({ now: '2027-01-06T10:18Z' });
  await goThere();
  // The second save comes after the refusal, with no prompt.
  for (const title of ['Standup', 'Review']) {
    await press('Add event');
    await type('Title', title);
    await press('At start', 'radio');
    await save();
    expect(screen.getByTestId('message')).toHaveTextContent(
      `Added “${title}”. ${WONT_FIRE}UndoOpen settings`,
    );
  }
  expect(phone.promptCount).toBe(1);
});

test('an allowed reminder adds nothing to the message', async () => {
  phone.permission = 'undecided';
  await startEvent();
  await press('At start', 'radio');
  await save();
  expect(screen.getByTestId('message')).toHaveTextContent('Added “Standup”Undo');
});

test('the Clock and Details warn until the last reminder is due, and a move says nothing', async () => {
  phone.permission = 'denied';
  await launch({ plan: aPlan([anEvent('Call', '2027-01-06T10:30', '11:00', remind(10))]) });
  await press('Actions for Call');
  await press('Start 15 min later');
  expect(screen.getByTestId('message')).not.toHaveTextContent(/won't fire/);

  await press(/^Call, in 35m/);
  const warnings = () => screen.queryAllByText(WONT_FIRE, { includeHiddenElements: true });
  await settle(24 * 60_000);
  expect(within(screen.getByTestId('details-screen')).getByText(WONT_FIRE)).toBeOnTheScreen();
  expect(warnings()).toHaveLength(2);
  await settle(60_000);
  expect(warnings()).toHaveLength(0);
});

describe('the default reminder', () => {
  const savedMinutes = () => useSettings.getState().defaultReminder?.offsetMinutes;
  const leaveField = () => fireEvent(screen.getByLabelText('Minutes before'), 'blur');

  async function typeDigits(number) {
    await launch();
    await press('Settings', 'tab');
    await press('Before', 'radio');
    for (let length = 1; length <= number.length; length++) {
      await type('Minutes before', number.slice(0, length));
      expect(savedMinutes()).toBe(10);
    }
  }

  test('is left alone by 2880, and by its digits on the way', async () => {
    await typeDigits('2880');
    leaveField();
    expect(screen.getByText(/Choose from 0 to 1440 minutes. Saved: 10m before/)).toBeOnTheScreen();
    expect(savedMinutes()).toBe(10);
    await press('None', 'radio');
    expect(useSettings.getState().defaultReminder).toBeNull();
  });

  test.each([
    ['the field', leaveField],
    ['the keyboard', () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))],
    ['the tab', () => press('Clock', 'tab')],
    ['the app', () => leaveAndReturn(() => {})],
  ])('is saved on leaving %s', async (_, leave) => {
    await typeDigits('150');
    await leave();
    expect(savedMinutes()).toBe(150);
  });
});

test('Settings says how far a full list reaches, and is fresh on return', async () => {
  const events = Array.from({ length: 40 }, (_, index) =>
    anEvent(`Task ${index}`, `2027-01-07T12:${index + 10}`, '13:00', {
      ...remind(0),
      recurrence: repeat('daily'),
    }),
  );
  await launch({ plan: aPlan(events) });
  await press('Settings', 'tab');
  const reach = isAndroid ? /run out on Mon 18 Jan at 12:20/ : /run out on Fri 8 Jan at 12:34/;
  expect(screen.getByText(reach)).toBeOnTheScreen();

  await leaveAndReturn(() => (phone.permission = 'denied'));
  expect(screen.getByText(/^Off, so reminders won't fire/)).toBeOnTheScreen();
  expect(screen.queryByText(reach)).toBeNull();
});

test('a reminder that the system refuses is warned of until it is set', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.refuses = () => true;
  await launch({ plan: aPlan([anEvent('Call', '2027-01-07T09:00', '10:00', remind(0))]) });
  expect(clock().getByText(/Some reminders couldn't be updated/)).toBeOnTheScreen();

  await leaveAndReturn(() => (phone.refuses = () => false));
  expect(screen.queryByText(/couldn't be updated/)).toBeNull();
  warn.mockRestore();
});

if (isAndroid) {
  const wake = anEvent('Wake', '2027-01-07T07:00', '07:30', remind(0, 'alarm'));

  test('acceptance 12: Widget', async () => {
    await startEvent({ plan: aPlan([anEvent('Run', '2027-01-06T07:00', '08:00')]) });
    expect(phone.widgetLines()).toEqual(['Nothing next', '1 event today']);
    await save();
    expect(phone.widgetLines()).toEqual(['Standup', '10:30', '2 events today']);
  });

  test('without exact alarms the user is told, and led to the setting', async () => {
    phone.hasExactAlarms = false;
    await launch({ plan: aPlan([wake]) });
    expect(clock().getByText(/alarms come as notifications and may be late/)).toBeOnTheScreen();

    await press('Open settings');
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.radialdailyplanner' },
    );
    await leaveAndReturn(() => (phone.hasExactAlarms = true));
    expect(screen.queryByText(/may be late/)).toBeNull();
  });

  test('a channel that is switched off is warned of only if the plan uses it', async () => {
    await launch({ plan: aPlan([wake]) });
    await leaveAndReturn(() => (phone.channels.get('reminders-1').isMuted = true));
    expect(screen.queryByText(/won't fire/)).toBeNull();
    await leaveAndReturn(() => (phone.channels.get('alarms-1').isMuted = true));
    expect(clock().getByText(/some reminders won't fire/)).toBeOnTheScreen();
  });
}
