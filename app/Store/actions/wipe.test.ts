import { STARTING_CATEGORIES } from '@Planner/categories';
import { authApi } from '@Services/authApi';
import { storage } from '@Services/storage';
import { answer } from '@test/answer';
import { armedReminders, launchBackground, synced } from '@test/background';
import { phone } from '@test/phone';
import { anEvent, aPlan } from '@test/plans';
import { remind } from '@test/reminders';
import { press, renderApp, storedPlan } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { useAccount } from '../accountStore';
import { usePlanStore } from '../planStore';
import { setAsideMark } from '../storage/setAside';
import { showDay, useView } from '../viewStore';
import { signIn } from './accountActions';
import { changePlan } from './planActions';

const plan = aPlan([anEvent('Dentist', '2027-01-06T15:00', '16:00', remind(10))]);

async function answerWipe(choice) {
  await press('Settings', 'tab');
  await press('Wipe local data');
  await answer(choice);
}

test('a wipe leaves nothing behind, and returns to first run', async () => {
  await renderApp({ plan, settings: { theme: 'dark' } });
  const today = useView.getState().day;
  BlobUtil.fs.files.set(
    '/app cache/planner-exports/planner-2027-01-06.ics',
    Buffer.from('Dentist'),
  );
  await act(async () => {
    await signIn({ email: 'ada@example.com', password: 'correct horse' });
    storage.set(...setAsideMark('plan.events.seed'));
    showDay(today + 3);
    changePlan('Changed', (old) => ({ ...old, categories: old.categories.slice(0, 1) }));
  });
  await answerWipe('Wipe local data');

  expect(screen.getByTestId('setup-screen')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.queryByTestId('message')).toBeNull();
  expect(storage.getAllKeys()).toEqual([]);
  expect(usePlanStore.getState()).toMatchObject({
    plan: { events: [], categories: STARTING_CATEGORIES },
    undoSteps: [],
    redoSteps: [],
  });
  expect(useView.getState().day).toBe(today);
  expect(BlobUtil.fs.files.size).toBe(0);
  expect(useAccount.getState().isGuest).toBe(true);
  expect(keychain.size).toBe(0);
  expect(authApi.logout).toHaveBeenCalledWith('token-1');
});

test('a wipe cancels the reminders and empties the widget', async () => {
  const hasWidget = Platform.OS === 'android';
  await renderApp({ plan });
  await launchBackground();
  expect(armedReminders()).toHaveLength(1);
  expect(phone.widgetLines()?.[0]).toBe(hasWidget ? 'Dentist' : undefined);

  await answerWipe('Wipe local data');
  await synced();
  expect(armedReminders()).toEqual([]);
  expect(phone.widgetLines()?.[0]).toBe(hasWidget ? 'Nothing next' : undefined);
  const stored = storage.getAllKeys().map((key) => storage.getString(key));
  expect(stored.join()).not.toContain('Dentist');
});

test('backing out of a wipe keeps the plan', async () => {
  await renderApp({ plan });
  await answerWipe('Cancel');
  expect(storedPlan()).toEqual(plan);
});

test('a wipe that could not finish says so', async () => {
  await renderApp({ plan });
  jest.spyOn(BlobUtil.fs, 'ls').mockRejectedValueOnce(new Error('EIO'));
  await answerWipe('Wipe local data');

  expect(screen.getByText(/^Couldn't erase everything/)).toBeOnTheScreen();
  expect(storedPlan().events).toEqual([]);
});
