import { usePrompt } from '@Store/promptStore';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { settle } from './renderApp';

/** Presses an option of the open question, even if the screen behind has a button of that name. */
export async function answer(label) {
  const { title, options } = usePrompt.getState().prompt;
  const sheet = screen.getByLabelText(title);
  const { detail, erases } = options.find((option) => option.label === label) ?? {};
  if (erases) fireEvent.press(within(sheet).getByRole('checkbox'));
  const name = detail ? `${label}, ${detail}` : label;
  fireEvent.press(within(sheet).getByRole('button', { name }));
  await settle();
}
