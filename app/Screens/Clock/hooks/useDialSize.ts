import { useClockLayout } from './useClockLayout';

export const useDialSize = (): number => useClockLayout().dialSize;
