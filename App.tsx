import { AfterFirstFrame } from '@Components/AfterFirstFrame';
import { BehindSheets } from '@Components/BehindSheets';
import { MessageHost } from '@Components/MessageHost';
import { PromptHost } from '@Components/PromptHost';
import { SystemChrome } from '@Components/SystemChrome';
import { TapGuard } from '@Components/TapGuard';
import { METRICS } from '@Constants/Theme';
import { PortalProvider } from '@gorhom/portal';
import { ThemeContext, useChosenTheme } from '@Hooks/useTheme';
import { preloadScreens } from '@Routes/preload';
import { Routes } from '@Routes/Routes';
import { followOtherTabs } from '@Store/actions/otherTabs';
import { startClock } from '@Store/clockStore';
import { prepareFonts, useFonts } from '@Store/fontStore';
import { followClock } from '@Store/viewStore';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

void SplashScreen.preventAutoHideAsync();
// Before anything else, so that the files arrive while the plan is being read.
void prepareFonts();

export function App(): ReactNode {
  const theme = useChosenTheme();
  const hasFonts = useFonts(({ areReady }) => areReady);

  useEffect(() => followClock(), []);
  useEffect(() => startClock(), []);
  useEffect(() => followOtherTabs(), []);

  if (!hasFonts) return null;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.background }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <SystemChrome />
            <TapGuard>
              <View style={styles.column}>
                <PortalProvider>
                  <BehindSheets>
                    <Routes onReady={SplashScreen.hide} />
                    <MessageHost />
                    <AfterFirstFrame>
                      <Preloader />
                    </AfterFirstFrame>
                  </BehindSheets>
                  <PromptHost />
                </PortalProvider>
              </View>
            </TapGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

/** A component of its own, since merely naming an import runs its module. */
function Preloader(): null {
  useEffect(() => preloadScreens(), []);
  return null;
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: METRICS.column,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
