import { THEMES } from '@Constants/Theme';
import { addEvent } from '@Planner/edit/events';
import { commit } from '@Store/planStore';
import { updateSettings } from '@Store/settingsStore';
import {
  armedReminders,
  launchBackground,
  synced,
  updateWidget,
  waitUntil,
} from '@test/background';
import { phone } from '@test/phone';
import { anEvent, aPlan } from '@test/plans';
import { remind } from '@test/reminders';
import { prepareDevice } from '@test/renderApp';
import frame from '@Widget/frame.json';
import { Platform } from 'react-native';

const lunch = anEvent('Lunch', '2027-01-06T13:00', '14:00');

async function launchWith(...events) {
  prepareDevice({ plan: aPlan(events) });
  await launchBackground();
}

async function add(draft) {
  commit((plan, context) => addEvent(plan, draft, context));
  await synced();
}

if (Platform.OS === 'android') {
  test('with the app closed, the widget moves on as events start and days end', async () => {
    await launchWith(
      lunch,
      anEvent('Run', '2027-01-07T07:00', '08:00'),
      anEvent('Holiday', '2027-01-09T00:00', '23:59'),
    );
    expect(phone.widgetLines()).toEqual(['Lunch', '13:00', '1 event today']);
    await waitUntil('2027-01-06T13:00Z');
    expect(phone.widgetLines()).toEqual(['Run', 'Tomorrow, 07:00', '1 event today']);
    await waitUntil('2027-01-07T00:00Z');
    expect(phone.widgetLines()).toEqual(['Run', '07:00', '1 event today']);
    await waitUntil('2027-01-07T07:00Z');
    expect(phone.widgetLines()).toEqual(['Holiday', 'Sat 9 Jan, all day', '1 event today']);
    await waitUntil('2027-01-10T00:00Z');
    expect(phone.widgetLines()).toEqual(['Nothing next', '0 events today']);
  });

  test('without its alarm, the periodic update redraws it and refills the reminders', async () => {
    await launchWith(anEvent('Dentist', '2027-01-25T09:00', '10:00', remind(0)));
    jest.setSystemTime(Date.parse('2027-01-25T00:20Z'));
    await updateWidget();
    expect(phone.widgetLines()).toEqual(['Dentist', '09:00', '1 event today']);
    expect(armedReminders()).toHaveLength(1);
  });

  test('it is redrawn when it would look different, or when the system asks', async () => {
    await launchWith(lunch);
    await add(anEvent('Far off', '2027-06-01T09:00', '10:00'));
    expect(phone.drawCount).toBe(1);

    await updateWidget();
    expect(phone.drawCount).toBe(2);

    updateSettings({ clockFormat: '12' });
    await synced();
    expect(phone.widgetLines()[1]).toBe('1:00 PM');
  });

  test.each(['light', 'dark'])('in %s, the picture and the clocks share a theme', async (name) => {
    await launchWith(lunch);
    const theme = THEMES[name];
    expect(phone.widget[name].props).toMatchObject({
      backgroundColor: theme.background,
      accessibilityLabel: 'Lunch. 13:00. 1 event today',
    });
    expect(frame[name]).toEqual({ time: theme.text, date: theme.muted });
  });
} else {
  test('an iPhone has no widget to draw or to wake', async () => {
    await launchWith(lunch);
    expect([phone.widget, phone.widgetAlarmMs]).toEqual([null, null]);
  });
}
