import { clamp } from '@Planner/time/days';
import { useWindowDimensions } from 'react-native';

/** The dial cannot grow, so the words in and around it follow the system's text size this far. */
export const MAX_DIAL_TEXT_SCALE = 1.3;

export const useDialTextScale = (): number =>
  clamp(useWindowDimensions().fontScale, 1, MAX_DIAL_TEXT_SCALE);
