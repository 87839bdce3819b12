import { letGoOfArc } from '@Store/dialStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function letGoAndPassOn(): boolean {
  letGoOfArc();
  return false;
}

/** A touch in here lets go of the selected arc, and then does whatever it would have done. */
export function LetGoArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={letGoAndPassOn} style={styles.area}>
      {children}
    </View>
  );
}

// The dial's touch surface overhangs its square, and must not take this area's touches.
const styles = StyleSheet.create({ area: { zIndex: 1 } });
