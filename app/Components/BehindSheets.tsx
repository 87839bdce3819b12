import { useOpenSheets } from '@Store/sheetStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android has no modal views, so what an open sheet covers is hidden from TalkBack by hand. */
export function BehindSheets({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOpenSheets(({ count }) => count > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
