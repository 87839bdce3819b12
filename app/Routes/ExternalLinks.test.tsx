import { toDay } from '@Planner/time/days';
import { showDay, useView } from '@Store/viewStore';
import { launchBackground, waitUntil } from '@test/background';
import { phone } from '@test/phone';
import { anEvent, aPlan, repeat } from '@test/plans';
import { remind } from '@test/reminders';
import { prepareDevice, press, renderApp, settle } from '@test/renderApp';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { drawWidget } from '@Widget/drawWidget';
import { Linking } from 'react-native';

import { App } from '../../App';

const plan = aPlan([
  anEvent('Run', '2027-01-01T07:00', '08:00', { ...remind(1440), recurrence: repeat('daily') }),
]);
const FRIDAYS_RUN = 'Run@2027-01-08';
const TODAY = toDay('2027-01-06');

const details = () => within(screen.getByTestId('details-screen'));
const widgetUri = () => drawWidget({ nextStart: null }).light.props.clickActionData.uri;

const linkListeners = new Set<(link) => void>();
beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

async function tapWidget() {
  act(() => linkListeners.forEach((listener) => listener({ url: widgetUri() })));
  await settle();
}

async function openApp() {
  render(<App />);
  await settle();
}

async function startTyping() {
  await press('Add event');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Half a thought');
  await settle();
}

test('a tap on a reminder opens its occurrence from a cold start, and only once', async () => {
  prepareDevice({ plan });
  await launchBackground();
  await waitUntil('2027-01-07T07:00Z');
  phone.tap(FRIDAYS_RUN);
  await openApp();
  expect(details().getByText(/Friday, 8 January/)).toBeOnTheScreen();

  screen.unmount();
  await openApp();
  expect(screen.queryByTestId('details-screen')).toBeNull();
});

test('a tap on a reminder leaves an open editor as it was', async () => {
  await renderApp({ plan });
  await launchBackground();
  await startTyping();
  await waitUntil('2027-01-07T07:00Z');
  act(() => phone.tap(FRIDAYS_RUN));
  await settle();
  expect(details().getByText('Run')).toBeOnTheScreen();

  await press('Back');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
});

test("the widget opens today's Clock from any other screen", async () => {
  await renderApp();
  await press('Settings', 'tab');
  await press(/Categories/);
  act(() => showDay(TODAY + 9));
  await tapWidget();

  expect(screen.getByTestId('clock-screen')).toBeVisible();
  expect(useView.getState().day).toBe(TODAY);
});

test('the widget opens on today when the process has outlived its screen', async () => {
  prepareDevice();
  showDay(TODAY + 9);
  Linking.getInitialURL.mockResolvedValue(widgetUri());
  await openApp();
  expect(useView.getState().day).toBe(TODAY);
});

test('the widget leaves an open editor in front, with the Clock behind it', async () => {
  await renderApp();
  await press('Settings', 'tab');
  await startTyping();
  await tapWidget();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
  expect(screen.queryByRole('dialog')).toBeNull();

  await press('Save');
  expect(screen.getByTestId('clock-screen')).toBeVisible();
});
