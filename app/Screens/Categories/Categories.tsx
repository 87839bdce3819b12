import { Button } from '@Components/Button';
import { CategorySheet } from '@Components/CategorySheet';
import { IconRow } from '@Components/IconRow';
import { Screen } from '@Components/Screen';
import { METRICS, SPACE } from '@Constants/Theme';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import { countEventsByCategory, deleteCategory, UNCATEGORISED } from '@Planner/categories';
import type { Category } from '@Planner/plan';
import { formatCount } from '@Planner/text/format';
import type { StackScreenProps } from '@Routes/params';
import { changePlan } from '@Store/actions/planActions';
import { usePlan } from '@Store/planStore';
import { confirm } from '@Store/promptStore';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function Categories({ navigation }: StackScreenProps<'Categories'>): ReactNode {
  const plan = usePlan();
  const counts = useMemo(() => countEventsByCategory(plan), [plan]);
  const [open, setOpen] = useState<Category | 'new' | null>(null);
  const close = (): void => setOpen(null);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();
  const eventsIn = (id: string | null): string => formatCount(counts.get(id) ?? 0, 'event');

  const remove = async ({ id, name }: Category): Promise<void> => {
    close();
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: counts.has(id)
        ? `Its ${eventsIn(id)} will move to ${UNCATEGORISED.name}.`
        : 'It has no events.',
      action: 'Delete',
    });
    if (!isConfirmed) return;
    changePlan(`Deleted the category “${name}”`, (current) => deleteCategory(current, id));
  };

  return (
    <Screen testID="categories-screen" title="Categories" onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom }]}>
        {[...plan.categories, UNCATEGORISED].map((category) => (
          <IconRow
            key={category.id}
            icon="ellipse"
            iconColor={category.color}
            title={category.name}
            subtitle={eventsIn(category.id)}
            onPress={category.id === null ? undefined : () => setOpen(category)}
          />
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>
        <Button icon="add" label="New category" onPress={() => setOpen('new')} />
      </View>
      {open && (
        <CategorySheet
          {...(open !== 'new' && { category: open, onDelete: () => void remove(open) })}
          onSaved={close}
          onDismiss={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: METRICS.gutter },
  footer: { paddingHorizontal: METRICS.gutter, paddingTop: SPACE.sm },
});
