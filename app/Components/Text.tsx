import { TYPE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'warning' | 'error';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactNode {
  const theme = useTheme();
  return <NativeText {...props} style={[styles[variant], { color: theme[tone] }, style]} />;
}

const styles = StyleSheet.create({ ...TYPE });
