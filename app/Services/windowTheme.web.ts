import type { ApplyWindowTheme } from './windowTheme';

export const applyWindowTheme: ApplyWindowTheme = (choice, background) => {
  const { style } = document.documentElement;
  style.colorScheme = choice === 'system' ? 'light dark' : choice;
  style.backgroundColor = background;
};
