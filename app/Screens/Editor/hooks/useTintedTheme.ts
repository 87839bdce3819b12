import { inkOn } from '@Constants/Ink';
import type { Theme } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { isSameColor, UNCATEGORISED } from '@Planner/categories';
import { useMemo } from 'react';

/** The theme with an event's colour as its accent. Not grey, in which Save would look disabled. */
export function useTintedTheme(color: string): Theme {
  const theme = useTheme();
  return useMemo(
    () =>
      isSameColor(color, UNCATEGORISED.color)
        ? theme
        : { ...theme, accent: color, onAccent: inkOn(color) },
    [theme, color],
  );
}
