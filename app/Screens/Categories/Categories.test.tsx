import { failNextWrite, openScreen, type } from '@test/editor';
import { anEvent, aPlan } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const names = () => storedPlan().categories.map(({ name }) => name);

beforeEach(async () => {
  await renderApp({ plan: aPlan([anEvent('Standup', '2027-01-06T09:00', '09:30')]) });
  await openScreen('Categories');
});

test('a name must be given, short and unused', async () => {
  await press('New category');
  for (const [name, problem] of [
    [' ', 'Give the category a name.'],
    ['x'.repeat(41), 'Keep the name to 40 characters or fewer.'],
    ['work', 'A category already has this name.'],
  ]) {
    await type('Name', name);
    await press('Add category');
    expect(screen.getByText(problem)).toBeOnTheScreen();
  }
  expect(names()).toHaveLength(5);
});

test('a rename that fails to be written can be tried again, and undone', async () => {
  await press(/Work/);
  await type('Name', 'Office');
  failNextWrite();
  await press('Save category');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

  await press('Save category');
  expect(names()[0]).toBe('Office');
  await press('Undo');
  expect(names()[0]).toBe('Work');
});

test('a double tap leaves the change undoable', async () => {
  await press('New category');
  await type('Name', 'Music');
  const add = screen.getByRole('button', { name: 'Add category' });
  fireEvent.press(add);
  fireEvent.press(add);
  await settle();
  expect(names()).toHaveLength(6);
  await press('Undo');
  expect(names()).toHaveLength(5);
});

test('deleting says where the events go, and can be called off', async () => {
  await press(/Work/);
  await press('Delete category');
  expect(screen.getByText('Its 1 event will move to Uncategorised.')).toBeOnTheScreen();
  await press('Cancel');
  expect(names()).toContain('Work');
});

test('the sheet makes room for the keyboard', async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await press('New category');
  expect(screen.getByTestId('keyboard-space')).toHaveStyle({ height: 300 });
});
