import { CategoryChip } from '@Components/CategoryChip';
import { Icon, type IconName } from '@Components/Icon';
import { Text } from '@Components/Text';
import { inkOn } from '@Constants/Ink';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import type { Occurrence } from '@Planner/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// By the ids of the starting categories.
const ICONS = new Map<string | null, IconName>([
  ['work', 'briefcase-outline'],
  ['health', 'fitness-outline'],
  ['personal', 'home-outline'],
  ['social', 'people-outline'],
  ['study', 'book-outline'],
]);

export function Headline({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { title, color, categoryId } = occurrence;
  return (
    <View style={styles.headline}>
      <View style={[styles.tile, { backgroundColor: color }]}>
        <Icon
          name={ICONS.get(categoryId) ?? 'time-outline'}
          size={METRICS.touch}
          color={inkOn(color)}
        />
      </View>
      <Text role="heading" variant="title" selectable style={styles.title}>
        {title}
      </Text>
      <CategoryChip categoryId={categoryId} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACE.sm },
  tile: { marginBottom: SPACE.xs, padding: SPACE.lg, borderRadius: RADIUS.sheet },
  title: { maxWidth: '100%', textAlign: 'center' },
});
