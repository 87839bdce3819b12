import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@Store/promptStore';

interface Props {
  hasChanges: boolean;
  /** Whether the editor is leaving of its own accord. */
  isDone: () => boolean;
}

/**
 * Asks before Close, Back or a swipe loses changes. It is a component, since the navigator redraws
 * whatever holds its hook each time that the answer changes.
 */
export function DiscardGuard({ hasChanges, isDone }: Props): null {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isDone()) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      action: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
  return null;
}
