import type { Grip } from '@Planner/dial/touch/grips';
import type { ViewProps } from 'react-native';

export interface ArcCommands {
  open: () => void;
  /** Absent for an arc that cannot be dragged. */
  adjust?: (grip: Grip, minutes: number) => void;
}

/** The props that let an arc be worked without touching the dial. */
export type ArcControls = (commands: ArcCommands) => ViewProps;

const STEP_MINUTES = 15;

const ADJUSTMENTS = [
  { name: 'earlier', label: 'Move 15 minutes earlier', grip: 'body', minutes: -STEP_MINUTES },
  { name: 'later', label: 'Move 15 minutes later', grip: 'body', minutes: STEP_MINUTES },
  { name: 'extend', label: 'Extend by 15 minutes', grip: 'end', minutes: STEP_MINUTES },
  { name: 'shorten', label: 'Shorten by 15 minutes', grip: 'end', minutes: -STEP_MINUTES },
] as const;

export const arcControls: ArcControls = ({ open, adjust }) => ({
  accessible: true,
  accessibilityActions: [
    { name: 'activate', label: 'Open' },
    ...(adjust ? ADJUSTMENTS.map(({ name, label }) => ({ name, label })) : []),
  ],
  // VoiceOver's double tap arrives here, and TalkBack's as the "activate" action.
  onAccessibilityTap: open,
  onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
    const adjustment = ADJUSTMENTS.find(({ name }) => name === actionName);
    if (adjustment) adjust?.(adjustment.grip, adjustment.minutes);
    else open();
  },
});
