import { Button } from '@Components/Button';
import { CategorySheet } from '@Components/CategorySheet';
import { ChoiceChips } from '@Components/ChoiceChips';
import { Field } from '@Components/Field';
import { categoryOf, UNCATEGORISED } from '@Planner/categories';
import { withCategory } from '@Planner/editor/drafts';
import type { EventDraft } from '@Planner/plan';
import { hideNotice } from '@Services/messages';
import { usePlanStore } from '@Store/planStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ChangeDraft } from '../hooks/useDraftForm';

interface Props {
  draft: EventDraft;
  onChange: ChangeDraft;
}

export function CategoryField({ draft, onChange }: Props): ReactNode {
  const categories = usePlanStore(({ plan }) => plan.categories);
  const [isAdding, setAdding] = useState(false);
  // From the store, since a category that was only just added has not been rendered yet.
  const choose = (id: string | null): void =>
    onChange(withCategory(draft, usePlanStore.getState().plan.categories, id));

  return (
    <Field label="Category">
      <ChoiceChips
        label="Category"
        choices={[...categories, UNCATEGORISED].map(({ id, name, color }) => ({
          value: id,
          label: name,
          color,
        }))}
        value={categoryOf(categories, draft.categoryId).id}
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
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } });
