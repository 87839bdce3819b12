import { useTheme } from '@Hooks/useTheme';
import { applyWindowTheme } from '@Services/windowTheme';
import { useSettings } from '@Store/settingsStore';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

/** Keeps the system's bars and the window in step with the theme. */
export function SystemChrome(): ReactNode {
  const choice = useSettings((settings) => settings.theme);
  const { background, isDark } = useTheme();
  useLayoutEffect(() => applyWindowTheme(choice, background), [choice, background]);

  const style = isDark ? 'light' : 'dark';
  // The two libraries must not be mounted together.
  return Platform.OS === 'android' ? <SystemBars style={style} /> : <StatusBar style={style} />;
}
