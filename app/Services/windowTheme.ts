import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export type ApplyWindowTheme = (choice: 'dark' | 'light' | 'system', background: string) => void;

/** Themes what the app does not draw itself: the window behind it, pickers and the keyboard. */
export const applyWindowTheme: ApplyWindowTheme = (choice, background) => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
};
