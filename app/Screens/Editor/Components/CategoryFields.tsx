import { Button } from '@Components/Button';
import { CategorySheet } from '@Components/CategorySheet';
import { ChoiceChips } from '@Components/ChoiceChips';
import { ColorSwatches } from '@Components/ColorSwatches';
import { Field } from '@Components/Field';
import { categoryOf, UNCATEGORISED } from '@Planner/categories';
import { chooseCategory, chooseColor } from '@Planner/editor/draftState';
import { hideNotice } from '@Services/messages';
import { usePlanStore } from '@Store/planStore';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ChangeDraft } from '../hooks/useDraftForm';

interface Props {
  categoryId: string | null;
  color: string;
  onChange: ChangeDraft;
}

export const CategoryFields = memo(function CategoryFields(props: Props): ReactNode {
  const { categoryId, color, onChange } = props;
  const categories = usePlanStore(({ plan }) => plan.categories);
  const [isAdding, setAdding] = useState(false);
  // From the store, since a category that was only just added has not been rendered yet.
  const choose = (id: string | null): void =>
    onChange(chooseCategory(id, usePlanStore.getState().plan.categories));

  return (
    <>
      <Field label="Category">
        <ChoiceChips
          label="Category"
          choices={[...categories, UNCATEGORISED].map((category) => ({
            value: category.id,
            label: category.name,
            color: category.color,
          }))}
          value={categoryOf(categories, categoryId).id}
          onChange={choose}
        />
        <Button
          kind="link"
          icon="add"
          label="New category"
          onPress={() => setAdding(true)}
          style={styles.add}
        />
        {isAdding && (
          <CategorySheet
            onSaved={(id) => {
              // Its chip says that it was added; the message would only cover the form.
              hideNotice();
              choose(id);
              setAdding(false);
            }}
            onDismiss={() => setAdding(false)}
          />
        )}
      </Field>
      <ColorSwatches value={color} onChange={(one) => onChange(chooseColor(one, categories))} />
    </>
  );
});

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } });
