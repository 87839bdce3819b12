import { toDay } from '@Planner/time/days';
import { useView } from '@Store/viewStore';
import { anEvent, aPlan } from '@test/plans';
import { press, renderApp, storedPlan } from '@test/renderApp';
import { today } from '@test/weeks';
import { fireEvent, screen } from '@testing-library/react-native';

const PLAN = aPlan([
  today('Review', '11:00', '12:00'),
  anEvent('Gym', '2027-01-08T18:00', '19:00'),
]);

const titles = () =>
  screen.getAllByTestId('agenda-row').map((row) => row.findAllByType('Text')[0].children[0]);

async function renameGym() {
  await press(/^Gym, Friday, 8 January/);
  await press('Edit');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Swim');
  await press('Save');
  await press('Back');
}

test('a save from the Agenda, and its Undo, turn neither the list nor the Clock', async () => {
  await renderApp({ plan: PLAN });
  const view = useView.getState();
  await press('Agenda', 'tab');
  await renameGym();
  expect(titles()).toEqual(['Review', 'Swim']);
  expect(useView.getState()).toEqual(view);

  await press('Undo');
  expect(storedPlan().events).toEqual(PLAN.events);
  expect(titles()).toEqual(['Review', 'Gym']);
  expect(useView.getState()).toEqual(view);
});

test('back on the Clock, Undo shows what it took back', async () => {
  await renderApp({ plan: PLAN });
  await press('Agenda', 'tab');
  await renameGym();
  await press('Clock', 'tab');
  await press('Undo');
  expect(useView.getState().day).toBe(toDay('2027-01-08'));
});
