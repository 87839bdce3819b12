import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Tabs } from '@Routes/Tabs';
import { storage } from '@Services/storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { answer } from './answer';
import { press, settle } from './renderApp';

export async function openScreen(name, params?) {
  act(() => screen.UNSAFE_getByType(Tabs).props.navigation.navigate(name, params));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function flip(label) {
  const control = screen.getByRole('switch', { name: label });
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await settle();
}

/** Answers the system's picker with a day or `HH:mm`. Returns what the picker was opened with. */
export async function pick(label, value) {
  await press(label);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  const picked = new Date(value.includes(':') ? `1970-01-01T${value}Z` : `${value}T12:00Z`);
  act(() => picker.onValueChange({}, picked));
  await (Platform.OS === 'android' ? settle() : press('Done'));
  return picker;
}

/** The scope is asked for only after validation, so its sheet needs a second turn to open. */
export async function saveAs(scope) {
  await press('Save');
  await settle();
  await answer(scope);
}

export const expectValue = (label, text) =>
  expect(screen.getByRole('button', { name: label })).toHaveAccessibilityValue({ text });

/** Refuses every way in which the next change tries to store itself. */
export function failNextWrite() {
  const set = jest.spyOn(storage, 'set').mockImplementation(() => {
    void Promise.resolve().then(() => set.mockRestore());
    throw new Error('No space left');
  });
}
