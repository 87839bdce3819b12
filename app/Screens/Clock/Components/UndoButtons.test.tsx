import { withWholeTimes } from '@Components/wholeTimes';
import { deleteCategory } from '@Planner/categories';
import { deleteOccurrence, editOccurrence } from '@Planner/edit/edits';
import { toDay, toDayId } from '@Planner/time/days';
import { changePlan } from '@Store/actions/planActions';
import { useDial } from '@Store/dialStore';
import { showDay, useView } from '@Store/viewStore';
import { anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

const [UNDO, REDO] = ['Undo last change', 'Redo last change'];
const PLAN = aPlan([
  anEvent('Gym', '2027-01-06T14:00', '15:00'),
  anEvent('Dinner', '2027-01-06T19:00', '20:00'),
  anEvent('Choir', '2027-01-08T18:00', '19:00', { recurrence: repeat('weekly') }),
]);
const GYM = { eventId: 'Gym', originalStart: '2027-01-06T14:00' };
const DINNER = { eventId: 'Dinner', originalStart: '2027-01-06T19:00' };
const LATER_CHOIR = { eventId: 'Choir', originalStart: '2027-02-05T18:00' };

const move = (ref, startAt, endAt, scope = 'this', options = {}) =>
  act(
    () =>
      void changePlan(
        'Moved',
        (plan, context) => editOccurrence(plan, ref, { startAt, endAt }, scope, context),
        options,
      ),
  );
const remove = (ref, scope) =>
  act(
    () =>
      void changePlan(`Deleted “${ref.eventId}”`, (plan, context) =>
        deleteOccurrence(plan, ref, scope, context),
      ),
  );
const shown = () => [
  toDayId(useView.getState().day),
  useDial.getState().phase.selection?.key ?? null,
];
const button = (name) => screen.queryByRole('button', { name });

test('Undo stays after the message has gone, and Redo comes beside it', async () => {
  await renderApp({ plan: PLAN });
  expect([button(UNDO), button(REDO)]).toEqual([null, null]);
  remove(GYM, 'all');
  await settle(11_000);
  expect([screen.queryByTestId('message'), button(REDO)]).toEqual([null, null]);

  await press(UNDO);
  expect(storedPlan()).toEqual(PLAN);
  expect(screen.getByText('Undone: Deleted “Gym”')).toBeOnTheScreen();
  expect(button(UNDO)).toBeDisabled();

  await press(REDO);
  expect(storedPlan().events).toEqual(PLAN.events.slice(1));
  expect(screen.getByText('Redone: Deleted “Gym”')).toBeOnTheScreen();
  expect(shown()).toEqual(['2027-01-06', null]);
  expect(button(REDO)).toBeNull();
});

test('each turns to the day and the half of what it changed, and highlights it', async () => {
  await renderApp({ plan: PLAN, settings: { clockFormat: '12' } });
  move(GYM, '2027-01-09T08:00', '2027-01-09T09:00');
  act(() => showDay(toDay('2027-03-01')));
  await settle();

  await press(UNDO);
  expect([...shown(), useView.getState().half]).toEqual(['2027-01-06', 'Gym@2027-01-06', 'pm']);
  expect(
    screen.getByText(withWholeTimes('Undone: “Gym” is back on Wed 6 Jan, 2:00–3:00 PM')),
  ).toBeOnTheScreen();

  await press(REDO);
  expect([...shown(), useView.getState().half]).toEqual(['2027-01-09', 'Gym@2027-01-09', 'am']);
  expect(
    screen.getByText(withWholeTimes('Redone: “Gym” is on Sat 9 Jan, 8:00–9:00 AM again')),
  ).toBeOnTheScreen();
});

test('a joined change is told as one', async () => {
  await renderApp({ plan: PLAN });
  move(GYM, '2027-01-06T18:30', '2027-01-06T19:30');
  move(DINNER, '2027-01-06T19:30', '2027-01-06T20:30', 'this', { joinsLastUndo: true });
  await settle();
  await press(UNDO);
  expect(storedPlan()).toEqual(PLAN);
  expect(
    screen.getByText(
      withWholeTimes('Undone: “Gym” is back at 14:00–15:00, and 1 other event moved too'),
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['one deleted', () => remove(LATER_CHOIR, 'this'), '2027-02-05'],
  ['the following deleted', () => remove(LATER_CHOIR, 'following'), '2027-02-05'],
  [
    'the following moved',
    () => move(LATER_CHOIR, '2027-02-05T20:00', '2027-02-05T21:00', 'following'),
    '2027-02-05',
  ],
  [
    'all moved',
    () => move(LATER_CHOIR, '2027-02-05T20:00', '2027-02-05T21:00', 'all'),
    '2027-01-08',
  ],
])('in a series with %s, Undo shows the nearest that came back', async (_name, change, day) => {
  await renderApp({ plan: PLAN });
  change();
  await settle();
  await press(UNDO);
  expect(shown()).toEqual([day, `Choir@${day}`]);
});

test('undoing a change to a category leaves the Clock where it is', async () => {
  await renderApp({ plan: PLAN });
  act(() => void changePlan('Deleted Work', (plan) => deleteCategory(plan, 'work')));
  act(() => showDay(toDay('2027-03-01')));
  await settle();
  await press(UNDO);
  expect(storedPlan()).toEqual(PLAN);
  expect(shown()).toEqual(['2027-03-01', null]);
});
