import { METRICS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** At the standard text size. */
export const DAY_HEADER_HEIGHT = 36;

/** Opaque, since it sticks to the top of a list while that day's cards pass under it. */
export function DayHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="day-header" style={styles.header}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: {
    minHeight: DAY_HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    backgroundColor: theme.background,
  },
}));
