import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Agenda } from '@Screens/Agenda/Agenda';
import { Clock } from '@Screens/Clock/Clock';
import { Settings } from '@Screens/Settings/Settings';
import { raiseShield } from '@Store/tapStore';
import type { ReactNode } from 'react';

import { TabBar } from './Components/TabBar';
import type { TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: raiseShield }}
    >
      <Tab.Screen name="Clock" getComponent={() => Clock} />
      <Tab.Screen name="Agenda" getComponent={() => Agenda} />
      <Tab.Screen name="Settings" getComponent={() => Settings} />
    </Tab.Navigator>
  );
}
