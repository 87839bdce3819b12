import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

export type UseModalFocus = () => RefObject<View | null>;

/** Brings a screen reader's focus into the dialog that takes this ref. */
export const useModalFocus: UseModalFocus = () => {
  const dialog = useRef<View>(null);
  useEffect(() => {
    if (dialog.current) AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus');
  }, []);
  return dialog;
};
