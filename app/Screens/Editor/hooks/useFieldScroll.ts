import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { DraftField } from './useDraftForm';

export interface FieldScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds every field. */
  contentRef: RefObject<View | null>;
  anchor: (field: DraftField) => (view: View | null) => void;
  /** Scrolls to whichever of the fields is highest. */
  revealFirst: (fields: DraftField[]) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // In the order that they mounted, which is their order on the screen.
  const anchors = useRef(new Map<DraftField, View | null>());

  return {
    scrollRef,
    contentRef,
    anchor: (field) => (view) => void anchors.current.set(field, view),
    revealFirst: (fields) => {
      const [, view] = [...anchors.current].find(([field]) => fields.includes(field)) ?? [];
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  };
}
