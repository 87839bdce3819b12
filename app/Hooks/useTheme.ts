import { type Theme, THEMES } from '@Constants/Theme';
import { useSettings } from '@Store/settingsStore';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** The theme that the setting and the system choose. The root reads it once and provides it. */
export function useChosenTheme(): Theme {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[choice === 'system' ? system : choice];
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** A hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const dark = StyleSheet.create(build(THEMES.dark));
  const light = StyleSheet.create(build(THEMES.light));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
