import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { CardAction } from './useCardActions';

interface Props {
  title: string;
  push: CardAction;
  /** A compact row has room for the verb alone. */
  isShort?: boolean;
}

export function PushButton({ title, push, isShort }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${push.label}, ${title}`} onPress={push.run} style={styles.target}>
      <View style={[styles.pill, isShort && styles.short]}>
        <Text variant="caption" tone="warning">
          {isShort ? 'Push' : push.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { paddingLeft: SPACE.sm },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.background,
  },
  short: { paddingHorizontal: SPACE.sm + SPACE.xxs },
}));
