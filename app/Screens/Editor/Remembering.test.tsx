import { toSpan } from '@Planner/time/days';
import { expectValue, failNextWrite, openScreen, pick, type } from '@test/editor';
import { blocksOn } from '@test/familiarDay';
import { aPlan } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

const YESTERDAY = blocksOn('2027-01-05');
const NEXT = 'Save and add next';

const isOpen = () => screen.queryByTestId('editor-screen') !== null;
const chips = () =>
  within(screen.getByTestId('title-chips'))
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
const added = () =>
  storedPlan()
    .events.slice(YESTERDAY.length)
    .map(({ title, startAt, endAt }) => `${title} ${startAt.slice(8)}–${endAt.slice(11)}`);

async function openAt(start, end, { isSwept, ...device } = {}) {
  await renderApp({ plan: aPlan(YESTERDAY), ...device });
  const span = toSpan({ startAt: `2027-01-06T${start}`, endAt: `2027-01-06T${end}` });
  await openScreen('Editor', { mode: 'new', span, isSwept });
}

test('chips follow the letters typed, and keep their places when one is tapped', async () => {
  await openAt('12:30', '13:00');
  expect(chips()[0]).toBe('Lunch, 1h');
  await type('Title', 'd');
  expect(chips()).toEqual(['Design, 1h 30m', 'Deep work, 2h', 'Dinner, 1h']);
  await press('Dinner, 1h');
  expect(chips()).toEqual(['Design, 1h 30m', 'Deep work, 2h', 'Dinner, 1h']);
  expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();

  await press('Usually at 19:00');
  await press('Save');
  expect(added()).toEqual(['Dinner 06T19:00–20:00']);
});

test("a correction that comes as the field loses focus does not replace the chip's title", async () => {
  await openAt('17:30', '18:00');
  await type('Title', 'gy');
  jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValueOnce(true);
  await press('Gym, 1h 30m');
  await type('Title', 'Guy');
  fireEvent(screen.getByLabelText('Title'), 'blur');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym');

  await type('Title', 'Gym with Ana');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym with Ana');
});

test('a swept length stays, and Enter saves', async () => {
  await openAt('12:30', '12:50', { isSwept: true });
  await press('Lunch');
  expect(screen.getByTestId('surroundings')).toHaveTextContent(/Lasts 20m/);
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await settle();
  expect(added()).toEqual(['Lunch 06T12:30–12:50']);
  expect(isOpen()).toBe(false);
});

test('"Save and add next" starts a blank block where the last one ended', async () => {
  await openAt('12:30', '13:00');
  await type('Title', 'Dentist');
  await type('Notes', 'Bring the card');
  await press('45m', 'radio');
  await press('Weekly', 'radio');
  await press(NEXT);

  expectValue('Start', '13:15');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(screen.getByTestId('surroundings')).toHaveTextContent('After Dentist');
  expect(screen.getByTestId('added-note')).toHaveTextContent(/Added “Dentist”, 12:30–13:15/);
  expect(screen.queryByTestId('message')).toBeNull();

  await press('Design, 1h 30m');
  await press('Save');
  expect(added()).toEqual(['Dentist 06T12:30–13:15', 'Design 06T13:15–14:45']);
  expect(storedPlan().events.at(-1).recurrence).toBeNull();
});

test('a double tap adds one block and scolds no one, and Save then only closes', async () => {
  await openAt('12:30', '13:00');
  await press('Lunch, 1h');
  const next = screen.getByRole('button', { name: NEXT });
  fireEvent.press(next);
  fireEvent.press(next);
  await settle();
  expect(screen.queryByText('Give the event a title.')).toBeNull();

  await press(NEXT);
  expect(screen.getByText('Give the event a title.')).toBeOnTheScreen();
  await press('Save');
  expect(added()).toEqual(['Lunch 06T12:30–13:30']);
  expect(screen.getByTestId('message')).toHaveTextContent(/Added “Lunch”/);
});

test('Undo brings each block back into the form, but never over a begun one', async () => {
  await openAt('12:30', '13:00');
  for (const name of ['Lunch, 1h', NEXT, 'Design, 1h 30m', NEXT, 'Undo']) await press(name);
  expect(added()).toEqual(['Lunch 06T12:30–13:30']);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Design');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await press('Save');
  expect(added()).toEqual(['Lunch 06T12:30–13:30', 'Design 06T13:30–15:00']);
});

test('a failed write keeps the block in the form', async () => {
  await openAt('12:30', '13:00');
  await press('Lunch, 1h');
  failNextWrite();
  await press(NEXT);
  expect(screen.getByTestId('editor-screen')).toHaveTextContent(/Couldn't save/);
  await press(NEXT);
  expect(added()).toEqual(['Lunch 06T12:30–13:30']);
});

test('a clash is named, and one tap moves past it', async () => {
  await openAt('12:30', '13:00');
  await pick('Date', '2027-01-05');
  expect(screen.getByTestId('surroundings')).toHaveTextContent(/Overlaps Lunch/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Overlaps Lunch');
  await press('Free at 21:00');
  expect(screen.getByTestId('surroundings')).toHaveTextContent('After Read');
});

test('a time that has passed today offers tomorrow', async () => {
  await openAt('02:00', '02:30', { now: '2027-01-06T23:40Z' });
  expect(screen.getByText('This time has passed today.')).toBeOnTheScreen();
  await type('Title', 'Meteors');
  await press('Tomorrow');
  expect(screen.queryByTestId('passed-note')).toBeNull();
  await press('Save');
  expect(added()).toEqual(['Meteors 07T02:00–02:30']);
});

test('a reminder that is too late says so, until it is not', async () => {
  const defaultReminder = { offsetMinutes: 20, delivery: 'notification' };
  await openAt('10:30', '11:00', { settings: { defaultReminder } });
  expect(screen.getByText("The reminder's time, 10:10, has already passed.")).toBeOnTheScreen();
  await type('Minutes before', '19');
  expect(screen.queryByTestId('reminder-note')).toBeNull();
  await settle(60_000);
  expect(screen.getByTestId('reminder-note')).toHaveTextContent(/10:11/);
});
