import { selectArc, useSelection } from '@Store/selectionStore';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

/** While an arc is selected, a tap in here lets go of it and does nothing else. */
export function LetGoArea({ children }: { children: ReactNode }): ReactNode {
  const hasSelection = useSelection(({ selectedKey }) => selectedKey !== null);
  return (
    <View>
      {children}
      {hasSelection && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="let-go"
          onPress={() => selectArc(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
