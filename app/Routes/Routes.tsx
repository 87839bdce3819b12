import { useTheme } from '@Hooks/useTheme';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Account } from '@Screens/Account/Account';
import { Categories } from '@Screens/Categories/Categories';
import { Details } from '@Screens/Details/Details';
import { Editor } from '@Screens/Editor/Editor';
import { Setup } from '@Screens/Setup/Setup';
import { Upcoming } from '@Screens/Upcoming/Upcoming';
import { useSettings } from '@Store/settingsStore';
import { raiseShield } from '@Store/tapStore';
import { type ReactNode, useMemo } from 'react';

import { ExternalLinks } from './ExternalLinks';
import type { StackParams } from './params';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function Routes({ onReady }: { onReady: () => void }): ReactNode {
  const { isDark, background } = useTheme();
  const isOnboarded = useSettings((settings) => settings.onboarded);
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [isDark, background]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: raiseShield }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Details" getComponent={() => Details} />
            <Stack.Screen name="Upcoming" getComponent={() => Upcoming} />
            <Stack.Screen name="Categories" getComponent={() => Categories} />
            <Stack.Screen
              name="Editor"
              getComponent={() => Editor}
              options={{ presentation: 'modal' }}
            />
          </>
        ) : (
          <Stack.Screen name="Setup" getComponent={() => Setup} />
        )}
        <Stack.Screen
          name="Account"
          getComponent={() => Account}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
      {isOnboarded && <ExternalLinks />}
    </NavigationContainer>
  );
}
