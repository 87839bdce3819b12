import { MOTION } from '@Constants/Theme';
import type { FlashListRef } from '@shopify/flash-list';
import { usePlanStore } from '@Store/planStore';
import debounce from 'lodash.debounce';
import { type RefObject, useEffect, useState } from 'react';

/** True for a moment after each change to the plan, during which the list does not reuse cells. */
export function useReordering<Row>(list: RefObject<FlashListRef<Row> | null>): boolean {
  const [isReordering, setReordering] = useState(false);
  useEffect(() => {
    const finish = debounce(() => setReordering(false), MOTION.fadeMs * 2);
    const unsubscribe = usePlanStore.subscribe(() => {
      list.current?.prepareForLayoutAnimationRender();
      setReordering(true);
      finish();
    });
    return () => {
      finish.cancel();
      unsubscribe();
    };
  }, [list]);
  return isReordering;
}
