import type { OccurrenceRef } from '@Planner/plan';
import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/params';
import { confirm } from '@Store/promptStore';
import { useRef, useState } from 'react';

interface Leaving {
  /** Closes the editor without asking, and perhaps the details that opened it. */
  leave: (options: { closesDetails: boolean }) => void;
  /** Makes the details that opened the editor, while they are open, show this occurrence. */
  pointDetailsAt: (ref: OccurrenceRef) => void;
}

/** The ways out of the editor. Any other (Close, Back, a swipe) asks before it loses changes. */
export function useLeaving(hasChanges: boolean): Leaving {
  const navigation = useNavigation<StackScreenProps<'Editor'>['navigation']>();
  const [opener] = useState(() => navigation.getState().routes.at(-2));
  const isDone = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isDone.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard your changes?',
      action: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  const areDetailsOpen = (): boolean =>
    opener?.name === 'Details' &&
    navigation.getState().routes.some(({ key }) => key === opener.key);

  return {
    leave: ({ closesDetails }) => {
      isDone.current = true;
      navigation.pop(closesDetails && areDetailsOpen() ? 2 : 1);
    },
    pointDetailsAt: ({ eventId, originalStart }) => {
      if (!areDetailsOpen()) return;
      const setParams = CommonActions.setParams({ eventId, originalStart });
      navigation.dispatch({ ...setParams, source: opener?.key });
    },
  };
}
