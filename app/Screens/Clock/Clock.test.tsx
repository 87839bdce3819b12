import { storage } from '@Services/storage';
import { dialPoint, pan } from '@test/dialGestures';
import { minuteAt } from '@test/dials';
import { anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as paintedArcs from './Components/Dial/PaintedArcs';

const gym = (more) => aPlan([anEvent('Gym', '2027-01-06T14:00', '15:00', more)]);
const storedTimes = () =>
  storedPlan().events.map(({ startAt, endAt }) => `${startAt.slice(11)}–${endAt.slice(11)}`);

const at = (time, degreesOn = 0) => dialPoint((minuteAt(time) % 1440) / 4 + degreesOn);

// `fireGestureHandler` always ends the gesture, so a touch that stays down calls its callbacks.
const holdDown = (callback, time, numberOfPointers = 1) =>
  act(
    () =>
      void getByGestureTestId('dial-hold').handlers[callback](
        { ...at(time), numberOfPointers },
        true,
      ),
  );

const changeAppState = (state) =>
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener(state),
    ),
  );

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  AppState.addEventListener.mockImplementation(() => ({ remove() {} }));
});

test('a long-press drags straight on, with a haptic for the lift and for each step, and Undo restores', async () => {
  await renderApp({ plan: gym() });
  await pan('dial-hold', [at('14:30'), at('15:00'), at('15:01'), at('15:30')]);
  expect(storedTimes()).toEqual(['15:00–16:00']);
  const felt =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync.mock.calls.flat()
      : [
          ...Haptics.impactAsync.mock.calls.map(() => 'long-press'),
          ...Haptics.selectionAsync.mock.calls.map(() => 'clock-tick'),
        ];
  expect(felt).toEqual(['long-press', 'clock-tick', 'clock-tick']);

  await press('Undo');
  expect(storedPlan()).toEqual(gym());
});

test('released without moving, the arc stays selected, and a second touch takes its handle', async () => {
  await renderApp({ plan: gym() });
  await pan('dial-hold', [at('14:30')]);
  await pan('dial-grab', [at('15:00', 5), at('15:40', 5)]);
  expect(storedTimes()).toEqual(['14:00–15:40']);
});

test('a tap opens an arc', async () => {
  await renderApp({ plan: gym() });
  act(() => fireGestureHandler(getByGestureTestId('dial-tap'), [at('14:30')]));
  await settle();
  expect(screen.getByTestId('details-screen')).toBeOnTheScreen();
});

test('a sweep opens the editor with its times', async () => {
  await renderApp();
  await pan('dial-hold', [at('06:00'), at('07:45')]);
  expect(screen.getByRole('button', { name: 'End' })).toHaveAccessibilityValue({ text: /07:45/ });
});

test('a cancelled touch, or going to the background, saves nothing', async () => {
  await renderApp({ plan: gym() });
  await pan('dial-hold', [at('14:30'), at('16:00')], State.CANCELLED);
  holdDown('onBegin', '14:30');
  holdDown('onStart', '14:30');
  holdDown('onUpdate', '16:00');
  expect(screen.getByText('15:30–16:30')).toBeOnTheScreen();
  changeAppState('background');
  holdDown('onEnd', '16:00');
  await settle();
  expect(storedPlan()).toEqual(gym());
});

test('a second finger abandons the drag', async () => {
  await renderApp({ plan: gym() });
  holdDown('onBegin', '14:30');
  holdDown('onStart', '14:30');
  holdDown('onUpdate', '16:00');
  expect(screen.getByText('15:30–16:30')).toBeOnTheScreen();
  holdDown('onUpdate', '16:30', 2);
  holdDown('onEnd', '16:30');
  await settle();
  expect(storedPlan()).toEqual(gym());
});

test('during a drag nothing is stored, the page holds still, and the day is not redrawn', async () => {
  await renderApp({ plan: gym() });
  const draws = jest.spyOn(paintedArcs, 'PaintedArcs');
  const writes = jest.spyOn(storage, 'set');
  holdDown('onBegin', '14:30');
  holdDown('onStart', '14:30');
  for (const time of ['15:00', '16:00', '17:00']) holdDown('onUpdate', time);
  expect(screen.getByTestId('clock-scroll').props.scrollEnabled).toBe(false);
  expect([draws.mock.calls.length, writes.mock.calls.length]).toEqual([0, 0]);

  holdDown('onEnd', '17:00');
  await settle();
  expect(draws).toHaveBeenCalled();
  expect(writes).toHaveBeenCalled();
});

test('a repeating event asks how far the drop reaches', async () => {
  await renderApp({ plan: gym({ recurrence: repeat('daily') }) });
  await pan('dial-hold', [at('14:30'), at('15:30')]);
  expect(storedTimes()).toEqual(['14:00–15:00']);
  await press('All');
  expect(storedTimes()).toEqual(['15:00–16:00']);
});

test('a screen reader moves, resizes and opens an arc, and hears the new times', async () => {
  await renderApp({ plan: gym(), settings: { clockFormat: '12' }, now: '2027-01-06T13:00Z' });
  const act = async (actionName) => {
    fireEvent(screen.getByLabelText(/^Gym, .*, lane 1/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await settle();
  };
  for (const actionName of ['later', 'later', 'earlier', 'extend', 'extend', 'shorten'])
    await act(actionName);
  expect(screen.getByLabelText('Gym, 2:15 PM to 3:30 PM, lane 1')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '“Gym” now runs 2:15–3:30 PM',
  );
  await act('activate');
  expect(screen.getByTestId('details-screen')).toBeOnTheScreen();
});

test('back from the background, the date follows for someone who was looking at now', async () => {
  await renderApp();
  jest.setSystemTime(new Date('2027-01-09T08:00Z'));
  changeAppState('active');
  expect(screen.getByTestId('selected-date')).toHaveTextContent('Sat, 9 January');
});

test('every dial gesture stays on the JS thread', async () => {
  await renderApp();
  for (const id of ['dial-hold', 'dial-grab', 'dial-tap']) {
    expect(getByGestureTestId(id).shouldUseReanimated).toBe(false);
  }
});

(Platform.OS === 'android' ? test : test.skip)('Back lets go of the selected arc', async () => {
  await renderApp({ plan: gym() });
  await pan('dial-hold', [at('14:30')]);
  expect(screen.getByTestId('hub')).toHaveTextContent(/Gym/);
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByTestId('hub')).toHaveTextContent(/planned/);
});
