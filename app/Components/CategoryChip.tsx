import { inkOn } from '@Constants/Ink';
import { RADIUS, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { categoryOf } from '@Planner/categories';
import { usePlanStore } from '@Store/planStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props {
  categoryId: string | null;
  /** An outline without the colour, for an event that has finished. */
  isMuted?: boolean;
}

export function CategoryChip({ categoryId, isMuted }: Props): ReactNode {
  const theme = useTheme();
  const { name, color } = usePlanStore(({ plan }) => categoryOf(plan.categories, categoryId));
  const look = isMuted
    ? { borderColor: theme.hairline }
    : { borderColor: color, backgroundColor: color };
  return (
    <View style={[styles.chip, look]}>
      <Text
        variant="caption"
        numberOfLines={1}
        style={{ color: isMuted ? theme.muted : inkOn(color) }}
      >
        {name}
      </Text>
    </View>
  );
}

const BORDER = 1;

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm - BORDER,
    paddingVertical: SPACE.xxs - BORDER,
    borderWidth: BORDER,
    borderRadius: RADIUS.pill,
  },
});
