import { type Delay, DELAY_MINUTES } from '@Planner/edit/moves';
import type { Occurrence } from '@Planner/plan';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { clamp, isAllDay } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { delayOccurrence, skipOccurrence } from '@Store/actions/quickActions';
import { useClock } from '@Store/clockStore';
import { highlightArc } from '@Store/selectionStore';
import type { AccessibilityProps } from 'react-native';

import type { IconName } from '../Icon';

export interface CardAction {
  name: Delay | 'show' | 'edit' | 'duplicate' | 'remove';
  label: string;
  icon: IconName;
  run: () => void;
}

/** All that can be done to an occurrence from its card, for the menu and screen readers alike. */
export function useCardActions(occurrence: Occurrence): CardAction[] {
  const navigation = useNavigation();
  const { eventId, originalStart, startMinute, endMinute } = occurrence;

  const showOnClock = (): void => {
    // An event that is running may have begun in the other half, or yesterday.
    const minute = clamp(useClock.getState().minute, startMinute, endMinute - 1);
    highlightArc(minute, occurrenceKey(occurrence));
    navigation.navigate('Tabs', { screen: 'Clock' }, { pop: true });
  };
  const openEditor = (mode: 'edit' | 'duplicate') => (): void =>
    navigation.navigate('Editor', { mode, occurrence: { eventId, originalStart } });
  const delay = (name: Delay, label: string, icon: IconName): CardAction => {
    return { name, label, icon, run: () => delayOccurrence(occurrence, name) };
  };

  const delays = [
    delay('postpone', `Start ${DELAY_MINUTES} min later`, 'play-forward-outline'),
    delay('extend', `Extend ${DELAY_MINUTES} min`, 'hourglass-outline'),
  ];
  return [
    ...(isAllDay(occurrence) ? [] : delays),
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
