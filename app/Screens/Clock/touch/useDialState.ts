import { useBackButton } from '@Hooks/useBackButton';
import type { Arc } from '@Planner/dial/layout/arcs';
import { isBusy, isFingerBusy } from '@Planner/dial/touch/dialState';
import { MS_PER_MINUTE } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { suspendNotice } from '@Services/messages';
import { cancelTouch, letGoOfArc, tellDial, useDial } from '@Store/dialStore';
import { holdView } from '@Store/viewStore';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** A finger has an arc in hand, or is reading the rim. */
export const useIsDragging = (): boolean => useDial(isFingerBusy);

export function useSelectedArc(arcs: readonly Arc[]): Arc | undefined {
  const selectedKey = useDial(({ phase }) => phase.selection?.key);
  return arcs.find(({ key }) => key === selectedKey);
}

/** Tells the dial what happens around it, and keeps the surroundings still while it is in use. */
export function useDialSurroundings(arcs: readonly Arc[]): void {
  const navigation = useNavigation();
  const selection = useDial(({ phase }) => (phase.name === 'selected' ? phase.selection : null));
  const selectedKey = selection?.key ?? null;
  const isDragging = useIsDragging();
  const isInUse = useDial(isBusy);

  useEffect(() => void tellDial({ type: 'show', arcs }), [arcs, selectedKey]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', cancelTouch);
    return () => subscription.remove();
  }, []);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        cancelTouch();
        letGoOfArc();
      }),
    [navigation],
  );
  // A forgotten selection would veil the day, and keep the time out of the centre.
  useEffect(() => {
    if (!selection) return undefined;
    const timer = setTimeout(letGoOfArc, MS_PER_MINUTE);
    return () => clearTimeout(timer);
  }, [selection]);
  useBackButton(isDragging || selectedKey !== null, isDragging ? cancelTouch : letGoOfArc);

  useEffect(() => (isInUse ? holdView() : undefined), [isInUse]);
  // On a short screen the message lies over the week strip.
  useEffect(() => (isInUse ? suspendNotice() : undefined), [isInUse]);
}
