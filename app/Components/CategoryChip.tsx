import { inkOn } from '@Constants/Ink';
import { RADIUS, SPACE } from '@Constants/Theme';
import { categoryOf } from '@Planner/categories';
import { usePlanStore } from '@Store/planStore';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function CategoryChip({ categoryId }: { categoryId: string | null }): ReactNode {
  const { name, color } = usePlanStore(({ plan }) => categoryOf(plan.categories, categoryId));
  return (
    <View style={[styles.chip, { backgroundColor: color }]}>
      <Text variant="caption" numberOfLines={1} style={{ color: inkOn(color) }}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
  },
});
