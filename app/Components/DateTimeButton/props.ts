import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DateTimeButtonProps {
  /** A date's value is days since 1970; a time's is minutes since midnight. */
  mode: 'date' | 'time';
  value: number;
  onChange: (value: number) => void;
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
