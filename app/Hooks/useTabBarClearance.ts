import { METRICS, SPACE } from '@Constants/Theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space at the foot of the window that the tab bar and its "+" float over. */
export const useTabBarClearance = (): number =>
  useSafeAreaInsets().bottom + METRICS.tabBar + METRICS.addButtonRise + SPACE.sm;
