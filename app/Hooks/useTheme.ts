import { type Theme, THEMES } from '@Constants/Theme';
import { type Settings, useSettings } from '@Store/settingsStore';
import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';

export const ThemeContext = createContext<Theme>(THEMES.light);

const themeFor = (choice: Settings['theme'], system: string | null | undefined): Theme =>
  (choice === 'system' ? system : choice) === 'dark' ? THEMES.dark : THEMES.light;

/** The theme that the setting and the system choose. The root reads it once and provides it. */
export function useChosenTheme(): Theme {
  const choice = useSettings((settings) => settings.theme);
  return themeFor(choice, useColorScheme());
}

export const useTheme = (): Theme => useContext(ThemeContext);

/**
 * A colour that stands in for the accent in chosen chips and switches. It is apart from the theme,
 * so that changing it redraws only those.
 */
export const TintContext = createContext<string | undefined>(undefined);

/** A hook for styles that depend on the theme. The other theme's are built only if it is shown. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: { dark?: Styles; light?: Styles } = {};
  const stylesOf = ({ isDark }: Theme): Styles => {
    const name = isDark ? 'dark' : 'light';
    return (built[name] ??= StyleSheet.create(build(THEMES[name])));
  };
  stylesOf(themeFor(useSettings.getState().theme, Appearance.getColorScheme()));
  return function useStyles() {
    return stylesOf(useTheme());
  };
}
