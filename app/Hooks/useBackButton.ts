import { interceptBack } from '@Services/backButton';
import { useEffect, useEffectEvent } from 'react';

/** While active, Android's Back (Escape in a browser) calls `onBack` and does nothing else. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isActive ? interceptBack(() => handleBack()) : undefined), [isActive]);
}
