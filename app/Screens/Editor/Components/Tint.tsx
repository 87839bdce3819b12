import { inkOn } from '@Constants/Ink';
import { ThemeContext, useTheme } from '@Hooks/useTheme';
import { type ReactNode, useMemo } from 'react';

/** Gives the controls inside it the event's colour in place of the accent. */
export function Tint({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const theme = useTheme();
  const tinted = useMemo(
    () => ({ ...theme, accent: color, onAccent: inkOn(color) }),
    [theme, color],
  );
  return <ThemeContext value={tinted}>{children}</ThemeContext>;
}
