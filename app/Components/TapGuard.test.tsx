import { confirm } from '@Store/promptStore';
import { raiseShield } from '@Store/tapStore';
import { press, renderApp, settle } from '@test/renderApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Button } from './Button';
import { TapGuard } from './TapGuard';

/** How far an iOS modal screen lies below the top of the window. */
const MODAL_TOP = 70;

const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });

/** Touches a control that spans 44 dp down from `top`, as the system would report it. */
function tap(control, { y, top = y - 22 }) {
  const event = {
    nativeEvent: { pageX: 100, pageY: y, screenX: 100, screenY: y + MODAL_TOP },
    currentTarget: {
      getBoundingClientRect: () => ({ left: 0, right: 200, top, bottom: top + 44 }),
    },
  };
  for (let view = control; view; view = view.parent)
    view.props.onStartShouldSetResponderCapture?.(event);
  fireEvent.press(control, event);
}

const button = (name) => screen.getByRole('button', { name });

describe('two controls', () => {
  const presses = [];
  const controls = (...labels) => (
    <TapGuard>
      {labels.map((label) => (
        <Button key={label} label={label} onPress={() => presses.push(label)} />
      ))}
    </TapGuard>
  );

  beforeAll(() => jest.useFakeTimers());
  beforeEach(async () => {
    presses.length = 0;
    render(controls('Extend', 'Undo'));
    await settle(2000);
  });

  test('one that stays takes every tap', () => {
    for (let count = 0; count < 3; count++) tap(button('Extend'), { y: 300 });
    expect(presses).toEqual(['Extend', 'Extend', 'Extend']);
    expect(shield()).toBeNull();
  });

  test('one that has arrived under the finger waits, however it got there', async () => {
    tap(button('Extend'), { y: 300 });
    await settle(400);
    tap(button('Undo'), { y: 305 });
    expect(presses).toEqual(['Extend']);

    await settle(100);
    tap(button('Undo'), { y: 305 });
    expect(presses).toEqual(['Extend', 'Undo']);
  });

  test('a neighbour answers at once, even a few dp from the last tap', () => {
    tap(button('Extend'), { y: 340, top: 300 });
    tap(button('Undo'), { y: 348, top: 344 });
    expect(presses).toEqual(['Extend', 'Undo']);
  });

  test('a screen reader is never kept waiting', () => {
    tap(button('Extend'), { y: 300 });
    fireEvent.press(button('Undo'), { nativeEvent: {} });
    expect(presses).toEqual(['Extend', 'Undo']);
  });

  test('one that goes leaves a shield at that place in the window, for a moment', async () => {
    tap(button('Extend'), { y: 300 });
    screen.rerender(controls('Undo'));
    const top = Platform.OS === 'ios' ? 272 + MODAL_TOP : 272;
    expect(shield()).toHaveStyle({ left: 72, top, width: 56, height: 56 });

    await settle(400);
    expect(shield()).not.toBeNull();
    await settle(100);
    expect(shield()).toBeNull();
  });

  test('the shield outlasts a touch that is on it', async () => {
    tap(button('Extend'), { y: 300 });
    screen.rerender(controls('Undo'));
    act(() => shield().props.onResponderGrant());
    await settle(1000);
    act(() => shield().props.onResponderRelease({}));
    expect(shield()).toBeNull();
  });

  test('a shield that is raised again under a finger still comes down', async () => {
    tap(button('Extend'), { y: 300 });
    screen.rerender(controls('Undo'));
    const touched = shield();
    act(() => touched.props.onResponderGrant());
    await settle(100);
    act(raiseShield);
    // Only the view that took a touch hears it end, and only while it is mounted.
    if (shield() === touched) act(() => touched.props.onResponderRelease({}));
    await settle(1000);
    expect(shield()).toBeNull();
  });
});

test('a screen that a tap opens or closes is shielded there', async () => {
  await renderApp();
  for (const name of ['Add event', 'Close']) {
    tap(button(name), { y: 300 });
    await settle(100);
    expect(shield()).not.toBeNull();
    await settle();
    expect(shield()).toBeNull();
  }
});

test('an erase takes a tick, and then a tap in another place', async () => {
  await renderApp();
  const onAnswer = jest.fn();
  act(() => void confirm({ title: 'Erase?', action: 'Erase', erases: true }).then(onAnswer));
  await settle();
  await press('Erase');

  // The box passes under the finger as the sheet slides in, and the button comes to rest there.
  tap(screen.getByRole('checkbox'), { y: 700 });
  await settle(5000);
  tap(button('Erase'), { y: 705 });
  await settle();
  expect(onAnswer).not.toHaveBeenCalled();

  tap(button('Erase'), { y: 756 });
  await settle();
  expect(onAnswer).toHaveBeenCalledWith(true);
});
