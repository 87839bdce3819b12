import type { OccurrenceRef } from '@Planner/plan';
import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
  StackActions,
  TabActions,
} from '@react-navigation/native';
import { notifications } from '@Services/notifications';
import { onWidgetTap, wasOpenedByWidget } from '@Services/widgetLink';
import { showNow } from '@Store/viewStore';
import { type ReactNode, useContext, useEffect } from 'react';

type Navigation = NavigationContainerRef<ParamListBase>;

const FORMS = ['Editor', 'Account'];

/** Goes on top of whatever is open, so that going back finds a form as it was left. */
function openOccurrence(navigation: Navigation, { eventId, originalStart }: OccurrenceRef): void {
  navigation.navigate('Details', { eventId, originalStart });
}

/** An open form stays in front, with today's Clock waiting behind it. */
function openToday(navigation: Navigation): void {
  const routes = navigation.getRootState()?.routes ?? [];
  showNow();
  navigation.dispatch({ ...TabActions.jumpTo('Clock'), target: routes[0]?.state?.key });
  if (routes.length > 1 && !routes.some(({ name }) => FORMS.includes(name))) {
    navigation.dispatch(StackActions.popToTop());
  }
}

/** Answers taps from outside the app: on a reminder, and on the widget. */
export function ExternalLinks(): ReactNode {
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!navigation) return;
    // A new screen starts on the Clock, but the process may have outlived one on another day.
    void wasOpenedByWidget().then((wasOpened) => wasOpened && showNow());
    const stops = [
      notifications.onOpen((occurrence) => openOccurrence(navigation, occurrence)),
      onWidgetTap(() => openToday(navigation)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return null;
}
