import { usePrompt } from '@Store/promptStore';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { settle } from './renderApp';

/** Presses an option of the open question, even if the screen behind has a button of that name. */
export async function answer(name) {
  const sheet = screen.getByLabelText(usePrompt.getState().prompt.title);
  fireEvent.press(within(sheet).getByRole('button', { name }));
  await settle();
}
