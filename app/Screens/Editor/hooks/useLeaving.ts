import type { OccurrenceRef } from '@Planner/plan';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/params';
import { useRef, useState } from 'react';

interface Leaving {
  hasLeft: () => boolean;
  /** Closes the editor without asking, and perhaps the details that opened it. */
  leave: (options: { closesDetails: boolean }) => void;
  /** Makes the details that opened the editor, while they are open, show this occurrence. */
  pointDetailsAt: (ref: OccurrenceRef) => void;
}

/** The editor's own ways out. */
export function useLeaving(): Leaving {
  const navigation = useNavigation<StackScreenProps<'Editor'>['navigation']>();
  const [opener] = useState(() => navigation.getState().routes.at(-2));
  const isDone = useRef(false);

  const areDetailsOpen = (): boolean =>
    opener?.name === 'Details' &&
    navigation.getState().routes.some(({ key }) => key === opener.key);

  return {
    hasLeft: () => isDone.current,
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
