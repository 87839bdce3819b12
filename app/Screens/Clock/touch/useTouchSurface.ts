import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

export type UseTouchSurface = () => RefObject<View | null>;

/** On a phone the gesture handler already has the dial's touches to itself. */
export const useTouchSurface: UseTouchSurface = () => useRef<View>(null);
