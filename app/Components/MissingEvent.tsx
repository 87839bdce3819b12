import { SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Stands in for an event that was deleted or moved after its screen was asked for. */
export function MissingEvent({ onLeave }: { onLeave: () => void }): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name="calendar-clear-outline" tone="muted" size={SPACE.xxl} />
      <Text role="alert" variant="heading" style={styles.words}>
        This event no longer exists
      </Text>
      <Text tone="muted" style={styles.words}>
        It was deleted, or its series was moved.
      </Text>
      <Button kind="secondary" label="Go back" onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  words: { textAlign: 'center' },
});
