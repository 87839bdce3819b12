import { MOTION } from '@Constants/Theme';
import { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

// Reanimated leaves all three out when the system asks for reduced motion.
export const ROW_ENTERS = FadeIn.duration(MOTION.fadeMs);
export const ROW_LEAVES = FadeOut.duration(MOTION.quickMs);
export const ROW_MOVES = LinearTransition.springify(MOTION.fadeMs).dampingRatio(0.75);
