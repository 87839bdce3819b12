import { Text } from '@Components/Text';
import { SPACE } from '@Constants/Theme';
import { useSettings } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Shown in a corner of the dial until the user has dragged an arc. */
export function DragHint(): ReactNode {
  const hasDragged = useSettings((settings) => settings.hasDragged);
  if (hasDragged) return null;
  return (
    <Text aria-hidden variant="caption" tone="muted" allowFontScaling={false} style={styles.hint}>
      Hold an arc to move it
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: SPACE.md, bottom: 0, width: 72, pointerEvents: 'none' },
});
