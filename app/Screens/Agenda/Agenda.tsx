import { Screen } from '@Components/Screen';
import { useStoreWhile } from '@Hooks/useStoreWhile';
import { dayOf, type Minute } from '@Planner/time/days';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { TabScreenProps } from '@Routes/params';
import { useClock } from '@Store/clockStore';
import { pinView, useView } from '@Store/viewStore';
import { type ReactNode, useEffect, useState } from 'react';

import { AgendaList } from './Components/AgendaList';

/** After this long on another tab or in another app, today's list opens at now again. */
const AWAY_MINUTES = 15;

export function Agenda({ route: { key, params } }: TabScreenProps<'Agenda'>): ReactNode {
  const isLive = useIsFocused();
  const day = useStoreWhile(isLive, useView, (view) => view.day);

  // The list starts from the selected date, so a save in an editor above it must not change that.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  useEffect(() => (isOpenTab ? pinView() : undefined), [isOpenTab]);

  const now = useStoreWhile(isLive || isOpenTab, useClock, ({ minute }) => minute);
  const isToday = day === dayOf(now);
  const [landing, setLanding] = useState({ params, minute: params?.minute, count: 0, now });
  const land = (minute?: Minute): void =>
    setLanding({ params, minute, count: landing.count + 1, now });
  // Every tap on a badge of the dial brings new params, even for the same time.
  if (params && params !== landing.params) land(params.minute);
  else if (isToday && now - landing.now >= AWAY_MINUTES) land();
  else if (now !== landing.now) setLanding({ ...landing, now });

  // Another date or landing starts a new list. Following today past midnight keeps the old one.
  const listKey = `${isToday ? 'today' : day}/${landing.count}`;
  const openAt =
    params && landing.minute && dayOf(landing.minute) === day ? landing.minute : undefined;
  return (
    <Screen testID="agenda-screen" title="Agenda">
      <AgendaList key={listKey} from={day} openAt={openAt} isLive={isLive} />
    </Screen>
  );
}
