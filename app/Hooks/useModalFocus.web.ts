import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { UseModalFocus } from './useModalFocus';

/** Brings the keyboard's focus into the dialog, and hands it back afterwards. */
export const useModalFocus: UseModalFocus = () => {
  const dialog = useRef<View>(null);
  useEffect(() => {
    const opener = document.activeElement;
    if (dialog.current instanceof HTMLElement) {
      dialog.current.tabIndex = -1;
      dialog.current.focus({ preventScroll: true });
    }
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);
  return dialog;
};
