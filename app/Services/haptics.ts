import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export interface HapticFeedback {
  lift: () => void;
  step: () => void;
}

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
};
