import type { Haptic } from '@Planner/dial/touch/dialState';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticFeedback = Record<Haptic, () => void>;

// On Android these follow the user's touch-feedback setting; the other calls buzz the vibrator.
const isAndroid = Platform.OS === 'android';

export const haptics: HapticFeedback = {
  lift: () =>
    void (isAndroid
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  step: () =>
    void (isAndroid
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync()),
  flush: () =>
    void (isAndroid
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid)),
};
