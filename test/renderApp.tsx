import { inZone } from '@Planner/records/records';
import { readNow } from '@Services/deviceTime';
import { storage } from '@Services/storage';
import { useClock } from '@Store/clockStore';
import { openPlan } from '@Store/planStore';
import { usePrompt } from '@Store/promptStore';
import { selectArc } from '@Store/selectionStore';
import { reloadSettings } from '@Store/settingsStore';
import { readPlan } from '@Store/storage/readPlan';
import { showNow } from '@Store/viewStore';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../App';
import { aPlan, storedEntries } from './plans';

/** Puts the device in a known state. `now` is an instant; the zone is London, so GMT in winter. */
export function prepareDevice({ plan = aPlan(), settings = {}, now = '2027-01-06T10:10Z' } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  storage.clearAll();
  for (const [key, value] of Object.entries(storedEntries(plan, settings))) storage.set(key, value);
  openPlan();
  usePrompt.setState({ prompt: null });
  useClock.setState(readNow());
  reloadSettings();
  selectArc(null);
  showNow();
}

/** Lets promises, timers and animations run. */
export const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function renderApp(device = {}) {
  prepareDevice(device);
  render(<App />);
  await settle();
}

export async function press(name, role = 'button') {
  fireEvent.press(
    screen.getByRole(role === 'tab' && Platform.OS === 'ios' ? 'button' : role, { name }),
  );
  await settle();
}

/** The plan as the next launch would read it. */
export const storedPlan = () => inZone(readPlan().plan, readNow().timeZone);
