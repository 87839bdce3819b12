import { answer } from '@test/answer';
import { failNextWrite, openScreen, pick, saveAs, type } from '@test/editor';
import { anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const details = () => screen.queryByTestId('details-screen');

/** The third of five, which starts in two minutes. */
async function openThird(more = {}) {
  const recurrence = repeat('daily', { count: 5 });
  const event = anEvent('Yoga', '2027-01-04T10:12', '10:14', { recurrence, ...more });
  await renderApp({ plan: aPlan([event]) });
  await openScreen('Details', { eventId: 'Yoga', originalStart: '2027-01-06T10:12' });
}

test('shows every field', async () => {
  const reminder = { offsetMinutes: 15, delivery: 'notification' };
  await openThird({ location: 'Studio 2', notes: 'Bring a mat', reminder });
  for (const words of [
    /Yoga/,
    /Work/,
    /Wednesday, 6 January/,
    /10:12–10:14 · 2m/,
    /Every day, 5 times, until Fri 8 Jan/,
    /15m before/,
    /Studio 2/,
    /Bring a mat/,
  ]) {
    expect(details()).toHaveTextContent(words);
  }
});

test('the countdown follows the clock through the event', async () => {
  await openThird();
  expect(screen.getByRole('timer')).toHaveAccessibleName('Starts in 2 minutes');
  await settle(3 * 60_000);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Now · ends in 1 minute');
  await settle(60_000);
  expect(details()).toHaveTextContent(/Ended/);
});

test.each(['This event', 'This and following', 'All'])(
  'follows its occurrence to a new date under "%s", and back on Undo',
  async (scope) => {
    await openThird();
    await press('Edit');
    await pick('Date', '2027-01-07');
    await saveAs(scope);
    expect(details()).toHaveTextContent(/Thursday, 7 January/);

    await press('Undo');
    expect(details()).toHaveTextContent(/Wednesday, 6 January/);
  },
);

test('closes when its occurrence is deleted in the editor', async () => {
  await openThird();
  await press('Edit');
  await type('Title', 'Unsaved');
  await press('Delete');
  await answer('This and following');
  expect(screen.getByTestId('clock-screen')).toBeOnTheScreen();
  expect(storedPlan().events).toMatchObject([
    { title: 'Yoga', recurrence: { until: '2027-01-05' } },
  ]);
});

test('closes when an edit ends the series before its occurrence', async () => {
  await openThird();
  await press('Edit');
  await type('Number of times', '2');
  await saveAs('All');
  expect(screen.getByTestId('clock-screen')).toBeOnTheScreen();
  expect(storedPlan().events).toMatchObject([{ recurrence: { count: 2 } }]);
});

test('stays, and says why, when the delete cannot be written', async () => {
  await openThird();
  await press('Delete');
  failNextWrite();
  await answer('All');
  expect(screen.getByTestId('message')).toHaveTextContent(/Couldn't save/);
  expect(details()).toHaveTextContent(/Yoga/);
});
