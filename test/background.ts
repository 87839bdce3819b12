import { startBackground } from '@Background/startBackground';
import { useReminders } from '@Store/reminderStore';
import { act } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

import { phone } from './phone';
import { settle } from './renderApp';

const appStateListeners = new Set<(state) => void>();
let stop;
let widgetTask;

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((_name, provider) => void (widgetTask = provider()));
  useReminders.setState({ access: null, hasFailed: false, scheduled: [], cutShortAtMs: null });
});
afterEach(() => stop?.());

/** Lets a debounced sync start and finish. */
export const synced = () => settle(1500);

/** Starts what `index.ts` starts, as a new process would, and waits for its first sync. */
export async function launchBackground() {
  stop?.();
  act(() => useReminders.setState({ access: null }));
  stop = startBackground();
  await synced();
}

/** No timer runs here, so only work that was flushed gets done. */
export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  phone.isInFront = state === 'active';
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle(0);
}

export async function leaveAndReturn(meanwhile = () => {}) {
  await setAppState('background');
  meanwhile();
  await setAppState('active');
  await synced();
}

/** The update that Android sends the widget every 30 minutes, and when its alarm goes off. */
export const updateWidget = () =>
  act(() => widgetTask({ widgetAction: 'WIDGET_UPDATE', widgetName: 'Planner', widgetId: 1 }));

/** Moves the clock on, running none of the app's timers: only the system does anything. */
export async function waitUntil(instant: string) {
  const untilMs = Date.parse(instant);
  while (phone.widgetAlarmMs !== null && phone.widgetAlarmMs <= untilMs) {
    jest.setSystemTime(phone.widgetAlarmMs);
    phone.widgetAlarmMs = null;
    await phone.deliverDue();
    await updateWidget();
  }
  jest.setSystemTime(untilMs);
  await phone.deliverDue();
}

/** What will really go off, soonest first, as `[title, ISO instant]`. */
export const armedReminders = () =>
  [...phone.alarms]
    .sort((a, b) => a[1] - b[1])
    .map(([id, atMs]) => [phone.requests.get(id).content.title, new Date(atMs).toISOString()]);
