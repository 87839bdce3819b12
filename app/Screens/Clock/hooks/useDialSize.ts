import { METRICS, SPACE } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { clamp } from '@Planner/time/days';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HEADER_HEIGHT = 122;
const TWO_CARDS_HEIGHT = 250;
const MESSAGE_HEIGHT = 92;
const COMFORTABLE = 330;
const SMALLEST = 280;
const LARGEST = 560;

/**
 * As wide as the screen allows. It gives up a little to show two Upcoming cards below it, and more
 * only to stay clear of the Undo message.
 */
export function useDialSize(): number {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - HEADER_HEIGHT - METRICS.tabBar;
  const widest = Math.min(useColumnWidth() - SPACE.md - SPACE.sm, LARGEST);
  const least = clamp(height - MESSAGE_HEIGHT, SMALLEST, COMFORTABLE);
  return Math.floor(Math.min(widest, Math.max(least, height - TWO_CARDS_HEIGHT)));
}
