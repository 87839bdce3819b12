import { ChoiceChips } from '@Components/ChoiceChips';
import { METRICS } from '@Constants/Theme';
import { UNCATEGORISED } from '@Planner/categories';
import type { Occurrence } from '@Planner/plan';
import { usePlanStore } from '@Store/planStore';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A category's id, null for Uncategorised, or undefined for all of them. */
export type Filter = string | null | undefined;

interface Props {
  occurrences: readonly Occurrence[];
  value: Filter;
  onChange: (filter: Filter) => void;
}

/** Offers the categories that have something coming up. */
export function CategoryFilter({ occurrences, value, onChange }: Props): ReactNode {
  const categories = usePlanStore(({ plan }) => plan.categories);
  const used = new Set(occurrences.map(({ categoryId }) => categoryId));
  const choices = [...categories, UNCATEGORISED]
    .filter(({ id }) => used.has(id))
    .map(({ id, name, color }) => ({ value: id, label: name, color }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips<Filter>
        label="Category"
        choices={[{ value: undefined, label: 'All' }, ...choices]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: METRICS.gutter },
});
