import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { formatRange } from '@Planner/text/format';
import { commit } from '@Store/planStore';
import { showDay, useView } from '@Store/viewStore';
import { anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { today } from '@test/weeks';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const mockDrawn = [];
jest.mock('./CompactRow', () => {
  const real = jest.requireActual('./CompactRow');
  function CompactRow(props) {
    mockDrawn.push(`${props.testID} ${props.occurrence.title}`);
    return real.CompactRow(props);
  }
  return { CompactRow };
});
jest.mock('../OccurrenceCard', () => {
  const real = jest.requireActual('../OccurrenceCard');
  function OccurrenceCard(props) {
    mockDrawn.push(`${props.testID} ${props.occurrence.title}`);
    return real.OccurrenceCard(props);
  }
  return { ...real, OccurrenceCard };
});

const PLAN = aPlan([
  today('Meeting', '10:00', '11:00', { recurrence: repeat('weekly') }),
  today('Review', '11:00', '12:00'),
  anEvent('Gym', '2027-01-08T18:00', '19:00'),
]);

const card = (title) => screen.getByRole('button', { name: new RegExp(`^${title}, (Now|in )`) });
const timesToday = () =>
  occurrencesBetween(storedPlan(), '2027-01-06', '2027-01-07').map((one) => formatRange(one, '24'));

async function perform(title, actionName) {
  fireEvent(card(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

async function drawnBy(work) {
  mockDrawn.length = 0;
  await work();
  return [...mockDrawn].sort();
}

test('a tick draws only the cards that change, with 5,000 events stored', async () => {
  const past = Array.from({ length: 5000 }, (_, n) => anEvent(`${n}`, '2026-05-04T09:00', '10:00'));
  await renderApp({ plan: aPlan([...PLAN.events, ...past]) });
  const changing = ['upcoming-card Meeting', 'upcoming-card Review'];
  const tick = () => drawnBy(() => settle(60_000));
  expect(screen.getAllByTestId('upcoming-card')).toHaveLength(3);
  expect(await tick()).toEqual(changing);

  // The Clock's own cards stay mounted beneath the other screens.
  const twice = [...changing, ...changing].sort();
  await press('Agenda', 'tab');
  expect(screen.getAllByTestId('agenda-row').length).toBeGreaterThan(2);
  expect(await tick()).toEqual(twice);
  await press('See all 4');
  expect(await tick()).toEqual(twice);
});

test('the Agenda draws nothing while it is hidden, and is right on return', async () => {
  await renderApp({ plan: PLAN });
  await press('Agenda', 'tab');
  await press('Clock', 'tab');
  const drawn = await drawnBy(async () => {
    act(() => showDay(useView.getState().day + 1));
    const changed = ([, review, gym]) => [review, { ...gym, location: 'Hall' }];
    act(() => void commit((plan) => ({ ...plan, events: changed(plan.events) })));
    await settle();
  });
  expect(drawn).toEqual(['upcoming-card Gym']);

  await press('Agenda', 'tab');
  expect(screen.getByTestId('agenda-row')).toHaveTextContent(/Gym/);
});

test('the list is right on return from the background', async () => {
  await renderApp({ plan: PLAN });
  jest.setSystemTime(new Date('2027-01-08T18:20Z'));
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
  expect(card('Gym')).toHaveTextContent(/Now · 40m left/);
});

test('a screen reader is offered every action, and can run them', async () => {
  await renderApp({ plan: PLAN });
  const labels = (title) => card(title).props.accessibilityActions.map(({ label }) => label);
  const first = ['Start 15 min later', 'Extend 15 min', 'Start now'];
  const last = ['Move to tomorrow', 'Show on clock', 'Edit', 'Duplicate'];
  expect(labels('Meeting')).toEqual([...first, 'End now', ...last, 'Skip']);
  expect(labels('Review')).toEqual([...first, ...last, 'Delete']);

  await perform('Review', 'postpone');
  expect(timesToday()).toEqual(['10:00–11:00', '11:15–12:15']);
});

test('a second delay still offers to push the event that the first ran into', async () => {
  await renderApp({ plan: PLAN });
  await perform('Meeting', 'extend');
  await perform('Meeting', 'extend');
  await press('Push 1 event');
  expect(timesToday()).toEqual(['10:00–11:30', '11:30–12:30']);
  await press('Undo');
  expect(timesToday()).toEqual(['10:00–11:00', '11:00–12:00']);
});

test('Push stays on the card for as long as the overlap, even once both are running', async () => {
  await renderApp({ plan: PLAN, now: '2027-01-06T10:59Z' });
  await perform('Meeting', 'extend');
  await settle(3 * 60_000);
  expect(screen.queryByTestId('message')).toBeNull();
  await press('Push 1 event, Meeting');
  expect(timesToday()).toEqual(['10:00–11:15', '11:15–12:15']);
  expect(screen.queryByRole('button', { name: /^Push \d/ })).toBeNull();
  await press('Undo');
  expect(timesToday()).toEqual(['10:00–11:00', '11:00–12:00']);
});

test('another change between two extensions keeps their Undos apart', async () => {
  await renderApp({ plan: PLAN });
  await perform('Meeting', 'extend');
  await perform('Review', 'extend');
  await press('Push 1 event, Meeting');
  await press('Undo');
  expect(timesToday()).toEqual(['10:00–11:15', '11:00–12:15']);
  await perform('Meeting', 'extend');
  await press('Undo');
  expect(timesToday()).toEqual(['10:00–11:15', '11:00–12:15']);
});

test.each([
  ['Meeting', 'End now', ['10:00–10:10', '11:00–12:00'], '10:00–10:10'],
  ['Meeting', 'Start now', ['10:10–11:10', '11:00–12:00'], '10:10–11:10'],
  ['Meeting', 'Move to tomorrow', ['11:00–12:00'], 'Thu 7 Jan'],
])('%s: "%s" does what it shows, to this occurrence only', async (title, action, times, shown) => {
  await renderApp({ plan: PLAN });
  await press(`Actions for ${title}`);
  expect(screen.getByRole('button', { name: action }).props.accessibilityHint).toBe(shown);
  await press(action);
  expect(timesToday()).toEqual(times);
  expect(storedPlan().events).toEqual(PLAN.events);
});

test('starting the next event now offers to shorten the running one', async () => {
  await renderApp({ plan: PLAN, now: '2027-01-06T10:40Z' });
  await perform('Review', 'startNow');
  expect(screen.getByTestId('message')).toHaveTextContent(/UndoShorten Meeting$/);
  await press('Shorten Meeting');
  expect(timesToday()).toEqual(['10:00–10:40', '10:40–11:40']);
});

test('a move to tomorrow offers to make room there, but no swap back to today', async () => {
  await renderApp({ plan: aPlan([PLAN.events[1], anEvent('Demo', '2027-01-07T11:30', '12:30')]) });
  await perform('Review', 'tomorrow');
  expect(screen.getByTestId('message')).toHaveTextContent(/UndoPush 1 eventShorten Demo$/);
});

test('an event that repeats tomorrow anyway is not offered a move there', async () => {
  const daily = (count) => ({ recurrence: repeat('daily', { count }) });
  await renderApp({
    plan: aPlan([
      today('Run', '11:00', '12:00', daily(2)),
      today('Swim', '13:00', '14:00', daily(1)),
    ]),
  });
  const names = (title) => card(title).props.accessibilityActions.map(({ name }) => name);
  expect(names('Run')).not.toContain('tomorrow');
  expect(names('Swim')).toContain('tomorrow');
});

test('of two events that have just ended, the later is the first to extend', async () => {
  const plan = aPlan([today('Call', '09:30', '10:00'), today('Chat', '10:00', '10:05')]);
  await renderApp({ plan });
  expect(
    screen.getAllByRole('button', { name: /^Extend/ }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Extend 15 min, Chat', 'Extend 15 min, Call']);
});

test('rows keep their places between delays from the menu, and then sort themselves', async () => {
  await renderApp({
    plan: aPlan([today('Call', '10:20', '10:30'), today('Tea', '10:30', '11:00')]),
  });
  const order = () =>
    screen
      .getAllByRole('button', { name: /^Actions for/ })
      .map(({ props }) => props.accessibilityLabel);
  for (let tap = 0; tap < 3; tap++) {
    await press(order()[0]);
    await settle(5000);
    await press('Start 15 min later');
  }
  expect(timesToday()).toEqual(['10:30–11:00', '11:05–11:15']);
  await settle(4000);
  expect(order()).toEqual(['Actions for Tea', 'Actions for Call']);
});

test('an event of 24 hours is not extended, and says why', async () => {
  await renderApp({ plan: aPlan([today('On call', '08:00', '2027-01-07T08:00')]) });
  await perform('On call', 'extend');
  expect(screen.getByTestId('message')).toHaveTextContent(/24 hours at most/);
  expect(storedPlan().events[0].endAt).toBe('2027-01-07T08:00');
});
