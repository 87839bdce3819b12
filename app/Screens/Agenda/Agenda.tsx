import { Screen } from '@Components/Screen';
import { useStoreWhile } from '@Hooks/useStoreWhile';
import { dayOf } from '@Planner/time/days';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { TabScreenProps } from '@Routes/params';
import { useClock } from '@Store/clockStore';
import { pinView, useView } from '@Store/viewStore';
import { type ReactNode, useEffect, useState } from 'react';

import { AgendaList } from './Components/AgendaList';

export function Agenda({ route: { key, params } }: TabScreenProps<'Agenda'>): ReactNode {
  const isLive = useIsFocused();
  const day = useStoreWhile(isLive, useView, (view) => view.day);
  const today = useStoreWhile(isLive, useClock, (now) => dayOf(now.minute));

  // The list starts from the selected date, so a save in an editor above it must not change that.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  useEffect(() => (isOpenTab ? pinView() : undefined), [isOpenTab]);

  // Every tap on a badge of the dial brings new params, even for the same time.
  const [landing, setLanding] = useState({ params, count: 0 });
  if (params && params !== landing.params) setLanding({ params, count: landing.count + 1 });

  // Another date or landing starts a new list. Following today past midnight keeps the old one.
  const listKey = `${day === today ? 'today' : day}/${landing.count}`;
  const openAt = params && dayOf(params.minute) === day ? params.minute : undefined;
  return (
    <Screen testID="agenda-screen" title="Agenda">
      <AgendaList key={listKey} from={day} openAt={openAt} isLive={isLive} />
    </Screen>
  );
}
