import { useBackButton } from '@Hooks/useBackButton';
import { useNavigation } from '@react-navigation/native';
import { selectArc } from '@Store/selectionStore';
import { useEffect } from 'react';

const letGo = (): void => selectArc(null);

/** A selection ends on Back, on leaving the Clock, and when its arc is no longer on the dial. */
export function useSelectionLifetime(hasSelection: boolean, isOnDial: boolean): void {
  const navigation = useNavigation();
  useBackButton(isOnDial, letGo);
  useEffect(() => navigation.addListener('blur', letGo), [navigation]);
  useEffect(() => {
    if (hasSelection && !isOnDial) letGo();
  }, [hasSelection, isOnDial]);
}
