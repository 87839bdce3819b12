import * as arcShape from '@Components/ArcShape';
import { storage } from '@Services/storage';
import { changePlan } from '@Store/actions/planActions';
import { reloadSettings } from '@Store/settingsStore';
import { answer } from '@test/answer';
import { dialPoint, holdDown, pan, tapDial } from '@test/dialGestures';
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

const at = (time, radius?) => dialPoint((minuteAt(time) % 1440) / 4, radius);
const onRim = (time) => at(time, screen.getByTestId('dial-surface').props.style.width / 2 - 22);
const gymAndTea = (more?) =>
  aPlan([
    anEvent('Gym', '2027-01-06T14:00', '15:00', more),
    anEvent('Tea', '2027-01-06T15:00', '16:30'),
  ]);
const arcNames = () =>
  screen.getAllByLabelText(/, lane \d/).map(({ props }) => props['aria-label'].split(', lane')[0]);

function holdAndMove(from, ...times) {
  holdDown('onBegin', at(from));
  holdDown('onStart', at(from));
  for (const time of times) holdDown('onUpdate', at(time));
}

async function letGo() {
  holdDown('onEnd', {});
  await settle();
}

async function actOn(title, actionName) {
  const arc = screen.getByLabelText(new RegExp(`^${title}, .*, lane \\d`));
  fireEvent(arc, 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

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
  await pan('dial-grab', [onRim('15:15'), onRim('15:55')]);
  expect(storedTimes()).toEqual(['14:00–15:40']);
});

test('an arc that is left alone for a minute gives the centre back to the time', async () => {
  await renderApp({ plan: gym() });
  await pan('dial-hold', [at('14:30')]);
  await settle(50_000);
  await pan('dial-grab', [onRim('15:15'), onRim('15:55')]);
  await settle(50_000);
  expect(screen.getByTestId('hub')).toHaveTextContent(/^Gym/);
  await settle(10_000);
  expect(screen.getByTestId('time-now')).toBeOnTheScreen();
});

test('a tap opens an arc', async () => {
  await renderApp({ plan: gym() });
  await tapDial(at('14:30'));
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
  holdAndMove('14:30', '16:00');
  expect(screen.getByText('15:30–16:30')).toBeOnTheScreen();
  changeAppState('background');
  await letGo();
  expect(storedPlan()).toEqual(gym());
});

test('a second finger abandons the drag', async () => {
  await renderApp({ plan: gym() });
  holdAndMove('14:30', '16:00');
  expect(screen.getByText('15:30–16:30')).toBeOnTheScreen();
  holdDown('onUpdate', at('16:30'), { numberOfPointers: 2 });
  await letGo();
  expect(storedPlan()).toEqual(gym());
});

test('during a drag nothing is stored, the page holds still, and the day is not redrawn', async () => {
  await renderApp({ plan: gym() });
  const draws = jest.spyOn(paintedArcs, 'PaintedArcs');
  const writes = jest.spyOn(storage, 'set');
  holdAndMove('14:30', '15:00', '16:00', '17:00');
  expect(screen.getByTestId('clock-scroll').props.scrollEnabled).toBe(false);
  expect(writes).not.toHaveBeenCalled();
  await settle(60_000);
  expect(draws).not.toHaveBeenCalled();

  await letGo();
  expect(draws).toHaveBeenCalled();
  expect(writes).toHaveBeenCalled();
});

test('a repeating event asks how far the drop reaches', async () => {
  await renderApp({ plan: gym({ recurrence: repeat('daily') }) });
  await pan('dial-hold', [at('14:30'), at('15:30')]);
  expect(storedTimes()).toEqual(['14:00–15:00']);
  await answer('All');
  expect(storedTimes()).toEqual(['15:00–16:00']);
});

test('a screen reader moves, resizes and opens an arc, and hears the new times', async () => {
  await renderApp({ plan: gym(), settings: { clockFormat: '12' }, now: '2027-01-06T13:00Z' });
  for (const actionName of ['later', 'later', 'earlier', 'extend', 'extend', 'shorten'])
    await actOn('Gym', actionName);
  expect(screen.getByLabelText('Gym, 2:15 PM to 3:30 PM, lane 1')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '“Gym” now runs 2:15–3:30 PM',
  );
  await actOn('Gym', 'activate');
  expect(screen.getByTestId('details-screen')).toBeOnTheScreen();
});

test('a touch during the scope prompt does nothing', async () => {
  await renderApp({ plan: gym({ recurrence: repeat('daily') }) });
  await pan('dial-hold', [at('14:30'), at('15:30')]);
  await pan('dial-hold', [at('14:30'), at('18:30')]);
  await tapDial(at('06:00'));
  await answer('All');
  expect(storedTimes()).toEqual(['15:00–16:00']);
  expect(screen.queryByTestId('editor-screen')).toBeNull();
});

test('a drag ends when its arcs change', async () => {
  await renderApp({ plan: gym() });
  holdAndMove('14:30', '16:00');
  act(() => void changePlan('Imported', () => gymAndTea()));
  expect(screen.getByTestId('hub')).toHaveTextContent(/planned/);
  await letGo();
  expect(storedTimes()).toEqual(['14:00–15:00', '15:00–16:30']);
});

test('a move draws its arc once and only turns it, and a resize mounts nothing', async () => {
  await renderApp({ plan: gym() });
  const shapes = jest.spyOn(arcShape, 'ArcShape');
  holdAndMove('14:30', '15:00', '16:00', '20:00');
  expect(shapes).toHaveBeenCalledTimes(1);
  await letGo();

  holdAndMove('20:28', '21:00');
  const mounted = () => screen.getByTestId('dial').findAll(() => true);
  const before = mounted();
  for (const time of ['22:00', '23:30']) holdDown('onUpdate', at(time));
  expect(mounted().filter((node) => !before.includes(node)).length).toBe(0);
});

test.each([
  ['Push 1 event', ['Gym, 14:30 to 15:30', 'Tea, 15:30 to 17:00']],
  ['Shorten Tea', ['Gym, 14:30 to 15:30', 'Tea, 15:30 to 16:30']],
  ['Swap with Tea', ['Tea, 14:00 to 15:30', 'Gym, 15:30 to 16:30']],
])('a drop into a neighbour offers “%s”, and one Undo takes back both', async (offer, names) => {
  await renderApp({ plan: gymAndTea() });
  await pan('dial-hold', [at('14:30'), at('15:00')]);
  expect(storedTimes()).toEqual(['14:30–15:30', '15:00–16:30']);
  await press(offer);
  expect(arcNames()).toEqual(names);
  await press('Undo');
  expect(storedTimes()).toEqual(['14:00–15:00', '15:00–16:30']);
});

test('after “All”, the offers say that they are for this day only', async () => {
  await renderApp({ plan: gymAndTea({ recurrence: repeat('daily') }) });
  await pan('dial-hold', [at('14:30'), at('15:00')]);
  await answer('All');
  expect(screen.getByTestId('message')).toHaveTextContent(/Overlaps Tea.*this day only/);
});

test('a screen reader finds a move’s offers on the arc, long after the message', async () => {
  await renderApp({ plan: gymAndTea() });
  const actions = () =>
    screen.getByLabelText(/^Gym, .*, lane/).props.accessibilityActions.map(({ label }) => label);
  await actOn('Gym', 'extend');
  await settle(30_000);
  expect(actions().slice(1, 3)).toEqual(['Push 1 event', 'Shorten Tea']);
  await actOn('Gym', 'Push 1 event');
  expect(storedTimes()).toEqual(['14:00–15:15', '15:15–16:45']);
  expect(actions()).not.toContain('Push 1 event');

  await actOn('Gym', 'nextDay');
  expect(screen.getByTestId('selected-date')).toHaveTextContent('Thu, 7 January');
  expect(arcNames()).toEqual(['Gym, 14:00 to 15:15']);
});

test('the centre and the lists word an overlap alike, after one has ended and over midnight', async () => {
  const plan = aPlan([
    anEvent('Gym', '2027-01-06T09:00', '12:00'),
    anEvent('Over', '2027-01-06T08:30', '09:30'),
    anEvent('Tea', '2027-01-06T11:30', '12:30'),
    anEvent('Party', '2027-01-07T22:00', '2027-01-08T01:00'),
    anEvent('Flight', '2027-01-08T00:30', '03:00'),
  ]);
  await renderApp({ plan, now: '2027-01-06T10:10Z' });
  await pan('dial-hold', [onRim('10:30')]);
  expect(screen.getByTestId('hub')).toHaveTextContent(/^Gym.*Overlaps Tea$/);
  expect(screen.getAllByTestId('upcoming-card')[0]).toHaveTextContent(/^Gym.*Overlaps Tea/);

  await press('Next day');
  await pan('dial-hold', [at('23:00')]);
  expect(screen.getByTestId('hub')).toHaveTextContent(/^Party.*Overlaps Flight$/);
  expect(screen.getByTestId('day-event')).toHaveTextContent(/Overlaps Flight/);
});

test('noon waits for a drag to end', async () => {
  const plan = aPlan([anEvent('Gym', '2027-01-06T08:00', '09:00')]);
  await renderApp({ plan, settings: { clockFormat: '12' }, now: '2027-01-06T11:59:30Z' });
  holdAndMove('17:00', '19:00');
  await settle(60_000);
  expect(screen.getByRole('radio', { name: 'AM' })).toBeChecked();
  await letGo();
  expect(storedTimes()).toEqual(['09:00–10:00']);
  expect(screen.getByRole('radio', { name: 'PM' })).toBeChecked();
});

test('the hint to hold an arc goes for good with the first drag', async () => {
  await renderApp({ plan: gym() });
  const hint = () => screen.queryByText(/^Hold an arc/, { includeHiddenElements: true });
  await pan('dial-hold', [at('14:30')]);
  expect(hint()).not.toBeNull();
  await pan('dial-hold', [at('14:30'), at('15:30')]);
  act(reloadSettings);
  expect(hint()).toBeNull();
});

test('the week strip swipes by weeks, but not during a drag', async () => {
  await renderApp({ plan: gym() });
  const swipe = (translationX) =>
    act(() => fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX }]));
  const firstDay = () => screen.getByRole('button', { name: /^Monday/ }).props.accessibilityLabel;
  swipe(-80);
  expect(firstDay()).toMatch(/11 January/);
  holdAndMove('14:30', '15:00');
  swipe(80);
  expect(firstDay()).toMatch(/11 January/);
  await letGo();
  await press('Next day');
  expect(firstDay()).toMatch(/ 4 January/);
});

test('back from the background, the date follows for someone who was looking at now', async () => {
  await renderApp();
  jest.setSystemTime(new Date('2027-01-09T08:00Z'));
  changeAppState('active');
  expect(screen.getByTestId('selected-date')).toHaveTextContent('Sat, 9 January');
});

test('every dial gesture stays on the JS thread', async () => {
  await renderApp();
  for (const id of ['dial-hold', 'dial-grab', 'dial-tap', 'week-swipe']) {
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
