import {
  DELAY_MINUTES,
  isDelay,
  type QuickMove,
  quickMovesAt,
  repeatsNextDay,
} from '@Planner/edit/quickMoves';
import type { Occurrence } from '@Planner/plan';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { clamp } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { moveQuickly, pushFrom, pushOthers, skipOccurrence } from '@Store/actions/quickActions';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { highlightArc } from '@Store/selectionStore';
import type { AccessibilityProps, GestureResponderEvent } from 'react-native';
import { useShallow } from 'zustand/shallow';

import type { IconName } from '../Icon';
import type { ListControls } from './useListControls';

export interface CardAction {
  name: QuickMove | 'push' | 'show' | 'edit' | 'duplicate' | 'remove';
  label: string;
  icon: IconName;
  run: (press?: GestureResponderEvent) => void;
}

const MOVES: Record<QuickMove, Pick<CardAction, 'label' | 'icon'>> = {
  postpone: { label: `Start ${DELAY_MINUTES} min later`, icon: 'play-forward-outline' },
  extend: { label: `Extend ${DELAY_MINUTES} min`, icon: 'hourglass-outline' },
  startNow: { label: 'Start now', icon: 'play-outline' },
  endNow: { label: 'End now', icon: 'stop-outline' },
  tomorrow: { label: 'Move to tomorrow', icon: 'arrow-redo-outline' },
};

/** Only a card with a clash follows the plan and the clock for this. */
function usePushLabel(occurrence: Occurrence, mayClash: boolean): string | undefined {
  const now = useClock(({ minute }) => (mayClash ? minute : 0));
  return usePlanStore(({ plan }) =>
    mayClash ? pushFrom(plan, occurrence, now)?.label : undefined,
  );
}

/** All that can be done to an occurrence just now, for its card, its menu and screen readers alike. */
export function useCardActions(
  occurrence: Occurrence,
  { holdStill }: ListControls,
  mayClash = false,
): CardAction[] {
  const navigation = useNavigation();
  const isThereTomorrow = usePlanStore(({ plan }) => repeatsNextDay(plan, occurrence));
  const moves = useClock(useShallow(({ minute }) => quickMovesAt(occurrence, minute))).filter(
    (name) => name !== 'tomorrow' || !isThereTomorrow,
  );
  const pushLabel = usePushLabel(occurrence, mayClash);
  const { eventId, originalStart, startMinute, endMinute } = occurrence;

  const move =
    (name: QuickMove) =>
    (press?: GestureResponderEvent): void => {
      moveQuickly(occurrence, name);
      if (isDelay(name)) holdStill(occurrence, press);
    };
  const showOnClock = (): void => {
    // An event that is running may have begun in the other half, or yesterday.
    const minute = clamp(useClock.getState().minute, startMinute, endMinute - 1);
    highlightArc(minute, occurrenceKey(occurrence));
    navigation.navigate('Tabs', { screen: 'Clock' }, { pop: true });
  };
  const openEditor = (mode: 'edit' | 'duplicate') => (): void =>
    navigation.navigate('Editor', { mode, occurrence: { eventId, originalStart } });
  const push = (label: string): CardAction => {
    return { name: 'push', label, icon: 'arrow-down-outline', run: () => pushOthers(occurrence) };
  };

  return [
    ...(pushLabel ? [push(pushLabel)] : []),
    ...moves.map((name) => ({ name, ...MOVES[name], run: move(name) })),
    { name: 'show', label: 'Show on clock', icon: 'time-outline', run: showOnClock },
    { name: 'edit', label: 'Edit', icon: 'create-outline', run: openEditor('edit') },
    { name: 'duplicate', label: 'Duplicate', icon: 'copy-outline', run: openEditor('duplicate') },
    occurrence.recurrence
      ? {
          name: 'remove',
          label: 'Skip',
          icon: 'close-circle-outline',
          run: () => skipOccurrence(occurrence),
        }
      : {
          name: 'remove',
          label: 'Delete',
          icon: 'trash-outline',
          run: () => void confirmAndDelete(occurrence),
        },
  ];
}

export const screenReaderActions = (
  actions: readonly CardAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> => ({
  accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
});
