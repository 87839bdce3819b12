import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Turns its children about the dial's centre. Nothing in them is drawn again. */
export function Turned({ degrees, children }: { degrees: number; children: ReactNode }): ReactNode {
  const transform = [{ rotate: `${degrees.toFixed(2)}deg` }];
  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
}
