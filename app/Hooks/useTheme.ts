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

/**
 * A colour that stands in for the accent in chosen chips and switches. It is apart from the theme,
 * so that changing it redraws only those.
 */
export const TintContext = createContext<string | undefined>(undefined);

/** A hook for styles that depend on the theme. They are built once for each, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: { dark?: Styles; light?: Styles } = {};
  const stylesOf = (name: 'dark' | 'light'): Styles =>
    (built[name] ??= StyleSheet.create(build(THEMES[name])));
  return function useStyles() {
    return stylesOf(useTheme().isDark ? 'dark' : 'light');
  };
}
