import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function MenuButton({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={`Actions for ${title}`} onPress={onPress} style={styles.button}>
      <Icon name="ellipsis-horizontal" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
