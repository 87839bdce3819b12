import { themedStyles } from '@Hooks/useTheme';
import { GUARD_MS, lowerShield, noteTouch, type Tap, TAP_SPREAD, useShield } from '@Store/tapStore';
import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';

import { WindowLayer } from './WindowLayer';

function watchTouch(event: GestureResponderEvent): false {
  noteTouch(event);
  return false;
}

/**
 * Keeps the second tap of a pair from whatever the first one brought or uncovered. The shield is a
 * real view, so it also guards what React's handlers cannot: fields, switches and the dial.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={watchTouch} style={useStyles().window}>
      {children}
      <ShieldLayer />
    </View>
  );
}

function ShieldLayer(): ReactNode {
  const shield = useShield((state) => state.shield);
  if (!shield) return null;
  // iOS stacks its layers as they come, so each shield needs a new one. A view that is removed never
  // hears its touch end, so the touch is forgotten with it.
  return (
    <WindowLayer key={Platform.OS === 'ios' ? shield.atMs : 0} isModal={false}>
      <Shield shield={shield} />
    </WindowLayer>
  );
}

function Shield({ shield }: { shield: Tap }): ReactNode {
  const styles = useStyles();
  const [spent, setSpent] = useState<Tap | null>(null);
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSpent(shield), GUARD_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  // It outlasts a touch that is on it, since a browser aims its click only as the finger lifts.
  useEffect(() => {
    if (spent === shield && !isTouched) lowerShield();
  }, [shield, spent, isTouched]);

  function endTouch(event: GestureResponderEvent): void {
    if (event.cancelable) event.preventDefault();
    setIsTouched(false);
  }

  const { x, y } = shield.place;
  return (
    <View
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setIsTouched(true)}
      onResponderRelease={endTouch}
      onResponderTerminate={() => setIsTouched(false)}
      style={[styles.shield, { left: x - TAP_SPREAD, top: y - TAP_SPREAD }]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: TAP_SPREAD * 2,
    height: TAP_SPREAD * 2,
    // Too faint to see. Android's gesture handler looks through a view with no background at all.
    backgroundColor: `${theme.background}01`,
  },
}));
