import { adjustSpan } from '@Planner/dial/touch/grips';
import { MINUTES_PER_DAY, shiftSpan, type Span } from '@Planner/time/days';
import type { NoticeAction } from '@Services/messages';
import type { ViewProps } from 'react-native';

export type Retime = (span: Span) => Span;

export interface ArcCommands {
  open: () => void;
  /** Absent for an arc that cannot be dragged. */
  adjust?: (retime: Retime) => void;
  /** What its last move offered, such as a push. */
  offers: readonly NoticeAction[];
}

/** The props that let an arc be worked without touching the dial. */
export type ArcControls = (commands: ArcCommands) => ViewProps;

const STEP_MINUTES = 15;

const ADJUSTMENTS: [name: string, label: string, retime: Retime][] = [
  ['earlier', 'Move 15 minutes earlier', (span) => adjustSpan(span, 'body', -STEP_MINUTES)],
  ['later', 'Move 15 minutes later', (span) => adjustSpan(span, 'body', STEP_MINUTES)],
  ['extend', 'Extend by 15 minutes', (span) => adjustSpan(span, 'end', STEP_MINUTES)],
  ['shorten', 'Shorten by 15 minutes', (span) => adjustSpan(span, 'end', -STEP_MINUTES)],
  ['previousDay', 'Move to the day before', (span) => shiftSpan(span, -MINUTES_PER_DAY)],
  ['nextDay', 'Move to the day after', (span) => shiftSpan(span, MINUTES_PER_DAY)],
];

export const arcControls: ArcControls = ({ open, adjust, offers }) => {
  const actions = [
    { name: 'activate', label: 'Open', onPress: open },
    ...offers.map((offer) => ({ ...offer, name: offer.label })),
    ...(adjust
      ? ADJUSTMENTS.map(([name, label, retime]) => ({ name, label, onPress: () => adjust(retime) }))
      : []),
  ];
  return {
    accessible: true,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    // VoiceOver's double tap arrives here, and TalkBack's as the "activate" action.
    onAccessibilityTap: open,
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
};
