import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_INDENT } from '../OccurrenceCard';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { CardAction } from './useCardActions';

interface Props {
  title: string;
  actions: readonly CardAction[];
}

export function InlineActions({ title, actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ name, label, run }) => (
        <Touchable key={name} aria-label={`${label}, ${title}`} onPress={run} style={styles.target}>
          <View style={styles.pill}>
            <Text variant="caption">{label}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    marginTop: -SPACE.xs,
    paddingLeft: CARD_INDENT,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.background,
  },
}));
