import { changePlan } from '@Store/actions/planActions';
import { anEvent, aPlan } from '@test/plans';
import { press, renderApp, settle } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

// Jest's ScrollView is a stand-in that never clips, so this reads what the real one would be told.
test.each([
  ['upcoming-screen', () => press(/^See all/)],
  ['agenda-screen', () => press('Agenda', 'tab')],
])('the list of %s is never clipped, as it empties and fills again', async (testID, open) => {
  const clipping = () =>
    screen
      .getByTestId(testID)
      .findAllByType('RCTScrollView')
      .filter(({ props }) => !props.horizontal)
      .map(({ props }) => props.removeClippedSubviews);
  await renderApp({ plan: aPlan([anEvent('Dentist', '2027-01-06T15:00', '16:00')]) });
  await open();
  expect(clipping()).toEqual([false]);

  act(() => void changePlan('Deleted', (plan) => ({ ...plan, events: [] })));
  await settle();
  expect(clipping()).toEqual([false]);

  await press('Undo');
  expect(clipping()).toEqual([false]);
});
