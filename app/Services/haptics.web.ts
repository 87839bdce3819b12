import type { HapticFeedback } from './haptics';

// A browser has only a coarse buzz, and logs an error if it comes before the first tap.
export const haptics: HapticFeedback = {
  lift: () => undefined,
  step: () => undefined,
  flush: () => undefined,
};
